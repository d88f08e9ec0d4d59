import { createHash } from 'node:crypto';

const VERSION_LENGTH = 16;

/** A section's version is a hash of its content, so no writer has to remember to raise it. */
export const versionOf = (section: unknown): string =>
  createHash('sha256').update(JSON.stringify(section)).digest('base64url').slice(0, VERSION_LENGTH);
