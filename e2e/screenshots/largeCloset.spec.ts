import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';
import { range } from 'es-toolkit';

import { getDemoAccount } from '../support/api';
import { captureScreen } from '../support/capture';
import { getServerCloset } from '../support/closetApi';
import { openTab, pressButton } from '../support/controls';
import { API_URL } from '../support/environment';
import { openApp, test } from '../support/fixtures';
import { getOutfitPages } from '../support/todaySteps';

const ITEM_COUNT = 2_000;
const LONG_NAME = 'Hand-finished Donegal fisherman’s jumper';

test('2,000 items with long names', async ({ page }) => {
  const account = await getDemoAccount();
  const closet = await getServerCloset(account);
  const items = range(ITEM_COUNT).map((index) => ({
    ...closet.items[index % closet.items.length]!,
    ...(index >= closet.items.length && { id: randomUUID() }),
    name: LONG_NAME,
    created_at: dayjs().subtract(index, 'hour').toISOString(),
    price: 12_345.67,
  }));
  const outfits = closet.outfits.map((outfit) => ({ ...outfit, name: LONG_NAME }));
  await page.route(`${API_URL}/sync*`, (route) =>
    route.fulfill({ json: { ...closet, items, outfits } }),
  );
  await openApp(page, account);
  await getOutfitPages(page).first().getByRole('button').first().click();
  await captureScreen(page, 'large-closet-swap');
  await pressButton(page, 'Close');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await captureScreen(page, 'large-closet-today', page.getByText('The week ahead'));

  await openTab(page, 'Outfits');
  await captureScreen(page, 'large-closet-outfits');
  await pressButton(page, 'Calendar');
  await page
    .getByRole('radio', { name: /planned|worn/ })
    .first()
    .click();
  await captureScreen(page, 'large-closet-calendar');
  await pressButton(page, 'Back');

  await openTab(page, 'Closet');
  await captureScreen(page, 'large-closet');
  await pressButton(page, 'Stats');
  await captureScreen(page, 'large-closet-stats');
  await captureScreen(page, 'large-closet-cost-per-wear', page.getByText('Best cost per wear'));
});
