import { expect, test } from 'vitest';
import { parseCount, parseDecimal } from './parse-number';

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

test.each(['1200', '1,200', '1.200', '１２００'])(
  'parses the count "%s" as 1200',
  text => {
    expect(parseCount(text)).toBe(1200);
  },
);

test.each(['1.5', '-1', ''])('rejects the count "%s"', text => {
  expect(parseCount(text)).toBeUndefined();
});
