import type { ReactElement } from 'react';

import { useSyncStatus } from '../../stores/closetHooks';
import { EmptyState } from '../common/EmptyState';
import { SyncErrorState } from '../sync/SyncErrorState';

type Props = { onCreate: () => void };

export function OutfitsEmptyState({ onCreate }: Props): ReactElement {
  const { initialSync } = useSyncStatus();
  if (initialSync === 'failed') {
    return <SyncErrorState title="We couldn’t load your outfits" />;
  }
  return (
    <EmptyState
      illustration="outfits"
      title="No outfits yet"
      message="Put your favourite pieces together, ready for any morning."
      action={{ label: 'Create an outfit', icon: 'plus', onPress: onCreate }}
    />
  );
}
