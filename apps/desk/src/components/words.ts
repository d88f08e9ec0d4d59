import { defineWords } from '@sfr/messages';

export const kitWords = defineWords({
  tryAgain: { en: 'Try again', es: 'Reintentar' },
  loading: { en: 'Loading', es: 'Cargando' },
  cancel: { en: 'Cancel', es: 'Cancelar' },
  yes: { en: 'Yes', es: 'Sí' },
  no: { en: 'No', es: 'No' },
  blank: { en: '(blank)', es: '(en blanco)' },
  whichFigure: { en: 'Which do you mean?', es: '¿Cuál quiso decir?' },
  clashTitle: { en: 'Someone else changed this meanwhile', es: 'Otra persona cambió esto mientras tanto' },
  clashAdvice: {
    en: 'Nothing is saved yet. Choose which value stays, then save again.',
    es: 'Aún no se guardó nada. Elija qué valor queda y guarde de nuevo.',
  },
  keepStored: { en: 'Keep theirs: {value}', es: 'Dejar el guardado: {value}' },
  useMine: { en: 'Use mine: {value}', es: 'Usar el mío: {value}' },
});
