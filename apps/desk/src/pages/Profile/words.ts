import { defineWords } from '@sfr/messages';

export const profileWords = defineWords({
  title: { en: 'Export profile', es: 'Perfil de exportación' },
  purpose: {
    en: 'How orders are written for your accounting system. Batches already made never change.',
    es: 'Cómo se escriben los pedidos para su sistema contable. Los lotes ya hechos nunca cambian.',
  },
  toExport: { en: 'Go to the export', es: 'Ir a la exportación' },
  parts: { en: 'Parts of the profile', es: 'Partes del perfil' },
  save: { en: 'Save', es: 'Guardar' },
  format: { en: 'Format', es: 'Formato' },
  ownLayout: { en: '{name} (own layout)', es: '{name} (plantilla propia)' },

  general: { en: 'Format, numbering and closed books', es: 'Formato, numeración y cierre contable' },
  formatHint: {
    en: 'Exports use it unless told otherwise.',
    es: 'Las exportaciones lo usan, salvo que se indique otro.',
  },
  paymentFormat: { en: 'Payments go out as', es: 'Formato de los pagos' },
  followsOrders: { en: 'Follow the orders: {format}', es: 'Según los pedidos: {format}' },
  dateOrder: { en: 'Date order', es: 'Orden de la fecha' },
  dateOrderHint: {
    en: 'For Xero and QuickBooks Online, whose editions differ.',
    es: 'Para Xero y QuickBooks Online, cuyas ediciones difieren.',
  },
  dayFirst: { en: 'Day first (31/12/2027)', es: 'Primero el día (31/12/2027)' },
  monthFirst: { en: 'Month first (12/31/2027)', es: 'Primero el mes (12/31/2027)' },
  prefix: { en: 'Document prefix', es: 'Prefijo de los documentos' },
  prefixHint: { en: 'For orders that were never exported.', es: 'Para los pedidos que nunca se han exportado.' },
  nextDocument: { en: 'Next document number', es: 'Siguiente número de documento' },
  nextDocumentHint: { en: 'The next order uploaded is {name}.', es: 'El siguiente pedido que llegue será el {name}.' },
  closedThrough: { en: 'Books closed through', es: 'Contabilidad cerrada hasta' },
  closedThroughHint: {
    en: 'A late order keeps its own date and is posted on the first open day. Leave blank if none are closed.',
    es: 'Un pedido tardío conserva su fecha y se contabiliza el primer día abierto. Déjelo en blanco si no hay cierre.',
  },
  saved: { en: 'The profile is saved', es: 'Se guardó el perfil' },

  codes: { en: 'Account and tax codes', es: 'Cuentas y códigos de impuesto' },
  codesHint: { en: 'Each format has its own.', es: 'Cada formato tiene los suyos.' },
  noCodes: {
    en: '{format} carries no account or tax codes, so there is nothing to confirm.',
    es: '{format} no lleva cuentas ni códigos de impuesto, así que no hay nada que confirmar.',
  },
  defaults: {
    en: 'These are defaults. Compare them with your own books, then confirm.',
    es: 'Estos son los valores predeterminados. Compárelos con su contabilidad y confírmelos.',
  },
  followsBase: {
    en: 'This layout follows the codes of {format}, except those that you change here.',
    es: 'Esta plantilla sigue los códigos de {format}, salvo los que usted cambie aquí.',
  },
  confirmCodes: { en: 'Confirm the codes', es: 'Confirmar los códigos' },
  codesConfirmed: { en: 'The codes for {format} are confirmed', es: 'Se confirmaron los códigos de {format}' },
  taxCode: { en: 'Tax code for {rate, number, percent}', es: 'Código de impuesto del {rate, number, percent}' },
  taxAccount: {
    en: 'Tax account for {rate, number, percent}, if it differs',
    es: 'Cuenta de impuestos del {rate, number, percent}, si es otra',
  },
  unit: { en: 'Unit for "{unit}" (optional)', es: 'Unidad para "{unit}" (opcional)' },
  noUnit: { en: 'Unit for products with none (optional)', es: 'Unidad para los productos que no tienen (opcional)' },
  sellerId: { en: 'ID of {name} ({code})', es: 'Identificación de {name} ({code})' },

  names: {
    en: 'What accounting calls each {kind}',
    es: 'Cómo llama contabilidad a cada {kind, select, customer {cliente} other {producto}}',
  },
  namesHint: { en: 'Open one whose code or name differs there.', es: 'Abra el que tenga allá otro código o nombre.' },
  namesTable: { en: 'Accounting codes and names', es: 'Códigos y nombres de contabilidad' },
  noMatch: { en: 'No {kind} matches.', es: 'Ningún {kind, select, customer {cliente} other {producto}} coincide.' },
  code: { en: 'Code', es: 'Código' },
  name: { en: 'Name', es: 'Nombre' },
  accountingCode: { en: 'Code in accounting', es: 'Código en contabilidad' },
  accountingName: { en: 'Name in accounting', es: 'Nombre en contabilidad' },
  createdBy: { en: 'Created by seller', es: 'Creado por el vendedor' },
  search: { en: 'Name or code', es: 'Nombre o código' },
  onlyDiffering: { en: 'Only those that differ', es: 'Solo los que difieren' },
  nameSaved: { en: 'Saved what accounting calls {name}', es: 'Se guardó cómo llama contabilidad a {name}' },
  nameUse: {
    en: 'Exported files use these. Sellers still see the {kind} as it is.',
    es: 'Los archivos exportados usan estos datos. Los vendedores siguen viendo el {kind, select, customer {cliente} other {producto}} tal como es.',
  },
  codeHint: { en: 'Leave blank to use {code}.', es: 'Déjelo en blanco para usar {code}.' },
  nameHint: { en: 'Leave blank to use the same name.', es: 'Déjelo en blanco para usar el mismo nombre.' },
  sharesCode: {
    en: '{name} ({code}) has this code too, so accounting keeps the two as one account.',
    es: '{name} ({code}) también tiene este código, así que contabilidad los lleva en una sola cuenta.',
  },
  earlierCodes: { en: 'Earlier codes: {codes}', es: 'Códigos anteriores: {codes}' },
  replaceOrMerge: {
    en: 'Replace the code everywhere, or merge',
    es: 'Reemplazar el código en todas partes, o fusionar',
  },
  replaceTitle: { en: 'Replace the code of {name}', es: 'Reemplazar el código de {name}' },
  replace: { en: 'Replace', es: 'Reemplazar' },
  newCode: { en: 'New code', es: 'Código nuevo' },
  staysAlias: {
    en: '{code} stays as an alias, so files that still use it find this customer.',
    es: '{code} queda como alias, así que los archivos que aún lo usen encontrarán a este cliente.',
  },
  mergeEffect: {
    en: 'Merging gives the orders, debts, visits and route stops of {name} to the customer who has that code, and removes {name}. It cannot be undone.',
    es: 'Al fusionar, los pedidos, la cartera, las visitas y las paradas de {name} pasan al cliente que tiene ese código, y {name} se elimina. No se puede deshacer.',
  },
  merge: { en: 'Merge the two customers', es: 'Fusionar los dos clientes' },
  merged: { en: 'Merged {name} into {code}', es: 'Se fusionó a {name} con {code}' },
  recoded: { en: '{name} is now {code}', es: '{name} ahora es {code}' },
});

