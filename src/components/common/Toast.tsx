import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToastStore } from '../../stores/toastStore';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Clears the tab bar and the main action above it, which must stay pressable. */
const BOTTOM_OFFSET = 142;
/** Clears the footer that sits on top of the keyboard. */
const KEYBOARD_OFFSET = 84;

/** Draws the current toast over its parent. ToastHost announces and dismisses it. */
export function Toast(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const toast = useToastStore((state) => state.toast);

  if (!toast) {
    return null;
  }
  const { message, action } = toast;
  const paddingBottom = Math.max(insets.bottom + BOTTOM_OFFSET, keyboardHeight + KEYBOARD_OFFSET);
  return (
    <View style={[styles.overlay, { paddingBottom }]}>
      <Animated.View entering={FadeIn.duration(150)} role="status" style={styles.toast}>
        <AppText variant="label" color="onInverseSurface" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="labelBold" color="inverseAccentText">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
