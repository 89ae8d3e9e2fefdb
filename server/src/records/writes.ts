import {
  createDiveLogSchema,
  createTimestamps,
  getRecordId,
  RECORD_SCHEMAS,
  type RecordType,
  type UserRecord,
} from '@sumbi/models/records';
import { MINUTE_MS } from '@sumbi/models/time';
import { omit, uniq, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { parseInput } from '../http/api-error';
import {
  findRecords,
  getRecord,
  writeRecords,
  writeTombstones,
} from './queries';
import { WRITE_HOOKS, type WriteContext } from './write-hooks';

/** A request without a body counts as an empty object. */
export const fieldsSchema = z.looseObject({}).default({});

// A phone whose clock runs slightly ahead must be able to log a dive at its "now".
const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;

/** Creates the schema of a record in a request, where timestamps are optional. */
export function createInputSchema<Type extends RecordType>(
  { now, spotsById }: WriteContext,
  type: Type,
): z.ZodType<UserRecord<Type>> {
  const latestTime = new Date(now.getTime() + CLOCK_TOLERANCE_MS);
  const schema: z.ZodType =
    type === 'diveLog'
      ? createDiveLogSchema(latestTime, spotsById)
      : RECORD_SCHEMAS[type];
  const timestamps = createTimestamps(now);
  return fieldsSchema
    .transform((fields): unknown => ({ ...timestamps, ...fields }))
    .pipe(schema as z.ZodType<UserRecord<Type>>);
}

/** Stores `records` over any earlier versions or tombstones. */
export async function replaceRecords<Type extends RecordType>(
  context: WriteContext,
  type: Type,
  records: UserRecord<Type>[],
): Promise<void> {
  await writeRecords(context, type, records);
  for (const record of records) {
    await WRITE_HOOKS[type].afterSave?.(context, record);
  }
}

/** Stores the records whose ids are new, so that a repeated request undoes no later edit or deletion. */
export async function insertRecords<Type extends RecordType>(
  context: WriteContext,
  type: Type,
  records: UserRecord<Type>[],
): Promise<void> {
  const getId = (record: UserRecord) => getRecordId(type, record);
  const knownRecords = await findRecords(context, type, records.map(getId));
  const newRecords = uniqBy(records, getId).filter(
    record => !knownRecords.has(getId(record)),
  );
  await replaceRecords(context, type, newRecords);
  await WRITE_HOOKS[type].afterCreate?.(context);
}

/** Validates the merged record, so that a rule that spans fields also holds across edits. */
export async function patchRecord(
  context: WriteContext,
  type: RecordType,
  id: string,
  changes: Record<string, unknown>,
): Promise<void> {
  const schema = createInputSchema(context, type);
  const storedRecord = await getRecord(context, type, id);
  let record = parseInput(schema, {
    ...storedRecord,
    updatedAt: context.now.toISOString(),
    ...omit(changes, ['id', 'createdAt']),
  });
  // `updatedAt` must increase even for a late edit: it orders the versions after a backup is restored.
  if ('updatedAt' in record && 'updatedAt' in storedRecord) {
    const earliestTimeMs = Date.parse(storedRecord.updatedAt) + 1;
    if (Date.parse(record.updatedAt) < earliestTimeMs) {
      const updatedAt = new Date(earliestTimeMs).toISOString();
      record = parseInput(schema, { ...record, updatedAt });
    }
  }
  await replaceRecords(context, type, [record]);
}

/** Ignores the ids that are unknown or already deleted. */
export async function deleteRecords(
  context: WriteContext,
  type: RecordType,
  ids: string[],
): Promise<void> {
  const records = await findRecords(context, type, ids);
  const existingIds = uniq(ids).filter(id => records.get(id));
  await writeTombstones(context, type, existingIds);
  await WRITE_HOOKS[type].afterDelete?.(context, existingIds);
}
