import request from 'supertest';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/database';
import { createLogger } from '../../server/src/logger';
import { createChatCompletionsScorer } from '../../server/src/scoring/chat-completions';
import { createOpenMeteoProvider } from '../../server/src/weather/open-meteo';
import { startFakeScorerServer } from './fake-scorer-server';
import { startFakeWeatherServer } from './fake-weather-server';
import { createTestClock, startServerInstance } from './test-server';

/** Inserts a boat dive near Hanauma Bay, Hawaii, with the fields of `spot` as overrides. */
export async function insertSpot(pool, spot) {
  const { id, lat = 21.27, lon = -157.69, waterType = 'sea' } = spot;
  await pool.query(
    `INSERT INTO regions VALUES ('oahu', 'US', '{"en": "Oahu"}', 'Pacific/Honolulu', 'easternIndoPacific')
     ON CONFLICT DO NOTHING`,
  );
  await pool.query(
    `INSERT INTO spots (id, lat, lon, water_type, region_id, name, difficulty, min_depth_m, max_depth_m,
       activities, site_types, entry_types, best_months_north, description)
     VALUES ($1, $2, $3, $4, 'oahu', '{"en": "Reef"}', 'beginner', 2, 18,
       '{scuba}', '{reef}', '{boat}', '{6}', '{"en": "A reef."}')`,
    [id, lat, lon, waterType],
  );
}

/**
 * Creates one database for a test file. Returns a function that empties it, inserts `spots`
 * and starts a server whose real adapters call a fake weather server and scoring model.
 */
export function createConditionsFixture() {
  let database;
  beforeAll(async () => {
    database = await createTemporaryDatabase({ hasCatalog: false });
  });
  afterAll(() => database.drop());

  return async function setUpServer({
    spots = [{ id: 'reef' }],
    hasScorer = false,
    weatherDailyQuota = undefined,
  } = {}) {
    const { pool } = database;
    await pool.query(`
      TRUNCATE spots, weather_cache, weather_quota_counters, weather_source_state CASCADE;
      INSERT INTO weather_source_state DEFAULT VALUES`);
    for (const spot of spots) {
      await insertSpot(pool, spot);
    }
    const clock = createTestClock();
    clock.setTime('2026-03-06T20:10Z');
    const weather = await startFakeWeatherServer({ clock });
    onTestFinished(weather.close);
    const model = await startFakeScorerServer();
    onTestFinished(model.close);

    async function startInstance() {
      const instance = await startServerInstance(pool, {
        clock,
        logger: createLogger('silent'),
        weatherProvider: createOpenMeteoProvider(weather.environment),
        weatherDailyQuota,
        scorer: createChatCompletionsScorer(hasScorer ? model.environment : {}),
      });
      onTestFinished(instance.close);
      return {
        url: instance.url,
        service: instance.conditionsService,
        openSpot: (spotId = 'reef') =>
          request(instance.url).get(`/v1/spots/${spotId}/conditions`),
        listSummaries: async () =>
          (await request(instance.url).get('/v1/conditions')).body.items,
      };
    }

    /** Returns the number of locations in each request to the forecast endpoint. */
    function listBatchSizes(): number[] {
      return weather.requests
        .filter(({ url }) => url.pathname === '/v1/forecast')
        .map(({ url }) => url.searchParams.get('latitude').split(',').length);
    }

    return {
      ...(await startInstance()),
      pool,
      clock,
      weather,
      model,
      startInstance,
      listBatchSizes,
    };
  };
}
