import { defineWords } from '../wording';

export const paymentCodes = defineWords({
  payment_amount_zero: { en: 'Enter an amount above zero', es: 'Escriba un valor mayor que cero' },
  payment_amount_too_large: { en: 'That amount is too large', es: 'Ese valor es demasiado grande' },
  payment_amount_decimals: {
    en: '{decimals, plural, =0 {Use a whole amount} other {Use at most # decimals}}',
    es: '{decimals, plural, =0 {Use un valor entero} other {Use como máximo # decimales}}',
  },
  payment_above_balance: {
    en: 'Invoice {number} has only {open, number, money} left to pay',
    es: 'A la factura {number} solo le quedan {open, number, money} por pagar',
  },
  payment_over_allocated: {
    en: 'The invoices are given {excess, number, money} more than the payment',
    es: 'A las facturas se les aplican {excess, number, money} más que el valor del pago',
  },
  payment_needs_cheque_number: { en: 'Enter the cheque’s number', es: 'Escriba el número del cheque' },
  payment_unknown_invoice: {
    en: 'This customer has no open invoice {number}, so {amount, number, money} is on account',
    es: 'Este cliente no tiene pendiente la factura {number}: {amount, number, money} queda como anticipo',
  },
  payment_above_books: {
    en: 'The balance of invoice {number} is {balance, number, money}, so {excess, number, money} is on account',
    es: 'El saldo de la factura {number} es {balance, number, money}: {excess, number, money} queda como anticipo',
  },
  promise_bad_day: {
    en: 'Choose a day from today to {days, number} days ahead',
    es: 'Elija un día entre hoy y dentro de {days, number} días',
  },
  dispute_needs_note: { en: 'Say in the note what is wrong', es: 'Explique en la nota qué pasa' },
  record_of_another_seller: { en: 'Another seller has recorded this', es: 'Otro vendedor registró esto' },
  payment_dated_ahead: {
    en: 'It was dated {date, date, day}, in the future, and is recorded for {today, date, day}',
    es: 'Tenía fecha futura, {date, date, day}, y quedó registrado el {today, date, day}',
  },
  payment_for_anothers_customer: { en: 'The customer is not this seller’s', es: 'El cliente no es de este vendedor' },
  payment_while_off: {
    en: 'Collecting is switched off for the company',
    es: 'La empresa tiene desactivado el recaudo',
  },
  payment_collected_twice: {
    en: 'Invoice {number} was also collected by {seller}, with receipt {receipt}',
    es: 'La factura {number} también la cobró {seller}, con el recibo {receipt}',
  },
  payment_voided_late: { en: 'It was voided after accounting had it', es: 'Se anuló cuando contabilidad ya lo tenía' },
  payment_after_restore: {
    en: 'Held after a restore: accounting may have it already',
    es: 'Retenido tras una restauración: puede que contabilidad ya lo tenga',
  },
  payment_flagged: {
    en: 'Accepted, and flagged for the office: {flags}',
    es: 'Aceptado, con aviso a la oficina: {flags}',
  },
  sync_payments: { en: 'Payments', es: 'Pagos' },
  sync_promises: { en: 'Promises to pay', es: 'Promesas de pago' },
  sync_disputes: { en: 'Disputes', es: 'Reclamos' },
  uploading_payments: { en: 'Uploading payments', es: 'Enviando pagos' },
  uploading_promises: { en: 'Uploading promises', es: 'Enviando promesas' },
  uploading_disputes: { en: 'Uploading disputes', es: 'Enviando reclamos' },
  unsent_payments: {
    en: '{count, plural, one {# payment} other {# payments}}',
    es: '{count, plural, one {# pago} other {# pagos}}',
  },
  unsent_promises: {
    en: '{count, plural, one {# promise to pay} other {# promises to pay}}',
    es: '{count, plural, one {# promesa de pago} other {# promesas de pago}}',
  },
  unsent_disputes: {
    en: '{count, plural, one {# dispute} other {# disputes}}',
    es: '{count, plural, one {# reclamo} other {# reclamos}}',
  },
  payments_to_upload: {
    en: '{count, plural, one {# payment} other {# payments}} to upload',
    es: '{count, plural, one {# pago} other {# pagos}} por enviar',
  },
  payments_unsupported: {
    en: 'This server takes no payments. Tell the office about this one yourself',
    es: 'Este servidor no recibe pagos. Informe usted de este a la oficina',
  },
  payment_closed: {
    en: 'Accounting has dealt with this payment, so only the office can change it',
    es: 'Contabilidad ya tramitó este pago; solo la oficina puede cambiarlo',
  },
  payment_needs_void_reason: {
    en: 'Give the reason for voiding: the office sees it',
    es: 'Indique el motivo de la anulación: la oficina lo verá',
  },
  dispute_invoice_gone: { en: 'That invoice is no longer open', es: 'Esa factura ya no está pendiente' },
  dispute_is_open: { en: 'That invoice is in dispute already', es: 'Esa factura ya tiene un reclamo abierto' },
  payment_dated_long_ago: {
    en: 'It is dated {date, date, day}, long before it arrived',
    es: 'Tiene fecha del {date, date, day}, mucho antes de su llegada',
  },
});
