import type { Item } from '../../api/generated';
import { getWeatherBand, isOuterwearNeeded } from '../conditions';
import { MAX_OUTFIT_ITEMS } from '../outfitSlots';
import { formatTemperature } from '../units';
import { rankItems } from './ranking';
import { getWarmthGap, isAvailable } from './suitability';
import type { RecommendationOptions } from './types';
import { describePrecipitation } from './weatherFit';

export type OptionalOuterwear = { item: Item; reason: string };

/** Returns a layer to take along with an outfit that has none, if the day calls for one. */
export function findOptionalOuterwear(
  outfitItems: readonly Item[],
  options: RecommendationOptions,
): OptionalOuterwear | null {
  const isOuterwear = (item: Item): boolean => item.category === 'outerwear';
  if (outfitItems.some(isOuterwear) || outfitItems.length >= MAX_OUTFIT_ITEMS) return null;

  const { conditions, unit = 'C' } = options;
  const layers = options.items.filter((item) => isOuterwear(item) && isAvailable(item));
  const selectLayer = (items: Item[], reason: string): OptionalOuterwear | null => {
    const coldestConditions = { ...conditions, feelsC: conditions.lowestFeelsC };
    const [best] = rankItems(items, { ...options, conditions: coldestConditions });
    return best ? { item: best.item, reason } : null;
  };

  if (isOuterwearNeeded(conditions.lowestFeelsC)) {
    const temperature = formatTemperature(conditions.lowestFeelsC, unit);
    const timeOfDay = isOuterwearNeeded(conditions.feelsC) ? 'outside' : 'later';
    return selectLayer(layers, `Feels like ${temperature} ${timeOfDay}`);
  }

  const band = getWeatherBand(conditions.lowestFeelsC);
  const suitableLayers = layers.filter((item) => getWarmthGap(item, band) === 0);
  if (conditions.isRainLikely) {
    const raincoats = layers.filter((item) => item.waterproof && getWarmthGap(item, band) <= 1);
    const rainLayers = raincoats.length > 0 ? raincoats : suitableLayers;
    return selectLayer(rainLayers, describePrecipitation(conditions));
  }

  // A light jacket never suits a day that needs outerwear, so this is its only way to be suggested.
  const prioritizedLayers = suitableLayers.filter((item) => item.is_prioritized);
  return selectLayer(prioritizedLayers, 'You wanted to wear this soon');
}
