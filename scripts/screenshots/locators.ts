import type { Locator, Page } from '@playwright/test';

export type ControlRole = 'button' | 'radio' | 'switch';

/** The open dialog, or the whole page if there is none. */
export function locateTopLayer(page: Page): Locator {
  return page.locator('body, [aria-modal="true"]').last();
}

/** Ignores the screens lower in the stack, which stay in the DOM. */
export function locateText(page: Page, text: string | RegExp): Locator {
  return locateTopLayer(page).getByText(text, { exact: true }).filter({ visible: true }).first();
}

export function locateControl(page: Page, role: ControlRole, name: string | RegExp): Locator {
  return locateTopLayer(page).getByRole(role, { name, exact: true });
}
