import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sumbi/models/time';
import axios from 'axios';
import { noop, range } from 'es-toolkit';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startFakeServer } from '../__tests__/support/fake-server';
import {
  createConditions,
  createSeries,
  NOW_MS,
} from '../__tests__/support/weather-fixtures';
import { createMemoryStorage } from '../dev/stand-ins/memory-storage';
import { createApiClient } from '../services/api-client';
import { openLocalStorage } from '../services/local-storage';
import { createConditionsStore } from './conditions-store';

const OLDER_SCORING_100 = createConditions({ fetchedAtMs: NOW_MS - MINUTE_MS });
const NEWER_SCORING_75 = createConditions({
  series: createSeries({ 2026: { waveHeightM: 1.5 } }),
});

beforeEach(() => {
  vi.setSystemTime(NOW_MS);
});

/** The server lists `listedSummary` and returns `spotConditions` for any spot. */
async function setUpStore({
  listedSummary = OLDER_SCORING_100,
  spotConditions = NEWER_SCORING_75,
} = {}) {
  const server = await startFakeServer((response, { url }) => {
    const spotId = url.pathname.split('/')[3];
    const body = spotId
      ? { ...spotConditions, spotId }
      : { items: [listedSummary], source: listedSummary.source };
    response.end(JSON.stringify(body));
  });
  onTestFinished(server.close);
  const storage = openLocalStorage(createMemoryStorage());
  const apiClient = createApiClient(
    axios.create({ baseURL: server.url, proxy: false }),
  );
  const createStore = () =>
    createConditionsStore({ apiClient, localStorage: storage });
  return { server, storage, createStore, getState: createStore().getState };
}

test('an older summary does not replace the values of an opened spot', async () => {
  const { getState } = await setUpStore();
  await getState().refreshDetails('reef');

  await getState().refreshSummaries();

  expect(getState().viewsBySpotId.get('reef').score).toBe(75);
});

test('a newer summary replaces the values of an opened spot', async () => {
  const { getState } = await setUpStore({
    listedSummary: NEWER_SCORING_75,
    spotConditions: OLDER_SCORING_100,
  });
  await getState().refreshDetails('reef');

  await getState().refreshSummaries();

  expect(getState().viewsBySpotId.get('reef').score).toBe(75);
});

test('opening a spot whose summary is unchanged keeps the views', async () => {
  const { getState } = await setUpStore({ listedSummary: NEWER_SCORING_75 });
  await getState().refreshSummaries();
  const { viewsBySpotId } = getState();

  await getState().refreshDetails('reef');

  expect(getState().viewsBySpotId).toBe(viewsBySpotId);
});

test('summaries survive a restart', async () => {
  const { getState, createStore } = await setUpStore();

  await getState().refreshSummaries();

  expect(createStore().getState().viewsBySpotId.get('reef').score).toBe(100);
});

test('an old score turns stale before the server answers', async () => {
  const { server, getState } = await setUpStore();
  await getState().refreshSummaries();
  vi.setSystemTime(NOW_MS + 3 * HOUR_MS);
  server.setHandler(noop);

  getState().refreshSummaries();

  expect(getState().viewsBySpotId.get('reef').status).toBe('stale');
});

test.each([
  ['offline', response => response.destroy()],
  ['unavailable', response => response.end('<html>Log in to Wi-Fi</html>')],
])(
  'a refresh that ends as %s keeps the summaries',
  async (expectedStatus, handler) => {
    const { server, getState } = await setUpStore();
    await getState().refreshSummaries();
    server.setHandler(handler);

    await getState().refreshSummaries();

    expect(getState().summariesStatus).toBe(expectedStatus);
    expect(getState().viewsBySpotId.size).toBe(1);
  },
);

test('concurrent refreshes of one spot share a request', async () => {
  const { server, getState } = await setUpStore();

  await Promise.all([
    getState().refreshDetails('reef'),
    getState().refreshDetails('reef'),
  ]);

  expect(server.requests).toHaveLength(1);
});

test('only the details of the last 60 spots are stored', async () => {
  const { storage, getState } = await setUpStore();

  for (const index of range(61)) {
    await getState().refreshDetails(`spot-${index}`);
  }

  const keys = storage.listKeys('conditions/details/entries/');
  expect(keys).toHaveLength(60);
  expect(keys).not.toContain('conditions/details/entries/spot-0');
});

test.each([
  [MINUTE_MS, 1],
  [DAY_MS, 2],
])(
  'a prefetch repeated after %d ms makes %d requests in total',
  async (elapsedMs, expectedCount) => {
    const { server, getState } = await setUpStore();
    await getState().prefetchDetails(['reef']);
    vi.setSystemTime(NOW_MS + elapsedMs);

    await getState().prefetchDetails(['reef']);

    expect(server.requests).toHaveLength(expectedCount);
  },
);

test('a prefetch stops at a network error', async () => {
  const { server, getState } = await setUpStore();
  server.setHandler(response => response.destroy());

  await getState().prefetchDetails(['reef', 'wall']);

  expect(server.requests).toHaveLength(1);
});
