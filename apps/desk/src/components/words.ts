import { defineWords } from '@sfr/messages';

export const kitWords = defineWords({
  tryAgain: { en: 'Try again', es: 'Reintentar' },
  loading: { en: 'Loading', es: 'Cargando' },
});
