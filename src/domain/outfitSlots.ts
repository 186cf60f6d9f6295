import type { Category, Item, Outfit } from '../api/generated';
import { CATEGORY_LABELS } from './options';

export const MIN_OUTFIT_ITEMS = 2;
export const MAX_OUTFIT_ITEMS = 6;

type SlotItem = Pick<Item, 'id' | 'category'>;

const CONFLICTING_CATEGORIES: Record<Category, Category[]> = {
  top: ['top', 'dress'],
  bottom: ['bottom', 'dress'],
  dress: ['dress', 'top', 'bottom'],
  outerwear: ['outerwear'],
  shoes: ['shoes'],
  bag: ['bag'],
  accessory: [],
};

export function areCategoriesInConflict(first: Category, second: Category): boolean {
  return CONFLICTING_CATEGORIES[first].includes(second);
}

/**
 * Appends `item` and removes whatever occupied its slot. The result can exceed MAX_OUTFIT_ITEMS,
 * which `validateOutfitItems` reports.
 */
export function addOutfitItem<T extends SlotItem>(items: readonly T[], item: T): T[] {
  const compatibleItems = items.filter(
    (other) => other.id !== item.id && !areCategoriesInConflict(item.category, other.category),
  );
  return [...compatibleItems, item];
}

export function toggleOutfitItem<T extends SlotItem>(items: readonly T[], item: T): T[] {
  const otherItems = items.filter((other) => other.id !== item.id);
  return otherItems.length < items.length ? otherItems : addOutfitItem(items, item);
}

function describeConflict(first: Category, second: Category): string {
  if (first !== second) return 'A dress takes the place of a top and a bottom. Remove one of them.';
  return `Keep just one item from ${CATEGORY_LABELS[first].plural}.`;
}

/**
 * Returns the message for the user, or null if `items` can be saved as an outfit. A stored outfit
 * can break the slot rules after an item changes category; it stays viewable and wearable, so
 * validate only when its items are edited.
 */
export function validateOutfitItems(items: readonly SlotItem[]): string | null {
  if (items.length < MIN_OUTFIT_ITEMS) return `Pick at least ${MIN_OUTFIT_ITEMS} items.`;
  if (items.length > MAX_OUTFIT_ITEMS) return `An outfit can have up to ${MAX_OUTFIT_ITEMS} items.`;
  for (const [index, { category }] of items.entries()) {
    const other = items
      .slice(index + 1)
      .find((later) => areCategoriesInConflict(category, later.category));
    if (other) return describeConflict(category, other.category);
  }
  return null;
}

/** Splits the outfits that contain any of `itemIds` by what deleting those items does to them. */
export function findAffectedOutfits(
  outfits: readonly Outfit[],
  itemIds: readonly string[],
): { deletedOutfits: Outfit[]; updatedOutfits: Outfit[] } {
  const deletedIds = new Set(itemIds);
  const deletedOutfits: Outfit[] = [];
  const updatedOutfits: Outfit[] = [];
  for (const outfit of outfits) {
    const remainingCount = outfit.item_ids.filter((id) => !deletedIds.has(id)).length;
    if (remainingCount === outfit.item_ids.length) continue;
    (remainingCount < MIN_OUTFIT_ITEMS ? deletedOutfits : updatedOutfits).push(outfit);
  }
  return { deletedOutfits, updatedOutfits };
}
