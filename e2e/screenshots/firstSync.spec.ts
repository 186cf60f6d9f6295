import { randomUUID } from 'node:crypto';

import { captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { openApp, test } from '../support/fixtures';

/** The screens that wait for the device's first download of the closet. */
const PATHS = {
  closet: '/closet',
  'item-detail': `/items/${randomUUID()}`,
  'outfit-detail': `/outfits/${randomUUID()}`,
  stats: '/stats',
  calendar: '/calendar',
};

for (const [name, path] of Object.entries(PATHS)) {
  test(`${name} while the first sync runs and after it fails`, async ({ page, account }) => {
    await page.route(`${API_URL}/sync*`, () => {});
    await openApp(page, account, path);
    await page.getByRole('button').first().waitFor();
    await captureScreen(page, `${name}-loading`);

    await page.route(`${API_URL}/sync*`, (route) => route.fulfill({ status: 500 }));
    await page.reload();
    await page.getByRole('button', { name: 'Retry' }).last().waitFor();
    await captureScreen(page, `${name}-error`);
  });
}

for (const name of ['item-detail', 'outfit-detail'] as const) {
  test(`${name} of a deleted record`, async ({ page, account }) => {
    await openApp(page, account, PATHS[name]);
    await page.getByText('is no longer in your closet').waitFor();
    await captureScreen(page, `${name}-missing`);
  });
}
