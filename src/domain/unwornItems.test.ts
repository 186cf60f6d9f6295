import { buildItem } from '../testing/builders';
import { addDays } from './dates';
import { listUnwornItems } from './unwornItems';

const TODAY = '2027-05-10';

const isListed = (fields) => listUnwornItems([buildItem(fields)], TODAY, 'spring').length === 1;

it.each([
  [40, true],
  [31, true],
  [30, false],
])('lists a never-worn item added late in the evening %d days ago: %s', (daysAgo, expected) => {
  const created_at = new Date(2027, 4, 10 - daysAgo, 23, 30).toISOString();

  expect(isListed({ created_at })).toBe(expected);
});

it.each([
  [91, true],
  [90, false],
])('lists an item last worn %d days ago: %s', (daysAgo, expected) => {
  expect(isListed({ last_worn_on: addDays(TODAY, -daysAgo) })).toBe(expected);
});

it('excludes archived items', () => {
  expect(isListed({ status: 'archived' })).toBe(false);
});

it('puts in-season items first, then the longest unworn', () => {
  const items = [
    buildItem({ name: 'coat', seasons: ['winter'], last_worn_on: '2026-01-01' }),
    buildItem({ name: 'shirt', seasons: ['spring'], last_worn_on: '2026-10-01' }),
    buildItem({ name: 'belt', seasons: [], last_worn_on: '2026-06-01' }),
  ];

  const names = listUnwornItems(items, TODAY, 'spring').map((item) => item.name);

  expect(names).toEqual(['belt', 'shirt', 'coat']);
});
