import { captureScreen } from '../support/capture';
import { createItem } from '../support/closetApi';
import { openTab, pressButton } from '../support/controls';
import { API_URL } from '../support/environment';
import { expect, openApp, test } from '../support/fixtures';
import { setOffline } from '../support/network';

test('sync indicator and sheet', async ({ page, account }) => {
  await createItem(account);
  await createItem(account, { name: 'Camel wool coat', drawing: 'garments/camel-wool-coat' });
  await openApp(page, account);
  await openTab(page, 'Closet');
  await page.getByLabel('Blue shirt').last().click({ delay: 900 });
  await pressButton(page, 'Select all');
  await setOffline(page, true);
  await pressButton(page, 'In the wash');
  await captureScreen(page, 'sync-offline');

  await page.route(`${API_URL}/items/*`, (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found' } }),
  );
  await setOffline(page, false);
  await pressButton(page, '2 changes couldn’t sync');
  await expect(page.getByText('Editing “Blue shirt”')).toBeVisible();
  await captureScreen(page, 'sync-rejected');
});
