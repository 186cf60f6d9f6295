import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Item } from '../../api/generated';
import { suggestOutfitName } from '../../domain/outfitName';
import { validateOutfitItems } from '../../domain/outfitSlots';
import { useMatchingOutfit } from '../../hooks/useMatchingOutfit';
import { useServices } from '../../services/ServicesContext';
import { useClosetActions } from '../../stores/closetHooks';
import { showToast } from '../../stores/toastStore';
import { IconButton } from '../common/IconButton';

type Props = { items: Item[]; style: StyleProp<ViewStyle> };

/** Saves `items` as an outfit, or opens the outfit that already has them. */
export function SaveOutfitButton({ items, style }: Props): ReactElement | null {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { createOutfit, deleteOutfit } = useClosetActions();
  const itemIds = items.map(({ id }) => id);
  const savedOutfit = useMatchingOutfit(itemIds);

  function saveOutfit(): void {
    const outfitId = createOutfit({
      name: suggestOutfitName(items),
      item_ids: itemIds,
      occasion: null,
      source: 'recommended',
      layout: null,
    });
    haptics.playSelection();
    showToast('Saved to Outfits', { label: 'Undo', onPress: () => deleteOutfit(outfitId) });
  }

  if (!savedOutfit && validateOutfitItems(items) !== null) {
    return null;
  }
  return (
    <IconButton
      icon={savedOutfit ? 'bookmark' : 'bookmark-outline'}
      fill="background"
      accessibilityLabel={savedOutfit ? 'Open saved outfit' : 'Save outfit'}
      onPress={() =>
        savedOutfit
          ? navigation.navigate('SavedOutfit', { outfitId: savedOutfit.id })
          : saveOutfit()
      }
      style={style}
    />
  );
}
