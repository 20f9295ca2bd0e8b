import { test as baseTest, expect } from '@playwright/test';

import { emulateDevice, freezeClockAndSeed, type DeviceOptions } from './device';
import { collectPageErrors } from './pageErrors';
import { Player } from './player';

/** Also runs a test on the small phone and the tablet. */
export const ALL_SIZES = { tag: '@all-sizes' };
/** Also runs a test on the small phone at 125% and 200% text. */
export const ALL_TEXT_SIZES = { tag: ['@all-sizes', '@all-text-sizes'] };
/** Also runs a test on a German phone. */
export const DECIMAL_COMMA = { tag: '@decimal-comma' };
/** Also runs a test on an American phone. */
export const TWELVE_HOUR_CLOCK = { tag: '@12-hour' };

interface Fixtures extends DeviceOptions {
  /** Matches the errors that a test causes on purpose. */
  expectedError: RegExp | null;
  player: Player;
}

export const test = baseTest.extend<Fixtures>({
  expectedError: [null, { option: true }],
  fontScale: [1, { option: true }],
  isHighContrast: [false, { option: true }],
  safeAreaInsets: [{ top: 20, bottom: 0 }, { option: true }],

  async player(
    { page, baseURL, expectedError, fontScale, isHighContrast, safeAreaInsets },
    provideFixture,
  ) {
    if (!baseURL) throw new Error('baseURL is undefined; globalSetup must set PREVIEW_URL');
    const pageErrors = await collectPageErrors(page, baseURL);
    await emulateDevice(page, { fontScale, isHighContrast, safeAreaInsets });
    await freezeClockAndSeed(page);
    await provideFixture(new Player(page));
    const unexpectedErrors = pageErrors.filter((error) => !expectedError?.test(error));
    expect(unexpectedErrors, 'errors and external requests').toEqual([]);
  },
});
