export const REDUCE_MOTION_MODES = ['system', 'on'] as const;
export const DIGIT_SPEEDS_SEC = [0.8, 1, 1.5] as const;

export interface PlayerSettings {
  reduceMotion: (typeof REDUCE_MOTION_MODES)[number];
  highContrast: boolean;
  digitSpeedSec: (typeof DIGIT_SPEEDS_SEC)[number];
  haptics: boolean;
  lastConsentCheck: string | null;
}

export const DEFAULT_SETTINGS: PlayerSettings = {
  reduceMotion: 'system',
  highContrast: false,
  digitSpeedSec: 1,
  haptics: true,
  lastConsentCheck: null,
};
