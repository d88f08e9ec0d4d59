import type { Layout } from '@sfr/contract';
import { LIMITS } from '@sfr/domain';

import { problem } from '../findings';
import { cellStyleOf } from '../layouts/cellText';
import { columnChecks, type OrderCheck } from '../layouts/checkColumns';
import { columnOf } from '../layouts/columns';
import { layoutText } from '../layouts/layoutText';
import type { FileLimits, FormatWriter } from '../orderFormat';
import type { Codes, Target } from '../targets/target';
import { CSV_MEDIA_TYPE } from '../text/csv';
import { XLSX_MEDIA_TYPE } from '../workbook';

import { openTextFile } from './textFile';
import { openWorkbookFile, WORKBOOK_ROWS } from './workbookFile';

const fileTypeOf = ({ file, delimiter }: Layout) => {
  if (file === 'workbook') return { extension: 'xlsx', mediaType: XLSX_MEDIA_TYPE };
  const isCsv = file === 'delimited' && (delimiter === ',' || delimiter === ';');
  return isCsv ? { extension: 'csv', mediaType: CSV_MEDIA_TYPE } : { extension: 'txt', mediaType: 'text/plain' };
};

const limitsOf = (layout: Layout): FileLimits | undefined => {
  const rows = Math.min(layout.rowsPerFile ?? Infinity, layout.file === 'workbook' ? WORKBOOK_ROWS : Infinity);
  if (rows === Infinity && layout.ordersPerFile === null) return undefined;
  return {
    orders: layout.ordersPerFile ?? Infinity,
    rows: layout.headingRow ? rows - 1 : rows,
    rowsOf: (order) => (layout.rowPer === 'line' ? order.lines.length : 1),
  };
};

const sizeChecks = (limits: FileLimits | undefined): OrderCheck[] => {
  if (!limits || limits.rows >= LIMITS.linesPerOrder) return [];
  const message =
    `An order has more than the ${limits.rows} lines that one file takes, and an order is never split. ` +
    'Export it in another format';
  return [(order) => (limits.rowsOf(order) > limits.rows ? [problem('too_many_rows', message, null)] : [])];
};

const matchesByName = ({ columns }: Layout): FormatWriter['matchesByName'] => {
  const matched = new Set(columns.filter((column) => column.matched).map((column) => column.field));
  return {
    customer: matched.has('customer_name') && !matched.has('customer_code') && !matched.has('customer_tax_id'),
    product: matched.has('product_name') && !matched.has('product_code'),
  };
};

/** The one writer behind every table format, built in or a company's own. */
export const layoutFormat = (layout: Layout, codes: Codes, target: Target): FormatWriter => {
  const limits = limitsOf(layout);
  const checks = [
    ...columnChecks(layout.columns.map(columnOf), cellStyleOf(layout), codes, target),
    ...sizeChecks(limits),
  ];
  const text = layoutText(layout, codes);
  return {
    ...fileTypeOf(layout),
    limits,
    matchesByName: matchesByName(layout),
    needsCheck: checks.length > 0,
    check: (order) => checks.flatMap((check) => check(order)),
    openFile: () =>
      layout.file === 'workbook'
        ? openWorkbookFile(layout, codes)
        : openTextFile({ ...text, encoding: layout.encoding }),
  };
};
