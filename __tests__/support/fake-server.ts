import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { URL } from 'node:url';

interface RecordedRequest {
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

type Handler = (response: ServerResponse, request: RecordedRequest) => unknown;

/** Starts a JSON server on loopback that records its requests. */
export async function startFakeServer(defaultHandler: Handler) {
  const requests: RecordedRequest[] = [];
  let handler = defaultHandler;

  const server = createServer(async (message, response) => {
    const request = {
      url: new URL(message.url!, `http://${message.headers.host}`),
      headers: message.headers,
      body: message.method === 'POST' ? await text(message) : '',
    };
    requests.push(request);
    handler(response.setHeader('Content-Type', 'application/json'), request);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    setHandler(newHandler: Handler) {
      handler = newHandler;
    },
    resetHandler() {
      handler = defaultHandler;
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
