import { buildClosetItems, buildItem } from '../../testing/builders';
import { addDays } from '../dates';
import { selectUnwornItem } from './selectUnwornItem';

const DATE = '2027-03-10';
const MILD = { feelsC: 15, lowestFeelsC: 15, isRainLikely: false, code: 2 };

it('selects an unworn item that suits the weather', () => {
  const item = buildItem();

  expect(selectUnwornItem([item], MILD, DATE)).toBe(item);
});

it.each([{ warmth: 5 }, { last_worn_on: '2027-03-01' }, { is_unavailable: true }])(
  'skips an item with %j',
  (fields) => {
    expect(selectUnwornItem([buildItem(fields)], MILD, DATE)).toBeUndefined();
  },
);

it('varies from day to day', () => {
  const items = buildClosetItems();

  const choices = [0, 1, 2, 3, 4, 5, 6].map((day) =>
    selectUnwornItem(items, MILD, addDays(DATE, day)),
  );

  expect(new Set(choices).size).toBeGreaterThan(2);
});
