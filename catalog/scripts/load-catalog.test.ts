import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  createSpotEntry,
  createText,
  SPECIES_IDS,
  writeCatalogFixture,
} from '../../__tests__/support/catalog-fixture';
import { createTemporaryDatabase } from '../../dev/database';
import {
  listSpecies,
  listVisibleSpots,
} from '../../server/src/catalog/queries';
import { loadCatalog } from './load-catalog';
import { readCatalog } from './read-catalog';

let database;

beforeAll(async () => {
  database = await createTemporaryDatabase({ hasCatalog: false });
});
beforeEach(() => database.pool.query('TRUNCATE regions, species CASCADE'));
afterAll(() => database.drop());

function loadSpot(overrides = {}, options = { overwrite: false }) {
  return loadCatalog(
    database.pool,
    readCatalog(writeCatalogFixture({ spots: [createSpotEntry(overrides)] })),
    options,
  );
}

async function getSpot() {
  return (await listVisibleSpots(database.pool))[0];
}

test('a second load changes nothing', async () => {
  await loadSpot();
  const expectedSpots = await listVisibleSpots(database.pool);

  await loadSpot();

  expect(await listVisibleSpots(database.pool)).toEqual(expectedSpots);
});

test("a southern spot's best months are stored as northern months", async () => {
  await loadSpot({ lat: -0.5, bestMonths: [1, 12] });

  expect((await getSpot()).bestMonthsNorth).toEqual([6, 7]);
});

test('a changed file updates a row that was not edited', async () => {
  await loadSpot();

  await loadSpot({ maxDepthM: 25 });

  expect((await getSpot()).maxDepthM).toBe(25);
});

test('an edit made in SQL survives the next load', async () => {
  await loadSpot();
  await database.pool.query('UPDATE spots SET max_depth_m = 30');

  const skippedIds = await loadSpot();

  expect((await getSpot()).maxDepthM).toBe(30);
  expect(skippedIds).toEqual(['kr-reef']);
});

test('a species removed from a spot in SQL stays removed', async () => {
  await loadSpot();
  await database.pool.query(
    "DELETE FROM spot_species WHERE species_id = 'fish-0'",
  );

  await loadSpot();

  expect((await getSpot()).speciesIds).toEqual(SPECIES_IDS.slice(1));
});

test('overwrite replaces an edit made in SQL', async () => {
  await loadSpot();
  await database.pool.query('UPDATE spots SET max_depth_m = 30');

  await loadSpot({}, { overwrite: true });

  expect((await getSpot()).maxDepthM).toBe(18);
});

test('overwrite leaves a withdrawn spot hidden', async () => {
  await loadSpot();
  await database.pool.query('UPDATE spots SET is_hidden = true');

  await loadSpot({}, { overwrite: true });

  expect(await getSpot()).toBeUndefined();
});

test('a load that fails midway changes nothing', async () => {
  // Species are written before spots, and PostgreSQL rejects NUL.
  await expect(loadSpot({ name: createText('\0') })).rejects.toThrow('Unicode');

  expect(await listSpecies(database.pool)).toEqual([]);
});

test.each([
  ['UPDATE spots SET lat = 91', 'spots_lat_check'],
  ['UPDATE spots SET min_depth_m = 40', 'spots_depth_order_check'],
  ["UPDATE spots SET difficulty = 'easy'", 'spots_difficulty_check'],
  ["UPDATE spots SET activities = '{}'", 'spots_activities_check'],
  ["UPDATE spots SET closed_months = '{13}'", 'month_list_check'],
  ["UPDATE spots SET name = name - 'en'", 'localized_text_check'],
  [`UPDATE spots SET name = name || '{"ko": ""}'`, 'localized_text_check'],
  ["UPDATE regions SET time_zone = 'Asia/Jeju'", 'not recognized'],
  ['DELETE FROM species', 'spot_species_species_id_fkey'],
])('the database rejects %s', async (statement, expectedMessage) => {
  await loadSpot();

  await expect(database.pool.query(statement)).rejects.toThrow(expectedMessage);
});
