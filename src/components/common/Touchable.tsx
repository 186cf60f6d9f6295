import { type ReactElement, useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.45;

export type TouchableProps = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
};

/** The one pressable primitive, so that every control gives the same feedback. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));

  function animateOpacity(toValue: number, duration: number): void {
    Animated.timing(opacity, { toValue, duration, useNativeDriver: true }).start();
  }

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => animateOpacity(PRESSED_OPACITY, 130)}
      onPressOut={() => animateOpacity(1, 260)}
      style={[style, { opacity: props.disabled ? DISABLED_OPACITY : opacity }]}
      {...props}
    />
  );
}
