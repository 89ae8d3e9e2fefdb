import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { mediaItemSchema } from '@sumbi/models/records';
import { range } from 'es-toolkit';
import type { Pool } from 'pg';
import sharp from 'sharp';
import type { MediaStore } from '../server/src/media/media-store';
import { saveUpload } from '../server/src/media/upload';
import { findRecord, writeRecords } from '../server/src/records/queries';
import { getSampleId } from './sample-data';
import { createTestAccount, TEST_LOGINS } from './test-logins';

const SPECIES_IMAGE_DIRECTORY = path.join(
  __dirname,
  '../catalog/species-images',
);
const DIVE_NUMBERS = [48, 44];
/** The surface and depth colours of each of a dive's photos. */
const WATER_COLORS = [
  ['#5CCBF2', '#07507F'],
  ['#62DBD3', '#0A5A70'],
  ['#3E9FE6', '#0A2F63'],
];
const FIRST_ID_NUMBER = 9000;

/** Draws a species in open water, above a reef. */
function drawScene(speciesImage: Buffer, sceneIndex: number): string {
  const [surfaceColor, depthColor] = WATER_COLORS[sceneIndex]!;
  const sunX = 30 + sceneIndex * 45;
  const rays = range(-20, 200, 38).map(
    x => `<path d="M${sunX} -40L${x} 120h16z"/>`,
  );
  const bubbles = range(8).map(
    index =>
      `<circle cx="${146 + 4 * Math.sin(index * 2)}" cy="${
        70 - index * 9
      }" r="${0.6 + index * 0.2}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="960" viewBox="0 0 160 120">
    <linearGradient id="water" x2="0" y2="1">
      <stop stop-color="${surfaceColor}"/><stop offset="1" stop-color="${depthColor}"/>
    </linearGradient>
    <rect width="160" height="120" fill="url(#water)"/>
    <g fill="#FFF" opacity=".08">${rays.join('')}</g>
    <g fill="#FFF" opacity=".35">${bubbles.join('')}</g>
    <path d="M0 92q12-16 24-2q10-8 20 4q30 12 62 4q12-16 26-6q14-18 28-8v36H0z" fill="#04263D" opacity=".3"/>
    <path d="M0 104q16-12 30 2q14-6 26 6q34 6 64-2q18-16 40-6v16H0z" fill="#04263D" opacity=".6"/>
    <image x="26" y="22" width="108" height="74" href="data:image/svg+xml;base64,${speciesImage.toString(
      'base64',
    )}"/>
  </svg>`;
}

/** Renders a JPEG scene of a catalogue species. `sceneIndex`, from 0 to 2, selects the water. */
export async function renderSamplePhoto(
  speciesId: string,
  sceneIndex: number,
): Promise<Buffer> {
  const speciesImage = await readFile(
    path.join(SPECIES_IMAGE_DIRECTORY, `${speciesId}.svg`),
  );
  const scene = drawScene(speciesImage, sceneIndex);
  return sharp(Buffer.from(scene)).jpeg().toBuffer();
}

/** Adds photos of their species to two sample dives. A later run adds nothing and undoes no deletion. */
export async function createSamplePhotos(dependencies: {
  pool: Pool;
  mediaStore: MediaStore;
}): Promise<void> {
  const { pool } = dependencies;
  const { id: ownerId } = await createTestAccount(pool, TEST_LOGINS.sample);
  const scope = { database: pool, ownerId };

  for (const diveNumber of DIVE_NUMBERS) {
    const logId = getSampleId(diveNumber);
    const log = await findRecord(scope, 'diveLog', logId);
    const speciesIds = log?.speciesIds.slice(0, WATER_COLORS.length) ?? [];
    for (const [index, speciesId] of speciesIds.entries()) {
      const id = getSampleId(FIRST_ID_NUMBER + diveNumber * 10 + index);
      if ((await findRecord(scope, 'mediaItem', id)) === undefined) {
        const item = mediaItemSchema.parse({
          id,
          logId,
          kind: 'photo',
          createdAt: new Date().toISOString(),
        });
        const content = await renderSamplePhoto(speciesId, index);
        await writeRecords(scope, 'mediaItem', [item]);
        await saveUpload(dependencies, { ownerId, item, content });
      }
    }
  }
}
