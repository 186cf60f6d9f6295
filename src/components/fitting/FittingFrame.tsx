import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CARD_ASPECT_RATIO, radii } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';

/** Leaves room for the controls below the image. */
const MAX_WINDOW_HEIGHT_RATIO = 0.56;

type Props = { aspectRatio?: number; children?: ReactNode };

/** The large, centred box of a fitting's image. */
export function FittingFrame({ aspectRatio = CARD_ASPECT_RATIO, children }: Props): ReactElement {
  const styles = useStyles();
  const maxWidth = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO * aspectRatio;
  return (
    <View style={[styles.column, { maxWidth }]}>
      <View style={[styles.frame, { aspectRatio }]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  column: { width: '100%', alignSelf: 'center' },
  frame: { overflow: 'hidden', borderRadius: radii.tile, backgroundColor: colors.surface },
}));
