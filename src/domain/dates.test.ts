import {
  addDays,
  countDaysBetween,
  formatAge,
  formatDate,
  formatRelativeDate,
  getSeason,
  toLocalDate,
} from './dates';

// jest.config.js sets the time zone to America/Los_Angeles.

it('dates 19:30 on 10 March in Los Angeles as 10 March, although UTC has reached the 11th', () => {
  expect(toLocalDate('2027-03-11T03:30:00Z')).toBe('2027-03-10');
});

it.each([
  ['Berlin', '2027-03-28', '2027-03-29'],
  ['Los Angeles', '2027-03-14', '2027-03-15'],
])('counts the 23-hour day in %s as one day', (_, start, end) => {
  expect(countDaysBetween(start, end)).toBe(1);
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('formats a date without shifting it by the time zone', () => {
  expect(formatDate('2027-05-05', 'long')).toBe('Wednesday 5 May');
});

it.each([
  ['2027-05-10', 'Today'],
  ['2027-05-09', 'Yesterday'],
  ['2027-05-07', '3 days ago'],
  ['2027-04-19', '3 weeks ago'],
  ['2027-02-01', '3 months ago'],
  ['2026-05-12', '11 months ago'],
  ['2026-05-10', '1 year ago'],
  ['2027-05-11', 'Tomorrow'],
  ['2027-05-14', 'In 4 days'],
])('formats %s as "%s" on 10 May 2027', (date, expected) => {
  expect(formatRelativeDate(date, '2027-05-10')).toBe(expected);
});

it.each([
  [-5, 'just now'],
  [25, '25 min ago'],
  [60, '1 hour ago'],
  [3000, '2 days ago'],
])('formats an age of %d minutes as "%s"', (minutes, expected) => {
  expect(formatAge(0, minutes * 60_000)).toBe(expected);
});

it.each([
  ['2027-01-15', -33.9, 'summer'],
  ['2027-06-01', -33.9, 'winter'],
  ['2027-12-01', 51.5, 'winter'],
  ['2027-03-01', 51.5, 'spring'],
  ['2027-08-31', null, 'summer'],
  ['2027-11-30', 51.5, 'autumn'],
])('gives %s at latitude %s the season %s', (date, latitude, expected) => {
  expect(getSeason(date, latitude)).toBe(expected);
});
