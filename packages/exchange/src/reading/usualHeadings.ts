import type { ColumnName, ImportKind } from '@sfr/contract';

// Each list runs from the surest heading to the loosest. Case, accents, spaces and punctuation do not count.

const CUSTOMER_CODE = [
  'customer code',
  'customer id',
  'customer no',
  'customer number',
  'account code',
  'account no',
  'account number',
  'account ref',
  'a/c',
  'código cliente',
  'código de cliente',
  'cod cliente',
];
const CUSTOMER_NAME = ['customer name', 'company name', 'business name', 'razón social', 'nombre del cliente'];
const CUSTOMER = [...CUSTOMER_CODE, 'client', 'cliente', 'account', 'cuenta'];
const TAX_ID = ['tax id', 'tax number', 'vat', 'vat number', 'nit', 'nif', 'cif', 'rut', 'ruc', 'rfc', 'cuit'];
const PRODUCT_CODE = ['product code', 'product id', 'item code', 'item no', 'sku', 'código producto', 'referencia'];
const PRODUCT = [...PRODUCT_CODE, 'code', 'código', 'item', 'producto', 'artículo'];
const SELLER = ['seller code', 'salesperson', 'sales rep', 'rep', 'employee id', 'vendedor', 'asesor'];
const PRICE = ['price', 'unit price', 'sale price', 'sales price', 'precio', 'precio de venta', 'precio unitario'];
const PRICE_LIST = ['list', 'price level', 'lista de precios', 'lista', 'tarifa'];
const STOCK = ['units in stock', 'in stock', 'on hand', 'quantity on hand', 'existencia', 'existencias', 'inventario'];
const QUANTITY = ['qty', 'quantity', 'cantidad'];
const ORDER = ['order id', 'order no', 'order number', 'sales order', 'pedido', 'no pedido'];

/** Headings that say the opposite of their column: a discontinued product is not active. */
export const NEGATED_HEADINGS = ['discontinued', 'inactive', 'retired', 'descontinuado', 'inactivo'];

const ACTIVE = ['activo', 'activa', ...NEGATED_HEADINGS];

export const USUAL_HEADINGS: { [Kind in ImportKind]: Partial<Record<ColumnName<Kind>, string[]>> } = {
  customers: {
    code: [...CUSTOMER_CODE, 'código', 'id'],
    name: [...CUSTOMER_NAME, 'nombre', 'company', 'customer', 'cliente'],
    tax_id: TAX_ID,
    contact: ['contact name', 'contacto'],
    phone: ['telephone', 'phone number', 'teléfono', 'mobile', 'celular'],
    address: ['street', 'billing address', 'dirección'],
    area: ['zone', 'zona', 'territory', 'district', 'barrio', 'city', 'ciudad', 'region'],
    price_list: PRICE_LIST,
    credit_limit: ['límite de crédito', 'cupo', 'cupo de crédito'],
    terms_days: ['credit days', 'plazo', 'días de crédito'],
    seller: SELLER,
    lat: ['latitud'],
    lng: ['lon', 'long', 'longitud'],
  },
  products: {
    code: [...PRODUCT_CODE, 'código', 'id'],
    name: ['product name', 'item name', 'nombre', 'description', 'descripción', 'product', 'producto'],
    barcode: ['ean', 'ean13', 'upc', 'gtin', 'código de barras'],
    supplier: ['supplier name', 'vendor', 'proveedor', 'supplier id'],
    pack_content: ['pack size', 'units per pack', 'contenido', 'embalaje'],
    unit: ['uom', 'unit of measure', 'unidad'],
    stock: STOCK,
    price: PRICE,
    active: ACTIVE,
  },
  prices: { product: PRODUCT, price_list: PRICE_LIST, price: PRICE },
  stock: { product: PRODUCT, stock: [...STOCK, ...QUANTITY] },
  allowed: { seller: SELLER, product: PRODUCT },
  routes: {
    seller: SELLER,
    customer: CUSTOMER,
    sequence: ['stop', 'position', 'order', 'secuencia', 'orden'],
    name: ['route', 'ruta'],
    date: ['fecha'],
    weekday: ['day of week', 'day', 'día de la semana', 'día'],
  },
  reasons: {
    code: ['código'],
    label: ['reason', 'name', 'description', 'motivo', 'causal', 'descripción'],
    category: ['categoría'],
    position: ['order', 'orden'],
    active: ACTIVE,
  },
  portfolio: {
    customer: [
      ...CUSTOMER,
      ...CUSTOMER_NAME,
      'customer full name',
      'customer display name',
      'partner',
      'tercero',
      'contact',
      'contact name',
      'name',
      'nombre',
      ...TAX_ID,
    ],
    balance: [
      'amount due',
      'balance due',
      'due amount',
      'outstanding',
      'outstanding amount',
      'amount outstanding',
      'open amount',
      'residual',
      'saldo pendiente',
      'importe pendiente',
      'saldo',
      'pendiente',
    ],
    number: [
      'invoice no',
      'invoice number',
      'invoice',
      'document no',
      'document number',
      'doc no',
      'num',
      'número',
      'no factura',
      'número de factura',
      'factura',
      'document',
      'documento',
      'no',
      'reference',
      'ref',
    ],
    issue_date: [
      'invoice date',
      'document date',
      'posting date',
      'transaction date',
      'issued',
      'fecha de emisión',
      'fecha emisión',
      'fecha factura',
      'fecha de factura',
      'emisión',
      'date',
      'fecha',
    ],
    due_date: ['date due', 'due', 'fecha de vencimiento', 'fecha vencimiento', 'vencimiento', 'vence', 'vto'],
    amount: ['invoice amount', 'invoice total', 'valor factura', 'valor', 'importe', 'monto'],
    kind: ['transaction type', 'document type', 'type', 'tipo de documento', 'tipo'],
    order: [...ORDER, 'source document', 'po number', 'po'],
    as_of: ['fecha de corte'],
  },
  history: {
    order: [...ORDER, 'order ref', 'document', 'number'],
    customer: CUSTOMER,
    date: ['order date', 'fecha'],
    product: PRODUCT,
    qty: QUANTITY,
    unit_price: PRICE,
    discount_pct: ['discount', 'descuento', 'dto'],
  },
};

/** Surer than the column's own name: a report with both shows the running balance under "Balance". */
export const LEADING_HEADINGS: Partial<Record<string, string[]>> = {
  'portfolio.balance': ['open balance'],
  'portfolio.customer': CUSTOMER_CODE,
};
