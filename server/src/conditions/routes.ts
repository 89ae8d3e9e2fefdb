import { Router } from 'express';
import { sendPreparedJson } from '../http/prepared-json';
import {
  createResponseCache,
  type ResponseCacheDependencies,
} from './response-cache';

export function createConditionsRouter(
  dependencies: ResponseCacheDependencies,
): Router {
  const { getListResponse, getSpotResponse } =
    createResponseCache(dependencies);
  const router = Router();

  router.get('/v1/conditions', async (request, response) => {
    sendPreparedJson(request, response, await getListResponse());
  });

  router.get('/v1/spots/:spotId/conditions', async (request, response) => {
    const { spotId } = request.params;
    sendPreparedJson(request, response, await getSpotResponse(spotId));
  });

  return router;
}
