import { mapValues } from 'es-toolkit';
import { getFieldErrors, type FieldErrors } from '../api';
import type { Activity } from '../catalog';
import {
  createDiveLogSchema,
  createTimestamps,
  DIVE_LOG_RANGES,
  type DiveLog,
  type DiveLogNumberField,
} from '../records';
import type { UnitSystem } from '../units';
import { formatNumberInput, parseNumberInput } from './number-input';
import type { LogSpot } from './spots';

/** The stored values from which a form starts: a saved log, or the defaults of a new one. */
export type LogFormSource = Partial<DiveLog> &
  Pick<DiveLog, 'id' | 'dateTime' | 'activity'>;

export type DiveLogTextField = 'suit' | 'gear' | 'buddy' | 'notes';

/** Numbers are text in the user's units. `spotId` is empty until a spot is chosen. */
export interface LogFormValues
  extends LogSpot,
    Pick<DiveLog, 'dateTime' | 'activity' | 'speciesIds'>,
    Record<DiveLogNumberField | DiveLogTextField, string> {
  /** True until the user picks a date or time. Until then, `dateTime` follows the spot's time zone. */
  isDefaultDateTime: boolean;
}

/** Everything needed to reopen an unsaved form. */
export interface LogDraft {
  source: LogFormSource;
  units: UnitSystem;
  values: LogFormValues;
}

const GAS_FIELDS: DiveLogNumberField[] = [
  'tankL',
  'startPressureBar',
  'endPressureBar',
  'oxygenPercent',
];

function mapNumberFields<Value>(
  getValue: (field: DiveLogNumberField) => Value,
): Record<DiveLogNumberField, Value> {
  return mapValues(DIVE_LOG_RANGES, (_range, field) => getValue(field));
}

export function isSavedLog(source: LogFormSource): source is DiveLog {
  return source.createdAt !== undefined;
}

/** Gas applies to scuba. Gas values that were saved with another activity also stay editable. */
export function hasGasFields(
  source: LogFormSource,
  activity: Activity,
): boolean {
  return (
    activity === 'scuba' ||
    (activity === source.activity &&
      GAS_FIELDS.some(field => typeof source[field] === 'number'))
  );
}

export function createLogDraft(
  source: LogFormSource,
  units: UnitSystem,
): LogDraft {
  const values: LogFormValues = {
    spotId: source.spotId ?? '',
    spotKind: source.spotKind ?? 'catalog',
    spotName: source.spotName ?? '',
    countryCode: source.countryCode ?? null,
    dateTime: source.dateTime,
    isDefaultDateTime: !isSavedLog(source),
    activity: source.activity,
    speciesIds: source.speciesIds ?? [],
    suit: source.suit ?? '',
    gear: source.gear ?? '',
    buddy: source.buddy ?? '',
    notes: source.notes ?? '',
    ...mapNumberFields(field =>
      formatNumberInput(field, source[field] ?? null, units),
    ),
  };
  return { source, units, values };
}

/** Unchanged text gives the stored value, which rounding for display would otherwise alter. */
function readNumberField(
  { source, units, values }: LogDraft,
  field: DiveLogNumberField,
): number | null {
  const storedValue = source[field] ?? null;
  return values[field] === formatNumberInput(field, storedValue, units)
    ? storedValue
    : parseNumberInput(field, values[field], units);
}

/** Adapts a stored draft to the current `units`, and keeps its time from changing when a spot is picked. */
export function restoreLogDraft(draft: LogDraft, units: UnitSystem): LogDraft {
  const texts = mapNumberFields(field => {
    const value = readNumberField(draft, field);
    return units === draft.units || Number.isNaN(value)
      ? draft.values[field]
      : formatNumberInput(field, value, units);
  });
  const values = { ...draft.values, ...texts, isDefaultDateTime: false };
  return { ...draft, units, values };
}

/** Validates with the server's schema. `log` is undefined if there are `errors`. */
export function parseLogDraft(
  draft: LogDraft,
  now: Date,
  spotsById: ReadonlyMap<string, { timeZone: string }>,
): { log: DiveLog | undefined; errors: FieldErrors } {
  const { source, values } = draft;
  const hiddenFields = hasGasFields(source, values.activity) ? [] : GAS_FIELDS;
  const numbers = mapNumberFields(field =>
    hiddenFields.includes(field) ? null : readNumberField(draft, field),
  );
  const { data: log, error } = createDiveLogSchema(now, spotsById).safeParse({
    ...createTimestamps(now),
    ...source,
    ...values,
    ...numbers,
  });

  // The schema reports both of these cases as `invalid`.
  const errors = error ? getFieldErrors(error) : {};
  for (const [field, value] of Object.entries(numbers)) {
    if (Number.isNaN(value)) {
      errors[field] = 'notANumber';
    } else if (value === null && field in errors) {
      errors[field] = 'required';
    }
  }
  return { log, errors };
}
