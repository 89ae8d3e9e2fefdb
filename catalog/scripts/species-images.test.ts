import { readFileSync, statSync } from 'node:fs';
import { sumBy, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readCatalog } from './read-catalog';
import { renderSpeciesImages } from './species-images';

const catalog = readCatalog();

test('every species has an image of its own', async () => {
  const colorFiles = (await renderSpeciesImages(catalog)).filter(
    file => file.variant === 'color',
  );

  const distinctImages = uniq(
    colorFiles.map(file => readFileSync(file.path, 'base64')),
  );

  expect(distinctImages.length).toBe(catalog.species.length);
});

test('the bundled images total at most 6 MB', async () => {
  const files = await renderSpeciesImages(catalog);

  expect(sumBy(files, file => statSync(file.path).size)).toBeLessThanOrEqual(
    6_000_000,
  );
});
