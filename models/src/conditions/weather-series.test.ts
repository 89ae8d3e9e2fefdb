import { describe, expect, it } from 'vitest';
import {
  createSeries,
  NOW_MS,
} from '../../../__tests__/support/weather-fixtures';
import { canReplaceSeries } from './weather-series';

describe('canReplaceSeries', () => {
  it('accepts a complete series', () => {
    expect(canReplaceSeries(createSeries(), createSeries(), NOW_MS)).toBe(true);
  });

  it('accepts a first series without marine values', () => {
    const series = createSeries({
      2026: { waveHeightM: null, waterTempC: null },
    });

    expect(canReplaceSeries(series, undefined, NOW_MS)).toBe(true);
  });

  it('accepts a series whose last day is missing', () => {
    const series = createSeries({ '2026-03-13': { waveHeightM: null } });

    expect(canReplaceSeries(series, createSeries(), NOW_MS)).toBe(true);
  });

  it('rejects a first series without wind', () => {
    const series = createSeries({ 2026: { windSpeedMs: null } });

    expect(canReplaceSeries(series, undefined, NOW_MS)).toBe(false);
  });

  it('rejects a series that loses a value of the current hour', () => {
    const series = createSeries({ '2026-03-06T09': { waterTempC: null } });

    expect(canReplaceSeries(series, createSeries(), NOW_MS)).toBe(false);
  });

  it('rejects a series that loses most future values', () => {
    const series = createSeries({
      2026: { waveHeightM: null },
      '2026-03-06': { waveHeightM: 1 },
    });

    expect(canReplaceSeries(series, createSeries(), NOW_MS)).toBe(false);
  });
});
