import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Screen } from '../components/common/Screen';
import { HourlySection } from '../components/today/HourlySection';
import { PlannedOutfitPanel } from '../components/today/PlannedOutfitPanel';
import { SuggestionPanel } from '../components/today/SuggestionPanel';
import { TodayHeader } from '../components/today/TodayHeader';
import { TodayLayout } from '../components/today/TodayLayout';
import { UnwornItemCard } from '../components/today/UnwornItemCard';
import { WeatherSummary } from '../components/today/WeatherSummary';
import { WeekForecast } from '../components/today/WeekForecast';
import { WornOutfits } from '../components/today/WornOutfits';
import { requireItems } from '../domain/suggestions';
import { useCalendarDays } from '../hooks/useCalendarDays';
import { useToday } from '../hooks/useToday';
import type { TabScreenProps } from '../navigation/types';
import { useWeather } from '../queries/weather';
import { useSyncStatus } from '../stores/closetHooks';
import { useSuggestionState } from '../stores/suggestionStore';

export function TodayScreen({ navigation, route }: TabScreenProps<'Today'>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const today = useToday();
  const weatherState = useWeather();
  const syncStatus = useSyncStatus();
  const day = useCalendarDays().get(today);
  const [suggestionState, setSuggestionState] = useSuggestionState(today);
  const { isBrowsing } = suggestionState;
  const weather = weatherState.report?.weather;

  function setIsBrowsing(value: boolean): void {
    setSuggestionState({ ...suggestionState, isBrowsing: value });
  }

  function suggestOutfitsWith(itemId: string): void {
    setSuggestionState({ ...requireItems(suggestionState, [itemId]), isBrowsing: Boolean(day) });
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  const requiredItemId = route.params?.requiredItemId;
  const consumeRequiredItem = useEffectEvent((itemId: string) => {
    suggestOutfitsWith(itemId);
    navigation.setParams({ requiredItemId: undefined });
  });
  useEffect(() => {
    if (requiredItemId) {
      consumeRequiredItem(requiredItemId);
    }
  }, [requiredItemId]);

  function renderOutfits(): ReactElement {
    if (!day || isBrowsing) {
      return (
        <SuggestionPanel
          date={today}
          weatherState={weatherState}
          onWorn={() => setIsBrowsing(false)}
        />
      );
    }
    const showSuggestions = (): void => setIsBrowsing(true);
    return (
      <>
        <WeatherSummary weatherState={weatherState} />
        {day.pendingPlan && day.wearLogs.length === 0 ? (
          <PlannedOutfitPanel
            plan={day.pendingPlan}
            weather={weather}
            onShowSuggestions={showSuggestions}
          />
        ) : (
          <WornOutfits wearLogs={day.wearLogs} onShowSuggestions={showSuggestions} />
        )}
      </>
    );
  }

  return (
    <Screen>
      <TodayHeader
        date={today}
        report={weatherState.report}
        hiddenDay={isBrowsing ? day : undefined}
        onShowDay={() => setIsBrowsing(false)}
      />
      <TodayLayout
        scrollViewRef={scrollViewRef}
        main={renderOutfits()}
        onRefresh={() => Promise.all([weatherState.refresh(), syncStatus.refresh()])}
      >
        {weather && <HourlySection hours={weather.hourly_forecast} />}
        {weather && <WeekForecast today={today} weather={weather} />}
        {weather && <UnwornItemCard date={today} weather={weather} onSelect={suggestOutfitsWith} />}
      </TodayLayout>
    </Screen>
  );
}
