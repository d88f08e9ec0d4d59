import type { DocumentKind, Weekday } from '@sfr/domain';

import { weekdayNamed } from './calendarWords';
import { dictionaryOf, headingKey } from './headingKey';
import { BadCell } from './reading';

const flagNamed = dictionaryOf<0 | 1>(
  [1, '1, yes, y, true, t, on, x, active, sí, s, verdadero, activo, sim, ja, wahr, oui, vrai'],
  [1, 'activa, enabled, habilitado, vigente, available, disponible'],
  [0, '0, no, n, false, f, off, inactive, falso, inactivo, não, nein, falsch, non, faux'],
  [0, 'inactiva, disabled, deshabilitado, archived, archivado, retired, retirado, discontinued, descontinuado'],
);

/** Null is a kind that can go either way, which the sign then decides. */
const kindNamed = dictionaryOf<DocumentKind | null>(
  ['invoice', 'invoice, inv, sales invoice, si, debit note, debit memo, finance charge, statement charge'],
  [
    'invoice',
    'factura, factura de venta, factura electrónica, factura de cliente, fv, fe, fac, nota débito, nota de débito, nd',
  ],
  [
    'credit_note',
    'credit note, credit memo, credit, sales credit, sales credit note, sc, cn, devolución, nota crédito, nota de crédito, nc',
  ],
  [
    'payment',
    'payment, payment entry, payment on account, sales overpayment, sales prepayment, receipt, sales receipt, prepayment, overpayment, sa, sr',
  ],
  ['payment', 'pago, anticipo, recibo, recibo de caja, rc'],
  [null, 'journal, journal entry, general journal, adjustment, opening balance, deposit, refund, check, cheque'],
  [null, 'finance charge memo, reminder, sp'],
  [null, 'abono, ajuste, asiento, saldo inicial'],
);

const weekdayOfPair = dictionaryOf<Weekday>(
  [1, 'lu, mo'],
  [2, 'ma, tu'],
  [3, 'mi, we'],
  [4, 'ju, th'],
  [5, 'vi, fr'],
  [6, 'sa'],
  [7, 'do, su'],
);

const PURCHASE = /^(bill|vendorbill|vendorcredit|purchase|pi$|facturadecompra|facturadeproveedor|fc$)/;
const TICK = /^[✓✔☑]/;

const isWholeDigit = (text: string) => /^\d([.,]0+)?$/.test(text);

export const parseFlag = (text: string): 0 | 1 | BadCell =>
  (TICK.test(text) ? 1 : flagNamed(isWholeDigit(text) ? text.charAt(0) : text)) ??
  new BadCell({ code: 'cell_not_a_flag' });

export const parseWeekday = (text: string): Weekday | BadCell => {
  if (isWholeDigit(text) && /^[1-7]/.test(text)) return Number(text.charAt(0)) as Weekday;
  return weekdayNamed(text) ?? weekdayOfPair(text) ?? new BadCell({ code: 'cell_not_a_weekday' });
};

export const parseDocumentKind = (text: string): DocumentKind | null | BadCell => {
  const kind = kindNamed(text);
  if (kind !== undefined) return kind;
  return new BadCell({ code: PURCHASE.test(headingKey(text)) ? 'cell_is_purchase' : 'cell_not_a_kind' });
};

export const parseChoice = (choices: readonly string[], text: string): string | BadCell =>
  choices.find((choice) => headingKey(choice) === headingKey(text)) ??
  new BadCell({ code: 'cell_not_a_choice', params: { choices } });
