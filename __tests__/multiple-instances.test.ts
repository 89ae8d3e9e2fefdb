import { countBy, range } from 'es-toolkit';
import request from 'supertest';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { createPool } from '../server/src/database';
import { createApi, createEmail, createUser } from './support/accounts';
import { listLogIds, postLog } from './support/log-requests';
import { createMediaItem } from './support/media-server';
import { createLogInput, createLogInputs } from './support/records';
import { startPhonePair } from './support/sync-phone';
import { PHOTO_CONTENT } from './support/test-media';
import { startServerInstance, startTestServer } from './support/test-server';

let first;
let second;

/** Sends `requestCount` concurrent requests, to the two instances in turn. */
function sendRoundRobinRequests(requestCount, sendRequest) {
  return Promise.all(
    range(requestCount).map(index =>
      sendRequest(index % 2 === 0 ? first : second, index),
    ),
  );
}

function requestCode(instance, email) {
  return request(instance.url).post('/v1/auth/codes').send({ email });
}

/** Makes a phone send its requests to the two instances in turn, as a load balancer would. */
function alternateInstances({ device }) {
  let requestCount = 0;
  device.services.httpClient.interceptors.request.use(config => ({
    ...config,
    baseURL: (requestCount++ % 2 === 0 ? first : second).url,
  }));
}

beforeAll(async () => {
  first = await startTestServer();
  second = await startServerInstance(
    createPool(first.databaseUrl, first.logger),
  );
});

beforeEach(() => first.pool.query('DELETE FROM rate_limits'));

afterAll(async () => {
  await second.close();
  await second.pool.end();
  await first.close();
});

test('a code from one instance signs in on the other', async () => {
  const email = createEmail();
  await requestCode(first, email);

  await request(second.url)
    .post('/v1/auth/sessions')
    .send({ email, code: first.mailer.getLastCode(email) })
    .expect(201);
});

test('a sign-out on one instance revokes the token on the other', async () => {
  const { api, token } = await createUser(first);
  await api.get('/v1/profile').expect(200);

  await createApi(second, token).delete('/v1/auth/sessions/current');

  await api.get('/v1/profile').expect(401);
});

test('the instances share the limit of 8 codes an hour per email', async () => {
  const email = createEmail();

  const responses = await sendRoundRobinRequests(12, instance =>
    requestCode(instance, email),
  );

  expect(countBy(responses, ({ status }) => status)).toEqual({
    204: 8,
    429: 4,
  });
});

test("one account's concurrent writes to both instances are all saved", async () => {
  const { api, token } = await createUser(first);
  // More than both pools have connections.
  const logs = createLogInputs(50);

  await sendRoundRobinRequests(50, (instance, index) =>
    postLog(createApi(instance, token), logs[index]),
  );

  expect(await listLogIds(api)).toHaveLength(50);
});

test('two phones converge when their requests alternate between the instances', async () => {
  const phones = await startPhonePair(first);
  phones.forEach(alternateInstances);
  const log = phones[0].state.saveRecord('diveLog', createLogInput());
  phones[0].state.patchRecord('diveLog', log, { notes: 'Calm' });

  await phones[0].syncRecords();
  await phones[1].syncRecords();

  expect(phones[1].state.records.diveLog.get(log.id).notes).toBe('Calm');
});

test('a photo uploaded to one instance downloads from the other', async () => {
  const photo = await createMediaItem(first);
  await photo.putContent(PHOTO_CONTENT);

  await createApi(second, photo.user.token)
    .get(`${photo.itemPath}/content`)
    .expect(200, PHOTO_CONTENT);
});

test("a review sent to one instance changes the other's ratings at once", async () => {
  const { api } = await createUser(first);
  await request(second.url).get('/v1/ratings');

  await api.put('/v1/spots/kr-munseom/review').send({ stars: 4 });

  await request(second.url)
    .get('/v1/ratings')
    .expect({
      items: [{ spotId: 'kr-munseom', ratingAvg: 4, ratingCount: 1 }],
    });
});

test('a catalogue edit in SQL reaches both instances at once', async () => {
  const getSpot = instance => request(instance.url).get('/v1/spots/kr-munseom');
  await sendRoundRobinRequests(2, getSpot);

  await first.pool.query(
    "UPDATE spots SET max_depth_m = 99 WHERE id = 'kr-munseom'",
  );

  const responses = await sendRoundRobinRequests(2, getSpot);
  expect(responses.map(({ body }) => body.maxDepthM)).toEqual([99, 99]);
});

test('only one instance refreshes the weather', async () => {
  // Two batches, which the instances could otherwise divide between them.
  await first.pool.query(
    "UPDATE spots SET is_hidden = true WHERE id IN (SELECT id FROM spots WHERE id <> 'kr-munseom' OFFSET 60)",
  );
  const fetchSpies = [first, second].map(instance =>
    vi.spyOn(instance.weatherProvider, 'fetchSeries'),
  );

  await sendRoundRobinRequests(2, instance =>
    instance.conditionsService.refreshDueSpots(),
  );

  expect(fetchSpies.map(spy => spy.mock.calls.length).sort()).toEqual([0, 2]);
});
