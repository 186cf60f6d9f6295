import { sumBy } from 'es-toolkit';

import { buildWearLog } from '../testing/builders';
import { addDays } from './dates';
import { buildWearFrequency } from './wearFrequency';

const TODAY = '2027-05-10';

it.each([
  [30, 'day', 30],
  [90, 'week', 13],
  [365, 'month', 13],
])('splits %d days by %s into %d buckets', (period, interval, bucketCount) => {
  expect(buildWearFrequency([], TODAY, period)).toMatchObject({
    interval,
    buckets: { length: bucketCount },
  });
});

it.each([30, 90, 365])('counts each of the last %d days once, and no other day', (period) => {
  const wearLogs = Array.from({ length: 400 }, (_, index) =>
    buildWearLog({ worn_on: addDays(TODAY, 5 - index) }),
  );

  const { buckets } = buildWearFrequency(wearLogs, TODAY, period);

  expect(sumBy(buckets, (bucket) => bucket.wearCount)).toBe(period);
});

it('counts the items worn in the week that ends today', () => {
  const wearLogs = [buildWearLog({ worn_on: '2027-05-04', item_ids: ['a', 'b', 'c'] })];

  expect(buildWearFrequency(wearLogs, TODAY, 90).buckets[12]).toEqual({
    startDate: '2027-05-04',
    endDate: '2027-05-10',
    label: '4 May',
    wearCount: 3,
  });
});

it('has twelve months when the year starts on the first of a month', () => {
  expect(buildWearFrequency([], '2027-12-31', 365).buckets).toHaveLength(12);
});
