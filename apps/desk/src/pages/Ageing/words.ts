import { defineWords } from '@sfr/messages';

export const ageingPageWords = defineWords({
  title: { en: 'Ageing', es: 'Cartera por edades' },
  purpose: {
    en: 'What customers owe and for how long. Click a figure or a bar to see its documents.',
    es: 'Cuánto deben los clientes y desde cuándo. Haga clic en una cifra o una barra para ver sus documentos.',
  },
  import: { en: 'Import the portfolio', es: 'Importar la cartera' },
  anotherDay: { en: 'Another day', es: 'Otro día' },
  today: { en: 'Today', es: 'Hoy' },
  groupBy: { en: 'Group by', es: 'Agrupar por' },
  asOf: { en: 'As of', es: 'Con corte al' },
  kept: { en: 'Kept portfolios', es: 'Carteras guardadas' },
  noPortfolio: {
    en: 'No portfolio loaded. Until there is one, neither the office nor the sellers can see what is owed.',
    es: 'No hay cartera cargada. Sin ella, ni la oficina ni los vendedores ven cuánto se debe.',
  },
  byDays: { en: 'By days overdue', es: 'Por días de mora' },
  largest: { en: 'Largest debts by {by}', es: 'Mayores deudas por {by}' },
  customers: {
    en: '{count, plural, one {# customer} other {# customers}}',
    es: '{count, plural, one {# cliente} other {# clientes}}',
  },
  late: {
    en: '{count, plural, one {# customer} other {# customers}}, up to {days, plural, one {# day} other {# days}}',
    es: '{count, plural, one {# cliente} other {# clientes}}, hasta {days, plural, one {# día} other {# días}}',
  },
  noneLate: { en: 'No debtor is late', es: 'Ningún deudor está en mora' },
  notDueHint: { en: 'Due on the day or later', es: 'Vence ese día o después' },
  creditsHint: { en: 'Credit notes and payments on account', es: 'Notas crédito y anticipos' },
  noMatch: { en: 'Nothing matches the search.', es: 'Nada coincide con la búsqueda.' },
  noDocuments: { en: 'The portfolio has no open documents.', es: 'La cartera no tiene documentos pendientes.' },
  search: { en: 'Search by name or code', es: 'Buscar por nombre o código' },
  number: { en: 'Number', es: 'Número' },
  kind: { en: 'Kind', es: 'Tipo' },
  allCustomers: { en: 'All customers', es: 'Todos los clientes' },
  openDocuments: { en: 'Open documents', es: 'Documentos pendientes' },
  documents: { en: 'Documents', es: 'Documentos' },
  noneOfThatAge: { en: 'There are no documents of that age.', es: 'No hay documentos de esa edad.' },
  source: {
    en: 'Balances from the books of {asOf, date, day}, with days counted to {day, date, day}.',
    es: 'Saldos con corte al {asOf, date, day}, con los días contados al {day, date, day}.',
  },
  missing: {
    en: 'They miss {count, plural, one {# day} other {# days}} of invoices and payments.',
    es: '{count, plural, one {Les falta # día} other {Les faltan # días}} de facturas y pagos.',
  },
});
