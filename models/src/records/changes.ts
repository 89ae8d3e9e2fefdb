import { compact } from 'es-toolkit';
import { z } from 'zod';
import { RECORD_SCHEMAS, RECORD_TYPES, type RecordType } from './record-types';

function createChangeSchema(type: RecordType) {
  return z.object({
    type: z.literal(type),
    id: z.string(),
    /** Null if the record was deleted. */
    record: z.nullable(RECORD_SCHEMAS[type]),
  });
}
type ChangeSchema = ReturnType<typeof createChangeSchema>;

const changeSchema = z.discriminatedUnion(
  'type',
  RECORD_TYPES.map(createChangeSchema) as [ChangeSchema, ...ChangeSchema[]],
);
export type RecordChange = z.infer<typeof changeSchema>;

/** A record type of a later release must not stop this release's sync. */
const unknownTypeChangeSchema = z
  .object({ type: z.string().refine(type => !(type in RECORD_SCHEMAS)) })
  .transform(() => null);

/** The response of `GET /v1/changes`. */
export const changePageSchema = z.object({
  items: z.array(changeSchema.or(unknownTypeChangeSchema)).transform(compact),
  nextCursor: z.string().optional(),
  /** Revisions are comparable only within one epoch. Restoring a backup starts a new one. */
  epoch: z.string(),
  /** The `sinceRevision` of the next request. */
  revision: z.int(),
});
export type ChangePage = z.infer<typeof changePageSchema>;
