import type { ReactElement } from 'react';

import type { ItemDraft } from '../../domain/itemDraft';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUploadProgress } from '../../stores/importHooks';
import { PhotoProgress } from '../closet/PhotoProgress';

type Props = { draft: ItemDraft };

export function DraftProgress({ draft }: Props): ReactElement | null {
  const uploadProgress = useUploadProgress(draft.id);
  const isOnline = useIsOnline();

  switch (draft.stage) {
    case 'queued':
      return <PhotoProgress label={isOnline ? 'Waiting' : 'Offline'} fraction={0} />;
    case 'uploading':
      return <PhotoProgress label="Uploading" fraction={uploadProgress} />;
    case 'tagging':
      return <PhotoProgress label="Tagging" />;
    default:
      return null;
  }
}
