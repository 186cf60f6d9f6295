import { useCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { HourlyForecast, TemperatureUnit } from '../../api/generated';
import { formatTemperature } from '../../domain/units';
import { isDaytime } from '../../domain/weatherCache';
import { describeWeatherCode } from '../../domain/weatherCodes';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { WeatherIcon } from './WeatherIcon';

/** Hours from now. Every second one covers a working day without scrolling. */
const HOUR_OFFSETS = [1, 3, 5, 7, 9, 11];

/** `time` is the location's wall clock, so it is not parsed in the device's time zone. */
function formatHour(time: string, uses24HourClock: boolean): string {
  const hour = Number(time.slice(11, 13));
  return uses24HourClock ? time.slice(11) : `${hour % 12 || 12} ${hour < 12 ? 'am' : 'pm'}`;
}

type Props = { hours: HourlyForecast[]; unit: TemperatureUnit };

export function HourlyStrip({ hours, unit }: Props): ReactElement {
  const [calendar] = useCalendars();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {HOUR_OFFSETS.flatMap((offset) => hours[offset] ?? []).map(({ time, temp_c, code }) => {
        const hourLabel = formatHour(time, calendar.uses24hourClock ?? true);
        const temperature = formatTemperature(temp_c, unit);
        return (
          <View
            key={time}
            accessible
            role="img"
            accessibilityLabel={`${hourLabel}, ${temperature}, ${describeWeatherCode(code).label}`}
            style={styles.hour}
          >
            <AppText variant="caption" color="secondaryText">
              {hourLabel}
            </AppText>
            <View style={styles.forecast}>
              <WeatherIcon code={code} size={16} isDay={isDaytime(time)} />
              <AppText variant="labelBold">{temperature}</AppText>
            </View>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm },
  hour: { alignItems: 'center' },
  forecast: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
