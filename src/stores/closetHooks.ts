import { useShallow } from 'zustand/react/shallow';

import type { Item, Outfit, PlannedOutfit, WearLog } from '../api/generated';
import type { ClosetActions } from '../sync/closetActions';
import type { ClosetState } from '../sync/closetState';
import { countUnsentEntries, type OutboxEntry } from '../sync/outbox';
import { useClosetState, useSyncEngine } from './closetContext';

export type SyncStatus = {
  /** Edits that the server has not accepted yet, rejected ones included. */
  unsentCount: number;
  rejectedEntries: OutboxEntry[];
  /** Until this is 'complete', an empty closet may only mean that it has not been downloaded. */
  initialSync: 'pending' | 'failed' | 'complete';
  isOnline: boolean;
  hasSyncFailed: boolean;
  hasStorageFailed: boolean;
  /** Syncs once, for pull to refresh. Never rejects. */
  refresh: () => Promise<void>;
};

// Lists are newest first and shared between callers: copy one before sorting it.

/** Includes archived items. */
export function useItems(): Item[] {
  return useClosetState((state) => state.replica.items.list);
}

export function useItemsById(): ReadonlyMap<string, Item> {
  return useClosetState((state) => state.replica.items.byId);
}

export function useItem(id: string | null | undefined): Item | undefined {
  return useClosetState((state) => (id ? state.replica.items.byId.get(id) : undefined));
}

export function useOutfits(): Outfit[] {
  return useClosetState((state) => state.replica.outfits.list);
}

export function useOutfit(id: string | null | undefined): Outfit | undefined {
  return useClosetState((state) => (id ? state.replica.outfits.byId.get(id) : undefined));
}

export function useWearLogs(): WearLog[] {
  return useClosetState((state) => state.replica.wearLogs.list);
}

export function usePlannedOutfits(): PlannedOutfit[] {
  return useClosetState((state) => state.replica.plannedOutfits.list);
}

export function useClosetActions(): ClosetActions {
  return useSyncEngine().actions;
}

export function useSyncStatus(): SyncStatus {
  const { sync } = useSyncEngine();
  const rejectedEntries = useClosetState(
    useShallow((state) => state.outbox.filter((entry) => entry.status === 'rejected')),
  );
  const status = useClosetState(
    useShallow((state) => ({
      unsentCount: countUnsentEntries(state.outbox),
      initialSync: getInitialSyncStatus(state),
      isOnline: state.isOnline,
      hasSyncFailed: state.hasSyncFailed,
      hasStorageFailed: state.hasStorageFailed,
    })),
  );
  return { ...status, rejectedEntries, refresh: sync };
}

function getInitialSyncStatus(state: ClosetState): SyncStatus['initialSync'] {
  if (state.snapshot.cursor !== null) {
    return 'complete';
  }
  return state.hasSyncFailed || !state.isOnline ? 'failed' : 'pending';
}
