import { useMemo } from 'react';

import type { Item } from '../api/generated';
import { useItemsById } from '../stores/closetHooks';

/** Returns the items of `itemIds` in order, without those that have been deleted. */
export function useItemList(itemIds: readonly string[]): Item[] {
  const itemsById = useItemsById();
  return useMemo(() => itemIds.flatMap((id) => itemsById.get(id) ?? []), [itemIds, itemsById]);
}
