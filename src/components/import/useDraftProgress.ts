import type { ItemDraft } from '../../domain/itemDraft';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUploadProgress } from '../../stores/importHooks';

/** `fraction` is undefined for a step whose length is unknown. */
export type DraftProgress = { label: string; fraction?: number };

/** Returns null once the draft is complete or has failed. */
export function useDraftProgress(draft: ItemDraft): DraftProgress | null {
  const uploadProgress = useUploadProgress(draft.id);
  const isOnline = useIsOnline();

  switch (draft.stage) {
    case 'queued':
      return { label: isOnline ? 'Waiting' : 'Offline', fraction: 0 };
    case 'uploading':
      return { label: 'Uploading', fraction: uploadProgress };
    case 'tagging':
      return { label: 'Tagging' };
    default:
      return null;
  }
}
