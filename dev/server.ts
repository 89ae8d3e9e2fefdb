import path from 'node:path';
import type { Pool } from 'pg';
import { createApp } from '../server/src/app';
import { systemClock as clock } from '../server/src/clock';
import { createConditionsService } from '../server/src/conditions/service';
import type { Config } from '../server/src/config';
import { startHttpServer } from '../server/src/http/listen';
import { createLogger } from '../server/src/logger';
import { createSmtpMailer, type Mail } from '../server/src/mail/mailer';
import { createMediaCleaner } from '../server/src/media/cleaner';
import { createMediaStore } from '../server/src/media/configured-store';
import { createChatCompletionsScorer } from '../server/src/scoring/chat-completions';
import { createOpenMeteoProvider } from '../server/src/weather/open-meteo';
import { createSampleData } from './sample-data';
import { createSamplePhotos } from './sample-photos';
import { createMemoryMailer } from './stand-ins/mailer';
import { sampleScorer } from './stand-ins/scorer';
import { createSampleWeatherProvider } from './stand-ins/weather-provider';
import { createTestLogins } from './test-logins';

const DEFAULT_MEDIA_DIRECTORY = path.join(__dirname, '../.media');

interface DevServerOptions {
  pool: Pool;
  host: string;
  port: number;
  config?: Partial<Config>;
  /** Receives each mail that the mail stand-in keeps. */
  onMail?(mail: Mail): void;
}

function createLiveWeather({
  WEATHER_API_URL,
  MARINE_API_URL,
  WEATHER_API_KEY,
  WEATHER_DAILY_QUOTA,
}: Partial<Config>) {
  if (!WEATHER_API_URL && !MARINE_API_URL) {
    return undefined;
  }
  if (!WEATHER_API_URL || !MARINE_API_URL) {
    throw new Error('Set both WEATHER_API_URL and MARINE_API_URL, or neither.');
  }
  return {
    weatherProvider: createOpenMeteoProvider({
      WEATHER_API_URL,
      MARINE_API_URL,
      WEATHER_API_KEY,
    }),
    weatherDailyQuota: WEATHER_DAILY_QUOTA,
  };
}

/** Starts the real API with a stand-in for each service whose URL is not in `config`. */
export async function startDevServer({
  pool,
  host,
  port,
  config = {},
  onMail,
}: DevServerOptions) {
  const logger = createLogger('warn');
  const liveWeather = createLiveWeather(config);
  const conditionsService = createConditionsService({
    pool,
    clock,
    logger,
    scorer: createChatCompletionsScorer(config) ?? sampleScorer,
    ...(liveWeather ?? { weatherProvider: createSampleWeatherProvider(clock) }),
  });
  const memoryMailer = createMemoryMailer(onMail);
  const mailer = config.SMTP_URL
    ? createSmtpMailer({
        smtpUrl: config.SMTP_URL,
        from: config.MAIL_FROM ?? 'Sumbi <no-reply@sumbi.test>',
      })
    : memoryMailer;
  const mediaStore = createMediaStore(
    config.S3_BUCKET
      ? config
      : { MEDIA_DIRECTORY: DEFAULT_MEDIA_DIRECTORY, ...config },
  );
  const mediaCleaner = createMediaCleaner({ pool, clock, logger, mediaStore });

  await createTestLogins(pool);
  await createSampleData(pool);
  await createSamplePhotos({ pool, mediaStore });
  if (!liveWeather) {
    // Sample weather is instant, so the first map already shows every score.
    await conditionsService.refreshDueSpots();
  }

  const app = createApp({
    pool,
    clock,
    logger,
    conditionsService,
    mailer,
    mediaStore,
    trustedProxyCount: 0,
  });
  const server = await startHttpServer(app, { host, port });
  conditionsService.startBackgroundRefresh();
  mediaCleaner.startLoop();

  return {
    url: `http://${host}:${server.port}`,
    pool,
    mailer: memoryMailer,
    mediaStore,
    async close() {
      await server.close();
      await conditionsService.close();
      await mediaCleaner.stopLoop();
    },
  };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
