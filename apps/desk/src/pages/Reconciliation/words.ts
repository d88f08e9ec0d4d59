import { defineWords } from '@sfr/messages';

export const reconcileWords = defineWords({
  purpose: {
    en: 'Account for every order dated in a period. Each row opens its orders.',
    es: 'Vea qué pasó con cada pedido de un periodo. Cada fila abre sus pedidos.',
  },
  paymentsPurpose: {
    en: 'Account for every payment dated in a period. Each row opens its payments.',
    es: 'Vea qué pasó con cada pago de un periodo. Cada fila abre sus pagos.',
  },
  received: { en: 'Received', es: 'Recibidos' },
  orders: { en: 'What became of the orders', es: 'Qué pasó con los pedidos' },
  ordersHint: {
    en: 'Received = exported + waiting + held + withdrawn + cancelled.',
    es: 'Recibidos = exportados + en espera + retenidos + retirados + cancelados.',
  },
  postdated: {
    en: '{count, plural, one {# order is} other {# orders are}} dated after today, for {total, number, money}, and so not in these figures.',
    es: '{count, plural, one {# pedido tiene} other {# pedidos tienen}} fecha posterior a hoy, por {total, number, money}, y no {count, plural, one {entra} other {entran}} en estas cifras.',
  },
  seeThem: { en: 'See them', es: 'Verlos' },
  billing: { en: 'What accounting has billed', es: 'Lo que contabilidad ha facturado' },
  billingHint: {
    en: 'From the imported portfolio. An invoice that was paid before any import listed it leaves its order as not billed.',
    es: 'Según la cartera importada. Si una factura se pagó antes de aparecer en una importación, su pedido queda sin facturar.',
  },
  noPortfolio: {
    en: 'No portfolio has been imported yet. Import one to see this.',
    es: 'Aún no se ha importado la cartera. Impórtela para ver esto.',
  },
  byBatch: { en: 'Exported, by batch', es: 'Exportados, por lote' },
  byBatchHint: {
    en: 'Only the {kind} of this period that still stand in each batch.',
    es: 'Solo los {kind, select, orders {pedidos} other {pagos}} de este periodo que siguen vigentes en cada lote.',
  },
  payments: { en: 'What became of the payments', es: 'Qué pasó con los pagos' },
  paymentsHint: {
    en: 'Reverse by hand, in accounting, any that was voided or bounced after its export.',
    es: 'Reverse a mano, en contabilidad, los que se anularon o devolvieron después de exportarse.',
  },
  unshown: { en: 'Exported, and not in the books yet', es: 'Exportados que aún no están en la contabilidad' },
  unshownHint: { en: 'No imported portfolio has shown these.', es: 'Ninguna cartera importada los ha mostrado.' },
  notShown: { en: 'Not in the books yet', es: 'Aún sin contabilizar' },
});
