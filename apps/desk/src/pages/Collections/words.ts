import { defineWords } from '@sfr/messages';

export const collectionsWords = defineWords({
  title: { en: 'Collections', es: 'Recaudos' },
  purpose: {
    en: 'What sellers have collected and handed over, and what customers have promised or disputed.',
    es: 'Lo que los vendedores recaudaron y entregaron, y lo que los clientes prometieron o reclamaron.',
  },
  sheet: { en: 'Collection sheet', es: 'Planilla de cobro' },
  date: { en: 'Date', es: 'Fecha' },
  seller: { en: 'Seller', es: 'Vendedor' },
  customer: { en: 'Customer', es: 'Cliente' },
  amount: { en: 'Amount', es: 'Valor' },
});

export const viewWords = defineWords({
  days: { en: 'Handovers', es: 'Entregas' },
  payments: { en: 'Payments', es: 'Pagos' },
  promises: { en: 'Promises', es: 'Promesas' },
  disputes: { en: 'Disputes', es: 'Reclamos' },
});

export const handoverWords = defineWords({
  collected: { en: 'Collected', es: 'Recaudado' },
  handedOver: { en: 'Handed over', es: 'Entregado' },
  notCounted: { en: 'Not handed over yet', es: 'Por entregar' },
  allVoided: { en: 'All voided', es: 'Todo anulado' },
  missing: { en: 'Missing', es: 'Faltante' },
  alsoOver: { en: 'And {amount, number, money} over', es: 'Y sobran {amount, number, money}' },
  handover: { en: 'Handover', es: 'Entrega' },
  difference: { en: 'Difference', es: 'Diferencia' },
  short: { en: '{amount, number, money} short', es: 'Faltan {amount, number, money}' },
  over: { en: '{amount, number, money} over', es: 'Sobran {amount, number, money}' },
  agrees: { en: 'Agrees', es: 'Cuadra' },
  none: {
    en: 'Nothing was collected in these days. Payments appear when a seller syncs.',
    es: 'No hubo recaudos en estos días. Los pagos aparecen cuando el vendedor sincroniza.',
  },
  record: { en: 'Record handover', es: 'Registrar entrega' },
  countAgain: { en: 'Count again', es: 'Contar de nuevo' },
  seePayments: { en: 'See the payments', es: 'Ver los pagos' },
  dayTitle: { en: '{seller}, {date, date, day}', es: '{seller}, {date, date, day}' },
  summary: {
    en: '{count, plural, one {# payment} other {# payments}} for {collected, number, money}{voided, plural, =0 {} other {, and # voided}}.',
    es: '{count, plural, one {# pago} other {# pagos}} por {collected, number, money}{voided, plural, =0 {} one {, y # anulado} other {, y # anulados}}.',
  },
  countedBy: { en: 'Counted by {by}, {at, date, moment}', es: 'Contado por {by}, {at, date, moment}' },
  changedSince: {
    en: 'A payment has arrived or been voided since the last count.',
    es: 'Después del último conteo llegó o se anuló un pago.',
  },
  advice: {
    en: 'Have the seller sync first. Then enter what you receive.',
    es: 'Pida al vendedor que sincronice primero. Luego escriba lo que recibe.',
  },
  recountAdvice: {
    en: 'Enter all that you have received for this day. The earlier count stays on record.',
    es: 'Escriba todo lo que ha recibido por este día. El conteo anterior queda registrado.',
  },
  collectedHint: { en: 'Collected: {collected, number, money}.', es: 'Recaudado: {collected, number, money}.' },
  note: { en: 'Note', es: 'Nota' },
  noteHint: { en: 'Say here why it differs, if it does.', es: 'Si no cuadra, explique aquí por qué.' },
  recorded: { en: 'Handover recorded. It agrees.', es: 'Entrega registrada. Cuadra.' },
  recordedWithDifference: {
    en: 'Handover recorded, with its difference.',
    es: 'Entrega registrada, con su diferencia.',
  },
});

export const showWords = defineWords({
  unshown: { en: 'Not yet in the books', es: 'Sin contabilizar' },
  late: { en: 'Not in the books after a week', es: 'Sin contabilizar tras una semana' },
  flagged: { en: 'Flagged', es: 'Con alerta' },
  held: { en: 'Held', es: 'Retenidos' },
  entered: { en: 'In the books, never exported', es: 'Contabilizados sin exportar' },
  bounced: { en: 'Bounced', es: 'Devueltos' },
  voided: { en: 'Voided', es: 'Anulados' },
});

