import { describe, expect, it } from 'vitest';
import { getWarningLevel, hasSnorkelCaution, listWarnings } from './warnings';

const NO_INPUTS = {
  waveHeightM: null,
  windSpeedMs: null,
  waterTempC: null,
  recentRainMm: null,
  hasShoreEntry: false,
  hasThunderstormNow: false,
  hasThunderstormInDay: false,
};

describe('listWarnings', () => {
  it.each([
    [{}, []],
    [{ waveHeightM: 1.49 }, []],
    [{ waveHeightM: 1.5 }, ['highWaves']],
    [{ waveHeightM: 0.99, hasShoreEntry: true }, []],
    [{ waveHeightM: 1, hasShoreEntry: true }, ['highWaves']],
    [{ waveHeightM: 2.5 }, ['dangerousWaves']],
    [{ windSpeedMs: 9.9 }, []],
    [{ windSpeedMs: 10 }, ['strongWind']],
    [{ windSpeedMs: 14 }, ['dangerousWind']],
    [{ waterTempC: 10 }, []],
    [{ waterTempC: 0 }, ['coldWater']],
    [{ recentRainMm: 24.9 }, []],
    [{ recentRainMm: 25 }, ['recentRain']],
    [{ hasThunderstormInDay: true }, ['thunderstormRisk']],
    [
      { hasThunderstormInDay: true, hasThunderstormNow: true },
      ['thunderstorm'],
    ],
  ])('gives %o the warnings %j', (inputs, expectedWarnings) => {
    expect(listWarnings({ ...NO_INPUTS, ...inputs })).toEqual(expectedWarnings);
  });

  it('lists dangers before cautions', () => {
    expect(
      listWarnings({ ...NO_INPUTS, waveHeightM: 2, windSpeedMs: 15 }),
    ).toEqual(['dangerousWind', 'highWaves']);
  });
});

describe('getWarningLevel', () => {
  it.each([
    [[], null],
    [['coldWater'], 'caution'],
    [['thunderstorm', 'coldWater'], 'danger'],
  ])('rates %j as %s', (warnings, expectedLevel) => {
    expect(getWarningLevel(warnings)).toBe(expectedLevel);
  });
});

describe('hasSnorkelCaution', () => {
  it.each([
    [0.59, 6.9, false],
    [0.6, 2, true],
    [null, 7, true],
  ])(
    'with %s m waves and %s m/s wind is %s',
    (waveHeightM, windSpeedMs, expected) => {
      expect(
        hasSnorkelCaution({ waveHeightM, windSpeedMs, warnings: [] }),
      ).toBe(expected);
    },
  );

  it('is false under a danger warning', () => {
    expect(
      hasSnorkelCaution({
        waveHeightM: 3,
        windSpeedMs: 2,
        warnings: ['dangerousWaves'],
      }),
    ).toBe(false);
  });
});
