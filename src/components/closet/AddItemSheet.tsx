import type { ReactElement } from 'react';

import { useAddItems } from '../../hooks/useAddItems';
import { MAX_IMPORT_PHOTOS } from '../../hooks/useQueuePhotos';
import { ActionSheet } from '../common/ActionSheet';

type Props = { isVisible: boolean; onClose: () => void };

export function AddItemSheet(props: Props): ReactElement {
  const addItems = useAddItems();
  return (
    <ActionSheet
      {...props}
      title="Add clothes"
      actions={[
        {
          label: 'Camera',
          description: 'Lay an item flat on a plain background',
          icon: 'camera-outline',
          onPress: () => void addItems('camera'),
        },
        {
          label: 'Photos',
          description: `Choose up to ${MAX_IMPORT_PHOTOS} at once`,
          icon: 'image-multiple-outline',
          onPress: () => void addItems('library'),
        },
      ]}
    />
  );
}
