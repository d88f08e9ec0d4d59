import {
  type ExportProfile,
  type Layout,
  type LayoutField,
  type LayoutInput,
  layoutSchema,
  type TableFormat,
} from '@sfr/contract';

type ColumnInput = LayoutInput['columns'][number];
type Declared = Omit<LayoutInput, 'name' | 'basedOn'>;

const cell = (heading: string, field: LayoutField, width?: number): ColumnInput => ({ heading, field, width });

/** A column whose value the target looks up. */
const key = (heading: string, field: LayoutField, width?: number): ColumnInput => ({
  ...cell(heading, field, width),
  matched: true,
});

const blank = (...headings: string[]): ColumnInput[] => headings.map((heading) => cell(heading, 'constant'));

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

const LAYOUTS: Record<TableFormat, Declared> = {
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
      key('Item(Product/Service)', 'product_name'),
      cell('ItemDescription', 'product_code'),
      cell('ItemQuantity', 'qty'),
      cell('ItemRate', 'fine_net_price'),
      cell('*ItemAmount', 'net'),
      key('ItemTaxCode', 'tax_code'),
      cell('ItemTaxAmount', 'tax'),
      cell('Currency', 'currency'),
      ...blank('Service Date'),
    ],
  },
  sage50: {
    rowPer: 'order',
    dateStyle: 'DD/MM/YYYY',
    encoding: 'windows-1252',
    columns: [
      { ...cell('Type', 'constant'), value: 'SI' },
      key('Account Reference', 'customer_code', 8),
      key('Nominal A/C Ref', 'sales_account', 8),
      { ...cell('Department Code', 'constant'), value: '0' },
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
      cell('client_order_ref', 'order_number'),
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
    ],
  },
};

/** These have editions that read dates in different orders. */
export const followsDateOrder = (format: string): boolean => format === 'xero' || format === 'quickbooks-online';

export const builtInLayout = (format: TableFormat, dateOrder: ExportProfile['dateOrder'] = 'dmy'): Layout =>
  layoutSchema.parse({
    ...LAYOUTS[format],
    ...(followsDateOrder(format) && { dateStyle: dateOrder === 'dmy' ? 'DD/MM/YYYY' : 'MM/DD/YYYY' }),
    name: format,
    basedOn: format,
  });
