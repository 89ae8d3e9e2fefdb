import { randomUUID } from 'node:crypto';
import {
  createFileContent,
  parseCsvTable,
  planImport,
  readLogbookFile,
  runTaskSync,
} from '@sumbi/models/import';

function createCatalogSpot(id, names, regionName, lat, lon, aliases) {
  return {
    id,
    name: names,
    aliases,
    regionName: { en: regionName },
    countryCode: id.slice(0, 2).toUpperCase(),
    timeZone: 'Asia/Seoul',
    lat,
    lon,
  };
}

// prettier-ignore
const CATALOG_SPOTS = [
  createCatalogSpot('kr-munseom', { en: 'Munseom', ko: '문섬' }, 'Jeju', 33.2274, 126.5676, ['Moon Island']),
  createCatalogSpot('pw-blue-corner', { en: 'Blue Corner' }, 'Rock Islands', 7.1343, 134.2213, ['Ngemelis']),
  createCatalogSpot('pw-blue-holes', { en: 'Blue Holes' }, 'Rock Islands', 7.1372, 134.2226, ['Ngemelis']),
  createCatalogSpot('eg-dahab-blue-hole', { en: 'Dahab Blue Hole' }, 'Dahab', 28.5723, 34.5374, []),
];

/** `content` is a string or bytes. */
export function readFile(content) {
  return runTaskSync(readLogbookFile(createFileContent(Buffer.from(content))));
}

export function parseLogbook(content, answers = {}) {
  const file = readFile(content);
  return file.format === 'csv'
    ? runTaskSync(parseCsvTable(file.table, answers))
    : file.logbook;
}

export function parseFirstDive(content, answers) {
  return parseLogbook(content, answers).dives[0];
}

/** Plans an import into an empty account, with a catalogue of four spots. */
export function planFileImport(content, overrides = {}) {
  return runTaskSync(
    planImport(parseLogbook(content), {
      catalogSpots: CATALOG_SPOTS,
      countryNames: { ID: { en: 'Indonesia' }, PW: { en: 'Palau' } },
      language: 'en',
      mySpots: [],
      savedLogs: [],
      now: new Date('2026-06-01T00:00Z'),
      unknownSpotName: 'Unknown spot',
      formatCoordinates: ({ lat, lon }) => `${lat} ${lon}`,
      findCountryCode: () => 'US',
      createUuid: randomUUID,
      ...overrides,
    }),
  );
}
