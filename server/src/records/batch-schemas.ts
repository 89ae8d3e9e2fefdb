import { MAX_BATCH_SIZE } from '@sumbi/models/records';
import { z } from 'zod';

/** A 1 MB batch can have 250,000 invalid values, whose issues take over 100 MB. */
const MAX_ISSUE_COUNT = 1000;

export const batchDeletionSchema = z.object({
  ids: z.array(z.uuid()).max(MAX_BATCH_SIZE),
});

/** Creates the schema of `{items}`. It skips the remaining items once it has `MAX_ISSUE_COUNT` issues. */
export function createBatchSchema<Item>(itemSchema: z.ZodType<Item>) {
  function parseItems(inputs: unknown[], context: z.RefinementCtx): Item[] {
    const items: Item[] = [];
    for (const [index, input] of inputs.entries()) {
      const result = itemSchema.safeParse(input);
      if (result.success) {
        items.push(result.data);
        continue;
      }
      for (const issue of result.error.issues) {
        context.addIssue({ ...issue, path: [index, ...issue.path] });
      }
      if (context.issues.length >= MAX_ISSUE_COUNT) {
        break;
      }
    }
    return items;
  }

  return z.object({
    items: z.array(z.unknown()).max(MAX_BATCH_SIZE).transform(parseItems),
  });
}
