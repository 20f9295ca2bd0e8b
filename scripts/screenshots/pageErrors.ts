import type { Page } from '@playwright/test';

/**
 * Returns a live list of the page's console errors, uncaught errors and requests to any host but
 * that of `baseURL`. Those requests are aborted before they are sent.
 */
export async function collectPageErrors(page: Page, baseURL: string): Promise<string[]> {
  const errors: string[] = [];
  const isExternal = (url: URL) => url.host !== new URL(baseURL).host;

  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(`console error: ${message.text()}`);
  });
  page.on('pageerror', (error) => errors.push(`page error: ${error.message}`));
  await page.context().route(isExternal, (route) => {
    errors.push(`request to another host: ${route.request().url()}`);
    return route.abort();
  });
  await page.context().routeWebSocket(isExternal, (webSocket) => {
    errors.push(`WebSocket to another host: ${webSocket.url()}`);
    return webSocket.close();
  });
  return errors;
}
