import { catalogIdSchema, SPECIES_IMAGE_VARIANTS } from '@sumbi/models/catalog';
import { Router } from 'express';
import type { Pool } from 'pg';
import { z } from 'zod';
import { ApiError, parseInput } from '../http/api-error';
import { sendPreparedJson } from '../http/prepared-json';
import type { CatalogCache } from './catalog-cache';
import { findSpeciesImage } from './queries';

const imageRequestSchema = z.object({
  speciesId: catalogIdSchema,
  variant: z.enum(SPECIES_IMAGE_VARIANTS).default('color'),
});

export function createCatalogRouter({
  pool,
  catalogCache,
}: {
  pool: Pool;
  catalogCache: CatalogCache;
}): Router {
  const router = Router();

  for (const listName of ['spots', 'species', 'achievements'] as const) {
    router.get(`/v1/${listName}`, async (request, response) => {
      const { responses } = await catalogCache.getCatalog();
      sendPreparedJson(request, response, responses[listName]);
    });
  }

  router.get('/v1/spots/:spotId', async (request, response) => {
    response.json(await catalogCache.getSpot(request.params.spotId));
  });

  router.get('/v1/species/:speciesId/image', async (request, response) => {
    const { speciesId, variant } = parseInput(imageRequestSchema, {
      ...request.query,
      ...request.params,
    });
    const image = await findSpeciesImage(pool, speciesId, variant);
    if (!image) {
      throw new ApiError(
        'notFound',
        `Species "${speciesId}" has no ${variant} image.`,
      );
    }
    response
      .type('webp')
      .set('Cache-Control', 'public, max-age=86400')
      .send(image);
  });

  return router;
}
