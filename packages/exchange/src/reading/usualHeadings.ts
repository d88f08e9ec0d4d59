import type { ImportKind } from '@sfr/contract';

import { keysIn } from './headingKey';

// Each list runs from the surest heading to the loosest.

const CUSTOMER_CODE = keysIn(
  'customer code, customer id, customer no, customer number, account code, account no, account number',
  'account ref, account reference, a/c, código cliente, código de cliente, código del cliente, cod cliente',
  'no cliente, id cliente, clave cliente',
);
const CUSTOMER_NAME = keysIn(
  'customer name, company name, business name, account name, razón social, nombre del cliente, nombre cliente',
  'nombre o razón social, nombre tercero, nombre del tercero',
);
const CUSTOMER = [...CUSTOMER_CODE, ...keysIn('customer, client, cliente, account, cuenta')];
const TAX_ID = keysIn(
  'tax id, tax number, tax no, vat, vat number, vat no, vat reg no, vat registration number, gstin, abn, ein',
  'nit, nit cliente, nit/cc, cc/nit, nit o cédula, nit/cédula, nif, cif, nif/cif, cif/nif, rut, ruc, rfc, cuit, rnc',
  'identificación, número de identificación, no identificación, identificación tercero, cédula',
);
const BRANCH = keysIn('branch code, branch no, sucursal, código sucursal, código de sucursal, suc');
const PRODUCT_CODE = keysIn(
  'product code, product id, item code, item id, item no, item number, stock code, sku, internal reference',
  'código producto, código de producto, código del producto, código artículo, cod producto, cod artículo',
  'code, código, cod, clave, referencia interna, referencia',
);
const PRODUCT = [...PRODUCT_CODE, ...keysIn('item, producto, artículo')];
const SELLER_CODE = keysIn(
  'seller code, salesperson code, código vendedor, código de vendedor, código del vendedor, cod vendedor',
);
const SELLER = [
  ...SELLER_CODE,
  ...keysIn('salesperson, sales rep, rep, employee id, vendedor, asesor, comercial, agente'),
];
// "Unit price" can be what we pay, so it gives way to a heading that says what we charge.
const PRICE = keysIn(
  'sale price, sales price, sales unit price, selling price, sales price/rate, unit price, list price',
  'precio de venta, precio venta, precio, precio unitario, precio de lista, valor unitario, vr unitario, vlr unitario',
  'price excl vat, price excl tax, net price, precio sin iva, precio antes de iva, precio neto',
);
/** Beside one of these, every price has its tax in it. */
export const GROSS_PRICE_HEADINGS = keysIn(
  'price incl vat, price inc vat, price incl tax, price with tax, precio con iva, precio iva incluido',
  'precio de venta con iva',
);
const INCLUDES_TAX = keysIn('price includes vat, incluye iva, iva incluido, incluye iva en precio de venta');
const PRICE_LIST = keysIn(
  'list, price level, price list code, lista de precios, lista de precio, lista precios, lista, tarifa',
);
const STOCK = keysIn(
  'units in stock, in stock, on hand, quantity on hand, qty on hand, quantity in stock',
  'existencia, existencias, stock actual, inventario',
);
const QUANTITY = keysIn('qty, quantity, cantidad, cant');
const ORDER = keysIn('order id, order no, order number, sales order, pedido, no pedido, n pedido, número de pedido');
const INVOICE = keysIn(
  'invoice no, invoice number, invoice num, invoice, inv no, bill no, voucher no, invoice/cm',
  'document no, document number, doc no, doc num, transaction no, num, número',
  'no factura, n factura, nro factura, num factura, número factura, número de factura, factura, folio',
  'no documento, nro documento, número de documento, document, documento, comprobante',
);

/** Headings that say the opposite of their column: a discontinued product is not active. */
export const NEGATED_HEADINGS = keysIn('discontinued, inactive, retired, descontinuado, inactivo');

const ACTIVE = [...keysIn('activo, activa, estado, status'), ...NEGATED_HEADINGS];

