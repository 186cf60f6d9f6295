import { type ReactElement, useMemo } from 'react';

import { getCurrentConditions, getForecastConditions } from '../../domain/conditions';
import { formatDate, type LocalDate } from '../../domain/dates';
import type { CalendarDay } from '../../domain/plannedOutfits';
import { formatTemperature } from '../../domain/units';
import { describeWeatherCode } from '../../domain/weatherCodes';
import { useLogWear } from '../../hooks/useLogWear';
import { usePlanOutfit } from '../../hooks/usePlanOutfit';
import { useWeather } from '../../queries/weather';
import { useProfile } from '../../stores/sessionStore';
import { Section } from '../common/Section';
import { WeatherIcon } from '../today/WeatherIcon';
import { OutfitSourceButtons } from './OutfitSourceButtons';
import { PlanCard } from './PlanCard';
import { PlanSuggestions } from './PlanSuggestions';
import { WearLogCard } from './WearLogCard';

type Props = { date: LocalDate; today: LocalDate; day?: CalendarDay };

/** The wears and plan of `date`. A future date takes a plan; any other takes wears. */
export function DayPanel({ date, today, day }: Props): ReactElement {
  const planOutfit = usePlanOutfit();
  const logWear = useLogWear();
  const unit = useProfile().temp_unit;
  const weather = useWeather().report?.weather;
  const forecast = weather?.daily_forecast.find((entry) => entry.date === date);
  const isFuture = date > today;
  const plan = day?.pendingPlan;

  const conditions = useMemo(() => {
    if (!weather) {
      return null;
    }
    return date === today ? getCurrentConditions(weather) : getForecastConditions(weather, date);
  }, [weather, date, today]);

  function describeDay(): string | undefined {
    if (forecast) {
      const [high, low] = [forecast.max_c, forecast.min_c].map((celsius) =>
        formatTemperature(celsius, unit),
      );
      return `${describeWeatherCode(forecast.code).label}, ${high} / ${low}`;
    }
    return isFuture ? 'No forecast for this day yet' : undefined;
  }

  return (
    <Section
      title={formatDate(date, 'long')}
      description={describeDay()}
      action={forecast && <WeatherIcon code={forecast.code} size={28} />}
    >
      {day?.wearLogs.map((log) => (
        <WearLogCard key={log.id} log={log} />
      ))}
      {plan && <PlanCard plan={plan} today={today} conditions={conditions} />}
      {isFuture && !plan && conditions && (
        <PlanSuggestions
          date={date}
          conditions={conditions}
          onSelect={(itemIds) => planOutfit({ itemIds, date })}
        />
      )}
      {isFuture ? (
        <OutfitSourceButtons
          verb="Plan"
          prompt={plan ? 'Change the plan' : 'Plan an outfit of your own'}
          onSelect={(wear) => planOutfit({ ...wear, date })}
        />
      ) : (
        <OutfitSourceButtons
          verb="Log"
          prompt={day?.wearLogs.length ? 'Log another outfit' : 'Log what you wore'}
          onSelect={(wear) => logWear({ ...wear, date })}
        />
      )}
    </Section>
  );
}
