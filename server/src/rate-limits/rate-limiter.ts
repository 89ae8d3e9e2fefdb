import { createHash } from 'node:crypto';
import type { Response } from 'express';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../http/api-error';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowS: number;
}

/** Keeps email and IP addresses out of the table. */
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('hex');
}

/** Creates a fixed-window limiter whose counters are in PostgreSQL, shared by all instances. */
export function createRateLimiter(
  pool: Pool,
  { name, maxRequestCount, windowS }: RateLimit,
) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: maxRequestCount,
    duration: windowS,
  });

  return {
    /** Counts a request for `key`. Past the limit, it sets `Retry-After` and throws a 429. */
    async countRequest(key: string, response: Response): Promise<void> {
      try {
        await limiter.consume(hashKey(key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) {
          throw error;
        }
        response.set(
          'Retry-After',
          String(Math.ceil(error.msBeforeNext / 1000)),
        );
        throw new ApiError(
          'rateLimited',
          `Rate limit ${name} allows ${maxRequestCount} requests in ${windowS} s.`,
        );
      }
    },

    /** Undoes one `countRequest`. */
    async refundRequest(key: string): Promise<void> {
      await limiter.reward(hashKey(key));
    },
  };
}
