import { compact, mapValues, memoize, round, sortBy } from 'es-toolkit';
import type { Activity } from '../../catalog';
import { AIR_OXYGEN_PERCENT, TANK_PRESETS } from '../../logbook';
import { getElapsedMin, parseDateTime } from '../dates';
import {
  cleanText,
  createPosition,
  parseIdentity,
  roundDurationMin,
  validateEntries,
  type DiveEntry,
  type EntryError,
  type ParsedLogbook,
} from '../entry';
import { parseDurationMin, parseQuantity } from '../quantities';
import { mapInSteps, scaleProgress, type Task } from '../task';
import {
  FIELD_QUANTITIES,
  getColumnQuantity,
  getColumnUnit,
  type CsvColumn,
  type CsvField,
} from './columns';
import { parsePosition } from './position';
import { inferCsvAnswers, type CsvAnswers } from './questions';
import { unescapeSpreadsheetText } from './spreadsheet-text';
import type { CsvRow, CsvTable } from './table';

const NO_VALUE_PATTERN = /^([-–—?]+|n\/?a)$/i;

function parseActivity(text = ''): Activity {
  if (/snorkel|스노[클쿨]|(シュ|ス)ノーケ|浮潜/i.test(text)) {
    return 'snorkel';
  }
  return /skin|free|apn[eo]|스킨|프리|スキン|フリー|素潜|自由潜/i.test(text)
    ? 'skin'
    : 'scuba';
}

/** Parses "32", "32%", "0.32", "EAN32" and "Air". */
function parseOxygenPercent(text: string): number {
  if (/^(air|공기|空気|エアー?|空气)$/i.test(text)) {
    return AIR_OXYGEN_PERCENT;
  }
  const numberText = text.replace(/^(eanx?|nitrox|nx)\s*/i, '');
  const value = parseQuantity(numberText, 'oxygen', '%');
  return value < 1 ? round(value * 100, 4) : value;
}

/** A size in cubic feet gives NaN, because converting it needs the tank's rated pressure. */
function parseTankL(text: string, isInLiters: boolean): number {
  const name = text.replace(/\s/g, '').toUpperCase();
  return (
    TANK_PRESETS.find(preset => preset.name === name)?.tankL ??
    parseQuantity(text, 'tankVolume', isInLiters ? 'L' : undefined)
  );
}

function createNumberParser(
  column: CsvColumn,
  answers: CsvAnswers,
  isImperial: boolean,
): ((text: string) => number) | undefined {
  const quantity = getColumnQuantity(column);
  const unit = getColumnUnit(column);
  switch (quantity) {
    case undefined:
      return undefined;
    case 'oxygen':
      return parseOxygenPercent;
    case 'tankVolume':
      return text =>
        parseTankL(text, column.unitText ? unit === 'L' : !isImperial);
    case 'duration':
      return text =>
        roundDurationMin(
          parseDurationMin(text, {
            ...answers,
            duration: unit ?? answers.duration,
          }),
        );
    default:
      return text => parseQuantity(text, quantity, unit ?? answers[quantity]);
  }
}

function createRowParser(table: CsvTable, answers: CsvAnswers) {
  const isImperial =
    answers.depth === 'ft' ||
    table.columns.some(column => getColumnUnit(column) === 'ft');
  // The parsers are memoized because a logbook repeats most of its values.
  const getPosition = memoize(parsePosition);
  const columns = sortBy(table.columns, ['rank']).map(column => {
    const parseNumber = createNumberParser(column, answers, isImperial);
    return { ...column, parseNumber: parseNumber && memoize(parseNumber) };
  });

  /** A field takes the first value among its columns. Notes take all of them. */
  function readCells(cells: string[]) {
    const texts: Partial<Record<CsvField, string>> = {};
    const numbers: Partial<Record<CsvField, number>> = {};
    for (const { index, field, parseNumber } of columns) {
      const text = unescapeSpreadsheetText(cleanText(cells[index]) ?? '');
      const isMeasurement = parseNumber || field === 'time';
      if (!field || !text || (isMeasurement && NO_VALUE_PATTERN.test(text))) {
        continue;
      }
      if (texts[field] === undefined) {
        texts[field] = text;
        numbers[field] = parseNumber?.(text);
      } else if (field === 'notes') {
        texts.notes += `\n${text}`;
      }
    }
    return { texts, numbers };
  }

  return function parseRow({ row, cells }: CsvRow): (DiveEntry | EntryError)[] {
    const { texts, numbers } = readCells(cells);
    const { date, time, endTime, lat, lon } = texts;
    if (time && endTime) {
      numbers.durationMin ??= getElapsedMin(time, endTime);
    }
    const [name, location] = compact([texts.spotName, texts.location]);
    const positionText = compact([lat, lon]).join('; ') || texts.coordinates;
    const position = positionText ? getPosition(positionText) : undefined;
    const entry: DiveEntry = {
      row,
      fields: {
        dateTime: date && parseDateTime(date, time, answers.dateOrder),
        activity: parseActivity(texts.activity),
        suit: texts.suit,
        gear: texts.gear,
        buddy: texts.buddy,
        notes: texts.notes,
        speciesIds: texts.speciesIds?.split(/\s+/),
        depthProfile: texts.depthProfile,
        ...mapValues(FIELD_QUANTITIES, (_quantity, field) => numbers[field]),
      },
      site: {
        name,
        location: compact([location, texts.country]).join(', '),
        position: createPosition(position?.lat, position?.lon),
      },
      identity: texts.spotId
        ? parseIdentity({ ...texts, countryCode: texts.country })
        : undefined,
      sourceTexts: {
        ...texts,
        dateTime: date && compact([date, time]).join(' '),
      },
    };
    if (!positionText || position) {
      return [entry];
    }
    return [
      entry,
      {
        row,
        code: 'invalid',
        field: 'coordinates',
        value: positionText,
        isDiveSkipped: false,
      },
    ];
  };
}

/** Detects an unquoted delimiter, which shifts the cells after it, and a truncated last row. */
function createRowChecker({ columns, rows, isTerminated }: CsvTable) {
  const hasTrailingDelimiters = rows.every(
    ({ cells }) => cells.length > columns.length,
  );

  return function findRowError(csvRow: CsvRow): EntryError | undefined {
    const { row, cells } = csvRow;
    const extraCells = cells.slice(columns.length);
    if (extraCells.some(cell => cell || !hasTrailingDelimiters)) {
      return { row, code: 'extraCells', isDiveSkipped: true };
    }
    const isUnterminated = !isTerminated && csvRow === rows.at(-1);
    return isUnterminated && cells.length < columns.length
      ? { row, code: 'missingCells', isDiveSkipped: true }
      : undefined;
  };
}

/** A cell that depends on a question without an answer in `userAnswers` is reported as invalid. */
export function* parseCsvTable(
  table: CsvTable,
  userAnswers: CsvAnswers,
): Task<ParsedLogbook> {
  const answers = { ...userAnswers, ...inferCsvAnswers(table) };
  const findRowError = createRowChecker(table);
  const parseRow = createRowParser(table, answers);
  const entries = yield* scaleProgress(
    mapInSteps(table.rows, row => findRowError(row) ?? parseRow(row)),
    0,
    0.5,
  );
  return yield* scaleProgress(validateEntries(entries.flat()), 0.5, 1);
}
