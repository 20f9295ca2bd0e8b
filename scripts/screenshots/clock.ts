import type { Page } from '@playwright/test';

import { TAP_GUARD_MS } from '../../src/services/tapGuard';

const STEP_MS = 100;

/** The fake clock replaces requestAnimationFrame, but a ResizeObserver fires in a real frame. */
function waitForFrame(page: Page): Promise<void> {
  return page.evaluate(
    () =>
      new Promise<void>((resolve) => {
        new ResizeObserver((_entries, observer) => {
          observer.disconnect();
          resolve();
        }).observe(document.body);
      }),
  );
}

/** Alternates frames and timers, because `onLayout` needs a frame and then a timer. */
export async function advanceClock(page: Page, durationMs = STEP_MS): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await waitForFrame(page);
    await page.clock.runFor(STEP_MS);
  }
}

/** Completes pending layout, and outlasts the tap guard. */
export function settlePage(page: Page): Promise<void> {
  return advanceClock(page, TAP_GUARD_MS);
}
