import type { z } from 'zod';
import { profileSchema } from '../accounts';
import { ownReviewSchema } from '../reviews';
import {
  achievementUnlockSchema,
  favoriteSchema,
  seenSpeciesSchema,
} from './catalog-references';
import { diveLogSchema } from './dive-log';
import { mediaItemSchema } from './media-item';
import { mySpotSchema } from './my-spot';

/** The most logs that an account can have, and also the most My Spots. */
export const MAX_RECORD_COUNT = 20_000;

/** The most records that one request can create or delete. */
export const MAX_BATCH_SIZE = 500;

export const RECORD_SCHEMAS = {
  profile: profileSchema,
  favorite: favoriteSchema,
  review: ownReviewSchema,
  seenSpecies: seenSpeciesSchema,
  achievementUnlock: achievementUnlockSchema,
  mySpot: mySpotSchema,
  diveLog: diveLogSchema,
  mediaItem: mediaItemSchema,
};
type RecordSchemas = typeof RECORD_SCHEMAS;

export type RecordType = keyof RecordSchemas;

/** Each type comes after the types that it refers to. */
export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

export type UserRecord<Type extends RecordType = RecordType> = {
  [Key in RecordType]: z.output<RecordSchemas[Key]>;
}[Type];

type GeneratedField = 'id' | keyof ReturnType<typeof createTimestamps>;

/** A record before it is saved: its UUID, timestamps and optional fields can be absent. */
export type RecordInput<Type extends RecordType> = {
  [Key in RecordType]: Omit<z.input<RecordSchemas[Key]>, GeneratedField> &
    Partial<Record<GeneratedField, string>>;
}[Type];

/** The field that identifies a record among its owner's records of that type. */
export const RECORD_ID_FIELDS = {
  profile: 'id',
  favorite: 'spotId',
  review: 'spotId',
  seenSpecies: 'speciesId',
  achievementUnlock: 'achievementId',
  mySpot: 'id',
  diveLog: 'id',
  mediaItem: 'id',
} as const satisfies { [Type in RecordType]: keyof UserRecord<Type> };

export function getRecordId(type: RecordType, record: UserRecord): string {
  return Reflect.get(record, RECORD_ID_FIELDS[type]);
}

/** Returns a default for every timestamp field. Each schema strips those that it does not declare. */
export function createTimestamps(now: Date) {
  const timestamp = now.toISOString();
  return { createdAt: timestamp, updatedAt: timestamp, unlockedAt: timestamp };
}
