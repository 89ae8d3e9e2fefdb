import { afterEach, beforeEach, expect, test } from 'vitest';
import { createStores } from '.';
import { createTestDevice } from '../__tests__/support/test-device';
import { startTestServer } from '../__tests__/support/test-server';

let server;
let device;

beforeEach(async () => {
  server = await startTestServer();
  device = createTestDevice({ serverUrl: server.url });
});
afterEach(() => server.close());

function openCatalog() {
  return createStores(device.services).catalog;
}

test('the first refresh of an unedited catalogue downloads nothing', async () => {
  await openCatalog().getState().refreshCatalog();

  expect(device.calls.responses.map(response => response.status)).toEqual([
    304, 304, 304,
  ]);
});

test('an edit made in SQL arrives with the next refresh', async () => {
  const catalog = openCatalog();
  await catalog.getState().refreshCatalog();
  await server.pool.query(
    "UPDATE spots SET max_depth_m = 99 WHERE id = 'kr-munseom'",
  );

  await catalog.getState().refreshCatalog();

  expect(catalog.getState().spotsById.get('kr-munseom').maxDepthM).toBe(99);
});

test('a withdrawn spot stays absent after a restart', async () => {
  await server.pool.query(
    "UPDATE spots SET is_hidden = true WHERE id = 'kr-munseom'",
  );
  await openCatalog().getState().refreshCatalog();

  expect(openCatalog().getState().spotsById.has('kr-munseom')).toBe(false);
});

test('a failed refresh keeps the bundled catalogue', async () => {
  const catalog = openCatalog();
  device.setNetwork({ isOnline: false });

  await expect(catalog.getState().refreshCatalog()).rejects.toMatchObject({
    code: 'networkError',
  });

  expect(catalog.getState().spotsById.get('kr-munseom').name.ko).toBe('문섬');
});
