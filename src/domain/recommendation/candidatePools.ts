import type { Category, Item } from '../../api/generated';
import { isOuterwearNeeded } from '../conditions';
import { addOutfitItem, areCategoriesInConflict } from '../outfitSlots';
import { rankItems, type Candidate } from './ranking';
import { isAvailable } from './suitability';
import type { RecommendationOptions } from './types';

/** The ranked items that may fill each slot. `extras` are the bag and accessories of every outfit. */
export type CandidatePools = Record<Exclude<Category, 'bag' | 'accessory'>, Candidate[]> & {
  extras: Item[];
};

/** Variety may cost a garment this many steps of warmth beyond the closest one, but no more. */
const MAX_EXTRA_WARMTH_GAP = 1;

/** Returns the required items that are available and can be worn together. */
export function getRequiredItems(items: readonly Item[], itemIds: readonly string[] = []): Item[] {
  return itemIds
    .flatMap((id) => items.find((item) => item.id === id && isAvailable(item)) ?? [])
    .reduce<Item[]>(addOutfitItem, []);
}

function getMinPenalty(candidates: readonly Candidate[]): number {
  return candidates.reduce((min, { weatherPenalty }) => Math.min(min, weatherPenalty), Infinity);
}

function filterByPenalty(candidates: readonly Candidate[], maxPenalty: number): Candidate[] {
  return candidates.filter(({ weatherPenalty }) => weatherPenalty <= maxPenalty);
}

export function buildCandidatePools(options: RecommendationOptions): CandidatePools {
  const availableItems = options.items.filter(isAvailable);
  const requiredItems = getRequiredItems(availableItems, options.requiredItemIds);
  const listRequired = (category: Category): Item[] =>
    requiredItems.filter((item) => item.category === category);

  const rankSlot = (category: Category, itemsToRank = availableItems): Candidate[] => {
    const isOccupied = requiredItems.some((item) =>
      areCategoriesInConflict(item.category, category),
    );
    const slotItems = isOccupied
      ? listRequired(category)
      : itemsToRank.filter((item) => item.category === category);
    return rankItems(slotItems, options);
  };

  const tops = rankSlot('top');
  const bottoms = rankSlot('bottom');
  const dresses = rankSlot('dress');
  const minOutfitPenalty = Math.min(
    getMinPenalty(dresses),
    Math.max(getMinPenalty(tops), getMinPenalty(bottoms)),
  );
  const filterGarments = (candidates: Candidate[]): Candidate[] =>
    filterByPenalty(
      candidates,
      Math.min(getMinPenalty(candidates), minOutfitPenalty) + MAX_EXTRA_WARMTH_GAP,
    );

  // Outerwear and shoes never trade protection for variety.
  const filterBest = (candidates: Candidate[]): Candidate[] =>
    filterByPenalty(candidates, getMinPenalty(candidates));

  const prioritizedItems = availableItems.filter((item) => item.is_prioritized);
  const prioritizedExtras = (['bag', 'accessory'] as const)
    .filter((category) => listRequired(category).length === 0)
    .flatMap(
      (category) =>
        rankSlot(category, prioritizedItems).find(({ isPrioritized }) => isPrioritized)?.item ?? [],
    );

  return {
    top: filterGarments(tops),
    bottom: filterGarments(bottoms),
    dress: filterGarments(dresses),
    outerwear: filterBest(
      rankSlot('outerwear', isOuterwearNeeded(options.conditions.feelsC) ? availableItems : []),
    ),
    shoes: filterBest(rankSlot('shoes')),
    extras: [...listRequired('bag'), ...listRequired('accessory'), ...prioritizedExtras],
  };
}
