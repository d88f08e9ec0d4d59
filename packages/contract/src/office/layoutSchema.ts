import { LIMITS } from '@sfr/domain';
import { type Message, saying } from '@sfr/messages';
import * as z from 'zod';

/** The formats that are declared layouts, which a company's own layout can start from. */
export const TABLE_FORMATS = ['csv', 'xlsx', 'xero', 'quickbooks-online', 'sage50', 'odoo', 'tryton'] as const;

export const BUILT_IN_FORMATS = [...TABLE_FORMATS, 'quickbooks-iif', 'ubl', 'journal', 'json'] as const;

/** Cells that belong to the order. A layout can leave them blank after the order's first row. */
export const ORDER_FIELDS = [
  'document',
  'document_digits',
  'order_number',
  'order_id',
  'order_external_id',
  'order_summary',
  'date',
  'posting_date',
  'due_date',
  'terms_days',
  'customer_code',
  'customer_tax_id',
  'customer_name',
  'customer_contact',
  'customer_phone',
  'customer_address',
  'customer_area',
  'seller_code',
  'currency',
  'order_discount',
  'order_net',
  'order_tax',
  'order_total',
  'receivable_account',
  'order_constant',
] as const;

/** Cells that are filled on every row, whether a row is a line or an order. */
export const ROW_FIELDS = [
  'sales_account',
  'discount_account',
  'tax_account',
  'tax_code',
  'tax_pct',
  'constant',
] as const;

export const LINE_FIELDS = [
  'line',
  'line_external_id',
  'product_code',
  'product_name',
  'barcode',
  'supplier',
  'unit',
  'unit_code',
  'qty',
  'unit_price',
  'discount_pct',
  'discount_amount',
  'net_price',
  'fine_net_price',
  'net',
  'tax',
  'gross',
] as const;

export const LAYOUT_FILES = ['delimited', 'fixed-width', 'workbook'] as const;
export const LAYOUT_DELIMITERS = [',', ';', '\t', '|'] as const;
export const LAYOUT_ENCODINGS = ['utf-8', 'utf-8-bom', 'windows-1252', 'iso-8859-1', 'ascii'] as const;
export const DATE_STYLES = [
  'YYYY-MM-DD',
  'DD/MM/YYYY',
  'MM/DD/YYYY',
  'DD-MM-YYYY',
  'DD.MM.YYYY',
  'YYYY/MM/DD',
  'YYYYMMDD',
  'DDMMYYYY',
] as const;

export const MAX_LAYOUT_COLUMNS = 100;

export const isLineField = (field: LayoutField): field is LineField => LINE_FIELDS.some((name) => name === field);

export const isConstantField = (field: LayoutField): boolean => field === 'constant' || field === 'order_constant';

export const isBuiltInFormat = (name: string): name is BuiltInFormat =>
  BUILT_IN_FORMATS.some((format) => format === name);

const cellTextSchema = z
  .string()
  .max(LIMITS.nameLength)
  .regex(/^\P{Cc}*$/u, saying({ code: 'field_not_one_line' }));

const limitSchema = (max: number) => z.number().int().min(1).max(max).nullable().default(null);

export const layoutColumnSchema = z.object({
  heading: cellTextSchema,
  field: z.enum([...ORDER_FIELDS, ...ROW_FIELDS, ...LINE_FIELDS]),
  /** The text of a constant. */
  value: cellTextSchema.default(''),
  /** The most characters that the target takes. In a fixed-width file, the cell is padded to it. */
  width: limitSchema(4_000),
  /** The target looks this value up, so it must be there and arrive unchanged. */
  matched: z.boolean().default(false),
});

const layoutShape = z.object({
  name: z
    .string()
    .trim()
    .regex(/^[\p{L}\p{N}][\p{L}\p{N} ._-]{0,39}$/u, saying({ code: 'bad_layout_name' })),
  /** It keeps that format's default codes and rules. */
  basedOn: z.enum(TABLE_FORMATS).default('csv'),
  columns: z
    .array(layoutColumnSchema)
    .min(1, saying({ code: 'enter_column' }))
    .max(MAX_LAYOUT_COLUMNS),
  rowPer: z.enum(['line', 'order']).default('line'),
  orderCells: z.enum(['repeated', 'blank']).default('repeated'),
  file: z.enum(LAYOUT_FILES).default('delimited'),
  delimiter: z.enum(LAYOUT_DELIMITERS).default(','),
  headingRow: z.boolean().default(true),
  dateStyle: z.enum(DATE_STYLES).default('YYYY-MM-DD'),
  decimalMark: z.enum(['.', ',']).default('.'),
  encoding: z.enum(LAYOUT_ENCODINGS).default('utf-8'),
  /** The heading row counts. */
  rowsPerFile: limitSchema(10_000_000),
  ordersPerFile: limitSchema(10_000_000),
});

export const layoutSchema = layoutShape.superRefine((layout, context) => {
  const refuse = (why: Message, ...path: (string | number)[]) =>
    context.addIssue({ code: 'custom', message: saying(why), path });

  if (layout.headingRow && layout.rowsPerFile === 1) refuse({ code: 'layout_needs_more_rows' }, 'rowsPerFile');
  layout.columns.forEach(({ field, value, width }, index) => {
    if (layout.rowPer === 'order' && isLineField(field)) {
      refuse({ code: 'layout_line_in_order_row' }, 'columns', index, 'field');
    }
    if (layout.file === 'fixed-width' && width === null) {
      refuse({ code: 'layout_needs_width' }, 'columns', index, 'width');
    }
    if (isConstantField(field) && value.length > (width ?? Infinity)) {
      refuse({ code: 'layout_text_too_wide' }, 'columns', index, 'value');
    }
  });
});

export type TableFormat = (typeof TABLE_FORMATS)[number];
export type BuiltInFormat = (typeof BUILT_IN_FORMATS)[number];
export type LineField = (typeof LINE_FIELDS)[number];
export type LayoutColumn = z.infer<typeof layoutColumnSchema>;
export type LayoutField = LayoutColumn['field'];
export type Layout = z.infer<typeof layoutShape>;
export type LayoutInput = z.input<typeof layoutShape>;
