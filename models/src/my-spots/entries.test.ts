import { expect, it } from 'vitest';
import { listMySpotEntries } from '.';

const SPOTS = [
  { id: 'quarry', createdAt: '2026-05-01T00:00:00Z' },
  { id: 'jetty', createdAt: '2026-02-01T00:00:00Z' },
  { id: 'reef', createdAt: '2026-01-01T00:00:00Z' },
];
const LOGS = [
  { spotId: 'reef', dateTime: '2026-03-01T10:00' },
  { spotId: 'reef', dateTime: '2026-01-05T10:00' },
  { spotId: 'quarry', dateTime: '2019-08-01T10:00' },
  { spotId: 'kr-munseom', dateTime: '2026-04-01T10:00' },
];

it('orders spots by their last dive, or by their creation without one', () => {
  expect(listMySpotEntries(SPOTS, LOGS).map(({ spot }) => spot.id)).toEqual([
    'reef',
    'jetty',
    'quarry',
  ]);
});

it('counts the dives at each spot', () => {
  expect(listMySpotEntries(SPOTS, LOGS).map(entry => entry.diveCount)).toEqual([
    2, 0, 1,
  ]);
});
