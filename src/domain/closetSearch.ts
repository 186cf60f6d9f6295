import { mapValues } from 'es-toolkit';

import type { Category, Color, Item, ItemStatus, Season } from '../api/generated';
import { CATEGORY_LABELS, COLORS } from './options';
import { compareStrings, foldText } from './text';
import { isInSeason } from './unwornItems';

export type ClosetSort = 'newest' | 'mostWorn' | 'leastRecentlyWorn';

/** An item must pass every filter. Within `colors` or `seasons`, one match is enough. */
export type ClosetFilters = {
  query?: string;
  category?: Category | null;
  colors?: readonly Color[];
  seasons?: readonly Season[];
  /** An item must have all of these tags. */
  styleTags?: readonly string[];
  /** Defaults to active. */
  status?: ItemStatus;
  isUnavailableOnly?: boolean;
};

export const CLOSET_SORT_OPTIONS: { value: ClosetSort; label: string }[] = [
  { value: 'newest', label: 'Newest' },
  { value: 'mostWorn', label: 'Most worn' },
  { value: 'leastRecentlyWorn', label: 'Least recently worn' },
];

const COLOR_WORDS = new Set<string>([...COLORS, 'gray']);
const CATEGORY_WORDS = mapValues(CATEGORY_LABELS, ({ singular, plural }) =>
  `${singular} ${plural}`.toLowerCase(),
);

// Items are immutable, so an edit makes a new key and the old entry is garbage-collected.
const searchTextCache = new WeakMap<Item, string>();

function getSearchText(item: Item): string {
  let text = searchTextCache.get(item);
  if (text === undefined) {
    const typedText = foldText(`${item.name} ${item.brand ?? ''} ${item.style_tags.join(' ')}`);
    text = ` ${typedText} ${item.colors.join(' ')} ${CATEGORY_WORDS[item.category]}`;
    if (text.includes(' grey') || text.includes(' gray')) text += ' grey gray';
    searchTextCache.set(item, text);
  }
  return text;
}

function toSearchTerm(word: string): string {
  // A colour must start a word, so that "red" does not find "tailored".
  if (COLOR_WORDS.has(word)) return ` ${word}`;
  // Without its plural ending, a word matches both forms.
  return word.replace(/(ch|sh|ss|x)es$/, '$1').replace(/^(.{2,}[^s])s$/, '$1');
}

/** Keeps the order of `items`. Every word of the query must match; case and accents are ignored. */
export function filterItems(items: readonly Item[], filters: ClosetFilters): Item[] {
  const { query = '', category, status = 'active', isUnavailableOnly } = filters;
  const { colors = [], seasons = [], styleTags = [] } = filters;
  const terms = foldText(query)
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(toSearchTerm);

  const matchesQuery = (item: Item): boolean => {
    const text = getSearchText(item);
    return terms.every((term) => text.includes(term));
  };
  return items.filter(
    (item) =>
      item.status === status &&
      (!category || item.category === category) &&
      (!isUnavailableOnly || item.is_unavailable) &&
      (colors.length === 0 || colors.some((color) => item.colors.includes(color))) &&
      (seasons.length === 0 || seasons.some((season) => isInSeason(item, season))) &&
      (styleTags.length === 0 || styleTags.every((tag) => item.style_tags.includes(tag))) &&
      (terms.length === 0 || matchesQuery(item)),
  );
}

const SORT_KEYS: Record<ClosetSort, (item: Item) => number> = {
  newest: () => 0,
  mostWorn: (item) => -item.wear_count,
  leastRecentlyWorn: (item) => (item.last_worn_on ? Date.parse(item.last_worn_on) : 0),
};

/** Ties go to the newest item and then to the lowest ID, so an edit never reorders the list. */
export function sortItems(items: readonly Item[], sort: ClosetSort = 'newest'): Item[] {
  const getSortKey = SORT_KEYS[sort];
  return items
    .map((item) => ({ item, key: getSortKey(item), createdAt: Date.parse(item.created_at) }))
    .sort(
      (first, second) =>
        first.key - second.key ||
        second.createdAt - first.createdAt ||
        compareStrings(first.item.id, second.item.id),
    )
    .map(({ item }) => item);
}
