import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Color } from '../../api/generated';
import { swatchColors } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';

type Props = { color: Color; size?: number };

export function ColorSwatch({ color, size = 16 }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.swatch, { width: size, height: size, backgroundColor: swatchColors[color] }]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  swatch: { borderRadius: radii.circle, borderWidth: 1, borderColor: colors.swatchOutline },
}));
