import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, type RefObject, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { MAX_CONTENT_WIDTH, spacing } from '../../styles/metrics';

type Props = {
  scrollViewRef: RefObject<ScrollView | null>;
  /** Fills the visible height, so that its actions sit just above the tab bar. */
  main: ReactNode;
  /** Must not reject. */
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
};

export function TodayLayout({ scrollViewRef, main, onRefresh, children }: Props): ReactElement {
  const [viewportHeight, setViewportHeight] = useState(0);
  const refreshProps = usePullToRefresh(onRefresh);
  useScrollToTop(scrollViewRef);

  return (
    <View
      style={styles.viewport}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <ScrollView
        ref={scrollViewRef}
        showsVerticalScrollIndicator={false}
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.main, { minHeight: viewportHeight }]}>{main}</View>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, marginTop: spacing.xs },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  main: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
