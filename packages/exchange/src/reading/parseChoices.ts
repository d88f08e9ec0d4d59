import type { DocumentKind, Weekday } from '@sfr/domain';

import { weekdayNamed } from './calendarWords';
import { headingKey } from './findHeadings';
import { BadCell } from './reading';

const meaningsOf = <Meaning>(...groups: [Meaning, string][]) =>
  new Map(groups.flatMap(([meaning, words]) => words.split(', ').map((word) => [headingKey(word), meaning] as const)));

const FLAGS = meaningsOf<0 | 1>(
  [1, '1, yes, y, true, t, on, x, active, sí, s, verdadero, activo, sim, ja, wahr, oui, vrai'],
  [0, '0, no, n, false, f, off, inactive, falso, inactivo, não, nein, falsch, non, faux'],
);

/** Null is a kind that can go either way, which the sign then decides. */
const DOCUMENT_KINDS = meaningsOf<DocumentKind | null>(
  ['invoice', 'invoice, inv, sales invoice, si, debit note, debit memo, finance charge, statement charge'],
  ['invoice', 'factura, factura de venta, fv, fac, nota débito, nota de débito, nd'],
  ['credit_note', 'credit note, credit memo, credit, sales credit, sc, cn, nota crédito, nota de crédito, nc'],
  ['payment', 'payment, payment on account, receipt, sales receipt, prepayment, overpayment, sa, sr'],
  ['payment', 'pago, anticipo, recibo, recibo de caja, rc'],
  [null, 'journal, journal entry, general journal, adjustment, opening balance, deposit, refund, check, cheque'],
  [null, 'abono, ajuste, asiento, saldo inicial'],
);

const isWholeDigit = (text: string) => /^\d([.,]0+)?$/.test(text);

export const parseFlag = (text: string): 0 | 1 | BadCell =>
  FLAGS.get(isWholeDigit(text) ? text.charAt(0) : headingKey(text)) ?? new BadCell({ code: 'cell_not_a_flag' });

export const parseWeekday = (text: string): Weekday | BadCell => {
  if (isWholeDigit(text) && /^[1-7]/.test(text)) return Number(text.charAt(0)) as Weekday;
  return weekdayNamed(text) ?? new BadCell({ code: 'cell_not_a_weekday' });
};

export const parseDocumentKind = (text: string): DocumentKind | null | BadCell => {
  const kind = DOCUMENT_KINDS.get(headingKey(text));
  if (kind !== undefined) return kind;
  return new BadCell({ code: 'cell_not_a_kind' });
};

export const parseChoice = (choices: readonly string[], text: string): string | BadCell =>
  choices.find((choice) => headingKey(choice) === headingKey(text)) ??
  new BadCell({ code: 'cell_not_a_choice', params: { choices } });
