import { configSchema, parseEnvironment } from './config';
import { createPool } from './database';
import { createLogger } from './logger';
import { applyMigrations } from './migrations';
import { runCommand } from './run-command';

runCommand(async () => {
  const config = parseEnvironment(
    configSchema.pick({ DATABASE_URL: true }),
    process.env,
  );
  const pool = createPool(config.DATABASE_URL, createLogger('error'));
  const names = await applyMigrations(pool);
  await pool.end();
  console.log(
    names.length === 0
      ? 'The schema is up to date.'
      : `Applied ${names.join(', ')}.`,
  );
});
