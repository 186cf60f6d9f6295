import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services/ServicesContext';
import type { SyncEngine } from '../sync/syncEngine';
import { SyncEngineContext } from './closetContext';
import { closeCloset, openCloset } from './closetLifecycle';
import { showToast } from './toastStore';

type Props = { userId: string; children: ReactNode };

/** Renders `children` once the user's closet is read from the device, and keeps it in sync. */
export function ClosetProvider({ userId, children }: Props): ReactElement | null {
  const engine = useOpenCloset(userId);
  useSyncTriggers(engine);
  useStorageWarning(engine);

  return engine && <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}

function useOpenCloset(userId: string): SyncEngine | null {
  const { files } = useServices();
  const [engine, setEngine] = useState<SyncEngine | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    openCloset(userId, files).then(setEngine, setLoadError);
    return () => void closeCloset(userId);
  }, [userId, files]);

  if (loadError) {
    // Continuing with an empty closet would overwrite the unsent edits. ErrorBoundary offers Retry.
    throw loadError;
  }
  return engine?.userId === userId ? engine : null;
}

function useSyncTriggers(engine: SyncEngine | null): void {
  const { network } = useServices();

  useEffect(() => {
    if (!engine) {
      return;
    }
    const unsubscribeFromNetwork = network.subscribe(engine.setOnline);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void engine.sync();
      }
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [engine, network]);
}

function useStorageWarning(engine: SyncEngine | null): void {
  useEffect(
    () =>
      engine?.store.subscribe((state, previous) => {
        if (state.hasStorageFailed && !previous.hasStorageFailed) {
          showToast('We couldn’t save to this phone. Free up some space and keep the app open.');
        }
      }),
    [engine],
  );
}
