import { type ReactElement, type ReactNode, useState } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomInset } from '../../hooks/useBottomInset';
import { MAX_CONTENT_WIDTH, spacing } from '../../styles/metrics';
import { ScreenFooter } from './ScreenFooter';

type Props = Pick<ScrollViewProps, 'refreshControl' | 'contentContainerStyle'> & {
  /** Stays at the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A padded, scrolling column that keeps the focused field clear of the keyboard and `footer`. */
export function ScreenContent({ footer, contentContainerStyle, ...props }: Props): ReactElement {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        showsVerticalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
          contentContainerStyle,
        ]}
        {...props}
      />
      {footer ? (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
});
