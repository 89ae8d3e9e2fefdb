export const WEATHER_TYPES = [
  'clear',
  'partlyCloudy',
  'overcast',
  'fog',
  'drizzle',
  'rain',
  'showers',
  'snow',
  'thunderstorm',
] as const;
export type WeatherType = (typeof WEATHER_TYPES)[number];

/** Each range of WMO codes ends where the next begins. */
const WMO_CODE_RANGES: { minCode: number; type: WeatherType }[] = [
  { minCode: 0, type: 'clear' },
  { minCode: 2, type: 'partlyCloudy' },
  { minCode: 3, type: 'overcast' },
  { minCode: 45, type: 'fog' },
  { minCode: 51, type: 'drizzle' },
  { minCode: 61, type: 'rain' },
  { minCode: 71, type: 'snow' },
  { minCode: 80, type: 'showers' },
  { minCode: 85, type: 'snow' },
  { minCode: 95, type: 'thunderstorm' },
];

export function getWeatherType(wmoCode: number | null): WeatherType | null {
  if (wmoCode === null) {
    return null;
  }
  return (
    WMO_CODE_RANGES.findLast(({ minCode }) => wmoCode >= minCode)?.type ?? null
  );
}

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export function getCompassPoint(
  directionDeg: number,
): (typeof COMPASS_POINTS)[number] {
  // From 337.5° the index is 8, which is north again.
  return COMPASS_POINTS[Math.round(directionDeg / 45)] ?? 'n';
}
