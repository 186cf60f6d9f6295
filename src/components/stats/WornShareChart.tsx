import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Statistics } from '../../domain/statistics';
import { formatCount } from '../../domain/text';
import { spacing } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { ChartCard } from './ChartCard';

const SIZE = 104;
const STROKE_WIDTH = 14;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

type Props = { statistics: Statistics };

export function WornShareChart({ statistics }: Props): ReactElement {
  const colors = useColors();
  const { wornShare, wornItemCount, itemCount } = statistics;
  const percentage = `${Math.round(wornShare * 100)}%`;
  const counts = `${wornItemCount} of ${formatCount(itemCount, 'item')}`;
  return (
    <ChartCard accessibilityLabel={`${percentage} of your closet worn, ${counts}`}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <AppText variant="display">{percentage}</AppText>
          <AppText variant="bodyMedium">of your closet worn</AppText>
          <AppText variant="small" color="secondaryText">
            {counts}
          </AppText>
        </View>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING_PROPS} stroke={colors.divider} strokeOpacity={0.7} />
          {wornShare > 0 && (
            <Circle
              {...RING_PROPS}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[wornShare * CIRCUMFERENCE, CIRCUMFERENCE]}
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
            />
          )}
        </Svg>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1 },
});
