import { EventEmitter, once } from 'node:events';
import { expect, test } from 'vitest';
import { startHttpServer } from './listen';

const LOOPBACK = { host: '127.0.0.1', port: 0 };

test('close lets a request in progress finish', async () => {
  const requests = new EventEmitter();
  const server = await startHttpServer(
    (_request, response) => requests.emit('request', response),
    LOOPBACK,
  );
  const pendingResponse = fetch(`http://127.0.0.1:${server.port}`);
  const [serverResponse] = await once(requests, 'request');

  const closePromise = server.close();
  serverResponse.end('complete');
  await closePromise;

  expect(await (await pendingResponse).text()).toBe('complete');
});

test('a closed server refuses new connections', async () => {
  const server = await startHttpServer(
    (_request, response) => response.end(),
    LOOPBACK,
  );

  await server.close();

  await expect(fetch(`http://127.0.0.1:${server.port}`)).rejects.toThrow(
    'fetch failed',
  );
});
