import type { LaunchOptions } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromiumPath } from '../chromium';

const DISABLED_FEATURES = [
  // Every context would preload the address bar's popups, for about a second of CPU time.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's, so it repeats the entries for networking and stability.
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const launchOptions: LaunchOptions = {
  executablePath: findChromiumPath(),
  args: [
    ...CHROMIUM_ARGUMENTS,
    `--disable-features=${DISABLED_FEATURES.join()}`,
    // Software compositing is faster than an emulated GPU.
    '--disable-gpu',
    // Also blocks the connections that routing cannot intercept, such as the browser's own.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
};
