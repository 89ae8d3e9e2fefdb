import { sumBy } from 'es-toolkit';
import type { DiveLog } from '../records';
import { getYear, getYearMonth } from '../time';
import { getBuddyKey, listBuddyNames } from './buddies';
import type { NumberedDive } from './numbering';

export const DIVE_GROUPINGS = ['year', 'country', 'spot', 'buddy'] as const;
export type DiveGrouping = (typeof DIVE_GROUPINGS)[number];

export interface DiveGroup {
  /** The year, country code, spot id or buddy name. Null for the dives without a country or buddy. */
  value: string | null;
  /** From oldest to newest, and never empty. */
  dives: NumberedDive[];
}

function listGroupValues(
  log: DiveLog,
  grouping: DiveGrouping,
): DiveGroup['value'][] {
  switch (grouping) {
    case 'year':
      return [getYear(log.dateTime)];
    case 'country':
      return [log.countryCode];
    case 'spot':
      return [log.spotId];
    case 'buddy': {
      const names = listBuddyNames(log.buddy);
      return names.length > 0 ? names : [null];
    }
  }
}

function compareByRecency(first: DiveGroup, second: DiveGroup): number {
  return second.dives.at(-1)!.diveNumber - first.dives.at(-1)!.diveNumber;
}

function compareBySize(first: DiveGroup, second: DiveGroup): number {
  return (
    Number(first.value === null) - Number(second.value === null) ||
    second.dives.length - first.dives.length ||
    compareByRecency(first, second)
  );
}

/**
 * Lists years from newest to oldest, and other groups from largest to smallest with the
 * null group last. A dive with several buddies is in the group of each.
 */
export function groupDives(
  dives: readonly NumberedDive[],
  grouping: DiveGrouping,
): DiveGroup[] {
  const groupsByKey = new Map<string | null, DiveGroup>();
  for (const dive of dives) {
    for (const value of listGroupValues(dive.log, grouping)) {
      const key = grouping === 'buddy' && value ? getBuddyKey(value) : value;
      const group = groupsByKey.get(key) ?? { value, dives: [] };
      group.dives.push(dive);
      groupsByKey.set(key, group);
    }
  }
  return [...groupsByKey.values()].sort(
    grouping === 'year' ? compareByRecency : compareBySize,
  );
}

export interface MonthHeading {
  /** Such as "2026-03". */
  yearMonth: string;
  diveCount: number;
}

/** Lists `dives` from newest to oldest, with a heading before each month. */
export function listMonthSections(
  dives: readonly NumberedDive[],
): (MonthHeading | NumberedDive)[] {
  const items: (MonthHeading | NumberedDive)[] = [];
  let heading: MonthHeading | undefined;
  for (const dive of [...dives].reverse()) {
    const yearMonth = getYearMonth(dive.log.dateTime);
    if (heading?.yearMonth !== yearMonth) {
      heading = { yearMonth, diveCount: 0 };
      items.push(heading);
    }
    heading.diveCount++;
    items.push(dive);
  }
  return items;
}

export function computeDiveTotals(dives: readonly NumberedDive[]) {
  return {
    diveCount: dives.length,
    bottomTimeMin: sumBy(dives, ({ log }) => log.durationMin),
    maxDepthM: dives.reduce((max, { log }) => Math.max(max, log.maxDepthM), 0),
  };
}
