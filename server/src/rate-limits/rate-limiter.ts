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
        // Hashed, so that the table holds no email or IP address.
        await limiter.consume(createHash('sha256').update(key).digest('hex'));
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
  };
}
