import type { Page } from '@playwright/test';
import { subHours } from 'date-fns/subHours';

import { FONT_SCALE_KEY } from '../../dev/previewAccessibilityService';
import { emulateNativeText } from './browser/emulateNativeText';

export const START_TIME = new Date('2027-01-11T09:30:00Z');

export interface DeviceOptions {
  fontScale: number;
  isHighContrast: boolean;
  safeAreaInsets: { top: number; bottom: number };
}

/** Applies the phone's system settings. Call it before the first navigation. */
export async function emulateDevice(page: Page, options: DeviceOptions): Promise<void> {
  const { fontScale, isHighContrast, safeAreaInsets } = options;
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  await page.emulateMedia({ contrast: isHighContrast ? 'more' : 'no-preference' });
  await page.addInitScript(({ key, value }) => sessionStorage.setItem(key, value), {
    key: FONT_SCALE_KEY,
    value: String(fontScale),
  });
  await page.addInitScript(emulateNativeText, fontScale);
}

/** Stops the clock at `START_TIME`, and gives every new session the same seed. */
export async function freezeClockAndSeed(page: Page): Promise<void> {
  // pauseAt only moves forward.
  await page.clock.install({ time: subHours(START_TIME, 1) });
  await page.clock.pauseAt(START_TIME);
  await page.addInitScript(() => {
    crypto.getRandomValues = (array) => array;
  });
}
