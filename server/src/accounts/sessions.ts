import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@sumbi/models/time';
import type { Request } from 'express';
import type { Pool } from 'pg';
import type { Clock } from '../clock';
import type { Queryable } from '../database';
import { ApiError } from '../http/api-error';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_MS = 180 * DAY_MS;
// Avoids a database write for each consecutive request of one sync.
const MIN_RENEWAL_INTERVAL_MS = 60_000;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

function getTokenHash(request: Request): Buffer {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) {
    throw new ApiError(
      'unauthorized',
      'The Authorization header has no bearer token.',
    );
  }
  return hashToken(token);
}

function getExpiryTime(lastUseTime: Date): Date {
  return new Date(lastUseTime.getTime() + SESSION_LIFETIME_MS);
}

/** Returns the new session's token. */
export async function createSession(
  database: Queryable,
  accountId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database.query(
    'INSERT INTO sessions (token_hash, account_id, expires_at) VALUES ($1, $2, $3)',
    [hashToken(token), accountId, getExpiryTime(now)],
  );
  return token;
}

export async function deleteSession(
  database: Queryable,
  request: Request,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [
    getTokenHash(request),
  ]);
}

export async function deleteExpiredSessions(
  database: Queryable,
  now: Date,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
}

/** Returns the id of the account that the bearer token belongs to, and renews the session. Throws a 401 otherwise. */
export async function authenticateRequest(
  { pool, clock }: { pool: Pool; clock: Clock },
  request: Request,
): Promise<string> {
  const now = clock.now();
  const { rows } = await pool.query<{ accountId: string | null }>({
    name: 'authenticateRequest',
    text: `WITH renewal AS (
      UPDATE sessions SET expires_at = $3
      WHERE token_hash = $1 AND expires_at > $2 AND account_id IS NOT NULL
        AND expires_at + $4 * interval '1 millisecond' < $3
    )
    SELECT account_id AS "accountId" FROM sessions WHERE token_hash = $1 AND expires_at > $2`,
    values: [
      getTokenHash(request),
      now,
      getExpiryTime(now),
      MIN_RENEWAL_INTERVAL_MS,
    ],
  });
  const [session] = rows;
  if (!session) {
    throw new ApiError('unauthorized', 'The token is unknown or expired.');
  }
  if (session.accountId === null) {
    throw new ApiError('accountDeleted', "The token's account is deleted.");
  }
  return session.accountId;
}
