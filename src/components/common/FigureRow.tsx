import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from './AppText';

type Props = {
  /** A null `value` is shown as a dash. */
  figures: readonly { label: string; value: string | number | null }[];
};

/** A row of key figures between two rules. */
export function FigureRow({ figures }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${label}: ${value ?? 'not known'}`}
          style={styles.figure}
        >
          <AppText variant="section" isCentered>
            {value ?? '–'}
          </AppText>
          <AppText variant="caption" color="secondaryText" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  figure: { flexGrow: 1, gap: 2 },
}));
