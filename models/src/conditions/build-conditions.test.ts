import { describe, expect, it } from 'vitest';
import {
  BOAT_SITE,
  createConditions,
  createSeries,
  NOW_MS,
} from '../../../__tests__/support/weather-fixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { buildConditionsSummary } from './build-conditions';
import { getTideTrend } from './tides';

function getSaturday(overrides = {}, site = {}) {
  return createConditions({ series: createSeries(overrides), site })
    .forecast[1];
}

/** Returns Saturday with the sun rising and setting at the given hours after midnight. */
function getSaturdayWithSun(
  sunriseHour: number,
  sunsetHour: number,
  overrides = {},
) {
  const midnightMs = Date.parse('2026-03-07T00:00Z');
  const sunTimes = [
    {
      sunriseMs: midnightMs + sunriseHour * HOUR_MS,
      sunsetMs: midnightMs + sunsetHour * HOUR_MS,
    },
  ];
  return createConditions({ series: { ...createSeries(overrides), sunTimes } })
    .forecast[1];
}

describe('current conditions', () => {
  it('come from the hour that contains the current time', () => {
    const series = createSeries({
      '2026-03-06T09': { waveHeightM: 1.5, windSpeedMs: 7 },
    });

    expect(createConditions({ series })).toMatchObject({
      validAt: '2026-03-06T09:00:00.000Z',
      score: 69,
    });
  });

  it('are absent once the series has ended', () => {
    const record = {
      fetchedAt: new Date(NOW_MS),
      series: createSeries(),
      modelScore: null,
    };

    expect(
      buildConditionsSummary(BOAT_SITE, record, NOW_MS + 8 * DAY_MS),
    ).toBeNull();
  });

  it.each([
    [59, 'ai'],
    [60, 'formula'],
  ])(
    'have, %d minutes after the fetch, the score source %s',
    (ageMin, expectedSource) => {
      const conditions = createConditions({
        modelScore: { score: 90, reason: 'gusts' },
        fetchedAtMs: NOW_MS - ageMin * MINUTE_MS,
      });

      expect(conditions.scoreSource).toBe(expectedSource);
    },
  );

  it.each([
    ['2026-03-06T09', ['thunderstorm']],
    ['2026-03-06T15', ['thunderstormRisk']],
    ['2026-03-07T09', []],
  ])('rate a thunderstorm at %s as %j', (hour, expectedWarnings) => {
    const series = createSeries({ [hour]: { weatherCode: 95 } });

    expect(createConditions({ series }).warnings).toEqual(expectedWarnings);
  });

  it.each([
    ['2026-03-03T10', ['recentRain']],
    ['2026-03-03T09', []],
  ])('rate 25 mm of rain at %s as %j', (hour, expectedWarnings) => {
    const series = createSeries({ [hour]: { precipitationMm: 25 } });

    expect(createConditions({ series }).warnings).toEqual(expectedWarnings);
  });
});

describe('a forecast day', () => {
  it('is scored on its highest daylight waves and wind', () => {
    const saturday = getSaturday({
      '2026-03-07T08': { waveHeightM: 1.5 },
      '2026-03-07T16': { windSpeedMs: 7 },
    });

    expect(saturday).toMatchObject({
      waveHeightMaxM: 1.5,
      windSpeedMaxMs: 7,
      score: 69,
    });
  });

  it('ignores a squall at 3:00', () => {
    const saturday = getSaturday({
      '2026-03-07T03': { waveHeightM: 3, windSpeedMs: 20 },
    });

    expect(saturday).toMatchObject({ score: 100, warnings: [] });
  });

  it('has the mean water temperature of all its hours', () => {
    expect(getSaturday({ '2026-03-07T03': { waterTempC: 2 } }).waterTempC).toBe(
      25,
    );
  });

  it('has the air temperature range of all its hours', () => {
    expect(getSaturday({ '2026-03-07T03': { airTempC: 0 } })).toMatchObject({
      airTempMinC: 0,
      airTempMaxC: 28,
    });
  });

  it('has a wind warning but no score without waves', () => {
    const saturday = getSaturday({
      '2026-03-07': { waveHeightM: null, windSpeedMs: 15 },
    });

    expect(saturday).toMatchObject({
      waveHeightMaxM: null,
      score: null,
      warnings: ['dangerousWind'],
    });
  });

  it('uses the lower wave threshold at a shore entry', () => {
    const saturday = getSaturday(
      { '2026-03-07': { waveHeightM: 1 } },
      { entryTypes: ['shore', 'boat'] },
    );

    expect(saturday.warnings).toEqual(['highWaves']);
  });

  it('is scored on all hours in polar night', () => {
    const saturday = getSaturdayWithSun(0, 0, {
      '2026-03-07T03': { waveHeightM: 1.5 },
    });

    expect(saturday).toMatchObject({ score: 75, daylight: null });
  });

  it('has no sunrise or sunset in polar day', () => {
    expect(getSaturdayWithSun(0, 24)).toMatchObject({
      daylight: null,
      bestWindow: { startMinute: 0, endMinute: 1440 },
    });
  });

  it('keeps a sunset that follows midnight', () => {
    expect(getSaturdayWithSun(3, 24.1)).toMatchObject({
      daylight: { startMinute: 180, endMinute: 6 },
      bestWindow: { startMinute: 180, endMinute: 1440 },
    });
  });
});

