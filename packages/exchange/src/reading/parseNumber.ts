import { BadCell, type DecimalMark, Spelled } from './reading';

const WHOLE = /^-?\d+$/;
const PLAIN_DECIMAL = /^-?\d+\.(\d{1,2}|\d{4,})$/;
/** From E+11 up, this is a spreadsheet's shortening of a longer number. */
const SCIENTIFIC = /^-?\d(\.\d+)?e(-\d+|\+?(0?\d|10))$/i;
const CURRENCY = /[A-Z]{0,3}\p{Sc}(?:[A-Z]{2}$(?<!CR|DR))?|^[A-Z]{3}(?![A-Z])|(?<![A-Z])[A-Z]{3}$|^S\/\.?|^Bs\.?/gu;
const SIGNED = /^(?:\((?<inBrackets>.+)\)|-(?<afterMinus>.+)|(?<beforeMinus>.+?)(?:-|CR)|\+?(?<plain>.+?)(?:DR)?)$/i;
const LONGEST_NUMBER = 40;

// Thousands come in threes, or in India's twos, and never after a lone zero.
const SPELLINGS: Record<DecimalMark, RegExp> = {
  point: /^(?<whole>\d*|[1-9]\d{0,2}(?:[, ']\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(?<fraction>\d*))?$/,
  comma: /^(?<whole>\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(?<fraction>\d*))?$/,
};

const NOT_A_NUMBER = new BadCell({ code: 'cell_not_a_number' });

const valueUnder = (mark: DecimalMark, digits: string, sign: number): number | undefined => {
  const parts = SPELLINGS[mark].exec(digits)?.groups;
  return parts && sign * Number(`0${parts.whole?.replace(/\D/g, '')}.${parts.fraction ?? ''}`) + 0;
};

/** Reads a number as reports print it: with a currency, thousands marks, and a minus before, after or as brackets. */
export const parseNumber = (text: string): number | Spelled<number> | BadCell => {
  if (WHOLE.test(text) || SCIENTIFIC.test(text)) return Number(text) + 0;
  if (PLAIN_DECIMAL.test(text)) return new Spelled({ point: Number(text) + 0 });
  if (text.length > LONGEST_NUMBER) return NOT_A_NUMBER;

  const bare = text
    .replace(/^'|%$/g, '')
    .replace(CURRENCY, '')
    .replace(/[−–]/g, '-')
    .replaceAll('’', "'")
    .replace(/\s+/g, ' ')
    .trim();
  // The accounting format of spreadsheets prints zero as a dash.
  if (bare === '-') return 0;

  const { inBrackets, afterMinus, beforeMinus, plain } = SIGNED.exec(bare)?.groups ?? {};
  const digits = (inBrackets ?? afterMinus ?? beforeMinus ?? plain ?? '').trim();
  if (!/\d/.test(digits)) return NOT_A_NUMBER;

  const sign = plain === undefined ? -1 : 1;
  const point = valueUnder('point', digits, sign);
  const comma = valueUnder('comma', digits, sign);
  if (point === comma) return point ?? NOT_A_NUMBER;
  return new Spelled({ point, comma });
};
