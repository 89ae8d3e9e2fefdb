import { conditionsSchema } from '@sumbi/models/conditions';
import { HOUR_MS, MINUTE_MS } from '@sumbi/models/time';
import { noop, range } from 'es-toolkit';
import request from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { createConditionsFixture } from '../../../__tests__/support/conditions-server';

const VALUES_SCORING_69 = {
  wave_height: 1.5,
  wind_speed_10m: 7,
  sea_surface_temperature: 26,
};

const setUpServer = createConditionsFixture();

describe('GET /v1/spots/:id/conditions', () => {
  it('returns the current values and the formula score', async () => {
    const { weather, openSpot } = await setUpServer();
    weather.setValues(VALUES_SCORING_69);

    const { body } = await openSpot();

    expect(conditionsSchema.parse(body)).toMatchObject({
      spotId: 'reef',
      waterTempC: 26,
      airTempC: 28,
      waveHeightM: 1.5,
      windSpeedMs: 7,
      score: 69,
      scoreReason: 'highWaves',
      scoreSource: 'formula',
      warnings: ['highWaves'],
      source: { name: 'Open-Meteo.com' },
    });
  });

  it('returns seven local days of 24 hours', async () => {
    const { openSpot } = await setUpServer();

    const { forecast } = (await openSpot()).body;

    expect(forecast[0].date).toBe('2026-03-06');
    expect(forecast.map(day => day.hours.length)).toEqual(Array(7).fill(24));
  });

  it('returns tide times for every day near a station', async () => {
    const { openSpot } = await setUpServer();

    const { tideStation, forecast } = (await openSpot()).body;

    expect(tideStation.name).toBe('Hanauma Bay');
    expect(forecast.every(day => day.tide.extremes.length >= 2)).toBe(true);
  });

  it('returns a tide trend without times far from a station', async () => {
    const { openSpot } = await setUpServer({
      spots: [{ id: 'reef', lat: 15, lon: -150 }],
    });

    const { tideStation, forecast } = (await openSpot()).body;

    expect(tideStation).toBeNull();
    expect(forecast[0].tide).toMatchObject({
      levels: { length: 25 },
      extremes: [],
    });
  });

  it('returns only air and wind for an inland spot near the coast', async () => {
    const { openSpot } = await setUpServer({
      spots: [{ id: 'lake', waterType: 'inland' }],
    });

    expect((await openSpot('lake')).body).toMatchObject({
      airTempC: 28,
      windSpeedMs: 4,
      waterTempC: null,
      waveHeightM: null,
      score: null,
      tideStation: null,
    });
  });

  it('responds with 404 for an unknown spot', async () => {
    const { openSpot } = await setUpServer();

    await openSpot('atlantis').expect(404);
  });

  it.each([
    [58, 0.4],
    [60, 1.5],
  ])(
    'returns, %d minutes after a fetch, the wave height %d',
    async (ageMin, expectedHeightM) => {
      const { weather, clock, openSpot } = await setUpServer();
      await openSpot();
      weather.setValues({ wave_height: 1.5 });
      clock.advanceTime(ageMin * MINUTE_MS);

      expect((await openSpot()).body.waveHeightM).toBe(expectedHeightM);
    },
  );

  it('fetches again after the maintainer moves the spot', async () => {
    const { pool, openSpot, listBatchSizes } = await setUpServer();
    await openSpot();
    await pool.query('UPDATE spots SET lat = 21.6');

    await openSpot();

    expect(listBatchSizes()).toEqual([1, 1]);
  });

  it('fetches once for 200 simultaneous requests to two instances', async () => {
    const server = await setUpServer();
    const instances = [server, await server.startInstance()];
    await server.openSpot();
    server.clock.advanceTime(HOUR_MS);
    server.weather.setValues(VALUES_SCORING_69);

    const responses = await Promise.all(
      range(200).map(index => instances[index % 2].openSpot()),
    );

    expect(new Set(responses.map(response => response.body.score))).toEqual(
      new Set([69]),
    );
    expect(server.listBatchSizes()).toEqual([1, 1]);
  });
});

