import { describe, expect, test } from 'vitest';
import { BADGE_TEXT_COLOR, TIER_COLORS } from './badge-colors';
import { DARK_COLORS, LIGHT_COLORS, SCORE_FILLS } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

const PAGE_TEXT_COLORS = [
  'text',
  'secondaryText',
  'accent',
  'success',
  'moderate',
  'caution',
  'error',
];
const PAGE_FILLS = ['background', 'surface', 'elevated'];
const COLOR_PAIRS = [
  ...PAGE_TEXT_COLORS.flatMap(text => PAGE_FILLS.map(fill => [text, fill])),
  ['onPrimary', 'primary'],
  ['onPrimary', 'control'],
];

/** The relative luminance of a "#RRGGBB" colour, as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map(byte => byte / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor: string, fillColor: string): number {
  const luminances = [textColor, fillColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function expectMinContrast(textColor: string, fillColor: string) {
  expect(getContrastRatio(textColor, fillColor)).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
}

test('#777777 on white has the published contrast ratio of 4.48', () => {
  expect(getContrastRatio('#777777', '#FFFFFF')).toBeCloseTo(4.48, 2);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s theme', (_name, colors) => {
  test.each(COLOR_PAIRS)('%s on %s has 4.5:1 contrast', (text, fill) => {
    expectMinContrast(colors[text], colors[fill]);
  });

  test.each(Object.entries(SCORE_FILLS))(
    'text on the %s score fill has 4.5:1 contrast',
    (_status, fillColor) => expectMinContrast(colors.onPrimary, fillColor),
  );
});

test.each(Object.entries(TIER_COLORS))(
  'the threshold on a %s badge has 4.5:1 contrast',
  (_tier, { light }) => expectMinContrast(BADGE_TEXT_COLOR, light),
);
