import { pick, uniqBy } from 'es-toolkit';
import type { Activity } from '../catalog';
import type { Language } from '../language';
import { getWallClockDateTime, type DiveLog } from '../records';
import type { LogFormSource } from './form';
import type { NumberedDive } from './numbering';
import { createLogSpot, type DiveSpot } from './spots';
import {
  addMinutes,
  getDate,
  getDeviceDateTime,
  getEndDateTime,
} from './timing';

/** A diver who logs straight after surfacing started about this long ago. */
const DEFAULT_ELAPSED_MIN = 60;
const SUGGESTION_DIVE_COUNT = 100;
const SUGGESTION_COUNT = 5;

const EQUIPMENT_FIELDS = [
  'suit',
  'weightsKg',
  'gear',
  'tankL',
  'oxygenPercent',
] as const;

const SAME_DAY_FIELDS = [
  'spotId',
  'spotKind',
  'spotName',
  'countryCode',
  'buddy',
  'waterTempC',
  'visibilityM',
] as const;

interface DefaultsContext {
  /** From oldest to newest. */
  dives: readonly NumberedDive[];
  spotsById: ReadonlyMap<string, { timeZone: string }>;
  now: Date;
}

/** Uses the device's time zone unless `spotId` is a catalogue spot. */
function getCurrentDateTime(
  spotId: string | undefined,
  { spotsById, now }: DefaultsContext,
): string {
  const timeZone = spotId && spotsById.get(spotId)?.timeZone;
  return timeZone
    ? getWallClockDateTime(now, timeZone)
    : getDeviceDateTime(now);
}

/** Returns the time at the spot one hour ago, moved towards the present so that it follows the latest dive. */
export function getDefaultDateTime(
  spotId: string | undefined,
  context: DefaultsContext,
): string {
  const currentDateTime = getCurrentDateTime(spotId, context);
  const typicalStart = addMinutes(currentDateTime, -DEFAULT_ELAPSED_MIN);
  const latestLog = context.dives.at(-1)?.log;
  const latestEnd = latestLog && getEndDateTime(latestLog);
  if (!latestEnd || latestEnd <= typicalStart) {
    return typicalStart;
  }
  return latestEnd < currentDateTime ? latestEnd : currentDateTime;
}

function getDefaultActivity(
  latestLog: DiveLog | undefined,
  spotActivities: Activity[] = [],
): Activity {
  const activity = latestLog?.activity ?? 'scuba';
  return spotActivities.includes(activity)
    ? activity
    : spotActivities[0] ?? activity;
}

/**
 * Returns the initial values of a new log. Equipment comes from the latest dive of the same
 * activity. The spot, buddy and conditions come from the latest dive if that was today.
 */
export function createLogDefaults(
  { id, spot, language }: { id: string; spot?: DiveSpot; language: Language },
  context: DefaultsContext,
): LogFormSource {
  const latestLog = context.dives.at(-1)?.log;
  const activity = getDefaultActivity(latestLog, spot?.activities);
  const equipmentLog = context.dives
    .filter(({ log }) => log.activity === activity)
    .at(-1)?.log;
  const isSameDay =
    latestLog &&
    getDate(latestLog.dateTime) ===
      getDate(getCurrentDateTime(latestLog.spotId, context));

  const defaults = {
    ...(equipmentLog && pick(equipmentLog, EQUIPMENT_FIELDS)),
    ...(isSameDay && pick(latestLog, SAME_DAY_FIELDS)),
    ...(spot && createLogSpot(spot, language)),
  };
  const dateTime = getDefaultDateTime(defaults.spotId, context);
  return { ...defaults, id, activity, dateTime };
}

/** Returns a few distinct texts of the latest dives, such as buddy names, most recent first. */
export function listRecentTexts(
  dives: readonly NumberedDive[],
  listTexts: (log: DiveLog) => string[],
): string[] {
  const texts = dives
    .slice(-SUGGESTION_DIVE_COUNT)
    .reverse()
    .flatMap(({ log }) => listTexts(log));
  return uniqBy(texts, text => text.toLowerCase()).slice(0, SUGGESTION_COUNT);
}
