import type { SpotHazard } from '@sumbi/models/catalog';
import { LANGUAGES } from '@sumbi/models/language';
import { intersection, uniq } from 'es-toolkit';
import {
  formatEntryError,
  type CatalogSource,
  type EntryLocation,
  type SourceRegion,
  type SourceSpecies,
  type SourceSpot,
} from './catalog-source';

const MIN_SEA_SPECIES_COUNT = 6;
const MAX_SPECIES_COUNT = 25;
const MAX_SNORKEL_START_DEPTH_M = 5;
const MAX_BEGINNER_START_DEPTH_M = 18;
const NON_BEGINNER_HAZARDS: SpotHazard[] = [
  'strongCurrent',
  'downCurrent',
  'overhead',
  'depth',
];
const SPOT_LIST_FIELDS = [
  'aliases',
  'activities',
  'siteTypes',
  'entryTypes',
  'hazards',
  'bestMonths',
  'closedMonths',
  'speciesIds',
] as const;

// A number followed by a unit of length or temperature, in any of the four languages.
const MEASURE =
  /\d[\s-]*((k|c)?m\b|ft\b|(kilo|centi)?met(er|re)|f(oo|ee)t|°|℃|(킬로|센티)?미터|メートル|センチ|キロ|厘?米|公里)/i;

function findDuplicates<Entry extends EntryLocation>(
  entries: Entry[],
  field: string,
  getKey: (entry: Entry) => string,
): string[] {
  const firstEntries = new Map<string, Entry>();
  const errors: string[] = [];
  for (const entry of entries) {
    const firstEntry = firstEntries.get(getKey(entry));
    if (firstEntry) {
      errors.push(
        formatEntryError(
          entry,
          field,
          `Duplicates ${firstEntry.id} in ${firstEntry.file}`,
        ),
      );
    } else {
      firstEntries.set(getKey(entry), entry);
    }
  }
  return errors;
}

function checkRegion(region: SourceRegion): string[] {
  const prefix = region.countryCode.toLowerCase();
  return new RegExp(`^${prefix}-[a-z0-9-]+$`).test(region.id)
    ? []
    : [
        formatEntryError(
          region,
          'countryCode',
          `Expected the file name ${prefix}-<region>.json, in lowercase`,
        ),
      ];
}

function checkSpot(spot: SourceSpot): string[] {
  const errors: string[] = [];
  const addError = (field: string, message: string) =>
    errors.push(formatEntryError(spot, field, message));

  if (spot.minDepthM > spot.maxDepthM) {
    addError(
      'minDepthM',
      `${spot.minDepthM} exceeds maxDepthM ${spot.maxDepthM}`,
    );
  }
  if (
    spot.activities.includes('snorkel') &&
    spot.minDepthM > MAX_SNORKEL_START_DEPTH_M
  ) {
    addError(
      'activities',
      `"snorkel" requires minDepthM <= ${MAX_SNORKEL_START_DEPTH_M}, received ${spot.minDepthM}`,
    );
  }
  if (spot.difficulty === 'beginner') {
    for (const hazard of intersection(spot.hazards, NON_BEGINNER_HAZARDS)) {
      addError(
        'difficulty',
        `"beginner" conflicts with the hazard "${hazard}"`,
      );
    }
    if (spot.minDepthM > MAX_BEGINNER_START_DEPTH_M) {
      addError(
        'difficulty',
        `"beginner" requires minDepthM <= ${MAX_BEGINNER_START_DEPTH_M}, received ${spot.minDepthM}`,
      );
    }
  }
  if (
    (spot.waterType === 'inland') !==
    (spot.region.biogeographicRealm === 'freshwater')
  ) {
    addError(
      'waterType',
      `"${spot.waterType}" conflicts with the region's realm "${spot.region.biogeographicRealm}"`,
    );
  }
  for (const month of intersection(spot.bestMonths, spot.closedMonths)) {
    addError('closedMonths', `Month ${month} is also in bestMonths`);
  }
  for (const field of SPOT_LIST_FIELDS) {
    if (uniq<unknown>(spot[field]).length < spot[field].length) {
      addError(field, 'Contains a duplicate value');
    }
  }
  return errors;
}

function checkSpotSpecies(
  spot: SourceSpot,
  speciesById: Map<string, SourceSpecies>,
): string[] {
  const messages: string[] = [];
  const realm = spot.region.biogeographicRealm;
  const minCount = spot.waterType === 'sea' ? MIN_SEA_SPECIES_COUNT : 0;

  if (
    spot.speciesIds.length < minCount ||
    spot.speciesIds.length > MAX_SPECIES_COUNT
  ) {
    messages.push(
      `Expected ${minCount} to ${MAX_SPECIES_COUNT} species, received ${spot.speciesIds.length}`,
    );
  }
  for (const speciesId of spot.speciesIds) {
    const species = speciesById.get(speciesId);
    if (!species) {
      messages.push(`Unknown species "${speciesId}"`);
    } else if (!species.biogeographicRealms.includes(realm)) {
      messages.push(
        `Species "${speciesId}" does not list the region's realm "${realm}"`,
      );
    }
  }
  return messages.map(message => formatEntryError(spot, 'speciesIds', message));
}

function findUnreferencedSpecies({ spots, species }: CatalogSource): string[] {
  const referencedIds = new Set(spots.flatMap(spot => spot.speciesIds));
  return species
    .filter(entry => !referencedIds.has(entry.id))
    .map(entry => formatEntryError(entry, 'id', 'No spot lists this species'));
}

function checkDescriptions(entries: (SourceSpot | SourceSpecies)[]): string[] {
  return LANGUAGES.flatMap(language => {
    const field = `description.${language}`;
    return [
      ...findDuplicates(entries, field, entry => entry.description[language]),
      ...entries
        .filter(entry => MEASURE.test(entry.description[language]))
        .map(entry =>
          formatEntryError(
            entry,
            field,
            'Contains a measure, which the units setting cannot convert',
          ),
        ),
    ];
  });
}

/** Checks the rules that the file schemas cannot express. Returns one message per violation. */
export function findRuleViolations(catalog: CatalogSource): string[] {
  const { regions, spots, species, achievements } = catalog;
  const speciesById = new Map(species.map(entry => [entry.id, entry]));
  return [
    ...regions.flatMap(checkRegion),
    ...findDuplicates(spots, 'id', spot => spot.id),
    ...findDuplicates(
      spots,
      'name.en',
      spot => `${spot.region.id} ${spot.name.en.toLowerCase()}`,
    ),
    ...findDuplicates(spots, 'lat, lon', spot => `${spot.lat} ${spot.lon}`),
    ...findDuplicates(species, 'id', entry => entry.id),
    ...findDuplicates(species, 'scientificName', entry => entry.scientificName),
    ...findDuplicates(achievements, 'id', achievement => achievement.id),
    ...spots.flatMap(checkSpot),
    ...spots.flatMap(spot => checkSpotSpecies(spot, speciesById)),
    ...findUnreferencedSpecies(catalog),
    ...checkDescriptions([...spots, ...species]),
  ];
}
