import { BASIC_CLOSET, createItem, createItems } from '../support/closetApi';
import { getControl, pressButton } from '../support/controls';
import { expect, openApp, test } from '../support/fixtures';
import { addPhotos } from '../support/importSteps';
import { choosePhotos, renderPhoto } from '../support/photos';
import { setTaggerMode } from '../support/serverSwitches';
import { getOutfitPages } from '../support/todaySteps';

test.beforeEach(() => setTaggerMode('fixed'));

test('the item that completes the first outfit leads to it', async ({ page, account }) => {
  await createItem(account, { name: 'Jeans', category: 'bottom' });
  await openApp(page, account, '/closet');
  await addPhotos(page, [await renderPhoto()]);
  await expect(getControl(page, 'radio', 'Top')).toBeChecked();
  await pressButton(page, 'Save');

  await pressButton(page, 'See it');

  await expect(getOutfitPages(page)).toBeVisible();
});

test('Back returns to the closet after several items were added in a row', async ({
  page,
  account,
}) => {
  const photo = await renderPhoto();
  await openApp(page, account, '/closet');
  await addPhotos(page, [photo]);
  await expect(getControl(page, 'radio', 'Top')).toBeChecked();
  await pressButton(page, 'Save');
  await pressButton(page, 'Add more');
  await choosePhotos(page, () => pressButton(page, 'Photos'), [photo]);
  await expect(getControl(page, 'radio', 'Top')).toBeChecked();
  await pressButton(page, 'Save');

  await pressButton(page, 'Back');

  await expect(getControl(page, 'radio', 'Tops, 2')).toBeVisible();
});

test('Wear this needs no scrolling on a 320 by 568 screen', async ({ page, account }) => {
  await createItems(account, BASIC_CLOSET);
  await page.setViewportSize({ width: 320, height: 568 });

  await openApp(page, account);

  await expect(getControl(page, 'button', 'Wear this')).toBeInViewport({ ratio: 1 });
});
