import type { ReactElement } from 'react';

import type { Item } from '../../api/generated';
import { formatDate, toLocalDate } from '../../domain/dates';
import { CATEGORY_LABELS, getWarmthLabel, SEASON_LABELS, SEASONS } from '../../domain/options';
import { formatMoney } from '../../domain/price';
import { useProfile } from '../../stores/sessionStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

type Props = { item: Item };

function describeSeasons({ seasons }: Item): string {
  return seasons.length === 0 || seasons.length === SEASONS.length
    ? 'All year'
    : SEASONS.filter((season) => seasons.includes(season))
        .map((season) => SEASON_LABELS[season])
        .join(', ');
}

export function ItemProperties({ item }: Props): ReactElement {
  const { currency } = useProfile();
  return (
    <Section title="Details">
      <ListGroup>
        <ListRow label="Category" value={CATEGORY_LABELS[item.category].singular} />
        <ListRow label="Warmth" value={getWarmthLabel(item.warmth)} />
        <ListRow label="Seasons" value={describeSeasons(item)} />
        <ListRow label="Waterproof" value={item.waterproof ? 'Yes' : 'No'} />
        {item.brand !== null && <ListRow label="Brand" value={item.brand} />}
        {item.price !== null && <ListRow label="Price" value={formatMoney(item.price, currency)} />}
        {item.purchased_on !== null && (
          <ListRow label="Bought on" value={formatDate(item.purchased_on)} />
        )}
        <ListRow label="Added" value={formatDate(toLocalDate(item.created_at))} />
      </ListGroup>
    </Section>
  );
}
