import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ThemeColors } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { textStyles, type TextVariant } from '../../styles/typography';

type Props = TextProps & {
  variant?: TextVariant;
  color?: keyof ThemeColors;
  isCentered?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'display' ? 1.3 : 2}
      style={[
        textStyles[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
