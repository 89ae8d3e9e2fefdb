import { userInfo } from 'node:os';
import { noop } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';

/** A pool, or the client of an open transaction. */
export type Queryable = Pick<pg.Pool, 'query'>;

const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user')) {
    // psql's default. pg reads $USER instead, which containers leave unset.
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  const pool = new pg.Pool({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without these listeners, a PostgreSQL restart terminates the process. A
  // checked-out client also reports its error through the failed query.
  pool.on('error', error =>
    logger.warn({ err: error }, 'Idle database connection failed'),
  );
  pool.on('connect', client => client.on('error', noop));
  return pool;
}

/** Commits if `operation` resolves and rolls back if it rejects. */
export async function runTransaction<Result>(
  pool: pg.Pool,
  operation: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails only on a broken connection, which the pool discards on release.
    await client.query('ROLLBACK').catch(noop);
    throw error;
  } finally {
    client.release();
  }
}
