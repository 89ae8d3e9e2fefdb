import { randomUUID } from 'node:crypto';
import request from 'supertest';
import { createTestAccount } from '../../dev/test-logins';
import { createSession } from '../../server/src/accounts/sessions';

export function createEmail() {
  return `${randomUUID()}@sumbi.test`;
}

/** Returns a supertest agent that sends `token`. */
export function createApi(server, token) {
  return request.agent(server.url).auth(token, { type: 'bearer' });
}

/** Creates an account and a session directly in the database. `api` sends requests as that user. */
export async function createUser(
  server,
  { email = createEmail(), displayName = 'Test Diver' } = {},
) {
  const profile = await createTestAccount(server.pool, { email, displayName });
  const token = await createSession(
    server.pool,
    profile.id,
    server.clock.now(),
  );
  return { id: profile.id, email, token, api: createApi(server, token) };
}

/** Signs a phone in through the API, with the code from the mail. */
export async function signIn(server, accountStore, email = createEmail()) {
  // Every test connects from the same IP address.
  await server.pool.query('DELETE FROM rate_limits');
  const { requestCode, verifyCode } = accountStore.getState();
  await requestCode(email, 'en');
  await verifyCode(email, server.mailer.getLastCode(email));
}
