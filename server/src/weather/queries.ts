import type { Queryable } from '../database';

interface QuotaWindow {
  limitName: string;
  /** The number of whole windows since the Unix epoch. */
  index: number;
}

/** The row lock also serializes the quota reservations of all instances. */
export async function lockPausedUntil(client: Queryable): Promise<Date> {
  const { rows } = await client.query(
    'SELECT paused_until FROM weather_source_state FOR UPDATE',
  );
  return rows[0].paused_until;
}

export async function setPausedUntil(
  database: Queryable,
  pausedUntil: Date,
): Promise<void> {
  await database.query(
    'UPDATE weather_source_state SET paused_until = greatest(paused_until, $1)',
    [pausedUntil],
  );
}

export async function getCallCount(
  database: Queryable,
  window: QuotaWindow,
): Promise<number> {
  const { rows } = await database.query(
    'SELECT call_count FROM weather_quota_counters WHERE limit_name = $1 AND window_index = $2',
    [window.limitName, window.index],
  );
  return rows[0]?.call_count ?? 0;
}

export async function setCallCount(
  database: Queryable,
  window: QuotaWindow,
  callCount: number,
): Promise<void> {
  await database.query(
    `INSERT INTO weather_quota_counters (limit_name, window_index, call_count) VALUES ($1, $2, $3)
     ON CONFLICT (limit_name) DO UPDATE SET window_index = $2, call_count = $3`,
    [window.limitName, window.index, callCount],
  );
}
