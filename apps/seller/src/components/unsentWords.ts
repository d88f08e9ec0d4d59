import { defineWords } from '@sfr/messages';

export const unsentWords = defineWords({
  ofSeller: { en: '{company} · seller {code}', es: '{company} · vendedor {code}' },
  notSent: { en: 'Not sent yet: {work}', es: 'Sin enviar: {work}' },
  locked: {
    en: 'Not sent yet: {work}. It goes up if the office lets you back in.',
    es: 'Sin enviar: {work}. Se enviará si la oficina le devuelve el acceso.',
  },
});
