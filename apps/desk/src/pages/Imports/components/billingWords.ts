import { defineWords } from '@sfr/messages';

export const billingWords = defineWords({
  post: { en: 'Batches up to {batch} are posted', es: 'Los lotes hasta el {batch} están contabilizados' },
  takeBack: { en: 'Go by the invoices only', es: 'Guiarse solo por las facturas' },
  hint: {
    en: 'If accounting has entered those orders, say so and they stop counting. Otherwise they count until they are invoiced, for up to {days, plural, one {# day} other {# days}}.',
    es: 'Si contabilidad ya registró esos pedidos, indíquelo y dejarán de contar. Si no, cuentan hasta que se facturen, por un máximo de {days, plural, one {# día} other {# días}}.',
  },
});
