import { expect, it } from 'vitest';
import { getCompassPoint, getWeatherType } from './weather-type';

it.each([
  [null, null],
  [0, 'clear'],
  [48, 'fog'],
  [82, 'showers'],
  [86, 'snow'],
  [99, 'thunderstorm'],
])('maps WMO code %s to %s', (wmoCode, expectedType) => {
  expect(getWeatherType(wmoCode)).toBe(expectedType);
});

it.each([
  [22, 'n'],
  [23, 'ne'],
  [270, 'w'],
  [350, 'n'],
])('maps %d° to compass point %s', (directionDeg, expectedPoint) => {
  expect(getCompassPoint(directionDeg)).toBe(expectedPoint);
});
