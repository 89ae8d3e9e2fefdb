import { DAY_MS, MINUTE_MS } from '@sumbi/models/time';
import { countBy, range } from 'es-toolkit';
import request from 'supertest';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createEmail, createUser } from '../../../__tests__/support/accounts';
import {
  createLogInput,
  createPhotoInput,
} from '../../../__tests__/support/records';
import { startTestServer } from '../../../__tests__/support/test-server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.pool.query('DELETE FROM rate_limits'));
afterAll(() => server.close());

function requestCode(body, instance = server) {
  return request(instance.url).post('/v1/auth/codes').send(body);
}

function verifyCode(body) {
  return request(server.url).post('/v1/auth/sessions').send(body);
}

async function fetchCredentials(email = createEmail(), language = 'en') {
  await requestCode({ email, language }).expect(204);
  return { email, code: server.mailer.getLastCode(email) };
}

function corruptCode({ email, code }) {
  return { email, code: code === '000000' ? '000001' : '000000' };
}

function sendConcurrentRequests(requestCount, sendRequest) {
  return Promise.all(range(requestCount).map(sendRequest));
}

/** Returns the names of the tables in which some row contains `text`. */
async function findTablesContaining(text) {
  const { rows } = await server.pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'
    AND strpos(query_to_xml(format('TABLE %I.%I', schemaname, tablename), false, false, '')::text, $1) > 0`,
    [text],
  );
  return rows.map(row => row.tablename);
}

describe('a sign-in code', () => {
  it('creates an account with the requested language and no display name', async () => {
    const { body } = await verifyCode(
      await fetchCredentials(createEmail(), 'ko'),
    );
    expect(body.profile).toMatchObject({
      displayName: null,
      language: 'ko',
      priorDiveCount: 0,
    });
  });

  it('opens the same account whatever the case and surrounding spaces of the email', async () => {
    const user = await createUser(server, { email: 'case@sumbi.test' });
    await requestCode({ email: ' Case@Sumbi.test' });
    const code = server.mailer.getLastCode('case@sumbi.test');
    const { body } = await verifyCode({ email: 'CASE@sumbi.test ', code });
    expect(body.profile.id).toBe(user.id);
  });

  it('works after 9 minutes', async () => {
    const credentials = await fetchCredentials();
    server.clock.advanceTime(9 * MINUTE_MS);
    await verifyCode(credentials).expect(201);
  });

  it('expires after 10 minutes', async () => {
    const credentials = await fetchCredentials();
    server.clock.advanceTime(10 * MINUTE_MS);
    const { body } = await verifyCode(credentials).expect(422);
    expect(body.error.fields).toEqual({ code: 'expiredCode' });
  });

  it('works once under concurrent requests', async () => {
    const credentials = await fetchCredentials();
    const responses = await sendConcurrentRequests(5, () =>
      verifyCode(credentials),
    );
    expect(countBy(responses, ({ status }) => status)).toEqual({
      201: 1,
      422: 4,
    });
  });

  it.each([
    [4, 201],
    [5, 422],
  ])(
    'after %d incorrect attempts gets status %d',
    async (attemptCount, expectedStatus) => {
      const credentials = await fetchCredentials();
      await sendConcurrentRequests(attemptCount, () =>
        verifyCode(corruptCode(credentials)),
      );
      await verifyCode(credentials).expect(expectedStatus);
    },
  );

  it('is compared with only 5 of 20 concurrent attempts', async () => {
    const credentials = corruptCode(await fetchCredentials());
    const responses = await sendConcurrentRequests(20, () =>
      verifyCode(credentials),
    );
    expect(countBy(responses, ({ body }) => body.error.fields.code)).toEqual({
      incorrectCode: 5,
      expiredCode: 15,
    });
  });

  it('is replaced by a newer code', async () => {
    const credentials = await fetchCredentials();
    await fetchCredentials(credentials.email);
    await verifyCode(credentials).expect(422);
  });

  it('is stored hashed', async () => {
    const { email, code } = await fetchCredentials();
    const { rows } = await server.pool.query(
      'SELECT * FROM sign_in_codes WHERE email = $1',
      [email],
    );
    expect(Object.values(rows[0]).join()).not.toContain(code);
  });
});

describe('a code request', () => {
  it('gets the same response with and without an account', async () => {
    const { email } = await createUser(server);
    await requestCode({ email }).expect(204, '');
    await requestCode({ email: createEmail() }).expect(204, '');
  });

  it.each(['diver', 'a@sumbi.test, b@sumbi.test', 'a@sumbi.test\nb', 7])(
    'rejects the email %j',
    async email => {
      const { body } = await requestCode({ email }).expect(422);
      expect(body.error.fields).toEqual({ email: 'invalid' });
    },
  );

  it('is limited to 120 an hour per IP address', async () => {
    await requestCode({ email: createEmail() });
    await server.pool.query(
      "UPDATE rate_limits SET points = 119 WHERE key LIKE 'codesPerIp:%'",
    );
    await requestCode({ email: createEmail() }).expect(204);
    await requestCode({ email: createEmail() })
      .expect(429)
      .expect('Retry-After', /^\d+$/);
  });
});

describe('a token', () => {
  it('is stored hashed', async () => {
    const { id, token } = await createUser(server);
    const { rows } = await server.pool.query(
      'SELECT * FROM sessions WHERE account_id = $1',
      [id],
    );
    expect(Object.values(rows[0]).join()).not.toContain(token);
  });

  it('is renewed by each use', async () => {
    const { api } = await createUser(server);
    server.clock.advanceTime(179 * DAY_MS);
    await api.get('/v1/profile').expect(200);
    server.clock.advanceTime(179 * DAY_MS);
    await api.get('/v1/profile').expect(200);
  });

  it('expires 180 days after its last use', async () => {
    const { api } = await createUser(server);
    server.clock.advanceTime(180 * DAY_MS);
    await api.get('/v1/profile').expect(401);
  });

  it('is the only one that its sign-out revokes', async () => {
    const first = await createUser(server);
    const second = await createUser(server, { email: first.email });
    await first.api.delete('/v1/auth/sessions/current').expect(204);
    await first.api.get('/v1/profile').expect(401);
    await second.api.get('/v1/profile').expect(200);
  });
});

describe('account deletion', () => {
  it('answers accountDeleted to every token of the account', async () => {
    const first = await createUser(server);
    const second = await createUser(server, { email: first.email });
    await first.api.delete('/v1/profile').expect(204);
    const { body } = await second.api.get('/v1/changes').expect(401);
    expect(body.error.code).toBe('accountDeleted');
  });

  it("leaves the account's id, email and name in no table", async () => {
    const { id, email, api } = await createUser(server, {
      displayName: 'Deleted Name',
    });
    await api
      .post('/v1/dive-logs')
      .set('Idempotency-Key', 'key-1')
      .send(createLogInput())
      .expect(201);
    await api.put('/v1/spots/kr-munseom/review').send({ stars: 4 }).expect(200);
    await requestCode({ email });
    await api.delete('/v1/profile');
    expect(
      await Promise.all([id, email, 'Deleted Name'].map(findTablesContaining)),
    ).toEqual([[], [], []]);
  });

  it("queues the account's media files for deletion", async () => {
    const { id, api } = await createUser(server);
    const { body: log } = await api
      .post('/v1/dive-logs')
      .send(createLogInput());
    const { body: photo } = await api
      .post('/v1/media')
      .send(createPhotoInput(log.id));
    await api.delete('/v1/profile');
    const { rows } = await server.pool.query(
      'SELECT media_id FROM pending_file_deletions WHERE owner_id = $1',
      [id],
    );
    expect(rows).toEqual([{ media_id: photo.id }]);
  });

  it('changes the status that a phone without a token reads', async () => {
    const { id, api } = await createUser(server);
    const getStatus = () =>
      request(server.url).get(`/v1/accounts/${id}/status`);
    await getStatus().expect(200, { isDeleted: false });
    await api.delete('/v1/profile');
    await getStatus().expect(200, { isDeleted: true });
  });

  it('lets the email start a new account', async () => {
    const { id, email, api } = await createUser(server);
    await api.delete('/v1/profile');
    const { body } = await verifyCode(await fetchCredentials(email)).expect(
      201,
    );
    expect(body.profile.id).not.toBe(id);
  });
});
