import { getRandomBytes } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

const ID_LENGTH = 21;

// Hermes has no global `crypto`, which nanoid's default generator needs.
const generateId = customRandom(urlAlphabet, ID_LENGTH, getRandomBytes);

export function createId() {
  return generateId();
}
