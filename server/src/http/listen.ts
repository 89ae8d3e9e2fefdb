import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { HOUR_MS, MINUTE_MS } from '@sumbi/models/time';

// Node's default of 5 minutes is too short for a video upload on a slow connection.
const REQUEST_TIMEOUT_MS = HOUR_MS;
const SOCKET_IDLE_TIMEOUT_MS = 2 * MINUTE_MS;
// Above the 60 s of common proxies, which respond 502 if they reuse a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and waits up to `SHUTDOWN_TIMEOUT_MS` for requests in progress. */
  close(): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  address: { port: number; host?: string },
): Promise<HttpServer> {
  const server = createServer(
    {
      requestTimeout: REQUEST_TIMEOUT_MS,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    },
    listener,
  )
    .setTimeout(SOCKET_IDLE_TIMEOUT_MS)
    .listen(address);
  await once(server, 'listening');

  async function close() {
    server.close();
    // A keep-alive connection stays open after its last response unless it is closed here.
    const idleTimer = setInterval(
      () => server.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    );
    const shutdownTimer = setTimeout(
      () => server.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    );
    await once(server, 'close');
    clearInterval(idleTimer);
    clearTimeout(shutdownTimer);
  }

  return { port: (server.address() as AddressInfo).port, close };
}
