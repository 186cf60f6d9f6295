import type { HourlyForecast, Weather } from '../api/generated';
import { HOUR_MS, MINUTE_MS } from './dates';

export type Coordinates = { lat: number; lon: number };

/** `fetchedAt` is in epoch milliseconds. */
export type CachedWeather = Coordinates & { weather: Weather; fetchedAt: number };

const WEATHER_MAX_AGE_MS = 30 * MINUTE_MS;

const SAME_CITY_RADIUS_KM = 15;
const KILOMETRES_PER_DEGREE = 111.2;
const DAYTIME_START_HOUR = 7;
const DAYTIME_END_HOUR = 20;
const MIN_HOURS_AHEAD = 3;

export function isSameCity(first: Coordinates, second: Coordinates): boolean {
  const longitudeDifference = Math.abs(first.lon - second.lon);
  const eastDegrees =
    Math.min(longitudeDifference, 360 - longitudeDifference) *
    Math.cos((first.lat * Math.PI) / 180);
  const distanceKm = Math.hypot(first.lat - second.lat, eastDegrees) * KILOMETRES_PER_DEGREE;
  return distanceKm <= SAME_CITY_RADIUS_KM;
}

export function isWeatherStale(cached: CachedWeather, location: Coordinates, now: number): boolean {
  // A negative age means that the device clock was set back, so the real age is unknown.
  const ageMs = now - cached.fetchedAt;
  return ageMs < 0 || ageMs > WEATHER_MAX_AGE_MS || !isSameCity(cached, location);
}

// Forecast times are the location's wall clock. Treating them as UTC keeps the device's time zone
// out of the arithmetic.
function addHours(time: string, hourCount: number): string {
  return new Date(Date.parse(`${time}Z`) + hourCount * HOUR_MS).toISOString().slice(0, 16);
}

/** Estimates from a forecast entry's `time` whether the sun is up. */
export function isDaytime(time: string): boolean {
  const hour = Number(time.slice(11, 13));
  return hour >= DAYTIME_START_HOUR && hour < DAYTIME_END_HOUR;
}

/** Returns the entries from the first one until 20:00 that day, and at least three hours ahead. */
export function getRemainingHours(hours: readonly HourlyForecast[]): HourlyForecast[] {
  const startTime = hours[0]?.time;
  if (startTime === undefined) return [];
  const eveningTime = `${startTime.slice(0, 10)}T${DAYTIME_END_HOUR}:00`;
  const minEndTime = addHours(startTime, MIN_HOURS_AHEAD);
  return hours.filter(({ time }) => time <= eveningTime || time <= minEndTime);
}

function getMaxPrecipitationProbability(hours: readonly HourlyForecast[]): number | null {
  const probabilities = hours.flatMap((hour) => hour.precip_prob ?? []);
  return probabilities.length > 0 ? Math.max(...probabilities) : null;
}

/** Estimates a daytime temperature, which lies nearer the day's high than its overnight low. */
export function estimateDaytimeTemperature(low: number, high: number): number {
  return (low + 2 * high) / 3;
}

/**
 * Returns the weather at `now` according to a cached record. Past forecast entries are dropped.
 * Once the record is stale, current values come from its hourly forecast, then from its daily one.
 */
export function projectWeather(
  { weather, fetchedAt }: Pick<CachedWeather, 'weather' | 'fetchedAt'>,
  now: number,
): Weather {
  const firstTime = weather.hourly_forecast[0]?.time;
  if (firstTime === undefined || now <= fetchedAt) return weather;

  const firstHourStart = fetchedAt - new Date(fetchedAt).getMinutes() * MINUTE_MS;
  const time = addHours(firstTime, Math.floor((now - firstHourStart) / HOUR_MS));
  const hours = weather.hourly_forecast.filter((hour) => hour.time >= time);
  const days = weather.daily_forecast.filter((day) => day.date >= time.slice(0, 10));
  const remaining = { ...weather, hourly_forecast: hours, daily_forecast: days };
  const [hour] = hours;
  const [day] = days;
  if (now - fetchedAt <= WEATHER_MAX_AGE_MS || !day) return remaining;

  return {
    ...remaining,
    temp_c: hour?.temp_c ?? estimateDaytimeTemperature(day.min_c, day.max_c),
    feels_c: hour?.feels_c ?? estimateDaytimeTemperature(day.feels_min_c, day.feels_max_c),
    precip_prob: hour ? getMaxPrecipitationProbability(getRemainingHours(hours)) : day.precip_prob,
    code: (hour ?? day).code,
    max_c: day.max_c,
    min_c: day.min_c,
    is_day: time === firstTime ? weather.is_day : isDaytime(time),
  };
}
