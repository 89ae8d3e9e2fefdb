import { expect, test } from 'vitest';
import { parseDecimal } from './parse-decimal';

test.each([
  ['18.5', 18.5],
  ['18,5', 18.5],
  ['１８．５', 18.5],
  [' 18 ', 18],
  ['−2', -2],
  ['0', 0],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['18,5,2', '', '.', '1e3', '0x10', '18 5', 'Infinity'])(
  'rejects "%s"',
  text => {
    expect(parseDecimal(text)).toBeUndefined();
  },
);
