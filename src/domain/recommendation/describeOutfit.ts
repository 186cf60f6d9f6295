import { uniq } from 'es-toolkit';

import type { Item } from '../../api/generated';
import { getWeatherBand, isOuterwearNeeded } from '../conditions';
import { CATEGORY_LABELS } from '../options';
import { formatList } from '../text';
import { formatTemperature } from '../units';
import { findOptionalOuterwear } from './optionalOuterwear';
import { isAvailable, isSuitable } from './suitability';
import type { Recommendation, RecommendationOptions } from './types';
import {
  findWarmthMismatch,
  getWeatherWarning,
  isOuterwearMissing,
  listWaterproofItems,
} from './weatherFit';

function describeWarmth(items: readonly Item[], feelsC: number): string {
  if (isOuterwearMissing(items, feelsC)) return 'On the light side';
  const mismatch = findWarmthMismatch(items, feelsC);
  if (mismatch) return `On the ${mismatch.direction} side`;
  if (isOuterwearNeeded(feelsC)) return 'Warm enough';
  return getWeatherBand(feelsC) === 3 ? 'Just right' : 'Light enough';
}

function buildReason(items: readonly Item[], options: RecommendationOptions): string {
  const { conditions, unit = 'C' } = options;
  const { feelsC } = conditions;
  const phrases = [`${describeWarmth(items, feelsC)} for ${formatTemperature(feelsC, unit)}`];

  const waterproofNouns = listWaterproofItems(items).map((item) =>
    item.category === 'shoes' ? 'shoes' : 'coat',
  );
  if (conditions.isRainLikely && waterproofNouns.length > 0) {
    phrases.push(`waterproof ${formatList(waterproofNouns)}`);
  }
  const occasion = options.occasion?.toLowerCase();
  if (occasion && items.some((item) => item.style_tags.includes(occasion))) {
    phrases.push(`${occasion} pieces`);
  }
  if (items.some((item) => item.is_prioritized && isSuitable(item, getWeatherBand(feelsC)))) {
    phrases.push('one to wear soon');
  }
  // A third phrase would not fit on one line.
  return phrases.slice(0, 2).join(', ');
}

/** Returns a note if the outfit misses the weather because the closet has nothing closer. */
function describeShortage(items: readonly Item[], options: RecommendationOptions): string | null {
  const { feelsC } = options.conditions;
  const mismatch = findWarmthMismatch(items, feelsC);
  if (!mismatch) return null;

  const band = getWeatherBand(feelsC);
  const hasCloserItem = (item: Item): boolean =>
    options.items.some(
      (other) =>
        other.category === item.category &&
        isAvailable(other) &&
        Math.abs(other.warmth - band) < Math.abs(item.warmth - band),
    );
  if (mismatch.items.some(hasCloserItem)) return null;

  const adjective = mismatch.direction === 'light' ? 'warmer' : 'lighter';
  const nouns = uniq(mismatch.items.map((item) => CATEGORY_LABELS[item.category].plural));
  const nounList = formatList(nouns, 'or').toLowerCase();
  return `This is the closest match: you have no ${adjective} ${nounList} available.`;
}

/** Explains any set of items. Call it again after the user swaps a piece or adds a layer. */
export function describeOutfit(
  items: readonly Item[],
  options: RecommendationOptions,
): Recommendation {
  const { conditions, unit = 'C' } = options;
  const layer = findOptionalOuterwear(items, options);
  // The offer of a layer already tells the user about the rain.
  const noteConditions = { ...conditions, isRainLikely: conditions.isRainLikely && !layer };
  return {
    itemIds: items.map((item) => item.id),
    reason: buildReason(items, options),
    note: describeShortage(items, options) ?? getWeatherWarning(items, noteConditions, unit),
    optionalOuterwearId: layer?.item.id ?? null,
    optionalOuterwearReason: layer?.reason ?? null,
  };
}
