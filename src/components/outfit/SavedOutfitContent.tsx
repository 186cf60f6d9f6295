import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Outfit } from '../../api/generated';
import { getCopyName } from '../../domain/outfitForm';
import { suggestOutfitName } from '../../domain/outfitName';
import { useItemList } from '../../hooks/useItemList';
import { useLogWear } from '../../hooks/useLogWear';
import type { StackScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { useClosetActions } from '../../stores/closetHooks';
import { showToast } from '../../stores/toastStore';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { NavigationHeader } from '../common/NavigationHeader';
import { ScreenContent } from '../common/ScreenContent';
import { OutfitHero } from './OutfitHero';
import { OutfitItems } from './OutfitItems';
import { OutfitShortcuts } from './OutfitShortcuts';
import { OutfitSummary } from './OutfitSummary';

type Props = { outfit: Outfit; onDeleted: () => void };

export function SavedOutfitContent({ outfit, onDeleted }: Props): ReactElement {
  const navigation = useNavigation<StackScreenProps<'SavedOutfit'>['navigation']>();
  const { dialogs } = useServices();
  const { createOutfit, deleteOutfit } = useClosetActions();
  const logWear = useLogWear();
  const { id: outfitId, item_ids, layout, occasion } = outfit;
  const items = useItemList(item_ids);
  const name = outfit.name || suggestOutfitName(items);

  function duplicateOutfit(): void {
    const copyId = createOutfit({
      name: getCopyName(name),
      item_ids,
      layout,
      occasion,
      source: 'manual',
    });
    navigation.replace('SavedOutfit', { outfitId: copyId });
    showToast(`Duplicated “${name}”`);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete “${name}”?`,
      message: 'Its items and your wear history are kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteOutfit(outfitId);
      onDeleted();
      showToast(`Deleted “${name}”`);
    }
  }

  return (
    <>
      <NavigationHeader>
        <IconButton
          icon="trash-can-outline"
          accessibilityLabel="Delete"
          onPress={confirmDeletion}
        />
        <IconButton icon="content-copy" accessibilityLabel="Duplicate" onPress={duplicateOutfit} />
        <IconButton
          icon="pencil-outline"
          accessibilityLabel="Edit"
          onPress={() => navigation.navigate('OutfitBuilder', { outfitId })}
        />
      </NavigationHeader>
      <ScreenContent
        footer={
          <Button
            label="Wear this"
            icon="check"
            onPress={() => logWear({ itemIds: item_ids, outfitId })}
          />
        }
      >
        <OutfitHero items={items} layout={layout} heightFraction={0.47} />
        <OutfitSummary outfit={outfit} name={name} />
        <OutfitShortcuts outfit={outfit} />
        <OutfitItems items={items} />
      </ScreenContent>
    </>
  );
}
