import { type ReactElement, useCallback } from 'react';

import type { Outfit } from '../api/generated';
import { ChipRowSkeleton } from '../components/common/ChipRowSkeleton';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingActionButton,
} from '../components/common/FloatingActionButton';
import { Grid } from '../components/common/Grid';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { OccasionChips } from '../components/outfit/OccasionChips';
import { OutfitCard } from '../components/outfit/OutfitCard';
import { OutfitsEmptyState } from '../components/outfit/OutfitsEmptyState';
import { useOutfitFilter } from '../components/outfit/useOutfitFilter';
import { SyncIndicator } from '../components/sync/SyncIndicator';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { TabScreenProps } from '../navigation/types';
import { useSyncStatus } from '../stores/closetHooks';

export function OutfitsScreen({ navigation }: TabScreenProps<'Outfits'>): ReactElement {
  const { initialSync, refresh } = useSyncStatus();
  const refreshProps = usePullToRefresh(refresh);
  const filter = useOutfitFilter();
  const hasOutfits = filter.outfitCount > 0;
  const isLoading = !hasOutfits && initialSync === 'pending';

  const openBuilder = (): void => navigation.navigate('OutfitBuilder');
  const openOutfit = useCallback(
    (outfit: Outfit) => navigation.navigate('SavedOutfit', { outfitId: outfit.id }),
    [navigation],
  );

  return (
    <Screen>
      <TabHeader title="Outfits">
        <SyncIndicator />
        <IconButton
          icon="calendar-month-outline"
          accessibilityLabel="Calendar"
          onPress={() => navigation.navigate('Calendar')}
        />
      </TabHeader>
      {isLoading ? <ChipRowSkeleton /> : <OccasionChips filter={filter} />}
      <Grid
        {...refreshProps}
        layout="card"
        data={filter.visibleOutfits}
        scrollResetKey={filter.occasion}
        isLoading={isLoading}
        bottomPadding={hasOutfits ? FLOATING_BUTTON_CLEARANCE : undefined}
        emptyState={<OutfitsEmptyState onCreate={openBuilder} />}
        renderEntry={(outfit) => <OutfitCard outfit={outfit} onPress={openOutfit} />}
      />
      {hasOutfits && (
        <FloatingActionButton accessibilityLabel="Create an outfit" onPress={openBuilder} />
      )}
    </Screen>
  );
}
