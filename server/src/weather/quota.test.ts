import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sumbi/models/time';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestClock } from '../../../__tests__/support/test-server';
import { BOAT_SITE } from '../../../__tests__/support/weather-fixtures';
import { createTemporaryDatabase } from '../../../dev/database';
import { createWeatherQuota } from './quota';

const clock = createTestClock();
let database;

beforeAll(async () => {
  database = await createTemporaryDatabase({ hasCatalog: false });
});
beforeEach(async () => {
  await database.pool.query('DELETE FROM weather_quota_counters');
  clock.setTime('2026-03-06T09:00Z');
});
afterAll(() => database.drop());

const createQuota = (dailyQuota?: number) =>
  createWeatherQuota({ pool: database.pool, clock, dailyQuota });
const createSites = (count: number) => Array(count).fill(BOAT_SITE);

describe('reserveCalls', () => {
  it('has no limit without a daily quota', async () => {
    expect(
      await createQuota().reserveCalls(createSites(9000), 'background'),
    ).toBe(true);
  });

  it('grants concurrent instances no more than the limit', async () => {
    const results = await Promise.all(
      Array.from({ length: 20 }, () =>
        createQuota(20).reserveCalls(createSites(1), 'request'),
      ),
    );

    expect(results.filter(Boolean)).toHaveLength(5);
  });

  it.each([
    ['day', 200, 50],
    ['minute', 9600, 200],
  ])(
    'leaves calls to requests after the background share of the %s is used',
    async (_window, dailyQuota, siteCount) => {
      const quota = createQuota(dailyQuota);
      await quota.reserveCalls(createSites(siteCount), 'background');

      expect(await quota.reserveCalls(createSites(1), 'background')).toBe(
        false,
      );
      expect(await quota.reserveCalls(createSites(1), 'request')).toBe(true);
    },
  );

  it('refuses calls beyond 4,500 in an hour', async () => {
    const quota = createQuota(100_000);
    for (let minute = 0; minute < 9; minute++) {
      await quota.reserveCalls(createSites(250), 'request');
      clock.advanceTime(MINUTE_MS);
    }

    expect(await quota.reserveCalls(createSites(1), 'request')).toBe(false);
  });

  it('grants calls again on the next UTC day', async () => {
    const quota = createQuota(200);
    await quota.reserveCalls(createSites(50), 'request');
    clock.advanceTime(DAY_MS);

    expect(await quota.reserveCalls(createSites(50), 'request')).toBe(true);
  });
});

describe('getRefreshIntervalMs', () => {
  it.each([
    [600, undefined, 1],
    [50, 9600, 1],
    [600, 9600, 6],
    [1200, 9600, 12],
  ])(
    'refreshes %d spots under the quota %s every %d h',
    (spotCount, dailyQuota, expectedHours) => {
      expect(
        createQuota(dailyQuota).getRefreshIntervalMs(createSites(spotCount)),
      ).toBe(expectedHours * HOUR_MS);
    },
  );
});
