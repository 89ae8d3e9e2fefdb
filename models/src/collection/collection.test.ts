import { afterEach, expect, test, vi } from 'vitest';
import { buildCollection, getCollectionProgress, listFirstSightings } from '.';

const SPECIES = [{ id: 'turtle' }, { id: 'manta' }];
const SPECIES_BY_ID = new Map(SPECIES.map(species => [species.id, species]));
const MARCH_LOG = {
  id: 'march',
  dateTime: '2026-03-01T10:00',
  speciesIds: ['turtle'],
};
const MAY_LOG = {
  id: 'may',
  dateTime: '2026-05-01T10:00',
  speciesIds: ['manta', 'turtle'],
};

function createCollection(logs, turtleMarkedAt?) {
  const marks = turtleMarkedAt
    ? [{ speciesId: 'turtle', createdAt: turtleMarkedAt }]
    : [];
  return buildCollection(logs, marks, SPECIES_BY_ID);
}

afterEach(() => vi.unstubAllEnvs());

test('the oldest log that lists a species is its first sighting', () => {
  expect(createCollection([MARCH_LOG, MAY_LOG]).get('turtle')).toMatchObject({
    firstSeenAt: '2026-03-01T10:00',
    firstLogId: 'march',
    logs: [MARCH_LOG, MAY_LOG],
  });
});

test('a mark collects a species without a log', () => {
  expect(
    createCollection([], '2026-04-01T12:00:00Z').get('turtle'),
  ).toMatchObject({
    isMarkedAsSeen: true,
    logs: [],
  });
});

test('a mark before the first log is the first sighting', () => {
  const collection = createCollection([MAY_LOG], '2026-04-01T12:00:00Z');

  expect(collection.get('turtle').firstLogId).toBeNull();
});

test('a log dated before the mark is the first sighting', () => {
  const collection = createCollection([MARCH_LOG], '2026-04-01T12:00:00Z');

  expect(collection.get('turtle').firstLogId).toBe('march');
});

test('a mark is dated in the time zone of the device', () => {
  vi.stubEnv('TZ', 'Asia/Seoul');

  const collection = createCollection([], '2026-03-31T16:30:00Z');

  expect(collection.get('turtle').firstSeenAt).toBe('2026-04-01T01:30');
});

test('a species that the catalogue lacks is not collected', () => {
  expect(createCollection([{ ...MAY_LOG, speciesIds: ['kraken'] }]).size).toBe(
    0,
  );
});

test('first sightings are listed from newest to oldest', () => {
  const entries = listFirstSightings(createCollection([MARCH_LOG, MAY_LOG]));

  expect(entries.map(({ species }) => species.id)).toEqual(['manta', 'turtle']);
});

test('progress is the collected share of the species', () => {
  expect(getCollectionProgress(SPECIES, createCollection([MARCH_LOG]))).toEqual(
    {
      collectedCount: 1,
      totalCount: 2,
      fraction: 0.5,
    },
  );
});
