import { parseArgs } from 'node:util';
import { configSchema, parseEnvironment } from '../../server/src/config';
import { createPool } from '../../server/src/database';
import { createLogger } from '../../server/src/logger';
import { runCommand } from '../../server/src/run-command';
import { loadCatalog } from './load-catalog';
import { readCatalog } from './read-catalog';

runCommand(async () => {
  const { values } = parseArgs({
    options: { overwrite: { type: 'boolean', default: false } },
  });
  const config = parseEnvironment(
    configSchema.pick({ DATABASE_URL: true }),
    process.env,
  );
  const catalog = readCatalog();
  const pool = createPool(config.DATABASE_URL, createLogger('error'));
  const skippedIds = await loadCatalog(pool, catalog, values);
  await pool.end();

  console.log(
    `Loaded the files of ${catalog.spots.length} spots and ${catalog.species.length} species.`,
  );
  if (skippedIds.length > 0) {
    console.log(
      `Kept the rows edited in SQL (--overwrite replaces them): ${skippedIds.join(
        ', ',
      )}`,
    );
  }
});
