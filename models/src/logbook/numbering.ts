import type { DiveLog } from '../records';

export interface NumberedDive {
  log: DiveLog;
  diveNumber: number;
}

/** Orders logs from oldest to newest. Equal times order by `createdAt`, then by `id`. */
function compareDiveLogs(first: DiveLog, second: DiveLog): number {
  if (first.dateTime !== second.dateTime) {
    return first.dateTime < second.dateTime ? -1 : 1;
  }
  if (first.createdAt !== second.createdAt) {
    return first.createdAt < second.createdAt ? -1 : 1;
  }
  if (first.id !== second.id) {
    return first.id < second.id ? -1 : 1;
  }
  return 0;
}

/** Returns the dives from oldest to newest. The first has the number `priorDiveCount + 1`. */
export function numberDives(
  logs: Iterable<DiveLog>,
  priorDiveCount: number,
): NumberedDive[] {
  return [...logs]
    .sort(compareDiveLogs)
    .map((log, index) => ({ log, diveNumber: priorDiveCount + index + 1 }));
}
