import { maxBy, sumBy } from 'es-toolkit';

import type { Category, Item } from '../api/generated';
import type { ValueCount } from './closetCounts';
import { formatDate, formatRelativeDate, type LocalDate, toLocalDate } from './dates';
import { CATEGORY_LABELS } from './options';
import { formatCount, formatList } from './text';
import type { WearBucket, WearFrequency } from './wearFrequency';

/** Returns "on 5 May", "in the week of 5 May" or "in May 2027". */
export function describeBucket(bucket: WearBucket, interval: WearFrequency['interval']): string {
  if (interval === 'month') return `in ${formatDate(bucket.startDate, 'monthAndYear')}`;
  return interval === 'week' ? `in the week of ${bucket.label}` : `on ${bucket.label}`;
}

export function describeWearFrequency({ interval, buckets }: WearFrequency): string {
  const peak = maxBy(buckets, (bucket) => bucket.wearCount)!;
  const total = sumBy(buckets, (bucket) => bucket.wearCount);
  return `${formatCount(total, 'wear')}, with a high of ${peak.wearCount} ${describeBucket(peak, interval)}.`;
}

export function describeCategories(categories: readonly ValueCount<Category>[]): string {
  const total = sumBy(categories, ({ count }) => count);
  const maxCount = Math.max(...categories.map(({ count }) => count));
  const largest = categories
    .filter(({ count }) => count === maxCount)
    .map(({ value }) => CATEGORY_LABELS[value].plural.toLowerCase());
  return `${formatCount(total, 'item')}, led by ${formatList(largest)}.`;
}

/** Returns "Last worn 4 months ago" or "Never worn, added 5 weeks ago". */
export function describeUnwornItem(item: Item, today: LocalDate): string {
  return item.last_worn_on
    ? `Last worn ${formatRelativeDate(item.last_worn_on, today)}`
    : `Never worn, added ${formatRelativeDate(toLocalDate(item.created_at), today)}`;
}
