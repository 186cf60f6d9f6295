import type { Fitting, PlannedOutfit, WearLog } from '../api/generated';
import { getItemName } from '../domain/itemText';
import { useOutfit } from '../stores/closetHooks';
import { useItemList } from './useItemList';

/** Returns the name of the saved outfit of `record`, or else the names of its items. */
export function useRecordTitle(record: WearLog | PlannedOutfit | Fitting): string {
  const items = useItemList(record.item_ids);
  return useOutfit(record.outfit_id)?.name || items.map(getItemName).join(', ');
}
