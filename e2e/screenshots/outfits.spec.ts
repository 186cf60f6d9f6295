import { getDemoAccount } from '../support/api';
import { captureScreen } from '../support/capture';
import { createItem, createOutfit } from '../support/closetApi';
import { pressButton } from '../support/controls';
import { API_URL } from '../support/environment';
import { openApp, test } from '../support/fixtures';
import { setOffline } from '../support/network';

test('outfit list and detail', async ({ page }) => {
  await openApp(page, await getDemoAccount(), '/outfits');
  const card = page.getByRole('button', { name: /\d items$/ }).first();
  await card.waitFor();
  await captureScreen(page, 'outfits');

  await card.click();
  await captureScreen(page, 'outfit-detail');
  await page.getByRole('button', { name: /Shoes/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'outfit-detail-items');
  await pressButton(page, 'Plan');
  await captureScreen(page, 'outfit-plan');
});

test('outfit builder', async ({ page }) => {
  await openApp(page, await getDemoAccount(), '/outfits');
  await page.getByRole('radio', { name: /^All/ }).waitFor();
  await pressButton(page, 'Create an outfit');
  await captureScreen(page, 'outfit-builder-empty');

  for (const slot of ['Shoes', 'Outerwear', 'Bottoms', 'Tops']) {
    await page.getByRole('radio', { name: slot, exact: true }).click();
    await page.getByRole('checkbox').first().click();
  }
  await captureScreen(page, 'outfit-builder');
  await page
    .getByRole('button', { name: /^Arrange/ })
    .nth(1)
    .click();
  await captureScreen(page, 'outfit-builder-selection');
  await pressButton(page, 'Move');
  await pressButton(page, 'Move down');
  await captureScreen(page, 'outfit-builder-move');

  await pressButton(page, 'Next');
  await page.getByRole('radio', { name: 'Work', exact: true }).click();
  await captureScreen(page, 'outfit-builder-name');
});

test('outfit states', async ({ page, account }) => {
  await page.route(`${API_URL}/sync*`, () => {});
  await openApp(page, account, '/outfits');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'outfits-loading');
  await setOffline(page, true);
  await page.reload();
  await page.getByText('We couldn’t load your outfits').waitFor();
  await captureScreen(page, 'outfits-offline');

  await page.unroute(`${API_URL}/sync*`);
  await setOffline(page, false);
  await page.getByText('No outfits yet').waitFor();
  await captureScreen(page, 'outfits-empty');
  await pressButton(page, 'Create an outfit');
  await captureScreen(page, 'outfit-builder-no-items');
});

test('an outfit of uncut photos with long names', async ({ page, account }) => {
  const name = 'Hand-finished Donegal fisherman’s jumper';
  const itemIds = await Promise.all([
    createItem(account, { name, drawing: 'garments/cream-cable-knit', is_unavailable: true }),
    createItem(account, { name, drawing: 'garments/indigo-jeans', category: 'bottom' }),
    createItem(account, { name, drawing: 'garments/tan-sandals', category: 'shoes' }),
  ]);
  const outfitId = await createOutfit(account, itemIds, 'Sunday lunch at the coast in late autumn');
  await openApp(page, account, `/outfits/${outfitId}`);
  await page.getByText('Times worn').waitFor();
  await captureScreen(page, 'outfit-detail-long-name');

  await pressButton(page, 'Edit');
  await page
    .getByRole('button', { name: /^Arrange/ })
    .first()
    .click();
  await page.getByRole('radio', { name: 'Dresses' }).click();
  await captureScreen(page, 'outfit-builder-empty-slot');
});
