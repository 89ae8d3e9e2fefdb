import type { UserRecord } from '@sumbi/models/records';
import { isEqual, pickBy } from 'es-toolkit';

/** The fields that are sent with a changed field, so that edits on two phones cannot combine into a spot that neither chose. */
const LINKED_FIELDS: Record<string, string[]> = {
  spotId: ['spotKind', 'spotName', 'countryCode'],
  lat: ['lon', 'countryCode'],
  lon: ['lat', 'countryCode'],
};

const UNEDITABLE_FIELDS = ['id', 'createdAt', 'updatedAt'];

export function pickFields(
  record: UserRecord,
  fields: string[],
): Partial<UserRecord> {
  return pickBy(record, (_value, field) => fields.includes(field));
}

/** Returns the fields of `edited` that a PATCH must carry. */
export function pickChangedFields(
  original: UserRecord,
  edited: UserRecord,
): Partial<UserRecord> {
  const changedFields = Object.keys(edited)
    .filter(field => !UNEDITABLE_FIELDS.includes(field))
    .filter(
      field =>
        !isEqual(Reflect.get(original, field), Reflect.get(edited, field)),
    );
  return pickFields(
    edited,
    changedFields
      .flatMap(field => LINKED_FIELDS[field] ?? [])
      .concat(changedFields),
  );
}
