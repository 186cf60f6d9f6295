import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';

type Props = { text: string; style: StyleProp<TextStyle> };

/** A small caption on top of an image. `style` sets its offsets. */
export function ImageLabel({ text, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <AppText variant="caption" maxFontSizeMultiplier={1.4} style={[styles.label, style]}>
      {text}
    </AppText>
  );
}

const useStyles = createStyles((colors) => ({
  label: {
    position: 'absolute',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.tag,
    backgroundColor: colors.background,
  },
}));
