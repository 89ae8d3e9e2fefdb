import { describe, expect, it } from 'vitest';
import {
  createConditions,
  createSeries,
  NOW_MS,
} from '../../../__tests__/support/weather-fixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { conditionsSummarySchema } from './conditions';
import { getDetailedView } from './detailed-view';
import { getConditionsView, getScoreStatus } from './view';

describe('getScoreStatus', () => {
  it.each([
    [69, ['highWaves'], 'good'],
    [50, ['dangerousWaves'], 'danger'],
    [null, ['dangerousWind'], 'danger'],
    [null, [], 'unscored'],
  ])('rates the score %s with %j as %s', (score, warnings, expectedStatus) => {
    expect(getScoreStatus({ score, warnings })).toBe(expectedStatus);
  });
});

describe('getConditionsView', () => {
  it.each([
    [89, 'excellent'],
    [90, 'stale'],
  ])(
    'rates the values of 9:00, %d minutes after 9:30, as %s',
    (elapsedMin, expectedStatus) => {
      const view = getConditionsView(
        createConditions(),
        NOW_MS + elapsedMin * MINUTE_MS,
      );

      expect(view?.status).toBe(expectedStatus);
    },
  );

  it.each([
    [6, 'excellent'],
    [12, 'stale'],
  ])(
    'rates the current hour of a forecast %d hours old as %s',
    (ageHours, expectedStatus) => {
      const conditions = createConditions({
        fetchedAtMs: NOW_MS - ageHours * HOUR_MS,
      });

      expect(getConditionsView(conditions, NOW_MS)?.status).toBe(
        expectedStatus,
      );
    },
  );

  it('drops a day at midnight at the spot', () => {
    const conditions = createConditions({ site: { timeZone: 'Asia/Seoul' } });

    const view = getConditionsView(
      conditions,
      Date.parse('2026-03-07T00:00+09:00'),
    );

    expect(view?.forecast[0].date).toBe('2026-03-07');
  });

  it('returns null once every day has passed', () => {
    expect(
      getConditionsView(createConditions(), NOW_MS + 7 * DAY_MS),
    ).toBeNull();
  });
});

describe('getDetailedView', () => {
  const series = createSeries({ 2026: { waveHeightM: 1.5 } });
  const details = createConditions({ series });
  const view = getConditionsView(
    conditionsSummarySchema.parse(details),
    NOW_MS,
  )!;
  const olderDetails = createConditions({ nowMs: NOW_MS - DAY_MS });

  it('has the secondary values of details from the same hour', () => {
    expect(getDetailedView(view, details).windGustMs).toBe(6);
  });

  it('has no current value of older details', () => {
    expect(getDetailedView(view, olderDetails)).toMatchObject({
      score: 75,
      windGustMs: null,
    });
  });

  it('combines the newer score of a day with its older hours', () => {
    expect(getDetailedView(view, olderDetails).forecast[0]).toMatchObject({
      score: 75,
      hours: { length: 24 },
    });
  });

  it('has seven days without hours if there are no details', () => {
    const { forecast } = getDetailedView(view, undefined);

    expect(forecast.map(day => day.hours.length)).toEqual(Array(7).fill(0));
  });
});
