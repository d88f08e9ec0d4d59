import { defineWords } from '@sfr/messages';

export const ordersWords = defineWords({
  title: { en: 'Orders', es: 'Pedidos' },
  purpose: {
    en: 'Every order that sellers have uploaded, and where it stands.',
    es: 'Todos los pedidos que han enviado los vendedores, y en qué van.',
  },
  exportWaiting: { en: 'Export waiting orders', es: 'Exportar los pedidos en espera' },
  releaseThese: { en: 'Release these {count} orders', es: 'Liberar estos {count} pedidos' },
  noMatch: { en: 'No order matches. Try fewer filters.', es: 'Ningún pedido coincide. Pruebe con menos filtros.' },
  none: {
    en: 'No orders yet. They appear when a seller uploads.',
    es: 'Aún no hay pedidos. Aparecen cuando un vendedor sincroniza.',
  },
  notLoaded: { en: 'The orders could not be loaded.', es: 'No se pudieron cargar los pedidos.' },
  liveOnly: { en: 'Without withdrawn and cancelled', es: 'Sin retirados ni cancelados' },
  document: { en: 'Document', es: 'Documento' },
  date: { en: 'Date', es: 'Fecha' },
  customer: { en: 'Customer', es: 'Cliente' },
  sellersNo: { en: "Seller's no.", es: 'N.º vendedor' },
  sellersNumber: { en: "Seller's number", es: 'Número del vendedor' },
  seller: { en: 'Seller', es: 'Vendedor' },
  state: { en: 'State', es: 'Estado' },
  batch: { en: 'Batch', es: 'Lote' },
  lines: { en: 'Lines', es: 'Líneas' },
  net: { en: 'Net', es: 'Neto' },
  tax: { en: 'Tax', es: 'Impuesto' },
  deliveryDate: { en: 'Delivery date', es: 'Fecha de entrega' },
  poNumber: { en: "Customer's PO number", es: 'Orden de compra del cliente' },
  note: { en: 'Note', es: 'Nota' },
  taxAt: { en: 'Tax {rate, number, percent}', es: 'Impuesto {rate, number, percent}' },
  total: { en: 'Total', es: 'Total' },
  blocked: { en: 'Blocked', es: 'Bloqueado' },
  search: { en: 'Customer or number', es: 'Cliente o número' },
  allStates: { en: 'All states', es: 'Todos los estados' },
  takenBy: { en: 'Taken by batch {batch}', es: 'Tomados por el lote {batch}' },
  uninvoiced: { en: 'Named by no invoice', es: 'Sin factura que los mencione' },

  named: { en: 'Order {name}', es: 'Pedido {name}' },
  thisOrder: { en: 'order', es: 'el pedido' },
  oneOrder: { en: 'order {name}', es: 'el pedido {name}' },
  voidFrom: { en: 'Void from batch {batch}', es: 'Anular del lote {batch}' },
  invoice: { en: 'Invoice', es: 'Factura' },
  isBilled: { en: 'Accounting has billed it', es: 'Contabilidad ya lo facturó' },
  billedForLess: { en: '{invoice}, for {amount, number, money}', es: '{invoice}, por {amount, number, money}' },
  code: { en: 'Code', es: 'Código' },
  product: { en: 'Product', es: 'Producto' },
  qty: { en: 'Qty', es: 'Cant.' },
  price: { en: 'Price', es: 'Precio' },
  listPrice: { en: 'List price', es: 'Precio de lista' },
  discount: { en: 'Discount', es: 'Descuento' },
  noLines: { en: 'The order has no lines.', es: 'El pedido no tiene líneas.' },
  history: { en: 'History', es: 'Historial' },
  asking: { en: '{action}?', es: '¿{action}?' },
  reason: { en: 'Reason', es: 'Motivo' },
  optionalReason: { en: 'Reason (optional)', es: 'Motivo (opcional)' },
});

export const actionWords = defineWords({
  hold: { en: 'Hold {subject}', es: 'Retener {subject}' },
  release: { en: 'Release {subject}', es: 'Liberar {subject}' },
  cancel: { en: 'Cancel {subject}', es: 'Cancelar {subject}' },
  billed: { en: 'Mark {subject} as billed', es: 'Marcar {subject} como facturado' },
});

export const doneWords = defineWords({
  hold: { en: 'Held {subject}', es: 'Se retuvo {subject}' },
  release: { en: 'Released {subject}', es: 'Listo para exportar: {subject}' },
  cancel: { en: 'Cancelled {subject}', es: 'Se canceló {subject}' },
  billed: { en: 'Marked as billed: {subject}', es: 'Se marcó como facturado {subject}' },
});

export const effectWords = defineWords({
  hold: {
    en: 'A held order stays out of every export until it is released.',
    es: 'Un pedido retenido no sale en ninguna exportación hasta que se libere.',
  },
  release: {
    en: 'A released order goes out with the next export.',
    es: 'Un pedido liberado sale con la siguiente exportación.',
  },
  cancel: {
    en: 'A cancelled order is never exported, and this cannot be undone. The seller sees the reason at the next sync.',
    es: 'Un pedido cancelado nunca se exporta, y esto no se puede deshacer. El vendedor verá el motivo cuando sincronice.',
  },
  billed: {
    en: 'Do this only once you have found the order in accounting. It then counts as exported and never goes out again. This cannot be undone.',
    es: 'Hágalo solo cuando haya encontrado el pedido en contabilidad. Contará como exportado y no volverá a salir. No se puede deshacer.',
  },
});

export const eventWords = defineWords({
  receive: { en: 'Received from {by}', es: 'Recibido de {by}' },
  hold: { en: 'Held by {by}', es: 'Retenido por {by}' },
  release: { en: 'Released by {by}', es: 'Liberado por {by}' },
  cancel: { en: 'Cancelled by {by}', es: 'Cancelado por {by}' },
  billed: { en: 'Marked as billed by {by}', es: 'Marcado como facturado por {by}' },
  withdraw: { en: 'Withdrawn by {by}', es: 'Retirado por {by}' },
  export: { en: 'Exported in batch {batch} by {by}', es: 'Exportado en el lote {batch} por {by}' },
  void: { en: 'Voided from batch {batch} by {by}', es: 'Anulado del lote {batch} por {by}' },
});
