import { z } from 'zod';
import { localizedTextSchema } from '../language';
import { catalogIdSchema } from './catalog-id';

export const SPECIES_CATEGORIES = [
  'fish',
  'cephalopod',
  'crustacean',
  'mammal',
  'reptile',
  'coral',
  'other',
] as const;
export type SpeciesCategory = (typeof SPECIES_CATEGORIES)[number];

/** The realms of Marine Ecoregions of the World, and fresh water. */
export const BIOGEOGRAPHIC_REALMS = [
  'arctic',
  'temperateNorthernAtlantic',
  'temperateNorthernPacific',
  'tropicalAtlantic',
  'westernIndoPacific',
  'centralIndoPacific',
  'easternIndoPacific',
  'tropicalEasternPacific',
  'temperateSouthAmerica',
  'temperateSouthernAfrica',
  'temperateAustralasia',
  'southernOcean',
  'freshwater',
] as const;

const SPECIES_HAZARDS = [
  'venomousSpines',
  'venomousBite',
  'sting',
  'bite',
  'sharpSpines',
  'toxic',
  'largeAnimal',
] as const;

export const speciesSchema = z.object({
  id: catalogIdSchema,
  category: z.enum(SPECIES_CATEGORIES),
  names: localizedTextSchema,
  /** Everyday names in any language, used only for search. */
  aliases: z.array(z.string()),
  scientificName: z.string().min(1),
  description: localizedTextSchema,
  biogeographicRealms: z.array(z.enum(BIOGEOGRAPHIC_REALMS)).min(1),
  /** The greatest dimension: disc width for rays, colony size for corals. */
  maxLengthCm: z.number().positive(),
  hazard: z.enum(SPECIES_HAZARDS).nullable(),
  /** API path of the colour image. Appending `?variant=gray` selects the gray one. */
  imagePath: z.string(),
});
export type Species = z.infer<typeof speciesSchema>;

export const SPECIES_IMAGE_VARIANTS = ['color', 'gray'] as const;
export type SpeciesImageVariant = (typeof SPECIES_IMAGE_VARIANTS)[number];

export function getSpeciesImagePath(speciesId: string): string {
  return `/v1/species/${speciesId}/image`;
}
