import type { ConditionsSite } from '@sumbi/models/conditions';
import {
  getWeatherCell,
  hasPosition,
  type MySpotConditions,
} from '@sumbi/models/my-spots';
import type { MySpot } from '@sumbi/models/records';
import { Router } from 'express';
import { z } from 'zod';
import { isCacheFresh, type ConditionsService } from '../conditions/service';
import { ApiError, parseInput } from '../http/api-error';
import { createRateLimiter, type RateLimit } from '../rate-limits/rate-limiter';
import { getRecord } from '../records/queries';
import {
  getOwnerScope,
  type RecordsDependencies,
} from '../records/write-transaction';

/** Per user. It counts only the requests that the cache cannot answer. */
const WEATHER_FETCH_LIMIT: RateLimit = {
  name: 'mySpotWeather',
  maxRequestCount: 30,
  windowS: 3600,
};

const pathSchema = z.object({ id: z.uuid() });

/** The site has nothing of the spot but its cell, so the shared cache holds no personal data. */
function createSite(spot: MySpot): ConditionsSite {
  if (!hasPosition(spot)) {
    throw new ApiError(
      'validationFailed',
      `The mySpot "${spot.id}" has no position.`,
      { lat: 'required', lon: 'required' },
    );
  }
  return {
    ...getWeatherCell(spot),
    // A failed fetch logs this id, so it must not reveal the position.
    id: 'my-spot',
    // Far from the coast, the weather source returns no marine values.
    waterType: 'sea',
    // The entry is unknown, so the lower wave threshold of a shore entry applies.
    entryTypes: ['shore'],
    timeZone: null,
    difficulty: null,
  };
}

/** A My Spot is written and read as a record. This router adds its conditions. */
export function createMySpotsRouter(
  dependencies: RecordsDependencies & { conditionsService: ConditionsService },
): Router {
  const { pool, clock, conditionsService } = dependencies;
  const fetchLimiter = createRateLimiter(pool, WEATHER_FETCH_LIMIT);
  const router = Router();

  router.get('/v1/my-spots/:id/conditions', async (request, response) => {
    const scope = await getOwnerScope(dependencies, request);
    const { id } = parseInput(pathSchema, request.params);
    const site = createSite(await getRecord(scope, 'mySpot', id));

    const [state] = await conditionsService.listCacheStates([site]);
    if (!isCacheFresh(state, clock.now())) {
      await fetchLimiter.countRequest(scope.ownerId, response);
      await conditionsService.refreshSite(site);
    }
    const conditions: MySpotConditions = {
      ...(await conditionsService.readConditions(site)),
      spotId: id,
      cellId: getWeatherCell(site).id,
    };
    response.json(conditions);
  });

  return router;
}
