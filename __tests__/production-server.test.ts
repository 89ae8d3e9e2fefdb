import { noop } from 'es-toolkit';
import request from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../dev/database';
import { startProductionServer } from '../dev/production-server';
import { systemClock as clock } from '../server/src/clock';
import { createApi, createUser } from './support/accounts';
import { insertSpot } from './support/conditions-server';
import { injectFaultDuringWrite } from './support/database-faults';
import { startFakeScorerServer } from './support/fake-scorer-server';
import { startFakeWeatherServer } from './support/fake-weather-server';
import { listLogIds, postLog } from './support/log-requests';
import { createLogInputs } from './support/records';

const POLL_OPTIONS = { timeout: 20_000 };

async function setUpServices() {
  const database = await createTemporaryDatabase({ hasCatalog: false });
  onTestFinished(database.drop);
  await insertSpot(database.pool, { id: 'reef' });
  const weather = await startFakeWeatherServer();
  onTestFinished(weather.close);
  weather.setValues({ wave_height: 1.5, wind_speed_10m: 7 });

  async function startServer(environment = {}) {
    const server = await startProductionServer({
      DATABASE_URL: database.url,
      ...weather.environment,
      ...environment,
    });
    onTestFinished(server.stop);
    return server;
  }
  return { pool: database.pool, weather, startServer };
}

test('the production server serves conditions from the configured weather source', async () => {
  const { startServer } = await setUpServices();
  const server = await startServer();

  const response = await request(server.url).get('/v1/spots/reef/conditions');

  expect(response.body).toMatchObject({ score: 69, scoreSource: 'formula' });
});

test('the production server scores an unopened spot with the configured model', async () => {
  const { startServer } = await setUpServices();
  const model = await startFakeScorerServer();
  onTestFinished(model.close);
  model.setAnswer(60, 'gusts');

  const server = await startServer(model.environment);

  await expect
    .poll(
      async () => (await request(server.url).get('/v1/conditions')).body.items,
      POLL_OPTIONS,
    )
    .toMatchObject([{ spotId: 'reef', score: 60, scoreSource: 'ai' }]);
});

test('the production server exits with code 0 on SIGTERM during a weather fetch', async () => {
  const { weather, startServer } = await setUpServices();
  weather.setHandler(noop);
  const server = await startServer();
  await expect.poll(() => weather.requests, POLL_OPTIONS).toHaveLength(1);

  expect(await server.stop()).toBe(0);
});

test('the production server loses no write to a SIGKILL in the middle of one', async () => {
  const { pool, startServer } = await setUpServices();
  const server = await startServer();
  const { api, token } = await createUser({ url: server.url, pool, clock });
  const [acknowledgedLog, interruptedLog] = createLogInputs(2);
  await postLog(api, acknowledgedLog).expect(201);

  await injectFaultDuringWrite(pool, {
    sendWrite: () => postLog(api, interruptedLog).catch(noop),
    causeFault: server.kill,
  });
  const restartedApi = createApi(await startServer(), token);
  await postLog(restartedApi, interruptedLog);

  expect(await listLogIds(restartedApi)).toEqual([
    acknowledgedLog.id,
    interruptedLog.id,
  ]);
});
