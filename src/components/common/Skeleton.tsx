import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radii } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

type Props = { style: StyleProp<ViewStyle> };

/** A pulsing placeholder. `style` gives it the size of the content that is loading. */
export function Skeleton({ style }: Props): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[styles.skeleton, style, !isMotionReduced && PULSE_ANIMATION]} />;
}

const useStyles = createStyles((colors) => ({
  skeleton: { borderRadius: radii.tile, backgroundColor: colors.skeleton },
}));
