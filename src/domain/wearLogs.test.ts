import { buildOutfit, buildWearLog } from '../testing/builders';
import { findDuplicateWearLog, listOutfitWearDates } from './wearLogs';

const worn_on = '2027-05-05';

it('finds the same items in another order', () => {
  const log = buildWearLog({ worn_on, item_ids: ['a', 'b'] });

  expect(findDuplicateWearLog([log], { worn_on, item_ids: ['b', 'a'] })).toBe(log);
});

it('finds the same outfit after its items were edited', () => {
  const log = buildWearLog({ worn_on, item_ids: ['a', 'b'], outfit_id: 'x' });

  expect(findDuplicateWearLog([log], { worn_on, item_ids: ['a', 'c'], outfit_id: 'x' })).toBe(log);
});

it('ignores another date', () => {
  const log = buildWearLog({ worn_on: '2027-05-04', item_ids: ['a'] });

  expect(findDuplicateWearLog([log], { worn_on, item_ids: ['a'] })).toBeUndefined();
});

it('ignores a subset of the items when neither has an outfit', () => {
  const log = buildWearLog({ worn_on, item_ids: ['a'] });
  const wear = { worn_on, item_ids: ['a', 'b'], outfit_id: null };

  expect(findDuplicateWearLog([log], wear)).toBeUndefined();
});

it('lists the wears of an outfit and of exactly its items, oldest first', () => {
  const outfit = buildOutfit({ item_ids: ['a', 'b'] });
  const wearLogs = [
    buildWearLog({ worn_on: '2027-05-03', item_ids: ['a', 'c'], outfit_id: outfit.id }),
    buildWearLog({ worn_on: '2027-05-02', item_ids: ['a'] }),
    buildWearLog({ worn_on: '2027-05-01', item_ids: ['b', 'a'] }),
  ];

  expect(listOutfitWearDates(wearLogs, outfit)).toEqual(['2027-05-01', '2027-05-03']);
});
