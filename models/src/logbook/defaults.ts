import { isEqual, pick, uniqBy } from 'es-toolkit';
import type { Activity } from '../catalog';
import type { Language } from '../language';
import { getWallClockDateTime, type DiveLog } from '../records';
import { addMinutes, getDate, MINUTE_MS } from '../time';
import {
  createLogDraft,
  isSavedLog,
  type LogDraft,
  type LogFormSource,
  type LogFormValues,
} from './form';
import type { NumberedDive } from './numbering';
import { createLogSpot, type DiveSpot } from './spots';
import { getDeviceDateTime, getEndDateTime } from './timing';

/** The assumed time from the start of a dive to the creation of its log. */
const DEFAULT_ELAPSED_MIN = 60;
const DEFAULT_SURFACE_INTERVAL_MIN = 60;
/** Logs that are entered within this time of each other form a series. */
const SERIES_TIMEOUT_MS = 15 * MINUTE_MS;
/** A recently saved dive that is older than this more likely comes from an import. */
const MAX_SERIES_AGE_MIN = 7 * 24 * 60;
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

/**
 * Returns the time at the spot one hour ago, but not before the latest dive ended. While the
 * user enters a series of past dives, returns one surface interval after the latest of them.
 */
export function getDefaultDateTime(
  spotId: string | undefined,
  context: DefaultsContext,
): string {
  const currentDateTime = getCurrentDateTime(spotId, context);
  const typicalStart = addMinutes(currentDateTime, -DEFAULT_ELAPSED_MIN);
  const latestLog = context.dives.at(-1)?.log;
  if (!latestLog) {
    return typicalStart;
  }
  const latestEnd = getEndDateTime(latestLog);
  if (latestEnd > typicalStart) {
    return latestEnd < currentDateTime ? latestEnd : currentDateTime;
  }
  const seriesStart = addMinutes(latestEnd, DEFAULT_SURFACE_INTERVAL_MIN);
  const isSeries =
    context.now.getTime() - Date.parse(latestLog.createdAt) <
      SERIES_TIMEOUT_MS &&
    latestEnd > addMinutes(currentDateTime, -MAX_SERIES_AGE_MIN);
  return isSeries && seriesStart < typicalStart ? seriesStart : typicalStart;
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

function getLatestEquipment(
  dives: readonly NumberedDive[],
  activity: Activity,
): Partial<DiveLog> {
  const dive = dives.filter(({ log }) => log.activity === activity).at(-1);
  return dive ? pick(dive.log, EQUIPMENT_FIELDS) : {};
}

/**
 * Returns the initial values of a new log. Equipment comes from the latest dive of the same
 * activity. The spot and buddy come from the latest dive if the new one is on the same day.
 */
export function createLogDefaults(
  { id, spot, language }: { id: string; spot?: DiveSpot; language: Language },
  context: DefaultsContext,
): LogFormSource {
  const latestLog = context.dives.at(-1)?.log;
  const activity = getDefaultActivity(latestLog, spot?.activities);
  const isSameDay =
    latestLog &&
    getDate(latestLog.dateTime) ===
      getDate(getDefaultDateTime(latestLog.spotId, context));

  const defaults = {
    ...getLatestEquipment(context.dives, activity),
    ...(isSameDay && pick(latestLog, SAME_DAY_FIELDS)),
    ...(spot && createLogSpot(spot, language)),
  };
  const dateTime = getDefaultDateTime(defaults.spotId, context);
  return { ...defaults, id, activity, dateTime };
}

/** Returns the values that change with the activity. A new log's equipment follows it unless the user edited that. */
export function getActivityChanges(
  { source, units, values }: LogDraft,
  activity: Activity,
  dives: readonly NumberedDive[],
): Partial<LogFormValues> {
  function formatEquipment(equipmentActivity: Activity) {
    const equipmentSource = {
      ...pick(source, ['id', 'dateTime', 'activity']),
      ...getLatestEquipment(dives, equipmentActivity),
    };
    return pick(
      createLogDraft(equipmentSource, units).values,
      EQUIPMENT_FIELDS,
    );
  }

  const hasDefaultEquipment =
    !isSavedLog(source) &&
    isEqual(pick(values, EQUIPMENT_FIELDS), formatEquipment(values.activity));
  return hasDefaultEquipment
    ? { activity, ...formatEquipment(activity) }
    : { activity };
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
