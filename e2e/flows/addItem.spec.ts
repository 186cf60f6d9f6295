import sharp from 'sharp';

import { fetchItems } from '../support/closetApi';
import { answerDialog, getControl, pressButton } from '../support/controls';
import { expect, openApp, test } from '../support/fixtures';
import { addPhotos } from '../support/importSteps';
import { holdRequests } from '../support/network';
import { type Photo, renderPhoto } from '../support/photos';
import { setTaggerMode } from '../support/serverSwitches';

const MAX_IMPORT_TAPS = 25;

/** Recolours a T-shirt, since the model is more confident about it than about the drawn shirt. */
async function renderBlueShirt(): Promise<Photo> {
  const photo = await renderPhoto('garments/rust-pocket-t-shirt');
  return { ...photo, buffer: await sharp(photo.buffer).modulate({ hue: 220 }).toBuffer() };
}

test.beforeEach(async ({ page, account }) => {
  await setTaggerMode('fixed');
  await openApp(page, account, '/closet');
});

test('acceptance check 2: a blue shirt is tagged, edited and listed under Tops', async ({
  page,
}) => {
  await setTaggerMode('builtin');
  await addPhotos(page, [await renderBlueShirt()]);

  await expect(getControl(page, 'radio', 'Top')).toBeChecked();
  await expect(getControl(page, 'checkbox', 'Blue')).toBeChecked();
  await getControl(page, 'textbox', 'Name').fill('Office shirt');
  await pressButton(page, 'Save');
  await expect(getControl(page, 'heading', 'Office shirt')).toBeVisible();
  await pressButton(page, 'Back');
  await getControl(page, 'radio', 'Tops, 1').click();

  await expect(getControl(page, 'button', 'Office shirt')).toBeVisible();
});

test('acceptance check 3: an unreachable tagger gives a blank form that saves', async ({
  page,
  account,
}) => {
  await setTaggerMode('unreachable');
  await addPhotos(page, [await renderPhoto()]);

  await expect(page.getByText('Tag manually')).toBeVisible();
  await expect(getControl(page, 'textbox', 'Name')).toHaveValue('');
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await getControl(page, 'radio', 'Bottom').click();
  await getControl(page, 'checkbox', 'Olive').click();
  await pressButton(page, 'Save');

  await expect
    .poll(() => fetchItems(account))
    .toMatchObject([{ category: 'bottom', colors: ['olive'], ai_tagged: false }]);
});

test('late tags fill the untouched fields and keep the chosen colour', async ({
  page,
  account,
}) => {
  const releaseTags = await holdRequests(page, '**/ai/tags');
  await addPhotos(page, [await renderPhoto()]);
  await getControl(page, 'checkbox', 'Navy').click();

  releaseTags();
  await expect(getControl(page, 'textbox', 'Name')).toHaveValue('Navy shirt');
  await pressButton(page, 'Save');

  await expect
    .poll(() => fetchItems(account))
    .toMatchObject([{ colors: ['navy'], category: 'top', warmth: 2 }]);
});

test('a lost upload response and a retry give one item', async ({ page, account }) => {
  await page.route('**/media', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await addPhotos(page, [await renderPhoto()]);

  await pressButton(page, 'Retry');
  await expect(getControl(page, 'radio', 'Top')).toBeChecked();
  await pressButton(page, 'Save');

  await expect.poll(() => fetchItems(account)).toHaveLength(1);
});

test('discarding a new item leaves nothing to review', async ({ page }) => {
  await addPhotos(page, [await renderPhoto()]);
  await expect(getControl(page, 'radio', 'Top')).toBeChecked();

  void answerDialog(page, 'accept');
  await pressButton(page, 'Close');

  await expect(getControl(page, 'heading', 'Your closet is empty')).toBeVisible();
  await expect(getControl(page, 'button', 'Review')).toBeHidden();
});

test('20 photos are imported in at most 25 taps', async ({ page, account }) => {
  const photos = Array(20).fill(await renderPhoto());
  const pickerTapCount = photos.length + 1; // One for each photo, and one to confirm.
  let appTapCount = 0;
  await page.exposeFunction('countTap', () => appTapCount++);
  await page.evaluate("addEventListener('pointerdown', () => countTap(), true)");

  await addPhotos(page, photos);
  await expect(page.getByText('20 ready')).toBeVisible({ timeout: 45_000 });
  await pressButton(page, 'Save all');

  await expect.poll(() => fetchItems(account)).toHaveLength(20);
  expect(pickerTapCount + appTapCount).toBeLessThanOrEqual(MAX_IMPORT_TAPS);
});

test('two of three imports are saved, and the failed one offers Retry', async ({
  page,
  account,
}) => {
  let uploadCount = 0;
  await page.route('**/media', (route) => (++uploadCount === 3 ? route.abort() : route.fallback()));
  await addPhotos(page, Array(3).fill(await renderPhoto()));

  await expect(page.getByText('2 of 3 ready')).toBeVisible();
  await pressButton(page, 'Save all');
  await expect.poll(() => fetchItems(account)).toHaveLength(2);
  await pressButton(page, 'Retry');

  await expect(page.getByText('1 ready')).toBeVisible();
});

test('an import resumes after a restart and waits for its review', async ({ page, account }) => {
  const releaseTags = await holdRequests(page, '**/ai/tags');
  await addPhotos(page, Array(2).fill(await renderPhoto()));
  await expect(page.getByText('Tagging', { exact: true })).toHaveCount(2);

  await page.goto('/closet');
  releaseTags();

  await expect(page.getByText('2 photos to review')).toBeVisible();
  expect(await fetchItems(account)).toEqual([]);
});

test('a photo with no item is tagged from the chips in the review', async ({ page, account }) => {
  await setTaggerMode('no_item');
  await addPhotos(page, Array(2).fill(await renderPhoto()));
  await expect(page.getByText('No item detected')).toHaveCount(2);

  await getControl(page, 'radio', 'Shoes').first().click();
  await getControl(page, 'radio', 'Black').click();
  await getControl(page, 'checkbox', 'Waterproof').click();
  await pressButton(page, 'Save all');

  await expect
    .poll(() => fetchItems(account))
    .toMatchObject([{ category: 'shoes', colors: ['black'], waterproof: true }]);
  await expect(page.getByText('No item detected')).toHaveCount(1);
});
