import { defineWords } from '../wording';

export const visitCodes = defineWords({
  note_needed: { en: 'This reason needs a note', es: 'Este motivo necesita una nota' },
  visit_note_too_long: {
    en: 'A note holds {most} characters at most',
    es: 'Una nota admite {most} caracteres como máximo',
  },
  follow_up_too_early: {
    en: 'The follow-up must be after the day of the visit',
    es: 'El seguimiento debe ser posterior al día de la visita',
  },
  visit_has_order: {
    en: 'This visit has a confirmed order, so it cannot take a no-sale',
    es: 'Esta visita tiene un pedido confirmado, así que no admite una no venta',
  },
  reason_gone: {
    en: 'This reason is no longer on the list. Choose another',
    es: 'Este motivo ya no está en la lista. Elija otro',
  },
  visit_customer_gone: { en: 'This customer is no longer on your list', es: 'Este cliente ya no está en su lista' },
  reason_counts_as_visit: {
    en: 'That reason counts as a visit, so give it to each stop on its own',
    es: 'Ese motivo cuenta como visita; regístrelo en cada parada por separado',
  },
  no_sale_day_over: {
    en: 'A no-sale can be changed only on its own day',
    es: 'Una no venta solo se puede cambiar el mismo día',
  },
  visit_of_other_seller: {
    en: 'This customer belongs to another seller',
    es: 'Este cliente pertenece a otro vendedor',
  },
  visit_in_future: {
    en: 'It is dated {date, date, day}, which is in the future. Set the phone’s clock and record it again',
    es: 'Tiene fecha del {date, date, day}, que aún no llega. Ajuste el reloj del teléfono y regístrela de nuevo',
  },
  visit_too_old: {
    en: 'It is dated {date, date, day}, more than a year ago. Set the phone’s clock and record it again',
    es: 'Tiene fecha del {date, date, day}, de hace más de un año. Ajuste el reloj del teléfono y regístrela de nuevo',
  },

  reason_label_taken: { en: 'Reason {code} has this label', es: 'El motivo {code} ya tiene este texto' },
  competitor_listed: { en: '“{name}” is on the list already', es: '“{name}” ya está en la lista' },
  no_such_competitor: { en: 'There is no such competitor', es: 'Ese competidor no existe' },
  enter_answer: { en: 'Write the answer for the seller', es: 'Escriba la respuesta para el vendedor' },
  no_such_task: {
    en: 'This task is gone: the seller has changed the no-sale that opened it',
    es: 'Esta tarea ya no existe: el vendedor cambió la no venta que la abrió',
  },
  task_answered: { en: '{by} has answered this meanwhile: {answer}', es: '{by} ya respondió: {answer}' },

  day_is_past: {
    en: '{date, date, day} is over, and a past day’s plan stays as it was',
    es: 'El {date, date, day} ya pasó, y la ruta de un día pasado no cambia',
  },
  same_seller: { en: 'Choose two different sellers', es: 'Elija dos vendedores distintos' },
  seller_cannot_take_route: {
    en: '{seller} is disabled, and cannot take a route',
    es: '{seller} está desactivado y no puede recibir una ruta',
  },
  seller_is_away: { en: '{seller} is away on {date, date, day}', es: '{seller} no trabaja el {date, date, day}' },
  seller_is_covering: {
    en: '{seller} covers for {other} on {date, date, day}. Give that day to someone else first',
    es: '{seller} reemplaza a {other} el {date, date, day}. Asigne primero ese día a otra persona',
  },
  holiday_has_no_cover: { en: 'Nobody covers a holiday', es: 'En un festivo no hay reemplazos' },
  nothing_to_cover: {
    en: '{seller} has no stops on those days, so there is nothing to cover',
    es: '{seller} no tiene paradas esos días, así que no hay nada que reemplazar',
  },
  nothing_to_hand_over: {
    en: '{seller} has no such stops or customers to hand over',
    es: '{seller} no tiene esas paradas ni clientes que traspasar',
  },
  no_such_absence: {
    en: 'No such cover or day off is set for {date, date, day}',
    es: 'No hay ese reemplazo ni día libre el {date, date, day}',
  },
});
