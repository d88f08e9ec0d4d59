import { defineWords } from '@sfr/messages';

export const noSaleRowWords = defineWords({
  by: { en: 'Recorded by {seller}', es: 'Registrada por {seller}' },
  followUp: { en: 'Follow-up on {day, date, day}', es: 'Seguimiento el {day, date, day}' },
});
