import type { AccessibilityService } from '../src/services/accessibility';

/** The sessionStorage key under which the screenshot script sets the text size. */
export const FONT_SCALE_KEY = 'fontScale';

/** For screenshots in Chromium, which lacks the phones' accessibility API. */
export const previewAccessibilityService: AccessibilityService = {
  readPreferences: async () => ({
    isReducedMotion: matchMedia('(prefers-reduced-motion: reduce)').matches,
    isHighContrast: matchMedia('(prefers-contrast: more)').matches,
    fontScale: Number(sessionStorage.getItem(FONT_SCALE_KEY) ?? 1),
  }),
  subscribeToPreferences: () => () => {},
  announceText: () => {},
  moveFocus: () => {},
};
