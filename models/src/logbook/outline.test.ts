import { expect, test } from 'vitest';
import { getDiveOutline } from './outline';

test('a profile is scaled to the maximum depth and closed at the surface', () => {
  expect(
    getDiveOutline({ depthProfile: '600:10 2400:5', maxDepthM: 20 }),
  ).toEqual([
    { x: 0, y: 0 },
    { x: 0.25, y: 0.5 },
    { x: 1, y: 0.25 },
    { x: 1, y: 0 },
  ]);
});

test('a sample below the logged maximum depth stays inside the outline', () => {
  expect(
    getDiveOutline({ depthProfile: '0:0 60:30 120:0', maxDepthM: 20 }),
  ).toContainEqual({ x: 0.5, y: 1 });
});

test('a profile without a duration gives the schematic', () => {
  expect(getDiveOutline({ depthProfile: '0:0 0:5', maxDepthM: 5 })).toEqual(
    getDiveOutline({ depthProfile: null, maxDepthM: 5 }),
  );
});
