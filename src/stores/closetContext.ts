import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { ClosetState } from '../sync/closetState';
import type { SyncEngine } from '../sync/syncEngine';

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncEngineContext);
  if (!engine) {
    throw new Error('useSyncEngine was called outside ClosetProvider');
  }
  return engine;
}

export function useClosetState<T>(selector: (state: ClosetState) => T): T {
  return useStore(useSyncEngine().store, selector);
}
