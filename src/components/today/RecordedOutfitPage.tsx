import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { PlannedOutfit, WearLog } from '../../api/generated';
import { useOutfit } from '../../stores/closetHooks';
import { OutfitPage } from './OutfitPage';

type Props = { record: WearLog | PlannedOutfit; note?: string | null };

/** The page of a wear or a plan, arranged like its saved outfit if it has one. */
export function RecordedOutfitPage({ record, note }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <OutfitPage
      itemIds={record.item_ids}
      layout={useOutfit(record.outfit_id)?.layout}
      note={note}
      itemHint="Opens this item"
      onItemPress={({ id }) => navigation.navigate('ItemDetail', { itemId: id })}
    />
  );
}
