import type { ReactElement } from 'react';

import { formatMoney } from '../../domain/price';
import type { RankedItem, Statistics } from '../../domain/statistics';
import { formatCount } from '../../domain/text';
import { useProfile } from '../../stores/sessionStore';
import { ItemRow } from '../closet/ItemRow';
import { Banner } from '../common/Banner';
import { Section } from '../common/Section';

type Props = { statistics: Statistics };

export function CostPerWearItems({ statistics }: Props): ReactElement {
  const { currency } = useProfile();
  const { bestCostPerWear, worstCostPerWear } = statistics;

  const renderRow = ({ item, value }: RankedItem): ReactElement => (
    <ItemRow
      key={item.id}
      item={item}
      description={`${formatMoney(item.price ?? 0, currency)} · ${formatCount(item.wear_count, 'wear')}`}
      value={formatMoney(value, currency)}
    />
  );

  if (bestCostPerWear.length === 0) {
    return (
      <Section title="Cost per wear">
        <Banner
          icon="tag-outline"
          message="Add a price to an item and wear it to see its cost per wear."
        />
      </Section>
    );
  }
  return (
    <>
      <Section title="Best cost per wear" description="Counting every wear so far.">
        {bestCostPerWear.map(renderRow)}
      </Section>
      {worstCostPerWear.length > 0 && (
        <Section title="Highest cost per wear">{worstCostPerWear.map(renderRow)}</Section>
      )}
    </>
  );
}
