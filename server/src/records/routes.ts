import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../http/api-error';
import { createHandlerFactory } from './handlers';
import { getChangePage } from './queries';
import { getOwnerScope, type RecordsDependencies } from './write-transaction';

const changesQuerySchema = z.object({
  sinceRevision: z.coerce.number().pipe(z.int32().min(0)).default(0),
});

export function createRecordsRouter(dependencies: RecordsDependencies): Router {
  const {
    createGetHandler,
    createPostHandler,
    createMediaPostHandler,
    createPutHandler,
    createPatchHandler,
    createDeleteHandler,
    createBatchPostHandler,
    createBatchDeleteHandler,
  } = createHandlerFactory(dependencies);
  const router = Router();

  router.get('/v1/changes', async (request, response) => {
    const scope = await getOwnerScope(dependencies, request);
    const { sinceRevision } = parseInput(changesQuerySchema, request.query);
    response.json(await getChangePage(scope, sinceRevision));
  });

  router.get('/v1/profile', createGetHandler('profile'));
  router.patch('/v1/profile', createPatchHandler('profile'));

  for (const [path, type] of [
    ['/v1/dive-logs', 'diveLog'],
    ['/v1/my-spots', 'mySpot'],
  ] as const) {
    router.post(path, createPostHandler(type));
    router.post(`${path}/batch`, createBatchPostHandler(type));
    router.post(`${path}/batch-deletions`, createBatchDeleteHandler(type));
    router.get(`${path}/:id`, createGetHandler(type));
    router.patch(`${path}/:id`, createPatchHandler(type));
    router.delete(`${path}/:id`, createDeleteHandler(type));
  }

  for (const [path, type] of [
    ['/v1/favorites/:id', 'favorite'],
    ['/v1/collection/:id', 'seenSpecies'],
    ['/v1/spots/:id/review', 'review'],
  ] as const) {
    router.put(path, createPutHandler(type));
    router.delete(path, createDeleteHandler(type));
  }

  router.put(
    '/v1/achievement-unlocks/:id',
    createPutHandler('achievementUnlock'),
  );

  router.post('/v1/media', createMediaPostHandler());
  router.delete('/v1/media/:id', createDeleteHandler('mediaItem'));

  return router;
}
