import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { useSyncEngine } from './closetContext';
import { ImportQueueContext } from './importHooks';
import { closeImportQueue, openImportQueue } from './importLifecycle';
import type { ImportQueue } from './importQueue';
import { showToast } from './toastStore';

type Props = { children: ReactNode };

function showStorageWarning(): void {
  showToast('We couldn’t store your new photos. Free up some space and keep the app open.');
}

/** Runs the user's import queue on every screen. It must be inside ClosetProvider. */
export function ImportProvider({ children }: Props): ReactElement | null {
  const { files, photos, network } = useServices();
  const { userId, actions, store } = useSyncEngine();
  const [queue, setQueue] = useState<ImportQueue | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    const hasItem = (id: string): boolean => store.getState().replica.items.byId.has(id);
    const closet = { ...actions, hasItem };
    openImportQueue({ userId, files, photos, closet, onStorageError: showStorageWarning }).then(
      setQueue,
      setLoadError,
    );
    return () => void closeImportQueue(userId);
  }, [userId, actions, store, files, photos]);

  useEffect(() => (queue ? network.subscribe(queue.setOnline) : undefined), [queue, network]);

  if (loadError) {
    // Continuing with an empty queue would overwrite the stored drafts.
    throw loadError;
  }
  return queue && <ImportQueueContext value={queue}>{children}</ImportQueueContext>;
}
