import { range } from 'es-toolkit';
import request from 'supertest';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createUser } from '../../../__tests__/support/accounts';
import { startTestServer } from '../../../__tests__/support/test-server';

const OWN_REVIEW_PATH = '/v1/spots/kr-munseom/review';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.pool.query('DELETE FROM reviews'));
afterAll(() => server.close());

async function createAuthor(stars, text = '') {
  const author = await createUser(server);
  await author.api.put(OWN_REVIEW_PATH).send({ stars, text }).expect(200);
  return author;
}

async function fetchPage(cursor) {
  return (
    await request(server.url)
      .get('/v1/spots/kr-munseom/reviews')
      .query({ cursor })
  ).body;
}

function hideReview(author) {
  return server.pool.query(
    'UPDATE reviews SET is_hidden = true WHERE author_id = $1',
    [author.id],
  );
}

it('has no average for a spot without reviews', async () => {
  expect(await fetchPage()).toEqual({
    items: [],
    ratingAvg: null,
    ratingCount: 0,
    starCounts: [0, 0, 0, 0, 0],
  });
});

it('averages reviews of 4, 2 and 5 stars to 3.7', async () => {
  await Promise.all([4, 2, 5].map(stars => createAuthor(stars)));
  expect(await fetchPage()).toMatchObject({
    ratingAvg: expect.closeTo(3.7, 1),
    ratingCount: 3,
    starCounts: [0, 1, 0, 1, 1],
  });
});

it('lists the rating of each reviewed spot', async () => {
  await createAuthor(4);
  await request(server.url)
    .get('/v1/ratings')
    .expect({
      items: [{ spotId: 'kr-munseom', ratingAvg: 4, ratingCount: 1 }],
    });
});

it("replaces an author's earlier review", async () => {
  const { api } = await createAuthor(2);
  await api.put(OWN_REVIEW_PATH).send({ stars: 5 });
  expect(await fetchPage()).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
});

it('removes a deleted review from the ratings', async () => {
  const { api } = await createAuthor(2);
  await api.delete(OWN_REVIEW_PATH);
  await request(server.url).get('/v1/ratings').expect({ items: [] });
});

it('keeps the distribution right under concurrent writes', async () => {
  await Promise.all(
    range(20).map(async index => {
      const { api } = await createAuthor((index % 5) + 1);
      await api
        .put(OWN_REVIEW_PATH)
        .send({ stars: 5 - (index % 5) })
        .expect(200);
      if (index < 5) {
        await api.delete(OWN_REVIEW_PATH).expect(204);
      }
    }),
  );
  expect((await fetchPage()).starCounts).toEqual([3, 3, 3, 3, 3]);
});

it('drops a review that is hidden by SQL from the list and the average', async () => {
  await createAuthor(5);
  await hideReview(await createAuthor(1));
  expect(await fetchPage()).toMatchObject({
    items: [{ stars: 5 }],
    ratingAvg: 5,
    ratingCount: 1,
  });
});

it('keeps a review hidden when its author deletes and rewrites it', async () => {
  const author = await createAuthor(1);
  await hideReview(author);
  await author.api.delete(OWN_REVIEW_PATH);
  await author.api.put(OWN_REVIEW_PATH).send({ stars: 1 }).expect(200);
  expect((await fetchPage()).ratingCount).toBe(0);
});

it("shows the author's current display name", async () => {
  const { api } = await createAuthor(4);
  await api.patch('/v1/profile').send({ displayName: 'Renamed' });
  expect((await fetchPage()).items[0].authorDisplayName).toBe('Renamed');
});

it('anonymises the review of a deleted account', async () => {
  const { api } = await createAuthor(4, 'Soft corals');
  await api.delete('/v1/profile');
  expect(await fetchPage()).toMatchObject({
    items: [{ text: 'Soft corals', authorId: null, authorDisplayName: null }],
    ratingCount: 1,
  });
});

it('pages from the newest review to the oldest while new ones arrive', async () => {
  for (const index of range(22)) {
    await createAuthor(3, `Review ${index}`);
  }
  const { nextCursor } = await fetchPage();
  await createAuthor(3, 'Newest');
  expect((await fetchPage(nextCursor)).items.map(({ text }) => text)).toEqual([
    'Review 1',
    'Review 0',
  ]);
});

it('rejects a malformed cursor', async () => {
  expect((await fetchPage('abc')).error.code).toBe('validationFailed');
});

it('names the invalid fields of a review', async () => {
  const { api } = await createUser(server);
  const { body } = await api
    .put(OWN_REVIEW_PATH)
    .send({ stars: 6, text: 'a'.repeat(1001) })
    .expect(422);
  expect(body.error.fields).toEqual({ stars: 'tooLarge', text: 'tooLong' });
});

it('stores one report for each reporter', async () => {
  await createAuthor(1);
  const path = `/v1/reviews/${(await fetchPage()).items[0].id}/reports`;
  const { api } = await createUser(server);
  await api.post(path).expect(204);
  await api.post(path).send({ reason: 'spam' }).expect(204);
  const { rows } = await server.pool.query('SELECT reason FROM review_reports');
  expect(rows).toEqual([{ reason: 'spam' }]);
});
