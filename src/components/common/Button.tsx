import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ThemeColors } from '../../styles/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'text' | 'destructive';

const VARIANT_COLORS: Record<Variant, { fill?: keyof ThemeColors; content: keyof ThemeColors }> = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surface', content: 'text' },
  text: { content: 'accentText' },
  destructive: { fill: 'surface', content: 'destructive' },
};

type Props = {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: Variant;
  size?: 'regular' | 'small';
  isDisabled?: boolean;
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  size = 'regular',
  isDisabled,
  isLoading,
  style,
}: Props): ReactElement {
  const colors = useColors();
  // A faded accent turns muddy on the dark background.
  const { fill, content } =
    VARIANT_COLORS[isDisabled && variant === 'primary' ? 'secondary' : variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {!isLoading && icon && <Icon name={icon} size={isSmall ? 18 : 20} color={content} />}
      <AppText
        variant={isSmall ? 'labelBold' : 'bodyBold'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md, gap: 6 },
  label: { flexShrink: 1 },
});
