import { bytesToHex } from '@noble/hashes/utils.js';
import { customRandom, urlAlphabet } from 'nanoid';

import type { Device } from './runtime';

const ID_LENGTH = 16;

/** Hermes has no `crypto` global, so nanoid is fed the device's randomness. */
export const newId = ({ randomBytes }: Pick<Device, 'randomBytes'>): string =>
  customRandom(urlAlphabet, ID_LENGTH, randomBytes)();

/** A version 4 UUID. */
export const newUuid = ({ randomBytes }: Pick<Device, 'randomBytes'>): string => {
  const bytes = randomBytes(16).map((byte, index) => {
    if (index === 6) return (byte & 0x0f) | 0x40;
    return index === 8 ? (byte & 0x3f) | 0x80 : byte;
  });
  return bytesToHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
};
