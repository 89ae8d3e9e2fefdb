import {
  computeRating,
  reviewReportSchema,
  type Review,
  type ReviewPage,
} from '@sumbi/models/reviews';
import { Router } from 'express';
import { z } from 'zod';
import { ApiError, parseInput } from '../http/api-error';
import { sendPreparedJson } from '../http/prepared-json';
import {
  runOwnerWrite,
  type RecordsDependencies,
} from '../records/write-transaction';
import {
  getStarCounts,
  listReviews,
  saveReport,
  type ReviewCursor,
} from './queries';
import { createRatingsCache } from './ratings-cache';

const REVIEW_PAGE_SIZE = 20;

function encodeCursor({ createdAt, id }: Review): string {
  return `${Date.parse(createdAt)}_${id}`;
}

const cursorSchema: z.ZodType<ReviewCursor> = z
  .string()
  .transform(cursor => cursor.split('_'))
  .pipe(z.tuple([z.string().regex(/^\d{1,13}$/), z.uuid()]))
  .transform(([timeMs, id]) => ({ createdAt: new Date(Number(timeMs)), id }));

const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });
const reportPathSchema = z.object({ reviewId: z.uuid() });

/** An author writes a review as a record: see `WRITE_HOOKS`. */
export function createReviewsRouter(dependencies: RecordsDependencies): Router {
  const { pool, catalogCache } = dependencies;
  const ratingsCache = createRatingsCache(pool);
  const router = Router();

  router.get('/v1/ratings', async (request, response) => {
    sendPreparedJson(request, response, await ratingsCache.getResponse());
  });

  router.get('/v1/spots/:spotId/reviews', async (request, response) => {
    const { id: spotId } = await catalogCache.getSpot(request.params.spotId);
    const { cursor } = parseInput(pageQuerySchema, request.query);
    const [reviews, starCounts] = await Promise.all([
      listReviews(pool, { spotId, cursor, limit: REVIEW_PAGE_SIZE + 1 }),
      getStarCounts(pool, spotId),
    ]);
    const items = reviews.slice(0, REVIEW_PAGE_SIZE);
    const lastItem = items.at(-1);
    const page: ReviewPage = {
      items,
      nextCursor:
        lastItem && reviews.length > items.length
          ? encodeCursor(lastItem)
          : undefined,
      starCounts,
      ...computeRating(starCounts),
    };
    response.json(page);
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
