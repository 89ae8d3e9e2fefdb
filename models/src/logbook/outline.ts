import { decodeDepthProfile, type DiveLog } from '../records';

/** `x` is a fraction of the dive's duration and `y` a fraction of its maximum depth. */
interface OutlinePoint {
  x: number;
  y: number;
}

/** A quick descent, a bottom phase and a slower ascent. */
const SCHEMATIC_OUTLINE: OutlinePoint[] = [
  { x: 0, y: 0 },
  { x: 0.1, y: 1 },
  { x: 0.72, y: 1 },
  { x: 1, y: 0 },
];

/** Returns the recorded profile, or a schematic if there is none. Both start and end at the surface. */
export function getDiveOutline({
  depthProfile,
  maxDepthM,
}: Pick<DiveLog, 'depthProfile' | 'maxDepthM'>): OutlinePoint[] {
  const samples = depthProfile === null ? [] : decodeDepthProfile(depthProfile);
  const durationS = samples.at(-1)?.timeS ?? 0;
  const depthScaleM = Math.max(
    maxDepthM,
    ...samples.map(({ depthM }) => depthM),
  );
  if (durationS === 0 || depthScaleM === 0) {
    return SCHEMATIC_OUTLINE;
  }
  const points = samples.map(({ timeS, depthM }) => ({
    x: timeS / durationS,
    y: depthM / depthScaleM,
  }));
  return [{ x: 0, y: 0 }, ...points, { x: 1, y: 0 }];
}
