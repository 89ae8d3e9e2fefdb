import { describe, expect, test } from 'vitest';
import {
  computeAverages,
  countCountries,
  countDiveDays,
  countDivesByCalendarMonth,
  countDivesByDepth,
  countDivesByRecentMonth,
  countDivesByYear,
  filterDives,
  findRecordDives,
  resolveStatsFilter,
} from '.';

function createDives(logs) {
  return logs.map((log, index) => ({ log, diveNumber: index + 1 }));
}

/** Creates one dive for each of `values`, with only `field` set. */
function createDivesWithField(field, values) {
  return createDives(values.map(value => ({ [field]: value })));
}

describe('totals', () => {
  test('a dive without a country adds no country', () => {
    expect(
      countCountries(
        createDivesWithField('countryCode', ['KR', null, 'KR', 'JP']),
      ),
    ).toBe(2);
  });

  test('two dives on one date are one dive day', () => {
    const dives = createDivesWithField('dateTime', [
      '2026-03-01T00:30',
      '2026-03-01T23:30',
    ]);

    expect(countDiveDays(dives)).toBe(1);
  });

  test('the average dive time is in whole minutes', () => {
    expect(
      computeAverages(createDivesWithField('durationMin', [40, 45]))
        .durationMin,
    ).toBe(43);
  });
});

describe('records', () => {
  test('0 °C is the coldest temperature, and a missing one is ignored', () => {
    const dives = createDivesWithField('waterTempC', [null, 12, 0]);

    expect(findRecordDives(dives).coldest.diveNumber).toBe(3);
  });

  test('there is no coldest dive without a temperature', () => {
    expect(
      findRecordDives(createDivesWithField('waterTempC', [null])).coldest,
    ).toBeUndefined();
  });

  test('the earlier of two equal dives holds the record', () => {
    const dives = createDivesWithField('durationMin', [40, 60, 60]);

    expect(findRecordDives(dives).longest.diveNumber).toBe(2);
  });
});

describe('filters', () => {
  const dives = createDives([
    { dateTime: '2025-07-01T10:00', activity: 'scuba' },
    { dateTime: '2026-07-01T10:00', activity: 'scuba' },
    { dateTime: '2026-07-02T10:00', activity: 'snorkel' },
  ]);

  test('a dive must match both the year and the activity', () => {
    expect(filterDives(dives, { year: '2026', activity: 'scuba' })).toEqual([
      dives[1],
    ]);
  });

  test('an activity without dives in the selected year is deselected', () => {
    expect(
      resolveStatsFilter(dives, { year: '2025', activity: 'snorkel' }),
    ).toEqual({
      filter: { year: '2025', activity: null },
      years: ['2026', '2025'],
      activities: ['scuba'],
    });
  });

  test('a year without dives is deselected', () => {
    expect(
      resolveStatsFilter(dives, { year: '2020', activity: null }).filter.year,
    ).toBeNull();
  });
});

describe('dive counts', () => {
  const dives = createDivesWithField('dateTime', [
    '2024-03-31T23:30',
    '2026-03-01T00:30',
  ]);

  test('calendar months sum all years by the wall-clock date', () => {
    expect(countDivesByCalendarMonth(dives)[2]).toEqual({
      month: 3,
      diveCount: 2,
    });
  });

  test('years with dives are listed from newest to oldest', () => {
    expect(countDivesByYear(dives)).toEqual([
      { year: '2026', diveCount: 1 },
      { year: '2024', diveCount: 1 },
    ]);
  });

  test('recent months are the twelve up to the current month', () => {
    const counts = countDivesByRecentMonth(dives, '2027-02');

    expect([counts[0], counts[11]]).toEqual([
      { yearMonth: '2026-03', month: 3, diveCount: 1 },
      { yearMonth: '2027-02', month: 2, diveCount: 0 },
    ]);
  });

  test.each(['2027-03', '2026-02'])(
    'in %s, recent months end at the newest dive, which they would otherwise omit',
    currentYearMonth => {
      expect(
        countDivesByRecentMonth(dives, currentYearMonth)[11].yearMonth,
      ).toBe('2026-03');
    },
  );
});

describe('depth distribution', () => {
  test.each([
    [0, 'metric', 0, 5],
    [40, 'metric', 35, 40],
    [40.1, 'metric', 40, null],
    [330, 'metric', 40, null],
    [18.288, 'imperial', 40, 60],
  ])(
    '%d m in %s units is in the bin from %d to %s',
    (depthM, units, minDepth, maxDepth) => {
      const bins = countDivesByDepth(
        createDivesWithField('maxDepthM', [depthM]),
        units,
      );

      expect(bins.at(-1)).toEqual({ minDepth, maxDepth, diveCount: 1 });
    },
  );

  test('empty bins above the deepest dive are kept', () => {
    const bins = countDivesByDepth(
      createDivesWithField('maxDepthM', [7, 18, 19]),
      'metric',
    );

    expect(bins.map(bin => bin.diveCount)).toEqual([0, 1, 0, 2]);
  });
});
