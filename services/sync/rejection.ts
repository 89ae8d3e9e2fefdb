import type { FieldErrors } from '@sumbi/models/api';
import { RequestError } from '../api-client';
import { listRecordIds, type Mutation } from './mutation';

/** The error codes for which repeating the same request cannot succeed. */
const REJECTION_CODES = [
  'badRequest',
  'notFound',
  'recordDeleted',
  'payloadTooLarge',
  'validationFailed',
  'limitExceeded',
];

const BATCH_FIELD_PATTERN = /^items\.(\d+)\.(.+)$/;

export function isRejection(error: unknown): error is RequestError {
  return error instanceof RequestError && REJECTION_CODES.includes(error.code);
}

/**
 * Returns the field errors of each rejected record, by record id. A rejected batch names
 * its invalid items, as in `items.3.dateTime`; any other rejection covers every record.
 */
export function getRejectedRecords(
  mutation: Mutation,
  { fields = {} }: RequestError,
): Map<string, FieldErrors> {
  const recordIds = listRecordIds(mutation);
  const invalidItems = new Map<string, FieldErrors>();
  for (const [path, code] of Object.entries(fields)) {
    const [, index, field] = BATCH_FIELD_PATTERN.exec(path) ?? [];
    const recordId = recordIds[Number(index)];
    if (recordId && field) {
      invalidItems.set(recordId, {
        ...invalidItems.get(recordId),
        [field]: code,
      });
    }
  }
  return invalidItems.size > 0
    ? invalidItems
    : new Map(recordIds.map(recordId => [recordId, fields]));
}
