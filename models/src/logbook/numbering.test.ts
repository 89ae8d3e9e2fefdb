import { expect, test } from 'vitest';
import { createDiveLog } from '../../../__tests__/support/dive-logs';
import { numberDives } from './numbering';

test('dives are numbered in date order, whatever the order of entry', () => {
  const logs = ['03-01', '03-10', '03-05'].map(day =>
    createDiveLog({ dateTime: `2026-${day}T10:00` }),
  );

  const dives = numberDives(logs, 0);

  expect(dives.map(dive => [dive.diveNumber, dive.log.dateTime])).toEqual([
    [1, '2026-03-01T10:00'],
    [2, '2026-03-05T10:00'],
    [3, '2026-03-10T10:00'],
  ]);
});

test('equal times order by creation time', () => {
  const earlierLog = createDiveLog({ createdAt: '2026-03-01T12:00:00.000Z' });
  const laterLog = createDiveLog({ createdAt: '2026-03-01T12:00:01.000Z' });

  expect(numberDives([laterLog, earlierLog], 0)[0]?.log).toBe(earlierLog);
});

test('equal times and creation times order by id', () => {
  const first = createDiveLog({ id: '10000000-0000-4000-8000-000000000000' });
  const second = createDiveLog({ id: '20000000-0000-4000-8000-000000000000' });

  expect(numberDives([second, first], 0)[0]?.log).toBe(first);
});

test('400 prior dives make the first log number 401', () => {
  expect(numberDives([createDiveLog()], 400)[0]?.diveNumber).toBe(401);
});
