import { createHash, randomBytes } from 'node:crypto';

/** Crockford's base 32, which leaves out the letters that people misread. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 10;
const TOKEN_BYTES = 32;

/** Five bits of each byte, as a character that can be read aloud. */
export const spell = (bytes: Uint8Array): string =>
  Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');

export const dashedCode = (plain: string): string => plain.replace(/(.{5})(?=.)/g, '$1-');

/** Fifty random bits, for a person to type. */
export const randomCode = (): string => dashedCode(spell(randomBytes(CODE_LENGTH)));

export const randomToken = (): string => randomBytes(TOKEN_BYTES).toString('base64url');

/** Tokens are too long to guess, so a fast hash protects them as well as a slow one. */
export const tokenHash = (token: string): string => createHash('sha256').update(token).digest('hex');
