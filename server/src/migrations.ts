import { fileURLToPath } from 'node:url';
import { noop } from 'es-toolkit';
import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';

// The path holds for src/ and for the bundle in dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);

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
