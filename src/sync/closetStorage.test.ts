import { buildItem } from '../testing/builders';
import { buildCreateItem, buildSnapshot, buildSyncResponse } from '../testing/closetBuilders';
import { createMemoryStorage } from '../testing/memoryStorage';
import { clearClosetStorage, createClosetStorage } from './closetStorage';
import { createEntries } from './outbox';
import { applyChanges } from './snapshot';

const coat = buildItem({ id: 'coat' });
const snapshot = buildSnapshot({ items: [buildItem({ id: 'shirt' })] });
const outbox = createEntries([buildCreateItem(coat)], 1);
const pulledSnapshot = applyChanges(snapshot, buildSyncResponse({ items: [coat] }));

let rows;
let beforeWrite;

function openStorage(userId = 'user-1') {
  return createClosetStorage(createMemoryStorage(rows, beforeWrite), userId);
}

beforeEach(async () => {
  rows = new Map();
  beforeWrite = jest.fn();
  await openStorage().save({ snapshot, outbox });
  beforeWrite.mockClear();
});

it('loads what was saved', async () => {
  expect(await openStorage().load()).toEqual({ snapshot, outbox });
});

it('stores one key per record under the user ID', () => {
  expect([...rows.keys()].sort()).toEqual([
    'closet/user-1/items/shirt',
    'closet/user-1/metadata',
    'closet/user-1/outbox/1',
  ]);
});

it('loads the outbox in sequence order', async () => {
  rows.clear();
  const entries = createEntries([buildCreateItem(coat), { type: 'delete_item', id: 'coat' }], 9);
  await openStorage().save({ snapshot, outbox: entries.reverse() });

  const loaded = await openStorage().load();

  expect(loaded.outbox.map((entry) => entry.sequence)).toEqual([9, 10]);
});

it('writes only the changed record, then the cursor, and removes the entry last', async () => {
  const storage = openStorage();
  const loaded = await storage.load();
  const changes = buildSyncResponse({ items: [coat] });

  await storage.save({ snapshot: applyChanges(loaded.snapshot, changes), outbox: [] });

  expect(beforeWrite.mock.calls.flat()).toEqual([
    'closet/user-1/items/coat',
    'closet/user-1/metadata',
    'closet/user-1/outbox/1',
  ]);
});

it('completes a failed save with the next one', async () => {
  const storage = openStorage();
  await storage.load();
  beforeWrite.mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });
  const closet = { snapshot: pulledSnapshot, outbox: [] };
  await expect(storage.save(closet)).rejects.toThrow('disk is full');

  await storage.save(closet);

  expect(await openStorage().load()).toEqual(closet);
});

it('drops the cursor when a record is unreadable', async () => {
  rows.set('closet/user-1/items/shirt', '{"id":');

  expect((await openStorage().load()).snapshot.cursor).toBeNull();
});

it('keeps only the outbox of another format version', async () => {
  rows.set('closet/user-1/metadata', '{"formatVersion":0,"cursor":"cursor-1"}');

  expect(await openStorage().load()).toMatchObject({
    snapshot: { cursor: null, items: new Map() },
    outbox,
  });
});

it("clears one user's rows and keeps another's", async () => {
  await openStorage('user-10').save({ snapshot: buildSnapshot(), outbox: [] });

  await clearClosetStorage(createMemoryStorage(rows), 'user-1');

  expect([...rows.keys()]).toEqual(['closet/user-10/metadata']);
});
