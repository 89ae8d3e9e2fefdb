import request from 'supertest';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../../__tests__/support/test-server';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('a spot is returned with the fields of its region', async () => {
  const { body } = await request(server.url).get('/v1/spots/kr-munseom');

  expect(body).toMatchObject({
    name: { en: 'Munseom', ko: '문섬' },
    countryCode: 'KR',
    timeZone: 'Asia/Seoul',
  });
});

test('an unknown spot is a 404', async () => {
  const { status, body } = await request(server.url).get('/v1/spots/atlantis');

  expect([status, body.error.code]).toEqual([404, 'notFound']);
});

test('a hidden spot is a 404', async () => {
  await server.pool.query(
    "UPDATE spots SET is_hidden = true WHERE id = 'is-silfra'",
  );

  expect((await request(server.url).get('/v1/spots/is-silfra')).status).toBe(
    404,
  );
});

test('a list is compressed for a client that accepts gzip', async () => {
  const { headers } = await request(server.url)
    .get('/v1/spots')
    .set('Accept-Encoding', 'gzip');

  expect(headers['content-encoding']).toBe('gzip');
});

test('a list is plain JSON for a client that accepts no compression', async () => {
  const { headers, body } = await request(server.url)
    .get('/v1/achievements')
    .set('Accept-Encoding', 'identity');

  expect(headers['content-encoding']).toBeUndefined();
  expect(body.items).toContainEqual(
    expect.objectContaining({ id: 'dives-10', threshold: 10 }),
  );
});

test('a species image stored in SQL is served as WebP', async () => {
  await server.pool.query(
    `INSERT INTO species_images (species_id, variant, webp) VALUES ('dugong', 'gray', 'image bytes')
     ON CONFLICT (species_id, variant) DO UPDATE SET webp = excluded.webp`,
  );

  const { type, body } = await request(server.url).get(
    '/v1/species/dugong/image?variant=gray',
  );

  expect([type, body.toString()]).toEqual(['image/webp', 'image bytes']);
});

test('an unknown image variant is a 422 that names the field', async () => {
  const { status, body } = await request(server.url).get(
    '/v1/species/dugong/image?variant=sepia',
  );

  expect([status, body.error.fields]).toEqual([422, { variant: 'invalid' }]);
});
