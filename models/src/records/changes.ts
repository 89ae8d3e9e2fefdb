import { z } from 'zod';
import { createListSchema } from '../api';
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

/** The response of `GET /v1/changes`. */
export const changePageSchema = createListSchema(changeSchema).extend({
  /** Revisions are comparable only within one epoch. Restoring a backup starts a new one. */
  epoch: z.string(),
  /** The `sinceRevision` of the next request. */
  revision: z.int(),
});
export type ChangePage = z.infer<typeof changePageSchema>;
