export type WeatherKind =
  'clear' | 'partlyCloudy' | 'cloudy' | 'fog' | 'drizzle' | 'rain' | 'snow' | 'thunderstorm';

export type WeatherDescription = { kind: WeatherKind; label: string };

/** Ascending ranges of WMO codes, so that a code which a provider adds later has a description. */
const CODE_RANGES: (WeatherDescription & { maxCode: number })[] = [
  { maxCode: 0, kind: 'clear', label: 'Clear' },
  { maxCode: 1, kind: 'clear', label: 'Mostly clear' },
  { maxCode: 2, kind: 'partlyCloudy', label: 'Partly cloudy' },
  { maxCode: 39, kind: 'cloudy', label: 'Overcast' },
  { maxCode: 49, kind: 'fog', label: 'Fog' },
  { maxCode: 55, kind: 'drizzle', label: 'Drizzle' },
  { maxCode: 57, kind: 'drizzle', label: 'Freezing drizzle' },
  { maxCode: 61, kind: 'rain', label: 'Light rain' },
  { maxCode: 63, kind: 'rain', label: 'Rain' },
  { maxCode: 65, kind: 'rain', label: 'Heavy rain' },
  { maxCode: 69, kind: 'rain', label: 'Freezing rain' },
  { maxCode: 71, kind: 'snow', label: 'Light snow' },
  { maxCode: 73, kind: 'snow', label: 'Snow' },
  { maxCode: 75, kind: 'snow', label: 'Heavy snow' },
  { maxCode: 79, kind: 'snow', label: 'Snow grains' },
  { maxCode: 81, kind: 'rain', label: 'Showers' },
  { maxCode: 84, kind: 'rain', label: 'Heavy showers' },
  { maxCode: 90, kind: 'snow', label: 'Snow showers' },
  { maxCode: 99, kind: 'thunderstorm', label: 'Thunderstorm' },
];

const PRECIPITATION_KINDS: WeatherKind[] = ['drizzle', 'rain', 'snow', 'thunderstorm'];

export function describeWeatherCode(code: number): WeatherDescription {
  const range = CODE_RANGES.find(({ maxCode }) => code <= maxCode);
  return { kind: range?.kind ?? 'cloudy', label: range?.label ?? 'Changeable' };
}

export function isPrecipitationCode(code: number): boolean {
  return PRECIPITATION_KINDS.includes(describeWeatherCode(code).kind);
}
