import request from 'supertest';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createUser } from '../../__tests__/support/accounts';
import {
  startServerInstance,
  startTestServer,
} from '../../__tests__/support/test-server';
import { createPool } from './database';
import { createLogger } from './logger';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('the health check passes while the database answers', async () => {
  expect((await request(server.url).get('/health')).body).toEqual({
    status: 'ok',
  });
});

test('the health check fails without a database', async () => {
  const instance = await startServerInstance(
    createPool(
      server.databaseUrl.replace('sumbi_test', 'missing'),
      server.logger,
    ),
    { logger: createLogger('silent') },
  );
  onTestFinished(instance.close);

  expect((await request(instance.url).get('/health')).status).toBe(503);
});

test('an unknown route has the error format', async () => {
  const { body } = await request(server.url).get('/v1/unknown');

  expect(body).toEqual({
    error: { code: 'notFound', message: 'No route matches GET /v1/unknown.' },
  });
});

test('a personal response is not cacheable', async () => {
  const { api } = await createUser(server);

  await api.get('/v1/profile').expect('Cache-Control', 'no-store');
});

test('a malformed JSON body is a 400', async () => {
  const { status, body } = await request(server.url)
    .post('/v1/auth/codes')
    .type('json')
    .send('{"email":');

  expect([status, body.error.code]).toEqual([400, 'badRequest']);
});

test('a JSON body over 1 MB is a 413', async () => {
  const { status, body } = await request(server.url)
    .post('/v1/auth/codes')
    .send({ email: 'a'.repeat(1024 * 1024) });

  expect([status, body.error.code]).toEqual([413, 'payloadTooLarge']);
});

test("a request's log entry has the route pattern and nothing about the client", async () => {
  const entries = [];
  const logger = createLogger('info', {
    write: line => entries.push(JSON.parse(line)),
  });
  const instance = await startServerInstance(server.pool, { logger });
  onTestFinished(instance.close);

  await request(instance.url)
    .get('/v1/spots/kr-munseom?email=diver@sumbi.test')
    .auth('secret', { type: 'bearer' });

  await vi.waitFor(() =>
    expect(entries).toEqual([
      {
        level: 30,
        time: expect.any(Number),
        pid: process.pid,
        hostname: expect.any(String),
        method: 'GET',
        route: '/v1/spots/:spotId',
        status: 200,
        durationMs: expect.any(Number),
        msg: 'Request completed',
      },
    ]),
  );
});
