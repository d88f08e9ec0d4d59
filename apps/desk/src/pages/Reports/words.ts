import { defineWords } from '@sfr/messages';

export const reportsPageWords = defineWords({
  title: { en: 'Reports', es: 'Informes' },
  purpose: {
    en: "The company's figures, to read here, print, or take to a spreadsheet.",
    es: 'Las cifras de la empresa, para leerlas aquí, imprimirlas o llevarlas a una hoja de cálculo.',
  },
  groupBy: { en: 'Group by', es: 'Agrupar por' },
  asOf: { en: 'As of', es: 'Con corte al' },
  empty: {
    en: 'There is nothing to report for these days. Try others.',
    es: 'No hay nada que informar en estos días. Pruebe con otros.',
  },
});
