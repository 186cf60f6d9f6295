import type { ItemPlacement } from '../api/generated';
import { MIN_OUTFIT_ITEMS } from '../domain/outfitSlots';

// These rules mirror the server's cascades, so that a pull confirms what is already shown.

type IdPredicate = (id: string) => boolean;
type OutfitReferences = { item_ids: string[]; layout?: ItemPlacement[] | null };
type DatedReferences = { item_ids: string[]; outfit_id?: string | null };

/** Returns `outfit` without the items that fail `exists`, or null if too few remain. */
export function pruneOutfit<T extends OutfitReferences>(outfit: T, exists: IdPredicate): T | null {
  const itemIds = outfit.item_ids.filter(exists);
  if (itemIds.length < MIN_OUTFIT_ITEMS) {
    return null;
  }
  if (!outfit.layout) {
    return { ...outfit, item_ids: itemIds };
  }
  const layout = outfit.layout.filter((placement) => itemIds.includes(placement.item_id));
  return { ...outfit, item_ids: itemIds, layout: layout.length === itemIds.length ? layout : null };
}

/** Returns a wear log or plan without the IDs that fail `exists`, or null if no item remains. */
export function pruneDatedRecord<T extends DatedReferences>(
  record: T,
  exists: IdPredicate,
): T | null {
  const itemIds = record.item_ids.filter(exists);
  const outfitId = record.outfit_id && exists(record.outfit_id) ? record.outfit_id : null;
  if (itemIds.length === 0) {
    return null;
  }
  if (itemIds.length === record.item_ids.length && outfitId === record.outfit_id) {
    return record;
  }
  return { ...record, item_ids: itemIds, outfit_id: outfitId };
}
