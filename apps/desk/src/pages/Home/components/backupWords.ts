import { defineWords } from '@sfr/messages';

export const backupWords = defineWords({
  last: { en: 'Last backup: {madeAt, date, moment}', es: 'Última copia de seguridad: {madeAt, date, moment}' },
  never: { en: 'No backup has been made yet.', es: 'Aún no se ha hecho ninguna copia de seguridad.' },
  late: {
    en: 'No backup has been made since {madeAt, date, moment}. Tell whoever runs the server.',
    es: 'No hay copias de seguridad desde el {madeAt, date, moment}. Avise a quien administra el servidor.',
  },
});
