import type { AccessibilityService } from '../src/services/accessibility';

/** For screenshots in Chromium, which lacks the phones' accessibility API. */
export const previewAccessibilityService: AccessibilityService = {
  readPreferences: async () => ({
    isReducedMotion: matchMedia('(prefers-reduced-motion: reduce)').matches,
    isHighContrast: matchMedia('(prefers-contrast: more)').matches,
    fontScale: Number(sessionStorage.getItem('fontScale') ?? 1),
  }),
  subscribeToPreferences: () => () => {},
  announceText: () => {},
  moveFocus: () => {},
};
