import { expect, it } from 'vitest';
import { suggestSuit } from './suit';

it.each([
  [29, 'shorty'],
  [26, 'wetsuit3mm'],
  [23, 'wetsuit5mm'],
  [15, 'wetsuit7mm'],
  [0, 'drysuit'],
])('suggests for %d °C water a %s', (waterTempC, expectedSuit) => {
  expect(suggestSuit(waterTempC)).toBe(expectedSuit);
});
