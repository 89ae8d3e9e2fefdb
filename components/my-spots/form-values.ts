import { getFieldErrors, type FieldErrors } from '@sumbi/models/api';
import type { Activity, Difficulty } from '@sumbi/models/catalog';
import { parseCoordinates } from '@sumbi/models/coordinates';
import type { Position } from '@sumbi/models/geo';
import { hasPosition } from '@sumbi/models/my-spots';
import { mySpotSchema, type MySpot } from '@sumbi/models/records';
import {
  convertToDisplay,
  convertToMetric,
  parseDecimal,
} from '@sumbi/models/units';
import { mapKeys } from 'es-toolkit';
import {
  resolveCountryCode,
  type CountryChoice,
} from '../../services/country-lookup';
import type { Formatter } from '../../translation/formatter';

export interface MySpotFormValues {
  name: string;
  coordinates: string;
  country: CountryChoice;
  difficulty: Difficulty | null;
  /** In the user's unit. */
  maxDepth: string;
  activities: Activity[];
  notes: string;
}

export function createBlankSpot(id: string, name = ''): MySpot {
  const createdAt = new Date().toISOString();
  return {
    id,
    name,
    lat: null,
    lon: null,
    countryCode: null,
    difficulty: null,
    maxDepthM: null,
    activities: [],
    notes: null,
    createdAt,
    updatedAt: createdAt,
  };
}

export function getPosition(spot: MySpot): Position | null {
  return hasPosition(spot) ? { lat: spot.lat, lon: spot.lon } : null;
}

export function createFormValues(
  spot: MySpot,
  { units, formatCoordinates }: Formatter,
): MySpotFormValues {
  const position = getPosition(spot);
  return {
    name: spot.name,
    coordinates: position ? formatCoordinates(position) : '',
    country: { countryCode: spot.countryCode, position },
    difficulty: spot.difficulty,
    maxDepth:
      spot.maxDepthM === null
        ? ''
        : String(convertToDisplay('depth', spot.maxDepthM, units)),
    activities: spot.activities,
    notes: spot.notes ?? '',
  };
}

function parsePosition(text: string): Position | null {
  const result = parseCoordinates(text);
  return result.status === 'parsed' ? result.position : null;
}

function parseDepthM(text: string, { units }: Formatter): number | null {
  const depth = parseDecimal(text);
  return depth === undefined ? null : convertToMetric('depth', depth, units);
}

/**
 * Applies `values` to `original`. Text that does not parse gives null. Unchanged text keeps
 * the stored value, which can be more precise.
 */
export function applyFormValues(
  original: MySpot,
  values: MySpotFormValues,
  formatter: Formatter,
): MySpot {
  const { coordinates, country, maxDepth, ...fields } = values;
  const initialValues = createFormValues(original, formatter);
  const position =
    coordinates === initialValues.coordinates
      ? getPosition(original)
      : parsePosition(coordinates);
  return {
    ...original,
    ...fields,
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    countryCode: resolveCountryCode(country, position),
    maxDepthM:
      maxDepth === initialValues.maxDepth
        ? original.maxDepthM
        : parseDepthM(maxDepth, formatter),
  };
}

const FORM_FIELDS_BY_RECORD_FIELD: Record<string, keyof MySpotFormValues> = {
  lat: 'coordinates',
  lon: 'coordinates',
  maxDepthM: 'maxDepth',
};

/** Renames the record's fields in `errors` to the form's. */
export function convertToFormErrors(errors: FieldErrors): FieldErrors {
  return mapKeys(
    errors,
    (_code, field) => FORM_FIELDS_BY_RECORD_FIELD[field] ?? field,
  );
}

/** `spot` is the result of `applyFormValues` for `values`. */
export function validateFormValues(
  values: MySpotFormValues,
  spot: MySpot,
): FieldErrors {
  const { error } = mySpotSchema.safeParse(spot);
  const errors = error ? convertToFormErrors(getFieldErrors(error)) : {};
  if (values.coordinates.trim() !== '' && !hasPosition(spot)) {
    errors.coordinates = 'invalid';
  }
  if (values.maxDepth.trim() !== '' && spot.maxDepthM === null) {
    errors.maxDepth = 'notANumber';
  }
  return errors;
}
