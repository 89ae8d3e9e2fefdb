import type { AchievementTier } from '@sumbi/models/achievements';
import { range } from 'es-toolkit';

/** The paths are centred on the origin. */
export const BADGE_VIEW_BOX = '-50 -50 100 100';
export const DISC_RADIUS = 33;
/** The lower part of the disc, below a wavy waterline. */
export const WATER_PATH =
  'M-33 0 q8.25 -6 16.5 0 t16.5 0 t16.5 0 t16.5 0 A33 33 0 0 1 -33 0 Z';

/** Lists `pointCount` points clockwise from the top, at distances that cycle through `radii`. */
function listPoints(pointCount: number, radii: number[]): string[] {
  return range(pointCount).map(index => {
    const angle = (2 * Math.PI * index) / pointCount;
    const radius = radii[index % radii.length]!;
    const x = radius * Math.sin(angle);
    const y = -radius * Math.cos(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
}

/** Joins `points` into a closed path with the SVG path command `command`. */
function createClosedPath(points: string[], command: string): string {
  return `M${[...points, points[0]].join(` ${command} `)} Z`;
}

/** Each tier has its own outline, so that tiers differ by more than colour. */
export const RIM_PATHS: Record<AchievementTier, string> = {
  // Circle
  bronze: createClosedPath(listPoints(4, [40]), 'A40 40 0 0 1'),
  // Hexagon
  silver: createClosedPath(listPoints(6, [45]), 'L'),
  // Scalloped circle
  gold: createClosedPath(listPoints(12, [39]), 'A11.5 11.5 0 0 1'),
  // Eight-pointed star
  pearl: createClosedPath(listPoints(16, [47, 37]), 'L'),
};
