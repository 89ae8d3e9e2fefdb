import type { Pool } from 'pg';
import { createApp } from '../server/src/app';
import { systemClock } from '../server/src/clock';
import { startHttpServer } from '../server/src/http/listen';
import { createLogger } from '../server/src/logger';

interface DevServerOptions {
  pool: Pool;
  host: string;
  port: number;
}

/** Starts the real API with a stand-in for each service whose URL is not configured. */
export async function startDevServer({ pool, host, port }: DevServerOptions) {
  const dependencies = {
    pool,
    clock: systemClock,
    logger: createLogger('warn'),
    trustedProxyCount: 0,
  };
  const server = await startHttpServer(createApp(dependencies), { host, port });
  return {
    ...dependencies,
    url: `http://${host}:${server.port}`,
    close: server.close,
  };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
