import { defineWords } from '@sfr/messages';

export const companyWords = defineWords({
  title: { en: 'Company', es: 'Empresa' },
  name: { en: 'Name', es: 'Nombre' },
  nameHint: { en: 'On receipts and statements.', es: 'Aparece en los comprobantes, recibos y estados de cuenta.' },
  language: { en: "Customers' language", es: 'Idioma de los clientes' },
  languageHint: { en: 'Of receipts and statements.', es: 'El de los comprobantes, recibos y estados de cuenta.' },
  currency: { en: 'Currency', es: 'Moneda' },
  currencyHint: {
    en: 'A code such as USD. Changing it converts nothing.',
    es: 'Un código como COP. Cambiarla no convierte nada.',
  },
  timeZone: { en: 'Time zone', es: 'Zona horaria' },
  timeZoneHint: {
    en: "It decides the company's day, such as America/Bogota.",
    es: 'Define el día de la empresa, como America/Bogota.',
  },
  taxRate: { en: 'Tax rate, %', es: 'Tarifa de impuesto, %' },
  taxRateHint: {
    en: 'Orders taken at an earlier rate are held for you.',
    es: 'Los pedidos tomados con una tarifa anterior quedan retenidos.',
  },
  decimals: { en: 'Round orders to', es: 'Redondear los pedidos a' },
  decimalsHint: {
    en: 'Line totals and tax. Prices keep their decimals.',
    es: 'Líneas e impuesto. Los precios conservan sus decimales.',
  },
  roundedTo: {
    en: '{decimals, plural, =0 {Whole units} other {# decimals}}',
    es: '{decimals, plural, =0 {Unidades enteras} other {# decimales}}',
  },
  withTax: { en: 'Show prices with tax on the phone', es: 'Mostrar precios con impuesto en el teléfono' },
  withTaxHint: { en: 'Orders and exports stay the same.', es: 'Los pedidos y las exportaciones no cambian.' },
  discount: { en: 'Discount limit, %', es: 'Descuento máximo, %' },
  discountHint: {
    en: 'The most that a seller may give on a line.',
    es: 'Lo más que un vendedor puede dar en una línea.',
  },
  priceList: { en: 'Default price list', es: 'Lista de precios predeterminada' },
  priceListHint: { en: 'For customers with no list of their own.', es: 'Para los clientes sin lista propia.' },
  edges: { en: 'Ageing edges', es: 'Límites de edad de cartera' },
  edgesHint: {
    en: 'The last day of each bucket, such as 30, 60, 90.',
    es: 'El último día de cada rango, como 30, 60, 90.',
  },
  blockOutOfStock: { en: 'Block out-of-stock products', es: 'Bloquear los productos agotados' },
  blockOutOfStockHint: {
    en: 'Sellers cannot order a product whose stock is 0 or less.',
    es: 'Los vendedores no pueden pedir un producto con existencias de 0 o menos.',
  },
  tracking: { en: "Track sellers' positions", es: 'Registrar la ubicación de los vendedores' },
  trackingHint: {
    en: 'Only while the app is open. Tell your sellers before you turn it on.',
    es: 'Solo con la aplicación abierta. Avise a sus vendedores antes de activarlo.',
  },
  save: { en: 'Save settings', es: 'Guardar ajustes' },
  saved: {
    en: 'Saved. Sellers get it with their next download.',
    es: 'Guardado. Los vendedores lo reciben en su próxima descarga.',
  },
  pageTitle: { en: 'Settings', es: 'Ajustes' },
  purpose: {
    en: "The company's rules, and who can reach its data.",
    es: 'Las reglas de la empresa y quién puede acceder a sus datos.',
  },
  thisBrowser: { en: 'This browser', es: 'Este navegador' },
  deskLanguage: { en: 'Language', es: 'Idioma' },
  followBrowser: { en: "The browser's", es: 'El del navegador' },
  unbilledDays: { en: 'Days to wait for an invoice', es: 'Días de espera de la factura' },
  unbilledDaysHint: {
    en: 'An exported order with no invoice uses credit for this long.',
    es: 'Un pedido exportado sin factura ocupa cupo durante este tiempo.',
  },
  holdOverdue: { en: 'Hold orders after days overdue', es: 'Retener pedidos tras días de mora' },
  holdOverdueHint: {
    en: 'Holds the orders of a customer who is later than this. Blank holds none.',
    es: 'Retiene los pedidos del cliente con más mora que esta. En blanco no retiene ninguno.',
  },
  holdOverLimit: { en: 'Hold orders that pass the credit limit', es: 'Retener los pedidos que superen el cupo' },
  holdOverLimitHint: {
    en: 'The seller can still take them. They wait on Orders until you release them.',
    es: 'El vendedor puede tomarlos igual. Esperan en Pedidos hasta que usted los libere.',
  },
  holdNew: {
    en: 'Hold orders of customers that a seller created',
    es: 'Retener los pedidos de clientes creados por un vendedor',
  },
  holdNewHint: {
    en: 'Until an export has taken that customer to accounting.',
    es: 'Hasta que una exportación lleve ese cliente a contabilidad.',
  },
  collecting: { en: 'Sellers collect payments', es: 'Los vendedores recaudan pagos' },
  collectingHint: {
    en: 'They can record payments, promises to pay and disputes.',
    es: 'Pueden registrar pagos, promesas de pago y reclamos.',
  },
});
