import {
  achievementSchema,
  getSpeciesImagePath,
  shiftMonthsForLatitude,
  speciesSchema,
  spotSchema,
} from '@sumbi/models/catalog';
import { sortBy } from 'es-toolkit';
import type { CatalogSource } from './catalog-source';

/** Converts the catalogue files to the records of the API, in the API's order. */
export function createApiRecords(catalog: CatalogSource) {
  const spots = catalog.spots.map(({ region, ...spot }) =>
    spotSchema.parse({
      ...spot,
      countryCode: region.countryCode,
      regionId: region.id,
      regionName: region.name,
      timeZone: region.timeZone,
      bestMonthsNorth: shiftMonthsForLatitude(spot.bestMonths, spot.lat),
    }),
  );
  const species = catalog.species.map(entry =>
    speciesSchema.parse({ ...entry, imagePath: getSpeciesImagePath(entry.id) }),
  );
  const achievements = catalog.achievements.map(achievement =>
    achievementSchema.parse(achievement),
  );

  return {
    spots: sortBy(spots, ['id']),
    species: sortBy(species, ['id']),
    achievements: sortBy(achievements, ['id']),
  };
}
