import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { decodeDepthProfile } from '../records';
import { deriveProfileFields } from './samples';

const SAMPLES = decodeDepthProfile('0:0 600:21.5 2400:0 2700:0');

function reduceProfile(sampleCount, deepestIndex) {
  const samples = range(sampleCount).map(timeS => ({
    timeS,
    depthM: timeS === deepestIndex ? 40 : timeS % 17,
  }));
  return decodeDepthProfile(deriveProfileFields(samples, {}).depthProfile);
}

it('a missing depth is that of the deepest sample', () => {
  expect(deriveProfileFields(SAMPLES, {}).maxDepthM).toBe(21.5);
});

it('a missing duration ends when the diver surfaces', () => {
  expect(deriveProfileFields(SAMPLES, {}).durationMin).toBe(40);
});

it('stated values take precedence over the samples', () => {
  expect(
    deriveProfileFields(SAMPLES, { maxDepthM: 22, durationS: 2500 }),
  ).toMatchObject({ maxDepthM: 22, durationMin: 42 });
});

it('a dive of 20 seconds lasts one minute', () => {
  expect(deriveProfileFields([], { durationS: 20 }).durationMin).toBe(1);
});

it.each([121, 590, 5000])('%i samples are reduced to at most 120', count => {
  expect(reduceProfile(count, 77).length).toBeLessThanOrEqual(120);
});

it('a reduced profile includes the deepest sample', () => {
  expect(reduceProfile(5000, 1234)).toContainEqual({ timeS: 1234, depthM: 40 });
});

it('samples are sorted, and those without a time are dropped', () => {
  const samples = [
    { timeS: 60, depthM: 9 },
    { depthM: 3 },
    { timeS: 0, depthM: -0.1 },
  ];
  expect(deriveProfileFields(samples, {}).depthProfile).toBe('0:0 60:9');
});
