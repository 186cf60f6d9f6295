import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

type Props = { label: string; accessibilityLabel: string; icon: IconName; onPress: () => void };

/** A small labelled button in the bottom right corner of a PhotoFrame. */
export function PhotoButton({ label, icon, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} style={styles.touchTarget}>
      <View style={styles.pill}>
        <Icon name={icon} size={16} />
        <AppText variant="caption" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  touchTarget: {
    position: 'absolute',
    right: spacing.sm,
    bottom: 2,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radii.circle,
    backgroundColor: colors.background,
  },
}));
