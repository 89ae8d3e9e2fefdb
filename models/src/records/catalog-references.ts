import { z } from 'zod';
import { catalogIdSchema } from '../catalog';

export const favoriteSchema = z.object({
  spotId: catalogIdSchema,
  createdAt: z.iso.datetime(),
});
export type Favorite = z.infer<typeof favoriteSchema>;

/** A species that the user marked as seen without listing it in a log. */
export const seenSpeciesSchema = z.object({
  speciesId: catalogIdSchema,
  createdAt: z.iso.datetime(),
});
export type SeenSpecies = z.infer<typeof seenSpeciesSchema>;

export const achievementUnlockSchema = z.object({
  achievementId: catalogIdSchema,
  unlockedAt: z.iso.datetime(),
});
export type AchievementUnlock = z.infer<typeof achievementUnlockSchema>;
