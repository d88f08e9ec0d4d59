import { defineWords } from '../wording';

export const collectionCodes = defineWords({
  no_such_payment_document: {
    en: 'There is no payment with the document number {document}',
    es: 'No hay un pago con el número de documento {document}',
  },
  payment_action_refused: {
    en: 'That cannot be done with receipt {number}: it is {state, select, voided {voided} bounced {marked as bounced} posted {in the books} other {neither held nor marked}}',
    es: 'Eso no se puede hacer con el recibo {number}: {state, select, voided {está anulado} bounced {está marcado como devuelto} posted {ya está contabilizado} other {no está retenido ni marcado}}',
  },
  handover_in_future: {
    en: 'A handover cannot be for a day that has not come',
    es: 'No se puede registrar la entrega de un día que no ha llegado',
  },
  handover_recorded: {
    en: 'Nothing was saved, because {by} has counted this day meanwhile. Look at that count before you record another.',
    es: 'No se guardó nada porque {by} contó este día mientras tanto. Revise ese conteo antes de registrar otro.',
  },
  no_such_dispute: { en: 'There is no such dispute', es: 'No existe ese reclamo' },
  enter_dispute_answer: { en: 'Write the answer', es: 'Escriba la respuesta' },
  sheet_for_past_day: {
    en: 'A collection sheet is for today or a later day',
    es: 'La planilla de cobro es para hoy o para un día posterior',
  },
  credit_over_limit: {
    en: 'Over the credit limit of {limit, number, money} by {excess, number, money}',
    es: 'Supera el cupo de {limit, number, money} en {excess, number, money}',
  },
  credit_cash_customer_owes: {
    en: 'Has no credit, and owes {debt, number, money}',
    es: 'No tiene cupo y debe {debt, number, money}',
  },
  credit_overdue: {
    en: '{overdue, number, money} is overdue, by up to {days, plural, one {# day} other {# days}}',
    es: 'Tiene {overdue, number, money} vencidos, con hasta {days, plural, one {# día} other {# días}} de mora',
  },
  credit_of_customer: {
    en: '{name} owes {totalDue, number, money}. {concerns}',
    es: '{name} debe {totalDue, number, money}. {concerns}',
  },
  office_holds_order: {
    en: 'The office is holding this order. Ask the office why.',
    es: 'La oficina retuvo este pedido. Consulte el motivo con la oficina.',
  },
  office_holds_order_for: {
    en: 'The office is holding this order: {reasons}',
    es: 'La oficina retuvo este pedido: {reasons}',
  },
  office_released_order: { en: 'The office has released this order.', es: 'La oficina liberó este pedido.' },
  held_for_new_customer: {
    en: 'A seller created this customer, and accounting does not have it yet',
    es: 'Un vendedor creó este cliente y contabilidad aún no lo tiene',
  },
});
