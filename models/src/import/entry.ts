import { omit } from 'es-toolkit';
import { z } from 'zod';
import { getFieldErrors } from '../api';
import type { Position } from '../geo';
import {
  diveLogSchema,
  MAX_GEAR_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_RECORD_COUNT,
  type DiveLog,
} from '../records';
import { ImportFileError } from './file-error';
import { mapItemsInBatches, type Task } from './task';

/** Bounds the memory of a file with very short entries. It allows for duplicates and unreadable rows. */
const MAX_ENTRY_COUNT = 10 * MAX_RECORD_COUNT;

/** The fields that `planImport` sets. */
const PLANNED_FIELDS = [
  'id',
  'spotId',
  'spotKind',
  'spotName',
  'countryCode',
  'createdAt',
  'updatedAt',
] as const;

export type DiveFields = Omit<DiveLog, (typeof PLANNED_FIELDS)[number]>;

// zod can neither omit from nor compile a schema with the log's refinements, so they run as a second stage.
const diveFieldsSchema = z
  .compile(z.object(omit(diveLogSchema.shape, PLANNED_FIELDS)))
  .pipe(
    z
      .custom<DiveFields>()
      .check(...(diveLogSchema.def.checks as z.core.$ZodCheck<DiveFields>[])),
  );

type DiveField = keyof DiveFields;

const REQUIRED_FIELDS: DiveField[] = [
  'dateTime',
  'activity',
  'maxDepthM',
  'durationMin',
];

const MAX_TEXT_LENGTHS: Partial<Record<DiveField, number>> = {
  suit: MAX_NAME_LENGTH,
  buddy: MAX_NAME_LENGTH,
  gear: MAX_GEAR_LENGTH,
  notes: MAX_NOTES_LENGTH,
};

export interface ImportedSite {
  name?: string;
  /** The region or country, as written. */
  location?: string;
  position?: Position;
}

/** The fields that only Sumbi's own export has. */
export type ExportedIdentity = Partial<
  Pick<DiveLog, 'spotId' | 'countryCode' | 'createdAt' | 'updatedAt'>
>;

export interface ImportedDive {
  /** The XML line or CSV row, from 1. */
  row: number;
  fields: DiveFields;
  site: ImportedSite;
  identity?: ExportedIdentity;
}

/** A dive as its file describes it, before validation. An unreadable number is NaN. */
export interface DiveEntry extends Omit<ImportedDive, 'fields'> {
  fields: Partial<DiveFields>;
  /** The cells from which the fields were converted, for error messages. */
  sourceTexts?: Partial<Record<DiveField, string>>;
}

export interface EntryError {
  row: number;
  /** A code of `getFieldErrors`, or `extraCells`, `missingCells` or `plannedDive` without a `field`. */
  code: string;
  field?: DiveField | 'coordinates';
  value?: string;
  /** False if the dive is imported without the value, or with its text shortened. */
  isDiveSkipped: boolean;
}

export interface ParsedLogbook {
  dives: ImportedDive[];
  errors: EntryError[];
}

export function checkEntryCount(entryCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new ImportFileError(
      'tooManyDives',
      `The file has more than ${MAX_ENTRY_COUNT} entries.`,
    );
  }
}

/** Composes accents, which macOS stores separately, and removes NUL padding. Blank text becomes undefined. */
export function cleanText(text: string | undefined): string | undefined {
  return text?.normalize('NFC').replaceAll('\0', '').trim() || undefined;
}

/** Never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

/** Returns undefined for invalid coordinates and for 0,0, which programs write for an unknown position. */
export function createPosition(lat = NaN, lon = NaN): Position | undefined {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isInRange && (lat !== 0 || lon !== 0) ? { lat, lon } : undefined;
}

/** Keeps NaN, so that an unreadable value is reported. */
export function omitZero(value: number | undefined): number | undefined {
  return value === 0 ? undefined : value;
}

/** Rounds to whole minutes. A free dive of a few seconds counts as one minute. */
export function roundDurationMin(durationMin: number): number {
  return durationMin > 0 ? Math.max(1, Math.round(durationMin)) : durationMin;
}

/** Ignores a value that a spreadsheet has reformatted: the dive then gets a new one. */
export function parseIdentity(
  values: Partial<Record<keyof ExportedIdentity, unknown>>,
): ExportedIdentity {
  const { shape } = diveLogSchema;
  return {
    spotId: shape.spotId.safeParse(values.spotId).data,
    countryCode: shape.countryCode.safeParse(values.countryCode).data,
    createdAt: shape.createdAt.safeParse(values.createdAt).data,
    updatedAt: shape.updatedAt.safeParse(values.updatedAt).data,
  };
}

/** An invalid required field skips the dive. Any other invalid field is removed or shortened. */
function validateEntry(entry: DiveEntry): ParsedLogbook {
  const { row, fields, site, identity, sourceTexts } = entry;
  const result = diveFieldsSchema.safeParse(fields);
  if (result.success) {
    const dive = { row, fields: result.data, site, identity };
    return { dives: [dive], errors: [] };
  }

  const errors = Object.entries(getFieldErrors(result.error)).map(
    ([path, code]) => {
      const field = path.split('.')[0] as DiveField;
      const isMissing = fields[field] === undefined;
      return {
        row,
        code: isMissing ? 'required' : code,
        field,
        value: sourceTexts?.[field],
        isDiveSkipped: REQUIRED_FIELDS.includes(field),
      };
    },
  );
  const requiredFieldError = errors.find(error => error.isDiveSkipped);
  if (requiredFieldError) {
    return { dives: [], errors: [requiredFieldError] };
  }

  const corrections = errors.map(({ field, code }) => [
    field,
    code === 'tooLong'
      ? truncateText(String(fields[field]), MAX_TEXT_LENGTHS[field] ?? 0)
      : undefined,
  ]);
  const correctedResult = validateEntry({
    ...entry,
    fields: { ...fields, ...Object.fromEntries(corrections) },
  });
  return {
    dives: correctedResult.dives,
    errors: [...errors, ...correctedResult.errors],
  };
}

export function* validateEntries(
  entries: (DiveEntry | EntryError)[],
): Task<ParsedLogbook> {
  if (entries.length === 0) {
    throw new ImportFileError('noDives', 'The file contains no dives.');
  }
  const results = yield* mapItemsInBatches(entries, entry =>
    'fields' in entry ? validateEntry(entry) : { dives: [], errors: [entry] },
  );
  return {
    dives: results.flatMap(result => result.dives),
    errors: results.flatMap(result => result.errors),
  };
}
