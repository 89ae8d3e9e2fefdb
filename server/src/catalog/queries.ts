import {
  achievementSchema,
  getSpeciesImagePath,
  speciesSchema,
  spotSchema,
  type Achievement,
  type Species,
  type SpeciesImageVariant,
  type Spot,
} from '@sumbi/models/catalog';
import type { Queryable } from '../database';

// Parsing a row also puts its keys in the schema's order, so that unedited data
// has the same JSON, and so the same ETag, as the snapshot bundled in the app.

export async function getCatalogVersion(database: Queryable): Promise<string> {
  const { rows } = await database.query('SELECT version FROM catalog_version');
  return rows[0].version;
}

export async function listVisibleSpots(database: Queryable): Promise<Spot[]> {
  const { rows } = await database.query(`
    SELECT spots.id, spots.name, aliases, country_code AS "countryCode",
      region_id AS "regionId", regions.name AS "regionName", time_zone AS "timeZone",
      lat, lon, position_source AS "positionSource", difficulty,
      min_depth_m AS "minDepthM", max_depth_m AS "maxDepthM", activities,
      site_types AS "siteTypes", entry_types AS "entryTypes", water_type AS "waterType",
      hazards, best_months_north AS "bestMonthsNorth", closed_months AS "closedMonths",
      ARRAY(
        SELECT species_id::text FROM spot_species
        WHERE spot_id = spots.id ORDER BY sort_order, species_id
      ) AS "speciesIds",
      description
    FROM spots JOIN regions ON regions.id = region_id
    WHERE NOT is_hidden
    ORDER BY spots.id`);
  return rows.map(row => spotSchema.parse(row));
}

export async function listSpecies(database: Queryable): Promise<Species[]> {
  const { rows } = await database.query(`
    SELECT id, category, names, aliases, scientific_name AS "scientificName", description,
      biogeographic_realms AS "biogeographicRealms", max_length_cm AS "maxLengthCm", hazard
    FROM species ORDER BY id`);
  return rows.map(row =>
    speciesSchema.parse({ ...row, imagePath: getSpeciesImagePath(row.id) }),
  );
}

export async function listAchievements(
  database: Queryable,
): Promise<Achievement[]> {
  const { rows } = await database.query(
    'SELECT id, metric, threshold, title FROM achievements ORDER BY id',
  );
  return rows.map(row => achievementSchema.parse(row));
}

export async function findSpeciesImage(
  database: Queryable,
  speciesId: string,
  variant: SpeciesImageVariant,
): Promise<Buffer | undefined> {
  const { rows } = await database.query<{ webp: Buffer }>(
    'SELECT webp FROM species_images WHERE species_id = $1 AND variant = $2',
    [speciesId, variant],
  );
  return rows[0]?.webp;
}
