import type { Item } from '../../api/generated';
import { rankItems } from './ranking';
import { isAvailable } from './suitability';
import type { RecommendationOptions } from './types';

/** Returns every available item that can replace `item` in the outfit, best first. */
export function rankAlternatives(
  item: Item,
  outfitItemIds: readonly string[],
  options: RecommendationOptions,
): Item[] {
  const alternatives = options.items.filter(
    (other) =>
      other.category === item.category && isAvailable(other) && !outfitItemIds.includes(other.id),
  );
  return rankItems(alternatives, options).map((candidate) => candidate.item);
}
