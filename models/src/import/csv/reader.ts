import { groupBy, maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { checkEntryCount } from '../entry';
import { ImportFileError } from '../file-error';
import { countKnownHeaders } from './columns';
import {
  createTable,
  MAX_TITLE_ROW_COUNT,
  type CsvRow,
  type CsvTable,
} from './table';

/** A delimiter with a space is needed for quoted cells, whose quote must follow it directly. */
const DELIMITERS = [',', ';', '\t', '|', ', ', '; '];
/** A longer row is the rest of the file after an unclosed quote. */
const MAX_ROW_LENGTH = 500_000;

/** Keeps a final CR, because the next chunk can start with its LF. */
function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n|\r(?!$)/g, '\n');
}

/** Selects the delimiter that gives the most cells in rows of equal length. */
function detectDelimiter(text: string): string {
  return maxBy(DELIMITERS, delimiter => {
    const rows = Papa.parse<string[]>(normalizeLineBreaks(text), {
      delimiter,
      newline: '\n',
      preview: MAX_TITLE_ROW_COUNT,
    }).data.filter(cells => cells.length > 1);
    const knownHeaderCount = Math.max(0, ...rows.map(countKnownHeaders));
    const cellCount = Math.max(
      0,
      ...Object.values(groupBy(rows, cells => cells.length)).map(
        equalRows => equalRows.flat().length,
      ),
    );
    // Known headers decide, because decimal commas can outnumber the delimiters.
    return knownHeaderCount * text.length + cellCount;
  })!;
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
