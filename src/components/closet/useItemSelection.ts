import { xor } from 'es-toolkit';
import { useCallback, useState } from 'react';

import type { Item } from '../../api/generated';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useServices } from '../../services/ServicesContext';

type ItemSelection = {
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  selectItems: (items: readonly Item[]) => void;
  /** Starts selection mode if it is off. */
  toggleItem: (item: Item) => void;
  endSelection: () => void;
};

export function useItemSelection(): ItemSelection {
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);

  const toggleItem = useCallback(
    (item: Item) => {
      haptics.playSelection();
      setSelectedIds((ids) => xor(ids ?? [], [item.id]));
    },
    [haptics],
  );
  const endSelection = useCallback(() => setSelectedIds(null), []);
  useAndroidBack(selectedIds !== null, endSelection);

  return {
    selectedIds,
    selectItems: (items) => setSelectedIds(items.map((item) => item.id)),
    toggleItem,
    endSelection,
  };
}
