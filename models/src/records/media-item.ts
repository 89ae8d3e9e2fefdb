import { z } from 'zod';

export const MAX_LOG_MEDIA_COUNT = 10;
export const MAX_VIDEO_DURATION_S = 60;

/** Describes a photo or video of a log. Its bytes are transferred separately. */
export const mediaItemSchema = z.object({
  id: z.uuid(),
  logId: z.uuid(),
  kind: z.enum(['photo', 'video']),
  /** Null for a photo. */
  durationS: z
    .number()
    .min(0)
    .max(MAX_VIDEO_DURATION_S)
    .nullable()
    .default(null),
  /** Only the server changes it. `failed` and `overQuota` mean that it refused the file. */
  status: z
    .enum(['pending', 'uploaded', 'failed', 'overQuota'])
    .default('pending'),
  /** Null until the server has the file. */
  sizeBytes: z.int().min(0).nullable().default(null),
  createdAt: z.iso.datetime(),
});
export type MediaItem = z.infer<typeof mediaItemSchema>;
