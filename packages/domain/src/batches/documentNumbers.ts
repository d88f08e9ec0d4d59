import { foldText } from '../text';

/** Nine digits, as many as the strictest importer leaves room for beside a short prefix. */
export const MAX_DOCUMENT_START = 999_999_999;

export const documentLabel = (document: number, prefix: string): string => `${prefix}${document}`;

/**
 * The document numbers that a text may mean, likeliest first: it is written with the prefix or without. Only a prefix
 * of digits gives two readings.
 */
export const documentsNamedBy = (text: string, prefix: string): number[] => {
  const written = foldText(text.trim());
  const start = foldText(prefix);
  const readings = start !== '' && written.startsWith(start) ? [written.slice(start.length), written] : [written];
  return readings.filter((digits) => /^\d{1,15}$/.test(digits)).map(Number);
};
