import { clamp } from 'es-toolkit';
import { convertToDisplay, convertToMetric, type UnitSystem } from '../units';
import type { ValueRange } from './filters';

/** In display units, so that each unit system has round stops. */
const SLIDER_SCALES = {
  depth: {
    metric: { min: 0, max: 50, step: 1 },
    imperial: { min: 0, max: 160, step: 5 },
  },
  temperature: {
    metric: { min: 4, max: 32, step: 1 },
    imperial: { min: 40, max: 90, step: 1 },
  },
};

export type RangeMeasure = keyof typeof SLIDER_SCALES;

export function getSliderScale(measure: RangeMeasure, units: UnitSystem) {
  return SLIDER_SCALES[measure][units];
}

/** Returns the values of the two thumbs. An open bound is at its end of the scale. */
export function convertRangeToSlider(
  measure: RangeMeasure,
  { min, max }: ValueRange,
  units: UnitSystem,
): [number, number] {
  const scale = getSliderScale(measure, units);
  const convertBound = (bound: number) =>
    clamp(convertToDisplay(measure, bound, units, 0), scale.min, scale.max);
  return [
    min === null ? scale.min : convertBound(min),
    max === null ? scale.max : convertBound(max),
  ];
}

/** A thumb at its end of the scale leaves that bound open, so that values beyond the scale match. */
export function convertSliderToRange(
  measure: RangeMeasure,
  [min, max]: [number, number],
  units: UnitSystem,
): ValueRange {
  const scale = getSliderScale(measure, units);
  return {
    min: min <= scale.min ? null : convertToMetric(measure, min, units),
    max: max >= scale.max ? null : convertToMetric(measure, max, units),
  };
}
