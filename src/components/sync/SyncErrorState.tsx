import type { ReactElement } from 'react';

import { CONNECTION_MESSAGE } from '../../api/errorMessages';
import { useSyncStatus } from '../../stores/closetHooks';
import { EmptyState } from '../common/EmptyState';

type Props = { title: string };

/** Replaces a screen's content after the first download of the closet has failed. */
export function SyncErrorState({ title }: Props): ReactElement {
  const { isOnline, refresh } = useSyncStatus();
  return (
    <EmptyState
      illustration={isOnline ? 'error' : 'offline'}
      title={title}
      message={isOnline ? 'Wearcast isn’t answering right now.' : CONNECTION_MESSAGE}
      action={{ label: 'Retry', icon: 'refresh', onPress: () => void refresh() }}
    />
  );
}
