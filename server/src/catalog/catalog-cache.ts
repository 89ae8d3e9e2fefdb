import type { Spot } from '@sumbi/models/catalog';
import type { Pool } from 'pg';
import { coalesceCalls } from '../coalesce-calls';
import { ApiError } from '../http/api-error';
import { prepareJson, type PreparedJson } from '../http/prepared-json';
import {
  getCatalogVersion,
  listAchievements,
  listSpecies,
  listVisibleSpots,
} from './queries';

export interface CachedCatalog {
  version: string;
  /** Excludes hidden spots. */
  spotsById: Map<string, Spot>;
  responses: Record<'spots' | 'species' | 'achievements', PreparedJson>;
}

/** An in-memory copy of the catalogue, validated against the database's version on every read. */
export interface CatalogCache {
  getCatalog(): Promise<CachedCatalog>;
  /** Throws a 404 if the spot is unknown or hidden. */
  getSpot(spotId: string): Promise<Spot>;
}

async function readCatalog(
  pool: Pool,
  version: string,
): Promise<CachedCatalog> {
  const spots = await listVisibleSpots(pool);
  return {
    version,
    spotsById: new Map(spots.map(spot => [spot.id, spot])),
    responses: {
      spots: await prepareJson({ items: spots }),
      species: await prepareJson({ items: await listSpecies(pool) }),
      achievements: await prepareJson({ items: await listAchievements(pool) }),
    },
  };
}

export function createCatalogCache(pool: Pool): CatalogCache {
  let catalog: CachedCatalog | undefined;

  const getCatalog = coalesceCalls(async () => {
    const version = await getCatalogVersion(pool);
    if (catalog?.version !== version) {
      catalog = await readCatalog(pool, version);
    }
    return catalog;
  });

  async function getSpot(spotId: string): Promise<Spot> {
    const spot = (await getCatalog()).spotsById.get(spotId);
    if (!spot) {
      throw new ApiError('notFound', `No spot has id "${spotId}".`);
    }
    return spot;
  }

  return { getCatalog, getSpot };
}
