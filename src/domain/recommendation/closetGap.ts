import type { Category, Item } from '../../api/generated';
import { formatList } from '../text';
import { getRequiredItems } from './candidatePools';
import { isAvailable } from './suitability';

export type ClosetGap = {
  /** `unavailable` means that clearing "In the wash" is enough to get outfits. */
  kind: 'missing' | 'unavailable';
  categories: Category[];
  message: string;
};

const SEPARATES: Category[] = ['top', 'bottom'];

function listMissingCategories(items: readonly Item[], areSeparatesRequired: boolean): Category[] {
  const hasCategory = (category: Category): boolean =>
    items.some((item) => item.category === category);
  if (hasCategory('dress') && !areSeparatesRequired) return [];
  return SEPARATES.filter((category) => !hasCategory(category));
}

/** Says why `recommendOutfits` can build no outfit, or returns null if it can build one. */
export function findClosetGap(
  items: readonly Item[],
  requiredItemIds: readonly string[] = [],
): ClosetGap | null {
  const areSeparatesRequired = getRequiredItems(items, requiredItemIds).some((item) =>
    SEPARATES.includes(item.category),
  );
  const categories = listMissingCategories(items.filter(isAvailable), areSeparatesRequired);
  if (categories.length === 0) return null;

  const activeItems = items.filter((item) => item.status === 'active');
  const missingCategories = listMissingCategories(activeItems, areSeparatesRequired);
  if (missingCategories.length > 0) {
    const nouns = formatList(missingCategories.map((category) => `one ${category}`));
    const message = `Add at least ${nouns} to get outfits`;
    return { kind: 'missing', categories: missingCategories, message };
  }

  const hasSeparates = listMissingCategories(activeItems, true).length === 0;
  const nouns = hasSeparates ? formatList(categories.map((category) => `${category}s`)) : 'dresses';
  return {
    kind: 'unavailable',
    categories: hasSeparates ? categories : ['dress'],
    message: `All your ${nouns} are in the wash`,
  };
}
