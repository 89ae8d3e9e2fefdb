import { randomUUID } from 'node:crypto';
import { chunk, countBy, range } from 'es-toolkit';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import { createApi, createUser } from '../../../__tests__/support/accounts';
import {
  createLogInput,
  createLogInputs,
  createPhotoInput,
} from '../../../__tests__/support/records';
import {
  startServerInstance,
  startTestServer,
} from '../../../__tests__/support/test-server';

let server;
let user;
let api;
let log;
let logPath;
let initialRevision;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.setTime('2026-03-01T12:00:00Z');
  user = await createUser(server);
  api = user.api;
  log = (await api.post('/v1/dive-logs').send(createLogInput()).expect(201))
    .body;
  logPath = `/v1/dive-logs/${log.id}`;
  initialRevision = (await fetchChanges(0)).revision;
});
afterAll(() => server.close());

async function fetchChanges(sinceRevision) {
  return (await api.get('/v1/changes').query({ sinceRevision }).expect(200))
    .body;
}

describe('creating a record', () => {
  it('does not overwrite an existing id', async () => {
    await api.post('/v1/dive-logs').send({ ...log, maxDepthM: 30 });
    await api.get(logPath).expect(200, log);
  });

  it('does not restore a deleted id', async () => {
    await api.delete(logPath);
    await api.post('/v1/dive-logs').send(log).expect(204);
    await api.get(logPath).expect(404);
  });

  it("rejects a time that is in the future in the spot's zone", async () => {
    const { body } = await api
      .post('/v1/dive-logs')
      .send(createLogInput({ dateTime: '2026-03-01T22:00' }))
      .expect(422);
    expect(body.error.fields).toEqual({ dateTime: 'futureDate' });
  });

  it("tolerates a phone's clock that is 5 minutes ahead", async () => {
    await api
      .post('/v1/dive-logs')
      .send(createLogInput({ dateTime: '2026-03-01T21:05' }))
      .expect(201);
  });

  it('needs only a name for a My Spot', async () => {
    const { body } = await api
      .post('/v1/my-spots')
      .send({ id: randomUUID(), name: 'House reef' })
      .expect(201);
    expect(body).toMatchObject({
      name: 'House reef',
      lat: null,
      countryCode: null,
      activities: [],
    });
  });

  it('rejects a latitude without a longitude', async () => {
    const { body } = await api
      .post('/v1/my-spots')
      .send({ id: randomUUID(), name: 'House reef', lat: 33 });
    expect(body.error.fields).toEqual({ lon: 'required' });
  });

  it.each([
    '/v1/favorites/unknown',
    '/v1/collection/unknown',
    '/v1/achievement-unlocks/unknown',
    '/v1/spots/unknown/review',
  ])('responds 404 to PUT %s', async path => {
    await api.put(path).send({ stars: 3 }).expect(404);
  });

  it('refuses the 20,001st log', async () => {
    await server.pool.query(
      `INSERT INTO records SELECT $1, 'diveLog', gen_random_uuid(), -number, '{}'
      FROM generate_series(1, 19998) AS number`,
      [user.id],
    );
    await api.post('/v1/dive-logs').send(createLogInput()).expect(201);
    const { body } = await api
      .post('/v1/dive-logs')
      .send(createLogInput())
      .expect(422);
    expect(body.error.code).toBe('limitExceeded');
  });
});

describe('patching a record', () => {
  it('keeps concurrent edits of different fields', async () => {
    await Promise.all([
      api.patch(logPath).send({ notes: 'Calm' }),
      api.patch(logPath).send({ visibilityM: 20 }),
    ]);
    expect((await api.get(logPath)).body).toMatchObject({
      notes: 'Calm',
      visibilityM: 20,
      maxDepthM: 18,
    });
  });

  it('validates the merged record', async () => {
    const { body } = await api
      .patch(logPath)
      .send({ avgDepthM: 20 })
      .expect(422);
    expect(body.error.fields).toEqual({ avgDepthM: 'exceedsMaxDepth' });
  });

  it('increases updatedAt even if the edit is older than the stored one', async () => {
    const path = `/v1/dive-logs/${log.id}`;
    await api.patch(path).send({ updatedAt: '2099-01-01T00:00:00.000Z' });
    const { body } = await api
      .patch(path)
      .send({ updatedAt: '2026-03-01T00:00:00.000Z' });
    expect(body.updatedAt).toBe('2099-01-01T00:00:00.001Z');
  });

  it('cannot change the id', async () => {
    const { body } = await api.patch('/v1/profile').send({ id: randomUUID() });
    expect(body.id).toBe(user.id);
  });

  it('responds 410 if the record is deleted', async () => {
    await api.delete(logPath);
    await api.patch(logPath).send({ notes: 'Calm' }).expect(410);
  });
});

