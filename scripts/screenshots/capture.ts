import { expect, test, type JSHandle, type Locator, type Page } from '@playwright/test';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { createRange } from '../../src/utils/arrays';
import { findScrollViews } from './browser/findScrollViews';
import { findSmallControls } from './browser/findSmallControls';
import { findTextDefects } from './browser/findTextDefects';
import { advanceClock } from './clock';
import { locateText, locateTopLayer } from './locators';
import { ROOT_DIRECTORY } from './paths';

const MAX_PAGE_COUNT = 6;
// Consecutive pages overlap, so that a line on the boundary is whole in one of them.
const PAGE_STEP_RATIO = 0.85;
// The browser outlines a dialog's first button; the phones do not.
const SCREENSHOT_STYLE = ':focus-visible { outline: none; }';

export interface CaptureOptions {
  /** An element that is partly off screen by design, such as a swiped row. */
  displacedElement?: Locator;
}

export function buildFilePath(name: string, pageNumber: number): string {
  const fileName = pageNumber === 1 ? `${name}.png` : `${name}.page-${pageNumber}.png`;
  return path.join(ROOT_DIRECTORY, 'screenshots', test.info().project.name, fileName);
}

async function setScrollOffset(page: Page, scrollView: JSHandle<Element>, offset: number) {
  await scrollView.evaluate((element, scrollTop) => (element.scrollTop = scrollTop), offset);
  await advanceClock(page);
}

/** `pageOffsets` has the pages below the current one, then those above it. */
async function measurePages(scrollView: JSHandle<Element>) {
  const { initialOffset, maxOffset, height } = await scrollView.evaluate((element) => ({
    initialOffset: element.scrollTop,
    maxOffset: element.scrollHeight - element.clientHeight,
    height: element.clientHeight,
  }));
  const step = height * PAGE_STEP_RATIO;
  const pageOffsets = [
    ...createRange(initialOffset, maxOffset - 1, step),
    maxOffset,
    ...createRange(0, initialOffset, step),
  ].filter((offset) => Math.abs(offset - initialOffset) > 1);
  return { initialOffset, pageOffsets };
}

/** Visits the screen as the player finds it, then the other pages of each scroll view. */
async function visitPages(layer: Locator, onPage: (pageNumber: number) => Promise<void>) {
  let pageNumber = 1;
  await onPage(pageNumber);
  const scrollViews = await layer.evaluateHandle(findScrollViews);
  for (const scrollView of (await scrollViews.getProperties()).values()) {
    const { initialOffset, pageOffsets } = await measurePages(scrollView);
    for (const offset of pageOffsets.slice(0, MAX_PAGE_COUNT - pageNumber)) {
      await setScrollOffset(layer.page(), scrollView, offset);
      await onPage(++pageNumber);
    }
    await setScrollOffset(layer.page(), scrollView, initialOffset);
  }
}

async function findLayoutDefects(layer: Locator, { displacedElement }: CaptureOptions) {
  const displacedElements = (await displacedElement?.elementHandles()) ?? [];
  return [
    ...(await layer.evaluate(findTextDefects, displacedElements)),
    ...(await layer.evaluate(findSmallControls)),
  ];
}

/**
 * Saves and checks the pages of the screen that shows `expectedText`. A layout defect fails the
 * test without stopping it, so that its later screenshots are still taken.
 */
export async function captureScreen(
  page: Page,
  name: string,
  expectedText: string | RegExp,
  options: CaptureOptions = {},
): Promise<void> {
  await expect(locateText(page, expectedText)).toBeVisible();
  for (const pageNumber of createRange(2, MAX_PAGE_COUNT)) {
    await rm(buildFilePath(name, pageNumber), { force: true });
  }

  const layer = locateTopLayer(page);
  const defects: string[] = [];
  await visitPages(layer, async (pageNumber) => {
    await page.screenshot({ path: buildFilePath(name, pageNumber), style: SCREENSHOT_STYLE });
    defects.push(...(await findLayoutDefects(layer, options)));
  });
  expect.soft([...new Set(defects)], `layout defects in ${name}`).toEqual([]);
}
