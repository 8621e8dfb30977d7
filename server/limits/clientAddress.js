import { isIP, isIPv6 } from 'node:net';

import {
  convertIPv4BinaryToString,
  convertIPv4MappedIPv6ToIPv4,
  convertIPv6ToBinary,
  isIPv4MappedIPv6,
} from 'hono/utils/ipaddr';

/**
 * Each proxy appends the address of its peer to X-Forwarded-For, so only the last
 * `trustedProxyCount` entries are reliable. Anything before them is whatever the client sent.
 */
export function getClientAddress({ socketAddress, forwardedFor = '', trustedProxyCount }) {
  const addresses = [...forwardedFor.split(','), socketAddress];
  const address = addresses.at(-1 - trustedProxyCount)?.trim();
  return isIP(address) ? address : socketAddress;
}

/** One IPv6 subscriber controls a whole /64 prefix, so the prefix counts as one address. */
export function getAddressKey(address) {
  if (!isIPv6(address)) return address;

  const [addressWithoutZone] = address.split('%');
  const binary = convertIPv6ToBinary(addressWithoutZone);
  return isIPv4MappedIPv6(binary)
    ? convertIPv4BinaryToString(convertIPv4MappedIPv6ToIPv4(binary))
    : `${(binary >> 64n).toString(16)}/64`;
}
