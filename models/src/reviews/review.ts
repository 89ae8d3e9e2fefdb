import { sum } from 'es-toolkit';
import { z } from 'zod';
import { createListSchema, createUserTextSchema } from '../api';
import { catalogIdSchema } from '../catalog';

export const MAX_STARS = 5;
export const MAX_REVIEW_TEXT_LENGTH = 1000;

/** The author's own copy of a review, which syncs like any other record. */
export const ownReviewSchema = z.object({
  spotId: catalogIdSchema,
  stars: z.int().min(1).max(MAX_STARS),
  text: createUserTextSchema(MAX_REVIEW_TEXT_LENGTH).default(''),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type OwnReview = z.infer<typeof ownReviewSchema>;

/** A review as everyone reads it. */
export const reviewSchema = ownReviewSchema.extend({
  id: z.uuid(),
  /** Null if the author deleted the account. */
  authorId: z.uuid().nullable(),
  /** Null if the author deleted the account or has not chosen a name. */
  authorDisplayName: z.string().nullable(),
});
export type Review = z.infer<typeof reviewSchema>;

const ratingSchema = z.object({
  /** Not rounded. Null if there is no review. */
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
});
export type Rating = z.infer<typeof ratingSchema>;

/** The response of `GET /v1/ratings`, which omits spots without a review. */
export const ratingListSchema = createListSchema(
  ratingSchema.extend({ spotId: catalogIdSchema }),
);

/** The response of `GET /v1/spots/:id/reviews`. The rating covers all pages. */
export const reviewPageSchema = createListSchema(reviewSchema).extend({
  ...ratingSchema.shape,
  /** Index 0 counts the one-star reviews. */
  starCounts: z.array(z.int()).length(MAX_STARS),
});
export type ReviewPage = z.infer<typeof reviewPageSchema>;

export const REPORT_REASONS = [
  'spam',
  'offensive',
  'offTopic',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reviewReportSchema = z.object({
  reason: z.enum(REPORT_REASONS).default('other'),
});

export function computeRating(starCounts: readonly number[]): Rating {
  const ratingCount = sum(starCounts);
  const starTotal = sum(starCounts.map((count, index) => count * (index + 1)));
  return {
    ratingAvg: ratingCount === 0 ? null : starTotal / ratingCount,
    ratingCount,
  };
}
