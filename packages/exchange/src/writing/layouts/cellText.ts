import type { Layout } from '@sfr/contract';
import { AMOUNT_DECIMALS, PRICE_DECIMALS, type Day } from '@sfr/domain';

import { guardFormula, looksLikeFormula } from '../text/csv';
import { amountText, decimalText } from '../text/decimalText';
import { isUnicode, respell } from '../text/repertoire';

import { type FieldKind, type FieldValue, MAX_PRICE_DECIMALS, type FieldFacts, type ColumnFacts } from './fields';

/** How a file spells its values. */
export interface CellStyle extends Pick<Layout, 'dateStyle' | 'decimalMark' | 'encoding'> {
  /** A spreadsheet might open the file and run its formulas. */
  guardsFormulas: boolean;
  /** The file has no way to quote a tab or a line break. */
  flattens: boolean;
  /** What a column's width counts. */
  unit: 'characters' | 'bytes';
}

export const cellStyleOf = ({
  file,
  dateStyle,
  decimalMark,
  encoding,
  guardsFormulas,
}: Omit<Layout, 'columns'>): CellStyle => ({
  dateStyle,
  decimalMark,
  encoding: file === 'workbook' ? 'utf-8' : encoding,
  guardsFormulas: guardsFormulas && file === 'delimited',
  flattens: file === 'fixed-width',
  unit: file === 'fixed-width' && isUnicode(encoding) ? 'bytes' : 'characters',
});

export const isTextKind = (kind: FieldKind): kind is 'code' | 'text' => kind === 'code' || kind === 'text';

export const flatten = (text: string): string => text.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ');

export const widthOf = (text: string, { unit }: CellStyle): number =>
  unit === 'bytes' ? new TextEncoder().encode(text).length : text.length;

/** Never through the middle of a character. */
export const cutTo = (text: string, width: number, style: CellStyle): string => {
  if (widthOf(text, style) <= width) return text;
  let taken = 0;
  return [...text].filter((character) => (taken += widthOf(character, style)) <= width).join('');
};

/** A spreadsheet reads "-1" as that number, so it needs no guard where the office wrote it itself. */
export const needsGuard = (text: string, { label }: FieldFacts, style: CellStyle): boolean =>
  style.guardsFormulas && looksLikeFormula(text) && !(label.endsWith('_constant') && /^[+-]\d+([.,]\d+)?$/.test(text));

const dayText = (day: Day, style: Layout['dateStyle']): string =>
  style.replace('YYYY', day.slice(0, 4)).replace('MM', day.slice(5, 7)).replace('DD', day.slice(8));

const FIGURE_TEXT = {
  count: String,
  amount: amountText,
  price: (price: number) => decimalText(price, AMOUNT_DECIMALS, MAX_PRICE_DECIMALS),
  percent: (percent: number) => decimalText(percent, 0, PRICE_DECIMALS),
};

const textWriter = ({ field, width, matched }: ColumnFacts, style: CellStyle) => {
  const respells = !isUnicode(style.encoding);
  const cutsAt = field.kind === 'text' && !matched ? width : null;
  return (value: FieldValue): string => {
    let text = String(value);
    if (style.flattens) text = flatten(text);
    if (respells) text = respell(text, style.encoding).text;
    if (needsGuard(text, field, style)) text = guardFormula(text);
    return cutsAt === null ? text : cutTo(text, cutsAt, style);
  };
};

/** Spells one column's values. Only free text is cut to the column's width; the check stops anything else too long. */
export const cellWriter = (column: ColumnFacts, style: CellStyle): ((value: FieldValue) => string) => {
  const { kind } = column.field;
  if (isTextKind(kind)) return textWriter(column, style);
  if (kind === 'day') return (value) => (value === '' ? '' : dayText(String(value), style.dateStyle));

  const textOf = FIGURE_TEXT[kind];
  if (style.decimalMark === ',')
    return (value) => (typeof value === 'number' ? textOf(value).replace('.', ',') : value);
  return (value) => (typeof value === 'number' ? textOf(value) : value);
};

export const headingText = (heading: string, style: CellStyle): string => {
  const { text } = respell(heading, style.encoding);
  return style.guardsFormulas ? guardFormula(text) : text;
};
