import { z } from 'zod';

/** The permanent identifier of a spot, species or achievement. */
export const catalogIdSchema = z.string().regex(/^[a-z0-9-]{1,100}$/);
