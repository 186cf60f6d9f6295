import type { ReactElement } from 'react';

import { CATEGORY_LABELS } from '../../domain/options';
import type { RankedItem } from '../../domain/statistics';
import { formatCount } from '../../domain/text';
import { ItemRow } from '../closet/ItemRow';
import { Section } from '../common/Section';

type Props = { rankedItems: RankedItem[] };

export function MostWornItems({ rankedItems }: Props): ReactElement {
  return (
    <Section title="Most worn">
      {rankedItems.map(({ item, value }) => (
        <ItemRow
          key={item.id}
          item={item}
          description={CATEGORY_LABELS[item.category].singular}
          value={formatCount(value, 'wear')}
        />
      ))}
    </Section>
  );
}
