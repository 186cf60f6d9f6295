import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Item } from '../../api/generated';
import { getSeason } from '../../domain/dates';
import { computeStatistics } from '../../domain/statistics';
import type { StatisticsPeriod } from '../../domain/wearFrequency';
import { useBottomInset } from '../../hooks/useBottomInset';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useToday } from '../../hooks/useToday';
import { useCachedWeather } from '../../queries/weather';
import { useItems, useSyncStatus, useWearLogs } from '../../stores/closetHooks';
import { useProfile } from '../../stores/sessionStore';
import { MAX_CONTENT_WIDTH, spacing } from '../../styles/metrics';
import { RecyclingList } from '../common/RecyclingList';
import { StatisticsOverview } from './StatisticsOverview';
import { UnwornItemRow } from './UnwornItemRow';

/** Leaves room above the first unworn row for the list's heading. */
const FIRST_ROW_VIEW_POSITION = 0.25;

/** The charts are the header of the unworn list, which is virtualised because it can be long. */
export function StatisticsList(): ReactElement {
  const items = useItems();
  const wearLogs = useWearLogs();
  const today = useToday();
  const profile = useProfile();
  const season = getSeason(today, useCachedWeather()?.lat ?? profile.lat);
  const [period, setPeriod] = useState<StatisticsPeriod>(30);
  const statistics = useMemo(
    () => computeStatistics({ items, wearLogs, today, period, season }),
    [items, wearLogs, today, period, season],
  );

  const refreshProps = usePullToRefresh(useSyncStatus().refresh);
  const bottomInset = useBottomInset();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Item>>(null);

  function scrollToUnwornItems(): void {
    void listRef.current?.scrollToIndex({
      index: 0,
      viewPosition: FIRST_ROW_VIEW_POSITION,
      animated: !isMotionReduced,
    });
  }

  return (
    <View style={styles.column}>
      <RecyclingList
        {...refreshProps}
        ref={listRef}
        data={statistics.unwornItems}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <UnwornItemRow item={item} today={today} season={season} />}
        ListHeaderComponent={
          <StatisticsOverview
            statistics={statistics}
            period={period}
            onChangePeriod={setPeriod}
            onReviewUnworn={scrollToUnwornItems}
          />
        }
        // The default would scroll the charts away whenever a new period changes their height.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{
          paddingHorizontal: spacing.gutter,
          paddingBottom: bottomInset + spacing.xl,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
