import { defineWords } from '../wording';

export const orderStateWords = defineWords({
  waiting: { en: 'Waiting', es: 'En espera' },
  held: { en: 'Held', es: 'Retenido' },
  exported: { en: 'Exported', es: 'Exportado' },
  withdrawn: { en: 'Withdrawn', es: 'Retirado' },
  cancelled: { en: 'Cancelled', es: 'Cancelado' },
});

export const billingStandingWords = defineWords({
  billed: { en: 'Billed', es: 'Facturado' },
  short: { en: 'Billed for less', es: 'Facturado por menos' },
  posted: { en: 'Posted, with no invoice seen', es: 'Contabilizado, sin factura a la vista' },
  unbilled: { en: 'Not billed', es: 'Sin facturar' },
  marked: { en: 'Marked as billed', es: 'Marcado como facturado' },
});

export const exportStandingWords = defineWords({
  exported: { en: 'Exported', es: 'Exportado' },
  reversed: { en: 'Exported, then voided or bounced', es: 'Exportado y luego anulado o devuelto' },
  waiting: { en: 'Waiting', es: 'En espera' },
  held: { en: 'Held', es: 'Retenido' },
  posted: { en: 'Posted by hand', es: 'Contabilizado a mano' },
  bounced: { en: 'Bounced', es: 'Devuelto' },
  voided: { en: 'Voided', es: 'Anulado' },
});

export const reconciliationWords = defineWords({
  batch: { en: 'Batch {batch}', es: 'Lote {batch}' },
  difference: { en: 'Difference', es: 'Diferencia' },
  invoice: { en: 'Invoice', es: 'Factura' },
  payments: { en: 'Payments', es: 'Pagos' },
  byState: { en: 'Reconciliation of received orders', es: 'Conciliación de los pedidos recibidos' },
  byBatch: { en: 'Exported orders by batch', es: 'Pedidos exportados por lote' },
  byBilling: { en: 'Exported orders and their billing', es: 'Pedidos exportados y su facturación' },
  byOrder: { en: 'Received orders and their states', es: 'Pedidos recibidos y su estado' },
  byUninvoiced: {
    en: 'Exported orders that no invoice has named',
    es: 'Pedidos exportados que ninguna factura menciona',
  },
  byShort: { en: 'Orders billed for less', es: 'Pedidos facturados por menos' },
  byPayment: { en: 'Reconciliation of received payments', es: 'Conciliación de los pagos recibidos' },
  noPortfolio: { en: 'Not known: no portfolio has been imported', es: 'No se sabe: aún no se ha importado la cartera' },
});
