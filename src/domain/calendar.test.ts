import { addMonths, buildMonthGrid, getWeekdayLabels } from './calendar';

it('pads the first week of the month', () => {
  const [firstWeek] = buildMonthGrid('2027-05-20');

  expect(firstWeek).toEqual([null, null, null, null, null, '2027-05-01', '2027-05-02']);
});

it('pads the last week of the month', () => {
  expect(buildMonthGrid('2027-05-20')[5]).toEqual(['2027-05-31', ...Array(6).fill(null)]);
});

it('adds no empty week to a month of four full weeks', () => {
  expect(buildMonthGrid('2027-02-01')).toHaveLength(4);
});

it('can start weeks on Sunday', () => {
  expect(buildMonthGrid('2027-08-15', 0)[0][0]).toBe('2027-08-01');
});

it('labels the columns from the first weekday', () => {
  expect(getWeekdayLabels()).toEqual(['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']);
});

it('does not skip February when moving on from 31 January', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-01');
});
