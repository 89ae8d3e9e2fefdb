import type { ScoreStatus } from '@sumbi/models/conditions';
import { SCORE_FILLS, type ColorName } from '../../stylesheets/theme';

/** For text and strokes on the page, where the fills lack contrast in the dark theme. */
export const SCORE_TEXT_COLORS: Record<ScoreStatus, ColorName> = {
  excellent: 'success',
  good: 'moderate',
  fair: 'caution',
  poor: 'error',
  danger: 'error',
  unscored: 'secondaryText',
  stale: 'secondaryText',
};

/** Returns the fill under white text. */
export function getScoreColor(status: ScoreStatus): string {
  return status === 'unscored' || status === 'stale'
    ? SCORE_FILLS.none
    : SCORE_FILLS[status];
}
