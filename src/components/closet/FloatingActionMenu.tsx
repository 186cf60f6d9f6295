import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeInDown, useReducedMotion } from 'react-native-reanimated';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { FLOATING_BUTTON_CLEARANCE, FloatingActionButton } from '../common/FloatingActionButton';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const ANIMATION_DURATION_MS = 200;

type Props = {
  accessibilityLabel: string;
  actions: { label: string; icon: IconName; onPress: () => void }[];
};

/** An add button that dims the screen and raises its labelled actions. */
export function FloatingActionMenu({ accessibilityLabel, actions }: Props): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = useCallback(() => setIsOpen(false), []);
  useAndroidBack(isOpen, closeMenu);
  // The cleanup runs when another tab is chosen.
  useFocusEffect(useCallback(() => closeMenu, [closeMenu]));

  return (
    <View aria-modal={isOpen} style={styles.container}>
      {isOpen && (
        <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={styles.scrim}>
          <Pressable accessible={false} onPress={closeMenu} style={StyleSheet.absoluteFill} />
        </Animated.View>
      )}
      {isOpen && (
        <Animated.View entering={FadeInDown.duration(ANIMATION_DURATION_MS)} style={styles.actions}>
          {actions.map(({ label, icon, onPress }) => (
            <Touchable
              key={label}
              accessibilityLabel={label}
              onPress={() => {
                closeMenu();
                onPress();
              }}
              style={styles.action}
            >
              <Icon name={icon} size={22} color="onAccent" />
              <AppText variant="bodyBold" color="onAccent">
                {label}
              </AppText>
            </Touchable>
          ))}
        </Animated.View>
      )}
      <FloatingActionButton
        accessibilityLabel={isOpen ? 'Close menu' : accessibilityLabel}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Animated.View
          style={{
            transform: [{ rotate: isOpen ? '45deg' : '0deg' }],
            transitionProperty: 'transform',
            transitionDuration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
          }}
        >
          <Icon name="plus" size={28} color="onAccent" />
        </Animated.View>
      </FloatingActionButton>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  actions: {
    position: 'absolute',
    right: spacing.lg,
    bottom: FLOATING_BUTTON_CLEARANCE,
    gap: spacing.md,
  },
  action: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    borderRadius: radii.circle,
    backgroundColor: colors.onScrim,
  },
}));
