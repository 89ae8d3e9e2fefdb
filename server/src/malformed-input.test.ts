import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createEmail, createUser } from '../../__tests__/support/accounts';
import { listAppRoutes } from '../../__tests__/support/app-routes';
import { createDiveLog } from '../../__tests__/support/dive-logs';
import {
  createMalformedBodies,
  malformedHeaders,
  malformedQueries,
  malformedSegments,
} from '../../__tests__/support/malformed-values';
import { createPhotoInput } from '../../__tests__/support/records';
import { PHOTO_CONTENT } from '../../__tests__/support/test-media';
import { startTestServer } from '../../__tests__/support/test-server';

const log = createDiveLog({ speciesIds: ['green-turtle'] });
const { createdAt } = log;
const mySpot = {
  id: randomUUID(),
  name: 'House reef',
  lat: 33.2,
  lon: 126.5,
  countryCode: 'KR',
  difficulty: 'beginner',
  maxDepthM: 18,
  activities: ['scuba'],
  notes: 'Calm',
  createdAt,
};
const photo = { ...createPhotoInput(log.id), durationS: null, createdAt };
const pendingPhoto = createPhotoInput(log.id);
const profile = {
  displayName: 'Diver',
  language: 'ko',
  units: 'metric',
  homeHemisphere: 'north',
  priorDiveCount: 4,
  blockedAuthorIds: [randomUUID()],
};
const email = createEmail();
const reviewId = randomUUID();
const spotId = 'kr-munseom';

function createRecordSamples(path, record) {
  const { id } = record;
  const newRecord = { ...record, id: randomUUID() };
  return {
    [`POST ${path}`]: { body: newRecord },
    [`POST ${path}/batch`]: { body: { items: [newRecord] } },
    [`POST ${path}/batch-deletions`]: { body: { ids: [id] } },
    [`GET ${path}/:id`]: { id },
    [`PATCH ${path}/:id`]: { id, body: record },
    [`DELETE ${path}/:id`]: { id },
  };
}

/** A well-formed request for each route: its path parameter and its body. */
const SAMPLE_REQUESTS = {
  'GET /health': {},
  'GET /v1/spots': {},
  'GET /v1/species': {},
  'GET /v1/achievements': {},
  'GET /v1/conditions': {},
  'GET /v1/ratings': {},
  'GET /v1/spots/:spotId': { id: spotId },
  'GET /v1/spots/:spotId/conditions': { id: spotId },
  'GET /v1/spots/:spotId/reviews': { id: spotId },
  'GET /v1/species/:speciesId/image': { id: 'green-turtle' },
  'POST /v1/auth/codes': { body: { email, language: 'en' } },
  'POST /v1/auth/sessions': { body: { email, code: '123456' } },
  'DELETE /v1/auth/sessions/current': {},
  'GET /v1/accounts/:accountId/status': { id: randomUUID() },
  'GET /v1/changes': {},
  'GET /v1/profile': {},
  'PATCH /v1/profile': { body: profile },
  'DELETE /v1/profile': {},
  ...createRecordSamples('/v1/dive-logs', log),
  ...createRecordSamples('/v1/my-spots', mySpot),
  'GET /v1/my-spots/:id/conditions': { id: mySpot.id },
  'PUT /v1/favorites/:id': { id: spotId, body: { createdAt } },
  'DELETE /v1/favorites/:id': { id: spotId },
  'PUT /v1/collection/:id': { id: 'green-turtle', body: { createdAt } },
  'DELETE /v1/collection/:id': { id: 'green-turtle' },
  'PUT /v1/spots/:id/review': { id: spotId, body: { stars: 4, text: 'Calm' } },
  'DELETE /v1/spots/:id/review': { id: spotId },
  'PUT /v1/achievement-unlocks/:id': {
    id: 'dives-1',
    body: { unlockedAt: createdAt },
  },
  'POST /v1/reviews/:reviewId/reports': {
    id: reviewId,
    body: { reason: 'spam' },
  },
  'POST /v1/media': { body: { ...photo, id: randomUUID() } },
  'DELETE /v1/media/:id': { id: photo.id },
  'PUT /v1/media/:id/content': { id: pendingPhoto.id },
  'GET /v1/media/:id/content': { id: photo.id },
  'GET /v1/media/:id/thumbnail': { id: photo.id },
};

let server;

/** The records make the samples' ids valid, so that a malformed part is not hidden by a 404. */
async function createUserWithRecords() {
  const { api } = await createUser(server);
  await api.post('/v1/dive-logs').send(log).expect(201);
  await api.post('/v1/my-spots').send(mySpot).expect(201);
  await api.post('/v1/media').send(pendingPhoto).expect(201);
  await api.post('/v1/media').send(photo).expect(201);
  await api
    .put(`/v1/media/${photo.id}/content`)
    .send(PHOTO_CONTENT)
    .expect(200);
  return api;
}

beforeAll(async () => {
  server = await startTestServer({ trustedProxyCount: 1 });
  await server.pool.query(
    `INSERT INTO reviews (id, spot_id, stars, text, created_at, updated_at)
    VALUES ($1, $2, 4, '', now(), now())`,
    [reviewId, spotId],
  );
});
afterAll(() => server.close());

it('has a sample request for every route', () => {
  expect(Object.keys(SAMPLE_REQUESTS).sort()).toEqual(
    listAppRoutes(server).sort(),
  );
});

describe.each(Object.entries(SAMPLE_REQUESTS))('%s', (route, sample) => {
  const [method, pathPattern] = route.split(' ');

  function sendRequest(api, { id, query = '', headers = {}, body }) {
    const path = pathPattern.replace(/:\w+/, () => id);
    return api[method.toLowerCase()](`${path}?${query}`)
      .type('json')
      .set(headers)
      .send(body);
  }

  it('never responds 5xx to a malformed request', async () => {
    const api = await createUserWithRecords();
    const malformedParts = fc.oneof(
      fc.record({ id: malformedSegments }),
      fc.record({ query: malformedQueries }),
      fc.record({ headers: malformedHeaders }),
      {
        arbitrary: fc.record({ body: createMalformedBodies(sample.body) }),
        weight: sample.body ? 9 : 1,
      },
    );

    await fc.assert(
      fc.asyncProperty(malformedParts, async malformedPart => {
        const { status } = await sendRequest(api, {
          id: sample.id,
          body: JSON.stringify(sample.body),
          ...malformedPart,
        });
        expect(status).toBeLessThan(500);
      }),
      { seed: 1, numRuns: sample.body ? 80 : 20 },
    );
  });
});
