import { defineConfig } from '@playwright/test';

import type { DeviceOptions } from './device';
import { launchOptions } from './launchOptions';

const PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 375, height: 667 } };

export default defineConfig<DeviceOptions>({
  testDir: 'specs',
  globalSetup: './globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    // Set by globalSetup.ts before the workers load this file.
    baseURL: process.env.PREVIEW_URL,
    launchOptions,
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'UTC',
    permissions: ['screen-wake-lock'],
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'light', use: { ...PHONE, deviceScaleFactor: 2 } },
    { name: 'dark', use: { ...PHONE, deviceScaleFactor: 2, colorScheme: 'dark' } },
    { name: 'high-contrast-light', use: { ...PHONE, isHighContrast: true } },
    { name: 'high-contrast-dark', use: { ...PHONE, isHighContrast: true, colorScheme: 'dark' } },
    { name: 'large-text', use: { viewport: { width: 320, height: 568 }, fontScale: 2 } },
    { name: 'small-phone', grep: /@all-sizes/, use: SMALL_PHONE },
    { name: 'small-phone-125', grep: /@all-text-sizes/, use: { ...SMALL_PHONE, fontScale: 1.25 } },
    { name: 'small-phone-200', grep: /@all-text-sizes/, use: { ...SMALL_PHONE, fontScale: 2 } },
    { name: 'tablet', grep: /@all-sizes/, use: { viewport: { width: 820, height: 1180 } } },
    { name: 'decimal-comma', grep: /@decimal-comma/, use: { ...PHONE, locale: 'de-DE' } },
    { name: '12-hour', grep: /@12-hour/, use: { ...SMALL_PHONE, locale: 'en-US' } },
  ],
});
