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

/** Compares the records by identity. */
export function haveSameRecords(first: RecordMap, second: RecordMap): boolean {
  return (
    first.size === second.size &&
    [...first.keys()].every(id => first.get(id) === second.get(id))
  );
}

export function haveSameIds(
  first: ReadonlySet<string>,
  second: ReadonlySet<string>,
): boolean {
  return first.size === second.size && [...first].every(id => second.has(id));
}
