import { randomUUID } from 'node:crypto';
import request from 'supertest';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { createUser } from '../../__tests__/support/accounts';
import { injectFaultDuringWrite } from '../../__tests__/support/database-faults';
import { listLogIds, postLog } from '../../__tests__/support/log-requests';
import { createLogInput } from '../../__tests__/support/records';
import { startServerInstance } from '../../__tests__/support/test-server';
import {
  createTemporaryDatabase,
  runMaintenanceStatement,
} from '../../dev/database';
import { createPool, runTransaction, SERVER_POOL_TIMEOUTS } from './database';
import { createLogger } from './logger';
import { lockOwner } from './records/queries';

const logger = createLogger('silent');
/** Identifies the connections of `server`. */
const applicationName = randomUUID();

let database;
let server;

function createTestPool(timeouts) {
  const pool = createPool(database.url, logger, timeouts);
  onTestFinished(() => pool.end());
  return pool;
}

/** Uses a connection outside the database, which can be closed to new ones. */
async function terminateServerConnections() {
  await runMaintenanceStatement(
    database.url,
    () =>
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = '${applicationName}'`,
  );
  await expect.poll(() => server.pool.totalCount, { timeout: 20_000 }).toBe(0);
}

function setConnectionsAllowed(isAllowed) {
  return runMaintenanceStatement(
    database.url,
    name => `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`,
  );
}

beforeAll(async () => {
  database = await createTemporaryDatabase({ hasCatalog: false });
  const pool = createPool(database.url, logger, {
    ...SERVER_POOL_TIMEOUTS,
    application_name: applicationName,
  });
  server = await startServerInstance(pool, { logger });
});

afterAll(async () => {
  await server.close();
  await server.pool.end();
  await database.drop();
});

describe('a write whose connection is terminated', () => {
  function sendInterruptedWrite(api, log) {
    return injectFaultDuringWrite(database.pool, {
      sendWrite: () => postLog(api, log),
      causeFault: terminateServerConnections,
    });
  }

  test('is a 503', async () => {
    const { api } = await createUser(server);

    expect((await sendInterruptedWrite(api, createLogInput())).status).toBe(
      503,
    );
  });

  test('is saved when it is repeated', async () => {
    const { api } = await createUser(server);
    const log = createLogInput();
    await sendInterruptedWrite(api, log);

    await postLog(api, log);

    expect(await listLogIds(api)).toEqual([log.id]);
  });
});

describe('a database outage', () => {
  const log = createLogInput();
  let api;

  beforeEach(async () => {
    ({ api } = await createUser(server));
    await postLog(api, log).expect(201);
    await setConnectionsAllowed(false);
    await terminateServerConnections();
  });
  afterEach(() => setConnectionsAllowed(true));

  test.each(['/v1/spots', '/v1/conditions', '/v1/ratings'])(
    'makes %s a 503 only while it lasts',
    async path => {
      await request(server.url).get(path).expect(503);
      await setConnectionsAllowed(true);
      await request(server.url).get(path).expect(200);
    },
  );

  test('does not turn a valid token into a 401', async () => {
    await api.get('/v1/changes').expect(503);
  });

  test('loses no acknowledged write', async () => {
    await setConnectionsAllowed(true);

    expect(await listLogIds(api)).toEqual([log.id]);
  });
});

test("a transaction that an instance abandons does not keep its owner's writes blocked", async () => {
  const { id, api } = await createUser(server);
  const pool = createTestPool({ idle_in_transaction_session_timeout: 1000 });

  const transaction = runTransaction(pool, async client => {
    await lockOwner({ database: client, ownerId: id });
    await postLog(api, createLogInput());
  });

  await expect(transaction).rejects.toThrow();
  expect(await listLogIds(api)).toHaveLength(1);
});

test('a connection whose transaction could not be rolled back is not reused', async () => {
  const pool = createTestPool({ query_timeout: 100 });

  await expect(
    runTransaction(pool, client => client.query('SELECT pg_sleep(30)')),
  ).rejects.toThrow('Query read timeout');

  expect(pool.totalCount).toBe(0);
});
