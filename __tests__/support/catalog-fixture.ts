import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { range } from 'es-toolkit';
import { onTestFinished } from 'vitest';

export function createText(text) {
  return {
    en: text,
    ko: `${text} 한국어`,
    ja: `${text} 日本語`,
    zh: `${text} 中文`,
  };
}

export function createSpeciesEntry(id, overrides = {}) {
  return {
    id,
    category: 'fish',
    names: createText(id),
    scientificName: `Piscis ${id}`,
    description: createText(`About ${id}.`),
    biogeographicRealms: ['temperateNorthernPacific'],
    maxLengthCm: 30,
    hazard: null,
    ...overrides,
  };
}

export const SPECIES_IDS = range(6).map(index => `fish-${index}`);

export function createSpotEntry(overrides = {}) {
  return {
    id: 'kr-reef',
    name: createText('Reef'),
    aliases: [],
    lat: 33.2,
    lon: 126.5,
    positionSource: null,
    difficulty: 'beginner',
    minDepthM: 3,
    maxDepthM: 18,
    activities: ['scuba'],
    siteTypes: ['wall'],
    entryTypes: ['boat'],
    waterType: 'sea',
    hazards: [],
    bestMonths: [9, 10],
    closedMonths: [],
    speciesIds: SPECIES_IDS,
    description: createText('A wall of soft coral.'),
    ...overrides,
  };
}

/** Writes a one-region catalogue to a directory that lasts until the end of the test. */
export function writeCatalogFixture({
  spots = [createSpotEntry()],
  extraSpecies = [],
  region = {},
} = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'sumbi-catalog-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const files = {
    'regions/kr-jeju.json': {
      countryCode: 'KR',
      name: createText('Jeju'),
      timeZone: 'Asia/Seoul',
      biogeographicRealm: 'temperateNorthernPacific',
      spots,
      ...region,
    },
    'species/fish.json': [
      ...SPECIES_IDS.map(id => createSpeciesEntry(id)),
      ...extraSpecies,
    ],
    'achievements.json': [],
  };
  for (const [file, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(directory, file)), { recursive: true });
    writeFileSync(path.join(directory, file), JSON.stringify(content));
  }
  return directory;
}
