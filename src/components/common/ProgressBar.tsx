import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radii } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';

type Props = { accessibilityLabel: string; fraction: number; style?: StyleProp<ViewStyle> };

export function ProgressBar({ accessibilityLabel, fraction, style }: Props): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.circle,
    backgroundColor: colors.skeleton,
  },
  fill: { height: '100%', borderRadius: radii.circle, backgroundColor: colors.accent },
}));
