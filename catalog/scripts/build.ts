import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { groupBy } from 'es-toolkit';
import { computeEtag } from '../../server/src/http/prepared-json';
import { runCommand } from '../../server/src/run-command';
import { createApiRecords } from './api-records';
import { createCountryNames } from './country-names';
import { CATALOG_DIRECTORY, readCatalog } from './read-catalog';
import { renderSpeciesImages, type SpeciesImageFile } from './species-images';

function writeOutput(name: string, content: string): void {
  writeFileSync(path.join(CATALOG_DIRECTORY, 'build', name), content);
}

/** Metro bundles only the assets that a module imports statically. */
function createImageModule(files: SpeciesImageFile[]): string {
  const images = files.map((file, index) => ({
    ...file,
    identifier: `image${index}`,
  }));
  const imports = images.map(
    image =>
      `import ${image.identifier} from './species-images/${path.basename(
        image.path,
      )}';`,
  );
  const entries = Object.entries(groupBy(images, image => image.speciesId)).map(
    ([speciesId, variants]) =>
      `  '${speciesId}': { ${variants
        .map(image => `${image.variant}: ${image.identifier}`)
        .join(', ')} },`,
  );
  return [
    ...imports,
    'export const bundledSpeciesImages: Record<string, { color: number; gray: number }> = {',
    ...entries,
    '};\n',
  ].join('\n');
}

runCommand(async () => {
  const catalog = readCatalog();
  writeOutput(
    'species-images.ts',
    createImageModule(await renderSpeciesImages(catalog)),
  );
  writeOutput('country-names.json', JSON.stringify(createCountryNames()));
  for (const [listName, items] of Object.entries(createApiRecords(catalog))) {
    // With the server's ETag in the snapshot, the first refresh of an unchanged list is a 304.
    writeOutput(
      `${listName}.json`,
      JSON.stringify({ etag: computeEtag(JSON.stringify({ items })), items }),
    );
  }
});
