import type { Profile } from '@sumbi/models/accounts';
import type { Language } from '@sumbi/models/language';
import type { PoolClient } from 'pg';
import type { Queryable } from '../database';
import { getRecord, writeRecords } from '../records/queries';

/** Returns the profile of `email`'s account, which it creates on first use. */
export async function findOrCreateAccount(
  client: PoolClient,
  { email, language }: { email: string; language: Language },
  now: Date,
): Promise<Profile> {
  // The update changes nothing, but makes RETURNING yield an existing row too.
  const { rows } = await client.query<{ id: string; revision: number }>(
    `INSERT INTO accounts (email, created_at) VALUES ($1, $2)
    ON CONFLICT (email) DO UPDATE SET email = $1
    RETURNING id, revision`,
    [email, now],
  );
  const { id, revision } = rows[0]!;
  const scope = { database: client, ownerId: id };
  if (revision > 0) {
    return getRecord(scope, 'profile', id);
  }
  const profile: Profile = {
    id,
    displayName: null,
    language,
    units: 'metric',
    homeHemisphere: 'north',
    priorDiveCount: 0,
    blockedAuthorIds: [],
  };
  await writeRecords(scope, 'profile', [profile]);
  return profile;
}

/** The foreign keys delete the account's records and reports, and detach its sessions and reviews. */
export async function deleteAccount(
  database: Queryable,
  accountId: string,
): Promise<void> {
  await database.query(
    'DELETE FROM sign_in_codes WHERE email = (SELECT email FROM accounts WHERE id = $1)',
    [accountId],
  );
  await database.query('DELETE FROM accounts WHERE id = $1', [accountId]);
}

/** Returns false for an existing account and for an unknown id alike. */
export async function isAccountDeleted(
  database: Queryable,
  accountId: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'SELECT FROM deleted_accounts WHERE id_hash = sha256(uuid_send($1))',
    [accountId],
  );
  return rowCount === 1;
}
