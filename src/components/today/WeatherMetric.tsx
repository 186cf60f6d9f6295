import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

type Props = { icon: IconName; value: string; accessibilityLabel: string };

export function WeatherMetric({ icon, value, accessibilityLabel }: Props): ReactElement {
  return (
    <View accessible role="img" accessibilityLabel={accessibilityLabel} style={styles.metric}>
      <Icon name={icon} size={14} color="secondaryText" />
      <AppText variant="caption" color="secondaryText">
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  metric: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
