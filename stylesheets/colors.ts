/** Fills under white text, the same in both themes. */
export const SCORE_FILLS = {
  excellent: '#0B7F55',
  good: '#5A7A12',
  fair: '#A85F00',
  poor: '#C0392B',
  danger: '#C0392B',
  none: '#55646E',
};

export const LIGHT_COLORS = {
  /** Header and tab bar. */
  primary: '#0672B0',
  /** Filled buttons, selected chips and count pills. */
  control: '#0672B0',
  /** Text and icons on `primary`, `control` and the score fills. */
  onPrimary: '#FFFFFF',
  /** Titles, labels and links. */
  accent: '#0672B0',
  background: '#FFFFFF',
  /** Cards and input fields. */
  surface: '#EAF4FA',
  /** Sheets, dialogs and controls that float over the map. */
  elevated: '#FFFFFF',
  text: '#10202B',
  secondaryText: '#55646E',
  divider: '#D5E0E7',
  /** Stars and unlocked badges. Not for text. */
  gold: '#E8A013',
  // Text colours of the score bands, from Excellent to Poor.
  success: '#0A754E',
  moderate: '#526F10',
  caution: '#9A5700',
  error: '#BA3627',
  // The gradient behind species images and dive profiles.
  waterTop: '#DCF0FB',
  waterBottom: '#A8D9F4',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  primary: '#0B4466',
  control: '#0D659B',
  onPrimary: '#FFFFFF',
  accent: '#4CC0F5',
  background: '#0A0D10',
  surface: '#17222A',
  elevated: '#10171D',
  text: '#F2F6F8',
  secondaryText: '#A3B1BA',
  divider: '#2A3842',
  gold: '#E8A013',
  success: '#45C995',
  moderate: '#A6C957',
  caution: '#F0AC4D',
  error: '#FF8A7D',
  waterTop: '#2B6C93',
  waterBottom: '#174A6B',
};
