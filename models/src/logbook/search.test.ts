import { expect, test } from 'vitest';
import { createNumberedDives } from '../../../__tests__/support/dive-logs';
import { createDiveSearch } from './search';

const munseom = {
  name: { en: 'Munseom', ko: '문섬' },
  regionName: { en: 'Jeju', ko: '제주' },
  aliases: [],
};
const catalog = {
  spotsById: new Map([['kr-munseom', munseom]]),
  speciesById: new Map([['manta', { names: { en: 'Reef manta ray' } }]]),
};
const createSearch = () => createDiveSearch(catalog, { CW: { en: 'Curaçao' } });
const dives = createNumberedDives([
  { buddy: 'Instructor', notes: 'Strong current' },
  { notes: 'Night dive, no current', speciesIds: ['removed', 'manta'] },
  { spotId: 'cw-removed', spotName: 'Old Pier', countryCode: 'CW' },
]);

test.each([
  ['a blank query', ' ', [1, 2, 3]],
  ['a spot in another language', '문섬', [1, 2]],
  ['initial consonants', 'ㅁㅅ', [1, 2]],
  ['a region', 'jeju', [1, 2]],
  ['a country', 'curacao', [3]],
  ['the name of a removed spot', 'pier', [3]],
  ['a species', 'manta ray', [2]],
  ['a buddy', 'INSTR', [1]],
  ['words of the spot and the notes', 'night munseom', [2]],
  ['a dive number', '#3', [3]],
  ['a full-width dive number', '＃３', [3]],
  ['an absent word', 'wreck', []],
])('%s ("%s") finds the dives %j', (_name, query, expected) => {
  const matches = createSearch().searchDives(dives, query);

  expect(matches.map(dive => dive.diveNumber)).toEqual(expected);
});

test('a long logbook is indexed in several tasks', () => {
  const manyDives = createNumberedDives(Array(250).fill({}));

  expect(createSearch().listIndexingTasks(manyDives)).toHaveLength(3);
});

test('an indexed dive is not indexed again', () => {
  const { listIndexingTasks } = createSearch();

  listIndexingTasks(dives).forEach(runTask => runTask());

  expect(listIndexingTasks(dives)).toEqual([]);
});
