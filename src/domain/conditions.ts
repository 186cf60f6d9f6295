import type { Weather } from '../api/generated';
import type { LocalDate } from './dates';
import { estimateDaytimeTemperature, getRemainingHours } from './weatherCache';
import { isPrecipitationCode } from './weatherCodes';

/** The weather to dress for. */
export type Conditions = {
  feelsC: number;
  /** The lowest feels-like temperature in the rest of the day. */
  lowestFeelsC: number;
  isRainLikely: boolean;
  /** WMO weather code. */
  code: number;
};

const MIN_RAIN_PROBABILITY = 50;
const MIN_OUTERWEAR_BAND = 4;

/** Returns the target warmth, from 1 (hot) to 5 (cold). */
export function getWeatherBand(feelsC: number): number {
  const degrees = Math.round(feelsC);
  if (degrees <= 4) return 5;
  if (degrees <= 11) return 4;
  if (degrees <= 19) return 3;
  return degrees <= 26 ? 2 : 1;
}

export function isOuterwearNeeded(feelsC: number): boolean {
  return getWeatherBand(feelsC) >= MIN_OUTERWEAR_BAND;
}

export function isRainLikely({
  precip_prob,
  code,
}: Pick<Weather, 'precip_prob' | 'code'>): boolean {
  return precip_prob === null ? isPrecipitationCode(code) : precip_prob >= MIN_RAIN_PROBABILITY;
}

/** Pass a cached record through `projectWeather` first, so that `weather` describes the present. */
export function getCurrentConditions(weather: Weather): Conditions {
  const laterHours = getRemainingHours(weather.hourly_forecast).slice(1);
  return {
    feelsC: weather.feels_c,
    lowestFeelsC: Math.min(weather.feels_c, ...laterHours.map((hour) => hour.feels_c)),
    isRainLikely: isRainLikely(weather),
    code: weather.code,
  };
}

/** Returns the daytime conditions on `date`, or null if the daily forecast does not reach it. */
export function getForecastConditions(weather: Weather, date: LocalDate): Conditions | null {
  const day = weather.daily_forecast.find((entry) => entry.date === date);
  if (!day) return null;
  const feelsC = estimateDaytimeTemperature(day.feels_min_c, day.feels_max_c);
  return {
    feelsC,
    // Mornings and evenings lie between the overnight low and the daytime temperature.
    lowestFeelsC: (day.feels_min_c + feelsC) / 2,
    isRainLikely: isRainLikely(day),
    code: day.code,
  };
}
