import { countBy } from 'es-toolkit';
import {
  SCORE_BANDS,
  type ConditionsView,
  type ScoreStatus,
} from '../conditions';

const STATUS_ORDER: ScoreStatus[] = [
  ...SCORE_BANDS,
  'danger',
  'stale',
  'unscored',
];

/** The part of the interval from 0 to 1 that the spots with `status` occupy. */
export interface StatusShare {
  status: ScoreStatus;
  start: number;
  end: number;
}

/** Summarises the scores of a group of spots, best first. */
export function listStatusShares(
  spots: readonly { id: string }[],
  conditionsBySpotId: ReadonlyMap<string, ConditionsView>,
): StatusShare[] {
  const counts = countBy(
    spots,
    ({ id }) => conditionsBySpotId.get(id)?.status ?? 'unscored',
  );
  const shares: StatusShare[] = [];
  for (const status of STATUS_ORDER) {
    if (status in counts) {
      const start = shares.at(-1)?.end ?? 0;
      shares.push({
        status,
        start,
        end: start + counts[status] / spots.length,
      });
    }
  }
  return shares;
}
