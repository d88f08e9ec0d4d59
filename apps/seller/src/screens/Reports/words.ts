import { defineWords } from '@sfr/messages';

export const reportScreenWords = defineWords({
  title: { en: 'Reports', es: 'Informes' },
  subtitle: { en: 'Confirmed orders on this phone', es: 'Pedidos de este teléfono' },
  print: { en: 'Print', es: 'Imprimir' },
  share: { en: 'Share', es: 'Compartir' },
  purged: {
    en: 'Some orders of this period were purged from this phone, so these figures are incomplete.',
    es: 'Algunos pedidos de este periodo se depuraron del teléfono, así que las cifras están incompletas.',
  },
  groupBy: { en: 'Group by', es: 'Agrupar por' },
  empty: { en: 'No confirmed orders in this period', es: 'No hay pedidos confirmados en este periodo' },
  emptyAdvice: {
    en: 'Drafts and rejected orders are not counted. Choose another period, or confirm an order.',
    es: 'No cuentan los borradores ni los rechazados. Elija otro periodo o confirme un pedido.',
  },
  quantity: { en: 'Quantity {qty, number}', es: 'Cantidad {qty, number}' },
  netAndTax: {
    en: '{net, number, money} + {tax, number, money} tax',
    es: '{net, number, money} + {tax, number, money} de impuesto',
  },
  period: { en: 'Period', es: 'Periodo' },
  from: { en: 'From', es: 'Desde' },
  to: { en: 'To', es: 'Hasta' },
  summary: { en: 'Daily summary of visits', es: 'Resumen diario de visitas' },
  noVisits: {
    en: 'No visits were planned or made in this period.',
    es: 'No hubo visitas programadas ni hechas en este periodo.',
  },
  strikeRate: { en: 'Strike rate', es: 'Efectividad' },
  strikeRateIs: {
    en: '{rate, number, percent} ({ordered} of {made} visited)',
    es: '{rate, number, percent} ({ordered} de {made} visitados)',
  },
  shareTitle: { en: 'Share as CSV', es: 'Compartir como CSV' },
  shareAdvice: {
    en: 'The file is marked as a copy. Accounting gets its orders from the office.',
    es: 'El archivo se marca como copia. Contabilidad recibe los pedidos de la oficina.',
  },
  rows: { en: '{count, plural, one {# row} other {# rows}}', es: '{count, plural, one {# fila} other {# filas}}' },
  orderRows: {
    en: '{count, plural, one {# order} other {# orders}}, a row per line',
    es: '{count, plural, one {# pedido} other {# pedidos}}, una fila por línea',
  },
  copyOf: { en: 'Copy of {title} {period}', es: 'Copia de {title} {period}' },
  source: { en: 'Source', es: 'Origen' },
  copy: { en: 'COPY', es: 'COPIA' },
});

export const periodWords = defineWords({
  today: { en: 'Today', es: 'Hoy' },
  week: { en: '7 days', es: '7 días' },
  month: { en: 'This month', es: 'Este mes' },
  dates: { en: 'Dates', es: 'Fechas' },
});
