import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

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
  const server = createServer(listener).listen(address);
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
