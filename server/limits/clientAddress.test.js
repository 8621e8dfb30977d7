import { getAddressKey, getClientAddress } from './clientAddress.js';

const socketAddress = '203.0.113.1';

test.each([
  [0, '192.0.2.1', socketAddress],
  [1, '192.0.2.1, 192.0.2.2', '192.0.2.2'],
  [2, '192.0.2.1, 192.0.2.2,192.0.2.3', '192.0.2.2'],
  [1, '2001:db8::1', '2001:db8::1'],
  [1, undefined, socketAddress],
  [2, '192.0.2.1', socketAddress],
  [1, 'unknown', socketAddress],
])('with %i trusted proxies, "%s" gives %s', (trustedProxyCount, forwardedFor, expectedAddress) => {
  expect(getClientAddress({ socketAddress, forwardedFor, trustedProxyCount })).toBe(
    expectedAddress,
  );
});

test.each([
  ['2001:db8:0:1::1', '2001:DB8:0:1:ffff:ffff:ffff:ffff'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8::1%eth0', '2001:db8::2'],
])('%s and %s share a key', (firstAddress, secondAddress) => {
  expect(getAddressKey(firstAddress)).toBe(getAddressKey(secondAddress));
});

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
])('%s and %s have different keys', (firstAddress, secondAddress) => {
  expect(getAddressKey(firstAddress)).not.toBe(getAddressKey(secondAddress));
});
