import { defineWords } from '@sfr/messages';

export const exportWords = defineWords({
  title: { en: 'Export', es: 'Exportar' },
  purpose: {
    en: 'Send the waiting {kind} to accounting. Each {kind, select, orders {order} other {payment}} goes out once.',
    es: 'Envíe a contabilidad los {kind, select, orders {pedidos} other {pagos}} en espera. Cada uno sale una sola vez.',
  },
  exportSome: { en: 'Export {what}', es: 'Exportar {what}' },
  exportCustomers: {
    en: 'Export {count, plural, one {# customer} other {# customers}}',
    es: 'Exportar {count, plural, one {# cliente} other {# clientes}}',
  },
  downloadBatch: { en: 'Download batch {batch}', es: 'Descargar el lote {batch}' },
  comesFirst: { en: 'Batch {batch} comes first', es: 'Primero va el lote {batch}' },
  undelivered: {
    en: 'It was made {at, date, moment} by {by} with {what}, and was never written, downloaded or acknowledged. Download it, or open it to void it.',
    es: 'Lo hizo {by} el {at, date, moment} con {what}, y nunca se escribió, descargó ni confirmó. Descárguelo, o ábralo para anularlo.',
  },
  format: { en: 'Format', es: 'Formato' },
  upTo: {
    en: '{kind, select, orders {Orders} other {Payments}} dated up to',
    es: '{kind, select, orders {Pedidos} other {Pagos}} hasta el',
  },
  seller: { en: 'Seller', es: 'Vendedor' },
  changeProfile: { en: 'Change the profile', es: 'Cambiar el perfil' },

  check: { en: 'Check before export', es: 'Revisión antes de exportar' },
  checkHint: {
    en: 'What the accounting system would refuse or show differently.',
    es: 'Lo que el sistema contable rechazaría o mostraría distinto.',
  },
  nothingWaits: {
    en: 'Nothing is waiting here. {kind, select, orders {Orders} other {Payments}} appear when sellers upload them.',
    es: 'Aquí no hay nada en espera. Los {kind, select, orders {pedidos} other {pagos}} aparecen cuando los vendedores sincronizan.',
  },
  nothingFound: { en: 'The check found nothing.', es: 'La revisión no encontró nada.' },
  willWait: {
    en: '{what} will wait until the blocked items are fixed. The totals above leave {count, plural, one {it} other {them}} out.',
    es: '{what} {count, plural, one {esperará} other {esperarán}} hasta que se corrija lo bloqueado. Los totales de arriba no {count, plural, one {lo} other {los}} incluyen.',
  },
  moreItems: {
    en: '{count, plural, one {# more item} other {# more items}} will show as these are fixed.',
    es: '{count, plural, one {Aparecerá # observación más} other {Aparecerán # observaciones más}} a medida que se corrijan estas.',
  },
  showsMore: {
    en: 'After its own rounding, the accounting system will show {amount, number, money} more than this total.',
    es: 'Por su propio redondeo, el sistema contable mostrará {amount, number, money} más que este total.',
  },
  showsLess: {
    en: 'After its own rounding, the accounting system will show {amount, number, money} less than this total.',
    es: 'Por su propio redondeo, el sistema contable mostrará {amount, number, money} menos que este total.',
  },
  customersFile: {
    en: 'A file with {count, plural, one {# new or edited customer} other {# new or edited customers}} goes with the batch. Import it first.',
    es: 'Con el lote va un archivo con {count, plural, one {# cliente nuevo o modificado} other {# clientes nuevos o modificados}}. Impórtelo primero.',
  },
  notIncluded: { en: 'Not included:', es: 'No se incluyen:' },
  heldOrders: {
    en: '{count, plural, one {# held order} other {# held orders}}',
    es: '{count, plural, one {# pedido retenido} other {# pedidos retenidos}}',
  },
  heldPayments: {
    en: '{count, plural, one {# held payment} other {# held payments}}',
    es: '{count, plural, one {# pago retenido} other {# pagos retenidos}}',
  },

  noBatch: {
    en: 'No batch was made, since no {kind, select, orders {order} other {payment}} was ready any more.',
    es: 'No se hizo ningún lote, porque ya no había {kind, select, orders {pedidos} other {pagos}} listos.',
  },
  leftWaiting: {
    en: 'Left waiting: {count} blocked {kind, select, orders {order} other {payment}}{count, plural, one {} other {s}}.',
    es: '{count, plural, one {Queda} other {Quedan}} en espera por bloqueo: {count} {kind, select, orders {pedido} other {pago}}{count, plural, one {} other {s}}.',
  },
  exported: { en: 'Batch {batch} is exported', es: 'Se exportó el lote {batch}' },
  cameFirst: { en: 'Batch {batch} came first, as it was made', es: 'Primero salió el lote {batch}, tal como se hizo' },
  orderTotals: {
    en: '{what}: net {net, number, money}, tax {tax, number, money}, total {total, number, money}. Compare these with your accounting system after the import.',
    es: '{what}: neto {net, number, money}, impuesto {tax, number, money}, total {total, number, money}. Compárelos con su sistema contable después de importar.',
  },
  paymentTotals: {
    en: '{what}: total {total, number, money}. Compare these with your accounting system after the import.',
    es: '{what}: total {total, number, money}. Compárelos con su sistema contable después de importar.',
  },
  onlyCustomers: { en: 'It holds only the customers file.', es: 'Solo lleva el archivo de clientes.' },
  openBatch: { en: 'Open the batch', es: 'Abrir el lote' },
});

export const levelWords = defineWords({
  blocking: { en: 'Blocked', es: 'Bloqueado' },
  warning: { en: 'Warning', es: 'Advertencia' },
  note: { en: 'Note', es: 'Nota' },
});

export const fixWords = defineWords({
  customer: { en: 'Open the customer', es: 'Abrir el cliente' },
  customer_record: { en: 'Open the customer', es: 'Abrir el cliente' },
  product: { en: 'Open the product', es: 'Abrir el producto' },
  codes: { en: 'Open the codes', es: 'Abrir los códigos' },
  numbering: { en: 'Open the numbering', es: 'Abrir la numeración' },
  books: { en: 'Open the closed books', es: 'Abrir el cierre contable' },
  entered_payments: { en: 'Open the payments', es: 'Abrir los pagos' },
  layout: { en: 'Open the layout', es: 'Abrir la plantilla' },
});
