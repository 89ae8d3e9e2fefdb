import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeFormulaScore, getScoreBand, selectScore } from './score';

const CALM = { waveHeightM: 0.4, windSpeedMs: 4, waterTempC: 26 };

describe('computeFormulaScore', () => {
  it.each([
    [1.5, 7, 26, 69, 'good'],
    [0.5, 5, 19.9, 100, 'excellent'],
    [1.32, 5, 26, 80, 'excellent'],
    [1.34, 5, 26, 79, 'good'],
    [2.2, 11, 26, 40, 'fair'],
    [6, 5, 26, 50, 'fair'],
    [4, 25, -2, 0, 'poor'],
    [0, 0, 0, 80, 'excellent'],
  ])(
    'scores %d m waves, %d m/s wind and %d °C water as %d, %s',
    (waveHeightM, windSpeedMs, waterTempC, expectedScore, expectedBand) => {
      const { score } = computeFormulaScore({
        waveHeightM,
        windSpeedMs,
        waterTempC,
      })!;

      expect([score, getScoreBand(score)]).toEqual([
        expectedScore,
        expectedBand,
      ]);
    },
  );

  it.each(Object.keys(CALM))('gives no score without %s', field => {
    expect(computeFormulaScore({ ...CALM, [field]: null })).toBeNull();
  });

  it.each([
    [{}, 'calm'],
    [{ waveHeightM: 0.9, windSpeedMs: 6 }, 'smallWaves'],
    [{ waveHeightM: 1.5, windSpeedMs: 7 }, 'highWaves'],
    [{ waveHeightM: 0.6, windSpeedMs: 8 }, 'breeze'],
    [{ windSpeedMs: 10 }, 'strongWind'],
    [{ waterTempC: 12 }, 'coldWater'],
    [{ waterTempC: 36 }, 'hotWater'],
  ])('gives %o the reason %s', (inputs, expectedReason) => {
    expect(computeFormulaScore({ ...CALM, ...inputs })?.reason).toBe(
      expectedReason,
    );
  });

  it('gives an integer from 0 to 100 for any input', () => {
    const measurement = fc.double({ min: -5, max: 60, noNaN: true });
    const anyInputs = fc.record({
      waveHeightM: measurement,
      windSpeedMs: measurement,
      waterTempC: measurement,
    });

    fc.assert(
      fc.property(anyInputs, inputs => {
        const { score } = computeFormulaScore(inputs)!;
        return Number.isInteger(score) && score >= 0 && score <= 100;
      }),
      { seed: 1 },
    );
  });
});

describe('getScoreBand', () => {
  it.each([
    [60, 'good'],
    [59, 'fair'],
    [39, 'poor'],
  ])('rates %d as %s', (score, expectedBand) => {
    expect(getScoreBand(score)).toBe(expectedBand);
  });
});

describe('selectScore', () => {
  const INPUTS_SCORING_69 = {
    waveHeightM: 1.5,
    windSpeedMs: 7,
    waterTempC: 26,
  };

  it.each([49, 89])(
    'accepts the model score %d, exactly 20 from the formula',
    score => {
      expect(
        selectScore(INPUTS_SCORING_69, { score, reason: 'gusts' }),
      ).toEqual({
        score,
        scoreReason: 'gusts',
        scoreSource: 'ai',
      });
    },
  );

  it.each([48, 90])(
    'replaces the model score %d, 21 from the formula',
    score => {
      expect(
        selectScore(INPUTS_SCORING_69, { score, reason: 'gusts' }),
      ).toEqual({
        score: 69,
        scoreReason: 'highWaves',
        scoreSource: 'formula',
      });
    },
  );

  it('ignores a model score that no formula score bounds', () => {
    const inputs = { ...CALM, waveHeightM: null };

    expect(selectScore(inputs, { score: 90, reason: 'calm' }).score).toBeNull();
  });
});
