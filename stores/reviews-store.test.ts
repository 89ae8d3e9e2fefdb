import { range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { createTestDevice } from '../__tests__/support/test-device';
import { startTestServer } from '../__tests__/support/test-server';
import { createStores } from '.';

const spotId = 'kr-munseom';
let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(() => server.pool.query('DELETE FROM reviews'));

/** Inserts 4-star reviews whose texts are "1" (the newest) to `reviewCount`. */
async function insertReviews(reviewCount) {
  await server.pool.query(
    `INSERT INTO reviews (spot_id, stars, text, created_at, updated_at)
    SELECT $1, 4, n, now() - n * interval '1 day', now() FROM generate_series(1, $2) AS n`,
    [spotId, reviewCount],
  );
}

function launchStores(device = createTestDevice({ serverUrl: server.url })) {
  const stores = createStores(device.services);
  return {
    device,
    ...stores.reviews.getState(),
    refreshRatings: stores.ratings.getState().refreshRatings,
    getReviews: () => stores.reviews.getState().reviewsBySpotId.get(spotId),
    getRating: () => stores.ratings.getState().ratingsBySpotId.get(spotId),
  };
}

test('pages are appended in order', async () => {
  await insertReviews(25);
  const { refreshReviews, loadNextPage, getReviews } = launchStores();
  await refreshReviews(spotId);

  await loadNextPage(spotId);

  expect(getReviews().page.items.map(review => Number(review.text))).toEqual(
    range(1, 26),
  );
});

test('concurrent requests for the next page append it once', async () => {
  await insertReviews(45);
  const { refreshReviews, loadNextPage, getReviews } = launchStores();
  await refreshReviews(spotId);

  await Promise.all([loadNextPage(spotId), loadNextPage(spotId)]);

  expect(getReviews().page.items).toHaveLength(40);
});

test('a refresh supersedes a next page in progress', async () => {
  await insertReviews(25);
  const { refreshReviews, loadNextPage, getReviews } = launchStores();
  await refreshReviews(spotId);

  await Promise.all([loadNextPage(spotId), refreshReviews(spotId)]);

  expect(getReviews().page.items).toHaveLength(20);
  expect(getReviews().nextPageStatus).toBe('loaded');
});

test('a failed next page keeps the loaded reviews', async () => {
  await insertReviews(25);
  const { device, refreshReviews, loadNextPage, getReviews } = launchStores();
  await refreshReviews(spotId);
  device.setNetwork({ isOnline: false });

  await loadNextPage(spotId);

  expect(getReviews().page.items).toHaveLength(20);
  expect(getReviews().nextPageStatus).toBe('offline');
});

test('reviews load when device storage is full', async () => {
  await insertReviews(1);
  const { device, refreshReviews, getReviews } = launchStores();
  vi.spyOn(device.services.keyValueStorage, 'setString').mockImplementation(
    () => {
      throw new Error('Storage is full.');
    },
  );

  await refreshReviews(spotId);

  expect(getReviews().page.items).toHaveLength(1);
});

test('loading the reviews updates an outdated rating', async () => {
  await insertReviews(1);
  const { refreshRatings, refreshReviews, getRating } = launchStores();
  await refreshRatings();
  await server.pool.query('UPDATE reviews SET is_hidden = true');

  await refreshReviews(spotId);

  expect(getRating()).toBeUndefined();
});

test('ratings survive a restart', async () => {
  await insertReviews(2);
  const { device, refreshRatings } = launchStores();
  await refreshRatings();

  const { getRating } = launchStores(device);

  expect(getRating()).toEqual({ ratingAvg: 4, ratingCount: 2 });
});

test('unchanged ratings are not downloaded again', async () => {
  const { device, refreshRatings } = launchStores();
  await refreshRatings();

  await launchStores(device).refreshRatings();

  expect(device.calls.responses.map(({ status }) => status)).toEqual([
    200, 304,
  ]);
});
