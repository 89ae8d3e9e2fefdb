import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase } from '../../dev/database';
import { createMemoryMailer } from '../../dev/stand-ins/mailer';
import { createSampleWeatherProvider } from '../../dev/stand-ins/weather-provider';
import { createApp } from '../../server/src/app';
import { createConditionsService } from '../../server/src/conditions/service';
import { startHttpServer } from '../../server/src/http/listen';
import { createLogger } from '../../server/src/logger';
import { createDiskStore } from '../../server/src/media/disk-store';

/** A running clock that a test can move. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}

/** The directory is named after the database, so that its instances share it. */
function getMediaDirectory(pool) {
  return path.join(tmpdir(), new URL(pool.options.connectionString).pathname);
}

/** Starts one server instance on loopback, with stand-ins for the dependencies not in `overrides`. */
export async function startServerInstance(
  pool,
  {
    clock = createTestClock(),
    weatherProvider = createSampleWeatherProvider(clock),
    ...overrides
  } = {},
) {
  const dependencies = {
    pool,
    clock,
    weatherProvider,
    logger: createLogger('error'),
    mailer: createMemoryMailer(),
    mediaStore: createDiskStore(getMediaDirectory(pool)),
    trustedProxyCount: 0,
    ...overrides,
  };
  const conditionsService = createConditionsService(dependencies);
  const server = await startHttpServer(
    createApp({ ...dependencies, conditionsService }),
    { host: '127.0.0.1', port: 0 },
  );
  return {
    ...dependencies,
    conditionsService,
    url: `http://127.0.0.1:${server.port}`,
    async close() {
      await server.close();
      await conditionsService.close();
    },
  };
}

/** Starts a server instance on a temporary database, which `close` drops. */
export async function startTestServer(overrides = {}) {
  const database = await createTemporaryDatabase();
  const instance = await startServerInstance(database.pool, overrides);
  return {
    ...instance,
    databaseUrl: database.url,
    async close() {
      await instance.close();
      await database.drop();
      await rm(getMediaDirectory(database.pool), {
        recursive: true,
        force: true,
      });
    },
  };
}
