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
  /** The unit that the header states, as written. It can be one that is not supported. */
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

/** Splits "Max Depth (m)", "max_depth_m" and "maxDepthM" into a name and a unit. */
function splitHeader(header: string): { name: string; unitText?: string } {
  // Subsurface numbers its cylinders. Only the first is imported.
  const text = header
    .normalize('NFKC')
    .replace('(1)', '')
    .replace(/\((\d+)\)/, '$1');
  const bracketedText = [...text.matchAll(BRACKETS_PATTERN)].at(-1)?.[1];
  if (MATCHES_BY_KEY.has(createHeaderKey(text))) {
    return { name: text };
  }
  if (bracketedText) {
    return {
      name: text.replace(BRACKETS_PATTERN, ''),
      unitText: bracketedText,
    };
  }
  const [, name, lastWord] =
    /^(.+?)(?: in)?[\s_/,]+([^\s_/,]+)$/.exec(
      text.replace(/([a-z])([A-Z°])/g, '$1 $2'),
    ) ?? [];
  return name && lastWord && findUnit(lastWord)
    ? { name, unitText: lastWord }
    : { name: text };
}

/** No header is longer, and matching a cell of notes would be slow. */
const MAX_HEADER_LENGTH = 80;

function createColumn(header: string, index: number): CsvColumn {
  const { name, unitText } = splitHeader(header.slice(0, MAX_HEADER_LENGTH));
  const { field = null, rank = 0 } =
    MATCHES_BY_KEY.get(createHeaderKey(name)) ?? {};
  const isDuration =
    field === 'time' && findUnit(unitText ?? '', 'duration') === 'min';
  return {
    index,
    header,
    field: isDuration ? 'durationMin' : field,
    rank,
    unitText,
  };
}

/** Detects a column such as "Temp (air)" or "Visibility (1-5)". Subsurface's visibility is a rating too. */
function hasOtherMeaning(column: CsvColumn, isSubsurface: boolean): boolean {
  return column.unitText
    ? getColumnQuantity(column) !== undefined && !getColumnUnit(column)
    : isSubsurface && column.field === 'visibilityM';
}

export function createColumns(headers: string[]): CsvColumn[] {
  const isSubsurface = headers.some(header =>
    /^maxdepth \[/i.test(header.normalize('NFKC')),
  );
  return headers
    .map(createColumn)
    .map(column =>
      hasOtherMeaning(column, isSubsurface)
        ? { ...column, field: null }
        : column,
    );
}

export function getColumnQuantity({ field }: CsvColumn): Quantity | undefined {
  return field ? Reflect.get(FIELD_QUANTITIES, field) : undefined;
}

export function getColumnUnit(column: CsvColumn) {
  return findUnit(column.unitText ?? '', getColumnQuantity(column));
}
