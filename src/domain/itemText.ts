import type { Item, Outfit } from '../api/generated';
import { CATEGORY_LABELS } from './options';
import { findAffectedOutfits, MIN_OUTFIT_ITEMS } from './outfitSlots';
import { formatCount, formatList } from './text';

export function getItemName(item: Pick<Item, 'name' | 'category'>): string {
  return item.name || CATEGORY_LABELS[item.category].singular;
}

/** Returns the name of a single item, or else "3 items". */
export function describeItems(items: readonly Item[]): string {
  const [item] = items;
  return item && items.length === 1 ? `“${getItemName(item)}”` : formatCount(items.length, 'item');
}

/** Returns the warning before `items` are deleted, which names each outfit deleted with them. */
export function describeItemDeletion(items: readonly Item[], outfits: readonly Outfit[]): string {
  const itemIds = items.map((item) => item.id);
  const { deletedOutfits, updatedOutfits } = findAffectedOutfits(outfits, itemIds);
  const outfitNames = deletedOutfits.map(({ name }) => (name ? `“${name}”` : 'an unnamed outfit'));
  const subject = items.length === 1 ? 'It' : 'They';
  const outfitNoun = deletedOutfits.length > 0 ? 'other outfit' : 'outfit';
  return [
    deletedOutfits.length > 0 &&
      `This also deletes ${formatList(outfitNames)}, because an outfit needs at least ${MIN_OUTFIT_ITEMS} items.`,
    updatedOutfits.length > 0 &&
      `${subject} will be removed from ${formatCount(updatedOutfits.length, outfitNoun)}.`,
    'You can’t undo this.',
  ]
    .filter(Boolean)
    .join(' ');
}
