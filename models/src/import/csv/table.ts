import { compact, maxBy } from 'es-toolkit';
import { parseDate, parseTime } from '../dates';
import { ImportFileError } from '../file-error';
import { findUnit } from '../quantities';
import {
  countKnownHeaders,
  createColumns,
  hasHeader,
  type CsvColumn,
  type CsvField,
} from './columns';
import { AMBIGUOUS_TIME_HEADERS } from './headers';

export const MAX_TITLE_ROW_COUNT = 20;
/** A date, a depth and a duration. */
const MIN_COLUMN_COUNT = 3;
/** An earlier value is more likely a duration in hours. */
const EARLIEST_TIME_OF_DAY = '04:00';
const MAX_SAMPLED_CELL_COUNT = 50;
/** A cell that means "the same as above". */
const DITTO_PATTERN = /^(〃|″|ditto|상동|同上)$/i;

export interface CsvRow {
  /** The row number that a spreadsheet shows. */
  row: number;
  cells: string[];
}

export interface CsvTable {
  columns: CsvColumn[];
  /** The non-empty rows below the header. */
  rows: CsvRow[];
  /** False if the file has no final line break, so that its last row can be truncated. */
  isTerminated: boolean;
}

function isDataRow({ cells }: CsvRow): boolean {
  return compact(cells).length >= MIN_COLUMN_COUNT && cells.some(parseDate);
}

function isUnitCell(cell: string): boolean {
  return findUnit(cell.replace(/[()[\]（）]/g, '')) !== undefined;
}

/** Detects a row of units (",,m,min") or of the parts of merged headers (",,Avg,Max"). */
function isSubheaderRow({ cells }: CsvRow, headers: string[]): boolean {
  return (
    !cells.some(cell => /^\p{N}/u.test(cell)) &&
    cells.some(
      (cell, index) =>
        isUnitCell(cell) || (cell && cells[index - 1] && !headers[index]),
    )
  );
}

/** Returns the headers, which are blank if the file has none, and the rows below them. */
function splitAtHeader(rows: CsvRow[]): { headers: string[]; rows: CsvRow[] } {
  const firstRows = rows.slice(0, MAX_TITLE_ROW_COUNT);
  const header = maxBy(firstRows, row => countKnownHeaders(row.cells));
  if (header && countKnownHeaders(header.cells) > 1 && !isDataRow(header)) {
    return {
      headers: header.cells,
      rows: rows.slice(rows.indexOf(header) + 1),
    };
  }
  const firstDataRow = firstRows.find(isDataRow);
  if (!firstDataRow) {
    throw new ImportFileError(
      'unsupportedFormat',
      'The file is not UDDF, Subsurface XML or a CSV table of dives.',
    );
  }
  const dataIndex = rows.indexOf(firstDataRow);
  const hasSubheaders =
    dataIndex > 1 && rows[dataIndex - 1]!.cells.some(isUnitCell);
  const headerIndex = dataIndex - (hasSubheaders ? 2 : 1);
  return {
    headers: firstDataRow.cells.map(
      (_cell, index) => rows[headerIndex]?.cells[index] ?? '',
    ),
    rows: rows.slice(headerIndex + 1),
  };
}

/** Joins "Depth," and "Avg,Max" to "Depth (Avg),Depth (Max)". A merged cell is saved in its first column. */
function joinHeaders(headers: string[], subheaders: string[]): string[] {
  const length = Math.max(headers.length, subheaders.length);
  return Array.from({ length }, (_item, index) => {
    const subheader = subheaders[index]?.replace(
      /[([（]?([^()[\]（）]+)[)\]）]?/g,
      (_part, text) => ` (${text.trim()})`,
    );
    if (!subheader) {
      return headers[index] ?? '';
    }
    const header = headers.slice(0, index + 1).findLast(Boolean) ?? '';
    return header + subheader;
  });
}

function resolveDittoCells(rows: CsvRow[]): CsvRow[] {
  let previousCells: string[] = [];
  return rows.map(({ row, cells }) => {
    previousCells = cells.map((cell, index) =>
      DITTO_PATTERN.test(cell) ? previousCells[index] ?? cell : cell,
    );
    return { row, cells: previousCells };
  });
}

/** A plain decimal number is excluded, because it can be a pressure or a duration. */
function isTimeOfDay(text: string): boolean {
  return (
    /[^\d.,]/.test(text) && (parseTime(text) ?? '') >= EARLIEST_TIME_OF_DAY
  );
}

function hasTimesOfDay({ rows }: CsvTable, { index }: CsvColumn): boolean {
  const texts = compact(rows.map(({ cells }) => cells[index])).slice(
    0,
    MAX_SAMPLED_CELL_COUNT,
  );
  return texts.filter(isTimeOfDay).length > texts.length / 2;
}

/** Maps a column such as "In" or "Dive time" to `field`, unless a column of that field has times of day. */
function detectTimeColumn(
  table: CsvTable,
  field: keyof typeof AMBIGUOUS_TIME_HEADERS,
): CsvTable {
  const columns = table.columns.filter(column => hasTimesOfDay(table, column));
  const timeColumn = columns.find(column =>
    hasHeader(column, AMBIGUOUS_TIME_HEADERS[field]),
  );
  return timeColumn && !columns.some(column => column.field === field)
    ? mapColumn(table, timeColumn.index, field)
    : table;
}

export function createTable(
  allRows: CsvRow[],
  isTerminated: boolean,
): CsvTable {
  let { headers, rows } = splitAtHeader(allRows);
  if (rows[0] && isSubheaderRow(rows[0], headers)) {
    headers = joinHeaders(headers, rows[0].cells);
    rows = rows.slice(1);
  }
  if (rows.length === 0) {
    throw new ImportFileError('noDives', 'The table has no data rows.');
  }
  const table = {
    columns: createColumns(headers),
    rows: resolveDittoCells(rows),
    isTerminated,
  };
  return detectTimeColumn(detectTimeColumn(table, 'time'), 'endTime');
}

/** The column at `index` takes precedence over the other columns of `field`. */
export function mapColumn(
  table: CsvTable,
  index: number,
  field: CsvField | null,
): CsvTable {
  const rank = Math.min(...table.columns.map(column => column.rank)) - 1;
  const columns = table.columns.map(column =>
    column.index === index ? { ...column, field, rank } : column,
  );
  return { ...table, columns };
}

/** Lists the headers of the columns that have values but no field. */
export function listIgnoredHeaders({ columns, rows }: CsvTable): string[] {
  return columns
    .filter(
      ({ header, field, index }) =>
        header && !field && rows.some(({ cells }) => cells[index]),
    )
    .map(column => column.header);
}
