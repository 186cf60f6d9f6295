import type { ReactElement } from 'react';

import { describeWeatherCode, type WeatherKind } from '../../domain/weatherCodes';
import { Icon, type IconName } from '../common/Icon';

const DAY_ICONS: Record<WeatherKind, IconName> = {
  clear: 'weather-sunny',
  partlyCloudy: 'weather-partly-cloudy',
  cloudy: 'weather-cloudy',
  fog: 'weather-fog',
  drizzle: 'weather-rainy',
  rain: 'weather-pouring',
  snow: 'weather-snowy',
  thunderstorm: 'weather-lightning-rainy',
};

const NIGHT_ICONS: Record<WeatherKind, IconName> = {
  ...DAY_ICONS,
  clear: 'weather-night',
  partlyCloudy: 'weather-night-partly-cloudy',
};

type Props = { code: number; size: number; isDay?: boolean };

export function WeatherIcon({ code, size, isDay = true }: Props): ReactElement {
  const icons = isDay ? DAY_ICONS : NIGHT_ICONS;
  return <Icon name={icons[describeWeatherCode(code).kind]} size={size} color="accentText" />;
}
