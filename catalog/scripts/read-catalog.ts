import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { get } from 'es-toolkit/compat';
import type { z } from 'zod';
import { formatEntryError, type CatalogSource } from './catalog-source';
import {
  achievementsFileSchema,
  regionFileSchema,
  speciesFileSchema,
} from './file-schemas';
import { findRuleViolations } from './rules';

export const CATALOG_DIRECTORY = path.join(__dirname, '..');

function formatSchemaIssue(
  file: string,
  content: unknown,
  issue: z.core.$ZodIssue,
): string {
  // The first numeric segment of the path is the index of the entry.
  const entryPathLength =
    issue.path.findIndex(segment => typeof segment === 'number') + 1;
  const entryPath = issue.path.slice(0, entryPathLength);
  const id =
    get(content, [...entryPath, 'id']) ??
    (entryPath.join('.') || path.parse(file).name);
  return formatEntryError(
    { file, id },
    issue.path.slice(entryPathLength).join('.') || '(entry)',
    issue.message,
  );
}

/** Returns the content of `file`, or appends to `errors` and returns undefined. */
function parseFile<Content>(
  directory: string,
  file: string,
  schema: z.ZodType<Content>,
  errors: string[],
): Content | undefined {
  let content: unknown;
  try {
    content = JSON.parse(
      new TextDecoder('utf-8', { fatal: true }).decode(
        readFileSync(path.join(directory, file)),
      ),
    );
  } catch (error) {
    errors.push(`${file}: ${(error as Error).message}`);
    return undefined;
  }
  const result = schema.safeParse(content);
  errors.push(
    ...(result.error?.issues ?? []).map(issue =>
      formatSchemaIssue(file, content, issue),
    ),
  );
  return result.data;
}

function listJsonFiles(directory: string, subdirectory: string): string[] {
  return readdirSync(path.join(directory, subdirectory))
    .filter(name => name.endsWith('.json'))
    .map(name => `${subdirectory}/${name}`);
}

function assertNoErrors(errors: string[]): void {
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
}

/** Reads and validates a catalogue directory. Throws an error with one line per problem. */
export function readCatalog(directory = CATALOG_DIRECTORY): CatalogSource {
  const catalog: CatalogSource = {
    directory,
    regions: [],
    spots: [],
    species: [],
    achievements: [],
  };
  const errors: string[] = [];

  for (const file of listJsonFiles(directory, 'regions')) {
    const content = parseFile(directory, file, regionFileSchema, errors);
    if (content) {
      const { spots, ...regionFields } = content;
      const region = { ...regionFields, id: path.parse(file).name, file };
      catalog.regions.push(region);
      catalog.spots.push(...spots.map(spot => ({ ...spot, file, region })));
    }
  }

  for (const file of listJsonFiles(directory, 'species')) {
    const entries = parseFile(directory, file, speciesFileSchema, errors) ?? [];
    catalog.species.push(...entries.map(entry => ({ ...entry, file })));
  }

  const file = 'achievements.json';
  const achievements =
    parseFile(directory, file, achievementsFileSchema, errors) ?? [];
  catalog.achievements = achievements.map(achievement => ({
    ...achievement,
    file,
  }));

  // The rules cross-reference files, so they are checked only when all files parse.
  assertNoErrors(errors);
  assertNoErrors(findRuleViolations(catalog));
  return catalog;
}
