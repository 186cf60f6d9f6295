import { Image, type ImageSource } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { ImageLabel } from './ImageLabel';

/** A vertical drag of this length scrolls the screen instead. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_STEP = 0.25;

type Props = { beforeSource: ImageSource };

/** Covers its parent with the "before" image, up to a divider that the user drags. */
export function ComparisonSlider({ beforeSource }: Props): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const fraction = useSharedValue(0.5);

  const pan = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => {
      fraction.set(clamp(x / width, 0, 1));
    });
  // The clip and its content move in opposite directions, so that a drag causes no layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (fraction.get() - 1) * width }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - fraction.get()) * width }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fraction.get() * width }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        // VoiceOver offers its adjust gesture for this role, but not for role="slider".
        accessibilityRole="adjustable"
        accessibilityLabel="Before and after"
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          fraction.set(clamp(fraction.get() + direction * ACCESSIBILITY_STEP, 0, 1));
        }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={StyleSheet.absoluteFill}
      >
        <ImageLabel text="After" style={styles.afterLabel} />
        <Animated.View style={[styles.clip, clipStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
            <Image source={beforeSource} style={StyleSheet.absoluteFill} />
            <ImageLabel text="Before" style={styles.beforeLabel} />
          </Animated.View>
        </Animated.View>
        <Animated.View style={[styles.divider, dividerStyle]}>
          <View style={styles.handle}>
            <Icon name="arrow-left-right" size={20} color="onAccent" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  clip: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  beforeLabel: { top: spacing.sm, left: spacing.sm },
  afterLabel: { top: spacing.sm, right: spacing.sm },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.circle,
    backgroundColor: colors.accent,
  },
}));
