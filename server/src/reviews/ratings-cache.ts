import { computeRating } from '@sumbi/models/reviews';
import type { Pool } from 'pg';
import { coalesceCalls } from '../coalesce-calls';
import { prepareJson, type PreparedJson } from '../http/prepared-json';
import { listRatedSpots } from './queries';

/** Keeps the response of `/v1/ratings` in memory and validates it against the database on every read. */
export function createRatingsCache(pool: Pool) {
  let checksum: string | undefined;
  let response: PreparedJson;

  const getResponse = coalesceCalls(async () => {
    const changedList = await listRatedSpots(pool, checksum);
    if (changedList) {
      const items = changedList.spots.map(({ spotId, starCounts }) => ({
        spotId,
        ...computeRating(starCounts),
      }));
      response = await prepareJson({ items });
      checksum = changedList.checksum;
    }
    return response;
  });

  return { getResponse };
}
