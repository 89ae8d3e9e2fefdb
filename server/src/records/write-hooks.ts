import {
  MAX_LOG_MEDIA_COUNT,
  MAX_RECORD_COUNT,
  type MediaItem,
  type RecordType,
  type UserRecord,
} from '@sumbi/models/records';
import type { Spot } from '@sumbi/models/catalog';
import { escapeIdentifier } from 'pg';
import { ApiError } from '../http/api-error';
import { publishReview, withdrawReviews } from '../reviews/queries';
import {
  countRecords,
  getRecord,
  listMediaIds,
  writeTombstones,
  type OwnerScope,
} from './queries';

/** An open transaction that holds the owner's lock. */
export interface WriteContext extends OwnerScope {
  now: Date;
  spotsById: ReadonlyMap<string, Spot>;
}

/** They run in the write's transaction, so an error in one undoes the write. */
interface WriteHooks<Type extends RecordType> {
  afterCreate?(context: WriteContext): Promise<void>;
  afterSave?(context: WriteContext, record: UserRecord<Type>): Promise<void>;
  afterDelete?(context: WriteContext, ids: string[]): Promise<void>;
}

/** A hidden spot passes, because a phone can be offline while the maintainer hides it. */
async function checkCatalogId(
  { database }: WriteContext,
  table: 'spots' | 'species' | 'achievements',
  id: string,
): Promise<void> {
  const { rowCount } = await database.query(
    `SELECT FROM ${escapeIdentifier(table)} WHERE id = $1`,
    [id],
  );
  if (rowCount === 0) {
    throw new ApiError(
      'notFound',
      `The catalogue's ${table} have no id "${id}".`,
    );
  }
}

async function checkRecordCount(
  context: WriteContext,
  type: RecordType,
): Promise<void> {
  if ((await countRecords(context, type)) > MAX_RECORD_COUNT) {
    throw new ApiError(
      'limitExceeded',
      `An account can have at most ${MAX_RECORD_COUNT} ${type} records.`,
    );
  }
}

async function checkMediaLog(
  context: WriteContext,
  { logId }: MediaItem,
): Promise<void> {
  const log = await getRecord(context, 'diveLog', logId);
  if ((await listMediaIds(context, [log.id])).length > MAX_LOG_MEDIA_COUNT) {
    throw new ApiError(
      'limitExceeded',
      `Log "${logId}" can have at most ${MAX_LOG_MEDIA_COUNT} media items.`,
    );
  }
}

/** The checks and effects that are specific to one record type. */
export const WRITE_HOOKS: { [Type in RecordType]: WriteHooks<Type> } = {
  profile: {},
  favorite: {
    afterSave: (context, { spotId }) =>
      checkCatalogId(context, 'spots', spotId),
  },
  review: {
    async afterSave(context, review) {
      await checkCatalogId(context, 'spots', review.spotId);
      await publishReview(context, review, context.now);
    },
    afterDelete: withdrawReviews,
  },
  seenSpecies: {
    afterSave: (context, { speciesId }) =>
      checkCatalogId(context, 'species', speciesId),
  },
  achievementUnlock: {
    afterSave: (context, { achievementId }) =>
      checkCatalogId(context, 'achievements', achievementId),
  },
  mySpot: { afterCreate: context => checkRecordCount(context, 'mySpot') },
  diveLog: {
    afterCreate: context => checkRecordCount(context, 'diveLog'),
    async afterDelete(context, logIds) {
      await writeTombstones(
        context,
        'mediaItem',
        await listMediaIds(context, logIds),
      );
    },
  },
  mediaItem: { afterSave: checkMediaLog },
};
