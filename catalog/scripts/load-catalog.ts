import { readFileSync } from 'node:fs';
import { difference, mapKeys, snakeCase } from 'es-toolkit';
import type { Pool } from 'pg';
import { runTransaction, type Queryable } from '../../server/src/database';
import { createApiRecords } from './api-records';
import type { CatalogSource } from './catalog-source';
import { renderSpeciesImages, type SpeciesImageFile } from './species-images';

/** The columns that the files supply, besides `id`. `spots.is_hidden` belongs to the maintainer. */
const LOADED_COLUMNS = {
  regions: ['country_code', 'name', 'time_zone', 'biogeographic_realm'],
  spots: [
    'region_id',
    'name',
    'aliases',
    'lat',
    'lon',
    'position_source',
    'difficulty',
    'min_depth_m',
    'max_depth_m',
    'activities',
    'site_types',
    'entry_types',
    'water_type',
    'hazards',
    'best_months_north',
    'closed_months',
    'description',
  ],
  species: [
    'category',
    'names',
    'aliases',
    'scientific_name',
    'description',
    'biogeographic_realms',
    'max_length_cm',
    'hazard',
  ],
  achievements: ['metric', 'threshold', 'title'],
};

interface LoadOptions {
  /** Also replace the rows that were edited in SQL. */
  overwrite: boolean;
}

/** Returns the ids of the records that were skipped because their row was edited in SQL. */
async function upsertRecords(
  client: Queryable,
  table: keyof typeof LOADED_COLUMNS,
  records: { id: string }[],
  { overwrite }: LoadOptions,
): Promise<string[]> {
  const columns = LOADED_COLUMNS[table];
  const { rows } = await client.query<{ id: string }>(
    `INSERT INTO ${table} (id, ${columns.join(', ')})
     SELECT id, ${columns.join(
       ', ',
     )} FROM jsonb_populate_recordset(NULL::${table}, $1)
     ON CONFLICT (id) DO UPDATE
       SET ${columns.map(column => `${column} = excluded.${column}`).join(', ')}
       WHERE $2 OR NOT ${table}.is_edited
     RETURNING id`,
    [
      JSON.stringify(
        records.map(record => mapKeys(record, (_value, key) => snakeCase(key))),
      ),
      overwrite,
    ],
  );
  return difference(
    records.map(record => record.id),
    rows.map(row => row.id),
  );
}

async function replaceSpotSpecies(
  client: Queryable,
  spots: { id: string; speciesIds: string[] }[],
): Promise<void> {
  const rows = spots.flatMap(spot =>
    spot.speciesIds.map((speciesId, index) => ({
      spot_id: spot.id,
      species_id: speciesId,
      sort_order: index,
    })),
  );
  await client.query('DELETE FROM spot_species WHERE spot_id = ANY ($1)', [
    spots.map(spot => spot.id),
  ]);
  await client.query(
    'INSERT INTO spot_species SELECT * FROM jsonb_populate_recordset(NULL::spot_species, $1)',
    [JSON.stringify(rows)],
  );
}

async function upsertImages(
  client: Queryable,
  images: SpeciesImageFile[],
  { overwrite }: LoadOptions,
): Promise<void> {
  await client.query(
    `INSERT INTO species_images (species_id, variant, webp)
     SELECT * FROM unnest($1::text[], $2::text[], $3::bytea[])
     ON CONFLICT (species_id, variant) DO UPDATE
       SET webp = excluded.webp WHERE $4 OR NOT species_images.is_edited`,
    [
      images.map(image => image.speciesId),
      images.map(image => image.variant),
      images.map(image => readFileSync(image.path)),
      overwrite,
    ],
  );
}

/**
 * Writes `catalog` in one transaction. Deletes no spot or species. Returns the ids
 * whose rows were kept because they were edited in SQL.
 */
export async function loadCatalog(
  pool: Pool,
  catalog: CatalogSource,
  options: LoadOptions,
): Promise<string[]> {
  const { spots, species, achievements } = createApiRecords(catalog);
  const images = await renderSpeciesImages(catalog);

  return runTransaction(pool, async client => {
    await client.query("SET LOCAL sumbi.is_loading_catalog = 'on'");
    const skippedRegionIds = await upsertRecords(
      client,
      'regions',
      catalog.regions,
      options,
    );
    const skippedSpeciesIds = await upsertRecords(
      client,
      'species',
      species,
      options,
    );
    const skippedSpotIds = await upsertRecords(client, 'spots', spots, options);
    const skippedAchievementIds = await upsertRecords(
      client,
      'achievements',
      achievements,
      options,
    );
    await replaceSpotSpecies(
      client,
      spots.filter(spot => !skippedSpotIds.includes(spot.id)),
    );
    await upsertImages(client, images, options);
    return [
      ...skippedRegionIds,
      ...skippedSpeciesIds,
      ...skippedSpotIds,
      ...skippedAchievementIds,
    ];
  });
}
