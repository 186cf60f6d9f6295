import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CARD_ASPECT_RATIO, radii, spacing } from '../../styles/metrics';
import { createStyles, useColors } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  /** Shown with `icon` while the card has no `children`, and always read by screen readers. */
  label: string;
  icon: IconName;
  /** Covers the card with a spinner and ignores presses. */
  isBusy?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** The current choice, which fills the card. */
  children?: ReactNode;
};

/** A 3:4 card that asks for a choice, then shows it. */
export function PickerCard({ label, icon, isBusy, onPress, style, children }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.card, style]}
    >
      {children ? (
        <>
          <View style={StyleSheet.absoluteFill}>{children}</View>
          <View style={styles.editBadge}>
            <Icon name="pencil-outline" size={16} />
          </View>
        </>
      ) : (
        <>
          <View style={styles.addBadge}>
            <Icon name={icon} />
          </View>
          <AppText variant="label" color="secondaryText" isCentered>
            {label}
          </AppText>
        </>
      )}
      {isBusy && (
        <View style={styles.scrim}>
          <ActivityIndicator size="large" color={colors.onScrim} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    aspectRatio: CARD_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  addBadge: { padding: spacing.md, borderRadius: radii.circle, backgroundColor: colors.accentTint },
  editBadge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: 6,
    borderRadius: radii.circle,
    backgroundColor: colors.background,
  },
  scrim: { ...StyleSheet.absoluteFill, justifyContent: 'center', backgroundColor: colors.scrim },
}));
