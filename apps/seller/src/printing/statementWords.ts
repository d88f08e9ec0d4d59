import { defineWords } from '@sfr/messages';

export const statementWords = defineWords({
  title: { en: 'Statement of account', es: 'Estado de cuenta' },
  fileName: { en: 'Statement {day} {customer}', es: 'Estado de cuenta {day} {customer}' },
  date: { en: 'Date', es: 'Fecha' },
  balancesAsOf: { en: 'Balances as of', es: 'Saldos al' },
  lastSync: { en: 'Last sync', es: 'Última sincronización' },
  document: { en: 'Document', es: 'Documento' },
  noDocuments: { en: 'No open documents.', es: 'No hay documentos pendientes.' },
  note: {
    en: 'Payments and invoices entered after {asOf} are not shown. Days overdue are counted to {today, date, day}.',
    es: 'No aparecen los pagos ni las facturas registrados después del {asOf}. Los días de mora se cuentan al {today, date, day}.',
  },
  collected: {
    en: '{amount, number, money} collected, not yet in the books',
    es: '{amount, number, money} recaudado, aún sin contabilizar',
  },
  disputed: { en: 'In dispute', es: 'En reclamo' },
  afterCollected: { en: 'Balance after those payments', es: 'Saldo después de esos pagos' },
});
