import { runCommand } from '../../server/src/run-command';
import { readCatalog } from './read-catalog';

runCommand(async () => {
  const { regions, spots, species, achievements } = readCatalog();
  const countryCount = new Set(regions.map(region => region.countryCode)).size;
  const confirmedCount = spots.filter(
    spot => spot.positionSource !== null,
  ).length;
  console.log(
    `The catalogue is valid: ${spots.length} spots (${confirmedCount} with a position source) in ${countryCount} countries and territories, ${species.length} species, ${achievements.length} achievements.`,
  );
});
