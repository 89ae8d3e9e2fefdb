import { RADIANS_PER_DEGREE, type Position } from '@sumbi/models/geo';
import type { MapRegion } from '@sumbi/models/map';
import { geoMercator, type GeoProjection } from 'd3-geo';
import { clamp } from 'es-toolkit';

export interface Size {
  width: number;
  height: number;
}

/** A Mercator view. `scale` is in pixels per radian of longitude. */
export interface Camera extends Position {
  scale: number;
}

const MAX_LATITUDE = 80;
const MAX_SCALE = 2e7;

function limitCamera({ lat, lon, scale }: Camera, size: Size): Camera {
  const minScale = Math.max(size.width, size.height) / (2 * Math.PI);
  return {
    lat: clamp(lat, -MAX_LATITUDE, MAX_LATITUDE),
    lon,
    scale: clamp(scale, minScale, MAX_SCALE),
  };
}

export function createProjection(
  camera: Camera,
  { width, height }: Size,
): GeoProjection {
  return geoMercator()
    .rotate([-camera.lon, 0])
    .center([0, camera.lat])
    .scale(camera.scale)
    .translate([width / 2, height / 2])
    .clipExtent([
      [-2, -2],
      [width + 2, height + 2],
    ]);
}

export function getPositionAt(
  camera: Camera,
  size: Size,
  x: number,
  y: number,
): Position {
  const [lon, lat] = createProjection(camera, size).invert!([x, y])!;
  return { lat, lon };
}

/** Returns the closest view that contains `region`, as the native maps do. */
export function fitRegion(region: MapRegion, size: Size): Camera {
  const latitudeStretch = 1 / Math.cos(region.lat * RADIANS_PER_DEGREE);
  const pixelsPerDegree = Math.min(
    size.width / region.lonDelta,
    size.height / (region.latDelta * latitudeStretch),
  );
  return limitCamera(
    { ...region, scale: pixelsPerDegree / RADIANS_PER_DEGREE },
    size,
  );
}

export function getVisibleRegion(camera: Camera, size: Size): MapRegion {
  return {
    lat: camera.lat,
    lon: camera.lon,
    latDelta:
      getPositionAt(camera, size, 0, 0).lat -
      getPositionAt(camera, size, 0, size.height).lat,
    lonDelta: size.width / camera.scale / RADIANS_PER_DEGREE,
  };
}

export function panCamera(
  camera: Camera,
  size: Size,
  deltaX: number,
  deltaY: number,
): Camera {
  return limitCamera(
    {
      ...camera,
      ...getPositionAt(
        camera,
        size,
        size.width / 2 - deltaX,
        size.height / 2 - deltaY,
      ),
    },
    size,
  );
}

/** Keeps the position under the point (`x`, `y`) fixed. */
export function zoomCamera(
  camera: Camera,
  size: Size,
  factor: number,
  x: number,
  y: number,
): Camera {
  const centeredOnPoint = limitCamera(
    { ...getPositionAt(camera, size, x, y), scale: camera.scale * factor },
    size,
  );
  return panCamera(
    centeredOnPoint,
    size,
    x - size.width / 2,
    y - size.height / 2,
  );
}
