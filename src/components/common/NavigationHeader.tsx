import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = {
  title?: string;
  /** Shows a close button in place of the back arrow. */
  isModal?: boolean;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
  /** Actions at the trailing edge. */
  children?: ReactNode;
};

/** The header of a pushed or modal screen. */
export function NavigationHeader({ title, isModal, onBack, children }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={isModal ? 'close' : 'arrow-left'}
          accessibilityLabel={isModal ? 'Close' : 'Back'}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      </View>
      {title ? (
        <AppText
          role="heading"
          variant="section"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View style={[styles.side, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs + 2,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: 2 * MIN_TOUCH_SIZE, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end', alignItems: 'center' },
  title: { flexShrink: 1 },
});
