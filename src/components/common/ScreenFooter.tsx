import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInset } from '../../hooks/useBottomInset';
import { MAX_CONTENT_WIDTH, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';

type Props = Pick<ViewProps, 'children' | 'onLayout'>;

/** Holds a screen's main actions above the home indicator, or above the open keyboard. */
export function ScreenFooter({ children, onLayout }: Props): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View style={[styles.footer, { paddingBottom: bottomInset }]}>
        <View onLayout={onLayout} style={styles.content}>
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
}));
