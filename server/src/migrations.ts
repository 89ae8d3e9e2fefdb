import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { difference, noop } from 'es-toolkit';
import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';

// The path holds for src/ and for the bundle in dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);
const UNDEFINED_TABLE = '42P01';

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(pool: Pool): Promise<string[]> {
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: noop,
    });
    return migrations.map(migration => migration.name);
  } finally {
    client.release();
  }
}

function listAppliedMigrations(pool: Pool): Promise<string[]> {
  return pool.query<{ name: string }>('SELECT name FROM migrations').then(
    ({ rows }) => rows.map(row => row.name),
    error => {
      if (error.code === UNDEFINED_TABLE) {
        return [];
      }
      // A refused connection is an AggregateError with an empty message.
      const reason = error.message || error.code;
      throw new Error(`Cannot read the database of DATABASE_URL: ${reason}.`);
    },
  );
}

/** Throws if a migration is pending. A newer schema passes, because instances are upgraded one at a time. */
export async function assertMigrated(pool: Pool): Promise<void> {
  const expectedNames = (await readdir(MIGRATIONS_DIRECTORY))
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => path.parse(fileName).name);
  const [pendingName] = difference(
    expectedNames,
    await listAppliedMigrations(pool),
  );
  if (pendingName) {
    throw new Error(
      `The database lacks migration ${pendingName}. Run "npm run migrate -w server".`,
    );
  }
}
