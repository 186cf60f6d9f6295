import type { ReactElement } from 'react';

import type { PlannedOutfit, WearLog } from '../../api/generated';
import { useItemList } from '../../hooks/useItemList';
import { useOutfit } from '../../stores/closetHooks';
import { OutfitCollage } from '../outfit/OutfitCollage';

type Props = { record: WearLog | PlannedOutfit };

/** The collage of a wear or a plan, arranged like its saved outfit if it has one. */
export function RecordCollage({ record }: Props): ReactElement {
  const items = useItemList(record.item_ids);
  const outfit = useOutfit(record.outfit_id);
  return <OutfitCollage items={items} layout={outfit?.layout} />;
}
