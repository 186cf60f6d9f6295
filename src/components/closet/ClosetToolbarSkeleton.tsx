import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../styles/metrics';
import { ChipRowSkeleton } from '../common/ChipRowSkeleton';
import { Skeleton } from '../common/Skeleton';

/** Holds the space of the search field, the category chips and the style chips. */
export function ClosetToolbarSkeleton(): ReactElement {
  return (
    <View>
      <Skeleton style={styles.search} />
      <ChipRowSkeleton />
      <ChipRowSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { height: MIN_TOUCH_SIZE, marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
