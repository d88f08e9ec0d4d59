import type { ColumnName, ImportKind } from '@sfr/contract';

// Each list runs from the surest heading to the loosest. Case, accents, spaces and punctuation do not count.

const headings = (...lists: string[]): string[] => lists.flatMap((list) => list.split(', '));

const CUSTOMER_CODE = headings(
  'customer code, customer id, customer no, customer number, account code, account no, account number',
  'account ref, account reference, a/c, código cliente, código de cliente, cod cliente, no cliente',
);
const CUSTOMER_NAME = headings(
  'customer name, company name, business name, account name, razón social, nombre del cliente, nombre cliente',
);
const CUSTOMER = [...CUSTOMER_CODE, ...headings('client, cliente, account, cuenta')];
const TAX_ID = headings(
  'tax id, tax number, vat, vat number, vat no, vat reg no, vat registration number',
  'nit, nif, cif, nif/cif, cif/nif, rut, ruc, rfc, cuit, identificación',
);
const PRODUCT_CODE = headings(
  'product code, product id, item code, item no, stock code, sku, internal reference',
  'código producto, código de producto, código artículo, cod producto, cod artículo, code, código, cod',
  'referencia interna, referencia',
);
const PRODUCT = [...PRODUCT_CODE, ...headings('item, producto, artículo')];
const SELLER = headings('seller code, salesperson, sales rep, rep, employee id, vendedor, asesor, comercial, agente');
// "Unit price" can be what we pay, so it gives way to a heading that says what we charge.
const PRICE = headings(
  'sale price, sales price, sales unit price, selling price, sales price/rate, unit price, list price',
  'precio de venta, precio venta, precio, precio unitario',
);
const PRICE_LIST = headings('list, price level, lista de precios, lista, tarifa');
const STOCK = headings(
  'units in stock, in stock, on hand, quantity on hand, qty on hand, quantity in stock',
  'existencia, existencias, stock actual, inventario',
);
const QUANTITY = headings('qty, quantity, cantidad');
const ORDER = headings('order id, order no, order number, sales order, pedido, no pedido, n pedido');

/** Headings that say the opposite of their column: a discontinued product is not active. */
export const NEGATED_HEADINGS = headings('discontinued, inactive, retired, descontinuado, inactivo');

const ACTIVE = ['activo', 'activa', ...NEGATED_HEADINGS];

export const USUAL_HEADINGS: { [Kind in ImportKind]: Partial<Record<ColumnName<Kind>, string[]>> } = {
  customers: {
    code: [...CUSTOMER_CODE, ...headings('código, cod, id, account, cuenta')],
    name: [...CUSTOMER_NAME, ...headings('nombre, company, customer, cliente')],
    tax_id: TAX_ID,
    contact: headings('contact name, contacto, persona de contacto'),
    phone: headings('telephone, phone number, telephone number, main phone, tel, teléfono, mobile, celular, móvil'),
    address: headings('street, street 1, address 1, address line 1, billing address, dirección, domicilio'),
    area: headings('zone, zona, territory, district, barrio, city, town, ciudad, población, localidad, region'),
    price_list: PRICE_LIST,
    credit_limit: headings(
      'límite de crédito, límite crédito, cupo, cupo de crédito, riesgo concedido, riesgo máximo, límite de riesgo',
    ),
    terms_days: headings('credit days, due days, payment due days, plazo, días de crédito, días crédito'),
    seller: SELLER,
    lat: ['latitud'],
    lng: headings('lon, long, longitud'),
  },
  products: {
    code: [...PRODUCT_CODE, 'id'],
    name: headings(
      'product name, item name, product/service name, nombre, description, descripción, product, producto, artículo',
    ),
    barcode: headings('ean, ean13, upc, gtin, código de barras, código barras, cod barras'),
    supplier: headings('supplier name, vendor, preferred vendor, proveedor, supplier id'),
    pack_content: headings('pack size, units per pack, contenido, embalaje, unidades por caja, uds/caja'),
    unit: headings('uom, unit of measure, unit of sale, unidad, unidad de medida'),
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
      ...headings('customer full name, customer display name, partner, invoice partner display name, tercero'),
      ...headings('contact, contact name, name, nombre'),
      ...TAX_ID,
    ],
    balance: headings(
      'amount due, amount due signed, balance due, due amount, outstanding, outstanding amount, amount outstanding',
      'open amount, remaining amount, residual, total due, total outstanding',
      'saldo pendiente, importe pendiente, pendiente, total cartera, saldo',
    ),
    number: headings(
      'invoice no, invoice number, invoice, document no, document number, doc no, num, número',
      'no factura, n factura, num factura, número factura, número de factura, factura, document, documento',
      'ref, no, reference',
    ),
    issue_date: headings(
      'invoice date, invoice/bill date, document date, posting date, transaction date, issued',
      'fecha de emisión, fecha emisión, f emisión, fecha factura, fecha de factura, f factura, fecha documento',
      'emisión, date, fecha',
    ),
    due_date: headings(
      'date due, due, fecha de vencimiento, fecha vencimiento, f vencimiento, fecha vto, f vto, fecha venc',
      'vencimiento, vence, vto',
    ),
    amount: headings('invoice amount, invoice total, total signed, valor factura, valor, importe, monto'),
    kind: headings('transaction type, document type, type, tipo de documento, tipo documento, tipo'),
    order: [...ORDER, ...headings('source document, po number, po, invoice reference')],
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

/** Beside one of these, "Total" is what is still owed. In any other list it is what was invoiced. */
export const AGEING_HEADINGS = headings('current, not due, not yet due, corriente, por vencer, no vencido');
