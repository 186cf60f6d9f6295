import type { Item } from '../../api/generated';
import { getWeatherBand } from '../conditions';
import { countDaysBetween } from '../dates';
import { getRandomFraction, hashText } from './random';
import { getWarmthGap, isSuitable } from './suitability';
import type { RecommendationOptions } from './types';

type Traits = {
  item: Item;
  /** 0 if the item suits the weather as well as any can. */
  weatherPenalty: number;
  occasionMatch: 'none' | 'match' | 'mismatch';
  /** True if the item is marked "Wear soon" and suits the weather. */
  isPrioritized: boolean;
  isRecentlyWorn: boolean;
};

/** A ranked item. Lower is better, for `cost` first and then for `tieBreak`. */
export type Candidate = Traits & { cost: number; tieBreak: number };

const RECENT_DAY_COUNT = 3;
const MAX_WEIGHTED_DAY_COUNT = 60;

// Each cost exceeds twice the sum of those below it, so that precedence survives averaging over a
// top and a bottom.
const WEATHER_COST = 1000;
const OCCASION_COST = 100;
const UNPRIORITIZED_COST = 10;
const RECENT_WEAR_COST = 1;

/** Exceeds the largest warmth gap, which is 3. */
const WET_SHOES_PENALTY = 4;
/** Is less than one step of warmth. */
const WET_OUTERWEAR_PENALTY = 0.5;

function getWeatherPenalty(item: Item, band: number, isRainLikely: boolean): number {
  const warmthGap = isSuitable(item, band) ? 0 : getWarmthGap(item, band);
  if (!isRainLikely || item.waterproof) return warmthGap;
  if (item.category === 'shoes') return warmthGap + WET_SHOES_PENALTY;
  return item.category === 'outerwear' ? warmthGap + WET_OUTERWEAR_PENALTY : warmthGap;
}

function isGarment({ category }: Item): boolean {
  return category === 'top' || category === 'bottom' || category === 'dress';
}

/** Returns the mean cost of items that are worn together, so that a dress compares with separates. */
export function getCost(group: readonly Traits[]): number {
  const isPrioritized = group.some((traits) => traits.isPrioritized);
  let total = 0;
  for (const { item, weatherPenalty, occasionMatch, isRecentlyWorn } of group) {
    total += weatherPenalty * WEATHER_COST;
    if (occasionMatch === 'mismatch') total += OCCASION_COST;
    if (!isRecentlyWorn) continue;
    total += RECENT_WEAR_COST;
    // A recent wear also counts as a step of warmth, so that the only warm jumper is not suggested
    // every day. The occasion and "Wear soon" outrank recency, so they waive that step.
    if (isGarment(item) && !isPrioritized && occasionMatch !== 'match') total += WEATHER_COST;
  }
  return total / group.length + (isPrioritized ? 0 : UNPRIORITIZED_COST);
}

function getOccasionMatch(item: Item, occasion: string | undefined): Traits['occasionMatch'] {
  if (!occasion) return 'none';
  return item.style_tags.includes(occasion) ? 'match' : 'mismatch';
}

/** Ranks items of one category, best first: by weather, occasion, "Wear soon" and recency. */
export function rankItems(items: readonly Item[], options: RecommendationOptions): Candidate[] {
  const { conditions, date, seed = 0 } = options;
  const band = getWeatherBand(conditions.feelsC);
  const occasion = options.occasion?.toLowerCase();
  const seedHash = hashText(`${seed}/${date}`);

  const candidates = items.map((item) => {
    const daysUnworn = item.last_worn_on ? countDaysBetween(item.last_worn_on, date) : Infinity;
    const weight = Math.min(Math.max(daysUnworn, 1), MAX_WEIGHTED_DAY_COUNT) ** 2;
    const candidate: Candidate = {
      item,
      weatherPenalty: getWeatherPenalty(item, band, conditions.isRainLikely),
      occasionMatch: getOccasionMatch(item, occasion),
      isPrioritized: item.is_prioritized && isSuitable(item, band),
      isRecentlyWorn: daysUnworn <= RECENT_DAY_COUNT,
      cost: 0,
      // Sorting by this key is weighted sampling without replacement (Efraimidis and Spirakis).
      tieBreak: -Math.log(getRandomFraction(item.id, seedHash)) / weight,
    };
    candidate.cost = getCost([candidate]);
    return candidate;
  });
  return candidates.sort(
    (first, second) => first.cost - second.cost || first.tieBreak - second.tieBreak,
  );
}
