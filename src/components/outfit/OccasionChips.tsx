import type { ReactElement } from 'react';

import { ChipGroup } from '../common/ChipGroup';
import type { OutfitFilter } from './useOutfitFilter';

type Props = { filter: OutfitFilter };

/** Renders nothing while no outfit has an occasion. */
export function OccasionChips({ filter }: Props): ReactElement | null {
  if (filter.occasions.length === 0) {
    return null;
  }
  return (
    <ChipGroup<string | null>
      accessibilityLabel="Occasion"
      variant="category"
      options={[
        { value: null, label: 'All', count: filter.outfitCount },
        ...filter.occasions.map((occasion) => ({ ...occasion, label: occasion.value })),
      ]}
      selected={filter.occasion}
      onPress={filter.setOccasion}
    />
  );
}
