import type { ReactElement } from 'react';

import type { Item } from '../../api/generated';
import { useClosetActions } from '../../stores/closetHooks';
import { ListGroup } from '../common/ListGroup';
import { SwitchRow } from '../common/SwitchRow';

type Props = { item: Item };

/** The switches that change how an item is suggested. */
export function ItemStatusRows({ item }: Props): ReactElement {
  const { updateItem } = useClosetActions();
  return (
    <ListGroup>
      <SwitchRow
        label="In the wash"
        description="Left out of suggestions"
        icon="washing-machine"
        value={item.is_unavailable}
        onChange={(is_unavailable) => updateItem(item.id, { is_unavailable })}
      />
      <SwitchRow
        label="Wear soon"
        description="Suggested first until you wear it"
        icon="star-outline"
        value={item.is_prioritized}
        onChange={(is_prioritized) => updateItem(item.id, { is_prioritized })}
      />
    </ListGroup>
  );
}
