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
 * Authenticates `request` and runs `write` in one transaction under the owner's lock, unless
 * its `Idempotency-Key` is already applied. Returns the scope in which to read the result.
 */
export async function runOwnerWrite(
  dependencies: RecordsDependencies,
  request: Request,
  write: (context: WriteContext) => Promise<void>,
): Promise<OwnerScope> {
  const { pool, clock, catalogCache } = dependencies;
  const scope = await getOwnerScope(dependencies, request);
  const key = parseInput(headersSchema, request.headers)['idempotency-key'];
  // Read first: a transaction that waits for a second connection can exhaust the pool.
  const { spotsById } = await catalogCache.getCatalog();
  await runTransaction(pool, async database => {
    const context = { ...scope, database, now: clock.now(), spotsById };
    await lockOwner(context);
    if (key === undefined || (await insertIdempotencyKey(context, key))) {
      await write(context);
    }
  });
  return scope;
}
