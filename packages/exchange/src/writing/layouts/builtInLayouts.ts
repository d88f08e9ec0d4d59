import {
  type ExportProfile,
  type Layout,
  type LayoutField,
  type LayoutInput,
  layoutSchema,
  type TableFormat,
  type PaymentTableFormat,
} from '@sfr/contract';
import { type BatchKind } from '@sfr/domain';

type ColumnInput = LayoutInput['columns'][number];
type Declared = Omit<LayoutInput, 'name' | 'basedOn' | 'kind'>;

const cell = (heading: string, field: LayoutField, width?: number): ColumnInput => ({ heading, field, width });

/** A column whose value the target looks up. */
const key = (heading: string, field: LayoutField, width?: number): ColumnInput => ({
  ...cell(heading, field, width),
  matched: true,
});

const blank = (...headings: string[]): ColumnInput[] => headings.map((heading) => cell(heading, 'constant'));

const constant = (heading: string, value: string, field: LayoutField = 'constant'): ColumnInput => ({
  heading,
  field,
  value,
});

const PLAIN_FIELDS = [
  'document',
  'order_number',
  'order_id',
  'date',
  'customer_code',
  'customer_tax_id',
  'customer_name',
  'seller_code',
  'line',
  'product_code',
  'product_name',
  'supplier',
  'qty',
  'unit_price',
  'discount_pct',
  'net',
  'tax',
  'gross',
  'currency',
] as const;

const PLAIN_COLUMNS = PLAIN_FIELDS.map((field) => cell(field, field));

