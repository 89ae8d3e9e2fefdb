import { describe, expect, it } from 'vitest';
import {
  parseFirstDive,
  parseLogbook,
  readFile,
} from '../../../../__tests__/support/logbook-files';
import { mapColumn, parseCsvTable, runTaskSync } from '..';

const HEADER = 'Date,Time,Max depth (m),Duration (min),Notes';
const ROW = '2025-12-06,20:27,25.5,51,"Calm, clear"';
const EXPECTED_FIELDS = {
  dateTime: '2025-12-06T20:27',
  maxDepthM: 25.5,
  durationMin: 51,
};

// prettier-ignore
const TABLES = {
  'semicolons and decimal commas': 'Date;Time;Depth (m);Duration\n2025-12-06;20:27;25,5;51',
  'tabs': 'Date\tTime\tDepth (m)\tDuration\n2025-12-06\t20:27\t25.5\t51',
  'a space after each comma': 'Date, Time, Notes, Depth (m), Duration\n2025-12-06, 20:27, "Calm, clear", 25.5, 51',
  'CR line breaks': `${HEADER}\r${ROW}\r`,
  'title and empty rows': `sep=,\nMy dives,,,,\n\n${HEADER}\n\n${ROW}\n,,,,\n`,
  'upper-case headers': `${HEADER.toUpperCase()}\n${ROW}`,
  'a delimiter after each data row': `${HEADER}\n${ROW},\n`,
  'a delimiter after the header and no final line break': `${HEADER},\n${ROW}`,
  'a row of units': 'Date,Time,Depth,Duration\n,,(m),(min)\n2025-12-06,20:27,25.5,51',
  'field names as headers': 'dateTime,maxDepthM,duration_min\n2025-12-06T20:27,25.5,51',
  'an end time and no duration': 'Date,Time in,Time out,Depth (m)\n2025-12-06,20:27,21:18,25.5',
  'start times under "Dive time"': 'Date,Dive time,Depth (m),Bottom time\n2025-12-06,20:27,25.5,51',
  'start times under "潜水时间"': '日期,潜水时间,深度(米),时长\n2025-12-06,晚上8:27,25.5,51',
  'times under "IN" and "OUT"': 'Date,IN,OUT,Depth (m)\n2025-12-06,20:27,21:18,25.5',
  'a qualifier and a unit in brackets': 'Date,Time,Depth (avg) (m),Depth (max) (m),Duration\n2025-12-06,20:27,12,25.5,51',
  'qualifiers in Korean': '날짜,시간(출수),시간(입수),수심(평균),수심(최대)\n2025-12-06,21:18,20:27,12m,25.5m',
  'merged headers in two rows': 'Date,Time,,Depth (m),\n,In,Out,Avg,Max\n2025-12-06,20:27,21:18,12,25.5',
  'Korean headers': '날짜,입수 시간,최대수심(m),다이빙 시간(분)\n2025. 12. 6.,오후 8:27,25.5,51',
  'Japanese headers': '日付,エントリー時間,最大水深（ｍ）,潜水時間\n2025/12/6,20:27,25.5,51分',
  'Chinese headers': '日期,入水时间,最大深度（米）,潜水时长（分钟）\n2025年12月6日,20:27,25.5,51',
  "Subsurface's columns": 'dive number,date,time,duration [min],sac [l/min],maxdepth [m]\n1,2025-12-06,20:27:10,50:40,14,25.5',
  "Submersion's columns": 'Date,Time,Max Depth (m),Bottom Time (min),Runtime (min)\n2025-12-06,20:27,25.5,38,51',
  "MySSI's columns": 'dive #,Date / Time,Duration,Depth\n1,06. Dec 2025 20:27,51 min,25.5 m (84 ft)',
};

it.each(Object.entries(TABLES))('a table with %s is read', (_name, text) => {
  expect(parseLogbook(text)).toMatchObject({
    dives: [{ fields: EXPECTED_FIELDS }],
    errors: [],
  });
});

function parseExtraColumn(header, cell) {
  return parseLogbook(`${HEADER},${header}\n${ROW},${cell}\n`);
}

it.each([
  ['watertemp [F]', '77', { waterTempC: 25 }],
  ['Water temp', '0℃', { waterTempC: 0 }],
  ['Temp (air)', '31', { waterTempC: null }],
  ['Temp (air) (C)', '31', { waterTempC: null }],
  ['수온(˚C)', '17', { waterTempC: 17 }],
  ['Avg depth (fsw)', '30', { avgDepthM: 9.144 }],
  ['Visibility (m)', 'n/a', { visibilityM: null }],
  ['weight [lbs]', '10', { weightsKg: 4.5359 }],
  ['startpressure (1) [bar]', '200', { startPressureBar: 200 }],
  ['startpressure (2) [bar]', '200', { startPressureBar: null }],
  ['PSI in', '3000', { startPressureBar: 206.8427 }],
  ['Tank', 'AL80', { tankL: 11.1 }],
  ['タンク', 'スチール10L', { tankL: 10 }],
  ['Gas', 'EAN32', { oxygenPercent: 32 }],
  ['气体', '高氧32', { oxygenPercent: 32 }],
  ['Mode', 'Freedive', { activity: 'skin' }],
  ['Mode', 'Free descent', { activity: 'scuba' }],
  ['활동', '스킨스쿠버', { activity: 'scuba' }],
  ['Buddy,Buddy', 'A,B', { buddy: 'A, B' }],
  ['Comment', 'Turtles', { notes: 'Calm, clear\nTurtles' }],
])('the column "%s" with "%s" gives %o', (header, cell, expectedFields) => {
  expect(parseExtraColumn(header, cell)).toMatchObject({
    dives: [{ fields: expectedFields }],
    errors: [],
  });
});

