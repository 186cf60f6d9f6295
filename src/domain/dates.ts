import dayjs from 'dayjs';

import type { Season } from '../api/generated';
import { formatCount } from './text';

/** A calendar date in the user's time zone, as YYYY-MM-DD. String order is date order. */
export type LocalDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DATE_FORMATS = {
  short: 'D MMM',
  medium: 'D MMM YYYY',
  long: 'dddd D MMMM',
  weekday: 'ddd',
  month: 'MMM',
  monthAndYear: 'MMMM YYYY',
};

/** Returns the date of `instant` (a Date, epoch milliseconds or ISO timestamp) on this device. */
export function toLocalDate(instant: Date | number | string): LocalDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Returns the epoch milliseconds at which `date` begins on this device. */
export function getStartOfDay(date: LocalDate): number {
  return dayjs(date).valueOf();
}

// Date.parse reads YYYY-MM-DD as UTC, where every day has 24 hours. It is also fast enough to call
// once per item, which dayjs is not.

/** Returns the number of days from `start` to `end`, negative if `end` is earlier. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Formats as "5 May", "5 May 2027", "Wednesday 5 May", "Wed", "May" or "May 2027". */
export function formatDate(date: LocalDate, format: keyof typeof DATE_FORMATS = 'medium'): string {
  return dayjs(date).format(DATE_FORMATS[format]);
}

function formatDayCount(dayCount: number): string {
  if (dayCount < 14) return formatCount(dayCount, 'day');
  if (dayCount < 60) return formatCount(Math.floor(dayCount / 7), 'week');
  if (dayCount < 365) return formatCount(Math.min(Math.floor(dayCount / 30), 11), 'month');
  return formatCount(Math.floor(dayCount / 365), 'year');
}

/** Formats as "Today", "Yesterday", "3 days ago", "2 months ago", "Tomorrow" or "In 3 days". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const daysAgo = countDaysBetween(date, today);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo === -1) return 'Tomorrow';
  return daysAgo > 0 ? `${formatDayCount(daysAgo)} ago` : `In ${formatDayCount(-daysAgo)}`;
}

/** Formats the time since `instant` as "just now", "25 min ago", "3 hours ago" or "2 days ago". */
export function formatAge(instant: number | string, now: number): string {
  const ageMs = now - new Date(instant).getTime();
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${formatCount(Math.floor(ageMs / HOUR_MS), 'hour')} ago`;
  return `${formatDayCount(Math.floor(ageMs / DAY_MS))} ago`;
}

/** Returns the meteorological season. An unknown `latitude` counts as northern. */
export function getSeason(date: LocalDate, latitude: number | null): Season {
  const monthOffset = latitude !== null && latitude < 0 ? 6 : 0;
  const northernMonth = (Number(date.slice(5, 7)) + monthOffset) % 12;
  if (northernMonth < 3) return 'winter';
  if (northernMonth < 6) return 'spring';
  return northernMonth < 9 ? 'summer' : 'autumn';
}
