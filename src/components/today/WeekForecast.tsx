import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Weather } from '../../api/generated';
import type { LocalDate } from '../../domain/dates';
import { useCalendarDays } from '../../hooks/useCalendarDays';
import { spacing } from '../../styles/metrics';
import { Section } from '../common/Section';
import { ForecastDayCard } from './ForecastDayCard';

type Props = { today: LocalDate; weather: Weather };

export function WeekForecast({ today, weather }: Props): ReactElement | null {
  const days = useCalendarDays();
  const forecasts = weather.daily_forecast.filter(({ date }) => date > today);
  if (forecasts.length === 0) {
    return null;
  }
  return (
    <Section title="The week ahead">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.days}
      >
        {forecasts.map((forecast) => (
          <ForecastDayCard
            key={forecast.date}
            forecast={forecast}
            plan={days.get(forecast.date)?.pendingPlan}
          />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.gutter, marginBottom: spacing.sm },
  days: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
