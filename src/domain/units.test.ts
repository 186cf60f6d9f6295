import { formatTemperature, formatTemperatureWithUnit, formatWindSpeed } from './units';

it('shows 2 °C as 36 °F', () => {
  expect(formatTemperatureWithUnit(2, 'F')).toBe('36 °F');
});

it('does not show a negative zero', () => {
  expect(formatTemperature(-0.4, 'C')).toBe('0°');
});

it.each([
  ['C', '12 km/h'],
  ['F', '7 mph'],
])('formats the wind speed for unit %s', (unit, expected) => {
  expect(formatWindSpeed(12, unit)).toBe(expected);
});
