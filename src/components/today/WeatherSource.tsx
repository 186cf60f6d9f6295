import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { formatAge } from '../../domain/dates';
import { useCurrentMinute } from '../../hooks/useToday';
import type { WeatherReport } from '../../queries/weather';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/metrics';
import { textStyles } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** The data's licence, CC BY 4.0, requires this link next to the weather. */
const ATTRIBUTION_URL = 'https://open-meteo.com/';
const LINK_HIT_SLOP = (MIN_TOUCH_SIZE - textStyles.caption.lineHeight) / 2;
const PROBLEM_LABELS = { offline: 'Offline', failed: 'Can’t update' };

type Props = { report: WeatherReport };

/** Says where the weather comes from and, when it cannot be updated, how old it is. */
export function WeatherSource({ report: { fetchedAt, updateProblem } }: Props): ReactElement {
  const now = useCurrentMinute();
  return (
    <View style={styles.row}>
      {updateProblem && (
        <View style={styles.age}>
          <Icon name="cloud-off-outline" size={14} />
          <AppText variant="caption" aria-live="polite" style={styles.ageText}>
            {PROBLEM_LABELS[updateProblem]} · updated {formatAge(fetchedAt, now)}
          </AppText>
        </View>
      )}
      <Touchable
        role="link"
        accessibilityLabel="Weather data by Open-Meteo.com"
        hitSlop={LINK_HIT_SLOP}
        onPress={() => Linking.openURL(ATTRIBUTION_URL)}
      >
        <AppText variant="caption" color="secondaryText">
          {updateProblem ? 'Open-Meteo.com' : 'Weather data by Open-Meteo.com'}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  age: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  ageText: { flexShrink: 1 },
});
