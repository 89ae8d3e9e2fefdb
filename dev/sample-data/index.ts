import type { RecordType } from '@sumbi/models/records';
import type { Pool } from 'pg';
import {
  listAchievements,
  listVisibleSpots,
} from '../../server/src/catalog/queries';
import { runTransaction } from '../../server/src/database';
import { lockOwner } from '../../server/src/records/queries';
import type { WriteContext } from '../../server/src/records/write-hooks';
import {
  createInputSchema,
  insertRecords,
} from '../../server/src/records/writes';
import { createTestAccount, TEST_LOGINS } from '../test-logins';
import { createSampleUnlocks } from './achievement-unlocks';
import { createSampleLogs, subtractDays } from './dive-logs';
import { OWN_REVIEWS, SAMPLE_REVIEWERS, type SampleReview } from './reviews';
import { SAMPLE_FAVORITE_SPOT_IDS, SAMPLE_MY_SPOTS } from './spots';

export { getSampleId } from './sample-id';

function insertInputs(
  context: WriteContext,
  type: RecordType,
  inputs: object[],
): Promise<void> {
  const records = createInputSchema(context, type).array().parse(inputs);
  return insertRecords(context, type, records);
}

async function insertReviews(
  context: WriteContext,
  reviews: SampleReview[],
): Promise<void> {
  for (const { daysAgo, ...review } of reviews) {
    const now = subtractDays(context.now, daysAgo);
    await insertInputs({ ...context, now }, 'review', [review]);
  }
}

/**
 * Fills the sample test login and creates the sample reviewers. The record ids are fixed,
 * so a later run adds nothing and undoes no edit or deletion.
 */
export async function createSampleData(pool: Pool): Promise<void> {
  const now = new Date();
  const spots = await listVisibleSpots(pool);
  const spotsById = new Map(spots.map(spot => [spot.id, spot]));
  const logs = createSampleLogs(spotsById, now);
  const unlocks = createSampleUnlocks(await listAchievements(pool), logs);
  const favorites = SAMPLE_FAVORITE_SPOT_IDS.map(spotId => ({ spotId }));

  async function fillAccount(
    login: { email: string; displayName: string },
    write: (context: WriteContext) => Promise<void>,
  ): Promise<void> {
    const { id: ownerId } = await createTestAccount(pool, login);
    await runTransaction(pool, async database => {
      const context = { database, ownerId, now, spotsById };
      await lockOwner(context);
      await write(context);
    });
  }

  await fillAccount(TEST_LOGINS.sample, async context => {
    await insertInputs(context, 'achievementUnlock', unlocks);
    await insertInputs(context, 'favorite', favorites);
    await insertInputs(context, 'mySpot', SAMPLE_MY_SPOTS);
    await insertInputs(context, 'diveLog', logs);
    await insertReviews(context, OWN_REVIEWS);
  });
  for (const { reviews, ...login } of SAMPLE_REVIEWERS) {
    await fillAccount(login, context => insertReviews(context, reviews));
  }
}
