import { addDays } from '@sfr/domain';
import { format, getFormatFromId, getFormatInfo, isValidFormat } from 'numfmt';

export type NumberReader = (value: number) => number | string;

const LAST_SERIAL = 2_958_465;
const LONGEST_PATTERN = 255;
const LITERAL = /"[^"]*"|\\.|\[[^\]]*\]/g;

const asItIs: NumberReader = (value) => value;

/** `000`, `"C"0` and `000-0000` are how people keep codes as numbers. `0" kg"` and `#,##0.00` are not. */
const isCodePattern = (pattern: string): boolean => {
  const figures = pattern.replace(LITERAL, '');
  return /^[^#?.,;%/@*_]*$/.test(figures) && (/0.*0/.test(figures) || /^["\\]\p{L}.*0$/u.test(pattern));
};

const dayReaderFrom = (epoch: string): NumberReader => {
  const days = new Map<number, string>();
  return (value) => {
    const serial = Math.floor(value);
    if (serial < 0 || serial > LAST_SERIAL) return value;
    if (!days.has(serial)) days.set(serial, addDays(epoch, serial));
    return days.get(serial) ?? value;
  };
};

/** Gives a number as its author sees it, where the format changes its meaning: a day, a percentage or a code. */
export const numberReaderOf = (patternOrId: string | number, startsIn1904: boolean): NumberReader => {
  const pattern = typeof patternOrId === 'number' ? getFormatFromId(patternOrId) : patternOrId;
  if (!pattern || pattern.length > LONGEST_PATTERN || !isValidFormat(pattern)) return asItIs;

  const { type, isPercent } = getFormatInfo(pattern);
  if (type === 'date' || type === 'datetime') return dayReaderFrom(startsIn1904 ? '1904-01-01' : '1899-12-30');
  if (isPercent) return (value) => `${Number((value * 100).toPrecision(12))}%`;
  if (!isCodePattern(pattern)) return asItIs;
  return (value) => (Number.isSafeInteger(value) && value >= 0 && value < 1e15 ? format(pattern, value) : value);
};
