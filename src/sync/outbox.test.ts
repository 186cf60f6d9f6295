import { buildItem, buildOutfit, buildWearLog } from '../testing/builders';
import {
  buildCreateItem,
  buildCreateOutfit,
  buildCreateWearLog,
  buildUpdateItem,
  buildUpdateOutfit,
} from '../testing/closetBuilders';
import {
  acknowledgeEntry,
  createEntries,
  discardEntry,
  findNextEntry,
  replacePhotoPath,
  retryEntry,
  updateEntry,
} from './outbox';

const createShirt = buildCreateItem(buildItem({ id: 'shirt', photo_path: 'old.jpg' }));
const createOutfit = buildCreateOutfit(buildOutfit({ id: 'work', item_ids: ['shirt', 'jeans'] }));
const deleteShirt = { type: 'delete_item', id: 'shirt' };

/** Returns an outbox whose first entry, with sequence 1, is rejected. */
function buildRejectedOutbox(...operations) {
  return updateEntry(createEntries(operations, 1), 1, { status: 'rejected' });
}

function listOperations(outbox) {
  return outbox.map((entry) => entry.operation);
}

describe('findNextEntry', () => {
  it('passes over a rejected entry', () => {
    const outbox = buildRejectedOutbox(createShirt, buildUpdateItem('jeans', { warmth: 1 }));

    expect(findNextEntry(outbox).sequence).toBe(2);
  });

  it('holds an edit of a record whose creation was rejected', () => {
    const outbox = buildRejectedOutbox(createShirt, buildUpdateItem('shirt', { warmth: 1 }));

    expect(findNextEntry(outbox)).toBeUndefined();
  });

  it('holds an entry that depends on a held entry', () => {
    const wear = buildCreateWearLog(buildWearLog({ item_ids: ['jeans'], outfit_id: 'work' }));

    expect(findNextEntry(buildRejectedOutbox(createShirt, createOutfit, wear))).toBeUndefined();
  });

  it('sends the deletion of a record whose creation was rejected', () => {
    expect(findNextEntry(buildRejectedOutbox(createShirt, deleteShirt)).sequence).toBe(2);
  });

  it('sends a retried entry before the entries that depend on it', () => {
    const outbox = retryEntry(buildRejectedOutbox(createShirt, createOutfit), 1);

    expect(findNextEntry(outbox).sequence).toBe(1);
  });
});

describe('acknowledgeEntry', () => {
  it('removes the superseded field from a rejected edit', () => {
    const outbox = buildRejectedOutbox(
      buildUpdateItem('shirt', { name: 'Old', warmth: 1 }),
      buildUpdateItem('shirt', { name: 'New' }),
    );

    const [rejectedEntry] = acknowledgeEntry(outbox, outbox[1]);

    expect(rejectedEntry.operation).toEqual(buildUpdateItem('shirt', { warmth: 1 }));
  });

  it('removes a rejected edit once every field is superseded', () => {
    const outbox = buildRejectedOutbox(
      buildUpdateItem('shirt', { name: 'Old' }),
      buildUpdateItem('shirt', { name: 'New' }),
    );

    expect(acknowledgeEntry(outbox, outbox[1]).map((entry) => entry.sequence)).toEqual([2]);
  });

  it('removes the rejected creation of a record that is now deleted', () => {
    const outbox = buildRejectedOutbox(createShirt, createOutfit, deleteShirt);

    expect(listOperations(acknowledgeEntry(outbox, outbox[2]))).toEqual([deleteShirt]);
  });
});

describe('discardEntry', () => {
  it('keeps the other edits of the record when an edit is discarded', () => {
    const laterEdit = buildUpdateItem('shirt', { warmth: 1 });
    const outbox = buildRejectedOutbox(buildUpdateItem('shirt', { name: 'Edit' }), laterEdit);

    expect(listOperations(discardEntry(outbox, 1))).toEqual([laterEdit]);
  });

  it('removes the edits of a record whose creation is discarded', () => {
    const outbox = buildRejectedOutbox(createShirt, buildUpdateItem('shirt', { warmth: 1 }));

    expect(discardEntry(outbox, 1)).toEqual([]);
  });

  it('keeps a wear of the other items when an item and its outfit are discarded', () => {
    const log = buildWearLog({ item_ids: ['shirt', 'jeans'], outfit_id: 'work' });
    const outbox = buildRejectedOutbox(createShirt, createOutfit, buildCreateWearLog(log));

    expect(listOperations(discardEntry(outbox, 1))).toMatchObject([
      { type: 'create_wear_log', body: { item_ids: ['jeans'], outfit_id: null } },
    ]);
  });

  it('keeps the new name of an outfit whose new item list becomes too short', () => {
    const update = buildUpdateOutfit('work', { name: 'Office', item_ids: ['shirt', 'jeans'] });

    const outbox = discardEntry(buildRejectedOutbox(createShirt, update), 1);

    expect(listOperations(outbox)).toEqual([buildUpdateOutfit('work', { name: 'Office' })]);
  });
});

it('replaces an expired photo path in every entry that uses it', () => {
  const addCutout = buildUpdateItem('shirt', { photo_path: 'old.jpg', cutout_path: 'old.webp' });

  const outbox = replacePhotoPath(createEntries([createShirt, addCutout], 1), 'old.jpg', 'new.jpg');

  const expectedBody = { photo_path: 'new.jpg', cutout_path: null, use_cutout: false };
  expect(listOperations(outbox)).toMatchObject([{ body: expectedBody }, { body: expectedBody }]);
});
