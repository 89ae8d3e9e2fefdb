import type { Request } from 'express';
import type { Pool } from 'pg';
import { z } from 'zod';
import { authenticateRequest } from '../accounts/sessions';
import type { CatalogCache } from '../catalog/catalog-cache';
import type { Clock } from '../clock';
import { runTransaction } from '../database';
import { parseInput } from '../http/api-error';
import { insertIdempotencyKey, lockOwner, type OwnerScope } from './queries';
import type { WriteContext } from './write-hooks';

export interface RecordsDependencies {
  pool: Pool;
  clock: Clock;
  catalogCache: CatalogCache;
}

const headersSchema = z.object({
  'idempotency-key': z.string().min(1).max(100).optional(),
});

/** Authenticates `request` and returns the scope in which it can read. */
export async function getOwnerScope(
  dependencies: RecordsDependencies,
  request: Request,
): Promise<OwnerScope> {
  return {
    database: dependencies.pool,
    ownerId: await authenticateRequest(dependencies, request),
  };
}

/**
 * Authenticates `request` and runs `write` in one transaction under the owner's lock, unless its
 * `Idempotency-Key` is already applied. Either way, it returns what `readResult` then reads.
 */
export async function runOwnerWrite<Result>(
  dependencies: RecordsDependencies,
  request: Request,
  write: (context: WriteContext) => Promise<void>,
  readResult?: (scope: OwnerScope) => Promise<Result>,
): Promise<Result | undefined> {
  const { pool, clock, catalogCache } = dependencies;
  // Both come first: a transaction that waits for a second connection can exhaust the pool.
  const [ownerId, { spotsById }] = await Promise.all([
    authenticateRequest(dependencies, request),
    catalogCache.getCatalog(),
  ]);
  const key = parseInput(headersSchema, request.headers)['idempotency-key'];
  return runTransaction(pool, async database => {
    const context = { database, ownerId, now: clock.now(), spotsById };
    await lockOwner(context);
    if (key === undefined || (await insertIdempotencyKey(context, key))) {
      await write(context);
    }
    return readResult?.(context);
  });
}
