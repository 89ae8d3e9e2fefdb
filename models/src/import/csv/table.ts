import { compact, maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { parseDate } from '../dates';
import { checkEntryCount } from '../entry';
import { ImportFileError } from '../file-error';
import { findUnit } from '../quantities';
import { createColumns, type CsvColumn, type CsvField } from './columns';

/** A delimiter with a space is needed for quoted cells, whose quote must follow it directly. */
const DELIMITERS = [',', ';', '\t', '|', ', ', '; '];
const MAX_TITLE_ROW_COUNT = 20;
/** A date, a depth and a duration. */
const MIN_COLUMN_COUNT = 3;
/** A longer row is the rest of the file after an unclosed quote. */
const MAX_ROW_LENGTH = 500_000;
/** From 4:00 to 23:59. An earlier value is more likely a duration in hours. */
const TIME_OF_DAY_PATTERN = /^(0?[4-9]|1\d|2[0-3]):\d\d|[ap]m$/i;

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

/** Keeps a final CR, because the next chunk can start with its LF. */
function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n|\r(?!$)/g, '\n');
}

function countKnownHeaders(cells: string[]): number {
  return createColumns(cells).filter(column => column.field).length;
}

/** Selects the delimiter that gives the most cells in rows of equal length. */
function detectDelimiter(text: string): string {
  return maxBy(DELIMITERS, delimiter => {
    const rows = Papa.parse<string[]>(normalizeLineBreaks(text), {
      delimiter,
      newline: '\n',
      preview: MAX_TITLE_ROW_COUNT,
    }).data.filter(cells => cells.length > 1);
    const header = maxBy(rows, countKnownHeaders) ?? [];
    const fullRows = rows.filter(cells => cells.length === header.length);
    // Known headers decide, because decimal commas can outnumber the delimiters.
    return (
      countKnownHeaders(header) * text.length + fullRows.length * header.length
    );
  })!;
}

function isDataRow({ cells }: CsvRow): boolean {
  return compact(cells).length >= MIN_COLUMN_COUNT && cells.some(parseDate);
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
  return {
    headers: firstDataRow.cells.map(
      (_cell, index) => rows[dataIndex - 1]?.cells[index] ?? '',
    ),
    rows: rows.slice(dataIndex),
  };
}

/** Returns the units of a row such as ",,m,min", or undefined for any other row. */
function readUnitRow(row: CsvRow | undefined): string[] | undefined {
  const unitTexts = row?.cells.map(cell => cell.replace(/[()[\]]/g, ''));
  return unitTexts?.some(text => findUnit(text)) && !unitTexts.some(parseDate)
    ? unitTexts
    : undefined;
}

/** "Dive time" is the start time if it holds times of day and another column has the duration. */
function findStartTimeColumn({
  columns,
  rows,
}: CsvTable): CsvColumn | undefined {
  const durationColumns = columns.filter(
    ({ field }) => field === 'durationMin',
  );
  if (
    durationColumns.length < 2 ||
    columns.some(({ field }) => field === 'time')
  ) {
    return undefined;
  }
  return durationColumns.find(({ index, unitText }) => {
    const texts = compact(rows.map(({ cells }) => cells[index]));
    return (
      !unitText &&
      texts.length > 0 &&
      texts.every(text => TIME_OF_DAY_PATTERN.test(text))
    );
  });
}

function createTable(allRows: CsvRow[], isTerminated: boolean): CsvTable {
  const { headers, rows } = splitAtHeader(allRows);
  const unitTexts = readUnitRow(rows[0]);
  const dataRows = unitTexts ? rows.slice(1) : rows;
  if (dataRows.length === 0) {
    throw new ImportFileError('noDives', 'The table has no data rows.');
  }
  const table = {
    columns: createColumns(headers).map(column => ({
      ...column,
      unitText: column.unitText ?? (unitTexts?.[column.index] || undefined),
    })),
    rows: dataRows,
    isTerminated,
  };
  const timeColumn = findStartTimeColumn(table);
  return timeColumn ? mapColumn(table, timeColumn.index, 'time') : table;
}

/** Applies the user's choice, which takes precedence over the other columns of `field`. */
export function mapColumn(
  table: CsvTable,
  index: number,
  field: CsvField | null,
): CsvTable {
  const columns = table.columns.map(column =>
    column.index === index ? { ...column, field, rank: -1 } : column,
  );
  return { ...table, columns };
}

export function createCsvReader(firstText: string) {
  const delimiter = detectDelimiter(firstText);
  const rows: CsvRow[] = [];
  let rowCount = 0;
  /** The text after the last complete row. */
  let pendingText = '';

  function createQuoteError(): ImportFileError {
    return new ImportFileError(
      'malformed',
      `Row ${rowCount + 1} has an unclosed or misplaced quote.`,
      rowCount + 1,
    );
  }

  function addRow({ data, errors }: Papa.ParseStepResult<string[]>): void {
    if (errors.length > 0) {
      throw createQuoteError();
    }
    rowCount++;
    const cells = data.map(cell => cell.trim());
    if (cells.some(Boolean)) {
      checkEntryCount(rows.push({ row: rowCount, cells }));
    }
  }

  function writeText(chunk: string): void {
    const text = normalizeLineBreaks(pendingText + chunk);
    const results: Papa.ParseStepResult<string[]>[] = [];
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      step: result => results.push(result),
    });
    // The last row can continue in the next chunk.
    results.pop();
    results.forEach(addRow);
    pendingText = text.slice(results.at(-1)?.meta.cursor);
    if (pendingText.length > MAX_ROW_LENGTH) {
      throw createQuoteError();
    }
  }

  return {
    writeText,
    finishTable(): CsvTable {
      const isTerminated = /^$|\r$/.test(pendingText);
      writeText('\n');
      if (pendingText) {
        throw createQuoteError();
      }
      return createTable(rows, isTerminated);
    },
  };
}
