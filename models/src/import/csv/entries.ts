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
import { parseDurationMin, parseQuantity, type Unit } from '../quantities';
import { mapItemsInBatches, scaleProgress, type Task } from '../task';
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

/** The fields that join the text of all their columns. */
const TEXT_SEPARATORS: Partial<Record<CsvField, string>> = {
  notes: '\n',
  buddy: ', ',
  gear: ', ',
};

/** Scuba is tested first, because Korean calls it 스킨스쿠버 ("skin scuba"). */
const ACTIVITY_PATTERNS: [Activity, RegExp][] = [
  ['scuba', /scuba|스쿠버|ス(キュ|ク)ーバ|水肺/i],
  ['snorkel', /s(ch)?nor(k|ch)el|스노[클쿨]|(シュ|ス)ノーケ|浮潜/i],
  [
    'skin',
    /skin|free(.?div|$)|apn[eoé]|스킨|프리( ?다이|$)|スキン|フリー(ダイ|$)|素潜|自由潜/i,
  ],
];

const AIR_PATTERN = /^(air|luft|공기|에어|空気|エアー?|空气)$/i;
const NITROX_PATTERN = /eanx?|nitrox|nx|나이트록스|ナイトロックス|高氧/i;
const TANK_MATERIAL_PATTERN =
  /steel|alu(mini?um)?|스틸|알루미늄|スチール|アルミ|[钢铝]瓶?/i;
/** A tank size of this value or more without a unit is in cubic feet, as "80" is for an AL80. */
const MIN_TANK_SIZE_CUFT = 40;

function parseActivity(text = ''): Activity {
  const match = ACTIVITY_PATTERNS.find(([, pattern]) => pattern.test(text));
  return match?.[0] ?? 'scuba';
}

/** Parses "32", "32%", "0.32", "EAN32" and "Air". "1" gives NaN, because it can mean "yes" or 100%. */
function parseOxygenPercent(text: string): number {
  if (AIR_PATTERN.test(text)) {
    return AIR_OXYGEN_PERCENT;
  }
  const numberText = text.replace(NITROX_PATTERN, '').trim();
  const value = parseQuantity(numberText, 'oxygen', '%');
  if (value === 1) {
    return NaN;
  }
  return value < 1 ? round(value * 100, 4) : value;
}

function parseTankL(text: string, columnUnit: Unit | undefined): number {
  const name = text.replace(/\s/g, '').toUpperCase();
  const sizeText = text.replace(TANK_MATERIAL_PATTERN, '').trim();
  const isCubicFeet =
    parseQuantity(sizeText, 'tankVolume', 'L') >= MIN_TANK_SIZE_CUFT;
  const defaultUnit = columnUnit ?? (isCubicFeet ? 'cuft' : 'L');
  return (
    TANK_PRESETS.find(preset => preset.name === name)?.tankL ??
    parseQuantity(sizeText, 'tankVolume', defaultUnit)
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
        parseTankL(text, unit ?? (isImperial ? 'cuft' : undefined));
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

  /** A field takes the first value among its columns, unless it is in `TEXT_SEPARATORS`. */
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
      } else if (TEXT_SEPARATORS[field]) {
        texts[field] += TEXT_SEPARATORS[field] + text;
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
  // Subsurface ends its header, but not its rows, with a delimiter.
  const minCellCount =
    columns.findLastIndex(({ header, field }) => header || field) + 1;

  return function findRowError(csvRow: CsvRow): EntryError | undefined {
    const { row, cells } = csvRow;
    const extraCells = cells.slice(columns.length);
    if (extraCells.some(cell => cell || !hasTrailingDelimiters)) {
      return { row, code: 'extraCells', isDiveSkipped: true };
    }
    const isUnterminated = !isTerminated && csvRow === rows.at(-1);
    return isUnterminated && cells.length < minCellCount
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
    mapItemsInBatches(table.rows, row => findRowError(row) ?? parseRow(row)),
    0,
    0.5,
  );
  return yield* scaleProgress(validateEntries(entries.flat()), 0.5, 1);
}
