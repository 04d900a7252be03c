import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

const NANOID_LENGTH = 21;

/** A nanoid. Hermes has no `crypto` of its own. */
export const newId: () => string = customRandom(
  urlAlphabet,
  NANOID_LENGTH,
  size => getRandomValues(new Uint8Array(size)),
);
