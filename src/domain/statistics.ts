import { sumBy } from 'es-toolkit';

import type { Category, Color, Item, Season, WearLog } from '../api/generated';
import { countCategories, countColors, type ValueCount } from './closetCounts';
import type { LocalDate } from './dates';
import { getCostPerWear } from './price';
import { compareStrings } from './text';
import { listUnwornItems } from './unwornItems';
import {
  buildWearFrequency,
  getPeriodStart,
  type StatisticsPeriod,
  type WearFrequency,
} from './wearFrequency';

export type StatisticsOptions = {
  items: readonly Item[];
  wearLogs: readonly WearLog[];
  today: LocalDate;
  period: StatisticsPeriod;
  season: Season;
};

export type RankedItem = { item: Item; value: number };

/** Archived items count only towards `wearCount` and `wearFrequency`. */
export type Statistics = {
  itemCount: number;
  categories: ValueCount<Category>[];
  colors: ValueCount<Color>[];
  /** Wears of items in the period. */
  wearCount: number;
  wearFrequency: WearFrequency;
  /** Distinct items worn in the period, and their share of `itemCount` from 0 to 1. */
  wornItemCount: number;
  wornShare: number;
  /** `value` is the number of wears in the period. */
  mostWorn: RankedItem[];
  /** `value` is the cost per wear over the item's lifetime. No item is in both lists. */
  bestCostPerWear: RankedItem[];
  worstCostPerWear: RankedItem[];
  unwornItems: Item[];
};

const MOST_WORN_COUNT = 5;
const COST_PER_WEAR_COUNT = 3;

/** Returns the items that have a value, highest first. */
function rankByValue(
  items: readonly Item[],
  getValue: (item: Item) => number | null,
): RankedItem[] {
  const rankedItems: RankedItem[] = [];
  for (const item of items) {
    const value = getValue(item);
    if (value !== null) rankedItems.push({ item, value });
  }
  return rankedItems.sort(
    (first, second) => second.value - first.value || compareStrings(first.item.id, second.item.id),
  );
}

function countWearsByItemId(wearLogs: readonly WearLog[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const log of wearLogs) {
    for (const id of log.item_ids) counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  return counts;
}

export function computeStatistics(options: StatisticsOptions): Statistics {
  const { today, period, season } = options;
  const items = options.items.filter((item) => item.status === 'active');
  const periodStart = getPeriodStart(today, period);
  const wearLogs = options.wearLogs.filter(
    ({ worn_on }) => worn_on >= periodStart && worn_on <= today,
  );

  const wearCounts = countWearsByItemId(wearLogs);
  const wornItems = rankByValue(items, (item) => wearCounts.get(item.id) ?? null);
  const pricedItems = rankByValue(items, getCostPerWear);
  const worstCount = Math.min(COST_PER_WEAR_COUNT, Math.floor(pricedItems.length / 2));

  return {
    itemCount: items.length,
    categories: countCategories(items),
    colors: countColors(items),
    wearCount: sumBy(wearLogs, (log) => log.item_ids.length),
    wearFrequency: buildWearFrequency(wearLogs, today, period),
    wornItemCount: wornItems.length,
    wornShare: items.length > 0 ? wornItems.length / items.length : 0,
    mostWorn: wornItems.slice(0, MOST_WORN_COUNT),
    bestCostPerWear: pricedItems.slice(worstCount).slice(-COST_PER_WEAR_COUNT).reverse(),
    worstCostPerWear: pricedItems.slice(0, worstCount),
    unwornItems: listUnwornItems(items, today, season),
  };
}
