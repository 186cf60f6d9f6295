import { test as base, expect, type Page } from '@playwright/test';

import { type Account, callApi, createAccount } from './api';
import { API_URL } from './environment';

export { expect };

type Fixtures = {
  /** A new, onboarded account with a city and an empty closet. */
  account: Account;
  resetServer: void;
};

export const test = base.extend<Fixtures>({
  resetServer: [
    async ({}, use) => {
      await callApi('POST', '/dev/reset');
      await use();
    },
    { auto: true },
  ],

  account: async ({}, use) => use(await createAccount()),

  page: async ({ page }, use) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.addInitScript((url) => localStorage.setItem('dev.apiUrl', url), API_URL);
    // When the app is served by a running Metro, a saved file must not reload the page.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    await use(page);
    expect(pageErrors).toEqual([]);
  },
});

/** Opens the app at `path` with `account` signed in. `page.reload()` then restarts the app. */
export async function openApp(page: Page, account: Account, path = '/'): Promise<void> {
  await page.addInitScript(({ token, profile }) => {
    if (localStorage.getItem('dev.signedInToken') !== token) {
      localStorage.setItem('dev.signedInToken', token);
      localStorage.setItem('session.token', token);
      localStorage.setItem('session:profile', JSON.stringify(profile));
    }
  }, account);
  await page.goto(path);
}
