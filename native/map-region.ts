import type { MapRegion } from '@sumbi/models/map';
import type { BoundingBox, Region } from 'react-native-maps';

/** MapKit throws for a span that exceeds the globe. */
const MAX_LAT_DELTA = 170;
/** At 360°, both edges have the same longitude, which Google Maps reads as a width of zero. */
const MAX_LON_DELTA = 359;

export function convertToNativeRegion(region: MapRegion): Region {
  return {
    latitude: region.lat,
    longitude: region.lon,
    latitudeDelta: Math.min(region.latDelta, MAX_LAT_DELTA),
    longitudeDelta: Math.min(region.lonDelta, MAX_LON_DELTA),
  };
}

/** Android subtracts the western longitude from the eastern, which is negative across 180°. */
function normalizeLonDelta(lonDelta: number): number {
  return lonDelta > 0 ? Math.min(lonDelta, 360) : lonDelta + 360;
}

export function convertFromNativeRegion(region: Region): MapRegion {
  return {
    lat: region.latitude,
    lon: region.longitude,
    latDelta: region.latitudeDelta,
    lonDelta: normalizeLonDelta(region.longitudeDelta),
  };
}

export function convertFromBoundingBox({
  northEast,
  southWest,
}: BoundingBox): MapRegion {
  const lonDelta = normalizeLonDelta(northEast.longitude - southWest.longitude);
  const lon = southWest.longitude + lonDelta / 2;
  return {
    lat: (northEast.latitude + southWest.latitude) / 2,
    lon: lon > 180 ? lon - 360 : lon,
    latDelta: northEast.latitude - southWest.latitude,
    lonDelta,
  };
}
