import type { Outfit, WearLog } from '../api/generated';
import type { LocalDate } from './dates';

/** Compares two lists of distinct IDs, in any order. */
export function haveSameItems(first: readonly string[], second: readonly string[]): boolean {
  return first.length === second.length && first.every((id) => second.includes(id));
}

/** Returns an existing log of the same outfit, or of the same set of items, on the same date. */
export function findDuplicateWearLog(
  wearLogs: readonly WearLog[],
  wear: Pick<WearLog, 'worn_on' | 'item_ids'> & { outfit_id?: string | null },
): WearLog | undefined {
  return wearLogs.find(
    (log) =>
      log.worn_on === wear.worn_on &&
      ((log.outfit_id !== null && log.outfit_id === wear.outfit_id) ||
        haveSameItems(log.item_ids, wear.item_ids)),
  );
}

/** Returns the date of each wear of `outfit`, or of exactly its items, oldest first. */
export function listOutfitWearDates(wearLogs: readonly WearLog[], outfit: Outfit): LocalDate[] {
  return wearLogs
    .filter((log) => log.outfit_id === outfit.id || haveSameItems(log.item_ids, outfit.item_ids))
    .map((log) => log.worn_on)
    .sort();
}
