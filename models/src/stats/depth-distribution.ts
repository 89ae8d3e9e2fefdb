import { clamp, countBy, dropRightWhile, range } from 'es-toolkit';
import type { NumberedDive } from '../logbook';
import { convertToDisplay, type UnitSystem } from '../units';

/** In metres or feet. The last bin is open-ended. */
const DEPTH_BINS = {
  metric: { binSize: 5, binCount: 9 },
  imperial: { binSize: 20, binCount: 8 },
} satisfies Record<UnitSystem, object>;

/** The bounds are in the display unit. */
export interface DepthBin {
  /** Exclusive, except in the first bin. */
  minDepth: number;
  /** Inclusive. Null for the open-ended bin. */
  maxDepth: number | null;
  diveCount: number;
}

/** Bins the maximum depths as they are displayed, from the surface to the deepest bin with a dive. */
export function countDivesByDepth(
  dives: readonly NumberedDive[],
  units: UnitSystem,
): DepthBin[] {
  const { binSize, binCount } = DEPTH_BINS[units];
  const lastIndex = binCount - 1;
  const counts = countBy(dives, ({ log }) => {
    const depth = convertToDisplay('depth', log.maxDepthM, units);
    return clamp(Math.ceil(depth / binSize) - 1, 0, lastIndex);
  });
  const bins = range(binCount).map(index => ({
    minDepth: index * binSize,
    maxDepth: index === lastIndex ? null : (index + 1) * binSize,
    diveCount: counts[index] ?? 0,
  }));
  return dropRightWhile(bins, bin => bin.diveCount === 0);
}
