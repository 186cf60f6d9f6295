import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';

import { OutfitPickerSheet } from '../outfit/OutfitPickerSheet';

type Props = { isVisible: boolean; onClose: () => void };

/** Chooses an outfit, then opens the post form once the sheet has closed. */
export function NewPostSheet(props: Props): ReactElement {
  const navigation = useNavigation();
  const chosenOutfitId = useRef<string | null>(null);

  function openPostForm(): void {
    if (chosenOutfitId.current) {
      navigation.navigate('CreatePost', { outfitId: chosenOutfitId.current });
      chosenOutfitId.current = null;
    }
  }

  return (
    <OutfitPickerSheet
      {...props}
      title="Post an outfit"
      onSelect={(outfit) => (chosenOutfitId.current = outfit.id)}
      onClosed={openPostForm}
    />
  );
}
