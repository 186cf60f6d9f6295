import type { Outfit } from '../api/generated';
import { haveSameItems } from '../domain/wearLogs';
import { useOutfits } from '../stores/closetHooks';

/** Returns a saved outfit that consists of exactly `itemIds`. */
export function useMatchingOutfit(itemIds: readonly string[]): Outfit | undefined {
  return useOutfits().find((outfit) => haveSameItems(outfit.item_ids, itemIds));
}
