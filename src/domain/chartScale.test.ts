import { buildAxisTicks } from './chartScale';

it.each([
  [0, [0, 1]],
  [3, [0, 1, 2, 3]],
  [5, [0, 2, 4, 6]],
  [33, [0, 10, 20, 30, 40]],
  [135, [0, 50, 100, 150]],
  [2100, [0, 1000, 2000, 3000]],
])('covers a maximum of %d with %j', (maxValue, expected) => {
  expect(buildAxisTicks(maxValue)).toEqual(expected);
});
