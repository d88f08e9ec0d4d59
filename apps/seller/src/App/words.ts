import { defineWords } from '@sfr/messages';

export const appWords = defineWords({
  opening: { en: 'Opening your data', es: 'Abriendo sus datos' },
});
