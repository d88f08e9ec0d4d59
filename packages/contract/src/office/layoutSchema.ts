import { LIMITS, BATCH_KINDS, type BatchKind } from '@sfr/domain';
import { type Message, saying } from '@sfr/messages';
import * as z from 'zod';

/** The formats that are declared layouts, which a company's own layout can start from. */
export const TABLE_FORMATS = [
  'csv',
  'xlsx',
  'xero',
  'quickbooks-online',
  'sage50',
  'odoo',
  'tryton',
  'siigo',
  'erpnext',
] as const;

export const BUILT_IN_FORMATS = [...TABLE_FORMATS, 'quickbooks-iif', 'ubl', 'journal', 'json'] as const;

export const PAYMENT_TABLE_FORMATS = ['csv', 'xlsx', 'xero', 'sage50', 'odoo', 'erpnext'] as const;

export const PAYMENT_FORMATS = [...PAYMENT_TABLE_FORMATS, 'siigo', 'quickbooks-iif', 'journal', 'json'] as const;

const PARTY_FIELDS = [
  'customer_code',
  'customer_tax_id',
  'customer_bare_tax_id',
  'customer_branch',
  'customer_name',
  'customer_contact',
  'customer_phone',
  'customer_address',
  'customer_area',
  'seller_code',
  'seller_id',
  'company_name',
] as const;

/** What a column can hold in a layout of either kind. */
export const SHARED_FIELDS = [
  ...PARTY_FIELDS,
  'document_digits',
  'date',
  'posting_date',
  'currency',
  'receivable_account',
  'order_constant',
  'constant',
  'line',
] as const;

/**
 * What a column can hold. A layout can leave the cells of the `document` blank after its first row. Those of a `row`
 * are filled on every row, whether that is a line or a whole document. A payment's lines are its invoices.
 */
export const LAYOUT_FIELDS = {
  orders: {
    document: [
      'document',
      'document_digits',
      'order_number',
      'order_id',
      'order_external_id',
      'order_summary',
      'po_number',
      'po_or_order_number',
      'note',
      'number_and_note',
      'delivery_date',
      'delivery_or_posting_date',
      'date',
      'posting_date',
      'due_date',
      'terms_days',
      'terms_code',
      ...PARTY_FIELDS,
      'currency',
      'order_discount',
      'order_net',
      'order_tax',
      'order_total',
      'receivable_account',
      'voucher_type',
      'order_constant',
    ],
    line: [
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
      'total_taxed_per_line',
      'tax_template',
      'charge_type',
      'charge_account',
      'charge_pct',
    ],
    row: ['sales_account', 'discount_account', 'tax_account', 'tax_code', 'tax_pct', 'warehouse', 'constant'],
  },
  payments: {
    document: [
      'receipt',
      'document_digits',
      'payment_id',
      'payment_external_id',
      'payment_summary',
      'date',
      'posting_date',
      ...PARTY_FIELDS,
      'method',
      'method_name',
      'reference',
      'reference_or_receipt',
      'cheque_number',
      'currency',
      'payment_amount',
      'receivable_account',
      'deposit_account',
      'receipt_voucher_type',
      'order_constant',
    ],
    line: ['line', 'invoice', 'invoice_due_date', 'amount', 'invoice_amount', 'invoice_constant'],
    row: ['constant'],
  },
} as const;

const fieldsOf = <Kind extends BatchKind>(kind: Kind) => Object.values(LAYOUT_FIELDS[kind]).flat() as FieldOf<Kind>[];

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

const isAmong = (names: readonly string[], name: string) => names.includes(name);

export const isConstantField = (field: string): boolean =>
  isAmong(['constant', 'order_constant', 'invoice_constant'], field);

export const isBuiltInFormat = (name: string): name is BuiltInFormat =>
  BUILT_IN_FORMATS.some((format) => format === name);

const cellTextSchema = z
  .string()
  .max(LIMITS.nameLength)
  .regex(/^\P{Cc}*$/u, saying({ code: 'field_not_one_line' }));

