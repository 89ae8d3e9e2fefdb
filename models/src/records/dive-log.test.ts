import { describe, expect, it } from 'vitest';
import { createLogInput } from '../../../__tests__/support/records';
import { getFieldErrors } from '../api';
import { createDiveLogSchema } from './dive-log';
import { createTimestamps } from './record-types';

// 21:00 in Seoul, 02:00 in Honolulu, and 02:00 on 2 March at UTC+14.
const NOW = new Date('2026-03-01T12:00:00Z');
const schema = createDiveLogSchema(
  NOW,
  new Map([
    ['kr-munseom', { timeZone: 'Asia/Seoul' }],
    ['us-kealakekua-bay', { timeZone: 'Pacific/Honolulu' }],
  ]),
);

function parseLog(overrides) {
  return schema.safeParse(
    createLogInput({ ...createTimestamps(NOW), ...overrides }),
  );
}

function getErrors(overrides) {
  const { error } = parseLog(overrides);
  return error ? getFieldErrors(error) : {};
}

describe('a dive log', () => {
  it.each([
    ['maxDepthM', 0],
    ['maxDepthM', 330],
    ['avgDepthM', 18],
    ['durationMin', 1],
    ['durationMin', 600],
    ['waterTempC', -2],
    ['waterTempC', 0],
    ['waterTempC', 40],
    ['visibilityM', 60],
  ])('keeps %s = %d', (field, value) => {
    expect(parseLog({ [field]: value }).data[field]).toBe(value);
  });

  it.each([
    ['maxDepthM', 330.1, 'tooLarge'],
    ['maxDepthM', -1, 'tooSmall'],
    ['avgDepthM', 20, 'exceedsMaxDepth'],
    ['durationMin', 0, 'tooSmall'],
    ['durationMin', 601, 'tooLarge'],
    ['durationMin', 45.5, 'invalid'],
    ['waterTempC', -2.1, 'tooSmall'],
    ['waterTempC', 40.1, 'tooLarge'],
    ['visibilityM', 61, 'tooLarge'],
    ['oxygenPercent', 101, 'tooLarge'],
    ['spotId', '', 'required'],
    ['dateTime', '2026-02-30T10:00', 'invalid'],
    ['dateTime', '2026-02-01T10:00Z', 'invalid'],
    ['dateTime', '0026-02-01T10:00', 'invalid'],
  ])('rejects %s = %j as %s', (field, value, code) => {
    expect(getErrors({ [field]: value })).toEqual({ [field]: code });
  });

  it('rejects notes over 10,000 characters', () => {
    expect(getErrors({ notes: 'a'.repeat(10_001) })).toEqual({
      notes: 'tooLong',
    });
  });

  it('rejects an end pressure above the start pressure', () => {
    expect(getErrors({ startPressureBar: 50, endPressureBar: 200 })).toEqual({
      endPressureBar: 'exceedsStartPressure',
    });
  });

  it('reports the depth rule while other fields are still missing', () => {
    expect(
      getErrors({ avgDepthM: 20, spotId: '', durationMin: undefined }),
    ).toMatchObject({ avgDepthM: 'exceedsMaxDepth' });
  });

  it('stores blank text as null', () => {
    expect(parseLog({ buddy: '  ' }).data.buddy).toBeNull();
  });

  it('lists a species once', () => {
    expect(
      parseLog({ speciesIds: ['green-turtle', 'green-turtle'] }).data
        .speciesIds,
    ).toEqual(['green-turtle']);
  });
});

describe.each([
  ['kr-munseom', '2026-03-01T21:00', '2026-03-01T21:01'],
  ['us-kealakekua-bay', '2026-03-01T02:00', '2026-03-01T02:01'],
  ['spot-without-time-zone', '2026-03-02T02:00', '2026-03-02T02:01'],
])('a dive at %s', (spotId, currentDateTime, futureDateTime) => {
  it('can have the current local time', () => {
    expect(getErrors({ spotId, dateTime: currentDateTime })).toEqual({});
  });

  it('cannot be a minute later', () => {
    expect(getErrors({ spotId, dateTime: futureDateTime })).toEqual({
      dateTime: 'futureDate',
    });
  });
});
