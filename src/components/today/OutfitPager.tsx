import { clamp, minBy, range } from 'es-toolkit';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { spacing } from '../../styles/metrics';
import { Touchable } from '../common/Touchable';

const PAGE_GAP = spacing.sm;
/** Leaves room for the edge of a neighbouring page on both sides. */
const PAGE_WIDTH_RATIO = 0.75;
/** A low page holds a narrow collage, so a narrower page shows more of the next one. */
const SHORT_SCREEN_PAGE_WIDTH_RATIO = 0.62;

type Props = {
  pages: ReactNode[];
  activeIndex: number;
  onIndexChange: (index: number) => void;
};

/** Fills the free height and runs to the screen's edges. A press on a neighbour scrolls to it. */
export function OutfitPager({ pages, activeIndex, onIndexChange }: Props): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const widthRatio = useIsShortScreen() ? SHORT_SCREEN_PAGE_WIDTH_RATIO : PAGE_WIDTH_RATIO;
  const [width, setWidth] = useState(0);

  const pageWidth = pages.length > 1 ? width * widthRatio : width - 2 * spacing.gutter;
  const contentWidth = pages.length * (pageWidth + PAGE_GAP) - PAGE_GAP + 2 * spacing.gutter;

  function getOffset(index: number): number {
    const pageCenter = spacing.gutter + index * (pageWidth + PAGE_GAP) + pageWidth / 2;
    return clamp(pageCenter - width / 2, 0, contentWidth - width);
  }

  function findNearestIndex(offset: number): number {
    return minBy(range(pages.length), (index) => Math.abs(getOffset(index) - offset)) ?? 0;
  }

  return (
    <View style={styles.pager} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          disableIntervalMomentum
          decelerationRate="fast"
          snapToOffsets={range(pages.length).map(getOffset)}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={(event) => onIndexChange(findNearestIndex(event.nativeEvent.contentOffset.x))}
          contentContainerStyle={styles.pages}
        >
          {pages.map((page, index) => (
            <View key={index} testID="outfit-page" style={{ width: pageWidth }}>
              <View aria-hidden={index !== activeIndex} style={styles.page}>
                {page}
              </View>
              {index !== activeIndex && (
                <Touchable
                  accessibilityLabel={`Show outfit ${index + 1} of ${pages.length}`}
                  onPress={() =>
                    scrollViewRef.current?.scrollTo({
                      x: getOffset(index),
                      animated: !isMotionReduced,
                    })
                  }
                  style={StyleSheet.absoluteFill}
                />
              )}
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 1, marginHorizontal: -spacing.gutter },
  pages: { gap: PAGE_GAP, paddingHorizontal: spacing.gutter },
  page: { flexGrow: 1 },
});
