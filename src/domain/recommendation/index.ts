export { findClosetGap, type ClosetGap } from './closetGap';
export { describeOutfit } from './describeOutfit';
export { rankAlternatives } from './rankAlternatives';
export { recommendOutfits } from './recommendOutfits';
export { selectUnwornItem } from './selectUnwornItem';
export { isAvailable } from './suitability';
export type { Recommendation, RecommendationOptions } from './types';
export { getWeatherWarning } from './weatherFit';
