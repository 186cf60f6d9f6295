import { buildItem } from '../testing/builders';
import { buildSnapshot, buildSyncResponse } from '../testing/closetBuilders';
import { applyChanges } from './snapshot';

const snapshot = buildSnapshot({ items: [buildItem({ id: 'shirt' })] });

it('keeps the records that an incremental pull does not mention', () => {
  const result = applyChanges(snapshot, buildSyncResponse({ items: [buildItem({ id: 'coat' })] }));

  expect([...result.items.keys()]).toEqual(['shirt', 'coat']);
});

it('removes a record that has a tombstone', () => {
  const deletions = [{ record_type: 'item', id: 'shirt' }];

  expect(applyChanges(snapshot, buildSyncResponse({ deletions })).items.size).toBe(0);
});

it('replaces every record with a full snapshot', () => {
  const changes = buildSyncResponse({ is_full_snapshot: true, items: [buildItem({ id: 'coat' })] });

  expect([...applyChanges(snapshot, changes).items.keys()]).toEqual(['coat']);
});
