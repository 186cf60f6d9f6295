import { formatCount } from '../../domain/text';
import { useServices } from '../../services/ServicesContext';
import { useImportQueue } from '../../stores/importHooks';
import { showToast } from '../../stores/toastStore';

type DraftCommands = {
  /** Resolves to the number of drafts that became items. */
  saveDrafts: (ids: readonly string[]) => Promise<number>;
  /** Asks first, and resolves to whether the drafts were removed. */
  removeDrafts: (ids: readonly string[]) => Promise<boolean>;
};

export function useDraftCommands(): DraftCommands {
  const { dialogs, haptics } = useServices();
  const queue = useImportQueue();

  return {
    async saveDrafts(ids) {
      try {
        const savedIds = await queue.saveDrafts(ids);
        haptics.playSuccess();
        return savedIds.length;
      } catch {
        showToast('We couldn’t save to this phone. Free up some space and try again.');
        return 0;
      }
    },
    async removeDrafts(ids) {
      const isConfirmed = await dialogs.requestConfirmation({
        title: `Remove ${ids.length === 1 ? 'this photo' : formatCount(ids.length, 'photo')}?`,
        message: `${ids.length === 1 ? 'It' : 'They'} won’t be added to your closet.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      });
      if (isConfirmed) {
        queue.removeDrafts(ids);
      }
      return isConfirmed;
    },
  };
}
