import { expect, test } from '@jest/globals';
import {
  convertFromBoundingBox,
  convertFromNativeRegion,
  convertToNativeRegion,
} from './map-region';

test.each([
  [20, 20],
  [-340, 20],
  [0, 360],
  [360, 360],
  [410, 360],
])(
  'a native longitude span of %i° becomes %i°',
  (longitudeDelta, expectedLonDelta) => {
    const region = convertFromNativeRegion({
      latitude: -17,
      longitude: 179,
      latitudeDelta: 30,
      longitudeDelta,
    });
    expect(region).toEqual({
      lat: -17,
      lon: 179,
      latDelta: 30,
      lonDelta: expectedLonDelta,
    });
  },
);

test.each([-165, 195])(
  'a bounding box from 175° to %i° is centred east of the antimeridian',
  eastLon => {
    const region = convertFromBoundingBox({
      southWest: { latitude: -22, longitude: 175 },
      northEast: { latitude: -12, longitude: eastLon },
    });
    expect(region).toEqual({ lat: -17, lon: -175, latDelta: 10, lonDelta: 20 });
  },
);

test('the whole world is narrowed to a span that both maps accept', () => {
  expect(
    convertToNativeRegion({ lat: 0, lon: 120, latDelta: 200, lonDelta: 360 }),
  ).toEqual({
    latitude: 0,
    longitude: 120,
    latitudeDelta: 170,
    longitudeDelta: 359,
  });
});
