import { expect, it } from 'vitest';
import { parseDurationMin, parseQuantity } from './quantities';

it.each([
  ['18,5', 18.5],
  ['１８．５ｍ', 18.5],
  ['20.841', 20.841],
  ['1.85E+01', 18.5],
  ['25.5 m (84 ft)', 25.5],
  ['60 ft', 18.288],
  ['18미터', 18],
])('the depth "%s" is %d m', (text, expectedDepthM) => {
  expect(parseQuantity(text, 'depth', 'm')).toBe(expectedDepthM);
});

it.each(['10-15', '18,5,2', 'about 18', '18 kg', '(18)', '#REF!'])(
  'the depth "%s" is unreadable',
  text => {
    expect(parseQuantity(text, 'depth', 'm')).toBeNaN();
  },
);

it.each(['3000', '3,000', '3.000', '3 000', '3,000.0', '3.000,0'])(
  '"%s" psi is 207 bar',
  text => {
    expect(parseQuantity(text, 'pressure', 'psi')).toBe(206.8427);
  },
);

it.each(['65 min', '1h05', '1 h 5 min', '1시간 5분', '3900 s', '65:00 min'])(
  'the duration "%s" is 65 minutes',
  text => {
    expect(parseDurationMin(text, {})).toBe(65);
  },
);
