import { addDays, type Day, daysBetween } from '../days';
import { type Amount, fromCents, toCents } from '../money';
import { compareKeys, foldText } from '../text';

import type { Invoice } from './types';

const DUE_SOON_DAYS = 7;

/** What documents are aged against. */
export interface AgeingBasis {
  today: Day;
  /** The company's `ageingEdges`. */
  edges: readonly number[];
}

/** Where a document's balance is counted. A number is an overdue bucket, from 0 for the youngest. */
export type Band = 'notDue' | number | 'credits';

export interface AgedDocument extends Invoice {
  /** Worked out from the terms when accounting gave none. Null for a credit, which is never due. */
  dueDate: Day | null;
  daysOverdue: number;
  /** Set when it falls due within `DUE_SOON_DAYS`: 0 is today. */
  dueInDays: number | null;
  band: Band;
  /** How much of the original amount is paid or, for a credit, used. Null when that amount is unknown. */
  paid: Amount | null;
}

type Dated = Pick<Invoice, 'issueDate' | 'dueDate' | 'balance'>;

/** The sign decides, not the kind: an overpaid invoice is a credit too. */
export const isCredit = ({ balance }: Pick<Invoice, 'balance'>): boolean => balance < 0;

export const dueDateOf = (invoice: Dated, termsDays: number): Day | null => {
  if (isCredit(invoice)) return null;
  return invoice.dueDate ?? (invoice.issueDate === null ? null : addDays(invoice.issueDate, termsDays));
};

export const bucketOf = (daysOverdue: number, edges: readonly number[]): number => {
  const bucket = edges.findIndex((edge) => daysOverdue <= edge);
  return bucket === -1 ? edges.length : bucket;
};

export const isDueSoon = (daysPastDue: number): boolean => daysPastDue <= 0 && daysPastDue >= -DUE_SOON_DAYS;

const bandOf = (invoice: Invoice, daysOverdue: number, edges: readonly number[]): Band => {
  if (isCredit(invoice)) return 'credits';
  return daysOverdue > 0 ? bucketOf(daysOverdue, edges) : 'notDue';
};

/** An overpaid invoice has been paid more than its amount. A credit is used up towards zero. */
const paidPartOf = ({ kind, amount, balance }: Invoice): Amount | null => {
  if (amount === null) return null;
  const left = kind === 'invoice' && amount > 0 ? toCents(balance) : Math.abs(toCents(balance));
  return fromCents(Math.max(0, Math.abs(toCents(amount)) - left));
};

export const ageDocument = (invoice: Invoice, termsDays: number, { today, edges }: AgeingBasis): AgedDocument => {
  const dueDate = dueDateOf(invoice, termsDays);
  const daysPastDue = dueDate === null || invoice.balance === 0 ? null : daysBetween(dueDate, today);
  const daysOverdue = Math.max(0, daysPastDue ?? 0);
  // Naming the fields is several times faster than spreading them, and a portfolio has tens of thousands of documents.
  const { id, customerId, number, kind, issueDate, amount, balance } = invoice;
  return {
    id,
    customerId,
    number,
    kind,
    issueDate,
    amount,
    balance,
    dueDate,
    daysOverdue,
    dueInDays: daysPastDue !== null && isDueSoon(daysPastDue) ? Math.abs(daysPastDue) : null,
    band: bandOf(invoice, daysOverdue, edges),
    paid: paidPartOf(invoice),
  };
};

export type DocumentSort = 'due' | 'newest' | 'balance';

const AFTER_EVERY_DAY = '~';

const DOCUMENT_ORDERS: Record<DocumentSort, (a: AgedDocument, b: AgedDocument) => number> = {
  due: (a, b) => compareKeys(a.dueDate ?? AFTER_EVERY_DAY, b.dueDate ?? AFTER_EVERY_DAY),
  newest: (a, b) => compareKeys(b.issueDate ?? b.dueDate ?? '', a.issueDate ?? a.dueDate ?? ''),
  balance: (a, b) => b.balance - a.balance,
};

export const sortDocuments = <Aged extends AgedDocument>(documents: readonly Aged[], sort: DocumentSort): Aged[] =>
  [...documents].sort((a, b) => DOCUMENT_ORDERS[sort](a, b) || compareKeys(a.number, b.number));

/** People read a number out without its dashes, dots and spaces, so they are ignored on both sides. */
export const referenceKey = (text: string): string => foldText(text).replace(/[\s./#-]/g, '');

export const findByNumber = <Numbered extends { number: string }>(items: readonly Numbered[], query: string) => {
  const wanted = referenceKey(query);
  return items.filter(({ number }) => referenceKey(number).includes(wanted));
};
