import type { ReactElement } from 'react';

import type { Item } from '../../api/generated';
import { CATEGORY_LABELS } from '../../domain/options';
import { ItemRow } from '../closet/ItemRow';
import { Section } from '../common/Section';

type Props = { items: Item[] };

function describeItem(item: Item): string {
  return [
    CATEGORY_LABELS[item.category].singular,
    item.brand,
    item.status === 'archived' && 'Archived',
    item.is_unavailable && 'In the wash',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function OutfitItems({ items }: Props): ReactElement {
  return (
    <Section title="In this outfit">
      {items.map((item) => (
        <ItemRow key={item.id} item={item} description={describeItem(item)} />
      ))}
    </Section>
  );
}