export const paymentListWords = defineWords({
  show: { en: 'Show', es: 'Mostrar' },
  all: { en: 'All payments', es: 'Todos los pagos' },
  method: { en: 'Method', es: 'Medio' },
  anyMethod: { en: 'Any method', es: 'Todos los medios' },
  receipt: { en: 'Receipt', es: 'Recibo' },
  receiptTitle: { en: 'Receipt {number}', es: 'Recibo {number}' },
  state: { en: 'State', es: 'Estado' },
  held: { en: 'Held', es: 'Retenido' },
  heldWhy: {
    en: 'It may have been exported before a restore. If accounting has it, mark it as posted; if not, release it.',
    es: 'Pudo haberse exportado antes de una restauración. Si contabilidad lo tiene, márquelo como contabilizado; si no, libérelo.',
  },
  undoInBooks: {
    en: 'It went to accounting in batch {batch}. Reverse it there too.',
    es: 'Pasó a contabilidad en el lote {batch}. Revérselo también allá.',
  },
  batch: { en: 'Batch', es: 'Lote' },
  ofDocument: { en: 'Document {document}', es: 'Documento {document}' },
  exportedUnshown: { en: 'Exported, not yet in the books', es: 'Exportados sin contabilizar' },
  ofBatch: { en: 'Batch {batch}', es: 'Lote {batch}' },
  taken: { en: 'Taken', es: 'Recibido' },
  toInvoice: { en: 'To invoice {number}', es: 'A la factura {number}' },
  onAccount: { en: 'On account', es: 'Anticipo' },
  voidedBy: { en: 'Voided by {by}, {at, date, moment}.', es: 'Anulado por {by}, {at, date, moment}.' },
  markedBy: {
    en: 'Last marked by {by}, {at, date, moment}.',
    es: 'Marcado por última vez por {by}, {at, date, moment}.',
  },
  total: { en: 'Total', es: 'Total' },
  liveTotal: { en: 'Total, without voided and bounced', es: 'Total, sin anulados ni devueltos' },
  none: {
    en: 'No payments yet. They appear when a seller syncs.',
    es: 'Aún no hay pagos. Aparecen cuando un vendedor sincroniza.',
  },
  noMatch: { en: 'No payment matches. Try fewer filters.', es: 'Ningún pago coincide. Pruebe con menos filtros.' },
  postAll: { en: 'Mark these {count, number} as posted', es: 'Marcar estos {count, number} como contabilizados' },
  releaseAll: { en: 'Release these {count, number}', es: 'Liberar estos {count, number}' },
  someTitle: {
    en: '{count, plural, one {A payment} other {# payments}} of {amount, number, money}',
    es: '{count, plural, one {Un pago} other {# pagos}} por {amount, number, money}',
  },
  reason: { en: 'Reason', es: 'Motivo' },
  optionalNote: { en: 'Note (optional)', es: 'Nota (opcional)' },
});

export const actionWords = defineWords({
  posted: { en: 'Mark as posted', es: 'Marcar como contabilizado' },
  bounced: { en: 'Mark as bounced', es: 'Marcar como devuelto' },
  reopen: { en: 'Take the mark back', es: 'Quitar la marca' },
  release: { en: 'Release', es: 'Liberar' },
});

export const actionEffects = defineWords({
  posted: {
    en: 'Do this only when the imported balances allow for it. It stops counting as collected, and is not exported.',
    es: 'Hágalo solo si los saldos importados ya lo incluyen. Deja de contar como recaudado y no se exporta.',
  },
  bounced: {
    en: 'The money did not arrive. The customer owes it again, and the seller is told at the next sync.',
    es: 'El dinero no llegó. El cliente vuelve a deberlo, y el vendedor se entera en la próxima sincronización.',
  },
  reopen: {
    en: 'It counts as collected again, until an import shows it.',
    es: 'Vuelve a contar como recaudado, hasta que una importación lo refleje.',
  },
  release: {
    en: 'It goes out in the next export. Check first that accounting does not have it.',
    es: 'Sale en la próxima exportación. Verifique antes que contabilidad no lo tenga.',
  },
});

export const promiseChoices = defineWords({
  open: { en: 'Due', es: 'Por cumplir' },
  kept: { en: 'Kept, last 60 days', es: 'Cumplidas, últimos 60 días' },
  broken: { en: 'Broken, last 60 days', es: 'Incumplidas, últimos 60 días' },
});

export const promiseListWords = defineWords({
  dueOn: { en: 'Promised for', es: 'Prometido para' },
  madeOn: { en: 'Made on', es: 'Hecha el' },
  phone: { en: 'Phone', es: 'Teléfono' },
  promised: { en: 'Promised', es: 'Prometido' },
  paid: { en: 'Paid', es: 'Pagado' },
  unpaid: { en: 'Unpaid', es: 'Sin pagar' },
  none: {
    en: 'No such promises. Sellers record them at a visit.',
    es: 'No hay promesas así. Los vendedores las registran en la visita.',
  },
});

export const disputeListWords = defineWords({
  open: { en: 'Open', es: 'Abiertos' },
  answered: { en: 'Answered, last 60 days', es: 'Respondidos, últimos 60 días' },
  invoice: { en: 'Invoice', es: 'Factura' },
  cause: { en: 'Cause', es: 'Causa' },
  note: { en: 'Note', es: 'Nota' },
  balance: { en: 'Balance', es: 'Saldo' },
  none: {
    en: 'No such disputes. Sellers record them from an invoice.',
    es: 'No hay reclamos así. Los vendedores los registran desde una factura.',
  },
  title: { en: 'Invoice {number}, {customer}', es: 'Factura {number}, {customer}' },
  facts: {
    en: '{cause}. Its balance was {balance, number, money} when {seller} recorded this, on {date, date, day}.',
    es: '{cause}. Su saldo era {balance, number, money} cuando {seller} lo registró, el {date, date, day}.',
  },
  answeredBy: { en: 'Answered by {by}, {at, date, moment}', es: 'Respondido por {by}, {at, date, moment}' },
  answer: { en: 'Answer', es: 'Respuesta' },
  answerHint: {
    en: 'The seller reads this to the customer. Any credit note is made in accounting.',
    es: 'El vendedor se la lee al cliente. Las notas crédito se hacen en contabilidad.',
  },
  send: { en: 'Send the answer', es: 'Enviar la respuesta' },
  sent: {
    en: 'The seller gets the answer at the next sync.',
    es: 'El vendedor recibirá la respuesta en la próxima sincronización.',
  },
});
