import dayjs from 'dayjs';

import { createAccount, getDemoAccount } from '../support/api';
import { captureScreen } from '../support/capture';
import { createItems, createPlan } from '../support/closetApi';
import { pressButton } from '../support/controls';
import { API_URL } from '../support/environment';
import { expect, openApp, test } from '../support/fixtures';
import { setOffline } from '../support/network';
import { setWeather } from '../support/serverSwitches';
import { getOutfitPages } from '../support/todaySteps';

test('suggestions', async ({ page }) => {
  await openApp(page, await getDemoAccount());
  await expect(getOutfitPages(page)).toHaveCount(3);
  await captureScreen(page, 'today');

  await getOutfitPages(page).first().getByRole('button').nth(1).click();
  await page.getByRole('switch', { name: 'Lock this piece' }).click();
  await captureScreen(page, 'today-swap');
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();

  await captureScreen(page, 'today-week', page.getByText('The week ahead'));

  // Offline, so that the wear stays on this device and the demo account is unchanged.
  await setOffline(page, true);
  await pressButton(page, 'Wear this');
  await captureScreen(page, 'today-worn-offline', page.getByRole('region', { name: 'Weather' }));
});

test('a layer to take along', async ({ page }) => {
  await setWeather({ feels_c: 17, precip_prob: 80, code: 80 });
  await openApp(page, await getDemoAccount());
  await expect(page.getByRole('button', { name: /^Take along/ })).toBeVisible();
  await captureScreen(page, 'today-take-along');
});

test('a plan that the weather does not suit', async ({ page, account }) => {
  const itemIds = await createItems(account, {
    'White linen shirt': { category: 'top', warmth: 1, drawing: 'garments/white-linen-shirt' },
    'Linen shorts': { category: 'bottom', warmth: 1, drawing: 'garments/linen-shorts' },
  });
  await createPlan(account, dayjs().format('YYYY-MM-DD'), itemIds);
  await openApp(page, account);
  await expect(page.getByText('Planned for today')).toBeVisible();
  await captureScreen(page, 'today-planned');

  await pressButton(page, 'Another');
  await captureScreen(page, 'today-closest-match');
});

test('an empty closet', async ({ page, account }) => {
  await openApp(page, account);
  await expect(page.getByRole('button', { name: 'Add' })).toBeVisible();
  await captureScreen(page, 'today-empty');
});

test('no city', async ({ page }) => {
  await openApp(page, await createAccount({ has_city: false }));
  await expect(page.getByText('Set your city')).toBeVisible();
  await captureScreen(page, 'today-no-city');
});

test('a weather error', async ({ page }) => {
  await setWeather({ fail: true });
  await openApp(page, await getDemoAccount());
  await expect(page.getByRole('heading', { name: 'We couldn’t get the weather' })).toBeVisible();
  await captureScreen(page, 'today-weather-error');
});

test('loading', async ({ page, account }) => {
  await page.route(`${API_URL}/**`, () => {});
  await openApp(page, account);
  await expect(page.getByRole('progressbar', { name: 'Loading outfits' })).toBeVisible();
  await captureScreen(page, 'today-loading');
});

test('a failed first sync', async ({ page, account }) => {
  await page.route(`${API_URL}/sync*`, (route) => route.abort());
  await openApp(page, account);
  await expect(page.getByText('We couldn’t load your closet')).toBeVisible();
  await captureScreen(page, 'today-sync-error');
});

test('everything in the wash', async ({ page, account }) => {
  await createItems(account, {
    Shirt: { category: 'top', is_unavailable: true },
    Jeans: { category: 'bottom' },
  });
  await openApp(page, account);
  await page.getByText('All your tops are in the wash').waitFor();
  await captureScreen(page, 'today-in-the-wash');
});
