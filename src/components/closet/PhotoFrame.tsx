import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radii } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';

type Props = {
  /** The image, which gets an even margin. */
  children: ReactNode;
  /** Drawn over the whole frame. */
  overlay?: ReactNode;
  /** Without it, the frame is square. */
  height?: number;
  style?: StyleProp<ViewStyle>;
};

/** A garment tile that is not pressable itself. */
export function PhotoFrame({ children, overlay, height, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, height === undefined ? styles.square : { height }, style]}>
      <View style={styles.image}>{children}</View>
      {overlay}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.garmentTile,
  },
  square: { aspectRatio: 1 },
  image: { position: 'absolute', inset: '7%' },
}));
