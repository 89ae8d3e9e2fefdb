import {
  randomBytes,
  randomInt,
  scrypt,
  type ScryptOptions,
} from 'node:crypto';
import { promisify } from 'node:util';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '@sumbi/models/accounts';
import type { Language } from '@sumbi/models/language';
import { MINUTE_MS } from '@sumbi/models/time';
import type { Pool } from 'pg';
import type { Queryable } from '../database';
import { ApiError } from '../http/api-error';

const MAX_ATTEMPT_COUNT = 5;
const SALT_BYTE_COUNT = 16;
const HASH_BYTE_COUNT = 32;
// The CPU time of the defaults in 1 MB instead of 16 MB, which glibc would retain for each thread.
const SCRYPT_OPTIONS = { cost: 1024, parallelization: 16 };

const computeScrypt = promisify<string, Buffer, number, ScryptOptions, Buffer>(
  scrypt,
);

/** A slow hash, because a fast one is reversed by trying all 10^6 codes. */
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return computeScrypt(code, salt, HASH_BYTE_COUNT, SCRYPT_OPTIONS);
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

/** Replaces any earlier code of `email`. */
export async function saveSignInCode(
  database: Queryable,
  {
    email,
    code,
    language,
  }: { email: string; code: string; language: Language },
  now: Date,
): Promise<void> {
  const salt = randomBytes(SALT_BYTE_COUNT);
  const expiresAt = new Date(
    now.getTime() + SIGN_IN_CODE_LIFETIME_MIN * MINUTE_MS,
  );
  await database.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [
    now,
  ]);
  await database.query(
    `INSERT INTO sign_in_codes (email, language, salt, code_hash, expires_at)
    VALUES ($1, $2, $3, $4, $5)
    ON CONFLICT (email) DO UPDATE
    SET language = $2, salt = $3, code_hash = $4, expires_at = $5, attempt_count = 0`,
    [email, language, salt, await hashCode(code, salt), expiresAt],
  );
}

/**
 * Counts an attempt and returns the hash of the attempted `code`. It commits before any
 * comparison, so that neither concurrent requests nor a rollback yield extra attempts.
 */
export async function countCodeAttempt(
  pool: Pool,
  { email, code }: { email: string; code: string },
  now: Date,
): Promise<Buffer> {
  const { rows } = await pool.query<{ salt: Buffer }>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
    WHERE email = $1 AND expires_at > $2 AND attempt_count < $3
    RETURNING salt`,
    [email, now, MAX_ATTEMPT_COUNT],
  );
  if (!rows[0]) {
    throw new ApiError(
      'validationFailed',
      `code: The code is expired, used, or past its ${MAX_ATTEMPT_COUNT} attempts.`,
      { code: 'expiredCode' },
    );
  }
  return hashCode(code, rows[0].salt);
}

/** Deletes the code and returns the language in which it was requested. Throws a 422 if `codeHash` does not match. */
export async function consumeSignInCode(
  database: Queryable,
  email: string,
  codeHash: Buffer,
): Promise<Language> {
  const { rows } = await database.query<{ language: Language }>(
    'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 RETURNING language',
    [email, codeHash],
  );
  if (!rows[0]) {
    throw new ApiError('validationFailed', 'code: The code is incorrect.', {
      code: 'incorrectCode',
    });
  }
  return rows[0].language;
}
