import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { Category } from '../../api/generated';
import type { ValueCount } from '../../domain/closetCounts';
import { CATEGORY_LABELS } from '../../domain/options';
import { describeCategories } from '../../domain/statisticsText';
import { spacing } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { textStyles } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';
import { ChartCard } from './ChartCard';

const BAR_HEIGHT = 16;
const BAR_RADIUS = 4;
const LABEL_WIDTH = 88;
const MAX_FONT_SCALE = 1.5;

type Props = { categories: ValueCount<Category>[] };

export function CategoryChart({ categories }: Props): ReactElement {
  const colors = useColors();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const maxCount = Math.max(1, ...categories.map(({ count }) => count));
  const countWidth = String(maxCount).length * textStyles.labelBold.fontSize * 0.75 * fontScale;
  const values = categories.map(({ value, count }) => `${CATEGORY_LABELS[value].plural} ${count}`);
  return (
    <Section title="Categories" description={describeCategories(categories)}>
      <ChartCard accessibilityLabel={`Items per category: ${values.join(', ')}`}>
        <AppText variant="caption" color="secondaryText">
          Items per category
        </AppText>
        {categories.map(({ value, count }) => (
          <View key={value} style={styles.row}>
            <AppText
              variant="label"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={{ width: LABEL_WIDTH * fontScale }}
            >
              {CATEGORY_LABELS[value].plural}
            </AppText>
            <View style={styles.bar}>
              <Svg width="100%" height={BAR_HEIGHT}>
                <Rect
                  width="100%"
                  height={BAR_HEIGHT}
                  rx={BAR_RADIUS}
                  fill={colors.divider}
                  fillOpacity={0.45}
                />
                <Rect
                  width={`${(count / maxCount) * 100}%`}
                  height={BAR_HEIGHT}
                  rx={BAR_RADIUS}
                  fill={colors.accent}
                />
              </Svg>
            </View>
            <AppText
              variant="labelBold"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={[styles.count, { minWidth: countWidth }]}
            >
              {count}
            </AppText>
          </View>
        ))}
      </ChartCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
  count: { textAlign: 'right' },
});
