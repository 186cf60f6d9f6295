import type { Item, Weather } from '../api/generated';
import { getCurrentConditions } from '../domain/conditions';
import type { RecommendationOptions } from '../domain/recommendation';
import { buildWeather } from './builders';

/** Returns options for 10 March 2027, by default at a dry 15 °C. */
export function buildRecommendationOptions(
  items: readonly Item[],
  weather: Partial<Weather> = {},
  overrides: Partial<RecommendationOptions> = {},
): RecommendationOptions {
  const conditions = getCurrentConditions(buildWeather(weather));
  return { items, conditions, date: '2027-03-10', ...overrides };
}
