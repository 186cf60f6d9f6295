import { range } from 'es-toolkit';
import { useCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { HourlyForecast } from '../../api/generated';
import { formatTemperature } from '../../domain/units';
import { isDaytime } from '../../domain/weatherCache';
import { describeWeatherCode } from '../../domain/weatherCodes';
import { useProfile } from '../../stores/sessionStore';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { WeatherIcon } from './WeatherIcon';

/** Hours from now. Either set covers a working day without scrolling. */
const HOUR_OFFSETS = { wide: range(1, 12, 2), narrow: range(1, 12, 3) };
const MIN_WIDE_WINDOW_WIDTH = 390;

/** `time` is the location's wall clock, so it is not parsed in the device's time zone. */
function formatHour(time: string, uses24HourClock: boolean): string {
  const hour = Number(time.slice(11, 13));
  return uses24HourClock ? time.slice(11) : `${hour % 12 || 12} ${hour < 12 ? 'am' : 'pm'}`;
}

type Props = { hours: HourlyForecast[] };

export function HourlyStrip({ hours }: Props): ReactElement {
  const [calendar] = useCalendars();
  const unit = useProfile().temp_unit;
  const { width } = useWindowDimensions();
  const offsets = width >= MIN_WIDE_WINDOW_WIDTH ? HOUR_OFFSETS.wide : HOUR_OFFSETS.narrow;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {offsets
        .flatMap((offset) => hours[offset] ?? [])
        .map(({ time, temp_c, code }) => {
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
  strip: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm, paddingTop: spacing.xs },
  hour: { alignItems: 'center' },
  forecast: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
