import { afterEach, beforeEach, expect, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/database';
import { assertMigrated } from './migrations';

let database;

beforeEach(async () => {
  database = await createTemporaryDatabase({ hasCatalog: false });
});
afterEach(() => database.drop());

test('a database that was never migrated is refused with the command to run', async () => {
  await database.pool.query('DROP TABLE migrations');

  await expect(assertMigrated(database.pool)).rejects.toThrow(
    'The database lacks migration 0001_catalog. Run "npm run migrate -w server".',
  );
});

test('a database with a pending migration is refused', async () => {
  await database.pool.query("DELETE FROM migrations WHERE name >= '0004'");

  await expect(assertMigrated(database.pool)).rejects.toThrow('0004_records');
});

test('a database with the migration of a later release is accepted', async () => {
  await database.pool.query(
    "INSERT INTO migrations (name, run_on) VALUES ('9999_later', now())",
  );

  await expect(assertMigrated(database.pool)).resolves.toBeUndefined();
});
