import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { ItemDraft } from '../domain/itemDraft';
import type { ImportQueue } from './importQueue';
import { findDraft } from './importState';

export const ImportQueueContext = createContext<ImportQueue | null>(null);

export function useImportQueue(): ImportQueue {
  const queue = useContext(ImportQueueContext);
  if (!queue) {
    throw new Error('useImportQueue was called outside ImportProvider');
  }
  return queue;
}

export function useImportDrafts(): ItemDraft[] {
  return useStore(useImportQueue().store, (state) => state.drafts);
}

export function useImportDraft(id: string): ItemDraft | undefined {
  return useStore(useImportQueue().store, (state) => findDraft(state, id));
}

export function useUploadProgress(draftId: string): number {
  return useStore(useImportQueue().store, (state) => state.uploadProgress[draftId] ?? 0);
}
