import { numberDives, type NumberedDive } from '@sumbi/models/logbook';
import type { RecordMap } from '../services/sync';
import type { RecordsState } from './records-store';

const resultsByLogs = new WeakMap<
  RecordMap<'diveLog'>,
  { priorDiveCount: number; dives: readonly NumberedDive[] }
>();

/** Returns the dives from oldest to newest. Every caller gets the same array until a log or `priorDiveCount` changes. */
export function selectNumberedDives({
  records,
  profile,
}: RecordsState): readonly NumberedDive[] {
  const priorDiveCount = profile?.priorDiveCount ?? 0;
  const result = resultsByLogs.get(records.diveLog);
  if (result?.priorDiveCount === priorDiveCount) {
    return result.dives;
  }
  const dives = numberDives(records.diveLog.values(), priorDiveCount);
  resultsByLogs.set(records.diveLog, { priorDiveCount, dives });
  return dives;
}
