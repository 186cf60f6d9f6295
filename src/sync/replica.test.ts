import { buildItem, buildOutfit } from '../testing/builders';
import { buildSnapshot, buildUpdateItem } from '../testing/closetBuilders';
import { buildReplica, EMPTY_REPLICA } from './replica';

const items = Array.from({ length: 30 }, () => buildItem());
const outfits = [buildOutfit({ item_ids: [items[0].id, items[1].id] })];
const snapshot = buildSnapshot({ items, outfits });
const replica = buildReplica(snapshot, [], EMPTY_REPLICA);
const edit = buildUpdateItem(items[7].id, { name: 'Edited' });

it('gives a new identity only to the edited item', () => {
  const { list } = buildReplica(snapshot, [edit], replica).items;

  const changedItems = list.filter((item) => !replica.items.list.includes(item));
  expect(changedItems.map((item) => item.name)).toEqual(['Edited']);
});

it('keeps the identity of a collection that an edit does not touch', () => {
  expect(buildReplica(snapshot, [edit], replica).outfits).toBe(replica.outfits);
});

it('keeps the identity of a collection when a pull delivers equal records', () => {
  const pulledSnapshot = buildSnapshot({ items: JSON.parse(JSON.stringify(items)) });

  expect(buildReplica(pulledSnapshot, [], replica).items).toBe(replica.items);
});

it('keeps the order of 30 items that share created_at when one is edited', () => {
  const reorderedSnapshot = buildSnapshot({ items: [...items].reverse() });

  const { list } = buildReplica(reorderedSnapshot, [edit], replica).items;

  expect(list.map((item) => item.id)).toEqual(items.map((item) => item.id));
});

it('orders by instant across timestamp formats', () => {
  const older = buildItem({ name: 'Older', created_at: '2026-01-01T12:00:00Z' });
  const newer = buildItem({ name: 'Newer', created_at: '2026-01-01T12:00:00.500000Z' });

  const { list } = buildReplica(buildSnapshot({ items: [older, newer] }), [], EMPTY_REPLICA).items;

  expect(list.map((item) => item.name)).toEqual(['Newer', 'Older']);
});
