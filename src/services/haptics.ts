import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
};

export type HapticKind = keyof typeof HAPTIC_EFFECTS;

export interface HapticsService {
  triggerHaptic(kind: HapticKind): void;
}

export const deviceHapticsService: HapticsService = {
  triggerHaptic(kind) {
    // The call rejects on a device without a vibrator.
    HAPTIC_EFFECTS[kind]().catch(() => {});
  },
};
