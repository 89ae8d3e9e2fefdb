import { expect, it } from 'vitest';
import { getWeatherCell } from '.';

it.each([
  [33.2264, 126.5661, '33.25,126.55'],
  [-8.2749, -115.5926, '-8.25,-115.6'],
  [-0.01, 179.99, '0,180'],
])('rounds %d, %d to the cell %s', (lat, lon, id) => {
  expect(getWeatherCell({ lat, lon }).id).toBe(id);
});
