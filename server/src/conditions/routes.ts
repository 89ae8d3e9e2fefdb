import { Router } from 'express';
import { sendPreparedJson } from '../http/prepared-json';
import {
  createResponseCache,
  type ResponseCacheDependencies,
} from './response-cache';
import { isCacheFresh } from './service';

export function createConditionsRouter(
  dependencies: ResponseCacheDependencies,
): Router {
  const { clock, catalogCache, conditionsService } = dependencies;
  const { getListResponse, getSpotResponse } =
    createResponseCache(dependencies);
  const router = Router();

  router.get('/v1/conditions', async (request, response) => {
    sendPreparedJson(request, response, await getListResponse());
  });

  router.get('/v1/spots/:spotId/conditions', async (request, response) => {
    const spot = await catalogCache.getSpot(request.params.spotId);
    let [state] = await conditionsService.listCacheStates([spot]);
    if (!isCacheFresh(state, clock.now())) {
      await conditionsService.refreshSite(spot);
      [state] = await conditionsService.listCacheStates([spot]);
    }
    sendPreparedJson(request, response, await getSpotResponse(spot, state));
  });

  return router;
}
