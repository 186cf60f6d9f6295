import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../navigation/types';
import { useSyncStatus } from '../../stores/closetHooks';
import { spacing } from '../../styles/metrics';
import { EmptyState } from '../common/EmptyState';
import { ScreenContent } from '../common/ScreenContent';
import { Skeleton } from '../common/Skeleton';
import { SyncErrorState } from '../sync/SyncErrorState';

/** The heights of the period toggle, the share card, the figures and the first chart. */
const SKELETON_HEIGHTS = [44, 136, 66, 290];

/** The loading, error or empty state of a closet without active items. */
export function StatisticsPlaceholder(): ReactElement {
  const navigation = useNavigation<StackScreenProps<'Stats'>['navigation']>();
  const { initialSync } = useSyncStatus();
  return (
    <ScreenContent>
      {initialSync === 'pending' && (
        <View accessible role="progressbar" accessibilityLabel="Loading" style={styles.skeletons}>
          {SKELETON_HEIGHTS.map((height) => (
            <Skeleton key={height} style={{ height }} />
          ))}
        </View>
      )}
      {initialSync === 'failed' && <SyncErrorState title="We couldn’t load your stats" />}
      {initialSync === 'complete' && (
        <EmptyState
          illustration="stats"
          title="No stats yet"
          message="Add your clothes to see what you really wear."
          action={{
            label: 'Go to Closet',
            onPress: () => navigation.popTo('Tabs', { screen: 'Closet' }),
          }}
        />
      )}
    </ScreenContent>
  );
}

const styles = StyleSheet.create({ skeletons: { gap: spacing.lg } });
