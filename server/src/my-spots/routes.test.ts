import { randomUUID } from 'node:crypto';
import { mySpotConditionsSchema } from '@sumbi/models/my-spots';
import { range } from 'es-toolkit';
import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../../__tests__/support/accounts';
import { createConditionsFixture } from '../../../__tests__/support/conditions-server';

const JEJU = { lat: 33.2264, lon: 126.5661 };

const setUpServer = createConditionsFixture();

/** Creates a My Spot and returns its path. */
async function createSpot({ api }, fields = JEJU) {
  const id = randomUUID();
  await api
    .post('/v1/my-spots')
    .send({ id, name: 'House reef', ...fields })
    .expect(201);
  return `/v1/my-spots/${id}`;
}

async function fetchNewSpotConditions(user, fields) {
  return user.api.get(`${await createSpot(user, fields)}/conditions`);
}

async function setUpOwner(options) {
  const server = await setUpServer(options);
  return { server, owner: await createUser(server) };
}

describe('GET /v1/my-spots/:id/conditions', () => {
  it('returns the scored conditions to the owner', async () => {
    const { server, owner } = await setUpOwner();
    server.weather.setValues({ wave_height: 1.5, wind_speed_10m: 7 });

    const { body } = await fetchNewSpotConditions(owner);

    expect(mySpotConditionsSchema.parse(body)).toMatchObject({
      cellId: '33.25,126.55',
      score: 69,
    });
  });

  it('responds with 401 without a token', async () => {
    const { server, owner } = await setUpOwner();
    const path = await createSpot(owner);

    await request(server.url).get(`${path}/conditions`).expect(401);
  });

  it("responds with 404 to another user's token", async () => {
    const { server, owner } = await setUpOwner();
    const path = await createSpot(owner);
    const otherUser = await createUser(server);

    await otherUser.api.get(`${path}/conditions`).expect(404);
  });

  it('responds with 410 for a deleted spot', async () => {
    const { owner } = await setUpOwner();
    const path = await createSpot(owner);
    await owner.api.delete(path);

    await owner.api.get(`${path}/conditions`).expect(410);
  });

  it('responds with 422 for an id that is not a UUID', async () => {
    const { owner } = await setUpOwner();

    await owner.api.get('/v1/my-spots/%00/conditions').expect(422);
  });

  it('names the missing fields of a spot without a position', async () => {
    const { owner } = await setUpOwner();

    const { body } = await fetchNewSpotConditions(owner, {});

    expect(body.error.fields).toEqual({ lat: 'required', lon: 'required' });
  });

  it('sends the weather source coordinates rounded to 0.05°', async () => {
    const { server, owner } = await setUpOwner();

    await fetchNewSpotConditions(owner);

    const sentPositions = server.weather.requests.map(
      ({ url: { searchParams } }) =>
        `${searchParams.get('latitude')} ${searchParams.get('longitude')}`,
    );
    expect(sentPositions).toEqual(['33.2500 126.5500', '33.2500 126.5500']);
  });

  it('fetches the weather once for two spots in one cell', async () => {
    const { server, owner } = await setUpOwner();

    await fetchNewSpotConditions(owner);
    await fetchNewSpotConditions(owner, { lat: 33.26, lon: 126.54 });

    expect(server.listBatchSizes()).toEqual([1]);
  });

  it('follows a moved spot', async () => {
    const { server, owner } = await setUpOwner();
    const path = await createSpot(owner);
    await owner.api.get(`${path}/conditions`);
    server.weather.setValues({ sea_surface_temperature: 29 });

    await owner.api.patch(path).send({ lat: -8.27, lon: 115.59 });

    const { body } = await owner.api.get(`${path}/conditions`);
    expect(body).toMatchObject({ cellId: '-8.25,115.6', waterTempC: 29 });
  });
});

describe('after 30 weather fetches by one user', () => {
  async function exhaustFetchLimit() {
    const { server, owner } = await setUpOwner();
    // Without waves, no request spends time on tide prediction.
    server.weather.setValues({ wave_height: null });
    for (const lat of range(30)) {
      await fetchNewSpotConditions(owner, { lat, lon: 10 });
    }
    return { server, owner };
  }

  it('refuses a new cell without calling the weather source', async () => {
    const { server, owner } = await exhaustFetchLimit();

    const response = await fetchNewSpotConditions(owner);

    expect(response.status).toBe(429);
    expect(server.listBatchSizes()).toHaveLength(30);
  });

  it('still serves a cached cell', async () => {
    const { owner } = await exhaustFetchLimit();

    const response = await fetchNewSpotConditions(owner, { lat: 5, lon: 10 });

    expect(response.status).toBe(200);
  });

  it('still fetches for another user', async () => {
    const { server } = await exhaustFetchLimit();

    const response = await fetchNewSpotConditions(await createUser(server));

    expect(response.status).toBe(200);
  });
});
