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
  const factory = createHandlerFactory(dependencies);
  const router = Router();

  router.get('/v1/changes', async (request, response) => {
    const scope = await getOwnerScope(dependencies, request);
    const { sinceRevision } = parseInput(changesQuerySchema, request.query);
    response.json(await getChangePage(scope, sinceRevision));
  });

  router.get('/v1/profile', factory.createGetHandler('profile'));
  router.patch('/v1/profile', factory.createPatchHandler('profile'));

  for (const [path, type] of [
    ['/v1/dive-logs', 'diveLog'],
    ['/v1/my-spots', 'mySpot'],
  ] as const) {
    router.post(path, factory.createPostHandler(type));
    router.post(`${path}/batch`, factory.createBatchPostHandler(type));
    router.post(
      `${path}/batch-deletions`,
      factory.createBatchDeleteHandler(type),
    );
    router.get(`${path}/:id`, factory.createGetHandler(type));
    router.patch(`${path}/:id`, factory.createPatchHandler(type));
    router.delete(`${path}/:id`, factory.createDeleteHandler(type));
  }

  for (const [path, type] of [
    ['/v1/favorites/:id', 'favorite'],
    ['/v1/collection/:id', 'seenSpecies'],
    ['/v1/spots/:id/review', 'review'],
  ] as const) {
    router.put(path, factory.createPutHandler(type));
    router.delete(path, factory.createDeleteHandler(type));
  }

  router.put(
    '/v1/achievement-unlocks/:id',
    factory.createPutHandler('achievementUnlock'),
  );

  router.post('/v1/media', factory.createMediaPostHandler());
  router.delete('/v1/media/:id', factory.createDeleteHandler('mediaItem'));

  return router;
}