describe('an idempotency key', () => {
  it('keeps a late repeat from undoing a newer write', async () => {
    await api
      .patch(logPath)
      .set('Idempotency-Key', 'key-1')
      .send({ notes: 'First' });
    await api
      .patch(logPath)
      .set('Idempotency-Key', 'key-2')
      .send({ notes: 'Second' });
    const { body } = await api
      .patch(logPath)
      .set('Idempotency-Key', 'key-1')
      .send({ notes: 'First' })
      .expect(200);
    expect(body.notes).toBe('Second');
  });

  it('is applied once by two concurrent instances', async () => {
    const instance = await startServerInstance(server.pool, {
      clock: server.clock,
    });
    onTestFinished(instance.close);
    const apis = [api, createApi(instance, user.token)];
    await Promise.all(
      range(10).map(index =>
        apis[index % 2]
          .put('/v1/favorites/kr-munseom')
          .set('Idempotency-Key', 'key-1')
          .expect(200),
      ),
    );
    expect((await fetchChanges(0)).revision).toBe(initialRevision + 1);
  });
});

describe('a batch', () => {
  it('names its invalid items and saves none', async () => {
    const items = [createLogInput(), createLogInput({ durationMin: 0 })];
    const { body } = await api
      .post('/v1/dive-logs/batch')
      .send({ items })
      .expect(422);
    expect(body.error.fields).toEqual({ 'items.1.durationMin': 'tooSmall' });
    await api.get(`/v1/dive-logs/${items[0].id}`).expect(404);
  });

  it('saves a repeated id once', async () => {
    const item = createLogInput();
    await api
      .post('/v1/dive-logs/batch')
      .send({ items: [item, item, log] })
      .expect(204);
    expect((await fetchChanges(initialRevision)).items).toMatchObject([
      { id: item.id },
    ]);
  });

  it('stops naming invalid fields after 1,000', async () => {
    const { body } = await api
      .post('/v1/dive-logs/batch')
      .send({ items: createLogInputs(50, { speciesIds: range(100) }) });
    expect(Object.keys(body.error.fields)).toHaveLength(1000);
  });

  it('has at most 500 items', async () => {
    const { body } = await api
      .post('/v1/dive-logs/batch')
      .send({ items: createLogInputs(501) });
    expect(body.error.fields).toEqual({ items: 'tooLarge' });
  });
});

describe('a media item', () => {
  it('starts as pending whatever the request says', async () => {
    const { body } = await api
      .post('/v1/media')
      .send({ ...createPhotoInput(log.id), status: 'uploaded' });
    expect(body.status).toBe('pending');
  });

  it('is limited to 10 a log under concurrent requests', async () => {
    const responses = await Promise.all(
      range(12).map(() => api.post('/v1/media').send(createPhotoInput(log.id))),
    );
    expect(countBy(responses, ({ status }) => status)).toEqual({
      201: 10,
      422: 2,
    });
  });

  it('is deleted with its log', async () => {
    const { body: photo } = await api
      .post('/v1/media')
      .send(createPhotoInput(log.id));
    await api.delete(logPath);
    expect((await fetchChanges(initialRevision)).items).toMatchObject([
      { id: log.id, record: null },
      { id: photo.id, record: null },
    ]);
  });
});

describe('the change feed', () => {
  it('reports a deletion without content', async () => {
    await api.delete(logPath);
    expect((await fetchChanges(initialRevision)).items).toEqual([
      {
        type: 'diveLog',
        id: log.id,
        revision: initialRevision + 1,
        record: null,
      },
    ]);
  });

  it('continues a batch on the next page', async () => {
    await api.post('/v1/dive-logs/batch').send({ items: createLogInputs(500) });
    const firstPage = await fetchChanges(0);
    const secondPage = await fetchChanges(firstPage.nextCursor);
    expect([
      firstPage.items.length,
      secondPage.items.length,
      secondPage.nextCursor,
    ]).toEqual([500, 2, undefined]);
  });

  it('ends a page at the record that reaches 1 MB', async () => {
    const { revision } = await fetchChanges(0);
    // Each log takes 30.6 KB.
    const logs = createLogInputs(40, { notes: '바'.repeat(10_000) });
    for (const items of chunk(logs, 20)) {
      await api.post('/v1/dive-logs/batch').send({ items });
    }
    const firstPage = await fetchChanges(revision);
    const secondPage = await fetchChanges(firstPage.nextCursor);
    expect([firstPage.items.length, secondPage.items.length]).toEqual([33, 7]);
  });

  it.each(['-1', '1.5', 'abc', '1e30'])(
    'rejects sinceRevision=%s',
    async sinceRevision => {
      await api.get('/v1/changes').query({ sinceRevision }).expect(422);
    },
  );
});
