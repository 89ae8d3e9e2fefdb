import { uniq } from 'es-toolkit';
import { z } from 'zod';
import {
  ACTIVITIES,
  countryCodeSchema,
  depthSchema,
  DIFFICULTIES,
} from '../catalog';
import { latitudeSchema, longitudeSchema } from '../geo';
import {
  createOptionalTextSchema,
  MAX_NOTES_LENGTH,
  spotNameSchema,
} from './text-fields';

/** Only the name is required, so that a spot can be added without map tiles or a position. */
export const mySpotSchema = z
  .object({
    id: z.uuid(),
    name: spotNameSchema,
    lat: latitudeSchema.nullable().default(null),
    lon: longitudeSchema.nullable().default(null),
    countryCode: countryCodeSchema.nullable().default(null),
    difficulty: z.enum(DIFFICULTIES).nullable().default(null),
    maxDepthM: depthSchema.nullable().default(null),
    activities: z.array(z.enum(ACTIVITIES)).overwrite(uniq).default([]),
    notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .refine(spot => spot.lat !== null || spot.lon === null, {
    error: 'required',
    path: ['lat'],
  })
  .refine(spot => spot.lon !== null || spot.lat === null, {
    error: 'required',
    path: ['lon'],
  });
export type MySpot = z.infer<typeof mySpotSchema>;
