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
/** The link's touch target reaches this far over the text above, which is not pressable. */
const LINK_OVERLAP = MIN_TOUCH_SIZE - textStyles.caption.lineHeight - spacing.sm;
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
        onPress={() => Linking.openURL(ATTRIBUTION_URL)}
        style={styles.link}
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
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.xs - LINK_OVERLAP,
    pointerEvents: 'box-none',
  },
  link: { flexShrink: 1, paddingTop: LINK_OVERLAP, paddingBottom: spacing.sm },
  age: {
    flex: 1,
    minWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: LINK_OVERLAP,
    marginBottom: spacing.sm,
  },
  ageText: { flexShrink: 1 },
});
