import type { Layout } from '@sfr/contract';
import { AMOUNT_DECIMALS, PRICE_DECIMALS } from '@sfr/domain';

import { guardFormula } from '../text/csv';
import { dayText } from '../text/dayText';
import { amountText, decimalText } from '../text/decimalText';
import { isUnicode, respell } from '../text/repertoire';

import type { Column } from './columns';
import { type FieldKind, type FieldValue, MAX_PRICE_DECIMALS } from './fields';

/** How a file spells its values. */
export interface CellStyle extends Pick<Layout, 'dateStyle' | 'decimalMark' | 'encoding'> {
  /** A spreadsheet might open the file and run its formulas. */
  guardsFormulas: boolean;
  /** The file has no way to quote a tab or a line break. */
  flattens: boolean;
}

export const cellStyleOf = ({ file, dateStyle, decimalMark, encoding }: Layout): CellStyle => ({
  dateStyle,
  decimalMark,
  encoding: file === 'workbook' ? 'utf-8' : encoding,
  guardsFormulas: file === 'delimited',
  flattens: file === 'fixed-width',
});

export const isTextKind = (kind: FieldKind): kind is 'code' | 'text' => kind === 'code' || kind === 'text';

export const flatten = (text: string): string => text.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ');

/** Never through the middle of a surrogate pair. */
const cutTo = (text: string, width: number): string =>
  text.length <= width ? text : text.slice(0, width).replace(/[\ud800-\udbff]$/, '');

const FIGURE_TEXT = {
  count: String,
  amount: amountText,
  price: (price: number) => decimalText(price, AMOUNT_DECIMALS, MAX_PRICE_DECIMALS),
  percent: (percent: number) => decimalText(percent, 0, PRICE_DECIMALS),
};

const textWriter = ({ field, width, matched }: Column, style: CellStyle) => {
  const respells = !isUnicode(style.encoding);
  const cutsAt = field.kind === 'text' && !matched ? width : null;
  return (value: FieldValue): string => {
    let text = String(value);
    if (style.flattens) text = flatten(text);
    if (respells) text = respell(text, style.encoding).text;
    if (style.guardsFormulas) text = guardFormula(text);
    return cutsAt === null ? text : cutTo(text, cutsAt);
  };
};

/** Spells one column's values. Only free text is cut to the column's width; the check stops anything else too long. */
export const cellWriter = (column: Column, style: CellStyle): ((value: FieldValue) => string) => {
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