const limitSchema = (max: number) => z.number().int().min(1).max(max).nullable().default(null);

export const layoutColumnSchema = z.object({
  heading: cellTextSchema,
  field: z.enum([...new Set([...fieldsOf('orders'), ...fieldsOf('payments')])]),
  /** The text of a constant. */
  value: cellTextSchema.default(''),
  /** The most characters that the target takes. A fixed-width file counts bytes, and pads the cell to it. */
  width: limitSchema(4_000),
  /** The target looks this value up, so it must be there and arrive unchanged. */
  matched: z.boolean().default(false),
});

const layoutShape = z.object({
  name: z
    .string()
    .trim()
    .regex(/^[\p{L}\p{N}][\p{L}\p{N} ._-]{0,39}$/u, saying({ code: 'bad_layout_name' })),
  kind: z.enum(BATCH_KINDS).default('orders'),
  /** It follows that format's default codes and rules. */
  basedOn: z.enum(TABLE_FORMATS).default('csv'),
  columns: z
    .array(layoutColumnSchema)
    .min(1, saying({ code: 'enter_column' }))
    .max(MAX_LAYOUT_COLUMNS),
  /** `order` is a row for each document, in a layout of payments too. */
  /** With `rate`, an order has a row for each rate of tax, which holds that rate's amounts. */
  rowPer: z.enum(['line', 'order', 'rate']).default('line'),
  orderCells: z.enum(['repeated', 'blank']).default('repeated'),
  file: z.enum(LAYOUT_FILES).default('delimited'),
  delimiter: z.enum(LAYOUT_DELIMITERS).default(','),
  headingRow: z.boolean().default(true),
  dateStyle: z.enum(DATE_STYLES).default('YYYY-MM-DD'),
  decimalMark: z.enum(['.', ',']).default('.'),
  encoding: z.enum(LAYOUT_ENCODINGS).default('utf-8'),
  /** Off for a file that only a program reads, so that "+57 300" goes out as it is. */
  guardsFormulas: z.boolean().default(true),
  /** The name of a workbook's sheet. Blank for "Orders" or "Payments". */
  sheet: z
    .string()
    .regex(/^[\p{L}\p{N} ._-]{0,31}$/u, saying({ code: 'bad_sheet_name' }))
    .default(''),
  /** The heading row counts. */
  rowsPerFile: limitSchema(10_000_000),
  ordersPerFile: limitSchema(10_000_000),
});

export const layoutSchema = layoutShape.superRefine((layout, context) => {
  const refuse = (why: Message, ...path: (string | number)[]) =>
    context.addIssue({ code: 'custom', message: saying(why), path });

  if (layout.headingRow && layout.rowsPerFile === 1) refuse({ code: 'layout_needs_more_rows' }, 'rowsPerFile');
  if (layout.kind === 'payments' && !isAmong(PAYMENT_TABLE_FORMATS, layout.basedOn)) {
    refuse({ code: 'format_takes_no_payments', params: { name: layout.basedOn } }, 'basedOn');
  }
  layout.columns.forEach(({ field, value, width }, index) => {
    if (!isAmong(fieldsOf(layout.kind), field)) {
      refuse({ code: 'layout_field_of_other_kind' }, 'columns', index, 'field');
    }
    if (layout.rowPer !== 'line' && isAmong(LAYOUT_FIELDS[layout.kind].line, field)) {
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
export type PaymentTableFormat = (typeof PAYMENT_TABLE_FORMATS)[number];
export type SharedField = (typeof SHARED_FIELDS)[number];
export type FieldOf<Kind extends BatchKind> = (typeof LAYOUT_FIELDS)[Kind]['document' | 'line' | 'row'][number];
export type LayoutColumn = z.infer<typeof layoutColumnSchema>;
export type LayoutField = LayoutColumn['field'];
export type Layout = z.infer<typeof layoutShape>;
export type LayoutInput = z.input<typeof layoutShape>;
