import { defineWords } from '@sfr/messages';

export const batchWords = defineWords({
  title: { en: 'Batches', es: 'Lotes' },
  purpose: {
    en: 'Each export, frozen with its control totals. A batch downloads again byte for byte.',
    es: 'Cada exportación, congelada con sus totales de control. Un lote se vuelve a descargar idéntico.',
  },
  kinds: { en: 'Orders or payments', es: 'Pedidos o pagos' },
  newExport: { en: 'New export', es: 'Nueva exportación' },
  none: { en: 'No batches yet. The first export makes one.', es: 'Aún no hay lotes. La primera exportación crea uno.' },
  batch: { en: 'Batch', es: 'Lote' },
  numbered: { en: 'Batch {batch}', es: 'Lote {batch}' },
  made: { en: 'Made', es: 'Hecho' },
  format: { en: 'Format', es: 'Formato' },
  status: { en: 'Status', es: 'Estado' },
  net: { en: 'Net', es: 'Neto' },
  tax: { en: 'Tax', es: 'Impuesto' },
  total: { en: 'Total', es: 'Total' },
  lines: { en: '{count, plural, one {# line} other {# lines}}', es: '{count, plural, one {# línea} other {# líneas}}' },
  dated: {
    en: '{kind, select, orders {Orders} other {Payments}} dated',
    es: 'Fecha de los {kind, select, orders {pedidos} other {pagos}}',
  },
  madeBy: { en: '{at, date, moment} by {by}', es: '{at, date, moment} por {by}' },
  delivered: { en: 'Delivered', es: 'Entregado' },
  deliveredTo: { en: '{at, date, moment} to {by}', es: '{at, date, moment} a {by}' },
  notYet: { en: 'Not yet', es: 'Aún no' },
  othersHaveIt: {
    en: '{names} also {count, plural, one {has} other {have}} batch {batch}. Agree on who imports it, so that it goes in only once.',
    es: '{names} también {count, plural, one {tiene} other {tienen}} el lote {batch}. Acuerden quién lo importa, para que entre una sola vez.',
  },
  voidedBy: { en: 'Voided {at, date, moment} by {by}: {why}', es: 'Anulado el {at, date, moment} por {by}: {why}' },
  voidedWorth: {
    en: 'Worth {total, number, money}. The files below still hold what was voided.',
    es: 'Por {total, number, money}. Los archivos de abajo aún contienen lo anulado.',
  },
  checkThen: { en: 'What the check said at the time', es: 'Lo que dijo la revisión en su momento' },
  seeContents: { en: 'See its {kind}', es: 'Ver sus {kind, select, orders {pedidos} other {pagos}}' },
  download: { en: 'Download', es: 'Descargar' },
  downloadAgain: { en: 'Download again', es: 'Descargar de nuevo' },
  downloadZip: { en: 'Download as zip', es: 'Descargar en zip' },
  downloadZipAgain: { en: 'Download again as zip', es: 'Descargar de nuevo en zip' },
  notArrived: {
    en: 'Batch {batch} was made, but its file did not arrive',
    es: 'Se hizo el lote {batch}, pero su archivo no llegó',
  },
  notRecorded: {
    en: 'Batch {batch} was downloaded, but is not recorded as delivered',
    es: 'Se descargó el lote {batch}, pero no quedó registrado como entregado',
  },
  andMore: { en: 'and {count} more', es: 'y {count} más' },

  files: { en: 'Files', es: 'Archivos' },
  fileCount: {
    en: '{count, plural, one {# file} other {# files}}',
    es: '{count, plural, one {# archivo} other {# archivos}}',
  },
  noFiles: {
    en: 'The export stopped before its files were made. Downloading the batch makes them.',
    es: 'La exportación se detuvo antes de crear sus archivos. Se crean al descargar el lote.',
  },
  customersFile: {
    en: 'New and edited customers: import this file first',
    es: 'Clientes nuevos y modificados: importe primero este archivo',
  },
  holdsOne: {
    en: '{kind, select, orders {order} other {payment}} {name}',
    es: '{kind, select, orders {pedido} other {pago}} {name}',
  },
  holdsMany: { en: '{what}, from {first} to {last}', es: '{what}, del {first} al {last}' },
  bytes: { en: '{size, number} bytes', es: '{size, number} bytes' },
  checksum: { en: 'SHA-256 {sum}', es: 'SHA-256 {sum}' },
  downloadNamed: { en: 'Download {name}', es: 'Descargar {name}' },

  void: { en: 'Void', es: 'Anular' },
  voidBatch: { en: 'Void batch', es: 'Anular el lote' },
  voidNamed: { en: 'Void {name}', es: 'Anular {name}' },
  wholeBatch: { en: 'batch {batch}', es: 'el lote {batch}' },
  voidTitle: { en: 'Void {subject}?', es: '¿Anular {subject}?' },
  voidEffect: {
    en: 'What is voided goes out again with the next export. Nothing is removed from your accounting system, and the void stays on record.',
    es: 'Lo anulado vuelve a salir con la siguiente exportación. No se borra nada de su sistema contable, y la anulación queda registrada.',
  },
  ifImported: { en: 'If it is already imported ({format})', es: 'Si ya se importó ({format})' },
  reason: { en: 'Reason', es: 'Motivo' },
  voided: { en: 'Voided {subject}: {what} back in waiting', es: 'Se anuló {subject}. De nuevo en espera: {what}' },
});

export const statusWords = defineWords({
  undelivered: { en: 'Not delivered', es: 'Sin entregar' },
  delivered: { en: 'Delivered', es: 'Entregado' },
  partly_voided: { en: 'Partly voided', es: 'Anulado en parte' },
  voided: { en: 'Voided', es: 'Anulado' },
});

export const batchKindWords = defineWords({
  orders: { en: 'Orders', es: 'Pedidos' },
  payments: { en: 'Payments', es: 'Pagos' },
});

export const countWords = defineWords({
  orders: {
    en: '{count, plural, one {# order} other {# orders}}',
    es: '{count, plural, one {# pedido} other {# pedidos}}',
  },
  payments: {
    en: '{count, plural, one {# payment} other {# payments}}',
    es: '{count, plural, one {# pago} other {# pagos}}',
  },
});
