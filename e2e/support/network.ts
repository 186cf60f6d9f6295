import type { Page } from '@playwright/test';

import { API_URL } from './environment';

/** Disconnects the app from the API, also across restarts. The app's own files still load. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const apiPattern = `${API_URL}/**`;
  await (isOffline ? page.route(apiPattern, (route) => route.abort()) : page.unroute(apiPattern));
  const applyState = (isOnline: boolean): void => {
    Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
    window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
  };
  await page.addInitScript(applyState, !isOffline);
  await page.evaluate(applyState, !isOffline);
}

/** Holds the requests that match `pattern` until the returned function is called. */
export async function holdRequests(page: Page, pattern: string): Promise<() => void> {
  let releaseRequests = (): void => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(pattern, async (route) => {
    await released;
    await route.fallback();
  });
  return releaseRequests;
}
