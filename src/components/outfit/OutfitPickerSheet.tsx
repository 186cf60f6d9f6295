import type { ReactElement } from 'react';

import type { Outfit } from '../../api/generated';
import { EmptyState } from '../common/EmptyState';
import { Grid } from '../common/Grid';
import { Sheet } from '../common/Sheet';
import { OccasionChips } from './OccasionChips';
import { OutfitCard } from './OutfitCard';
import { useOutfitFilter } from './useOutfitFilter';

type Props = {
  isVisible: boolean;
  title: string;
  onSelect: (outfit: Outfit) => void;
  onClose: () => void;
  onClosed?: () => void;
};

/** Picks one saved outfit, and closes. */
export function OutfitPickerSheet({ onSelect, ...sheetProps }: Props): ReactElement {
  const filter = useOutfitFilter();

  function selectAndClose(outfit: Outfit): void {
    onSelect(outfit);
    sheetProps.onClose();
  }

  return (
    <Sheet isFullHeight {...sheetProps}>
      <OccasionChips filter={filter} />
      <Grid
        layout="card"
        data={filter.visibleOutfits}
        scrollResetKey={filter.occasion}
        emptyState={
          <EmptyState
            illustration="outfits"
            title="No outfits yet"
            message="Outfits that you save in the Outfits tab appear here."
          />
        }
        renderEntry={(outfit) => <OutfitCard outfit={outfit} onPress={selectAndClose} />}
      />
    </Sheet>
  );
}
