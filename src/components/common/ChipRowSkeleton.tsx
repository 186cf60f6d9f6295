import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../styles/metrics';
import { Skeleton } from './Skeleton';

type Props = { style?: StyleProp<ViewStyle> };

/** Holds the space of a scrolling ChipGroup, gutters included, while its options load. */
export function ChipRowSkeleton({ style }: Props): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {range(4).map((index) => (
        <Skeleton key={index} style={styles.chip} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  chip: { width: 66, height: 34 },
});
