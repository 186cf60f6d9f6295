import type { Item } from '../api/generated';
import type { LocalDate } from './dates';
import { addOutfitItem } from './outfitSlots';
import {
  describeOutfit,
  isAvailable,
  type Recommendation,
  type RecommendationOptions,
  recommendOutfits,
} from './recommendation';

/** The user's choices on one date. With the closet and the weather, they determine Today's outfits. */
export type SuggestionState = {
  date: LocalDate;
  /** True while the user looks at suggestions although the date has a wear or a plan. */
  isBrowsing: boolean;
  seed: number;
  occasion: string | null;
  lockedItemIds: string[];
  /** The locks at the last regeneration. A new lock leaves the current outfits as they are. */
  requiredItemIds: string[];
  excludedOutfits: string[][];
  /** The item IDs of each edited outfit, by `Suggestion.key`. */
  editedOutfits: Record<string, string[]>;
};

/** `key` identifies the outfit as it was recommended, before any edit. */
export type Suggestion = Recommendation & { key: string };

export type SuggestionContext = Pick<RecommendationOptions, 'items' | 'conditions' | 'unit'>;

const MAX_EXCLUDED_OUTFITS = 60;

export function createSuggestionState(date: LocalDate): SuggestionState {
  return {
    date,
    isBrowsing: false,
    seed: 0,
    occasion: null,
    lockedItemIds: [],
    requiredItemIds: [],
    excludedOutfits: [],
    editedOutfits: {},
  };
}

export function getRecommendationOptions(
  { date, seed, occasion, requiredItemIds, excludedOutfits }: SuggestionState,
  context: SuggestionContext,
): RecommendationOptions {
  return { ...context, date, seed, occasion, requiredItemIds, excludedOutfits };
}

function findAvailableItems(items: readonly Item[], itemIds: readonly string[]): Item[] {
  return itemIds.flatMap((id) => items.find((item) => item.id === id && isAvailable(item)) ?? []);
}

function buildSuggestions(state: SuggestionState, context: SuggestionContext): Suggestion[] {
  const options = getRecommendationOptions(state, context);
  return recommendOutfits(options).map((recommendation) => {
    const key = recommendation.itemIds.join();
    const editedIds = state.editedOutfits[key] ?? [];
    const editedItems = findAvailableItems(context.items, editedIds);
    const isEditValid = editedIds.length > 0 && editedItems.length === editedIds.length;
    return { ...(isEditValid ? describeOutfit(editedItems, options) : recommendation), key };
  });
}

/** Returns the recommended outfits with the user's edits applied. */
export function listSuggestions(state: SuggestionState, context: SuggestionContext): Suggestion[] {
  const suggestions = buildSuggestions(state, context);
  // A change of weather or closet replaces the outfits, and must not drop a locked item.
  const isLockLost = findAvailableItems(context.items, state.lockedItemIds).some(({ id }) =>
    suggestions.every(({ itemIds }) => !itemIds.includes(id)),
  );
  if (!isLockLost) return suggestions;
  const lockedSuggestions = buildSuggestions(
    { ...state, requiredItemIds: state.lockedItemIds },
    context,
  );
  return lockedSuggestions.length > 0 ? lockedSuggestions : suggestions;
}

/** Advances to outfits that keep the locked items and differ from `shownOutfits`. */
export function regenerateRecommendations(
  state: SuggestionState,
  shownOutfits: readonly Recommendation[],
): SuggestionState {
  const excludedOutfits = [...state.excludedOutfits, ...shownOutfits.map(({ itemIds }) => itemIds)];
  return {
    ...state,
    seed: state.seed + 1,
    requiredItemIds: state.lockedItemIds,
    excludedOutfits: excludedOutfits.slice(-MAX_EXCLUDED_OUTFITS),
    editedOutfits: {},
  };
}

/** Starts again from the best outfits that contain `itemIds`, and locks those items. */
export function requireItems(state: SuggestionState, itemIds: string[]): SuggestionState {
  return {
    ...state,
    seed: 0,
    lockedItemIds: itemIds,
    requiredItemIds: itemIds,
    excludedOutfits: [],
    editedOutfits: {},
  };
}

export function selectOccasion(state: SuggestionState, occasion: string | null): SuggestionState {
  return occasion === state.occasion
    ? state
    : requireItems({ ...state, occasion }, state.lockedItemIds);
}

/** Locking `item` releases any locked item that competes for its slot. */
export function toggleItemLock(
  state: SuggestionState,
  item: Item,
  closetItems: readonly Item[],
): SuggestionState {
  const lockedItemIds = state.lockedItemIds.includes(item.id)
    ? state.lockedItemIds.filter((id) => id !== item.id)
    : addOutfitItem(findAvailableItems(closetItems, state.lockedItemIds), item).map(({ id }) => id);
  return { ...state, lockedItemIds };
}

/** Replaces the items of `suggestion`. An item that leaves the outfit is unlocked. */
export function editSuggestion(
  state: SuggestionState,
  suggestion: Suggestion,
  itemIds: string[],
): SuggestionState {
  const removedIds = suggestion.itemIds.filter((id) => !itemIds.includes(id));
  return {
    ...state,
    lockedItemIds: state.lockedItemIds.filter((id) => !removedIds.includes(id)),
    editedOutfits: { ...state.editedOutfits, [suggestion.key]: itemIds },
  };
}
