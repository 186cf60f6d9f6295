import type { ReactElement } from 'react';

import { useBlockedCount, useClearBlocks } from '../../queries/blocks';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../stores/toastStore';
import { ListRow } from '../common/ListRow';

export function BlockedPeopleRow(): ReactElement {
  const { dialogs } = useServices();
  const blockedCount = useBlockedCount();
  const clearBlocks = useClearBlocks();

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Show everyone’s posts again?',
      confirmLabel: 'Show all',
    });
    if (isConfirmed) {
      clearBlocks.mutate(undefined, { onError: showErrorToast });
    }
  }

  return (
    <ListRow
      icon="eye-off-outline"
      label="Hidden people"
      value={blockedCount === 0 ? 'None' : blockedCount?.toString()}
      onPress={blockedCount === 0 ? undefined : confirmClearing}
    />
  );
}
