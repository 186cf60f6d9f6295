import type { Item, Season } from '../api/generated';
import { addDays, getStartOfDay, type LocalDate } from './dates';
import { compareStrings } from './text';

const MAX_DAYS_SINCE_WORN = 90;
const MAX_DAYS_SINCE_ADDED = 30;

/** An item without seasons is worn all year. */
export function isInSeason(item: Item, season: Season): boolean {
  return item.seasons.length === 0 || item.seasons.includes(season);
}

/** Returns active items last worn over 90 days ago, or never worn and added over 30 days ago. */
export function filterUnwornItems(items: readonly Item[], today: LocalDate): Item[] {
  const wornCutoff = addDays(today, -MAX_DAYS_SINCE_WORN);
  const addedCutoff = getStartOfDay(addDays(today, -MAX_DAYS_SINCE_ADDED));
  return items.filter(
    (item) =>
      item.status === 'active' &&
      (item.last_worn_on === null
        ? Date.parse(item.created_at) < addedCutoff
        : item.last_worn_on < wornCutoff),
  );
}

/** Returns the unworn items: those in `season` first, then the longest unworn. */
export function listUnwornItems(items: readonly Item[], today: LocalDate, season: Season): Item[] {
  return filterUnwornItems(items, today)
    .map((item) => ({
      item,
      seasonRank: isInSeason(item, season) ? 0 : 1,
      unwornSince: Date.parse(item.last_worn_on ?? item.created_at),
    }))
    .sort(
      (first, second) =>
        first.seasonRank - second.seasonRank ||
        first.unwornSince - second.unwornSince ||
        compareStrings(first.item.id, second.item.id),
    )
    .map(({ item }) => item);
}
