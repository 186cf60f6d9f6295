import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../styles/metrics';
import { ChipRowSkeleton } from '../common/ChipRowSkeleton';
import { Skeleton } from '../common/Skeleton';

export function SuggestionSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" accessibilityLabel="Loading outfits" style={styles.column}>
      <ChipRowSkeleton style={styles.chips} />
      <Skeleton style={styles.page} />
      <Skeleton style={styles.caption} />
      <Skeleton style={styles.actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  chips: { marginHorizontal: -spacing.gutter, marginVertical: spacing.xs },
  page: { flexGrow: 1, borderRadius: radii.sheet },
  caption: { width: '70%', height: 20, marginVertical: spacing.md },
  actions: { height: 50 },
});
