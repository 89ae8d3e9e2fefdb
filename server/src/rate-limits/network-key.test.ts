import { expect, test } from 'vitest';
import { getNetworkKey } from './network-key';

test.each([
  ['2001:db8:1:2::1', '2001:db8:1:2:ffff:ffff:ffff:ffff'],
  ['192.0.2.1', '::ffff:192.0.2.1'],
  [undefined, 'not an address'],
])('%s and %s count as one client', (firstAddress, secondAddress) => {
  expect(getNetworkKey(firstAddress)).toBe(getNetworkKey(secondAddress));
});

test.each([
  ['2001:db8:1:2::1', '2001:db8:1:3::1'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
])('%s and %s count as two clients', (firstAddress, secondAddress) => {
  expect(getNetworkKey(firstAddress)).not.toBe(getNetworkKey(secondAddress));
});
