import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  message: string;
  tone?: 'info' | 'accent' | 'error';
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

/** An inline notice with at most one action. */
export function Banner({ message, tone = 'info', icon, action, style }: Props): ReactElement {
  const styles = useStyles();
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <View style={[styles.banner, tone === 'accent' && styles.accent, style]}>
      <Icon
        name={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')}
        size={20}
        color={isError ? 'destructive' : 'secondaryText'}
      />
      <AppText
        role={isError ? 'alert' : undefined}
        aria-live={isError ? undefined : 'polite'}
        variant="label"
        color={isError ? 'destructive' : 'text'}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText variant="labelBold" color="accentText">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  accent: { backgroundColor: colors.accentTint },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '45%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
