import { getRandomValues, randomUUID } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

const ID_LENGTH = 21;

// Not expo-crypto's getRandomBytes, which turns to Math.random in a development build.
export const randomBytes = (count: number): Uint8Array => getRandomValues(new Uint8Array(count));

export const newUuid = (): string => randomUUID();

/** nanoid's own source is the `crypto` global, which Hermes lacks. */
export const newId: () => string = customRandom(urlAlphabet, ID_LENGTH, randomBytes);
