import dayjs from 'dayjs';
import { chunk, range } from 'es-toolkit';

import { addDays, formatDate, toLocalDate, type LocalDate } from './dates';

const DAYS_PER_WEEK = 7;
const MONDAY = 1;
const REFERENCE_SUNDAY = '2023-01-01';

export function getStartOfMonth(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the first day of the month that is `monthCount` months after the month of `date`. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(dayjs(getStartOfMonth(date)).add(monthCount, 'month').valueOf());
}

/**
 * Returns the weeks of the month that contains `date`. Cells outside the month are null.
 * `firstWeekday` is 0 for Sunday and 1 for Monday.
 */
export function buildMonthGrid(date: LocalDate, firstWeekday = MONDAY): (LocalDate | null)[][] {
  const firstDate = getStartOfMonth(date);
  const dayCount = dayjs(firstDate).daysInMonth();
  const leadingCount = (dayjs(firstDate).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const cellCount = Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  const cells = range(-leadingCount, cellCount - leadingCount).map((offset) =>
    offset >= 0 && offset < dayCount ? addDays(firstDate, offset) : null,
  );
  return chunk(cells, DAYS_PER_WEEK);
}

/** Returns the column headings of `buildMonthGrid`, such as "Mon". */
export function getWeekdayLabels(firstWeekday = MONDAY): string[] {
  return range(DAYS_PER_WEEK).map((index) =>
    formatDate(addDays(REFERENCE_SUNDAY, firstWeekday + index), 'weekday'),
  );
}
