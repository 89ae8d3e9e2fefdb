import { round } from 'es-toolkit';
import { z } from 'zod';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const unitSystemSchema = z.enum(UNIT_SYSTEMS);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

/** A displayed value is `metricValue * factor + offset`, rounded to `decimalCount`. */
export interface DisplayUnit {
  symbol: string;
  decimalCount: number;
  factor: number;
  offset: number;
}

function defineUnit(
  symbol: string,
  decimalCount: number,
  factor = 1,
  offset = 0,
): DisplayUnit {
  return { symbol, decimalCount, factor, offset };
}

const FEET_PER_METER = 1 / 0.3048;

/** Each measure is stored in its metric unit. */
const DISPLAY_UNITS = {
  /** Also visibility. */
  depth: {
    metric: defineUnit('m', 1),
    imperial: defineUnit('ft', 0, FEET_PER_METER),
  },
  /** Waves, tides and the size of large animals. */
  height: {
    metric: defineUnit('m', 1),
    imperial: defineUnit('ft', 1, FEET_PER_METER),
  },
  bodyLength: {
    metric: defineUnit('cm', 1),
    imperial: defineUnit('in', 1, 1 / 2.54),
  },
  distance: {
    metric: defineUnit('km', 1),
    imperial: defineUnit('mi', 1, 1 / 1.609344),
  },
  rainfall: {
    metric: defineUnit('mm', 0),
    imperial: defineUnit('in', 1, 1 / 25.4),
  },
  temperature: {
    metric: defineUnit('°C', 1),
    imperial: defineUnit('°F', 0, 1.8, 32),
  },
  windSpeed: {
    metric: defineUnit('m/s', 0),
    imperial: defineUnit('kn', 0, 3600 / 1852),
  },
  weight: {
    metric: defineUnit('kg', 1),
    imperial: defineUnit('lb', 1, 1 / 0.45359237),
  },
  pressure: {
    metric: defineUnit('bar', 0),
    imperial: defineUnit('psi', 0, 14.5037738),
  },
  /** Water volume. An imperial tank's size is a gas volume at its rated pressure, so it does not convert. */
  tankVolume: { metric: defineUnit('L', 1), imperial: defineUnit('L', 1) },
  gasRate: {
    metric: defineUnit('L/min', 1),
    imperial: defineUnit('ft³/min', 2, 1 / 28.316846592),
  },
} satisfies Record<string, Record<UnitSystem, DisplayUnit>>;

export type Measure = keyof typeof DISPLAY_UNITS;

export function getDisplayUnit(
  measure: Measure,
  unitSystem: UnitSystem,
): DisplayUnit {
  return DISPLAY_UNITS[measure][unitSystem];
}

/** Converts a stored value and rounds it, by default to the unit's own precision. */
export function convertToDisplay(
  measure: Measure,
  metricValue: number,
  unitSystem: UnitSystem,
  decimalCount?: number,
): number {
  const unit = getDisplayUnit(measure, unitSystem);
  // Adding 0 turns -0 into 0, so that -0.2 °C is never shown as "-0 °C".
  return (
    round(
      metricValue * unit.factor + unit.offset,
      decimalCount ?? unit.decimalCount,
    ) + 0
  );
}

/** Converts an entered value. Four decimals are enough for it to display unchanged. */
export function convertToMetric(
  measure: Measure,
  displayValue: number,
  unitSystem: UnitSystem,
): number {
  const unit = getDisplayUnit(measure, unitSystem);
  return round((displayValue - unit.offset) / unit.factor, 4);
}
