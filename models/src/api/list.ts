import { z } from 'zod';

/** Creates the schema of a list response. `nextCursor` is absent on the last page. */
export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().optional(),
  });
}