describe('local days', () => {
  it.each([
    ['Pacific/Honolulu', '2026-03-05', '2026-03-11'],
    ['Pacific/Auckland', '2026-03-06', '2026-03-12'],
  ])('in %s run from %s to %s', (timeZone, firstDate, lastDate) => {
    const dates = createConditions({ site: { timeZone } }).forecast.map(
      day => day.date,
    );

    expect([dates.length, dates[0], dates[6]]).toEqual([
      7,
      firstDate,
      lastDate,
    ]);
  });

  it('follow the zone of the series if the site has none', () => {
    const series = { ...createSeries(), timeZone: 'Asia/Kolkata' };

    expect(
      createConditions({ series, site: { timeZone: null } }).utcOffsetMin,
    ).toBe(330);
  });

  it('skip 2:00 when daylight saving time starts', () => {
    const { forecast } = createConditions({
      site: { timeZone: 'America/New_York' },
    });
    const sunday = forecast.find(day => day.date === '2026-03-08')!;

    expect(sunday.hours.slice(0, 3).map(hour => hour.minuteOfDay)).toEqual([
      0, 60, 180,
    ]);
  });
});

describe('the best window', () => {
  const ROUGH = { waveHeightM: 1.4 };
  const CALM = { waveHeightM: 0.4 };

  it('is the longest run of the calmest daylight hours', () => {
    const saturday = getSaturday({
      '2026-03-07T07': ROUGH,
      '2026-03-07T1': ROUGH,
      '2026-03-07T14': CALM,
      '2026-03-07T15': { waveHeightM: 0.6 },
      '2026-03-07T16': CALM,
    });

    expect(saturday.bestWindow).toEqual({
      startMinute: 14 * 60,
      endMinute: 17 * 60,
    });
  });

  it('excludes a thunderstorm over a calm sea', () => {
    const saturday = getSaturday({ '2026-03-07T14': { weatherCode: 95 } });

    expect(saturday.bestWindow).toEqual({
      startMinute: 6 * 60,
      endMinute: 14 * 60,
    });
  });

  it('is absent on a day with a danger warning', () => {
    expect(
      getSaturday({ '2026-03-07T14': { waveHeightM: 3 } }).bestWindow,
    ).toBeNull();
  });

  it('is absent in polar night', () => {
    expect(getSaturdayWithSun(0, 0).bestWindow).toBeNull();
  });

  it('is absent after sunset', () => {
    const sunriseMs = Date.parse('2026-03-06T01:00Z');
    const sunTimes = [{ sunriseMs, sunsetMs: NOW_MS - HOUR_MS }];

    expect(
      createConditions({ series: { ...createSeries(), sunTimes } }).forecast[0]
        .bestWindow,
    ).toBeNull();
  });

  it('is absent if every hour is poor', () => {
    const poorValues = { waveHeightM: 2.4, windSpeedMs: 13 };

    expect(getSaturday({ '2026-03-07': poorValues }).bestWindow).toBeNull();
  });

  it('ends at sunset', () => {
    expect(getSaturdayWithSun(6, 17.5).bestWindow?.endMinute).toBe(17.5 * 60);
  });

  it('excludes the hours of today that have passed', () => {
    expect(createConditions().forecast[0].bestWindow?.startMinute).toBe(9 * 60);
  });
});

describe('the tide of a day', () => {
  it('is a trend through the next midnight, without extremes, if there is no station', () => {
    const { levels, extremes } = getSaturday().tide!;

    expect([levels[0], levels.at(-1), extremes]).toEqual([
      { minuteOfDay: 0, levelM: 0.1 },
      { minuteOfDay: 1440, levelM: 0.1 },
      [],
    ]);
  });

  it('is absent without sea levels', () => {
    expect(getSaturday({ 2026: { seaLevelM: null } }).tide).toBeNull();
  });

  it('has the extremes of its local date, in local time', () => {
    const extremes = [
      { timeMs: Date.parse('2026-03-06T14:50Z'), levelM: 0.2, type: 'low' },
      { timeMs: Date.parse('2026-03-06T21:04Z'), levelM: 1.837, type: 'high' },
    ];
    const { forecast } = createConditions({
      site: { timeZone: 'Asia/Tokyo' },
      tides: { ...getTideTrend(createSeries()), extremes },
    });

    expect(forecast[1].tide?.extremes).toEqual([
      { minuteOfDay: 364, levelM: 1.84, type: 'high' },
    ]);
  });
});
