import { defineWords } from '@sfr/messages';

export const reportFileWords = defineWords({
  csv: { en: 'CSV', es: 'CSV' },
  excel: { en: 'Excel', es: 'Excel' },
  print: { en: 'Print', es: 'Imprimir' },
  frame: { en: 'Report to print', es: 'Informe para imprimir' },
});
