import type {
  DiveScore,
  WeatherRecord,
  WeatherSeries,
} from '@sumbi/models/conditions';
import type { Queryable } from '../database';

/** A row of the weather cache without its series. */
export interface CacheState {
  fetchedAt: Date | null;
  hasModelScore: boolean;
  attemptedAt: Date;
  attemptCount: number;
  claimedUntil: Date | null;
}

export async function getCacheVersion(database: Queryable): Promise<string> {
  const { rows } = await database.query(
    'SELECT version FROM weather_cache_version',
  );
  return rows[0].version;
}

export async function getCacheStates(
  database: Queryable,
  keys: string[],
): Promise<Map<string, CacheState>> {
  const { rows } = await database.query(
    `SELECT key, fetched_at AS "fetchedAt", model_score IS NOT NULL AS "hasModelScore",
       attempted_at AS "attemptedAt", attempt_count AS "attemptCount", claimed_until AS "claimedUntil"
     FROM weather_cache WHERE key = ANY ($1)`,
    [keys],
  );
  return new Map(rows.map(({ key, ...state }) => [key, state]));
}

export async function findWeatherRecord(
  database: Queryable,
  key: string,
): Promise<WeatherRecord | undefined> {
  const { rows } = await database.query<WeatherRecord>(
    `SELECT fetched_at AS "fetchedAt", series, model_score AS "modelScore"
     FROM weather_cache WHERE key = $1 AND fetched_at IS NOT NULL`,
    [key],
  );
  return rows[0];
}

/** Claims each key that is unclaimed, stale and not just attempted. Returns the claimed keys. */
export async function claimKeys(
  database: Queryable,
  keys: string[],
  options: { now: Date; claimMs: number; ttlMs: number; retryDelayMs: number },
): Promise<string[]> {
  const { rows } = await database.query(
    `INSERT INTO weather_cache AS cache (key, attempted_at, attempt_count, claimed_until)
     SELECT unnest($1::text[]), $2, 1, $2::timestamptz + $3 * interval '1 millisecond'
     ON CONFLICT (key) DO UPDATE
       SET attempted_at = $2, attempt_count = cache.attempt_count + 1, claimed_until = excluded.claimed_until
       WHERE (cache.claimed_until IS NULL OR cache.claimed_until <= $2)
         AND (cache.fetched_at IS NULL OR cache.fetched_at + $4 * interval '1 millisecond' <= $2)
         AND (cache.attempt_count = 0 OR cache.attempted_at + $5 * interval '1 millisecond' <= $2)
     RETURNING key`,
    [keys, options.now, options.claimMs, options.ttlMs, options.retryDelayMs],
  );
  return rows.map(row => row.key);
}

export async function releaseKeys(
  database: Queryable,
  keys: string[],
  now: Date,
): Promise<void> {
  await database.query(
    'UPDATE weather_cache SET claimed_until = NULL, attempted_at = $2 WHERE key = ANY ($1)',
    [keys, now],
  );
}

export async function storeSeries(
  database: Queryable,
  key: string,
  series: WeatherSeries,
  fetchedAt: Date,
): Promise<void> {
  await database.query(
    `UPDATE weather_cache SET series = $2, fetched_at = $3, model_score = NULL, attempt_count = 0
     WHERE key = $1`,
    [key, series, fetchedAt],
  );
}

/** Does nothing if the series of `fetchedAt` has been replaced. */
export async function storeModelScore(
  database: Queryable,
  key: string,
  modelScore: DiveScore,
  fetchedAt: Date,
): Promise<void> {
  await database.query(
    'UPDATE weather_cache SET model_score = $2 WHERE key = $1 AND fetched_at = $3',
    [key, modelScore, fetchedAt],
  );
}

export async function deleteCacheRows(
  database: Queryable,
  attemptedBefore: Date,
): Promise<void> {
  await database.query('DELETE FROM weather_cache WHERE attempted_at < $1', [
    attemptedBefore,
  ]);
}

/** Acquires or renews the lease. Resolves to false while another refresher holds it. */
export async function acquireRefresherLease(
  database: Queryable,
  refresherId: string,
  now: Date,
  durationMs: number,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE weather_source_state
     SET refresher_id = $1, refresher_lease_until = $2::timestamptz + $3 * interval '1 millisecond'
     WHERE refresher_id = $1 OR refresher_lease_until <= $2`,
    [refresherId, now, durationMs],
  );
  return rowCount === 1;
}

export async function releaseRefresherLease(
  database: Queryable,
  refresherId: string,
): Promise<void> {
  await database.query(
    `UPDATE weather_source_state SET refresher_lease_until = 'epoch' WHERE refresher_id = $1`,
    [refresherId],
  );
}
