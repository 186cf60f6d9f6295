import type { Page } from '@playwright/test';

import { type Account, callApi } from '../support/api';
import { createItem } from '../support/closetApi';
import { answerDialog, fillField, pressButton } from '../support/controls';
import { expect, openApp, test } from '../support/fixtures';
import { setOffline } from '../support/network';
import { choosePhotos, renderPhoto } from '../support/photos';

function listStoredKeys(page: Page, account: Account): Promise<string[]> {
  return page.evaluate(
    (id) => Object.keys(localStorage).filter((key) => key.includes(id)),
    account.profile.id,
  );
}

test('a chosen currency is saved to the profile', async ({ page, account }) => {
  await openApp(page, account, '/settings');

  await pressButton(page, /^Currency/);
  await fillField(page, 'Search currencies', 'yen');
  await pressButton(page, 'Yen, JPY');

  await expect
    .poll(async () => (await callApi('GET', '/profile', { account })).currency)
    .toBe('JPY');
});

test('a unit that cannot be saved reverts', async ({ page, account }) => {
  await openApp(page, account, '/settings');
  await setOffline(page, true);

  await page.getByRole('radio', { name: '°F' }).click();

  await expect(page.getByRole('status')).toHaveText('Check your connection');
  await expect(page.getByRole('radio', { name: '°C' })).toBeChecked();
});

test('the body photo can be added and removed', async ({ page, account }) => {
  await openApp(page, account, '/settings');
  await pressButton(page, 'Try-on photo, Not set');
  await choosePhotos(page, () => pressButton(page, 'Choose from Photos'), [
    await renderPhoto('body'),
  ]);

  await pressButton(page, 'Try-on photo, Added');
  await pressButton(page, 'Remove photo');

  await expect(page.getByRole('button', { name: 'Try-on photo, Not set' })).toBeVisible();
});

test('a password change needs the current password', async ({ page, account }) => {
  await openApp(page, account, '/settings');
  await pressButton(page, 'Password');

  await fillField(page, 'Current password', 'not the password');
  await fillField(page, 'New password', 'my new password');
  await pressButton(page, 'Save password');

  await expect(page.getByRole('alert')).toHaveText('That isn’t your current password.');
});

test('the export shares a ZIP file', async ({ page, account }) => {
  await openApp(page, account, '/settings');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /^Export my data/),
  ]);

  const chunks = await (await download.createReadStream()).toArray();
  expect(Buffer.concat(chunks).subarray(0, 2).toString()).toBe('PK');
});

test('signing out removes the user’s records from the device', async ({ page, account }) => {
  await createItem(account);
  await openApp(page, account, '/settings');
  await expect.poll(() => listStoredKeys(page, account)).not.toEqual([]);

  void answerDialog(page, 'accept');
  await pressButton(page, /^Sign out/);

  await expect(page.getByRole('button', { name: 'Email me a link' })).toBeVisible();
  await expect.poll(() => listStoredKeys(page, account)).toEqual([]);
});

test('an account deleted elsewhere is removed from this device', async ({ page, account }) => {
  await createItem(account);
  await openApp(page, account, '/closet');
  await expect(page.getByRole('button', { name: 'Blue shirt' })).toBeVisible();

  await callApi('DELETE', '/profile', { account });
  await page.reload();

  await expect(page.getByRole('button', { name: 'Email me a link' })).toBeVisible();
  await expect.poll(() => listStoredKeys(page, account)).toEqual([]);
});

test('deleting the account ends its session', async ({ page, account }) => {
  await openApp(page, account, '/settings');

  void answerDialog(page, 'accept');
  await pressButton(page, 'Delete account');

  await expect(page.getByRole('button', { name: 'Email me a link' })).toBeVisible();
  await expect(callApi('GET', '/profile', { account })).rejects.toThrow('status 401');
});
