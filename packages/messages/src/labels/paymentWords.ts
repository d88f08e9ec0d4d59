import { defineWords } from '../wording';

export const paymentMethodWords = defineWords({
  cash: { en: 'Cash', es: 'Efectivo' },
  transfer: { en: 'Transfer', es: 'Transferencia' },
  cheque: { en: 'Cheque', es: 'Cheque' },
  card: { en: 'Card', es: 'Tarjeta' },
});

export const paymentStateWords = defineWords({
  collected: { en: 'Not yet in the books', es: 'Sin contabilizar' },
  posted: { en: 'In the books', es: 'Contabilizado' },
  bounced: { en: 'Bounced', es: 'Devuelto' },
  voided: { en: 'Voided', es: 'Anulado' },
});

export const disputeCauseWords = defineWords({
  already_paid: { en: 'Already paid', es: 'Ya la pagó' },
  not_delivered: { en: 'Goods not delivered', es: 'No recibió la mercancía' },
  returned: { en: 'Goods damaged or returned', es: 'Mercancía averiada o devuelta' },
  wrong_price: { en: 'Wrong price or discount', es: 'Precio o descuento errado' },
  other: { en: 'Other', es: 'Otra causa' },
});
