import { expect, test } from 'vitest';
import {
  getResultsRegion,
  getSurroundingRegion,
  hasPanned,
  WORLD_REGION,
} from '.';

test('results on both sides of 180° share a narrow region', () => {
  const region = getResultsRegion([
    { lat: -16.8, lon: 179.95 },
    { lat: -16.8, lon: -179.95 },
  ]);

  expect(region).toMatchObject({ lon: expect.closeTo(-180), lonDelta: 0.3 });
});

test('a single result is shown with its surroundings', () => {
  expect(getResultsRegion([{ lat: 33, lon: 126 }])).toEqual({
    lat: 33,
    lon: 126,
    latDelta: 0.15,
    lonDelta: 0.3,
  });
});

test('results all over the world show those around the first', () => {
  const region = getResultsRegion([
    { lat: -8, lon: 115 },
    { lat: 20, lon: -156 },
    { lat: 20, lon: -87 },
    { lat: -8, lon: 119 },
    { lat: -24, lon: 35 },
  ]);

  expect(region).toMatchObject({ lat: -8, lon: 117 });
});

test('no results give no region', () => {
  expect(getResultsRegion([])).toBeNull();
});

test('the region around an inland user reaches the nearest spots', () => {
  const region = getSurroundingRegion({ lat: 0, lon: 20 }, [
    { lat: 5, lon: 20 },
  ]);

  expect(region).toMatchObject({
    lat: 0,
    lon: 20,
    latDelta: expect.closeTo(14),
  });
});

test('a map that only fitted its region to the screen has not panned', () => {
  const fittedRegion = { ...WORLD_REGION, lat: 0, lonDelta: 95 };

  expect(hasPanned(WORLD_REGION, fittedRegion)).toBe(false);
});

test('a map that moved west has panned', () => {
  expect(hasPanned(WORLD_REGION, { ...WORLD_REGION, lon: 90 })).toBe(true);
});
