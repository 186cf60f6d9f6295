import { useMemo, useState } from 'react';

import type { Item } from '../../api/generated';
import {
  type ClosetFilters,
  type ClosetSort,
  filterItems,
  sortItems,
} from '../../domain/closetSearch';
import { useItems } from '../../stores/closetHooks';

export type ClosetViewOptions = Required<ClosetFilters> & { sort: ClosetSort };

export type ClosetView = {
  options: ClosetViewOptions;
  /** The items that pass every filter but the category, for the counts of the category chips. */
  matchingItems: Item[];
  visibleItems: Item[];
  updateOptions: (changes: Partial<ClosetViewOptions>) => void;
  clearFilters: () => void;
};

/** The options that the filter sheet sets, at their defaults. */
export const DEFAULT_SHEET_OPTIONS = {
  sort: 'newest',
  colors: [],
  seasons: [],
  status: 'active',
  isUnavailableOnly: false,
} as const;

const DEFAULT_OPTIONS: ClosetViewOptions = {
  ...DEFAULT_SHEET_OPTIONS,
  query: '',
  category: null,
  styleTags: [],
};

/** Counts the filters that are set in the sheet, and so cannot be seen on the screen. */
export function countSheetFilters(options: ClosetViewOptions): number {
  const { colors, seasons, status, isUnavailableOnly } = options;
  return colors.length + seasons.length + Number(status === 'archived') + Number(isUnavailableOnly);
}

export function useClosetView(): ClosetView {
  const items = useItems();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const { sort, category, status } = options;
  const sortedItems = useMemo(() => sortItems(items, sort), [items, sort]);
  const matchingItems = useMemo(
    () => filterItems(sortedItems, { ...options, category: null }),
    [sortedItems, options],
  );
  const visibleItems = useMemo(
    () => filterItems(matchingItems, { category, status }),
    [matchingItems, category, status],
  );
  return {
    options,
    matchingItems,
    visibleItems,
    updateOptions: (changes) => setOptions((current) => ({ ...current, ...changes })),
    clearFilters: () => setOptions({ ...DEFAULT_OPTIONS, sort }),
  };
}
