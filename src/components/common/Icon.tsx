// The single-family import keeps the other icon fonts out of the bundle.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ThemeColors } from '../../styles/colors';
import { useColors } from '../../styles/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFontSource = MaterialCommunityIcons.font;

type Props = { name: IconName; size?: number; color?: keyof ThemeColors };

/** A decorative glyph. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 24, color = 'text' }: Props): ReactElement {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
