import { expect, test } from 'vitest';
import { getDistanceKm, getHemisphere } from '.';

test('measures the short way across the antimeridian', () => {
  expect(
    getDistanceKm({ lat: -16.8, lon: 179.95 }, { lat: -16.8, lon: -179.95 }),
  ).toBeCloseTo(10.6, 1);
});

test('measures half the circumference between antipodes', () => {
  expect(
    getDistanceKm({ lat: 33, lon: 126 }, { lat: -33, lon: -54 }),
  ).toBeCloseTo(20015, 0);
});

test('assigns the equator to the northern hemisphere', () => {
  expect(getHemisphere(0)).toBe('north');
});
