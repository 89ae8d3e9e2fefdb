import { expect } from 'vitest';

async function countBlockedStatements(pool) {
  const { rowCount } = await pool.query(
    `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%records%'`,
  );
  return rowCount;
}

/**
 * Calls `causeFault` when the transaction of `sendWrite` has stored its idempotency key
 * but not its record. Resolves to the result of `sendWrite`.
 */
export async function injectFaultDuringWrite(pool, { sendWrite, causeFault }) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN; LOCK TABLE records IN SHARE MODE');
    const result = Promise.resolve(sendWrite());
    await expect
      .poll(() => countBlockedStatements(pool), { timeout: 20_000 })
      .toBe(1);
    await causeFault();
    return result;
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
