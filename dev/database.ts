import { randomUUID } from 'node:crypto';
import { escapeIdentifier, type Pool } from 'pg';
import { loadCatalog } from '../catalog/scripts/load-catalog';
import { readCatalog } from '../catalog/scripts/read-catalog';
import { createPool } from '../server/src/database';
import { createLogger } from '../server/src/logger';
import { applyMigrations } from '../server/src/migrations';

export const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/sumbi_dev';

// PostgreSQL error codes.
const UNKNOWN_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

const logger = createLogger('error');

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs one statement on a connection of its own. */
async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const pool = createPool(databaseUrl, logger);
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

/** Returns an error whose one-line message says what to set. */
function explainSetupError(
  error: NodeJS.ErrnoException,
  databaseUrl: string,
): Error {
  const { host } = new URL(databaseUrl);
  if (error.code === 'ECONNREFUSED' || error.code === 'ENOTFOUND') {
    return new Error(
      `PostgreSQL does not answer at ${host}: start it, or set DATABASE_URL to its address.`,
    );
  }
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return new Error(
      `PostgreSQL at ${host} refused (${error.message}): set DATABASE_URL to a role with CREATEDB.`,
    );
  }
  return new Error(
    `PostgreSQL at ${host} refused the login (${error.message}): set DATABASE_URL=postgres://USER:PASSWORD@${host}/sumbi_dev.`,
  );
}

/** Runs a statement about the database of `databaseUrl` from outside it. `buildStatement` gets the quoted name. */
export function runMaintenanceStatement(
  databaseUrl: string,
  buildStatement: (databaseName: string) => string,
): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    buildStatement(escapeIdentifier(name)),
  );
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceStatement(
    databaseUrl,
    name => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
  ).catch(error => {
    throw explainSetupError(error, databaseUrl);
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  // Not WITH (FORCE), which an ordinary role may not use while autovacuum runs.
  await runStatement(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
  await runMaintenanceStatement(databaseUrl, name => `DROP DATABASE ${name}`);
}

/** Creates the database if it is absent, migrates it and loads the catalogue. */
export async function openDevDatabase(databaseUrl: string): Promise<Pool> {
  await runStatement(databaseUrl, 'SELECT 1').catch(error => {
    if (error.code !== UNKNOWN_DATABASE) {
      throw explainSetupError(error, databaseUrl);
    }
    return createDatabase(databaseUrl);
  });
  const pool = createPool(databaseUrl, logger);
  await applyMigrations(pool);
  await loadCatalog(pool, readCatalog(), { overwrite: true });
  return pool;
}

export interface TemporaryDatabase {
  url: string;
  pool: Pool;
  drop(): Promise<void>;
}

/** Creates a migrated database, by default with the catalogue and on the server of `DATABASE_URL`. */
export async function createTemporaryDatabase({
  hasCatalog = true,
  serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
} = {}): Promise<TemporaryDatabase> {
  const url = replaceDatabaseName(
    serverUrl,
    `sumbi_test_${randomUUID().replaceAll('-', '')}`,
  );
  await createDatabase(url);
  const pool = createPool(url, logger);
  await applyMigrations(pool);
  if (hasCatalog) {
    await loadCatalog(pool, readCatalog(), { overwrite: true });
  }

  async function drop() {
    await pool.end();
    await dropDatabase(url);
  }

  return { url, pool, drop };
}
