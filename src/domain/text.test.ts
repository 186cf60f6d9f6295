import { foldText, formatCount, formatList } from './text';

it.each([
  ['Café', 'cafe'],
  ['Levi’s', 'levis'],
  ['T-Shirt', 'tshirt'],
  ['Straße', 'strasse'],
  ['İpek', 'ipek'],
  ['Łódź', 'lodz'],
  ['ＷＯＯＬ', 'wool'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

it.each([
  [0, '0 items'],
  [1, '1 item'],
  [2, '2 items'],
])('formats a count of %d', (count, expected) => {
  expect(formatCount(count, 'item')).toBe(expected);
});

it.each([
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('formats the list %j', (words, expected) => {
  expect(formatList(words)).toBe(expected);
});
