import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { runCommand } from '../../server/src/run-command';
import { launchChromium } from '../chromium';
import { createTemporaryDatabase } from '../database';
import { servePreviewBuild } from '../preview/serve';
import { startDevServer } from '../server';
import { runScenario } from './run-scenario';
import type { Scenario } from './scenario';
import { VARIANTS } from './variants';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

/** Every export of a file in scenarios/ is a scenario, named `<file>/<export>`. */
function listScenarios(): { name: string; scenario: Scenario }[] {
  return readdirSync(SCENARIO_DIRECTORY).flatMap(file => {
    const exports: Record<string, Scenario> = require(path.join(
      SCENARIO_DIRECTORY,
      file,
    ));
    return Object.entries(exports).map(([exportName, scenario]) => ({
      name: `${path.parse(file).name}/${exportName}`,
      scenario,
    }));
  });
}

// Usage: npm run screenshots -- [<scenario name prefix>...] [--variant <name>]...
runCommand(async () => {
  const { values, positionals: prefixes } = parseArgs({
    options: {
      variant: {
        type: 'string',
        multiple: true,
        default: Object.keys(VARIANTS),
      },
    },
    allowPositionals: true,
  });
  const scenarios = listScenarios().filter(
    ({ name }) =>
      prefixes.length === 0 || prefixes.some(prefix => name.startsWith(prefix)),
  );
  const variants = Object.entries(VARIANTS).filter(([name]) =>
    values.variant.includes(name),
  );
  if (scenarios.length === 0 || variants.length === 0) {
    throw new Error(
      `No scenario or no variant matches. The variants are: ${Object.keys(
        VARIANTS,
      ).join(', ')}.`,
    );
  }

  const browser = await launchChromium();
  const database = await createTemporaryDatabase();
  try {
    const server = await startDevServer({
      pool: database.pool,
      host: '127.0.0.1',
      port: 0,
      config: { MEDIA_DIRECTORY: 'out/screenshot-media' },
    });
    const preview = await servePreviewBuild(server.url);
    for (const { name, scenario } of scenarios) {
      for (const [variantName, variant] of variants) {
        await runScenario(scenario, {
          browser,
          server,
          previewUrl: preview.url,
          variantName,
          variant,
        }).catch((error: Error) => {
          console.error(
            `Scenario ${name} failed in variant ${variantName}: ${error.message}`,
          );
          process.exitCode = 1;
        });
      }
    }
    await preview.close();
    await server.close();
  } finally {
    await browser.close();
    await database.drop();
  }
});
