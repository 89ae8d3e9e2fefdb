import type { Profile } from '@sumbi/models/accounts';
import type { Pool } from 'pg';
import { findOrCreateAccount } from '../server/src/accounts/queries';
import { runTransaction } from '../server/src/database';
import { writeRecords } from '../server/src/records/queries';

interface TestLogin {
  email: string;
  displayName: string;
}

/** They sign in like any account, with the code that the mail stand-in prints. */
export const TEST_LOGINS = {
  sample: { email: 'diver@sumbi.test', displayName: 'Test Diver' },
  empty: { email: 'empty@sumbi.test', displayName: 'New Diver' },
} satisfies Record<string, TestLogin>;

/** Creates an account that already has a display name. An existing one keeps its profile. */
export function createTestAccount(
  pool: Pool,
  { email, displayName }: TestLogin,
): Promise<Profile> {
  return runTransaction(pool, async database => {
    const profile = await findOrCreateAccount(
      database,
      { email, language: 'en' },
      new Date(),
    );
    if (profile.displayName !== null) {
      return profile;
    }
    const namedProfile = { ...profile, displayName };
    await writeRecords({ database, ownerId: profile.id }, 'profile', [
      namedProfile,
    ]);
    return namedProfile;
  });
}

export async function createTestLogins(pool: Pool): Promise<void> {
  for (const login of Object.values(TEST_LOGINS)) {
    await createTestAccount(pool, login);
  }
}
