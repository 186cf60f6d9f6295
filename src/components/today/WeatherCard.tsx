import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatTemperature, formatWindSpeed } from '../../domain/units';
import { describeWeatherCode } from '../../domain/weatherCodes';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { WeatherReport } from '../../queries/weather';
import { useProfile } from '../../stores/sessionStore';
import { radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { HourlyStrip } from './HourlyStrip';
import { WeatherIcon } from './WeatherIcon';
import { WeatherMetric } from './WeatherMetric';
import { WeatherSource } from './WeatherSource';

type Props = { report: WeatherReport };

/** On a short screen the card is compact, and HourlySection shows the hours instead. */
export function WeatherCard({ report }: Props): ReactElement {
  const styles = useStyles();
  const unit = useProfile().temp_unit;
  const isCompact = useIsShortScreen();
  const { weather } = report;
  const feelsLike = formatTemperature(weather.feels_c, unit);
  const high = formatTemperature(weather.max_c, unit);
  const low = formatTemperature(weather.min_c, unit);
  const wind = formatWindSpeed(weather.wind_kmh, unit);

  return (
    <View
      role="region"
      accessibilityLabel="Weather"
      style={[styles.card, isCompact && styles.compactCard]}
    >
      <View style={styles.current}>
        <AppText variant={isCompact ? 'title' : 'display'}>
          {formatTemperature(weather.temp_c, unit)}
        </AppText>
        <View style={styles.details}>
          <AppText variant="labelBold">
            {describeWeatherCode(weather.code).label}, feels&nbsp;like&nbsp;{feelsLike}
          </AppText>
          <View style={styles.metrics}>
            <WeatherMetric
              icon="thermometer"
              value={`${high} / ${low}`}
              accessibilityLabel={`High ${high}, low ${low}`}
            />
            {weather.precip_prob !== null && (
              <WeatherMetric
                icon="umbrella-outline"
                value={`${weather.precip_prob}%`}
                accessibilityLabel={`${weather.precip_prob}% chance of rain`}
              />
            )}
            <WeatherMetric icon="weather-windy" value={wind} accessibilityLabel={`Wind ${wind}`} />
          </View>
        </View>
        <View style={!isCompact && styles.icon}>
          <WeatherIcon code={weather.code} isDay={weather.is_day} size={isCompact ? 24 : 28} />
        </View>
      </View>
      {!isCompact && <HourlyStrip hours={weather.hourly_forecast} />}
      <WeatherSource report={report} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm + 2,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  compactCard: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  current: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  icon: { padding: spacing.sm, borderRadius: radii.circle, backgroundColor: colors.accentTint },
  details: { flex: 1, gap: 2 },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
}));
