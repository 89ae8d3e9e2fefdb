import { getFieldErrors, type FieldErrors } from '@sumbi/models/api';
import {
  MAX_LOG_MEDIA_COUNT,
  MAX_RECORD_COUNT,
  RECORD_SCHEMAS,
  type RecordType,
  type UserRecord,
} from '@sumbi/models/records';
import { countBy, identity } from 'es-toolkit';
import type { RecordMap } from './record-maps';

/** A save that the server would reject. Nothing was saved. */
export class RecordError extends Error {
  constructor(
    readonly code: 'validationFailed' | 'limitExceeded',
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
    this.name = 'RecordError';
  }
}

export function parseRecord<Type extends RecordType>(
  type: Type,
  input: object,
): UserRecord<Type> {
  const result = RECORD_SCHEMAS[type].safeParse(input);
  if (!result.success) {
    const fields = getFieldErrors(result.error);
    throw new RecordError(
      'validationFailed',
      `The ${type} record has invalid fields: ${JSON.stringify(fields)}.`,
      fields,
    );
  }
  return result.data as UserRecord<Type>;
}

export function checkRecordLimits(
  type: RecordType,
  records: RecordMap,
  newRecords: UserRecord[],
): void {
  if (type === 'mediaItem') {
    const logIds = [...records.values(), ...newRecords].flatMap(item =>
      'logId' in item ? item.logId : [],
    );
    const countsByLogId = countBy(logIds, identity);
    if (
      newRecords.some(
        item =>
          'logId' in item &&
          (countsByLogId[item.logId] ?? 0) > MAX_LOG_MEDIA_COUNT,
      )
    ) {
      throw new RecordError(
        'limitExceeded',
        `A log can have at most ${MAX_LOG_MEDIA_COUNT} media items.`,
      );
    }
  } else if (records.size + newRecords.length > MAX_RECORD_COUNT) {
    throw new RecordError(
      'limitExceeded',
      `An account can have at most ${MAX_RECORD_COUNT} ${type} records.`,
    );
  }
}
