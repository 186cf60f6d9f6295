import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';

import { buildAxisTicks } from '../../domain/chartScale';
import { useColors } from '../../styles/theme';
import { textStyles } from '../../styles/typography';

const HEIGHT = 176;
const PLOT_TOP = 18;
const PLOT_BOTTOM = HEIGHT - 22;
const CHARACTER_WIDTH = 7.2;
const LABEL_GAP = 6;
const BAR_WIDTH_FRACTION = 0.64;
const MAX_BAR_RADIUS = 4;

type Props = { columns: readonly { label: string; value: number }[] };

/** Shows each value above its bar if they all fit, and otherwise only the first highest one. */
export function ColumnChart({ columns }: Props): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(...columns.map(({ value }) => value));
  const peakIndex = columns.findIndex(({ value }) => value === maxValue);
  const ticks = buildAxisTicks(maxValue);
  const maxTick = Math.max(...ticks);

  const plotLeft = String(maxTick).length * CHARACTER_WIDTH + LABEL_GAP;
  const columnWidth = (width - plotLeft) / columns.length;
  const barWidth = columnWidth * BAR_WIDTH_FRACTION;
  const maxLabelWidth = Math.max(...columns.map(({ label }) => label.length)) * CHARACTER_WIDTH;
  const labelInterval = Math.ceil((maxLabelWidth + 2 * LABEL_GAP) / columnWidth);
  const doAllValuesFit = columnWidth >= Math.max(2, String(maxValue).length) * CHARACTER_WIDTH;
  const getY = (value: number): number =>
    PLOT_BOTTOM - (value / maxTick) * (PLOT_BOTTOM - PLOT_TOP);
  const getLabelX = (center: number, label: string): number =>
    Math.min(center, width - (label.length * CHARACTER_WIDTH) / 2);

  const { fontFamily, fontSize } = textStyles.caption;
  const axisTextProps = { fontFamily, fontSize, fill: colors.secondaryText };

  return (
    <View style={{ height: HEIGHT }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {ticks.map((tick) => (
            <G key={tick}>
              <Line
                x1={plotLeft}
                x2={width}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={colors.divider}
              />
              <Text
                {...axisTextProps}
                x={plotLeft - LABEL_GAP}
                y={getY(tick) + fontSize / 3}
                textAnchor="end"
              >
                {tick}
              </Text>
            </G>
          ))}
          {columns.map(({ label, value }, index) => {
            const center = plotLeft + (index + 0.5) * columnWidth;
            return (
              <G key={index}>
                <Rect
                  x={center - barWidth / 2}
                  y={getY(value)}
                  width={barWidth}
                  height={PLOT_BOTTOM - getY(value)}
                  rx={Math.min(MAX_BAR_RADIUS, barWidth / 2)}
                  fill={colors.accent}
                />
                {value > 0 && (doAllValuesFit || index === peakIndex) && (
                  <Text
                    {...axisTextProps}
                    fill={colors.text}
                    x={getLabelX(center, String(value))}
                    y={getY(value) - LABEL_GAP}
                    textAnchor="middle"
                  >
                    {value}
                  </Text>
                )}
                {index % labelInterval === Math.floor(labelInterval / 2) && (
                  <Text
                    {...axisTextProps}
                    x={getLabelX(center, label)}
                    y={HEIGHT - 4}
                    textAnchor="middle"
                  >
                    {label}
                  </Text>
                )}
              </G>
            );
          })}
        </Svg>
      )}
    </View>
  );
}
