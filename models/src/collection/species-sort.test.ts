import { expect, test } from 'vitest';
import { sortSpecies } from '.';

const SPECIES = [
  { id: 'turtle', names: { en: 'Turtle', ko: '거북' }, maxLengthCm: 120 },
  { id: 'manta', names: { en: 'Manta', ko: '만타' }, maxLengthCm: 500 },
  {
    id: 'clownfish',
    names: { en: 'Clownfish', ko: '흰동가리' },
    maxLengthCm: 11,
  },
];
const SPOTS = [
  { speciesIds: ['turtle', 'clownfish'] },
  { speciesIds: ['turtle'] },
];

test.each([
  ['spotCount', 'en', ['turtle', 'clownfish', 'manta']],
  ['size', 'en', ['manta', 'turtle', 'clownfish']],
  ['name', 'en', ['clownfish', 'manta', 'turtle']],
  ['name', 'ko', ['turtle', 'manta', 'clownfish']],
])('sorting by %s in %s gives %j', (sort, language, expectedIds) => {
  const species = sortSpecies(SPECIES, sort, { spots: SPOTS, language });

  expect(species.map(({ id }) => id)).toEqual(expectedIds);
});
