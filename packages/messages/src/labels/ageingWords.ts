import { defineWords } from '../wording';

export const ageingWords = defineWords({
  noPortfolio: { en: 'No portfolio loaded', es: 'No hay cartera cargada' },
  subtitle: {
    en: 'Days counted to {day, date, day}; balances of {asOf, date, day}',
    es: 'Días contados al {day, date, day}; saldos al {asOf, date, day}',
  },
  balancesOf: { en: 'Balances of', es: 'Saldos al' },
  noArea: { en: 'No area', es: 'Sin zona' },
  noSeller: { en: 'No seller', es: 'Sin vendedor' },
});
