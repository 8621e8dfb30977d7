import { getRandomBytes } from 'expo-crypto';
import { createId } from './ids.js';

jest.mock('expo-crypto', () => ({ getRandomBytes: jest.fn() }));

function createIdFromByte(byte) {
  getRandomBytes.mockImplementation((byteCount) => new Uint8Array(byteCount).fill(byte));
  return createId();
}

test('an id has 21 URL-safe characters', () => {
  expect(createIdFromByte(200)).toMatch(/^[\w-]{21}$/);
});

test('expo-crypto is the only source of randomness', () => {
  expect(createIdFromByte(1)).toBe(createIdFromByte(1));
  expect(createIdFromByte(1)).not.toBe(createIdFromByte(2));
});
