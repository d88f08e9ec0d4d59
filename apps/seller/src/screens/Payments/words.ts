import { defineWords } from '@sfr/messages';

export const collectWords = defineWords({
  collect: { en: 'Collect', es: 'Cobrar' },
  collectAmount: { en: 'Collect {amount, number, money}', es: 'Cobrar {amount, number, money}' },
  amount: { en: 'Amount', es: 'Valor' },
  invoices: { en: 'Invoices', es: 'Facturas' },
  view: { en: 'Amount or invoices', es: 'Valor o facturas' },
  typeInto: { en: 'Type into', es: 'Escribir en' },
  quickAmounts: { en: 'Usual amounts', es: 'Valores habituales' },
  allOverdue: { en: 'Overdue {amount, number, money}', es: 'Vencido {amount, number, money}' },
  allDue: { en: 'All {amount, number, money}', es: 'Todo {amount, number, money}' },
  method: { en: 'Method', es: 'Medio de pago' },
  reference: { en: 'Reference', es: 'Referencia' },
  chequeNumber: { en: 'Cheque number', es: 'Número del cheque' },
  toInvoice: { en: 'To {number}', es: 'A {number}' },
  noNumber: { en: 'No number', es: 'Sin número' },
  goesTo: { en: 'Goes to {numbers}', es: 'Se aplica a {numbers}' },
  goesToMany: { en: 'Goes to {count, number} invoices', es: 'Se aplica a {count, number} facturas' },
  onAccount: { en: 'On account', es: 'Anticipo' },
  leftOnAccount: { en: '{amount, number, money} stays on account', es: '{amount, number, money} queda como anticipo' },
  invoicesHint: {
    en: 'The longest overdue goes first. Tap an invoice to change its share.',
    es: 'Primero se paga la más vencida. Toque una factura para cambiar lo que recibe.',
  },
  oldestFirst: { en: 'Oldest first', es: 'La más vencida primero' },
  noInvoices: {
    en: 'No invoice is left to collect, so the money stays on account.',
    es: 'No quedan facturas por cobrar: el dinero queda como anticipo.',
  },
  leftToPay: { en: '{amount, number, money} to pay', es: '{amount, number, money} por pagar' },
  daysOverdue: {
    en: '{count, plural, one {# day} other {# days}} overdue',
    es: '{count, plural, one {# día} other {# días}} de mora',
  },
  confirmTitle: { en: 'Did you receive {amount, number, money}?', es: '¿Recibió {amount, number, money}?' },
  confirmText: {
    en: 'A receipt cannot be changed afterwards, only voided.',
    es: 'Después, el recibo no se puede cambiar; solo anular.',
  },
  confirm: { en: 'Issue receipt', es: 'Emitir recibo' },
  review: { en: 'Review', es: 'Revisar' },
});

export const receiptWords = defineWords({
  title: { en: 'Receipt {number}', es: 'Recibo {number}' },
  missing: { en: 'This receipt is no longer on the phone', es: 'Este recibo ya no está en el teléfono' },
  notSent: { en: 'Not sent yet', es: 'Sin enviar' },
  print: { en: 'Print', es: 'Imprimir' },
  share: { en: 'Share', es: 'Compartir' },
  done: { en: 'Done', es: 'Listo' },
  flagged: { en: 'The office was told', es: 'Se avisó a la oficina' },
  void: { en: 'Void', es: 'Anular' },
  voidTitle: { en: 'Void receipt {number}', es: 'Anular recibo {number}' },
  voidReason: { en: 'Reason', es: 'Motivo' },
  voidHint: {
    en: 'The office sees it. The receipt keeps its number, and the debt counts again.',
    es: 'La oficina lo verá. El recibo conserva su número y la deuda vuelve a contar.',
  },
  voidAmount: { en: 'Void {amount, number, money}', es: 'Anular {amount, number, money}' },
  handover: { en: 'Cash to hand over', es: 'Dinero por entregar' },
  day: { en: 'Day', es: 'Día' },
  today: { en: 'Today', es: 'Hoy' },
  total: { en: 'Total', es: 'Total' },
  methodCount: { en: '{method} ({count, number})', es: '{method} ({count, number})' },
  noPayments: { en: 'No payments that day', es: 'No hay pagos ese día' },
  noPaymentsHelp: { en: 'Collect from a customer’s Visit.', es: 'Cobre desde la visita de un cliente.' },
});

export const promiseWords = defineWords({
  title: { en: 'Promise to pay', es: 'Promesa de pago' },
  day: { en: 'Day', es: 'Día' },
  tomorrow: { en: 'Tomorrow', es: 'Mañana' },
  otherDay: { en: 'Other day', es: 'Otro día' },
  promisedDay: { en: 'Promised day', es: 'Día prometido' },
  onRoute: { en: 'On your Route on {day, date, longDay}.', es: 'Estará en su ruta el {day, date, longDay}.' },
  save: { en: 'Save promise', es: 'Guardar promesa' },
  saved: { en: 'Promise saved', es: 'Promesa guardada' },
  open: {
    en: 'Promised {amount, number, money} for {day, date, longDay}.',
    es: 'Prometió {amount, number, money} para el {day, date, longDay}.',
  },
  kept: {
    en: 'Kept the promise of {amount, number, money} for {day, date, longDay}.',
    es: 'Cumplió la promesa de {amount, number, money} para el {day, date, longDay}.',
  },
  broken: {
    en: 'Broke the promise of {amount, number, money} for {day, date, longDay}.',
    es: 'Incumplió la promesa de {amount, number, money} para el {day, date, longDay}.',
  },
  paidSoFar: { en: 'Paid {paid, number, money} of it.', es: 'Abonó {paid, number, money}.' },
  withdraw: { en: 'Remove', es: 'Quitar' },
  withdrawTitle: { en: 'Remove this promise?', es: '¿Quitar esta promesa?' },
  dueToday: { en: 'Promised {amount, number, money} for today', es: 'Prometió {amount, number, money} para hoy' },
  keptToday: { en: 'Paid what was promised', es: 'Pagó lo prometido' },
});

export const disputeWords = defineWords({
  title: { en: 'Dispute {number}', es: 'Reclamo de {number}' },
  cause: { en: 'Cause', es: 'Causa' },
  note: { en: 'Note', es: 'Nota' },
  noteHint: {
    en: 'The invoice stays a debt. The office’s answer comes with a sync.',
    es: 'La factura sigue como deuda. La respuesta de la oficina llega al sincronizar.',
  },
  chooseCause: { en: 'Choose a cause', es: 'Elija una causa' },
  save: { en: 'Save dispute', es: 'Guardar reclamo' },
  saved: { en: 'Dispute saved', es: 'Reclamo guardado' },
  waiting: {
    en: '{number} is in dispute: {cause}. The office has not answered yet.',
    es: '{number} tiene un reclamo: {cause}. La oficina aún no responde.',
  },
  answered: { en: 'The office’s answer on {number}', es: 'Respuesta de la oficina sobre {number}' },
});
