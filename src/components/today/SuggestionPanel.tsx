import { type ReactElement, useMemo } from 'react';

import type { LocalDate } from '../../domain/dates';
import { findClosetGap } from '../../domain/recommendation';
import { requireItems } from '../../domain/suggestions';
import type { WeatherState } from '../../queries/weather';
import { useItems, useSyncStatus } from '../../stores/closetHooks';
import { useSuggestionState } from '../../stores/suggestionStore';
import { Button } from '../common/Button';
import { ErrorState } from '../common/ErrorState';
import { SyncErrorState } from '../sync/SyncErrorState';
import { ClosetGapState } from './ClosetGapState';
import { SetCityCard } from './SetCityCard';
import { SuggestedOutfits } from './SuggestedOutfits';
import { SuggestionSkeleton } from './SuggestionSkeleton';
import { WeatherSummary } from './WeatherSummary';

type Props = { date: LocalDate; weatherState: WeatherState; onWorn: () => void };

/** The weather with its suggested outfits, or whatever the user must do to get them. */
export function SuggestionPanel({ date, weatherState, onWorn }: Props): ReactElement {
  const items = useItems();
  const { initialSync } = useSyncStatus();
  const [state, setState] = useSuggestionState(date);
  const { requiredItemIds } = state;
  const gap = useMemo(() => findClosetGap(items, requiredItemIds), [items, requiredItemIds]);

  if (weatherState.status === 'noLocation') {
    return <SetCityCard onLocated={weatherState.refresh} />;
  }
  if (weatherState.status === 'error' && !gap) {
    return (
      <ErrorState
        title="We couldn’t get the weather"
        error={weatherState.error}
        onRetry={weatherState.refresh}
      />
    );
  }

  function renderOutfits(): ReactElement {
    if (gap && initialSync === 'failed') {
      return <SyncErrorState title="We couldn’t load your closet" />;
    }
    if (gap && initialSync === 'complete') {
      return (
        <>
          <ClosetGapState gap={gap} />
          {requiredItemIds.length > 0 && (
            <Button
              label="Unlock all pieces"
              variant="text"
              onPress={() => setState(requireItems(state, []))}
            />
          )}
        </>
      );
    }
    if (gap || !weatherState.report) {
      return <SuggestionSkeleton />;
    }
    return <SuggestedOutfits date={date} weather={weatherState.report.weather} onWorn={onWorn} />;
  }

  return (
    <>
      <WeatherSummary weatherState={weatherState} />
      {renderOutfits()}
    </>
  );
}