export const USUAL_HEADINGS: Record<ImportKind, Partial<Record<string, string[]>>> = {
  customers: {
    code: [...CUSTOMER_CODE, ...keysIn('código, cod, clave, id, account, cuenta')],
    name: [...CUSTOMER_NAME, ...keysIn('nombre, company, customer, cliente, tercero')],
    shop_name: keysIn(
      'trade name, trading name, store name, nombre comercial, establecimiento, nombre del negocio, negocio',
    ),
    tax_id: TAX_ID,
    branch: BRANCH,
    contact: keysIn('contact name, contacto, persona de contacto'),
    phone: keysIn('telephone, phone number, telephone number, main phone, tel, teléfono, mobile, celular, móvil'),
    email: keysIn('email address, e-mail, mail, correo electrónico, correo'),
    address: keysIn('street, street 1, address 1, address line 1, billing address, dirección, domicilio'),
    area: keysIn('zone, zona, territory, district, barrio, city, town, ciudad, población, localidad, region'),
    price_list: PRICE_LIST,
    credit_limit: keysIn(
      'límite de crédito, límite crédito, cupo, cupo de crédito, cupo crédito, riesgo concedido, riesgo máximo',
      'límite de riesgo',
    ),
    terms_days: keysIn(
      'credit days, due days, payment due days, plazo, días de crédito, días crédito, días de plazo, plazo de pago',
      'terms, payment terms, condiciones de pago, condición de pago, forma de pago',
    ),
    seller: SELLER,
    status: keysIn('estado, active, activo, inactive, inactivo, blocked, bloqueado, on hold'),
    tax_exempt: keysIn('exempt, exento, exento de iva'),
    lat: keysIn('latitud'),
    lng: keysIn('lon, long, longitud'),
  },
  products: {
    code: [...PRODUCT_CODE, 'id'],
    name: keysIn(
      'product name, item name, product/service name, nombre del producto, nombre, description, item description',
      'descripción, product, producto, artículo',
    ),
    barcode: keysIn('ean, ean13, upc, gtin, código de barras, código barras, cod barras'),
    supplier: keysIn('supplier name, vendor, preferred vendor, proveedor, supplier id'),
    category: keysIn('product category, item group, group, categoría, línea, familia, grupo'),
    case_qty: keysIn(
      'units per case, case size, unidades por caja, unidades x caja, uds/caja, und/caja, und x caja, embalaje',
    ),
    pack_content: keysIn('pack size, units per pack, contenido'),
    unit: keysIn('uom, unit of measure, unit of sale, unidad, unidad de medida'),
    stock: STOCK,
    price: [...PRICE, ...GROSS_PRICE_HEADINGS],
    tax_pct: keysIn(
      'tax rate, vat rate, tarifa iva, tarifa de iva, porcentaje iva, iva, igv, itbis, vat, tax, impuesto, taxable',
    ),
    includes_tax: INCLUDES_TAX,
    active: ACTIVE,
  },
  prices: {
    product: PRODUCT,
    price_list: PRICE_LIST,
    price: [...PRICE, ...GROSS_PRICE_HEADINGS],
    min_qty: keysIn('min quantity, minimum quantity, cantidad mínima, desde'),
    includes_tax: INCLUDES_TAX,
  },
  stock: { product: PRODUCT, stock: [...STOCK, ...QUANTITY, ...keysIn('disponible, saldo')] },
  allowed: { seller: SELLER, product: PRODUCT },
  routes: {
    seller: SELLER,
    customer: [...CUSTOMER, ...TAX_ID, ...keysIn('code, código')],
    branch: BRANCH,
    sequence: keysIn('stop, position, visit order, order, secuencia, orden de visita, orden'),
    name: keysIn('route, ruta'),
    date: keysIn('fecha'),
    weekday: keysIn('day of week, visit day, day, days, día de la semana, día de visita, días de visita, día, días'),
    every_weeks: keysIn('frequency, frecuencia, frecuencia de visita, periodicidad'),
    week: keysIn('semana'),
  },
  reasons: {
    code: keysIn('código, cod'),
    label: keysIn(
      'reason, name, description, motivo de no venta, motivo de no compra, causal de no compra, causal de no venta',
      'motivo, causal, descripción, nombre',
    ),
    category: keysIn('categoría'),
    position: keysIn('order, orden'),
    requires_note: keysIn('note required, requiere observación, requiere comentario, observación obligatoria'),
    active: ACTIVE,
  },
  portfolio: {
    customer: [
      ...CUSTOMER,
      ...CUSTOMER_NAME,
      ...keysIn(
        "customer full name, customer display name, partner, invoice partner display name, party, party's name",
      ),
      ...keysIn('party name, debtor, tercero, deudor, contact, contact name, name, nombre'),
    ],
    tax_id: TAX_ID,
    branch: BRANCH,
    balance: keysIn(
      'amount due signed, amount due, balance due, due amount, outstanding, outstanding amount, amount outstanding',
      'open amount, remaining amount, pending amount, residual, total due, total outstanding',
      'saldo pendiente, importe pendiente, importe adeudado, pendiente, total cartera, saldo total, saldo actual, saldo',
    ),
    number: [...INVOICE, ...keysIn('ref no, ref, no, nro, reference, referencia')],
    issue_date: keysIn(
      'invoice date, invoice/bill date, document date, posting date, transaction date, issued',
      'fecha de emisión, fecha emisión, f emisión, fecha factura, fecha de factura, f factura, fecha documento',
      'fecha de elaboración, emisión, date, fecha',
    ),
    due_date: keysIn(
      'date due, due on, due, fecha de vencimiento, fecha vencimiento, f vencimiento, fecha vto, f vto, fecha venc',
      'fecha vence, vencimiento, vence, vto',
    ),
    amount: keysIn(
      'invoice amount, invoiced amount, invoice total, total signed, valor factura, valor, importe, monto',
    ),
    kind: keysIn('transaction type, document type, voucher type, type, tipo de documento, tipo documento, tipo'),
    order: [...ORDER, ...keysIn('source document, po number, po, invoice reference')],
    status: keysIn(
      'invoice status, document status, estado, estado del documento, state, void, voided, cancelled, anulada, anulado',
    ),
    currency: keysIn('currency code, curr, ccy, moneda, divisa'),
    as_of: keysIn('fecha de corte'),
  },
  history: {
    order: [...ORDER, ...keysIn('order ref, document, number'), ...INVOICE],
    customer: [...CUSTOMER, ...TAX_ID],
    branch: BRANCH,
    date: keysIn('order date, invoice date, fecha, fecha factura, fecha de factura, fecha del pedido'),
    product: PRODUCT,
    qty: QUANTITY,
    unit_price: PRICE,
    discount_pct: keysIn('discount, disc, descuento, dto, dcto'),
  },
  sellers: {
    code: [...SELLER_CODE, ...keysIn('código, cod, id')],
    name: [...keysIn('seller name, nombre del vendedor, nombre vendedor, nombre, seller'), ...SELLER],
  },
  accounting_codes: {
    customer: CUSTOMER,
    product: keysIn('sku, item, producto, artículo'),
    accounting_code: keysIn('código en contabilidad, cod contable'),
    accounting_name: keysIn('nombre en contabilidad'),
  },
};

/** Surer than the column's own name: a report with both shows the running balance under "Balance". */
export const LEADING_HEADINGS: Partial<Record<string, string[]>> = {
  'portfolio.balance': keysIn('open balance'),
  'portfolio.customer': CUSTOMER_CODE,
  'routes.customer': CUSTOMER_CODE,
  'history.customer': CUSTOMER_CODE,
  'routes.seller': SELLER_CODE,
  'customers.seller': SELLER_CODE,
  'prices.product': PRODUCT_CODE,
  'stock.product': PRODUCT_CODE,
  'history.product': PRODUCT_CODE,
};

/** These often mean something else, as "Estado" means a province, so they count only over cells that fit. */
export const DOUBTFUL_HEADINGS = keysIn(
  'estado, status, terms, payment terms, forma de pago, tax, vat, iva, impuesto, desde',
);

/** Beside one of these, "Total" is what is still owed. In any other list it is what was invoiced. */
export const AGEING_HEADINGS = keysIn('current, not due, not yet due, corriente, por vencer, no vencido');
