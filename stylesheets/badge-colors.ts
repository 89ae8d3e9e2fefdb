import type { AchievementTier } from '@sumbi/models/achievements';
import type { AchievementMetric } from '@sumbi/models/catalog';

// The colours of unlocked badges, the same in both themes.

/** The gradient of a badge's rim. */
export const TIER_COLORS: Record<
  AchievementTier,
  { light: string; dark: string }
> = {
  bronze: { light: '#F0BE94', dark: '#A9622F' },
  silver: { light: '#E3EAEF', dark: '#8494A0' },
  gold: { light: '#FFDD75', dark: '#D98C00' },
  pearl: { light: '#BDF1F0', dark: '#B78CE8' },
};

/** The disc behind a badge's white icon. */
export const METRIC_COLORS: Record<AchievementMetric, string> = {
  dives: '#0672B0',
  countries: '#2F7D32',
  species: '#0A7F8C',
  maxDepth: '#27409B',
  bottomTimeMin: '#A82F2F',
  reviews: '#B83772',
  mySpots: '#6E45B8',
};

/** The threshold, on the light colour of the tier. */
export const BADGE_TEXT_COLOR = '#10202B';
