import { reviewReportSchema } from '@sumbi/models/reviews';
import { Router } from 'express';
import { z } from 'zod';
import { ApiError, parseInput } from '../http/api-error';
import { sendPreparedJson } from '../http/prepared-json';
import {
  runOwnerWrite,
  type RecordsDependencies,
} from '../records/write-transaction';
import { saveReport } from './queries';
import { createRatingsCache } from './ratings-cache';
import { createReviewPageCache, cursorSchema } from './review-pages';

const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });
const reportPathSchema = z.object({ reviewId: z.uuid() });

/** An author writes a review as a record: see `WRITE_HOOKS`. */
export function createReviewsRouter(dependencies: RecordsDependencies): Router {
  const { pool, catalogCache } = dependencies;
  const ratingsCache = createRatingsCache(pool);
  const pageCache = createReviewPageCache(pool);
  const router = Router();

  router.get('/v1/ratings', async (request, response) => {
    sendPreparedJson(request, response, await ratingsCache.getResponse());
  });

  router.get('/v1/spots/:spotId/reviews', async (request, response) => {
    const { id: spotId } = await catalogCache.getSpot(request.params.spotId);
    const { cursor } = parseInput(pageQuerySchema, request.query);
    sendPreparedJson(
      request,
      response,
      await pageCache.getResponse(spotId, cursor),
    );
  });

  router.post('/v1/reviews/:reviewId/reports', async (request, response) => {
    await runOwnerWrite(
      dependencies,
      request,
      async ({ database, ownerId, now }) => {
        const { reviewId } = parseInput(reportPathSchema, request.params);
        const { reason } = parseInput(reviewReportSchema, request.body ?? {});
        const report = { reviewId, reporterId: ownerId, reason };
        if (!(await saveReport(database, report, now))) {
          throw new ApiError('notFound', `No review has id "${reviewId}".`);
        }
      },
    );
    response.status(204).end();
  });

  return router;
}
