import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';

type Props = {
  /** Read in place of the chart, so it must hold every value. */
  accessibilityLabel: string;
  children: ReactNode;
};

export function ChartCard({ accessibilityLabel, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" accessibilityLabel={accessibilityLabel} style={styles.card}>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
}));
