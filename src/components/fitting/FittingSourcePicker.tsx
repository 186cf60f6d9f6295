import { type ReactElement, useState } from 'react';

import type { Item } from '../../api/generated';
import { MAX_OUTFIT_ITEMS, toggleOutfitItem } from '../../domain/outfitSlots';
import { useItems } from '../../stores/closetHooks';
import { AddItemSheet } from '../closet/AddItemSheet';
import { ItemPickerSheet } from '../closet/ItemPickerSheet';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { OutfitPickerSheet } from '../outfit/OutfitPickerSheet';
import { TOO_MANY_ITEMS_MESSAGE } from './useStartFitting';

export type FittingSelection = { itemIds: string[]; outfitId: string | undefined };

type Props = {
  isVisible: boolean;
  items: Item[];
  onChange: (selection: FittingSelection) => void;
  onClose: () => void;
};

/** Asks what to try on, then opens the matching picker. An empty closet is offered a first item. */
export function FittingSourcePicker({ isVisible, items, onChange, onClose }: Props): ReactElement {
  const isClosetEmpty = useItems().length === 0;
  const [picker, setPicker] = useState<'item' | 'items' | 'outfit' | null>(null);
  const closePicker = (): void => setPicker(null);
  const selectItems = (selectedItems: Item[]): void =>
    onChange({ itemIds: selectedItems.map(({ id }) => id), outfitId: undefined });
  const hasTooManyItems = items.length > MAX_OUTFIT_ITEMS;

  const actions: SheetAction[] = [
    {
      label: 'One piece',
      description: 'Anything from your closet',
      icon: 'hanger',
      onPress: () => setPicker('item'),
    },
    {
      label: 'Mix and match',
      description: 'Several pieces together',
      icon: 'view-grid-plus-outline',
      onPress: () => setPicker('items'),
    },
    {
      label: 'A saved outfit',
      description: 'The whole look at once',
      icon: 'tshirt-crew-outline',
      onPress: () => setPicker('outfit'),
    },
  ];

  if (isClosetEmpty) {
    return <AddItemSheet isVisible={isVisible} onClose={onClose} />;
  }
  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title="Choose what to try on"
        actions={actions}
        onClose={onClose}
      />
      <ItemPickerSheet
        isVisible={picker === 'item'}
        title="Choose a piece"
        onSelect={(item) => selectItems([item])}
        onClose={closePicker}
      />
      <ItemPickerSheet
        isVisible={picker === 'items'}
        title="Choose pieces"
        selectedIds={items.map(({ id }) => id)}
        onSelect={(item) => selectItems(toggleOutfitItem(items, item))}
        onClose={closePicker}
        footer={
          <>
            {hasTooManyItems && <Banner tone="error" message={TOO_MANY_ITEMS_MESSAGE} />}
            <Button label="Done" isDisabled={hasTooManyItems} onPress={closePicker} />
          </>
        }
      />
      <OutfitPickerSheet
        isVisible={picker === 'outfit'}
        title="Choose an outfit"
        onSelect={(outfit) => onChange({ itemIds: outfit.item_ids, outfitId: outfit.id })}
        onClose={closePicker}
      />
    </>
  );
}
