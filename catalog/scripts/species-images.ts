import { existsSync, mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  SPECIES_IMAGE_VARIANTS,
  type SpeciesImageVariant,
} from '@sumbi/models/catalog';
import sharp from 'sharp';
import type { CatalogSource } from './catalog-source';

// Multiples of the 160 × 110 viewBox, at the 72 dpi that SVG assumes. Gray images appear only in cards.
const RENDER_DENSITIES_DPI = { color: 72 * 4, gray: 72 * 2.25 };

export interface SpeciesImageFile {
  speciesId: string;
  variant: SpeciesImageVariant;
  path: string;
}

async function renderImage(
  svgPath: string,
  output: SpeciesImageFile,
): Promise<void> {
  const isUpToDate =
    existsSync(output.path) &&
    statSync(output.path).mtimeMs > statSync(svgPath).ctimeMs;
  if (!isUpToDate) {
    await sharp(svgPath, { density: RENDER_DENSITIES_DPI[output.variant] })
      .grayscale(output.variant === 'gray')
      .webp({ quality: 64, alphaQuality: 30, effort: 4 })
      .toFile(output.path);
  }
}

/** Renders the WebP files of each species that has an SVG, and lists them. */
export async function renderSpeciesImages(
  catalog: CatalogSource,
): Promise<SpeciesImageFile[]> {
  const outputDirectory = path.join(
    catalog.directory,
    'build',
    'species-images',
  );
  mkdirSync(outputDirectory, { recursive: true });
  const getSvgPath = (speciesId: string) =>
    path.join(catalog.directory, 'species-images', `${speciesId}.svg`);

  const files = catalog.species
    .filter(species => existsSync(getSvgPath(species.id)))
    .flatMap(({ id }) =>
      SPECIES_IMAGE_VARIANTS.map(variant => ({
        speciesId: id,
        variant,
        path: path.join(outputDirectory, `${id}-${variant}.webp`),
      })),
    );
  await Promise.all(
    files.map(file => renderImage(getSvgPath(file.speciesId), file)),
  );
  return files;
}
