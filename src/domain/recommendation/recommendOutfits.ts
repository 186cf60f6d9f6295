import { buildCandidatePools } from './candidatePools';
import { describeOutfit } from './describeOutfit';
import { selectOutfit } from './selectOutfit';
import type { Recommendation, RecommendationOptions } from './types';

export const RECOMMENDATION_COUNT = 3;

/**
 * Returns up to three distinct outfits, best first. The same options give the same outfits, and
 * the weather affects the items only through its band and the likelihood of rain. If the result is
 * empty, `findClosetGap` says why.
 */
export function recommendOutfits(options: RecommendationOptions): Recommendation[] {
  const { excludedOutfits = [] } = options;
  const pools = buildCandidatePools(options);
  const recommendations: Recommendation[] = [];

  while (recommendations.length < RECOMMENDATION_COUNT) {
    const selectedOutfits = recommendations.map(({ itemIds }) => itemIds);
    // When every outfit has been shown, those shown last are the last to repeat.
    const outfitItems =
      selectOutfit(pools, selectedOutfits, excludedOutfits) ??
      selectOutfit(pools, selectedOutfits, excludedOutfits.slice(-RECOMMENDATION_COUNT)) ??
      selectOutfit(pools, selectedOutfits, []);
    if (!outfitItems) break;
    recommendations.push(describeOutfit(outfitItems, options));
  }
  return recommendations;
}
