import { AccessibilityInfo, Dimensions, type HostInstance } from 'react-native';

const PREFERENCE_EVENTS = [
  'reduceMotionChanged',
  'highTextContrastChanged',
  'darkerSystemColorsChanged',
] as const;

export interface SystemPreferences {
  isReducedMotion: boolean;
  isHighContrast: boolean;
  fontScale: number;
}

export interface AccessibilityService {
  readPreferences(): Promise<SystemPreferences>;
  /** Calls `onChange` when a preference may have changed. Returns the unsubscribe function. */
  subscribeToPreferences(onChange: () => void): () => void;
  /** With `queue`, waits for the current speech instead of interrupting it. */
  announceText(text: string, options: { queue: boolean }): void;
  moveFocus(element: HostInstance): void;
}

export const deviceAccessibilityService: AccessibilityService = {
  async readPreferences() {
    // Each contrast query resolves to false on the platform that lacks it.
    const [isReducedMotion, isAndroidHighContrast, isIosHighContrast] = await Promise.all([
      AccessibilityInfo.isReduceMotionEnabled(),
      AccessibilityInfo.isHighTextContrastEnabled(),
      AccessibilityInfo.isDarkerSystemColorsEnabled(),
    ]);
    return {
      isReducedMotion,
      isHighContrast: isAndroidHighContrast || isIosHighContrast,
      fontScale: Dimensions.get('window').fontScale,
    };
  },
  subscribeToPreferences(onChange) {
    const subscriptions = [
      ...PREFERENCE_EVENTS.map((event) => AccessibilityInfo.addEventListener(event, onChange)),
      Dimensions.addEventListener('change', onChange),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
  announceText(text, options) {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, options);
  },
  moveFocus(element) {
    AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
  },
};
