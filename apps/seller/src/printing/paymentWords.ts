import { defineWords } from '@sfr/messages';

export const paymentPaperWords = defineWords({
  title: { en: 'Receipt {number}', es: 'Recibo de caja {number}' },
  date: { en: 'Date', es: 'Fecha' },
  seller: { en: 'Seller', es: 'Vendedor' },
  received: { en: 'Received', es: 'Recibido' },
  reference: { en: 'Reference {reference}', es: 'Referencia {reference}' },
  appliedTo: { en: 'Applied to', es: 'Aplicado a' },
  invoice: { en: 'Invoice {number}', es: 'Factura {number}' },
  onAccount: { en: 'On account', es: 'Anticipo' },
  total: { en: 'Total', es: 'Total' },
  note: {
    en: 'This payment shows on your account once our office has entered it.',
    es: 'Este pago aparecerá en su cuenta cuando nuestra oficina lo registre.',
  },
  subjectToClearing: { en: 'It is subject to clearing.', es: 'Está sujeto a confirmación del banco.' },
  handover: { en: 'Cash to hand over', es: 'Dinero por entregar' },
  receipt: { en: 'Receipt', es: 'Recibo' },
  customer: { en: 'Customer', es: 'Cliente' },
  method: { en: 'Method', es: 'Medio de pago' },
  handedBy: { en: 'Handed over by', es: 'Entregado por' },
  receivedBy: { en: 'Received by', es: 'Recibido por' },
});
