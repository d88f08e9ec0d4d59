import { getRandomValues } from 'expo-crypto';

/**
 * The source of every id and salt, since Hermes has no `crypto` global. It is not expo-crypto's `getRandomBytes`,
 * which turns to Math.random in a development build.
 */
export const randomBytes = (count: number): Uint8Array => getRandomValues(new Uint8Array(count));
