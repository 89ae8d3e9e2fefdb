import type { WeatherType } from '@sumbi/models/conditions';
import type { IconName } from '../common';

const DAY_ICONS: Record<WeatherType, IconName> = {
  clear: 'weather-sunny',
  partlyCloudy: 'weather-partly-cloudy',
  overcast: 'weather-cloudy',
  fog: 'weather-fog',
  drizzle: 'weather-rainy',
  rain: 'weather-pouring',
  showers: 'weather-rainy',
  snow: 'weather-snowy',
  thunderstorm: 'weather-lightning-rainy',
};

const NIGHT_ICONS: Record<WeatherType, IconName> = {
  ...DAY_ICONS,
  clear: 'weather-night',
  partlyCloudy: 'weather-night-partly-cloudy',
};

export function getWeatherIcon(
  weather: WeatherType,
  isDaylight = true,
): IconName {
  return (isDaylight ? DAY_ICONS : NIGHT_ICONS)[weather];
}
