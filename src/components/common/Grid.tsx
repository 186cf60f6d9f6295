import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { CARD_ASPECT_RATIO, spacing } from '../../styles/metrics';
import { RecyclingList } from './RecyclingList';
import { Skeleton } from './Skeleton';

const CELL_PADDING = spacing.md / 2;
const EDGE_PADDING = spacing.gutter - CELL_PADDING;
const SKELETON_ROW_COUNT = 4;

/** `tile` is the three-column closet grid; `card` is the two-column grid of outfits and posts. */
const LAYOUTS = {
  tile: { minColumnCount: 3, maxCellWidth: 150, aspectRatio: 1, hasCaption: false },
  card: { minColumnCount: 2, maxCellWidth: 220, aspectRatio: CARD_ASPECT_RATIO, hasCaption: true },
};

type Props<Entry> = Pick<
  FlashListProps<Entry>,
  'data' | 'extraData' | 'refreshing' | 'onRefresh' | 'onEndReached'
> & {
  layout: keyof typeof LAYOUTS;
  renderEntry: (entry: Entry) => ReactElement;
  /** Scrolls with the grid and spans the full width, without gutters. */
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  /** Shows skeleton cells while `data` is empty. */
  isLoading?: boolean;
  /** Extra space after the last row, for a floating button. */
  bottomPadding?: number;
  /** Selects the entries that take a whole row. */
  isFullWidth?: (entry: Entry) => boolean;
  /** The grid returns to its top when this changes, as it should for a new filter. */
  scrollResetKey?: unknown;
};

export function Grid<Entry extends { id: string }>({
  layout,
  renderEntry,
  header,
  footer,
  emptyState,
  isLoading,
  bottomPadding = spacing.lg,
  isFullWidth,
  scrollResetKey,
  ...props
}: Props<Entry>): ReactElement {
  const { width } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const { minColumnCount, maxCellWidth, aspectRatio, hasCaption } = LAYOUTS[layout];
  const columnCount = Math.max(minColumnCount, Math.floor(width / maxCellWidth));
  const listRef = useRef<FlashListRef<Entry>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const skeleton = (
    <View accessible role="progressbar" accessibilityLabel="Loading" style={styles.skeletonGrid}>
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, { width: `${99.99 / columnCount}%` }]}>
          <Skeleton style={{ aspectRatio }} />
          {hasCaption && <Skeleton style={styles.captionSkeleton} />}
        </View>
      ))}
    </View>
  );

  return (
    <RecyclingList
      key={columnCount}
      ref={listRef}
      numColumns={columnCount}
      overrideItemLayout={(cell, entry) => {
        cell.span = isFullWidth?.(entry) ? columnCount : 1;
      }}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderEntry(item)}</View>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListEmptyComponent={isLoading ? skeleton : emptyState}
      // The default would keep the scroll anchored to an old row, hiding entries added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: EDGE_PADDING,
        paddingBottom: bottomPadding + bottomInset,
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  cell: { padding: CELL_PADDING },
  header: { marginHorizontal: -EDGE_PADDING },
  captionSkeleton: { width: '70%', height: 14, marginTop: spacing.md, marginBottom: 22 },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap' },
});
