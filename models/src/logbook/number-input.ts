import { clamp } from 'es-toolkit';
import { DIVE_LOG_RANGES, type DiveLogNumberField } from '../records';
import {
  convertToDisplay,
  convertToMetric,
  parseCount,
  parseDecimal,
  type Measure,
  type UnitSystem,
} from '../units';

/** The other numeric fields, `durationMin` and `oxygenPercent`, are the same in both unit systems. */
export const FIELD_MEASURES: Partial<Record<DiveLogNumberField, Measure>> = {
  maxDepthM: 'depth',
  avgDepthM: 'depth',
  waterTempC: 'temperature',
  visibilityM: 'depth',
  tankL: 'tankVolume',
  weightsKg: 'weight',
  startPressureBar: 'pressure',
  endPressureBar: 'pressure',
};

function getDisplayValue(
  field: DiveLogNumberField,
  storedValue: number,
  units: UnitSystem,
): number {
  const measure = FIELD_MEASURES[field];
  return measure ? convertToDisplay(measure, storedValue, units) : storedValue;
}

/** Returns the limits of `field` in the user's units, rounded as they are displayed. */
export function getInputRange(field: DiveLogNumberField, units: UnitSystem) {
  const { min, max } = DIVE_LOG_RANGES[field];
  return {
    min: getDisplayValue(field, min, units),
    max: getDisplayValue(field, max, units),
  };
}

export function formatNumberInput(
  field: DiveLogNumberField,
  storedValue: number | null,
  units: UnitSystem,
): string {
  return storedValue === null
    ? ''
    : String(getDisplayValue(field, storedValue, units));
}

/** Returns the value to store: null for blank `text`, and NaN for `text` that is not a number. */
export function parseNumberInput(
  field: DiveLogNumberField,
  text: string,
  units: UnitSystem,
): number | null {
  if (text.trim() === '') {
    return null;
  }
  const inputRange = getInputRange(field, units);
  // Where values reach the thousands, "3,000" is 3000 and not a decimal comma.
  const count = inputRange.max >= 1000 ? parseCount(text) : undefined;
  const value = count ?? parseDecimal(text) ?? NaN;
  const measure = FIELD_MEASURES[field];
  const storedValue = measure ? convertToMetric(measure, value, units) : value;

  // A displayed limit can lie just outside the stored one: 1083 ft is 330.1 m.
  const { min, max } = DIVE_LOG_RANGES[field];
  const isInRange = value >= inputRange.min && value <= inputRange.max;
  return isInRange ? clamp(storedValue, min, max) : storedValue;
}
