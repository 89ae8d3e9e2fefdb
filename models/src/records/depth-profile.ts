import { round } from 'es-toolkit';
import { z } from 'zod';
import { MAX_DEPTH_M } from '../catalog';

export const MAX_DEPTH_SAMPLE_COUNT = 120;

export interface DepthSample {
  /** Seconds since the start of the dive. */
  timeS: number;
  depthM: number;
}

/** Rounds to whole seconds and centimetres. */
export function encodeDepthProfile(samples: readonly DepthSample[]): string {
  return samples
    .map(({ timeS, depthM }) => `${Math.round(timeS)}:${round(depthM, 2)}`)
    .join(' ');
}

export function decodeDepthProfile(depthProfile: string): DepthSample[] {
  return depthProfile.split(' ').map(sample => {
    const [timeS, depthM] = sample.split(':');
    return { timeS: Number(timeS), depthM: Number(depthM) };
  });
}

function hasValidSamples(depthProfile: string): boolean {
  return decodeDepthProfile(depthProfile).every(
    ({ timeS, depthM }, index, samples) =>
      depthM <= MAX_DEPTH_M && timeS >= (samples[index - 1]?.timeS ?? 0),
  );
}

const SAMPLE_PATTERN = /\d{1,6}:\d{1,3}(\.\d{1,2})?/.source;
const PROFILE_PATTERN = new RegExp(
  `^${SAMPLE_PATTERN}( ${SAMPLE_PATTERN}){1,${MAX_DEPTH_SAMPLE_COUNT - 1}}$`,
);

/**
 * 2 to 120 `timeS:depthM` pairs in time order, such as "0:0 60:12.5 2700:0". It is one
 * string so that loading a logbook allocates nothing for the samples of undrawn dives.
 */
export const depthProfileSchema = z
  .string()
  .regex(PROFILE_PATTERN, { abort: true })
  .refine(hasValidSamples, 'invalid');
