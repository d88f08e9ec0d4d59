import { subtractAmounts } from '@sfr/domain';

import type { FrozenOrder } from '../frozenOrder';
import { type CellStyle, cellWriter } from '../layouts/cellText';
import { columnChecks } from '../layouts/checkColumns';
import { type Column, rowMaker } from '../layouts/columns';
import { type Field, FIELDS, lineField, orderField, rowField } from '../layouts/fields';
import { netPriceOf } from '../lineFigures';
import type { FormatWriter } from '../orderFormat';
import type { Codes, Target } from '../targets/target';
import { delimitedText } from '../text/csv';
import { percentText } from '../text/decimalText';

import { openTextFile } from './textFile';

const STYLE: CellStyle = {
  dateStyle: 'MM/DD/YYYY',
  decimalMark: '.',
  encoding: 'ascii',
  guardsFormulas: true,
  flattens: true,
};

const NUMBER_LENGTH = 11;
const CUSTOMER_LENGTH = 41;
const NAME_LENGTH = 31;
const IIF_PRICE_DECIMALS = 5;

const fixed = (text: string) => rowField('Constant', 'code', () => text);
const BLANK = fixed('');

type Cells = Record<string, Field | { lookedUp: Field; width: number }>;

const columnsOf = (cells: Cells): Column[] =>
  Object.entries(cells).map(([heading, cell]) =>
    'lookedUp' in cell
      ? { heading, field: cell.lookedUp, width: cell.width, matched: true }
      : { heading, field: cell, width: null, matched: false },
  );

const INVOICE = columnsOf({
  '!TRNS': fixed('TRNS'),
  TRNSID: BLANK,
  TRNSTYPE: fixed('INVOICE'),
  DATE: FIELDS.posting_date,
  ACCNT: { lookedUp: FIELDS.receivable_account, width: NAME_LENGTH },
  NAME: { lookedUp: FIELDS.customer_name, width: CUSTOMER_LENGTH },
  AMOUNT: FIELDS.order_total,
  DOCNUM: { lookedUp: FIELDS.document, width: NUMBER_LENGTH },
  MEMO: FIELDS.order_summary,
  TERMS: BLANK,
  DUEDATE: FIELDS.due_date,
});

const ITEM_CELLS: Cells = {
  '!SPL': fixed('SPL'),
  SPLID: BLANK,
  TRNSTYPE: fixed('INVOICE'),
  DATE: FIELDS.posting_date,
  ACCNT: { lookedUp: FIELDS.sales_account, width: NAME_LENGTH },
  NAME: BLANK,
  AMOUNT: lineField('Line net', 'amount', (line) => subtractAmounts(0, line.net)),
  MEMO: FIELDS.product_name,
  QNTY: lineField('Quantity', 'count', (line) => -line.qty),
  PRICE: lineField('Price after discount', 'price', (line) => netPriceOf(line, IIF_PRICE_DECIMALS)),
  INVITEM: { lookedUp: FIELDS.product_code, width: NAME_LENGTH },
  TAXABLE: rowField('Taxable', 'code', (order) => (order.taxRate > 0 ? 'Y' : 'N')),
  EXTRA: BLANK,
};

const ITEM = columnsOf(ITEM_CELLS);

const TAX = columnsOf({
  ...ITEM_CELLS,
  ACCNT: { lookedUp: FIELDS.tax_account, width: NAME_LENGTH },
  AMOUNT: orderField('Order tax', 'amount', (order) => subtractAmounts(0, order.tax)),
  MEMO: BLANK,
  QNTY: BLANK,
  PRICE: orderField('Tax rate', 'code', (order) => `${percentText(order.taxRate)}%`),
  INVITEM: { lookedUp: FIELDS.tax_code, width: NAME_LENGTH },
  TAXABLE: fixed('N'),
  EXTRA: fixed('AUTOSTAX'),
});

const tabbed = (rows: string[][]) => delimitedText(rows, '\t');

const START = tabbed([INVOICE.map(({ heading }) => heading), ITEM.map(({ heading }) => heading), ['!ENDTRNS']]);

/** QuickBooks Desktop invoices: the receivable, then the items and the tax as negatives, so that each sums to zero. */
export const iifFormat = (codes: Codes, target: Target): FormatWriter => {
  const partOf = (columns: Column[], rowPer: 'line' | 'order') => ({
    rowsOf: rowMaker({ columns, rowPer, orderCells: 'repeated' }, codes, (column) => cellWriter(column, STYLE)),
    checks: columnChecks(columns, STYLE, codes, target),
  });
  const untaxed = [partOf(INVOICE, 'order'), partOf(ITEM, 'line')];
  const taxed = [...untaxed, partOf(TAX, 'order')];
  const partsOf = (order: FrozenOrder) => (order.taxRate > 0 ? taxed : untaxed);
  const rowsOf = (order: FrozenOrder) => [...partsOf(order).flatMap((part) => part.rowsOf(order)), ['ENDTRNS']];

  return {
    extension: 'iif',
    mediaType: 'text/plain',
    matchesByName: { customer: true, product: false },
    needsCheck: true,
    check: (order) => partsOf(order).flatMap((part) => part.checks.flatMap((check) => check(order))),
    openFile: () =>
      openTextFile({ encoding: 'ascii', start: START, textOf: (orders) => tabbed(orders.flatMap(rowsOf)) }),
  };
};
