import { describe, expect, it } from 'vitest';
import {
  parseFirstDive,
  parseLogbook,
  readFile,
} from '../../../../__tests__/support/logbook-files';
import { listCsvQuestions, listMissingFields } from './questions';

function listQuestions(text) {
  return listCsvQuestions(readFile(text).table);
}

describe('dates', () => {
  const createTable = dates =>
    ['Date,Depth (m),Duration', ...dates.map(date => `${date},18,45`)].join(
      '\n',
    );

  it.each([
    [['03/04/2025'], ['DMY', 'MDY']],
    [['03/04/05'], ['DMY', 'MDY', 'YMD']],
    [
      ['13/04/2025', '04/13/2025'],
      ['DMY', 'MDY'],
    ],
  ])('%j asks to choose among %j', (dates, options) => {
    expect(listQuestions(createTable(dates))).toEqual([
      { topic: 'dateOrder', options, example: dates[0] },
    ]);
  });

  it('one day above 12 determines the order of every row', () => {
    const table = createTable(['03/04/2025', '04/13/2025']);
    expect(parseFirstDive(table).fields.dateTime).toBe('2025-03-04T00:00');
  });

  it('the answer determines the order', () => {
    const dive = parseFirstDive(createTable(['03/04/2025']), {
      dateOrder: 'DMY',
    });
    expect(dive.fields.dateTime).toBe('2025-04-03T00:00');
  });

  it('an ambiguous date is not read without an answer', () => {
    expect(parseLogbook(createTable(['03/04/2025'])).dives).toEqual([]);
  });
});

describe('units', () => {
  const TABLE = 'Date,Depth,Duration,Temp\n2025-03-04,60,45,30';

  it('each quantity without a unit is asked', () => {
    expect(listQuestions(TABLE)).toEqual([
      { topic: 'depth', options: ['m', 'ft'], example: '60' },
      { topic: 'temperature', options: ['C', 'F'], example: '30' },
    ]);
  });

  it('the answer converts the values', () => {
    expect(parseFirstDive(TABLE, { depth: 'ft' }).fields.maxDepthM).toBe(
      18.288,
    );
  });

  it('the unit of one depth column applies to another', () => {
    const table = 'Date,Depth (ft),Avg depth,Duration\n2025-03-04,60,30,45';
    expect(parseFirstDive(table).fields.avgDepthM).toBe(9.144);
  });
});

describe('durations', () => {
  const createTable = (header, cells) =>
    [
      `Date,Depth (m),${header}`,
      ...cells.map(cell => `2025-03-04,18,${cell}`),
    ].join('\n');

  it.each([
    ['Duration [min]', ['8:20'], [8]],
    ['Duration [min]', ['25:20:00', '08:20:00'], [25, 8]],
    ['Duration (mm:ss)', ['2:10'], [2]],
    ['Duration (h:mm)', ['1:05'], [65]],
    ['Duration (s)', ['"2,700"'], [45]],
    ['Duration', ['00:45:00', '01:05:00'], [45, 65]],
    ['Duration', ['45:10', '1:02:00', '1:02:40'], [45, 62, 63]],
  ])('"%s" with %j gives %j minutes', (header, cells, expectedMinutes) => {
    const { dives } = parseLogbook(createTable(header, cells));
    expect(dives.map(dive => dive.fields.durationMin)).toEqual(expectedMinutes);
  });

  it.each([
    [
      ['0:45', '1:05'],
      ['h', 'min'],
    ],
    [
      ['300', '2700'],
      ['min', 's'],
    ],
    [
      ['0.75', '1.1'],
      ['h', 'min'],
    ],
  ])('%j asks to choose among %j', (cells, options) => {
    expect(listQuestions(createTable('Duration', cells))).toMatchObject([
      { options },
    ]);
  });

  it.each([
    ['a header in minutes', 'Duration (min)', ['0:43', '1:05']],
    ['a total of many hours', 'Duration', ['0:43', '1:05', '12:30']],
    ['values from 3 to 10', 'Duration', ['08:20:00', '09:10:00']],
  ])('clock durations with %s are ambiguous', (_description, header, cells) => {
    expect(listQuestions(createTable(header, cells))).toMatchObject([
      { options: ['h', 'min'] },
    ]);
  });

  it("Subsurface's short durations are in minutes", () => {
    const table = 'date,duration [min],maxdepth [m]\n2025-03-04,2:10,18';
    expect(parseFirstDive(table).fields.durationMin).toBe(2);
  });

  it('times of day under "Dive time" are not durations', () => {
    const { table } = readFile(createTable('Dive time', ['11:30', '14:05']));
    expect(listMissingFields(table)).toEqual(['durationMin']);
  });
});

it('required fields with unknown headers are missing', () => {
  const { table } = readFile('Date;Tiefe;Dauer\n2025-03-04;18;45');
  expect(listMissingFields(table)).toEqual(['maxDepthM', 'durationMin']);
});
