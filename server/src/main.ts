import { once } from 'node:events';
import { createApp } from './app';
import { systemClock } from './clock';
import { configSchema, parseEnvironment } from './config';
import { createPool } from './database';
import { startHttpServer } from './http/listen';
import { createLogger } from './logger';
import { runCommand } from './run-command';

runCommand(async () => {
  const config = parseEnvironment(configSchema, process.env);
  const logger = createLogger('info');
  const dependencies = {
    pool: createPool(config.DATABASE_URL, logger),
    clock: systemClock,
    logger,
    trustedProxyCount: config.TRUST_PROXY,
  };

  const server = await startHttpServer(createApp(dependencies), {
    port: config.PORT,
  });
  logger.info({ port: server.port }, 'Server listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.close();
  await dependencies.pool.end();
  logger.info('Server stopped');
});
