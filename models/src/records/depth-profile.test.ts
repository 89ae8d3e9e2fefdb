import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import {
  decodeDepthProfile,
  depthProfileSchema,
  encodeDepthProfile,
} from './depth-profile';

function createProfile(sampleCount) {
  return encodeDepthProfile(
    range(sampleCount).map(timeS => ({ timeS, depthM: 5 })),
  );
}

it('encodes samples in seconds and centimetres', () => {
  expect(
    encodeDepthProfile([
      { timeS: 0, depthM: 0 },
      { timeS: 59.6, depthM: 12.3456 },
    ]),
  ).toBe('0:0 60:12.35');
});

it('decodes a profile', () => {
  expect(decodeDepthProfile('0:0 60:12.35')).toEqual([
    { timeS: 0, depthM: 0 },
    { timeS: 60, depthM: 12.35 },
  ]);
});

it('accepts 120 samples', () => {
  expect(depthProfileSchema.safeParse(createProfile(120)).success).toBe(true);
});

it.each([
  ['121 samples', createProfile(121)],
  ['one sample', '0:5'],
  ['samples out of order', '60:5 0:5'],
  ['a negative depth', '0:-1 60:5'],
  ['a depth over 330 m', '0:0 60:331'],
])('rejects %s', (_description, profile) => {
  expect(depthProfileSchema.safeParse(profile).success).toBe(false);
});
