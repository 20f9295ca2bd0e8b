import type { Locator } from '@playwright/test';

import { createRange } from '../../src/utils/arrays';
import { advanceClock, settlePage } from './clock';

const SWIPE_DISTANCE = 200;
const STEP_DISTANCE = 40;

/** Uses touch events, because a mouse drag ends with a click on `locator`. */
export async function swipeLeft(locator: Locator): Promise<void> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);

  const page = locator.page();
  const cdpSession = await page.context().newCDPSession(page);
  for (const distance of createRange(0, SWIPE_DISTANCE, STEP_DISTANCE)) {
    await cdpSession.send('Input.dispatchTouchEvent', {
      type: distance === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: box.x + box.width - STEP_DISTANCE - distance, y: box.y + box.height / 2 }],
    });
    await advanceClock(page);
  }
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await settlePage(page);
}
