import { buildItemFields } from '../../src/testing/closetBuilders';
import { renderPhoto } from '../support/photos';
import { expect, fetchServerCloset, fetchServerItem, test } from './fixtures';

/** A well-formed media path that the server does not have, as after its clean-up of uploads. */
const CLEARED_PATH = `${'0'.repeat(32)}.jpg`;

test('a photo that the server has cleared is uploaded again', async ({ account, phone }) => {
  const { buffer } = await renderPhoto();
  phone.fileContents.set('imports/coat.jpg', new Blob([new Uint8Array(buffer)]));
  const fields = buildItemFields({ name: 'Coat', photo_path: CLEARED_PATH });
  const itemId = phone.actions.createItem(fields, { localPhotoPath: 'imports/coat.jpg' });

  await phone.sync();

  expect((await fetchServerItem(account, itemId))?.name).toBe('Coat');
  expect(phone.fileContents.has('imports/coat.jpg')).toBe(false);
});

test('a rejected edit does not block the next one', async ({ account, phone, shirtId }) => {
  phone.actions.updateItem(shirtId, { warmth: 99 });
  phone.actions.updateItem(shirtId, { name: 'Accepted' });

  await phone.sync();

  expect((await fetchServerItem(account, shirtId))?.name).toBe('Accepted');
  expect(phone.outbox).toMatchObject([
    { status: 'rejected', rejection: { status: 422, code: 'validation_failed' } },
  ]);
});

test('discarding a rejected item sends the rest of a wear', async ({ account, phone, shirtId }) => {
  const itemId = phone.actions.createItem(buildItemFields({ photo_path: CLEARED_PATH }));
  phone.actions.logWear({ worn_on: '2026-05-01', item_ids: [itemId, shirtId] });
  await phone.sync();

  phone.actions.discardRejectedEntry(phone.outbox[0].sequence);
  await phone.sync();

  expect((await fetchServerCloset(account)).wearLogs.list).toMatchObject([{ item_ids: [shirtId] }]);
});

test('deleting a rejected item empties the outbox', async ({ phone }) => {
  const itemId = phone.actions.createItem(buildItemFields({ photo_path: CLEARED_PATH }));
  await phone.sync();

  phone.actions.deleteItem(itemId);
  await phone.sync();

  expect(phone.outbox).toEqual([]);
});
