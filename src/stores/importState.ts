import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ItemDraft } from '../domain/itemDraft';

export type ImportState = {
  /** The latest pick comes first, so that one new photo does not wait for a long import. */
  drafts: ItemDraft[];
  /** From 0 to 1, by draft ID. It changes too often to be stored with the drafts. */
  uploadProgress: Record<string, number>;
};

export type ImportStore = StoreApi<ImportState>;

export function createImportStore(drafts: ItemDraft[]): ImportStore {
  return createStore<ImportState>(() => ({ drafts, uploadProgress: {} }));
}

export function findDraft({ drafts }: ImportState, id: string): ItemDraft | undefined {
  return drafts.find((draft) => draft.id === id);
}

export function updateDraft(store: ImportStore, id: string, changes: Partial<ItemDraft>): void {
  store.setState(({ drafts }) => ({
    drafts: drafts.map((draft) => (draft.id === id ? { ...draft, ...changes } : draft)),
  }));
}
