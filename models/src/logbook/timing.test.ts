import { expect, test } from 'vitest';
import { createNumberedDives } from '../../../__tests__/support/dive-logs';
import {
  getEndDateTime,
  getLatestDateTime,
  getSurfaceIntervalMin,
} from './timing';

test('a night dive ends on the next day', () => {
  expect(
    getEndDateTime({ dateTime: '2026-02-28T23:30', durationMin: 45 }),
  ).toBe('2026-03-01T00:15');
});

test('the end time ignores a daylight saving change of the device', () => {
  expect(
    getEndDateTime({ dateTime: '2026-03-08T01:45', durationMin: 45 }),
  ).toBe('2026-03-08T02:30');
});

const MORNING_DIVE = { dateTime: '2026-03-01T09:00', durationMin: 45 };
const SNORKELING = { dateTime: '2026-03-01T10:00', activity: 'snorkel' };

function getLastSurfaceIntervalMin(logs: object[]) {
  const dives = createNumberedDives(logs);
  return getSurfaceIntervalMin(dives.at(-1), dives);
}

test.each([
  ['later on the same day', '2026-03-01T11:15', 90],
  ['on the next morning', '2026-03-02T08:45', 1380],
  ['more than a day later', '2026-03-02T09:46', null],
  ['before the previous dive ended', '2026-03-01T09:30', null],
])(
  'the surface interval of a dive %s (%s) is %s',
  (_name, dateTime, expected) => {
    expect(getLastSurfaceIntervalMin([MORNING_DIVE, { dateTime }])).toBe(
      expected,
    );
  },
);

test('snorkeling between two dives is part of their surface interval', () => {
  const logs = [MORNING_DIVE, SNORKELING, { dateTime: '2026-03-01T11:15' }];

  expect(getLastSurfaceIntervalMin(logs)).toBe(90);
});

test('a snorkeling log has no surface interval', () => {
  expect(getLastSurfaceIntervalMin([MORNING_DIVE, SNORKELING])).toBeNull();
});

test('the latest time at a spot without a time zone is that of UTC+14', () => {
  expect(getLatestDateTime(undefined, new Date('2026-03-01T12:00Z'))).toBe(
    '2026-03-02T02:00',
  );
});
