import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Outfit } from '../../api/generated';
import { useDeferredAction } from '../../hooks/useDeferredAction';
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
export function OutfitPickerSheet({ onSelect, onClosed, ...sheetProps }: Props): ReactElement {
  const filter = useOutfitFilter();
  const navigation = useNavigation();
  const { deferAction, runDeferredAction } = useDeferredAction();

  function selectAndClose(outfit: Outfit): void {
    onSelect(outfit);
    sheetProps.onClose();
  }

  function openBuilder(): void {
    deferAction(() => navigation.navigate('OutfitBuilder'));
    sheetProps.onClose();
  }

  function handleClosed(): void {
    runDeferredAction();
    onClosed?.();
  }

  return (
    <Sheet isFullHeight {...sheetProps} onClosed={handleClosed}>
      <OccasionChips filter={filter} />
      <Grid
        layout="card"
        data={filter.visibleOutfits}
        scrollResetKey={filter.occasion}
        emptyState={
          <EmptyState
            illustration="outfits"
            title="No outfits yet"
            message="Put one together, or save a suggestion on Today."
            action={{ label: 'Create an outfit', icon: 'plus', onPress: openBuilder }}
          />
        }
        renderEntry={(outfit) => <OutfitCard outfit={outfit} onPress={selectAndClose} />}
      />
    </Sheet>
  );
}
