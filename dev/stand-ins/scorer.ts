import type { ScoreReason } from '@sumbi/models/conditions';
import type { Scorer, ScoringInput } from '../../server/src/scoring/scorer';

const PENALTY = 8;

function findExtraFactor(input: ScoringInput): ScoreReason | undefined {
  if ((input.rainLast72HoursMm ?? 0) >= 15) {
    return 'rain';
  }
  if ((input.swellPeriodS ?? 0) >= 12 && (input.swellHeightM ?? 0) >= 0.6) {
    return 'longSwell';
  }
  if (input.entryTypes.includes('shore') && (input.waveHeightM ?? 0) >= 1) {
    return 'roughEntry';
  }
  return (input.currentSpeedMs ?? 0) >= 0.5 ? 'current' : undefined;
}

/** Imitates a scoring model: it lowers the formula's score for one factor that the formula ignores. */
export const sampleScorer: Scorer = {
  async scoreConditions(input) {
    const reason = findExtraFactor(input);
    return reason
      ? { score: Math.max(0, input.formula.score - PENALTY), reason }
      : input.formula;
  },
};