it("Subsurface's visibility rating is not read as metres", () => {
  const text =
    'date,duration [min],maxdepth [m],visibility\n2025-12-06,45:00,18,5';
  expect(parseFirstDive(text).fields.visibilityM).toBeNull();
});

it('pressures under "In" and "Out" are not read as times', () => {
  const text = 'Date,Depth (m),Duration,In,Out\n2025-12-06,18,45,2200,700';
  expect(parseFirstDive(text).fields.dateTime).toBe('2025-12-06T00:00');
});

it('a ditto mark repeats the cell above', () => {
  const { dives } = parseLogbook(
    `${HEADER},Site\n${ROW},Pier\n${ROW},〃\n${ROW},同上\n`,
  );
  expect(dives.map(dive => dive.site.name)).toEqual(['Pier', 'Pier', 'Pier']);
});

it('the column that was mapped last takes precedence', () => {
  const { table } = readFile('Date,A,B,Duration\n2025-12-06,12 m,20 m,45');
  const mappedTable = mapColumn(
    mapColumn(table, 1, 'maxDepthM'),
    2,
    'maxDepthM',
  );
  const [dive] = runTaskSync(parseCsvTable(mappedTable, {})).dives;
  expect(dive.fields.maxDepthM).toBe(20);
});

it.each([
  ['a "sep=" line', 'sep=;\nDatum;Tiefe (m);Dauer (min)'],
  ['a row of units', 'Datum;Tiefe;Dauer\n;m;min'],
])(
  'unknown headers are kept in a table with %s',
  (_description, headerRows) => {
    const { table } = readFile(headerRows + '\n13.05.2023;32,5;42'.repeat(3));
    expect(table.columns.map(column => column.header)).toEqual([
      'Datum',
      'Tiefe (m)',
      'Dauer (min)',
    ]);
  },
);

it('a table without a header keeps its first row', () => {
  const table = ['date', 'maxDepthM', 'durationMin'].reduce(
    (current, field, index) => mapColumn(current, index, field),
    readFile('2025-12-06,18 m,45\n2025-12-07,20 m,40\n').table,
  );
  expect(runTaskSync(parseCsvTable(table, {})).dives).toHaveLength(2);
});

it.each([
  ['Latitude,Longitude', '-8.5,115.25'],
  ['Latitude,Longitude', '"-8,5","115,25"'],
  ['Latitude,Longitude', "8°30'S,115°15'E"],
  ['GPS', '-8.500000 115.250000'],
])('the columns "%s" with %s give a position', (header, cells) => {
  const [dive] = parseExtraColumn(header, cells).dives;
  expect(dive.site.position).toEqual({ lat: -8.5, lon: 115.25 });
});

describe('errors', () => {
  it.each(['(8.5)', '8.5-', '8.5E+00', 'north'])(
    'the latitude "%s" is reported',
    lat => {
      expect(
        parseExtraColumn('Latitude,Longitude', `${lat},115.25`),
      ).toMatchObject({
        dives: [{ site: { position: undefined } }],
        errors: [{ field: 'coordinates', isDiveSkipped: false }],
      });
    },
  );

  it.each([
    ['cylinder size [cuft]', '80', 'tankL'],
    ['Tank', '80', 'tankL'],
    ['Nitrox', '1', 'oxygenPercent'],
  ])('the column "%s" with "%s" is reported', (header, value, field) => {
    expect(parseExtraColumn(header, value)).toMatchObject({
      dives: [{ fields: { [field]: null } }],
      errors: [{ field, value, isDiveSkipped: false }],
    });
  });

  it('an unreadable required cell is reported with its row and value', () => {
    expect(parseLogbook(`${HEADER}\n\n2025-12-06,20:27,deep,51,`)).toEqual({
      dives: [],
      errors: [
        {
          row: 3,
          field: 'maxDepthM',
          code: 'invalid',
          value: 'deep',
          isDiveSkipped: true,
        },
      ],
    });
  });

  it('a dive is kept without an optional value that is out of range', () => {
    expect(parseExtraColumn('Visibility (m)', '100')).toMatchObject({
      dives: [{ fields: { visibilityM: null } }],
      errors: [
        { field: 'visibilityM', code: 'tooLarge', isDiveSkipped: false },
      ],
    });
  });

  it('text that is too long is shortened between characters', () => {
    expect(parseExtraColumn('Buddy', `a${'🐢'.repeat(200)}`)).toMatchObject({
      dives: [{ fields: { buddy: `a${'🐢'.repeat(99)}` } }],
      errors: [{ field: 'buddy', code: 'tooLong' }],
    });
  });

  it('a row that an unquoted decimal comma shifts is skipped', () => {
    const { errors } = parseLogbook(
      `${HEADER}\n${ROW}\n2025-12-07,09:00,25,5,51,\n`,
    );
    expect(errors).toEqual([
      { row: 3, code: 'extraCells', isDiveSkipped: true },
    ]);
  });

  it('a truncated last row is skipped', () => {
    const { errors } = parseLogbook(
      `${HEADER}\n${ROW}\n2025-12-07,09:00,25.5,5`,
    );
    expect(errors).toEqual([
      { row: 3, code: 'missingCells', isDiveSkipped: true },
    ]);
  });
});
