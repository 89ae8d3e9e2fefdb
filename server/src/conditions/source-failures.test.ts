import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sumbi/models/time';
import { noop } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createConditionsFixture } from '../../../__tests__/support/conditions-server';

const TWO_SPOTS = [{ id: 'reef' }, { id: 'wall' }];

const setUpServer = createConditionsFixture();

function setErrorStatus(weather, status: number, headers = {}) {
  weather.setHandler(response =>
    response
      .writeHead(status, headers)
      .end('{"error":true,"reason":"Refused."}'),
  );
}

describe.each([
  ['never answers', weather => weather.setHandler(noop)],
  [
    'closes the connection',
    weather => weather.setHandler(response => response.destroy()),
  ],
  ['responds with 400', weather => setErrorStatus(weather, 400)],
  ['responds with 429', weather => setErrorStatus(weather, 429)],
  ['responds with 503', weather => setErrorStatus(weather, 503)],
  [
    'sends nulls',
    weather =>
      weather.setValues({
        temperature_2m: null,
        wind_speed_10m: null,
        wave_height: null,
      }),
  ],
  [
    'sends truncated JSON',
    weather =>
      weather.setHandler((response, { url }) =>
        response.end(weather.buildBody(url).slice(0, 2000)),
      ),
  ],
])('if the weather source %s', (_description, startFailure) => {
  it('a stale spot is served from the cache with its true fetch time', async () => {
    const { weather, clock, openSpot } = await setUpServer();
    const { fetchedAt } = (await openSpot()).body;
    clock.advanceTime(2 * HOUR_MS);
    startFailure(weather);

    expect((await openSpot()).body).toMatchObject({ fetchedAt, score: 100 });
  });

  it('an uncached spot is unavailable', async () => {
    const { weather, openSpot } = await setUpServer();
    startFailure(weather);

    const response = await openSpot().expect(503);

    expect(response.body.error.code).toBe('conditionsUnavailable');
  });
});

describe('after a failed fetch', () => {
  it('null marine values have not replaced the stored ones', async () => {
    const { weather, clock, openSpot } = await setUpServer();
    await openSpot();
    clock.advanceTime(HOUR_MS);
    weather.setValues({ wave_height: null, sea_surface_temperature: null });

    expect((await openSpot()).body).toMatchObject({
      waveHeightM: 0.4,
      waterTempC: 26,
    });
  });

  it('a spot whose stored series has ended is unavailable', async () => {
    const { weather, clock, openSpot } = await setUpServer();
    await openSpot();
    clock.advanceTime(8 * DAY_MS);
    setErrorStatus(weather, 503);

    await openSpot().expect(503);
  });

  it('an immediate second request does not repeat the fetch', async () => {
    const { weather, openSpot, listBatchSizes } = await setUpServer();
    setErrorStatus(weather, 503);

    await openSpot();
    await openSpot();

    expect(listBatchSizes()).toEqual([1]);
  });

  it('a request five seconds later fetches again', async () => {
    const { weather, clock, openSpot } = await setUpServer();
    setErrorStatus(weather, 503);
    await openSpot();
    weather.resetHandler();
    clock.advanceTime(5000);

    await openSpot().expect(200);
  });

  it('the claim of a crashed instance expires', async () => {
    const { pool, clock, openSpot, listBatchSizes } = await setUpServer();
    await openSpot();
    await pool.query('UPDATE weather_cache SET claimed_until = $1', [
      clock.now(),
    ]);
    clock.advanceTime(HOUR_MS);

    await openSpot();

    expect(listBatchSizes()).toEqual([1, 1]);
  });

  it('every instance obeys Retry-After', async () => {
    const { weather, clock, openSpot, startInstance } = await setUpServer({
      spots: TWO_SPOTS,
    });
    const otherInstance = await startInstance();
    setErrorStatus(weather, 429, { 'Retry-After': '600' });
    await openSpot('reef');
    weather.resetHandler();

    clock.advanceTime(8 * MINUTE_MS);
    await otherInstance.openSpot('wall').expect(503);
    clock.advanceTime(2 * MINUTE_MS);
    await otherInstance.openSpot('wall').expect(200);
  });
});

describe('at the daily quota', () => {
  it('a stale spot is served from the cache without a fetch', async () => {
    const { clock, openSpot, listBatchSizes } = await setUpServer({
      weatherDailyQuota: 4,
    });
    const { fetchedAt } = (await openSpot()).body;
    clock.advanceTime(HOUR_MS);

    expect((await openSpot()).body.fetchedAt).toBe(fetchedAt);
    expect(listBatchSizes()).toEqual([1]);
  });
});