const ORDER_LAYOUTS: Record<TableFormat, Declared> = {
  csv: { columns: PLAIN_COLUMNS },
  xlsx: { file: 'workbook', columns: PLAIN_COLUMNS },
  xero: {
    rowsPerFile: 500,
    columns: [
      key('*ContactName', 'customer_name', 255),
      ...blank('EmailAddress', 'POAddressLine1', 'POAddressLine2', 'POAddressLine3', 'POAddressLine4'),
      ...blank('POCity', 'PORegion', 'POPostalCode', 'POCountry'),
      key('*InvoiceNumber', 'document', 255),
      cell('Reference', 'order_number', 255),
      cell('*InvoiceDate', 'posting_date'),
      cell('*DueDate', 'due_date'),
      ...blank('Total'),
      key('InventoryItemCode', 'product_code', 30),
      cell('*Description', 'product_name'),
      cell('*Quantity', 'qty'),
      cell('*UnitAmount', 'unit_price'),
      cell('Discount', 'discount_pct'),
      key('*AccountCode', 'sales_account', 10),
      key('*TaxType', 'tax_code'),
      cell('TaxAmount', 'tax'),
      ...blank('TrackingName1', 'TrackingOption1', 'TrackingName2', 'TrackingOption2'),
      cell('Currency', 'currency'),
      ...blank('BrandingTheme'),
    ],
  },
  'quickbooks-online': {
    rowsPerFile: 1_000,
    ordersPerFile: 100,
    columns: [
      key('*InvoiceNo', 'document', 21),
      key('*Customer', 'customer_name'),
      cell('*InvoiceDate', 'posting_date'),
      cell('*DueDate', 'due_date'),
      ...blank('Terms', 'Location'),
      cell('Memo', 'order_summary'),
      key('Item(Product/Service)', 'product_name', 100),
      cell('ItemDescription', 'product_code'),
      cell('ItemQuantity', 'qty'),
      cell('ItemRate', 'fine_net_price'),
      cell('*ItemAmount', 'net'),
      key('ItemTaxCode', 'tax_code'),
      cell('ItemTaxAmount', 'tax'),
      cell('Currency', 'currency'),
      cell('Service Date', 'delivery_date'),
    ],
  },
  sage50: {
    rowPer: 'rate',
    dateStyle: 'DD/MM/YYYY',
    encoding: 'windows-1252',
    columns: [
      constant('Type', 'SI'),
      key('Account Reference', 'customer_code', 8),
      key('Nominal A/C Ref', 'sales_account', 8),
      constant('Department Code', '0'),
      cell('Date', 'posting_date'),
      key('Reference', 'document', 30),
      cell('Details', 'customer_name', 60),
      cell('Net Amount', 'order_net'),
      key('Tax Code', 'tax_code'),
      cell('Tax Amount', 'order_tax'),
    ],
  },
  odoo: {
    orderCells: 'blank',
    columns: [
      cell('id', 'order_external_id'),
      key('name', 'document'),
      key('partner_id', 'customer_name'),
      cell('date_order', 'posting_date'),
      cell('client_order_ref', 'po_or_order_number'),
      cell('order_line/id', 'line_external_id'),
      key('order_line/product_id', 'product_code'),
      cell('order_line/name', 'product_name'),
      cell('order_line/product_uom_qty', 'qty'),
      cell('order_line/price_unit', 'unit_price'),
      cell('order_line/discount', 'discount_pct'),
      key('order_line/tax_ids', 'tax_code'),
    ],
  },
  tryton: {
    orderCells: 'blank',
    columns: [
      key('reference', 'document'),
      key('party', 'customer_name'),
      cell('sale_date', 'posting_date'),
      key('lines/product', 'product_code'),
      key('lines/unit', 'unit_code'),
      cell('lines/description', 'product_name'),
      cell('lines/quantity', 'qty'),
      cell('lines/unit_price', 'net_price'),
      key('lines/taxes', 'tax_code'),
      cell('description', 'po_number'),
      cell('shipping_date', 'delivery_date'),
      cell('comment', 'note'),
    ],
  },
  siigo: {
    file: 'workbook',
    sheet: 'Hoja1',
    dateStyle: 'DD/MM/YYYY',
    rowsPerFile: 500,
    columns: [
      key('Tipo de comprobante', 'voucher_type'),
      key('Consecutivo', 'document_digits', 11),
      key('Identificación tercero', 'customer_bare_tax_id'),
      cell('Sucursal', 'customer_branch'),
      ...blank('Código centro/subcentro de costos'),
      // Siigo's own heading ends in two spaces.
      cell('Fecha de elaboración  ', 'posting_date'),
      ...blank('Sigla Moneda', 'Tasa de cambio', 'Nombre contacto', 'Email Contacto'),
      cell('Orden de compra', 'po_number'),
      ...blank('Orden de entrega', 'Fecha orden de entrega'),
      key('Código producto', 'product_code'),
      cell('Descripción producto', 'product_name'),
      key('Identificación vendedor', 'seller_id'),
      cell('Código de Bodega', 'warehouse'),
      cell('Cantidad producto', 'qty'),
      cell('Valor unitario', 'unit_price'),
      cell('Valor Descuento', 'discount_amount'),
      ...blank('Base AIU', 'Identificación ingreso para terceros'),
      key('Código impuesto cargo', 'tax_code'),
      ...blank('Código impuesto cargo dos', 'Código impuesto retención', 'Código ReteICA', 'Código ReteIVA'),
      key('Código forma de pago', 'terms_code'),
      cell('Valor Forma de Pago', 'total_taxed_per_line'),
      cell('Fecha Vencimiento', 'due_date'),
      cell('Observaciones', 'number_and_note'),
    ],
  },
  erpnext: {
    orderCells: 'blank',
    columns: [
      key('customer', 'customer_name'),
      key('company', 'company_name'),
      cell('transaction_date', 'posting_date'),
      cell('delivery_date', 'delivery_or_posting_date'),
      key('po_no', 'document'),
      cell('currency', 'currency'),
      key('items.item_code', 'product_code'),
      cell('items.qty', 'qty'),
      key('items.uom', 'unit_code'),
      cell('items.rate', 'net_price'),
      key('items.warehouse', 'warehouse'),
      key('items.item_tax_template', 'tax_template'),
      cell('taxes.charge_type', 'charge_type'),
      key('taxes.account_head', 'charge_account'),
      cell('taxes.description', 'charge_account'),
      cell('taxes.rate', 'charge_pct'),
    ],
  },
};