export const tabWords = defineWords({
  general: { en: 'General', es: 'General' },
  codes: { en: 'Accounts and tax', es: 'Cuentas e impuestos' },
  customer: { en: 'Customers', es: 'Clientes' },
  product: { en: 'Products', es: 'Productos' },
});

export const codeWords = defineWords({
  receivableAccount: { en: 'Receivables account', es: 'Cuenta por cobrar' },
  salesAccount: { en: 'Sales account', es: 'Cuenta de ventas' },
  discountAccount: { en: 'Discounts account', es: 'Cuenta de descuentos' },
  taxAccount: { en: 'Tax account', es: 'Cuenta de impuestos' },
  cashAccount: { en: 'Account for cash collected', es: 'Cuenta del efectivo recaudado' },
  bankAccount: { en: 'Account for other payments', es: 'Cuenta de los demás pagos' },
  companyName: { en: 'Company name in accounting', es: 'Nombre de la empresa en contabilidad' },
  warehouse: { en: 'Warehouse', es: 'Bodega' },
  branch: { en: 'Branch of a customer that has none', es: 'Sucursal del cliente que no tiene una' },
  voucherType: { en: 'Voucher type of invoices', es: 'Tipo de comprobante de las facturas' },
  receiptVoucherType: { en: 'Voucher type of receipts', es: 'Tipo de comprobante de los recibos' },
  cashTerms: { en: 'Payment method of a cash sale', es: 'Forma de pago de contado' },
  creditTerms: { en: 'Payment method of a sale on credit', es: 'Forma de pago a crédito' },
  cashMethod: { en: 'Name for cash', es: 'Nombre del efectivo' },
  transferMethod: { en: 'Name for a transfer', es: 'Nombre de la transferencia' },
  chequeMethod: { en: 'Name for a cheque', es: 'Nombre del cheque' },
  cardMethod: { en: 'Name for a card', es: 'Nombre de la tarjeta' },
});
