import { compact, intersection, medianBy, uniq } from 'es-toolkit';
import { DIVE_LOG_RANGES } from '../../records';
import { convertDate, DATE_ORDERS, parseDate, type DateOrder } from '../dates';
import {
  parseQuantity,
  splitClockDuration,
  splitQuantity,
  type DurationUnits,
  type Quantity,
  type Unit,
} from '../quantities';
import {
  getColumnQuantity,
  getColumnUnit,
  type CsvColumn,
  type CsvField,
} from './columns';
import type { CsvTable } from './table';

const REQUIRED_FIELDS: CsvField[] = ['date', 'maxDepthM', 'durationMin'];
const MAX_DURATION_MIN = DIVE_LOG_RANGES.durationMin.max;
const MAX_DURATION_H = MAX_DURATION_MIN / 60;
/** Durations below this value can be hours. */
const MIN_TYPICAL_DURATION_MIN = 3;

const UNIT_OPTIONS = {
  depth: ['m', 'ft'],
  temperature: ['C', 'F'],
  weight: ['kg', 'lb'],
  pressure: ['bar', 'psi'],
} as const satisfies Partial<Record<Quantity, Unit[]>>;
type UnitTopic = keyof typeof UNIT_OPTIONS;

/** How to read the cells that do not state it. */
export type CsvAnswers = DurationUnits & { dateOrder?: DateOrder } & {
  [Topic in UnitTopic]?: (typeof UNIT_OPTIONS)[Topic][number];
};

export interface CsvQuestion {
  topic: keyof CsvAnswers;
  /** The answers that the file allows. With only one, the user is not asked. */
  options: readonly NonNullable<CsvAnswers[keyof CsvAnswers]>[];
  /** A cell whose value depends on the answer. */
  example: string;
}

function listCells({ rows }: CsvTable, columns: CsvColumn[]): string[] {
  return compact(
    uniq(columns.flatMap(({ index }) => rows.map(row => row.cells[index]))),
  );
}

function listColumns(table: CsvTable, field: CsvField): CsvColumn[] {
  return table.columns.filter(column => column.field === field);
}

/** Lists the numbers for which neither the cell nor its header states a unit. */
function listUnitlessNumbers(table: CsvTable, columns: CsvColumn[]): string[] {
  return listCells(
    table,
    columns.filter(column => !getColumnUnit(column)),
  ).filter(cell => splitQuantity(cell)?.unitText === '');
}

function createDateQuestion(table: CsvTable): CsvQuestion | undefined {
  const cells = listCells(table, listColumns(table, 'date')).flatMap(text => {
    const date = parseDate(text);
    if (!date || date.order) {
      return [];
    }
    const orders = DATE_ORDERS.filter(order => convertDate(date, order));
    return orders.length > 0 ? { text, date, orders } : [];
  });
  const commonOrders = DATE_ORDERS.filter(order =>
    cells.every(cell => cell.orders.includes(order)),
  );
  const orders =
    commonOrders.length > 0
      ? commonOrders
      : intersection(
          DATE_ORDERS,
          cells.flatMap(cell => cell.orders),
        );
  const ambiguousCell = cells.find(
    ({ date }) =>
      uniq(orders.map(order => convertDate(date, order))).length > 1,
  );
  return (
    cells[0] && {
      topic: 'dateOrder',
      options: ambiguousCell ? orders : orders.slice(0, 1),
      example: (ambiguousCell ?? cells[0]).text,
    }
  );
}

/** A unit that another column states for the same quantity applies: "Max depth (m), Avg depth". */
function createUnitQuestion(
  table: CsvTable,
  topic: UnitTopic,
): CsvQuestion | undefined {
  const columns = table.columns.filter(
    column => getColumnQuantity(column) === topic,
  );
  const [example] = listUnitlessNumbers(table, columns);
  const statedUnits = UNIT_OPTIONS[topic].filter(unit =>
    columns.some(column => getColumnUnit(column) === unit),
  );
  const options = statedUnits.length > 0 ? statedUnits : UNIT_OPTIONS[topic];
  return example ? { topic, options, example } : undefined;
}

function createDurationQuestion(table: CsvTable): CsvQuestion | undefined {
  const topic = 'duration';
  const cells = listUnitlessNumbers(table, listColumns(table, 'durationMin'));
  const getValue = (cell: string) => parseQuantity(cell, 'duration', 'min');
  const longCell = cells.find(cell => getValue(cell) > MAX_DURATION_MIN);
  if (longCell) {
    return { topic, options: ['min', 's'], example: longCell };
  }
  const [example] = cells;
  const canBeHours = cells.every(
    cell => getValue(cell) < MIN_TYPICAL_DURATION_MIN,
  );
  return example
    ? { topic, options: canBeHours ? ['h', 'min'] : ['min'], example }
    : undefined;
}

function createClockQuestion(
  table: CsvTable,
  partCount: 2 | 3,
): CsvQuestion | undefined {
  const cells = listColumns(table, 'durationMin').flatMap(column =>
    listCells(table, [column]).flatMap(text => {
      const { parts, unit } = splitClockDuration(text) ?? {};
      return parts?.length === partCount && !unit
        ? { parts, text, column }
        : [];
    }),
  );
  if (!cells[0]) {
    return undefined;
  }
  const topic = partCount === 2 ? 'twoPartDuration' : 'threePartDuration';
  const { text: example, column: firstColumn } = cells[0];
  const headerUnit = getColumnUnit(firstColumn);
  if (headerUnit && firstColumn.unitText?.includes(':')) {
    return { topic, options: [headerUnit], example };
  }
  // The median ignores a row of totals and a mistyped cell.
  const typicalValue = medianBy(cells, ({ parts }) => parts[0]!);
  const isShort = typicalValue < MIN_TYPICAL_DURATION_MIN;
  // A spreadsheet shows the difference of two times as "0:43", also under a header in minutes.
  if (typicalValue > MAX_DURATION_H || (headerUnit === 'min' && !isShort)) {
    return { topic, options: ['min'], example };
  }
  const isInHours =
    headerUnit === 'h' || (partCount === 3 && !headerUnit && isShort);
  return { topic, options: isInHours ? ['h'] : ['h', 'min'], example };
}

function listAllQuestions(table: CsvTable): CsvQuestion[] {
  return compact([
    createDateQuestion(table),
    ...(Object.keys(UNIT_OPTIONS) as UnitTopic[]).map(topic =>
      createUnitQuestion(table, topic),
    ),
    createDurationQuestion(table),
    createClockQuestion(table, 2),
    createClockQuestion(table, 3),
  ]);
}

/** Lists the questions that only the user can answer. */
export function listCsvQuestions(table: CsvTable): CsvQuestion[] {
  return listAllQuestions(table).filter(({ options }) => options.length > 1);
}

export function isAnswered(
  { topic, options }: CsvQuestion,
  answers: CsvAnswers,
): boolean {
  return options.some(option => option === answers[topic]);
}

/** Returns the answers that the file itself determines. */
export function inferCsvAnswers(table: CsvTable): CsvAnswers {
  return Object.fromEntries(
    listAllQuestions(table)
      .filter(({ options }) => options.length === 1)
      .map(({ topic, options }) => [topic, options[0]]),
  );
}

export function listMissingFields(table: CsvTable): CsvField[] {
  const fields = new Set(table.columns.map(column => column.field));
  if (fields.has('time') && fields.has('endTime')) {
    fields.add('durationMin');
  }
  return REQUIRED_FIELDS.filter(field => !fields.has(field));
}
