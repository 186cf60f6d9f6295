import type { Category, Color, Item, Outfit } from '../api/generated';
import { CATEGORIES } from './options';
import { compareStrings, foldText } from './text';

export type ValueCount<T extends string = string> = { value: T; count: number };

const MAX_BRAND_SUGGESTIONS = 5;

/** Counts each value, most frequent first and then alphabetically. */
function countValues<Entry, T extends string>(
  entries: readonly Entry[],
  getValues: (entry: Entry) => readonly T[],
): ValueCount<T>[] {
  const counts = new Map<T, number>();
  for (const entry of entries) {
    for (const value of getValues(entry)) counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return Array.from(counts, ([value, count]) => ({ value, count })).sort(
    (first, second) => second.count - first.count || compareStrings(first.value, second.value),
  );
}

/** Returns every category in chip order, including the empty ones. */
export function countCategories(items: readonly Item[]): ValueCount<Category>[] {
  return CATEGORIES.map((value) => ({
    value,
    count: items.filter((item) => item.category === value).length,
  }));
}

export function countStyleTags(items: readonly Item[]): ValueCount[] {
  return countValues(items, (item) => item.style_tags);
}

export function countColors(items: readonly Item[]): ValueCount<Color>[] {
  return countValues(items, (item) => item.colors);
}

export function countOccasions(outfits: readonly Outfit[]): ValueCount[] {
  return countValues(outfits, (outfit) => (outfit.occasion ? [outfit.occasion] : []));
}

/** Returns the closet's most common brands that contain `input`, each in its usual spelling. */
export function suggestBrands(items: readonly Item[], input: string): string[] {
  const typedBrand = input.trim();
  const term = foldText(typedBrand);
  const brandsByKey = new Map<string, string>();
  for (const { value } of countValues(items, (item) => (item.brand ? [item.brand] : []))) {
    const key = foldText(value);
    if (key.includes(term) && !brandsByKey.has(key)) brandsByKey.set(key, value);
  }
  return [...brandsByKey.values()]
    .filter((brand) => brand !== typedBrand)
    .slice(0, MAX_BRAND_SUGGESTIONS);
}
