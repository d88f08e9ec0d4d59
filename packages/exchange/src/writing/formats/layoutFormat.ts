import type { Layout } from '@sfr/contract';

import type { Check, FileLimits, FormatWriter } from '../exportFormat';
import { problem } from '../findings';
import type { FrozenDocument } from '../frozen';
import { cellStyleOf } from '../layouts/cellText';
import { columnChecks } from '../layouts/checkColumns';
import type { Table } from '../layouts/columns';
import { type FieldLabel, type ColumnFacts } from '../layouts/fields';
import { layoutText } from '../layouts/layoutText';
import type { Codes, Target } from '../targets/target';
import { CSV_MEDIA_TYPE } from '../text/csv';
import { XLSX_MEDIA_TYPE } from '../workbook';

import { openTextFile } from './textFile';
import { openWorkbookFile, WORKBOOK_ROWS } from './workbookFile';

type Settings = Omit<Layout, 'columns'>;

/** Formats that must take any document unread, however many there are. */
const PLAIN_FORMATS = ['csv', 'xlsx'];

const fileTypeOf = ({ file, delimiter }: Settings) => {
  if (file === 'workbook') return { extension: 'xlsx', mediaType: XLSX_MEDIA_TYPE };
  const isCsv = file === 'delimited' && (delimiter === ',' || delimiter === ';');
  return isCsv ? { extension: 'csv', mediaType: CSV_MEDIA_TYPE } : { extension: 'txt', mediaType: 'text/plain' };
};

const limitsOf = <Frozen extends FrozenDocument>(table: Table<Frozen>): FileLimits<Frozen> | undefined => {
  const rows = Math.min(table.rowsPerFile ?? Infinity, table.file === 'workbook' ? WORKBOOK_ROWS : Infinity);
  if (rows === Infinity && table.ordersPerFile === null) return undefined;
  return {
    documents: table.ordersPerFile ?? Infinity,
    rows: table.headingRow ? rows - 1 : rows,
    rowsOf: (document) => (table.rowPer === 'line' ? document.lines.length : (table.partsOf?.(document).length ?? 1)),
  };
};

const sizeChecks = <Frozen extends FrozenDocument>(
  { kind, rowsPerFile }: Settings,
  limits?: FileLimits<Frozen>,
): Check<Frozen>[] => {
  if (!limits || rowsPerFile === null) return [];
  const code = kind === 'orders' ? 'order_too_many_rows' : 'payment_too_many_rows';
  const finding = problem('too_many_rows', { code, params: { rows: limits.rows } }, null);
  return [(document) => (limits.rowsOf(document) > limits.rows ? [finding] : [])];
};

const matchesByName = (columns: readonly ColumnFacts[]) => {
  const matches = (...labels: FieldLabel[]) =>
    columns.some(({ matched, field }) => matched && labels.includes(field.label));
  return {
    customer:
      matches('holds_customer_name') &&
      !matches('holds_customer_code', 'holds_customer_tax_id', 'holds_customer_bare_tax_id'),
    product: matches('holds_product_name') && !matches('holds_product_code'),
  };
};

/** The one writer behind every table format, built in or a company's own. */
export const layoutFormat = <Frozen extends FrozenDocument>(
  table: Table<Frozen>,
  codes: Codes,
  target: Target,
): FormatWriter<Frozen> => {
  const limits = limitsOf(table);
  const setup = { style: cellStyleOf(table), codes, target, notesGuards: !PLAIN_FORMATS.includes(table.name) };
  const checks = [...columnChecks(table, setup), ...sizeChecks(table, limits)];
  const text = layoutText(table, codes);
  return {
    ...fileTypeOf(table),
    limits,
    matchesByName: matchesByName(table.columns),
    needsCheck: checks.length > 0,
    check: (document) => checks.flatMap((check) => check(document)),
    openFile: () =>
      table.file === 'workbook' ? openWorkbookFile(table, codes) : openTextFile({ ...text, encoding: table.encoding }),
  };
};
