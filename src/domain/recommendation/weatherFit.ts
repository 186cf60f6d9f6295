import type { Item, TemperatureUnit } from '../../api/generated';
import { getWeatherBand, isOuterwearNeeded, type Conditions } from '../conditions';
import { formatTemperature } from '../units';
import { describeWeatherCode } from '../weatherCodes';
import { getWarmthGap } from './suitability';

export type WarmthMismatch = { direction: 'light' | 'warm'; items: Item[] };

/** Returns the items that make the outfit too light or too warm, or null if there are none. */
export function findWarmthMismatch(items: readonly Item[], feelsC: number): WarmthMismatch | null {
  const band = getWeatherBand(feelsC);
  const hasWarmOuterwear = items.some(
    (item) => item.category === 'outerwear' && item.warmth >= band - 1,
  );
  const isMismatch = (item: Item): boolean => {
    const gap = getWarmthGap(item, band);
    switch (item.category) {
      case 'bag':
      case 'accessory':
        return false;
      case 'shoes':
        return gap > 1;
      case 'outerwear':
        // On a mild day the layer is optional, so only a heavy one is a problem.
        return gap > (isOuterwearNeeded(feelsC) ? 0 : 1);
      default:
        // A warm coat makes up for one step, as it does for jeans in winter.
        return gap > (hasWarmOuterwear && item.warmth < band ? 1 : 0);
    }
  };
  const mismatchedItems = items.filter(isMismatch);
  const lightItems = mismatchedItems.filter((item) => item.warmth < band);
  if (lightItems.length > 0) return { direction: 'light', items: lightItems };
  return mismatchedItems.length > 0 ? { direction: 'warm', items: mismatchedItems } : null;
}

export function isOuterwearMissing(items: readonly Item[], feelsC: number): boolean {
  return isOuterwearNeeded(feelsC) && !items.some((item) => item.category === 'outerwear');
}

export function listWaterproofItems(items: readonly Item[]): Item[] {
  return items.filter(
    (item) => item.waterproof && (item.category === 'outerwear' || item.category === 'shoes'),
  );
}

export function describePrecipitation({ code }: Conditions): string {
  return describeWeatherCode(code).kind === 'snow' ? 'Snow is likely' : 'Rain is likely';
}

/** Returns a note for the user if the outfit, such as a planned one, does not suit the weather. */
export function getWeatherWarning(
  items: readonly Item[],
  conditions: Conditions,
  unit: TemperatureUnit,
): string | null {
  const temperature = formatTemperature(conditions.feelsC, unit);
  if (isOuterwearMissing(items, conditions.feelsC)) {
    return `It feels like ${temperature}, so you’ll want a coat or jacket.`;
  }
  const mismatch = findWarmthMismatch(items, conditions.feelsC);
  if (mismatch) return `This may be too ${mismatch.direction} for ${temperature}.`;
  if (conditions.isRainLikely && listWaterproofItems(items).length === 0) {
    return `${describePrecipitation(conditions)} and nothing here is waterproof.`;
  }
  return null;
}
