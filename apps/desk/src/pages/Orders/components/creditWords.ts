import { defineWords } from '@sfr/messages';

export const creditWords = defineWords({
  owes: { en: 'Customer owes', es: 'El cliente debe' },
  collected: { en: 'Collected, not yet in the books', es: 'Recaudado sin contabilizar' },
  overdue: { en: 'Overdue and not collected', es: 'Vencido sin recaudar' },
  unbilled: { en: 'Orders not yet billed', es: 'Pedidos sin facturar' },
  limit: { en: 'Credit limit', es: 'Cupo' },
  noLimit: { en: 'None', es: 'Sin límite' },
  today: { en: 'Today: {concerns}', es: 'Hoy: {concerns}' },
  release: { en: 'Release', es: 'Liberar' },
});
