import {
  AndroidHaptics,
  NotificationFeedbackType,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

const HAPTIC_EFFECTS = {
  // On Android, selectionAsync is a 50 ms vibration rather than a key tick.
  selection: () =>
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap)
      : selectionAsync(),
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
