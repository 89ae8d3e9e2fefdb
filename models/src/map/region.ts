import { clamp, maxBy } from 'es-toolkit';
import { getDistanceKm, type Position } from '../geo';

/** The centre and the extent of a viewport, in degrees. `lonDelta` is in (0, 360]. */
export interface MapRegion extends Position {
  latDelta: number;
  lonDelta: number;
}

/** Centred on the Indo-Pacific, which has the most spots, because a phone shows only part of it. */
export const WORLD_REGION: MapRegion = {
  lat: 12,
  lon: 115,
  latDelta: 110,
  lonDelta: 120,
};

const KM_PER_DEGREE = 111.2;
/** Shows one spot with its coastline. */
const LOCAL_SPAN_DEG = 0.3;
/** About the most that the native maps show in portrait. */
const MAX_VISIBLE_LON_DELTA = 100;
const CONTINENT_RADIUS_KM = 3000;
const SURROUNDING_SPOT_COUNT = 5;

// Margins for the markers and, vertically, for the controls that float over the map.
const LON_PADDING_FACTOR = 1.4;
const LAT_PADDING_FACTOR = 2.2;

/** Returns the equivalent longitude in [-180, 180). */
function wrapLongitude(lon: number): number {
  return ((lon + 540) % 360) - 180;
}

/** Returns a region around `center` that is `latDelta` high and equally wide on the ground. */
export function createRegionAround(
  { lat, lon }: Position,
  latDelta: number,
): MapRegion {
  const lonDelta = latDelta / Math.cos((lat * Math.PI) / 180);
  return { lat, lon, latDelta, lonDelta: Math.min(lonDelta, 360) };
}

/** The shortest arc that contains all longitudes is the complement of the widest gap between them. */
function getLongitudeArc(positions: readonly Position[]) {
  const longitudes = positions.map(({ lon }) => lon).sort((a, b) => a - b);
  const gaps = longitudes.map((lon, index) => ({
    endLon: lon,
    span: lon - (longitudes[index - 1] ?? longitudes.at(-1)! - 360),
  }));
  const widestGap = maxBy(gaps, gap => gap.span)!;
  return { west: widestGap.endLon, lonSpan: 360 - widestGap.span };
}

/** Returns a region that shows all of `positions`, which must not be empty, also across 180°. */
export function getBoundingRegion(
  positions: readonly Position[],
  minLonDelta: number,
): MapRegion {
  const latitudes = positions.map(({ lat }) => lat);
  const south = Math.min(...latitudes);
  const latSpan = Math.max(...latitudes) - south;
  const { west, lonSpan } = getLongitudeArc(positions);
  return {
    lat: south + latSpan / 2,
    lon: wrapLongitude(west + lonSpan / 2),
    latDelta: clamp(latSpan * LAT_PADDING_FACTOR, minLonDelta / 2, 180),
    lonDelta: clamp(lonSpan * LON_PADDING_FACTOR, minLonDelta, 360),
  };
}

/** Shows all of `results`, or those around the first if they do not fit. Null if there is none. */
export function getResultsRegion(
  results: readonly Position[],
): MapRegion | null {
  const [firstResult] = results;
  if (!firstResult) {
    return null;
  }
  const region = getBoundingRegion(results, LOCAL_SPAN_DEG);
  if (region.lonDelta <= MAX_VISIBLE_LON_DELTA) {
    return region;
  }
  return getBoundingRegion(
    results.filter(
      result => getDistanceKm(firstResult, result) <= CONTINENT_RADIUS_KM,
    ),
    LOCAL_SPAN_DEG,
  );
}

/** Returns a region centred on `center` that is wide enough to show the nearest of `spots`. */
export function getSurroundingRegion(
  center: Position,
  spots: readonly Position[],
): MapRegion {
  const nearestDistancesKm = spots
    .map(spot => getDistanceKm(center, spot))
    .sort((a, b) => a - b)
    .slice(0, SURROUNDING_SPOT_COUNT);
  const radiusKm = Math.min(
    nearestDistancesKm.at(-1) ?? 0,
    CONTINENT_RADIUS_KM,
  );
  const spanDeg = (2 * radiusKm * LON_PADDING_FACTOR) / KM_PER_DEGREE;
  return createRegionAround(center, Math.max(spanDeg, LOCAL_SPAN_DEG));
}

/** Compares longitudes only, because a map adjusts the latitude and extent of the region it is given. */
export function hasPanned(from: MapRegion, to: MapRegion): boolean {
  return Math.abs(wrapLongitude(to.lon - from.lon)) > to.lonDelta / 100;
}
