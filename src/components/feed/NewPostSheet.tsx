import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDeferredAction } from '../../hooks/useDeferredAction';
import { OutfitPickerSheet } from '../outfit/OutfitPickerSheet';

type Props = { isVisible: boolean; onClose: () => void };

/** Chooses an outfit, then opens the post form once the sheet has closed. */
export function NewPostSheet(props: Props): ReactElement {
  const navigation = useNavigation();
  const { deferAction, runDeferredAction } = useDeferredAction();

  return (
    <OutfitPickerSheet
      {...props}
      title="Post an outfit"
      onSelect={(outfit) =>
        deferAction(() => navigation.navigate('CreatePost', { outfitId: outfit.id }))
      }
      onClosed={runDeferredAction}
    />
  );
}
