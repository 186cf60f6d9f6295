import type { Item, ItemStatus } from '../../api/generated';
import type { ItemFields } from '../../domain/itemFields';
import { describeItemDeletion, describeItems } from '../../domain/itemText';
import { useServices } from '../../services/ServicesContext';
import { useSyncEngine } from '../../stores/closetContext';
import { showToast } from '../../stores/toastStore';

type ItemCommands = {
  setStatus: (items: readonly Item[], status: ItemStatus) => void;
  setUnavailable: (items: readonly Item[], isUnavailable: boolean) => void;
  /** Asks first, and resolves to whether the items were deleted. */
  deleteItems: (items: readonly Item[]) => Promise<boolean>;
};

/** The actions on one or several items, each with its Undo toast or its warning. */
export function useItemCommands(): ItemCommands {
  const { dialogs } = useServices();
  const { actions, store } = useSyncEngine();

  function updateWithUndo(
    items: readonly Item[],
    changes: Partial<ItemFields>,
    undoChanges: Partial<ItemFields>,
    message: string,
  ): void {
    const ids = items.map((item) => item.id);
    actions.updateItems(ids, changes);
    showToast(message, { label: 'Undo', onPress: () => actions.updateItems(ids, undoChanges) });
  }

  return {
    setStatus(items, status) {
      const isArchiving = status === 'archived';
      updateWithUndo(
        items,
        { status },
        { status: isArchiving ? 'active' : 'archived' },
        `${isArchiving ? 'Archived' : 'Restored'} ${describeItems(items)}`,
      );
    },
    setUnavailable(items, isUnavailable) {
      // Undo must not change an item that already had this value.
      const changedItems = items.filter((item) => item.is_unavailable !== isUnavailable);
      const description = describeItems(changedItems);
      updateWithUndo(
        changedItems,
        { is_unavailable: isUnavailable },
        { is_unavailable: !isUnavailable },
        isUnavailable ? `Put ${description} in the wash` : `Marked ${description} clean`,
      );
    },
    async deleteItems(items) {
      const isConfirmed = await dialogs.requestConfirmation({
        title: `Delete ${describeItems(items)}?`,
        message: describeItemDeletion(items, store.getState().replica.outfits.list),
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        actions.deleteItems(items.map((item) => item.id));
        showToast(`Deleted ${describeItems(items)}`);
      }
      return isConfirmed;
    },
  };
}
