import { useMemo } from 'react';

import type { Item, Weather } from '../api/generated';
import { getCurrentConditions } from '../domain/conditions';
import type { LocalDate } from '../domain/dates';
import type { RecommendationOptions } from '../domain/recommendation';
import {
  editSuggestion,
  getRecommendationOptions,
  listSuggestions,
  regenerateRecommendations,
  selectOccasion,
  type Suggestion,
  toggleItemLock,
} from '../domain/suggestions';
import { haveSameItems } from '../domain/wearLogs';
import { useServices } from '../services/ServicesContext';
import { useItems } from '../stores/closetHooks';
import { useProfile } from '../stores/sessionStore';
import { useSuggestionState } from '../stores/suggestionStore';
import { showToast } from '../stores/toastStore';

export type Suggestions = {
  outfits: Suggestion[];
  options: RecommendationOptions;
  lockedItemIds: string[];
  regenerate: () => void;
  setOccasion: (occasion: string | null) => void;
  toggleLock: (item: Item) => void;
  editOutfit: (outfit: Suggestion, itemIds: string[]) => void;
};

/** Returns the outfits for `date` in `weather`, and the actions that adjust them. */
export function useSuggestions(date: LocalDate, weather: Weather): Suggestions {
  const { haptics } = useServices();
  const items = useItems();
  const unit = useProfile().temp_unit;
  const [state, setState] = useSuggestionState(date);
  const context = useMemo(
    () => ({ items, unit, conditions: getCurrentConditions(weather) }),
    [items, unit, weather],
  );
  const outfits = useMemo(() => listSuggestions(state, context), [state, context]);

  function regenerate(): void {
    const nextState = regenerateRecommendations(state, outfits);
    const isExhausted = listSuggestions(nextState, context).every((next) =>
      outfits.some((shown) => haveSameItems(shown.itemIds, next.itemIds)),
    );
    if (isExhausted) {
      const advice = state.lockedItemIds.length > 0 ? 'Unlock a piece' : 'Add clothes';
      showToast(`That’s every outfit for this weather. ${advice} to get more.`);
    }
    haptics.playSelection();
    setState(nextState);
  }

  return {
    outfits,
    options: getRecommendationOptions(state, context),
    lockedItemIds: state.lockedItemIds,
    regenerate,
    setOccasion: (occasion) => setState(selectOccasion(state, occasion)),
    toggleLock: (item) => setState(toggleItemLock(state, item, items)),
    editOutfit(outfit, itemIds) {
      haptics.playSelection();
      setState(editSuggestion(state, outfit, itemIds));
    },
  };
}
