import { parseNumber } from './parseNumber';
import { BadCell } from './reading';

/** Coordinates and percentages never reach a thousand, so their mark is a decimal one. */
export const hasThousands = (most: number): boolean => most >= 1_000;

/**
 * What a typed figure can mean, by the rules of a file's cells: nothing when it is no number, and two values when its
 * mark could be the decimal or the thousands one.
 */
export const readTypedNumber = (text: string, most: number): number[] => {
  const reading = parseNumber(text.trim());
  if (reading instanceof BadCell) return [];
  if (typeof reading === 'number') return [reading];

  const values = Object.values(reading.values)
    .filter((value) => value !== undefined)
    .sort((a, b) => Math.abs(a) - Math.abs(b));
  return hasThousands(most) ? values : values.slice(0, 1);
};
