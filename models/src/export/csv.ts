import { chunk } from 'es-toolkit';
import Papa from 'papaparse';
import { SUMBI_HEADERS } from '../import/csv/headers';
import { escapeSpreadsheetText } from '../import/csv/spreadsheet-text';
import { getDate } from '../time';
import { DIVES_PER_CHUNK, type ExportedDive } from './exported-dive';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

type Cell = string | number | null;

function formatText(text: string | null): Cell {
  return text && escapeSpreadsheetText(text);
}

const COLUMNS: Record<string, (dive: ExportedDive) => Cell> = {
  'Dive number': dive => dive.diveNumber,
  Date: ({ log }) => getDate(log.dateTime),
  Time: ({ log }) => log.dateTime.slice(-'HH:mm'.length),
  Site: ({ log }) => formatText(log.spotName),
  Country: ({ log }) => log.countryCode,
  Latitude: dive => dive.lat,
  Longitude: dive => dive.lon,
  Activity: ({ log }) => log.activity,
  'Max depth (m)': ({ log }) => log.maxDepthM,
  'Avg depth (m)': ({ log }) => log.avgDepthM,
  'Duration (min)': ({ log }) => log.durationMin,
  'Water temp (°C)': ({ log }) => log.waterTempC,
  'Visibility (m)': ({ log }) => log.visibilityM,
  Suit: ({ log }) => formatText(log.suit),
  'Weights (kg)': ({ log }) => log.weightsKg,
  'Tank (L)': ({ log }) => log.tankL,
  'Start pressure (bar)': ({ log }) => log.startPressureBar,
  'End pressure (bar)': ({ log }) => log.endPressureBar,
  'O2 (%)': ({ log }) => log.oxygenPercent,
  Gear: ({ log }) => formatText(log.gear),
  Buddy: ({ log }) => formatText(log.buddy),
  Notes: ({ log }) => formatText(log.notes),
  [SUMBI_HEADERS.speciesIds]: ({ log }) => formatText(log.speciesIds.join(' ')),
  [SUMBI_HEADERS.spotId]: ({ log }) => formatText(log.spotId),
  [SUMBI_HEADERS.depthProfile]: ({ log }) => log.depthProfile,
  [SUMBI_HEADERS.createdAt]: ({ log }) => log.createdAt,
  [SUMBI_HEADERS.updatedAt]: ({ log }) => log.updatedAt,
};

/** Text is always quoted, because a spreadsheet that expects semicolons would split it at them. */
function formatRows(rows: Cell[][]): string {
  const quotes = (cell: Cell) => typeof cell === 'string';
  return `${Papa.unparse(rows, { quotes })}\r\n`;
}

export function* writeCsv(dives: readonly ExportedDive[]): Generator<string> {
  yield BYTE_ORDER_MARK + formatRows([Object.keys(COLUMNS)]);
  for (const batch of chunk(dives, DIVES_PER_CHUNK)) {
    yield formatRows(
      batch.map(dive => Object.values(COLUMNS).map(getCell => getCell(dive))),
    );
  }
}
