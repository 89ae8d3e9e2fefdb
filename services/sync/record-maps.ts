import {
  RECORD_TYPES,
  type RecordType,
  type UserRecord,
} from '@sumbi/models/records';

/** Records by the value of their id field, in no particular order. */
export type RecordMap<Type extends RecordType = RecordType> = ReadonlyMap<
  string,
  UserRecord<Type>
>;

export type RecordMaps = { readonly [Type in RecordType]: RecordMap<Type> };

/** Returns an object with one property for each record type. */
export function mapRecordTypes<Value>(getValue: (type: RecordType) => Value) {
  return Object.fromEntries(
    RECORD_TYPES.map(type => [type, getValue(type)]),
  ) as Record<RecordType, Value>;
}
