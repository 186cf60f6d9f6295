import { buildItem, buildWearLog } from '../testing/builders';
import { computeStatistics } from './statistics';

const TODAY = '2027-05-10';

const compute = (items, wearLogs = []) =>
  computeStatistics({ items, wearLogs, today: TODAY, period: 30, season: 'spring' });
const buildLog = (worn_on, items) => buildWearLog({ worn_on, item_ids: items.map(({ id }) => id) });
const getValues = (rankedItems) => rankedItems.map(({ value }) => value);

it('gives an empty closet a worn share of zero', () => {
  expect(compute([]).wornShare).toBe(0);
});

it('leaves archived items out of the total', () => {
  expect(compute([buildItem(), buildItem({ status: 'archived' })]).itemCount).toBe(1);
});

it('counts the share of active items worn in the period', () => {
  const [worn, wornEarlier, archived] = [
    buildItem(),
    buildItem(),
    buildItem({ status: 'archived' }),
  ];
  const wearLogs = [
    buildLog('2027-04-11', [worn, archived]),
    buildLog('2027-04-10', [wornEarlier]),
  ];

  expect(compute([worn, wornEarlier, archived], wearLogs).wornShare).toBe(0.5);
});

it('counts three wears for a three-item outfit', () => {
  const items = [buildItem(), buildItem(), buildItem()];

  expect(compute(items, [buildLog(TODAY, items)]).wearCount).toBe(3);
});

it('ranks the most worn by the period, not by lifetime', () => {
  const [favourite, newcomer] = [buildItem({ wear_count: 50 }), buildItem({ wear_count: 2 })];
  const wearLogs = [buildLog(TODAY, [favourite, newcomer]), buildLog('2027-05-01', [newcomer])];

  expect(compute([favourite, newcomer], wearLogs).mostWorn).toEqual([
    { item: newcomer, value: 2 },
    { item: favourite, value: 1 },
  ]);
});

it('counts every colour of an item', () => {
  const items = [buildItem({ colors: ['navy', 'white'] }), buildItem({ colors: ['white'] })];

  expect(compute(items).colors).toEqual([
    { value: 'white', count: 2 },
    { value: 'navy', count: 1 },
  ]);
});

it.each([
  [[10], [5], []],
  [[10, 20, 30], [5, 10], [15]],
  [
    [10, 20, 30, 40, 50, 60, 70],
    [5, 10, 15],
    [35, 30, 25],
  ],
])(
  'splits prices %j, each worn twice, into best and worst cost per wear',
  (prices, best, worst) => {
    const statistics = compute(prices.map((price) => buildItem({ price, wear_count: 2 })));

    expect([statistics.bestCostPerWear, statistics.worstCostPerWear].map(getValues)).toEqual([
      best,
      worst,
    ]);
  },
);

it('lists an item added 40 days ago and never worn as unworn', () => {
  const item = buildItem({ created_at: '2027-03-31T12:00:00Z' });

  expect(compute([item]).unwornItems).toEqual([item]);
});
