import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { Color } from '../../api/generated';
import type { ValueCount } from '../../domain/closetCounts';
import { COLOR_LABELS } from '../../domain/options';
import { formatList } from '../../domain/text';
import { swatchColors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { ColorSwatch } from '../common/ColorSwatch';
import { Section } from '../common/Section';
import { ChartCard } from './ChartCard';

const BAR_HEIGHT = 48;
const LEADING_COLOR_COUNT = 3;

type Props = {
  /** Most frequent first. */
  colors: ValueCount<Color>[];
};

export function ColorChart({ colors }: Props): ReactElement {
  const styles = useStyles();
  const sumCounts = (entries: ValueCount[]): number => sumBy(entries, ({ count }) => count);
  const leadingColors = colors
    .slice(0, LEADING_COLOR_COUNT)
    .map(({ value }) => COLOR_LABELS[value].toLowerCase());
  const values = colors.map(({ value, count }) => `${COLOR_LABELS[value]} ${count}`);
  return (
    <Section title="Colours" description={`Your palette is led by ${formatList(leadingColors)}.`}>
      <ChartCard accessibilityLabel={`Items per colour: ${values.join(', ')}`}>
        <View style={styles.bar}>
          <Svg
            width="100%"
            height={BAR_HEIGHT}
            viewBox={`0 0 ${sumCounts(colors)} 1`}
            preserveAspectRatio="none"
          >
            {colors.map(({ value }, index) => (
              // Each segment runs to the end, beneath the next, so that no seam shows between them.
              <Rect
                key={value}
                x={sumCounts(colors.slice(0, index))}
                width={sumCounts(colors.slice(index))}
                height={1}
                fill={swatchColors[value]}
              />
            ))}
          </Svg>
        </View>
        <View style={styles.legend}>
          {colors.map(({ value, count }) => (
            <View key={value} style={styles.legendEntry}>
              <ColorSwatch color={value} size={14} />
              <AppText variant="caption">{COLOR_LABELS[value]}</AppText>
              <AppText variant="caption" color="secondaryText">
                {count}
              </AppText>
            </View>
          ))}
        </View>
      </ChartCard>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { overflow: 'hidden', borderRadius: radii.tag, borderWidth: 1, borderColor: colors.divider },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  legendEntry: {
    minWidth: '33%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.xs,
  },
}));
