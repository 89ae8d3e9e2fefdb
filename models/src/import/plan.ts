import { groupBy, range, sortBy } from 'es-toolkit';
import {
  isFutureDateTime,
  MAX_RECORD_COUNT,
  type DiveLog,
  type MySpot,
} from '../records';
import { convertToUtcDate, MINUTE_MS } from '../time';
import type {
  DiveFields,
  EntryError,
  ImportedDive,
  ParsedLogbook,
} from './entry';
import { ImportFileError } from './file-error';
import { createSiteMatcher, type SiteContext } from './site-matcher';
import { mapItemsInBatches, type Task } from './task';

// Programs round the values of one dive differently, and disagree on when it ends.
const START_TOLERANCE_MIN = 2;
const DEPTH_TOLERANCE_M = 0.5;
const DURATION_TOLERANCE_MIN = 2;

export interface ImportContext extends SiteContext {
  savedLogs: readonly DiveLog[];
}

export interface PlannedDive {
  row: number;
  log: DiveLog;
}

export interface ImportPlan {
  newDives: PlannedDive[];
  newSpots: MySpot[];
  /** `log` is the saved log that the row repeats. */
  duplicates: PlannedDive[];
  /** Skipped rows come first, because one unreadable column gives an error in every row. */
  errors: EntryError[];
}

function getStartMinute({ dateTime }: DiveFields): number {
  return convertToUtcDate(dateTime).getTime() / MINUTE_MS;
}

function createDuplicateFinder(savedLogs: readonly DiveLog[]) {
  const logsByStartMinute = groupBy(savedLogs, getStartMinute);

  return function findDuplicate(dive: DiveFields): DiveLog | undefined {
    const minute = getStartMinute(dive);
    return range(minute - START_TOLERANCE_MIN, minute + START_TOLERANCE_MIN + 1)
      .flatMap(startMinute => logsByStartMinute[startMinute] ?? [])
      .find(
        log =>
          Math.abs(log.maxDepthM - dive.maxDepthM) <= DEPTH_TOLERANCE_M &&
          Math.abs(log.durationMin - dive.durationMin) <=
            DURATION_TOLERANCE_MIN,
      );
  };
}

/**
 * Logs with equal start times are numbered by `createdAt`. One millisecond a row
 * keeps the order of a file that has dates without times.
 */
function createTimestampSource(dives: ImportedDive[], now: Date) {
  const isNewestFirst =
    dives.length > 0 &&
    dives[0]!.fields.dateTime > dives.at(-1)!.fields.dateTime;
  return (row: number) =>
    new Date(now.getTime() + (isNewestFirst ? -row : row)).toISOString();
}

/** Decides what importing `logbook` would save. Throws an `ImportFileError` if the account cannot hold it. */
export function* planImport(
  logbook: ParsedLogbook,
  context: ImportContext,
): Task<ImportPlan> {
  const { savedLogs, mySpots, catalogSpots, now } = context;
  const findDuplicate = createDuplicateFinder(savedLogs);
  const getTimestamp = createTimestampSource(logbook.dives, now);
  const matcher = createSiteMatcher(context);
  const timeZonesBySpotId = new Map(
    catalogSpots.map(spot => [spot.id, spot.timeZone]),
  );
  const newDives: PlannedDive[] = [];
  const duplicates: PlannedDive[] = [];
  const errors = [...logbook.errors];

  yield* mapItemsInBatches(logbook.dives, dive => {
    const { row, fields, identity } = dive;
    const savedLog = findDuplicate(fields);
    if (savedLog) {
      duplicates.push({ row, log: savedLog });
      return;
    }
    const spot = matcher.matchSite(dive);
    const timeZone = timeZonesBySpotId.get(spot.spotId);
    if (isFutureDateTime(fields.dateTime, timeZone, now)) {
      errors.push({
        row,
        code: 'futureDate',
        field: 'dateTime',
        value: fields.dateTime.replace('T', ' '),
        isDiveSkipped: true,
      });
      return;
    }
    const createdAt = identity?.createdAt ?? getTimestamp(row);
    const updatedAt = identity?.updatedAt ?? createdAt;
    const id = context.createUuid();
    newDives.push({
      row,
      log: { id, createdAt, updatedAt, ...spot, ...fields },
    });
  });

  const usedSpotIds = new Set(newDives.map(({ log }) => log.spotId));
  const newSpots = matcher.newSpots.filter(spot => usedSpotIds.has(spot.id));
  const recordCount = Math.max(
    savedLogs.length + newDives.length,
    mySpots.length + newSpots.length,
  );
  if (recordCount > MAX_RECORD_COUNT) {
    throw new ImportFileError(
      'tooManyDives',
      `The account would have ${recordCount} logs or My Spots; the limit is ${MAX_RECORD_COUNT}.`,
    );
  }
  const newRows = new Set(newDives.map(dive => dive.row));
  // An omitted value matters only if its dive is imported.
  const relevantErrors = errors.filter(
    error => error.isDiveSkipped || newRows.has(error.row),
  );
  return {
    newDives,
    newSpots,
    duplicates,
    errors: sortBy(relevantErrors, [error => !error.isDiveSkipped, 'row']),
  };
}
