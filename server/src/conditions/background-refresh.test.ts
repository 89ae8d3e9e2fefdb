import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sumbi/models/time';
import { noop, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createConditionsFixture } from '../../../__tests__/support/conditions-server';
import { BOAT_SITE } from '../../../__tests__/support/weather-fixtures';

const POLL_OPTIONS = { timeout: 20_000 };

const setUpServer = createConditionsFixture();

const createSpots = (count: number) =>
  range(count).map(index => ({ id: `spot-${index}` }));

describe('the background refresh', () => {
  it('fetches all spots in batches of 50', async () => {
    const { service, listSummaries, listBatchSizes } = await setUpServer({
      spots: createSpots(60),
    });

    await service.refreshDueSpots();

    expect(listBatchSizes()).toEqual([50, 10]);
    expect(await listSummaries()).toHaveLength(60);
  });

  it.each([
    [undefined, 1],
    [32, 6],
  ])(
    'under the daily quota %s repeats every %d h',
    async (weatherDailyQuota, intervalHours) => {
      const { service, clock, listBatchSizes } = await setUpServer({
        spots: createSpots(2),
        weatherDailyQuota,
      });
      await service.refreshDueSpots();

      clock.advanceTime(intervalHours * HOUR_MS - 2 * MINUTE_MS);
      await service.refreshDueSpots();
      expect(listBatchSizes()).toEqual([2]);

      clock.advanceTime(2 * MINUTE_MS);
      await service.refreshDueSpots();
      expect(listBatchSizes()).toEqual([2, 2]);
    },
  );

  it('uses at most half of the daily quota', async () => {
    const { service, listBatchSizes } = await setUpServer({
      spots: createSpots(5),
      weatherDailyQuota: 12,
    });

    await service.refreshDueSpots();

    expect(listBatchSizes()).toEqual([3]);
  });

  it('runs on a second instance only after the lease of the first expires', async () => {
    const { service, pool, clock, startInstance, listBatchSizes } =
      await setUpServer();
    const otherService = (await startInstance()).service;
    await service.refreshDueSpots();
    await pool.query('DELETE FROM weather_cache');

    await otherService.refreshDueSpots();
    expect(listBatchSizes()).toEqual([1]);

    clock.advanceTime(MINUTE_MS);
    await otherService.refreshDueSpots();
    expect(listBatchSizes()).toEqual([1, 1]);
  });

  it('stops at a failed batch and resumes later', async () => {
    const { service, weather, clock, listSummaries, listBatchSizes } =
      await setUpServer({ spots: createSpots(60) });
    weather.setHandler(response => response.writeHead(503).end());
    await service.refreshDueSpots();
    expect(listBatchSizes()).toEqual([50]);

    weather.resetHandler();
    clock.advanceTime(MINUTE_MS);
    await service.refreshDueSpots();

    expect(await listSummaries()).toHaveLength(60);
  });

  it('fetches the other spots of a batch that one location makes invalid', async () => {
    const spots = [{ id: 'ice-shelf', lat: -85 }, ...createSpots(2)];
    const { service, weather, listSummaries } = await setUpServer({ spots });
    weather.setHandler((response, { url }) =>
      url.search.includes('-85.0000')
        ? response.writeHead(400).end()
        : response.end(weather.buildBody(url)),
    );

    await service.refreshDueSpots();

    expect(await listSummaries()).toMatchObject([
      { spotId: 'spot-0' },
      { spotId: 'spot-1' },
    ]);
  });

  it('asks the scoring model about each fetched spot', async () => {
    const { service, model, listSummaries } = await setUpServer({
      spots: createSpots(2),
      hasScorer: true,
    });
    model.setAnswer(90, 'gusts');

    service.startBackgroundRefresh();

    await expect
      .poll(listSummaries, POLL_OPTIONS)
      .toMatchObject([{ score: 90 }, { score: 90 }]);
  });

  it('does not wait for the scoring model', async () => {
    const { service, model, listSummaries } = await setUpServer({
      spots: createSpots(3),
      hasScorer: true,
    });
    model.setHandler(noop);

    await service.refreshDueSpots();

    expect(await listSummaries()).toHaveLength(3);
  });

  it('deletes a position outside the catalogue after eight days, and never refreshes it', async () => {
    const { service, clock, listBatchSizes } = await setUpServer({ spots: [] });
    await service.refreshSite(BOAT_SITE);
    clock.advanceTime(8 * DAY_MS + MINUTE_MS);

    await service.refreshDueSpots();

    expect(await service.listCacheStates([BOAT_SITE])).toEqual([undefined]);
    expect(listBatchSizes()).toEqual([1]);
  });
});
