import { clamp } from 'es-toolkit';
import Supercluster from 'supercluster';
import type { Position } from '../geo';
import { getBoundingRegion, type MapRegion } from './region';

/** Custom markers are expensive on the native maps. One more marks the user's position. */
const MAX_FEATURE_COUNT = 99;

const TILE_SIZE_PX = 256;
const CLUSTER_RADIUS_PX = 42;
/** Points that still cluster at this zoom, within about 400 m, are listed rather than separated. */
const MAX_ZOOM = 14;
/** Narrow enough to reach `MAX_ZOOM` on any phone. */
const MIN_EXPANSION_LON_DELTA = 0.02;
/** Includes a quarter of the viewport beyond each edge, so a short pan reveals mounted markers. */
const QUERY_RADIUS_FACTOR = 0.75;

export interface Cluster<Point> extends Position {
  clusterId: number;
  points: Point[];
}

export interface MapFeatures<Point> {
  points: Point[];
  clusters: Cluster<Point>[];
}

export type ClusterExpansion<Point> =
  | { type: 'zoom'; region: MapRegion }
  | { type: 'list'; points: Point[] };

export interface ClusterIndex<Point> {
  getFeatures(region: MapRegion, viewportWidthPx: number): MapFeatures<Point>;
  expandCluster(cluster: Cluster<Point>): ClusterExpansion<Point>;
}

function getZoom(region: MapRegion, viewportWidthPx: number): number {
  const worldWidthPx = (viewportWidthPx * 360) / region.lonDelta;
  return clamp(Math.floor(Math.log2(worldWidthPx / TILE_SIZE_PX)), 0, MAX_ZOOM);
}

function getQueryBounds(region: MapRegion): [number, number, number, number] {
  const latRadius = region.latDelta * QUERY_RADIUS_FACTOR;
  const lonRadius = region.lonDelta * QUERY_RADIUS_FACTOR;
  return [
    region.lon - lonRadius,
    region.lat - latRadius,
    region.lon + lonRadius,
    region.lat + latRadius,
  ];
}

/** Takes several frames for thousands of points, so do not call it on each keystroke. */
export function createClusterIndex<Point extends Position>(
  points: readonly Point[],
): ClusterIndex<Point> {
  const supercluster = new Supercluster<{ point: Point }, { points: Point[] }>({
    extent: TILE_SIZE_PX,
    radius: CLUSTER_RADIUS_PX,
    maxZoom: MAX_ZOOM,
    map: ({ point }) => ({ points: [point] }),
    reduce(cluster, member) {
      cluster.points = cluster.points.concat(member.points);
    },
  }).load(
    points.map(point => ({
      type: 'Feature',
      properties: { point },
      geometry: { type: 'Point', coordinates: [point.lon, point.lat] },
    })),
  );

  function queryFeatures(region: MapRegion, zoom: number) {
    const features = supercluster.getClusters(getQueryBounds(region), zoom);
    if (features.length > MAX_FEATURE_COUNT && zoom > 0) {
      return queryFeatures(region, zoom - 1);
    }
    return features;
  }

  return {
    getFeatures(region, viewportWidthPx) {
      const features: MapFeatures<Point> = { points: [], clusters: [] };
      const zoom = getZoom(region, viewportWidthPx);
      for (const { properties, geometry } of queryFeatures(region, zoom)) {
        if ('point' in properties) {
          features.points.push(properties.point);
        } else {
          features.clusters.push({
            clusterId: properties.cluster_id,
            points: properties.points,
            lon: geometry.coordinates[0]!,
            lat: geometry.coordinates[1]!,
          });
        }
      }
      return features;
    },

    expandCluster({ clusterId, points: members }) {
      if (supercluster.getClusterExpansionZoom(clusterId) > MAX_ZOOM) {
        return { type: 'list', points: members };
      }
      return {
        type: 'zoom',
        region: getBoundingRegion(members, MIN_EXPANSION_LON_DELTA),
      };
    },
  };
}
