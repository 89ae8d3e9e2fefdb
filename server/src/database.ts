import { userInfo } from 'node:os';
import { noop } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';

/** A pool, or the client of an open transaction. */
export type Queryable = Pick<pg.Pool, 'query'>;

const CONNECTION_TIMEOUT_MS = 10_000;

/** For the pool that serves requests. Migrations and the catalogue loader can need longer. */
export const SERVER_POOL_TIMEOUTS: pg.PoolConfig = {
  statement_timeout: 30_000,
  // Frees a connection whose database host stopped answering, as in a failover.
  query_timeout: 35_000,
  // Releases the locks of an instance whose host stopped without closing its connections.
  idle_in_transaction_session_timeout: 15_000,
};

export function createPool(
  databaseUrl: string,
  logger: Logger,
  options?: pg.PoolConfig,
): pg.Pool {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user')) {
    // psql's default. pg reads $USER instead, which containers leave unset.
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  const pool = new pg.Pool({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...options,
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
  let hasRollbackFailed = false;
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      hasRollbackFailed = true;
    });
    throw error;
  } finally {
    // True closes the connection, whose transaction the next request would otherwise continue.
    client.release(hasRollbackFailed);
  }
}
