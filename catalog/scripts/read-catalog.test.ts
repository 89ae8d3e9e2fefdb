import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import {
  createSpeciesEntry,
  createSpotEntry,
  createText,
  SPECIES_IDS,
  writeCatalogFixture,
} from '../../__tests__/support/catalog-fixture';
import { readCatalog } from './read-catalog';

test('reads a valid catalogue', () => {
  expect(readCatalog(writeCatalogFixture()).spots).toMatchObject([
    { id: 'kr-reef', region: { id: 'kr-jeju' } },
  ]);
});

test.each([
  ['a latitude out of range', { lat: 133 }, 'lat: Too big'],
  [
    'an unknown site type',
    { siteTypes: ['volcano'] },
    'siteTypes.0: Invalid option',
  ],
  ['a missing translation', { name: { en: 'Reef' } }, 'name.ko: Invalid input'],
  [
    'a misspelled key',
    { maxDepth: 18 },
    '(entry): Unrecognized key: "maxDepth"',
  ],
  [
    'reversed depths',
    { minDepthM: 17, maxDepthM: 9 },
    'minDepthM: 17 exceeds maxDepthM 9',
  ],
  [
    'a deep snorkel site',
    { activities: ['snorkel'], minDepthM: 6 },
    'activities: "snorkel" requires minDepthM <= 5',
  ],
  [
    'a beginner site with a strong current',
    { hazards: ['strongCurrent'] },
    'difficulty: "beginner" conflicts',
  ],
  [
    'a best month that is closed',
    { closedMonths: [9] },
    'closedMonths: Month 9 is also in bestMonths',
  ],
  [
    'an unknown species',
    { speciesIds: [...SPECIES_IDS, 'kraken'] },
    'speciesIds: Unknown species "kraken"',
  ],
  [
    'too few species',
    { speciesIds: ['fish-0'] },
    'speciesIds: Expected 6 to 25 species, received 1',
  ],
  [
    'a measure in prose',
    { description: createText('A wall down to 30 m.') },
    'description.en: Contains a measure',
  ],
])(
  'names the file, id and field of %s',
  (_description, overrides, expectedMessage) => {
    const directory = writeCatalogFixture({
      spots: [createSpotEntry(overrides)],
    });

    expect(() => readCatalog(directory)).toThrow(
      `regions/kr-jeju.json: kr-reef: ${expectedMessage}`,
    );
  },
);

test.each(['id', 'name.en', 'lat, lon', 'description.ja'])(
  'rejects two spots with the same %s',
  field => {
    const directory = writeCatalogFixture({
      spots: [createSpotEntry(), createSpotEntry()],
    });

    expect(() => readCatalog(directory)).toThrow(
      `kr-reef: ${field}: Duplicates kr-reef`,
    );
  },
);

test("rejects a species outside the region's realm", () => {
  const directory = writeCatalogFixture({
    region: { biogeographicRealm: 'arctic' },
  });

  expect(() => readCatalog(directory)).toThrow(
    'Species "fish-0" does not list the region\'s realm "arctic"',
  );
});

test('rejects a species that no spot lists', () => {
  const directory = writeCatalogFixture({
    extraSpecies: [createSpeciesEntry('unlisted')],
  });

  expect(() => readCatalog(directory)).toThrow(
    'species/fish.json: unlisted: id: No spot lists this species',
  );
});

test('rejects an unknown time zone', () => {
  const directory = writeCatalogFixture({ region: { timeZone: 'Asia/Jeju' } });

  expect(() => readCatalog(directory)).toThrow(
    'regions/kr-jeju.json: kr-jeju: timeZone: Expected an IANA time zone name',
  );
});

test('names a file that is not JSON', () => {
  const directory = writeCatalogFixture();
  writeFileSync(path.join(directory, 'achievements.json'), '[{');

  expect(() => readCatalog(directory)).toThrow(/^achievements\.json: /);
});

test('accepts a file with a byte order mark', () => {
  const directory = writeCatalogFixture();
  writeFileSync(path.join(directory, 'achievements.json'), '\ufeff[]');

  expect(readCatalog(directory).achievements).toEqual([]);
});
