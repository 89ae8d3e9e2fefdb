import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTE_COUNT = 8;

/**
 * Returns the rate-limit key of a client address: an IPv4 address, or the /64 prefix
 * of an IPv6 address, within which one client can choose any address.
 */
export function getNetworkKey(address: string | undefined): string {
  if (!address || !ipaddr.isValid(address)) {
    return 'unknown';
  }
  // `process` converts an IPv4-mapped address to its four bytes.
  const bytes = ipaddr.process(address).toByteArray();
  return bytes.slice(0, IPV6_PREFIX_BYTE_COUNT).join('.');
}
