import { defineWords } from '@sfr/messages';

export const importWarningWords = defineWords({
  refused: {
    en: '{kind}: an import was refused ({from}, {importedAt, date, moment})',
    es: '{kind}: se rechazó una importación ({from}, {importedAt, date, moment})',
  },
  parked: {
    en: '{total, number, money} is parked, in {count, plural, one {# unknown account} other {# unknown accounts}}',
    es: 'Hay {total, number, money} apartados, de {count, plural, one {# cuenta desconocida} other {# cuentas desconocidas}}',
  },
  parkedDetail: {
    en: 'No seller sees these debts. Match, create or ignore each account, then import the portfolio again.',
    es: 'Ningún vendedor ve estas deudas. Asocie, cree o ignore cada cuenta, e importe de nuevo la cartera.',
  },
  settle: { en: 'Settle', es: 'Resolver' },
});
