import { type ReactElement, useLayoutEffect, useState } from 'react';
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
  const [pressOpacity] = useState(() => new Animated.Value(1));
  const [stateOpacity] = useState(() => new Animated.Value(props.disabled ? DISABLED_OPACITY : 1));
  const [opacity] = useState(() => Animated.multiply(pressOpacity, stateOpacity));

  // iOS ignores a plain `opacity` style on a view once the native driver has animated it.
  useLayoutEffect(() => {
    if (props.disabled) {
      stateOpacity.setValue(DISABLED_OPACITY);
      return () => stateOpacity.setValue(1);
    }
  }, [props.disabled, stateOpacity]);

  function animateOpacity(toValue: number, duration: number): void {
    Animated.timing(pressOpacity, { toValue, duration, useNativeDriver: true }).start();
  }

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => animateOpacity(PRESSED_OPACITY, 130)}
      onPressOut={() => animateOpacity(1, 260)}
      style={[style, { opacity }]}
      {...props}
    />
  );
}
