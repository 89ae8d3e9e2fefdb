import type { Spot } from '@sumbi/models/catalog';
import {
  diveLogSchema,
  encodeDepthProfile,
  type DepthSample,
  type DiveLog,
} from '@sumbi/models/records';
import { DAY_MS, getDate } from '@sumbi/models/time';
import { meanBy, range, round } from 'es-toolkit';
import { getSampleId } from './sample-id';
import { SAMPLE_MY_SPOTS } from './spots';
import { OVERRIDES_BY_SPOT_ID, SAMPLE_NOTES, SAMPLE_TRIPS } from './trips';

const START_TIMES = ['09:10', '11:25', '14:05'];
const SAMPLE_INTERVAL_MIN = 0.5;
const SAFETY_STOP = { depthM: 5, durationMin: 4 };
const DESCENT_M_PER_MIN = 7;
const FINAL_ASCENT_M_PER_MIN = 5;
const WARMEST_MONTH_INDEX = 8;

export function subtractDays(time: Date, dayCount: number): Date {
  return new Date(time.getTime() - dayCount * DAY_MS);
}

/** Undefined for a spot that is hidden in this database. */
function findSampleSpot(spotId: string, spotsById: ReadonlyMap<string, Spot>) {
  const mySpot = SAMPLE_MY_SPOTS.find(({ id }) => id === spotId);
  if (mySpot) {
    return { ...mySpot, kind: 'mine', speciesIds: [] };
  }
  const spot = spotsById.get(spotId);
  return spot && { ...spot, kind: 'catalog', name: spot.name.en };
}

/** A multilevel dive: a descent, a slow and uneven ascent along the reef, and a safety stop. */
function createDepthSamples(
  targetDepthM: number,
  durationMin: number,
  phase: number,
): DepthSample[] {
  const ascentEndMin = durationMin - SAFETY_STOP.durationMin;
  return range(durationMin / SAMPLE_INTERVAL_MIN + 1).map(index => {
    const timeMin = index * SAMPLE_INTERVAL_MIN;
    const progress = Math.min(1, timeMin / ascentEndMin);
    const slope = (1 + Math.cos(Math.PI * progress ** 1.1)) / 2;
    const terrain =
      0.93 +
      0.05 * Math.sin(timeMin / 2 + phase) +
      0.02 * Math.sin(timeMin * 1.7);
    const reefDepthM =
      SAFETY_STOP.depthM +
      (targetDepthM - SAFETY_STOP.depthM) * slope * terrain;
    const depthM = Math.min(
      reefDepthM,
      timeMin * DESCENT_M_PER_MIN,
      (durationMin - timeMin) * FINAL_ASCENT_M_PER_MIN,
    );
    return { timeS: timeMin * 60, depthM: round(depthM, 1) };
  });
}

function getWaterTempC([minC, maxC]: [number, number], time: Date): number {
  const angle = ((time.getUTCMonth() - WARMEST_MONTH_INDEX) * Math.PI) / 6;
  return Math.round(minC + ((maxC - minC) * (1 + Math.cos(angle))) / 2);
}

function getExposureEquipment(waterTempC: number) {
  if (waterTempC < 19) {
    return { suit: 'Drysuit', weightsKg: 9 };
  }
  return waterTempC < 27
    ? { suit: '5 mm wetsuit', weightsKg: 5 }
    : { suit: '3 mm wetsuit', weightsKg: 3 };
}

/** Returns the logs from oldest to newest. The dive's index varies each value, so every run gives the same dives. */
export function createSampleLogs(
  spotsById: ReadonlyMap<string, Spot>,
  now: Date,
): DiveLog[] {
  const plannedDives = SAMPLE_TRIPS.flatMap(trip =>
    trip.spotIdsByDay.flatMap((spotIds, dayIndex) =>
      spotIds.map((spotId, indexInDay) => ({
        trip,
        spotId,
        indexInDay,
        time: subtractDays(now, trip.daysAgo - dayIndex),
      })),
    ),
  );

  return plannedDives.flatMap(({ trip, spotId, indexInDay, time }, index) => {
    const spot = findSampleSpot(spotId, spotsById);
    if (!spot) {
      return [];
    }
    const targetDepthM =
      Math.min(trip.depthLimitM, spot.maxDepthM ?? Infinity) *
      (1 - 0.18 * indexInDay);
    const durationMin = Math.round(60 - 0.8 * targetDepthM) + (index % 5);
    const samples = createDepthSamples(targetDepthM, durationMin, index);
    const waterTempC = getWaterTempC(trip.waterTempRangeC, time);
    const firstSpeciesIndex = index % 3;
    return diveLogSchema.parse({
      id: getSampleId(index + 1),
      spotId,
      spotKind: spot.kind,
      spotName: spot.name,
      countryCode: spot.countryCode,
      dateTime: `${getDate(time.toISOString())}T${START_TIMES[indexInDay]}`,
      activity: 'scuba',
      maxDepthM: Math.max(...samples.map(sample => sample.depthM)),
      avgDepthM: round(
        meanBy(samples, sample => sample.depthM),
        1,
      ),
      durationMin,
      waterTempC,
      visibilityM: trip.visibilityM + [0, -5, 5, -2][index % 4]!,
      ...getExposureEquipment(waterTempC),
      tankL: trip.tankL,
      startPressureBar: 200,
      endPressureBar: 50 + (index % 3) * 5,
      oxygenPercent: trip.oxygenPercent,
      gear: trip.hasDepthProfiles ? 'Dive computer, light, SMB' : null,
      buddy: trip.buddy,
      notes: SAMPLE_NOTES[index % SAMPLE_NOTES.length],
      speciesIds: spot.speciesIds.slice(
        firstSpeciesIndex,
        firstSpeciesIndex + 3,
      ),
      depthProfile: trip.hasDepthProfiles ? encodeDepthProfile(samples) : null,
      createdAt: time.toISOString(),
      updatedAt: time.toISOString(),
      ...OVERRIDES_BY_SPOT_ID[spotId],
    });
  });
}
