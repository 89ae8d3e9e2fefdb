import {
  MAX_STARS,
  type OwnReview,
  type ReportReason,
  type Review,
} from '@sumbi/models/reviews';
import type { Queryable } from '../database';
import type { OwnerScope } from '../records/queries';

/** The sort key of the last review of a page. */
export interface ReviewCursor {
  createdAt: Date;
  id: string;
}

/** Uses the server's time, so that a phone's clock cannot pin a review to the top. */
export async function publishReview(
  { database, ownerId }: OwnerScope,
  { spotId, stars, text }: OwnReview,
  now: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO reviews (author_id, spot_id, stars, text, created_at, updated_at)
    VALUES ($1, $2, $3, $4, $5, $5)
    ON CONFLICT (author_id, spot_id) DO UPDATE SET stars = $3, text = $4, updated_at = $5`,
    [ownerId, spotId, stars, text, now],
  );
}

/** A hidden review keeps its row, so that deleting and rewriting it does not unhide it. */
export async function withdrawReviews(
  { database, ownerId }: OwnerScope,
  spotIds: string[],
): Promise<void> {
  await database.query(
    'DELETE FROM reviews WHERE author_id = $1 AND spot_id = ANY ($2::text[]) AND NOT is_hidden',
    [ownerId, spotIds],
  );
  await database.query(
    "UPDATE reviews SET text = '' WHERE author_id = $1 AND spot_id = ANY ($2::text[])",
    [ownerId, spotIds],
  );
}

interface PageQuery {
  spotId: string;
  limit: number;
  cursor?: ReviewCursor;
  knownChecksum?: string;
}

/**
 * Reads the spot's star counts and its visible reviews after `cursor`, newest first.
 * Returns undefined if they still have `knownChecksum`.
 */
export async function readReviewPage(
  database: Queryable,
  { spotId, limit, cursor, knownChecksum }: PageQuery,
) {
  const { rows } = await database.query<{
    reviews: Review[];
    starCounts: number[] | null;
    checksum: string;
  }>({
    name: 'readReviewPage',
    text: `WITH review AS (
      SELECT reviews.id, spot_id AS "spotId", author_id AS "authorId",
        profile.content ->> 'displayName' AS "authorDisplayName",
        stars, text, created_at AS "createdAt", updated_at AS "updatedAt"
      FROM reviews
      LEFT JOIN records AS profile
        ON (profile.owner_id, profile.type, profile.id) = (author_id, 'profile', author_id::text)
      WHERE spot_id = $1 AND NOT is_hidden
        AND ($2::timestamptz IS NULL OR (created_at, reviews.id) < ($2, $3))
      ORDER BY created_at DESC, reviews.id DESC LIMIT $4
    ), page AS MATERIALIZED (
      SELECT ARRAY(SELECT review FROM review ORDER BY "createdAt" DESC, id DESC) AS reviews,
        (SELECT star_counts FROM spot_ratings WHERE spot_id = $1) AS star_counts
    )
    SELECT to_json(reviews) AS reviews, star_counts AS "starCounts", md5(page::text) AS checksum
    FROM page WHERE md5(page::text) IS DISTINCT FROM $5`,
    values: [spotId, cursor?.createdAt, cursor?.id, limit, knownChecksum],
  });
  const [row] = rows;
  return (
    row && {
      checksum: row.checksum,
      starCounts: row.starCounts ?? Array<number>(MAX_STARS).fill(0),
      // PostgreSQL writes a JSON timestamp with the session's UTC offset.
      reviews: row.reviews.map(review => ({
        ...review,
        createdAt: new Date(review.createdAt).toISOString(),
        updatedAt: new Date(review.updatedAt).toISOString(),
      })),
    }
  );
}

/** Lists the visible spots that have a visible review. Returns undefined if the list still has `knownChecksum`. */
export async function listRatedSpots(
  database: Queryable,
  knownChecksum: string | undefined,
) {
  const { rows } = await database.query<{
    spots: { spotId: string; starCounts: number[] }[];
    checksum: string;
  }>({
    name: 'listRatedSpots',
    text: `SELECT spots, md5(spots::text) AS checksum FROM (
      SELECT coalesce(json_agg(rating), '[]') AS spots FROM (
        SELECT spot_id AS "spotId", star_counts AS "starCounts"
        FROM spot_ratings JOIN spots ON spots.id = spot_id
        WHERE NOT is_hidden AND 0 < ANY (star_counts) ORDER BY spot_id
      ) AS rating
    ) AS list
    WHERE md5(spots::text) IS DISTINCT FROM $1`,
    values: [knownChecksum],
  });
  return rows[0];
}

/** Replaces the reporter's earlier report of the review. Returns false if there is no such review. */
export async function saveReport(
  database: Queryable,
  {
    reviewId,
    reporterId,
    reason,
  }: { reviewId: string; reporterId: string; reason: ReportReason },
  now: Date,
): Promise<boolean> {
  // The lock turns a concurrent deletion into an empty result instead of a foreign key violation.
  const { rowCount } = await database.query(
    `INSERT INTO review_reports (review_id, reporter_id, reason, created_at)
    SELECT id, $2, $3, $4 FROM reviews WHERE id = $1 FOR KEY SHARE
    ON CONFLICT (review_id, reporter_id) DO UPDATE SET reason = $3`,
    [reviewId, reporterId, reason, now],
  );
  return rowCount === 1;
}
