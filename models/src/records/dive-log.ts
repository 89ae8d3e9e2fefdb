import { uniq } from 'es-toolkit';
import { z } from 'zod';
import {
  ACTIVITIES,
  catalogIdSchema,
  countryCodeSchema,
  MAX_DEPTH_M,
} from '../catalog';
import { depthProfileSchema } from './depth-profile';
import { diveDateTimeSchema, isFutureDateTime } from './dive-time';
import {
  createOptionalTextSchema,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  spotNameSchema,
} from './text-fields';

export const MAX_GEAR_LENGTH = 1000;
const MAX_LOG_SPECIES_COUNT = 500;

/** The inclusive range of each numeric field. */
export const DIVE_LOG_RANGES = {
  maxDepthM: { min: 0, max: MAX_DEPTH_M },
  avgDepthM: { min: 0, max: MAX_DEPTH_M },
  durationMin: { min: 1, max: 600 },
  waterTempC: { min: -2, max: 40 },
  visibilityM: { min: 0, max: 60 },
  tankL: { min: 0.1, max: 100 },
  weightsKg: { min: 0, max: 50 },
  startPressureBar: { min: 0, max: 400 },
  endPressureBar: { min: 0, max: 400 },
  oxygenPercent: { min: 1, max: 100 },
} as const;
export type DiveLogNumberField = keyof typeof DIVE_LOG_RANGES;

function createNumberSchema(field: DiveLogNumberField) {
  const { min, max } = DIVE_LOG_RANGES[field];
  return z.number().min(min).max(max);
}

function createOptionalNumberSchema(field: DiveLogNumberField) {
  return createNumberSchema(field).nullable().default(null);
}

/**
 * Creates the options of a refinement that reports `code` on `field`. It runs whenever
 * the fields that it reads are valid, so that a form shows all of its errors at once.
 */
function createRuleOptions(code: string, field: string, otherField: string) {
  return {
    error: code,
    path: [field],
    when: ({ issues }: z.core.ParsePayload) =>
      issues.every(
        ({ path = [] }) =>
          path.length > 0 && path[0] !== field && path[0] !== otherField,
      ),
  };
}

function isAtMost(value: number | null, limit: number | null): boolean {
  return value === null || limit === null || value <= limit;
}

/** Every rule of a log that does not depend on the current time. */
export const diveLogSchema = z
  .object({
    id: z.uuid(),
    /** The id of a catalogue spot, or the UUID of a My Spot. */
    spotId: z
      .string()
      .min(1)
      .pipe(z.union([catalogIdSchema, z.uuid()])),
    spotKind: z.enum(['catalog', 'mine']),
    /** Copied from the spot, like `countryCode`, so that the log survives the spot's deletion. */
    spotName: spotNameSchema,
    countryCode: countryCodeSchema.nullable().default(null),
    dateTime: diveDateTimeSchema,
    activity: z.enum(ACTIVITIES),
    maxDepthM: createNumberSchema('maxDepthM'),
    avgDepthM: createOptionalNumberSchema('avgDepthM'),
    durationMin: createNumberSchema('durationMin').int(),
    waterTempC: createOptionalNumberSchema('waterTempC'),
    visibilityM: createOptionalNumberSchema('visibilityM'),
    suit: createOptionalTextSchema(MAX_NAME_LENGTH),
    tankL: createOptionalNumberSchema('tankL'),
    weightsKg: createOptionalNumberSchema('weightsKg'),
    startPressureBar: createOptionalNumberSchema('startPressureBar'),
    endPressureBar: createOptionalNumberSchema('endPressureBar'),
    oxygenPercent: createOptionalNumberSchema('oxygenPercent'),
    gear: createOptionalTextSchema(MAX_GEAR_LENGTH),
    buddy: createOptionalTextSchema(MAX_NAME_LENGTH),
    notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
    speciesIds: z
      .array(catalogIdSchema)
      .max(MAX_LOG_SPECIES_COUNT)
      .overwrite(uniq)
      .default([]),
    depthProfile: depthProfileSchema.nullable().default(null),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .refine(
    log => isAtMost(log.avgDepthM, log.maxDepthM),
    createRuleOptions('exceedsMaxDepth', 'avgDepthM', 'maxDepthM'),
  )
  .refine(
    log => isAtMost(log.endPressureBar, log.startPressureBar),
    createRuleOptions(
      'exceedsStartPressure',
      'endPressureBar',
      'startPressureBar',
    ),
  );
export type DiveLog = z.infer<typeof diveLogSchema>;

/**
 * Creates the schema of a log that is saved at `now`, which also rejects a future
 * `dateTime`. `spotsById` holds the catalogue's spots.
 */
export function createDiveLogSchema(
  now: Date,
  spotsById: ReadonlyMap<string, { timeZone: string }>,
) {
  return diveLogSchema.refine(
    log =>
      !isFutureDateTime(log.dateTime, spotsById.get(log.spotId)?.timeZone, now),
    createRuleOptions('futureDate', 'dateTime', 'spotId'),
  );
}
