import type { TemperatureUnit } from '../api/generated';

const KILOMETRES_PER_MILE = 1.609344;

/** Formats as "36°". */
export function formatTemperature(celsius: number, unit: TemperatureUnit): string {
  return `${Math.round(unit === 'F' ? celsius * 1.8 + 32 : celsius)}°`;
}

/** Formats as "36 °F". */
export function formatTemperatureWithUnit(celsius: number, unit: TemperatureUnit): string {
  return formatTemperature(celsius, unit).replace('°', ` °${unit}`);
}

/** Formats as "12 km/h", or as "7 mph" for users of Fahrenheit. */
export function formatWindSpeed(speedKmh: number, unit: TemperatureUnit): string {
  return unit === 'F'
    ? `${Math.round(speedKmh / KILOMETRES_PER_MILE)} mph`
    : `${Math.round(speedKmh)} km/h`;
}
