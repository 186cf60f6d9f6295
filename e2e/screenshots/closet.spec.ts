import { getDemoAccount } from '../support/api';
import { captureScreen } from '../support/capture';
import { createItem } from '../support/closetApi';
import { getControl, pressButton } from '../support/controls';
import { expect, openApp, test } from '../support/fixtures';
import { addPhotos } from '../support/importSteps';
import { holdRequests, setOffline } from '../support/network';
import { renderPhoto } from '../support/photos';
import { setTaggerMode } from '../support/serverSwitches';

test('closet', async ({ page }) => {
  await openApp(page, await getDemoAccount(), '/closet');
  await expect(getControl(page, 'radio', /^Tops/)).toBeVisible();
  await captureScreen(page, 'closet');

  await pressButton(page, 'Add items');
  await captureScreen(page, 'closet-add-menu');
  await pressButton(page, 'Close menu');

  await pressButton(page, 'Filter and sort');
  await getControl(page, 'checkbox', 'Navy').click();
  await captureScreen(page, 'closet-filters');
  await pressButton(page, /^Show/);

  await getControl(page, 'searchbox', 'Search your closet').fill('sequins');
  await captureScreen(page, 'closet-no-matches');
  await pressButton(page, 'Clear filters');

  await pressButton(page, 'Select items');
  await getControl(page, 'radio', /^Tops/).click();
  await getControl(page, 'checkbox', /shirt/).first().click();
  await captureScreen(page, 'closet-selection');
});

test('item detail', async ({ page }) => {
  await openApp(page, await getDemoAccount(), '/closet');
  await getControl(page, 'searchbox', 'Search your closet').fill('camel');
  await pressButton(page, /camel/i);
  await captureScreen(page, 'item-detail');

  await getControl(page, 'heading', 'Details').scrollIntoViewIfNeeded();
  await captureScreen(page, 'item-detail-scrolled');

  await pressButton(page, 'Edit');
  await captureScreen(page, 'item-edit');
  await getControl(page, 'textbox', /^Price/).fill('cheap');
  await pressButton(page, 'Save');
  await captureScreen(page, 'item-edit-error');
});

test('archived item', async ({ page, account }) => {
  const name = 'Hand-me-down double-breasted wool blazer';
  const itemId = await createItem(account, { name, status: 'archived' });
  await openApp(page, account, `/items/${itemId}`);
  await expect(getControl(page, 'heading', name)).toBeVisible();
  await captureScreen(page, 'item-detail-archived');
});

test('add item', async ({ page, account }) => {
  await openApp(page, account, '/closet');
  await expect(page.getByText('Your closet is empty')).toBeVisible();
  await captureScreen(page, 'closet-empty');

  const releaseTags = await holdRequests(page, '**/ai/tags');
  await addPhotos(page, [await renderPhoto()], 'Camera');
  await expect(page.getByText('Tagging', { exact: true })).toBeVisible();
  await captureScreen(page, 'add-item-tagging');

  releaseTags();
  await expect(getControl(page, 'button', /^Use (original|cutout)/)).toBeVisible();
  await captureScreen(page, 'add-item');
});

test('import review', async ({ page, account }) => {
  const drawings = ['navy-blazer', 'indigo-jeans', 'grey-hoodie', 'white-trainers'];
  const photos = await Promise.all(drawings.map((name) => renderPhoto(`garments/${name}`)));
  await openApp(page, account, '/closet');

  const releaseTags = await holdRequests(page, '**/ai/tags');
  await addPhotos(page, photos);
  await captureScreen(page, 'import-progress');
  releaseTags();
  await expect(page.getByText(/\d ready/)).toBeVisible();
  await captureScreen(page, 'import-review');

  await pressButton(page, 'Back');
  await setTaggerMode('unreachable');
  await addPhotos(page, [await renderPhoto('garments/tan-leather-tote')]);
  await expect(page.getByText('Tag manually')).toBeVisible();
  await captureScreen(page, 'add-item-manual');
});

test('import problems', async ({ page, account }) => {
  await setTaggerMode('no_item');
  await openApp(page, account, '/closet');
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await addPhotos(page, Array(2).fill(await renderPhoto('garments/green-wellies')));
  await getControl(page, 'radio', 'Shoes').click();
  await captureScreen(page, 'import-problems');

  await pressButton(page, 'Back');
  await captureScreen(page, 'closet-import-notice');
});

test('item picker', async ({ page }) => {
  await openApp(page, await getDemoAccount(), '/try-on');
  await pressButton(page, 'Choose clothes');
  await pressButton(page, 'Mix and match');
  await getControl(page, 'checkbox', 'Yellow rain jacket').click();
  await captureScreen(page, 'item-picker');
});

test('the archive', async ({ page }) => {
  await openApp(page, await getDemoAccount(), '/closet');
  await pressButton(page, 'Filter and sort');
  await getControl(page, 'switch', 'Archived').click();
  await pressButton(page, /^Show/);
  await captureScreen(page, 'closet-archive');
});

test('adding offline', async ({ page, account }) => {
  await openApp(page, account, '/closet');
  await pressButton(page, 'Add');
  await captureScreen(page, 'add-item-sources');

  await setOffline(page, true);
  await pressButton(page, 'Photos');
  await page.getByRole('status').waitFor();
  await captureScreen(page, 'add-item-offline');
});
