import { chunk, maxBy, minBy } from 'es-toolkit';
import {
  encodeDepthProfile,
  MAX_DEPTH_SAMPLE_COUNT,
  type DepthSample,
} from '../records';
import { roundDurationMin, type DiveEntry } from './entry';

/** Each bucket keeps two samples, and the first and last samples are kept too. */
const BUCKET_COUNT = (MAX_DEPTH_SAMPLE_COUNT - 2) / 2;

const getDepthM = (sample: DepthSample) => sample.depthM;

/** Keeps the shallowest and the deepest sample of each bucket, so that no peak is lost. */
function reduceSamples(samples: DepthSample[]): DepthSample[] {
  if (samples.length <= MAX_DEPTH_SAMPLE_COUNT) {
    return samples;
  }
  const buckets = chunk(samples, Math.ceil(samples.length / BUCKET_COUNT));
  const keptSamples = new Set([
    samples[0],
    samples.at(-1),
    ...buckets.map(bucket => minBy(bucket, getDepthM)),
    ...buckets.map(bucket => maxBy(bucket, getDepthM)),
  ]);
  return samples.filter(sample => keptSamples.has(sample));
}

/** Dive computers keep recording on the surface, so the dive ends at the last ascent. */
function getSurfacingTimeS(samples: DepthSample[]): number | undefined {
  const index = samples.findLastIndex(sample => sample.depthM > 0);
  return (samples[index + 1] ?? samples[index])?.timeS;
}

/** Takes a `maxDepthM` or `durationS` that is absent or 0 from the samples. */
export function deriveProfileFields(
  rawSamples: Partial<DepthSample>[],
  stated: { maxDepthM?: number; durationS?: number },
): Pick<DiveEntry['fields'], 'maxDepthM' | 'durationMin' | 'depthProfile'> {
  const samples = rawSamples
    // A pressure sensor on the surface can report a small negative depth.
    .map(({ timeS = NaN, depthM = NaN }) => ({
      timeS,
      depthM: Math.max(0, depthM),
    }))
    .filter(({ timeS, depthM }) => timeS >= 0 && depthM >= 0)
    .sort((first, second) => first.timeS - second.timeS);
  const durationS =
    stated.durationS || (getSurfacingTimeS(samples) ?? stated.durationS);
  return {
    maxDepthM:
      stated.maxDepthM ||
      (maxBy(samples, getDepthM)?.depthM ?? stated.maxDepthM),
    durationMin: durationS && roundDurationMin(durationS / 60),
    depthProfile:
      samples.length > 1 ? encodeDepthProfile(reduceSamples(samples)) : null,
  };
}
