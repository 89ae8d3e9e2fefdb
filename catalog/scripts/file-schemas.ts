import {
  achievementSchema,
  BIOGEOGRAPHIC_REALMS,
  countryCodeSchema,
  monthSchema,
  speciesSchema,
  spotSchema,
} from '@sumbi/models/catalog';
import { timeZoneSchema } from '@sumbi/models/geo';
import { localizedTextSchema } from '@sumbi/models/language';
import { z } from 'zod';

const completeTextSchema = localizedTextSchema.required().strict();

const spotEntrySchema = spotSchema
  .omit({
    countryCode: true,
    regionId: true,
    regionName: true,
    timeZone: true,
    bestMonthsNorth: true,
  })
  .extend({
    name: completeTextSchema,
    description: completeTextSchema,
    positionSource: z
      .string()
      .regex(/^[^:]+:.+$/, 'Expected "<source>:<source_id>" or null')
      .nullable(),
    /** True local months. */
    bestMonths: z.array(monthSchema).min(1),
  })
  .strict();
export type SpotEntry = z.infer<typeof spotEntrySchema>;

export const regionFileSchema = z.strictObject({
  countryCode: countryCodeSchema,
  name: completeTextSchema,
  timeZone: timeZoneSchema,
  biogeographicRealm: z.enum(BIOGEOGRAPHIC_REALMS),
  spots: z.array(spotEntrySchema).min(1),
});
export type RegionFile = z.infer<typeof regionFileSchema>;

const speciesEntrySchema = speciesSchema
  .omit({ imagePath: true })
  .extend({
    names: localizedTextSchema.strict(),
    aliases: z.array(z.string()).default([]),
    description: completeTextSchema,
  })
  .strict();
export type SpeciesEntry = z.infer<typeof speciesEntrySchema>;

export const speciesFileSchema = z.array(speciesEntrySchema);

export const achievementsFileSchema = z.array(
  achievementSchema.extend({ title: completeTextSchema }).strict(),
);
