/// <reference lib="es2024.string" />

const REPLACEMENT = '\uFFFD';

/** PostgreSQL cannot store NUL and UTF-8 cannot hold half a surrogate pair, so both become the replacement character. */
export const storableText = (text: string): string => text.toWellFormed().replaceAll('\0', REPLACEMENT);

export const storable = (value: unknown): unknown =>
  typeof value === 'string' && (value.includes('\0') || !value.isWellFormed()) ? storableText(value) : value;
