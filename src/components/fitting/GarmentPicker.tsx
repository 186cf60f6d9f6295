import type { ReactElement } from 'react';

import type { Item, ItemPlacement } from '../../api/generated';
import { getItemName } from '../../domain/itemText';
import { formatList } from '../../domain/text';
import { PickerCard } from '../common/PickerCard';
import { OutfitCollage } from '../outfit/OutfitCollage';

type Props = { items: Item[]; layout?: ItemPlacement[] | null; onPress: () => void };

export function GarmentPicker({ items, layout, onPress }: Props): ReactElement {
  const hasItems = items.length > 0;
  return (
    <PickerCard
      label={hasItems ? `Change clothes: ${formatList(items.map(getItemName))}` : 'Choose clothes'}
      icon="hanger"
      onPress={onPress}
    >
      {hasItems && <OutfitCollage items={items} layout={layout} />}
    </PickerCard>
  );
}
