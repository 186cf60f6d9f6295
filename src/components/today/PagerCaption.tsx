import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';

type Props = { text: string; pageCount: number; activeIndex: number };

export function PagerCaption({ text, pageCount, activeIndex }: Props): ReactElement {
  const styles = useStyles();
  const isCompact = useIsShortScreen();
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <AppText variant={isCompact ? 'caption' : 'label'} aria-live="polite" style={styles.text}>
        {text}
      </AppText>
      {pageCount > 1 && (
        <View style={styles.dots}>
          {range(pageCount).map((index) => (
            <View key={index} style={[styles.dot, index === activeIndex && styles.activeDot]} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  compactRow: { paddingVertical: spacing.sm },
  text: { flex: 1 },
  dots: { flexDirection: 'row', gap: spacing.xs },
  dot: { width: 6, height: 6, borderRadius: radii.circle, backgroundColor: colors.divider },
  activeDot: { backgroundColor: colors.text },
}));
