import { defineWords } from '../wording';

export const collectionReportWords = defineWords({
  collections: { en: 'Collections', es: 'Recaudos' },
  collectionsAbout: {
    en: 'What sellers collected. Voided and bounced payments are left out.',
    es: 'Lo que recaudaron los vendedores, sin los pagos anulados ni los devueltos.',
  },
  collectionsBy: { en: 'Collections by {by}', es: 'Recaudos por {by}' },
  payments: { en: 'Payments', es: 'Pagos' },
  sheet: { en: 'Collection sheet', es: 'Planilla de cobro' },
  routeSheet: { en: 'Collection sheet of the route', es: 'Planilla de cobro de la ruta' },
  sheetAbout: {
    en: 'Each open invoice of a seller’s customers, or of a day’s route, with what is left to collect.',
    es: 'Cada factura pendiente de los clientes de un vendedor, o de la ruta de un día, con lo que falta cobrar.',
  },
  due: { en: 'Due', es: 'Vence' },
  daysOverdue: { en: 'Days late', es: 'Días de mora' },
  balance: { en: 'Balance', es: 'Saldo' },
  collected: { en: 'Collected since', es: 'Ya recaudado' },
  toCollect: { en: 'To collect', es: 'Por cobrar' },
  notes: { en: 'Notes', es: 'Notas' },
  onAccount: { en: 'On account', es: 'Anticipo' },
  promised: {
    en: 'Promised {amount, number, money} for {dueOn, date, day}',
    es: 'Prometió {amount, number, money} para el {dueOn, date, day}',
  },
  disputed: { en: 'Disputed', es: 'En reclamo' },
});
