import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Color } from '../../api/generated';
import type { ThemeColors } from '../../styles/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { ColorSwatch } from './ColorSwatch';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ChipProps = {
  label: string;
  /** A selected category turns accent; a selected tag turns dark. */
  variant?: 'category' | 'tag';
  count?: number;
  icon?: IconName;
  swatch?: Color;
  isSelected?: boolean;
  /** Without it, the chip is a plain label. */
  onPress?: () => void;
  role?: 'button' | 'radio' | 'checkbox';
};

const SELECTED_CONTENT_COLORS = { category: 'onAccent', tag: 'onInverseSurface' } as const;

export function Chip({
  label,
  variant = 'tag',
  count,
  icon,
  swatch,
  isSelected = false,
  onPress,
  role = 'button',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color: keyof ThemeColors = isSelected ? SELECTED_CONTENT_COLORS[variant] : 'secondaryText';

  const content = (
    <View style={[styles.chip, styles[variant], isSelected && styles[`${variant}Selected`]]}>
      {swatch && <ColorSwatch color={swatch} />}
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="caption" color={color}>
          {count}
        </AppText>
      )}
    </View>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      role={role}
      accessibilityLabel={count === undefined ? label : `${label}, ${count}`}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  // The padding keeps rows apart once large text has outgrown the minimum height.
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 3,
    justifyContent: 'center',
    maxWidth: '100%',
  },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  category: { paddingHorizontal: spacing.lg, paddingVertical: 9, borderRadius: radii.sheet },
  categorySelected: { backgroundColor: colors.accent },
  tag: { paddingHorizontal: spacing.md, paddingVertical: 7, borderRadius: radii.tag },
  tagSelected: { backgroundColor: colors.inverseSurface },
}));
