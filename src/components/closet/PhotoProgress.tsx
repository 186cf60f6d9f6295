import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../styles/metrics';
import { createStyles, useColors } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

type Props = {
  label: string;
  /** Shows a bar in place of the spinner. */
  fraction?: number;
};

/** A status badge in the centre of a PhotoFrame. */
export function PhotoProgress({ label, fraction }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.overlay}>
      <View style={styles.badge}>
        {fraction === undefined ? (
          <ActivityIndicator color={colors.accentText} />
        ) : (
          <ProgressBar accessibilityLabel={label} fraction={fraction} style={styles.bar} />
        )}
        <AppText aria-live="polite" variant="label" isCentered maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  badge: {
    minWidth: 104,
    maxWidth: '86%',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  bar: { marginVertical: 7 },
}));
