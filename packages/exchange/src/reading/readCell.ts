import type { Cell, ImportColumn, NumberColumn, TextColumn } from '@sfr/contract';
import { toUnits } from '@sfr/domain';

import { parseChoice, parseDocumentKind, parseFlag, parseWeekday } from './parseChoices';
import { parseDay } from './parseDay';
import { parseNumber } from './parseNumber';
import { BadCell, type Spelled } from './reading';
import { hasThousands, readTypedNumber } from './readTypedNumber';
import { UNCALCULATED } from './sheet';

export type Value = string | number | null;
export type Reading = Value | Spelled<string | number> | BadCell;

const SHORTENED_CODE = /^\d([.,]\d+)?E\+\d+$/i;
const FAILED_FORMULA = /^#(N\/[AD]|[¡¿]?(REF|VALUE|VALOR|DIV\/0|NAME|NOMBRE|NUM|NULL|NULO)[!?])$/;
const NEEDS_CLEANING = /[^ -~]/;
const CONTROL_CHARACTERS = /[^\P{Cc}\t\n]/u;
const DIGITS_LOST = new BadCell({ code: 'cell_digits_lost' });

/** A workbook's number keeps 15 digits, and its sums are off by about this much. */
const LARGEST_EXACT_CODE = 1e15;
const FLOAT_NOISE = 1e-7;

const readText = (column: TextColumn, cell: Cell, written: string): Reading => {
  const isShortened = typeof cell === 'number' ? Math.abs(cell) >= LARGEST_EXACT_CODE : SHORTENED_CODE.test(written);
  if (column.type === 'code' && isShortened) return DIGITS_LOST;
  if (cell === UNCALCULATED) return new BadCell({ code: 'cell_uncalculated' });
  if (FAILED_FORMULA.test(written)) return new BadCell({ code: 'cell_failed_formula' });

  const isPlain = !NEEDS_CLEANING.test(written);
  const text = isPlain ? written : written.replace(/\r\n?/g, '\n').replaceAll('\u00a0', ' ').normalize();
  if (!isPlain && CONTROL_CHARACTERS.test(text)) return new BadCell({ code: 'cell_control_character' });
  return text.length > column.maxLength
    ? new BadCell({ code: 'cell_too_long', params: { most: column.maxLength } })
    : text;
};

export const checkNumber = ({ min, max, decimals, isRounded }: NumberColumn, value: number): number | BadCell => {
  if (value < min) return new BadCell({ code: 'cell_too_small', params: { least: min } });
  if (value > max) return new BadCell({ code: 'cell_too_large', params: { most: max } });
  if (decimals === null) return value;

  const rounded = toUnits(value, decimals) / 10 ** decimals;
  if (isRounded || Math.abs(rounded - value) < FLOAT_NOISE) return rounded;
  return new BadCell({ code: 'cell_too_precise', params: { decimals } });
};

const readNumber = (column: NumberColumn, cell: Cell, written: string): Reading => {
  if (cell === UNCALCULATED) return new BadCell({ code: 'cell_uncalculated' });
  const number = typeof cell === 'number' ? cell : parseNumber(written);
  if (typeof number === 'number') return checkNumber(column, number);
  if (number instanceof BadCell || hasThousands(column.max)) return number;
  // Its mark says nothing of the file.
  return checkNumber(column, readTypedNumber(written, column.max)[0] ?? 0);
};

/** A column has few different dates, and reading one is slow. */
const remembering = (parse: (written: string) => Reading) => {
  const readings = new Map<string, Reading>();
  return (_cell: Cell, written: string): Reading => {
    if (!readings.has(written)) readings.set(written, parse(written));
    return readings.get(written) ?? null;
  };
};

/** The reader of a column's filled cells. It takes the cell and its trimmed text. */
export const cellReaderOf = (column: ImportColumn): ((cell: Cell, written: string) => Reading) => {
  switch (column.type) {
    case 'code':
    case 'text':
      return (cell, written) => readText(column, cell, written);
    case 'number':
      return (cell, written) => readNumber(column, cell, written);
    case 'day':
      return remembering(parseDay);
    case 'weekday':
      return remembering(parseWeekday);
    case 'flag':
      return remembering(parseFlag);
    case 'choice':
      return remembering((written) => parseChoice(column.choices, written));
    case 'documentKind':
      return remembering(parseDocumentKind);
  }
};
