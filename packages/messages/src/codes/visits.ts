import { defineWords } from '../wording';

export const visitCodes = defineWords({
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
    es: '{seller} no tiene esas paradas ni clientes que entregar',
  },
  no_such_absence: {
    en: 'No such cover or day off is set for {date, date, day}',
    es: 'No hay ese reemplazo ni día libre el {date, date, day}',
  },
});
