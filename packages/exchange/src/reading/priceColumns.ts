import { type FileLayout, IMPORT_COLUMNS } from '@sfr/contract';
import { foldText } from '@sfr/domain';

import { writtenIn } from './cellText';
import { headingKey } from './headingKey';
import { parseNumber } from './parseNumber';
import { BadCell } from './reading';
import type { Field, Line } from './readLines';
import { refuseLargeSheet } from './sheet';
import { USUAL_HEADINGS } from './usualHeadings';

const PRICE_OF_LIST = [
  /^(?:precios?(?: de venta| venta)?|(?:sales? |selling )?price|pvp|tarifa|lista)(?: lista| list| level)?[\s_:-]+(.+)$/i,
  /^(?:precio|price|pvp|lista)(\d+)$/i,
  /^(.+?)[\s_]+price$/i,
];

/** Figures beside a product that are not what a customer pays for one. */
const OTHER_FIGURE =
  /\b(cost\w*|compra|purchases?|buy\w*|supplier|proveedor|old|last|anterior|ultimo|min\w*|max\w*|suggested|sugerido|iva|vat|tax|caja|case|total|desc\w*|disc\w*|marg\w*|peso|weight|id|codigo|code|unit|unitario)\b|%/;

const PRODUCT_HEADINGS = new Set([
  ...Object.keys(IMPORT_COLUMNS.products).map(headingKey),
  ...Object.values(USUAL_HEADINGS.products).flat(),
]);

/** A price list that has a column of its own. */
export interface PriceColumn {
  list: string;
  cellIndex: number;
}

/**
 * The unread columns that are price lists: "Precio TAT", "Wholesale price". On a sheet of nothing but prices, the
 * list's name alone will do.
 */
export const priceColumnsOf = (
  { headings, examples }: FileLayout,
  fields: Field[],
  isNameEnough: boolean,
): PriceColumn[] => {
  const read = new Set(fields.map(({ cellIndex }) => cellIndex));
  return headings.flatMap((heading, cellIndex) => {
    const isOther = read.has(cellIndex) || PRODUCT_HEADINGS.has(headingKey(heading)) || heading.endsWith(']');
    if (isOther || parseNumber(examples[cellIndex] ?? '') instanceof BadCell) return [];
    const named = PRICE_OF_LIST.map((pattern) => pattern.exec(heading)?.[1]).find(Boolean);
    const list = named ?? (isNameEnough ? heading : undefined);
    return list === undefined || OTHER_FIGURE.test(foldText(list)) ? [] : [{ list, cellIndex }];
  });
};

export const PRICE_FIELDS: Field[] = [
  {
    name: 'price_list',
    column: IMPORT_COLUMNS.prices.price_list,
    cellIndex: -1,
    derive: ({ across }) => across?.label,
  },
  { name: 'price', column: IMPORT_COLUMNS.prices.price, cellIndex: -1, derive: ({ across }) => across?.cell },
];

/** A line for each price. A blank changes nothing, and nor does the 0 that packages put in a list that they do not use. */
export const linesOfPrices = (lines: Line[], columns: PriceColumn[]): Line[] => {
  const spread: Line[] = [];
  for (const { row, cells } of lines) {
    for (const { list, cellIndex } of columns) {
      const written = writtenIn(cells[cellIndex]);
      if (!/^[\p{Sc}\s0.,-]*$/u.test(written))
        spread.push({ row, cells, across: { label: list, cell: cells[cellIndex] } });
    }
    refuseLargeSheet(spread.length, 0);
  }
  return spread;
};
