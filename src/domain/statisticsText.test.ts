import { buildItem, buildWearLog } from '../testing/builders';
import { countCategories } from './closetCounts';
import { describeCategories, describeUnwornItem, describeWearFrequency } from './statisticsText';
import { buildWearFrequency } from './wearFrequency';

const today = '2027-05-20';

it.each([
  [30, '3 wears, with a high of 2 on 18 May.'],
  [90, '3 wears, with a high of 2 in the week of 14 May.'],
  [365, '3 wears, with a high of 2 in May 2027.'],
] as const)('summarises the wears of %d days', (period, expected) => {
  const wearLogs = [
    buildWearLog({ worn_on: '2027-04-25', item_ids: ['a'] }),
    buildWearLog({ worn_on: '2027-05-18', item_ids: ['a', 'b'] }),
  ];

  expect(describeWearFrequency(buildWearFrequency(wearLogs, today, period))).toBe(expected);
});

it('names every category that ties for the most items', () => {
  const categories = countCategories([buildItem(), buildItem({ category: 'shoes' })]);

  expect(describeCategories(categories)).toBe('2 items, led by tops and shoes.');
});

it('says when an unworn item was last worn', () => {
  const item = buildItem({ last_worn_on: '2027-01-10' });

  expect(describeUnwornItem(item, today)).toBe('Last worn 4 months ago');
});
