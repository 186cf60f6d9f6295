import { range } from 'es-toolkit';

import type { WearLog } from '../api/generated';
import { addMonths } from './calendar';
import { addDays, formatDate, type LocalDate } from './dates';

export const STATISTICS_PERIODS = [30, 90, 365] as const;

/** A number of days that ends with today. */
export type StatisticsPeriod = (typeof STATISTICS_PERIODS)[number];

export type WearBucket = {
  startDate: LocalDate;
  /** Inclusive. */
  endDate: LocalDate;
  label: string;
  /** The number of items worn, counting an item once per wear log. */
  wearCount: number;
};

export type WearFrequency = { interval: 'day' | 'week' | 'month'; buckets: WearBucket[] };

const INTERVALS: Record<StatisticsPeriod, WearFrequency['interval']> = {
  30: 'day',
  90: 'week',
  365: 'month',
};

export function getPeriodStart(today: LocalDate, period: StatisticsPeriod): LocalDate {
  return addDays(today, 1 - period);
}

/** Weeks end with today, and months are calendar months. The first bucket may be partial. */
function listBucketStarts(today: LocalDate, period: StatisticsPeriod): LocalDate[] {
  const periodStart = getPeriodStart(today, period);
  const interval = INTERVALS[period];
  const dayCount = interval === 'week' ? 7 : 1;
  const starts =
    interval === 'month'
      ? range(12).map((index) => addMonths(today, -index))
      : range(dayCount - 1, period, dayCount).map((daysAgo) => addDays(today, -daysAgo));
  return [periodStart, ...starts.filter((date) => date > periodStart).reverse()];
}

/** Returns the period's wears by day (30 days), week (90) or month (365), oldest first. */
export function buildWearFrequency(
  wearLogs: readonly WearLog[],
  today: LocalDate,
  period: StatisticsPeriod,
): WearFrequency {
  const interval = INTERVALS[period];
  const starts = listBucketStarts(today, period);
  const buckets = starts.map((startDate, index) => {
    const nextStart = starts[index + 1];
    return {
      startDate,
      endDate: nextStart ? addDays(nextStart, -1) : today,
      label: formatDate(startDate, interval === 'month' ? 'month' : 'short'),
      wearCount: 0,
    };
  });
  for (const { worn_on, item_ids } of wearLogs) {
    const bucket = buckets.find(({ endDate }) => worn_on <= endDate);
    if (bucket && worn_on >= bucket.startDate) bucket.wearCount += item_ids.length;
  }
  return { interval, buckets };
}
