import { expect, type Page } from '@playwright/test';

import { GALLERY_ENTRIES_KEY, type GalleryEntry } from '../../dev/galleryEntries';
import { findTextDefects } from './browser/findTextDefects';
import { buildFilePath } from './capture';
import { advanceClock } from './clock';

function scrollFiguresToEnd(gallery: Element): void {
  for (const element of Array.from(gallery.querySelectorAll('[role="img"] div'))) {
    element.scrollLeft = element.scrollWidth;
  }
}

/** Saves and checks one page of `dev/figureGallery.tsx`. */
export async function captureGallery(page: Page, name: string, entries: readonly GalleryEntry[]) {
  await page.evaluate(({ key, json }) => sessionStorage.setItem(key, json), {
    key: GALLERY_ENTRIES_KEY,
    json: JSON.stringify(entries),
  });
  await page.reload();
  const gallery = page.getByRole('main');
  await expect(async () => {
    await advanceClock(page);
    expect(await gallery.getByRole('heading').count()).toBe(entries.length);
  }).toPass({ intervals: [50], timeout: 60_000 });

  await gallery.screenshot({ path: buildFilePath(name, 1) });
  const defects = await gallery.evaluate(findTextDefects, []);
  await gallery.evaluate(scrollFiguresToEnd);
  defects.push(...(await gallery.evaluate(findTextDefects, [])));
  expect.soft([...new Set(defects)], `layout defects in ${name}`).toEqual([]);
}
