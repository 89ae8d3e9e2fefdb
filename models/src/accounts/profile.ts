import { z } from 'zod';
import { createUserTextSchema } from '../api';
import { hemisphereSchema } from '../geo';
import { languageSchema } from '../language';
import { unitSystemSchema } from '../units';

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_PRIOR_DIVE_COUNT = 50_000;
const MAX_BLOCKED_AUTHOR_COUNT = 1000;

export const displayNameSchema = createUserTextSchema(
  MAX_DISPLAY_NAME_LENGTH,
).min(1);

export const profileSchema = z.object({
  /** The account's id, which is also the `authorId` of its reviews. */
  id: z.uuid(),
  /** Null until the user chooses one after the first sign-in. */
  displayName: displayNameSchema.nullable(),
  language: languageSchema,
  units: unitSystemSchema,
  homeHemisphere: hemisphereSchema,
  /** Dives made before the first log. It offsets dive numbers only. */
  priorDiveCount: z.int().min(0).max(MAX_PRIOR_DIVE_COUNT),
  blockedAuthorIds: z.array(z.uuid()).max(MAX_BLOCKED_AUTHOR_COUNT),
});
export type Profile = z.infer<typeof profileSchema>;
