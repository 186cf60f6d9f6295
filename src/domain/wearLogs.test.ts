import { buildWearLog } from '../testing/builders';
import { findDuplicateWearLog } from './wearLogs';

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
