import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../geo';
import { localizedTextSchema } from '../language';
import { catalogIdSchema } from './catalog-id';

export const DIFFICULTIES = ['beginner', 'intermediate', 'advanced'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const ACTIVITIES = ['scuba', 'skin', 'snorkel'] as const;
export type Activity = (typeof ACTIVITIES)[number];

export const SITE_TYPES = [
  'reef',
  'rockyReef',
  'wall',
  'wreck',
  'cave',
  'pinnacle',
  'drift',
  'channel',
  'muck',
  'kelp',
  'lagoon',
  'sand',
  'seagrass',
  'pier',
  'artificialReef',
  'blueHole',
  'openWater',
  'lake',
  'cenote',
  'spring',
  'river',
  'quarry',
  'fissure',
] as const;
export type SiteType = (typeof SITE_TYPES)[number];

export const ENTRY_TYPES = ['shore', 'boat', 'liveaboard'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const WATER_TYPES = ['sea', 'inland'] as const;
export type WaterType = (typeof WATER_TYPES)[number];

export const SPOT_HAZARDS = [
  'current',
  'strongCurrent',
  'downCurrent',
  'surge',
  'overhead',
  'depth',
  'boatTraffic',
  'coldWater',
  'lowVisibility',
  'entanglement',
  'difficultEntry',
  'marineLife',
  'altitude',
  'remote',
] as const;
export type SpotHazard = (typeof SPOT_HAZARDS)[number];

/** ISO 3166-1 alpha-2, including territories. */
export const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/);

/** 1 is January. */
export const monthSchema = z.int().min(1).max(12);

export const MAX_DEPTH_M = 330;
export const depthSchema = z.number().min(0).max(MAX_DEPTH_M);

export const spotSchema = z.object({
  id: catalogIdSchema,
  name: localizedTextSchema,
  aliases: z.array(z.string()),
  countryCode: countryCodeSchema,
  regionId: catalogIdSchema,
  regionName: localizedTextSchema,
  /** IANA time zone name. */
  timeZone: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** The record that confirms the position, as `<source>:<id>`. Null means approximate. */
  positionSource: z.string().nullable(),
  difficulty: z.enum(DIFFICULTIES),
  minDepthM: depthSchema,
  maxDepthM: depthSchema,
  activities: z.array(z.enum(ACTIVITIES)).min(1),
  siteTypes: z.array(z.enum(SITE_TYPES)).min(1),
  entryTypes: z.array(z.enum(ENTRY_TYPES)).min(1),
  waterType: z.enum(WATER_TYPES),
  hazards: z.array(z.enum(SPOT_HAZARDS)),
  /** Shifted by six for southern spots: read it through `getBestMonths`. */
  bestMonthsNorth: z.array(monthSchema).min(1),
  /** True local months. */
  closedMonths: z.array(monthSchema),
  /** Signature species first. */
  speciesIds: z.array(catalogIdSchema),
  description: localizedTextSchema,
});
export type Spot = z.infer<typeof spotSchema>;