describe('the scoring model', () => {
  async function setUpScoredServer() {
    const server = await setUpServer({ hasScorer: true });
    server.weather.setValues(VALUES_SCORING_69);
    server.model.setAnswer(60, 'longSwell');
    return server;
  }

  it('sets the score and its reason', async () => {
    const { openSpot } = await setUpScoredServer();

    expect((await openSpot()).body).toMatchObject({
      score: 60,
      scoreReason: 'longSwell',
      scoreSource: 'ai',
    });
  });

  it('is asked once per weather fetch', async () => {
    const { model, openSpot } = await setUpScoredServer();

    await openSpot();
    await openSpot();

    expect(model.requests).toHaveLength(1);
  });

  it.each([
    ['fails', model => model.resetHandler()],
    ['never answers', model => model.setHandler(noop)],
    ['gives an invalid answer', model => model.setContent('Quite good.')],
    ['differs by more than 20', model => model.setAnswer(90, 'calm')],
  ])(
    'is replaced by the formula if it %s',
    async (_description, configureModel) => {
      const { model, openSpot } = await setUpScoredServer();
      configureModel(model);

      expect((await openSpot()).body).toMatchObject({
        score: 69,
        scoreSource: 'formula',
      });
    },
  );

  it('sets the score of later requests if it answers late', async () => {
    const { model, openSpot } = await setUpScoredServer();
    const handler = vi.fn();
    model.setHandler(handler);
    await openSpot();
    await expect.poll(() => handler, { timeout: 10_000 }).toHaveBeenCalled();

    model.sendContent(
      handler.mock.calls[0][0],
      '{"score":60,"reason":"gusts"}',
    );

    await expect
      .poll(async () => (await openSpot()).body.score, { timeout: 10_000 })
      .toBe(60);
  });

  it('no longer sets the listed score after an hour', async () => {
    const { clock, openSpot, listSummaries } = await setUpScoredServer();
    await openSpot();
    clock.advanceTime(55 * MINUTE_MS);
    expect(await listSummaries()).toMatchObject([{ score: 60 }]);

    clock.advanceTime(5 * MINUTE_MS);

    expect(await listSummaries()).toMatchObject([{ score: 69 }]);
  });
});

describe('GET /v1/conditions', () => {
  it('lists only the spots that have weather, and fetches none', async () => {
    const { openSpot, listSummaries, listBatchSizes } = await setUpServer({
      spots: [{ id: 'reef' }, { id: 'wall' }],
    });
    await openSpot('wall');

    expect(await listSummaries()).toMatchObject([
      { spotId: 'wall', score: 100, forecast: { length: 7 } },
    ]);
    expect(listBatchSizes()).toEqual([1]);
  });

  it('reads the current hour of an older series, with its true fetch time', async () => {
    const { clock, openSpot, listSummaries } = await setUpServer();
    const { fetchedAt } = (await openSpot()).body;
    await listSummaries();
    clock.advanceTime(5 * HOUR_MS);

    expect(await listSummaries()).toMatchObject([
      { fetchedAt, validAt: '2026-03-07T01:00:00.000Z' },
    ]);
  });

  it('includes what another instance fetched', async () => {
    const { listSummaries, startInstance } = await setUpServer();
    await listSummaries();

    await (await startInstance()).openSpot();

    expect(await listSummaries()).toHaveLength(1);
  });

  it('omits a hidden spot', async () => {
    const { pool, openSpot, listSummaries } = await setUpServer();
    await openSpot();
    await listSummaries();

    await pool.query('UPDATE spots SET is_hidden = true');

    expect(await listSummaries()).toEqual([]);
  });

  it('responds with 304 while nothing has changed', async () => {
    const { url, clock, openSpot } = await setUpServer();
    await openSpot();
    const { etag } = (await request(url).get('/v1/conditions')).headers;
    clock.advanceTime(5 * MINUTE_MS);

    await request(url)
      .get('/v1/conditions')
      .set('If-None-Match', etag)
      .expect(304);
  });
});
