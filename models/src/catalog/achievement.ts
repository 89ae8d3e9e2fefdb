import { z } from 'zod';
import { localizedTextSchema } from '../language';
import { catalogIdSchema } from './catalog-id';

export const ACHIEVEMENT_METRICS = [
  'dives',
  'countries',
  'species',
  'maxDepth',
  'bottomTimeMin',
  'reviews',
  'mySpots',
] as const;
export type AchievementMetric = (typeof ACHIEVEMENT_METRICS)[number];

export const achievementSchema = z.object({
  id: catalogIdSchema,
  metric: z.enum(ACHIEVEMENT_METRICS),
  threshold: z.int().positive(),
  title: localizedTextSchema,
});
export type Achievement = z.infer<typeof achievementSchema>;
