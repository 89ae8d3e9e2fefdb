import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase, type TemporaryDatabase } from '../database';
import { createSampleData } from '.';

let database: TemporaryDatabase;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  await createSampleData(database.pool);
});
afterAll(() => database.drop());

async function listRecords() {
  const { rows } = await database.pool.query(
    'SELECT * FROM records ORDER BY owner_id, revision',
  );
  return rows;
}

test('the spot of every sample dive exists', async () => {
  const logs = (await listRecords()).filter(({ type }) => type === 'diveLog');

  expect(logs).toHaveLength(48);
});

test('a second run changes no record', async () => {
  const records = await listRecords();

  await createSampleData(database.pool);

  expect(await listRecords()).toEqual(records);
});
