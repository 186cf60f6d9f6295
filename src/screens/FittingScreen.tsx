import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Fitting } from '../api/generated';
import { AppText } from '../components/common/AppText';
import { Grid } from '../components/common/Grid';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { FittingCard } from '../components/fitting/FittingCard';
import { FittingForm } from '../components/fitting/FittingForm';
import { FittingHistoryPlaceholder } from '../components/fitting/FittingHistoryPlaceholder';
import { FittingStatusUpdates } from '../components/fitting/FittingStatusUpdates';
import { useFittingNotices } from '../components/fitting/useFittingNotices';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { TabScreenProps } from '../navigation/types';
import { useFittingHistory } from '../queries/fittings';
import { loadNextPage } from '../queries/pagedQuery';
import { spacing } from '../styles/metrics';

const NO_ITEM_IDS: string[] = [];
const NO_FITTINGS: Fitting[] = [];

export function FittingScreen({ navigation, route }: TabScreenProps<'Fitting'>): ReactElement {
  const history = useFittingHistory();
  const { refetch } = history;
  const fittings = history.data?.items ?? NO_FITTINGS;
  const refreshProps = usePullToRefresh(refetch);
  const isAvailable = history.data?.is_available ?? true;
  useFittingNotices(fittings);
  // Another device may have used tries or added results.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const header = (
    <View>
      <FittingForm
        itemIds={route.params?.itemIds ?? NO_ITEM_IDS}
        outfitId={route.params?.outfitId}
        onChange={(selection) => navigation.setParams(selection)}
      />
      {(isAvailable || fittings.length > 0) && (
        <AppText role="heading" variant="section" style={styles.historyTitle}>
          Recent results
        </AppText>
      )}
    </View>
  );

  return (
    <Screen>
      <TabHeader title="Try-On" />
      <Grid
        layout="card"
        data={fittings}
        header={header}
        scrollResetKey={route.params}
        emptyState={
          <FittingHistoryPlaceholder
            hasFailed={history.isError}
            isAvailable={isAvailable}
            onRetry={refetch}
          />
        }
        isLoading={history.isPending}
        onEndReached={() => loadNextPage(history)}
        renderEntry={(fitting) => (
          <FittingCard
            fitting={fitting}
            onPress={() => navigation.navigate('FittingResult', { fittingId: fitting.id })}
          />
        )}
        {...refreshProps}
      />
      {/* A tab stays mounted, so the updates continue while the user is on another screen. */}
      <FittingStatusUpdates fittings={fittings} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  historyTitle: {
    marginTop: spacing.xl,
    marginBottom: spacing.xs,
    marginHorizontal: spacing.gutter,
  },
});
