import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../styles/metrics';
import { Skeleton } from '../common/Skeleton';

export function SuggestionSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" accessibilityLabel="Loading outfits" style={styles.column}>
      <View style={styles.chips}>
        {range(4).map((index) => (
          <Skeleton key={index} style={styles.chip} />
        ))}
      </View>
      <Skeleton style={styles.page} />
      <Skeleton style={styles.caption} />
      <Skeleton style={styles.actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm },
  chips: { flexDirection: 'row', gap: spacing.sm },
  chip: { width: 62, height: 34 },
  page: { flexGrow: 1, minHeight: 200, borderRadius: radii.sheet },
  caption: { width: '70%', height: 20 },
  actions: { height: 50 },
});
