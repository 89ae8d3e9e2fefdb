import { partition } from 'es-toolkit';
import type { DiveLogNumberField } from '../../records';
import { findUnit, type Quantity } from '../quantities';
import { FIELD_HEADERS, SUMBI_HEADERS } from './headers';

export type CsvField = keyof typeof FIELD_HEADERS | keyof typeof SUMBI_HEADERS;

/** The fields to which the user can map a column. */
export const CSV_FIELDS = Object.keys(FIELD_HEADERS) as CsvField[];

export const FIELD_QUANTITIES: Record<DiveLogNumberField, Quantity> = {
  maxDepthM: 'depth',
  avgDepthM: 'depth',
  visibilityM: 'depth',
  durationMin: 'duration',
  waterTempC: 'temperature',
  weightsKg: 'weight',
  startPressureBar: 'pressure',
  endPressureBar: 'pressure',
  tankL: 'tankVolume',
  oxygenPercent: 'oxygen',
};

export interface CsvColumn {
  index: number;
  header: string;
  /** Null if the column is not imported. */
  field: CsvField | null;
  /** Among the columns of one field, the lowest rank with a value supplies it. */
  rank: number;
  /** The unit that the header states, as written. */
  unitText?: string;
}

const BRACKETS_PATTERN = /[([【]([^)\]】]*)[)\]】]/g;

function createHeaderKey(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

const MATCHES_BY_KEY = new Map(
  Object.entries({ ...FIELD_HEADERS, ...SUMBI_HEADERS }).flatMap(
    ([field, headers]) =>
      headers
        .split('|')
        .map(
          (header, rank) =>
            [
              createHeaderKey(header),
              { field: field as CsvField, rank },
            ] as const,
        ),
  ),
);

/** No header is longer, and matching a cell of notes would be slow. */
const MAX_HEADER_LENGTH = 80;

interface HeaderParts {
  name: string;
  /** Text in brackets that is not a unit. */
  qualifier?: string;
  unitText?: string;
}

function findMatch(text: string) {
  return MATCHES_BY_KEY.get(createHeaderKey(text));
}

/** Splits headers such as "Depth (max) (m)", "max_depth_m" and "maxDepthM". */
function splitHeader(header: string): HeaderParts {
  // Subsurface numbers its cylinders. Only the first is imported.
  const text = header.normalize('NFKC').replace('(1)', '');
  if (findMatch(text)) {
    // "PSI in" has its unit in its name.
    return { name: text, unitText: /\b(psi|bar)\b/i.exec(text)?.[0] };
  }
  const [unitTexts, qualifiers] = partition(
    [...text.matchAll(BRACKETS_PATTERN)].map(match => match[1]!),
    part => findUnit(part) !== undefined,
  );
  const qualifier = qualifiers.join(' ');
  const words = text.replace(BRACKETS_PATTERN, '').trim();
  const [, name, lastWord] =
    /^(.+?)(?: in)?[\s_/,]+([^\s_/,]+)$/.exec(
      words.replace(/([a-z])([A-Z°])/g, '$1 $2'),
    ) ?? [];
  return name && lastWord && unitTexts.length === 0 && findUnit(lastWord)
    ? { name, qualifier, unitText: lastWord }
    : { name: words, qualifier, unitText: unitTexts.at(-1) };
}

function createColumn(header: string, index: number): CsvColumn {
  const {
    name,
    qualifier = '',
    unitText,
  } = splitHeader(header.slice(0, MAX_HEADER_LENGTH));
  const fullMatch = findMatch(name + qualifier) ?? findMatch(qualifier + name);
  const { field = null, rank = 0 } = fullMatch ?? findMatch(name) ?? {};
  const column = { index, header, field, rank, unitText };
  if (field === 'time' && findUnit(unitText ?? '', 'duration') === 'min') {
    return { ...column, field: fullMatch ? 'durationMin' : null };
  }
  // "Temp (air)" and "Visibility (1-5)" are other measurements.
  const hasOtherMeaning =
    getColumnQuantity(column) &&
    (!fullMatch || (unitText && !getColumnUnit(column)));
  return hasOtherMeaning ? { ...column, field: null } : column;
}

/** Subsurface's visibility is a rating from 1 to 5, and its durations are minutes and seconds. */
function correctSubsurfaceColumn(column: CsvColumn): CsvColumn {
  if (column.field === 'visibilityM' && !column.unitText) {
    return { ...column, field: null };
  }
  return column.field === 'durationMin' && getColumnUnit(column) === 'min'
    ? { ...column, unitText: 'mm:ss' }
    : column;
}

export function createColumns(headers: string[]): CsvColumn[] {
  const columns = headers.map(createColumn);
  const isSubsurface = headers.some(header =>
    /^maxdepth \[/i.test(header.normalize('NFKC')),
  );
  return isSubsurface ? columns.map(correctSubsurfaceColumn) : columns;
}

export function countKnownHeaders(headers: string[]): number {
  return createColumns(headers).filter(column => column.field).length;
}

/** `headers` is separated by "|". */
export function hasHeader({ header }: CsvColumn, headers: string): boolean {
  return headers
    .split('|')
    .map(createHeaderKey)
    .includes(createHeaderKey(header));
}

export function getColumnQuantity({ field }: CsvColumn): Quantity | undefined {
  return field ? Reflect.get(FIELD_QUANTITIES, field) : undefined;
}

export function getColumnUnit(column: CsvColumn) {
  return findUnit(column.unitText ?? '', getColumnQuantity(column));
}
