import {
  computeRating,
  type Review,
  type ReviewPage,
} from '@sumbi/models/reviews';
import type { Pool } from 'pg';
import { z } from 'zod';
import { prepareJson, type PreparedJson } from '../http/prepared-json';
import { readReviewPage, type ReviewCursor } from './queries';

const REVIEW_PAGE_SIZE = 20;

function encodeCursor({ createdAt, id }: Review): string {
  return `${Date.parse(createdAt)}_${id}`;
}

export const cursorSchema: z.ZodType<ReviewCursor> = z
  .string()
  .transform(cursor => cursor.split('_'))
  .pipe(z.tuple([z.string().regex(/^\d{1,13}$/), z.uuid()]))
  .transform(([timeMs, id]) => ({ createdAt: new Date(Number(timeMs)), id }));

/** `reviews` has one more than a page if there is a next page. */
function createPage(reviews: Review[], starCounts: number[]): ReviewPage {
  const items = reviews.slice(0, REVIEW_PAGE_SIZE);
  const lastItem = items.at(-1);
  const hasNextPage = lastItem && reviews.length > items.length;
  return {
    items,
    nextCursor: hasNextPage ? encodeCursor(lastItem) : undefined,
    starCounts,
    ...computeRating(starCounts),
  };
}

/** Keeps each spot's most recently read page in memory and validates it against the database on every read. */
export function createReviewPageCache(pool: Pool) {
  const entriesBySpotId = new Map<
    string,
    { checksum: string; response: PreparedJson }
  >();

  async function getResponse(
    spotId: string,
    cursor: ReviewCursor | undefined,
  ): Promise<PreparedJson> {
    const entry = entriesBySpotId.get(spotId);
    const changedPage = await readReviewPage(pool, {
      spotId,
      cursor,
      limit: REVIEW_PAGE_SIZE + 1,
      knownChecksum: entry?.checksum,
    });
    if (!changedPage) {
      return entry!.response;
    }
    const { reviews, starCounts, checksum } = changedPage;
    const response = await prepareJson(createPage(reviews, starCounts));
    entriesBySpotId.set(spotId, { checksum, response });
    return response;
  }

  return { getResponse };
}