const PLAIN_PAYMENT_FIELDS = [
  'receipt',
  'payment_id',
  'date',
  'customer_code',
  'customer_name',
  'seller_code',
  'method',
  'reference',
  'invoice',
  'amount',
  'currency',
] as const;

const PLAIN_PAYMENT_COLUMNS = PLAIN_PAYMENT_FIELDS.map((field) => cell(field, field));

const PAYMENT_LAYOUTS: Record<PaymentTableFormat, Declared> = {
  csv: { columns: PLAIN_PAYMENT_COLUMNS },
  xlsx: { file: 'workbook', columns: PLAIN_PAYMENT_COLUMNS },
  xero: {
    rowPer: 'order',
    rowsPerFile: 1_000,
    columns: [
      cell('*Date', 'posting_date'),
      cell('*Amount', 'payment_amount'),
      cell('Payee', 'customer_name'),
      cell('Description', 'payment_summary'),
      cell('Reference', 'reference_or_receipt'),
      cell('Cheque Number', 'cheque_number'),
    ],
  },
  sage50: {
    rowPer: 'order',
    dateStyle: 'DD/MM/YYYY',
    encoding: 'windows-1252',
    columns: [
      constant('Type', 'SA'),
      key('Account Reference', 'customer_code', 8),
      key('Nominal A/C Ref', 'deposit_account', 8),
      constant('Department Code', '0'),
      cell('Date', 'posting_date'),
      key('Reference', 'receipt', 30),
      cell('Details', 'payment_summary', 60),
      cell('Net Amount', 'payment_amount'),
      constant('Tax Code', 'T9'),
      constant('Tax Amount', '0.00'),
    ],
  },
  odoo: {
    rowPer: 'order',
    columns: [
      cell('id', 'payment_external_id'),
      constant('payment_type', 'inbound'),
      constant('partner_type', 'customer'),
      key('partner_id', 'customer_name'),
      cell('amount', 'payment_amount'),
      cell('date', 'posting_date'),
      key('journal_id', 'deposit_account'),
      cell('memo', 'payment_summary'),
    ],
  },
  erpnext: {
    orderCells: 'blank',
    columns: [
      constant('Series', 'ACC-PAY-.YYYY.-', 'order_constant'),
      constant('Payment Type', 'Receive', 'order_constant'),
      constant('Party Type', 'Customer', 'order_constant'),
      key('Party', 'customer_name'),
      cell('Posting Date', 'posting_date'),
      cell('Paid Amount', 'payment_amount'),
      cell('Received Amount', 'payment_amount'),
      key('Account Paid From', 'receivable_account'),
      key('Account Paid To', 'deposit_account'),
      key('Mode of Payment', 'method_name'),
      cell('Cheque/Reference No', 'reference_or_receipt'),
      cell('Cheque/Reference Date', 'date'),
      key('Company', 'company_name'),
      constant('Type (Payment References)', 'Sales Invoice', 'invoice_constant'),
      key('Name (Payment References)', 'invoice'),
      cell('Allocated (Payment References)', 'invoice_amount'),
    ],
  },
};

const LAYOUTS: Record<BatchKind, Partial<Record<string, Declared>>> = {
  orders: ORDER_LAYOUTS,
  payments: PAYMENT_LAYOUTS,
};

/** These have editions that read dates in different orders. */
export const followsDateOrder = (format: string): boolean => format === 'xero' || format === 'quickbooks-online';

export const isTableFormat = (kind: BatchKind, name: string): name is TableFormat => Object.hasOwn(LAYOUTS[kind], name);

export const builtInLayout = (
  kind: BatchKind,
  format: TableFormat,
  dateOrder: ExportProfile['dateOrder'] = 'dmy',
): Layout =>
  layoutSchema.parse({
    ...LAYOUTS[kind][format],
    ...(followsDateOrder(format) && { dateStyle: dateOrder === 'dmy' ? 'DD/MM/YYYY' : 'MM/DD/YYYY' }),
    kind,
    name: format,
    basedOn: format,
  });
