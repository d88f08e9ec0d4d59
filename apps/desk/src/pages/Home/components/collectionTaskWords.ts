import { defineWords } from '@sfr/messages';

export const collectionTaskWords = defineWords({
  late: {
    en: '{count, plural, one {# payment is} other {# payments are}} not in the books after a week',
    es: '{count, plural, one {# pago sigue} other {# pagos siguen}} sin contabilizar tras una semana',
  },
  lateDetail: {
    en: '{amount, number, money} still counts as collected. Post it in accounting, or mark it as posted or bounced.',
    es: '{amount, number, money} sigue contando como recaudado. Contabilícelo, o márquelo como contabilizado o devuelto.',
  },
  flagged: {
    en: '{count, plural, one {# payment is} other {# payments are}} flagged',
    es: '{count, plural, one {# pago tiene} other {# pagos tienen}} una alerta',
  },
  flaggedDetail: {
    en: '{amount, number, money} was accepted with something odd, such as an invoice collected twice.',
    es: 'Se aceptaron {amount, number, money} con algo inusual, como una factura cobrada dos veces.',
  },
  held: {
    en: '{count, plural, one {# payment is} other {# payments are}} held after a restore',
    es: '{count, plural, one {# pago está retenido} other {# pagos están retenidos}} tras una restauración',
  },
  heldDetail: {
    en: '{amount, number, money}. Release those that accounting does not have.',
    es: '{amount, number, money}. Libere los que contabilidad no tenga.',
  },
  broken: {
    en: '{count, plural, one {# promise to pay was} other {# promises to pay were}} broken this past week',
    es: '{count, plural, one {Se incumplió # promesa} other {Se incumplieron # promesas}} de pago en la última semana',
  },
  brokenDetail: {
    en: '{amount, number, money} was promised and not paid.',
    es: 'Se prometieron {amount, number, money} y no se pagaron.',
  },
  disputes: {
    en: '{count, plural, one {# dispute waits} other {# disputes wait}} for an answer',
    es: '{count, plural, one {# reclamo espera} other {# reclamos esperan}} respuesta',
  },
  disputesDetail: { en: 'On invoices of {amount, number, money}.', es: 'Sobre facturas por {amount, number, money}.' },
  review: { en: 'Review', es: 'Revisar' },
});
