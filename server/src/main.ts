import { once } from 'node:events';
import { createApp } from './app';
import { systemClock as clock } from './clock';
import { createConditionsService } from './conditions/service';
import { configSchema, parseEnvironment } from './config';
import { createPool, SERVER_POOL_TIMEOUTS } from './database';
import { startHttpServer } from './http/listen';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { createMediaCleaner } from './media/cleaner';
import { createMediaStore } from './media/configured-store';
import { assertMigrated } from './migrations';
import { runCommand } from './run-command';
import { createChatCompletionsScorer } from './scoring/chat-completions';
import { loadTideLibrary } from './tides/station-tides';
import { createOpenMeteoProvider } from './weather/open-meteo';

runCommand(async () => {
  const config = parseEnvironment(configSchema, process.env);
  const mediaStore = createMediaStore(config);
  const logger = createLogger('info');
  const pool = createPool(config.DATABASE_URL, logger, SERVER_POOL_TIMEOUTS);
  await assertMigrated(pool);
  const conditionsService = createConditionsService({
    pool,
    clock,
    logger,
    weatherProvider: createOpenMeteoProvider(config),
    weatherDailyQuota: config.WEATHER_DAILY_QUOTA,
    scorer: createChatCompletionsScorer(config),
  });
  const mediaCleaner = createMediaCleaner({ pool, clock, logger, mediaStore });
  const app = createApp({
    pool,
    clock,
    logger,
    conditionsService,
    mailer: createSmtpMailer({
      smtpUrl: config.SMTP_URL,
      from: config.MAIL_FROM,
    }),
    mediaStore,
    trustedProxyCount: config.TRUST_PROXY,
  });

  // Loading blocks the event loop, which would delay the first requests.
  await loadTideLibrary();
  const server = await startHttpServer(app, {
    host: config.LISTEN_HOST,
    port: config.PORT,
  });
  conditionsService.startBackgroundRefresh();
  mediaCleaner.startLoop();
  logger.info({ port: server.port }, 'Server listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.close();
  await conditionsService.close();
  await mediaCleaner.stopLoop();
  await pool.end();
  logger.info('Server stopped');
});
