import { defineWords } from '../wording';

export const documentKindWords = defineWords({
  invoice: { en: 'Invoice', es: 'Factura' },
  credit_note: { en: 'Credit note', es: 'Nota crédito' },
  payment: { en: 'Payment on account', es: 'Anticipo' },
});

export const debtWords = defineWords({
  totalDue: { en: 'Total due', es: 'Saldo total' },
  overdue: { en: 'Overdue', es: 'Vencido' },
  inCredit: { en: 'In credit', es: 'Saldo a favor' },
  accountBalance: { en: 'Balance of the account', es: 'Saldo de la cuenta' },
  issued: { en: 'Issued', es: 'Emisión' },
  due: { en: 'Due', es: 'Vence' },
  daysOverdue: { en: 'Days overdue', es: 'Días de mora' },
  amount: { en: 'Amount', es: 'Valor' },
  paid: { en: 'Paid', es: 'Abonado' },
  balance: { en: 'Balance', es: 'Saldo' },
  collected: { en: 'Collected, not yet in the books', es: 'Recaudado, aún sin contabilizar' },
});
