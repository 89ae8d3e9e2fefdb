import { randomUUID } from 'node:crypto';
import request from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createUser } from '../../../__tests__/support/accounts';
import {
  createLogInput,
  createPhotoInput,
} from '../../../__tests__/support/records';
import { startTestServer } from '../../../__tests__/support/test-server';

const log = createLogInput();
const mySpot = { id: randomUUID(), name: 'House reef' };
const photo = createPhotoInput(log.id);

/** Method, path, body, and the status that another user gets. */
const CREATING_ROUTES = [
  ['post', '/v1/dive-logs', log, 201],
  ['post', '/v1/my-spots', mySpot, 201],
  ['post', '/v1/media', photo, 404],
  ['put', '/v1/favorites/kr-munseom', {}, 200],
  ['put', '/v1/collection/green-turtle', {}, 200],
  ['put', '/v1/spots/kr-munseom/review', { stars: 4 }, 200],
  ['put', '/v1/achievement-unlocks/dives-1', {}, 200],
];
const OWNER_ROUTES = [
  ...CREATING_ROUTES,
  ['get', '/v1/changes', undefined, 200],
  ['get', '/v1/profile', undefined, 200],
  ['patch', '/v1/profile', { displayName: 'Renamed' }, 200],
  ['delete', '/v1/profile', undefined, 204],
  ['delete', '/v1/auth/sessions/current', undefined, 204],
  ...[
    ['/v1/dive-logs', log],
    ['/v1/my-spots', mySpot],
  ].flatMap(([path, record]) => [
    ['post', `${path}/batch`, { items: [record] }, 204],
    ['post', `${path}/batch-deletions`, { ids: [record.id] }, 204],
    ['get', `${path}/${record.id}`, undefined, 404],
    ['patch', `${path}/${record.id}`, { notes: 'Edited' }, 404],
    ['delete', `${path}/${record.id}`, undefined, 404],
  ]),
  ['delete', `/v1/media/${photo.id}`, undefined, 404],
  ['delete', '/v1/favorites/kr-munseom', undefined, 204],
  ['delete', '/v1/collection/green-turtle', undefined, 204],
  ['delete', '/v1/spots/kr-munseom/review', undefined, 204],
  ['post', `/v1/reviews/${randomUUID()}/reports`, { reason: 'spam' }, 404],
];

let server;
let owner;

async function createUserWithRecords() {
  const user = await createUser(server);
  for (const [method, path, body] of CREATING_ROUTES) {
    expect((await user.api[method](path).send(body)).ok).toBe(true);
  }
  return user;
}

beforeAll(async () => {
  server = await startTestServer();
  owner = await createUserWithRecords();
});
afterAll(() => server.close());

describe.each(OWNER_ROUTES)('%s %s', (method, path, body, otherUserStatus) => {
  it('responds 401 without a token', async () => {
    await request(server.url)[method](path).send(body).expect(401);
  });

  it("gives another user's token no access to the owner's records", async () => {
    const { body: expectedChanges } = await owner.api.get('/v1/changes');
    const { api } = await createUser(server);
    const { text } = await api[method](path).send(body).expect(otherUserStatus);
    expect(text).not.toContain(owner.id);
    await owner.api.get('/v1/changes').expect(200, expectedChanges);
  });
});
