import { createClosetStorage } from '../../src/sync/closetStorage';
import { createEntries } from '../../src/sync/outbox';
import { buildItem } from '../../src/testing/builders';
import { buildItemFields, buildSnapshot, buildUpdateItem } from '../../src/testing/closetBuilders';
import { createMemoryStorage } from '../../src/testing/memoryStorage';
import { uploadDrawing } from '../support/api';
import { expect, fetchServerCloset, fetchServerItem, test } from './fixtures';

test('a wear whose response is lost counts once', async ({ account, phone, shirtId }) => {
  phone.actions.logWear({ worn_on: '2026-05-01', item_ids: [shirtId] });
  phone.losesNextResponse = true;
  await phone.sync();

  await phone.sync();

  expect((await fetchServerItem(account, shirtId))?.wear_count).toBe(1);
  expect(phone.outbox).toEqual([]);
});

test('a creation whose response is lost does not revive a deleted item', async ({
  account,
  phone,
  tablet,
}) => {
  const fields = buildItemFields({ photo_path: await uploadDrawing(account, 'item') });
  const itemId = phone.actions.createItem(fields);
  phone.losesNextResponse = true;
  await phone.sync();
  await tablet.sync();
  tablet.actions.deleteItem(itemId);
  await tablet.sync();

  await phone.sync();

  expect(phone.getItem(itemId)).toBeUndefined();
  expect(phone.outbox).toEqual([]);
});

test('no edit is lost or doubled when the app is killed between any two steps', async ({
  account,
  phone,
}) => {
  const fields = buildItemFields({ photo_path: await uploadDrawing(account, 'item') });
  const expectedItem = { name: 'Renamed', wear_count: 1 };
  let stepCount = 0;

  for (let wasKilled = true; wasKilled; stepCount += 1) {
    const itemId = phone.actions.createItem(fields);
    phone.actions.updateItem(itemId, { name: 'Renamed' });
    phone.actions.logWear({ worn_on: '2026-05-01', item_ids: [itemId] });
    await phone.actions.persistEdits();

    phone.stepsUntilKill = stepCount;
    await phone.sync();
    await Promise.allSettled([phone.actions.persistEdits()]);
    wasKilled = phone.isKilled;
    await phone.restart();
    expect(phone.getItem(itemId), `restart after ${stepCount} steps`).toMatchObject(expectedItem);

    await phone.sync();
    expect(phone.getItem(itemId), `sync after ${stepCount} steps`).toMatchObject(expectedItem);
  }

  // Four requests and their responses alone make eight steps.
  expect(stepCount).toBeGreaterThan(8);
  expect(phone.outbox).toEqual([]);
  expect(phone.replica).toEqual(await fetchServerCloset(account));
});

test('a cold start offline has the closet, its edits and its thumbnail', async ({
  phone,
  shirtId,
}) => {
  await phone.engine.updateThumbnails();
  phone.isConnected = false;
  phone.actions.updateItem(shirtId, { name: 'Edited offline' });
  await phone.actions.persistEdits();

  await phone.restart();

  expect(phone.getItem(shirtId)?.name).toBe('Edited offline');
  expect(phone.engine.store.getState().thumbnailFileNames.size).toBe(1);
  expect([...phone.fileContents.values()].map((file) => file.type)).toEqual(['image/webp']);
});

test('a cursor from before a restore replaces the snapshot and keeps the outbox', async ({
  account,
  phone,
  shirtId,
}) => {
  const lostItem = buildItem({ name: 'Created after the backup' });
  const snapshot = buildSnapshot({ cursor: `${'0'.repeat(32)}.9`, items: [lostItem] });
  const update = buildUpdateItem(shirtId, { name: 'Unsent', updated_at: new Date().toISOString() });
  await phone.kill();
  phone.rows.clear();
  const storage = createClosetStorage(createMemoryStorage(phone.rows), account.profile.id);
  await storage.save({ snapshot, outbox: createEntries([update], 1) });
  await phone.restart();

  await phone.sync();

  expect(phone.replica.items.list).toMatchObject([{ id: shirtId, name: 'Unsent' }]);
});
