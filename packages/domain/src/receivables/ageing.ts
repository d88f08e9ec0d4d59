import { ageingWords, type Message, type Translator } from '@sfr/messages';

import { dayNumber } from '../days';
import { type Amount, fromCents, toCents } from '../money';

import { type AgeingBasis, type Band, bucketOf, dueDateOf, isCredit, isDueSoon } from './documents';
import type { Invoice } from './types';

/** `notDue`, the `buckets` and `credits` always add up to `total`, and the buckets alone to `overdue`. */
export interface Ageing {
  notDue: Amount;
  /** Youngest first, one more than the company has edges. */
  buckets: Amount[];
  overdue: Amount;
  /** Zero or less. */
  credits: Amount;
  total: Amount;
}

/** What one customer owes. */
export interface Debt extends Ageing {
  documentCount: number;
  /** The part of `notDue` that falls due within `DUE_SOON_DAYS`. */
  dueSoon: Amount;
  worstDaysOverdue: number;
  /** Counted from the issue date. Null when no open invoice has one. */
  oldestInvoiceDays: number | null;
}

type OpenDocument = Pick<Invoice, 'issueDate' | 'dueDate' | 'balance'>;

/** One pass in whole cents that builds nothing per document, since a phone does this for a whole portfolio. */
export const debtOf = (documents: readonly OpenDocument[], termsDays: number, basis: AgeingBasis): Debt => {
  const today = dayNumber(basis.today);
  const buckets = new Array<number>(basis.edges.length + 1).fill(0);
  let [notDue, dueSoon, overdue, credits, worstDaysOverdue] = [0, 0, 0, 0, 0];
  let oldestIssueDate: string | null = null;

  for (const document of documents) {
    const cents = toCents(document.balance);
    if (isCredit(document)) credits += cents;
    if (cents <= 0) continue;

    const { issueDate } = document;
    if (issueDate !== null && (oldestIssueDate === null || issueDate < oldestIssueDate)) oldestIssueDate = issueDate;

    const dueDate = dueDateOf(document, termsDays);
    const daysPastDue = dueDate === null ? -Infinity : today - dayNumber(dueDate);
    if (daysPastDue > 0) {
      const bucket = bucketOf(daysPastDue, basis.edges);
      buckets[bucket] = (buckets[bucket] ?? 0) + cents;
      overdue += cents;
      worstDaysOverdue = Math.max(worstDaysOverdue, daysPastDue);
    } else {
      notDue += cents;
      if (isDueSoon(daysPastDue)) dueSoon += cents;
    }
  }

  return {
    notDue: fromCents(notDue),
    buckets: buckets.map(fromCents),
    overdue: fromCents(overdue),
    credits: fromCents(credits),
    total: fromCents(notDue + overdue + credits),
    documentCount: documents.length,
    dueSoon: fromCents(dueSoon),
    worstDaysOverdue,
    oldestInvoiceDays: oldestIssueDate === null ? null : Math.max(0, today - dayNumber(oldestIssueDate)),
  };
};

/** One pass, since a phone adds up thousands of debtors as Debts opens. */
export const addAgeings = (ageings: readonly Ageing[], edges: readonly number[]): Ageing => {
  const buckets = new Array<number>(edges.length + 1).fill(0);
  let [notDue, credits] = [0, 0];
  for (const ageing of ageings) {
    notDue += toCents(ageing.notDue);
    credits += toCents(ageing.credits);
    if (ageing.overdue === 0) continue;
    for (let bucket = 0; bucket < buckets.length; bucket += 1) {
      buckets[bucket] = (buckets[bucket] ?? 0) + toCents(ageing.buckets[bucket] ?? 0);
    }
  }
  const overdue = buckets.reduce((sum, cents) => sum + cents);
  return {
    notDue: fromCents(notDue),
    buckets: buckets.map(fromCents),
    overdue: fromCents(overdue),
    credits: fromCents(credits),
    total: fromCents(notDue + overdue + credits),
  };
};

export const AGEING_GROUPINGS = ['customer', 'seller', 'area'] as const;

export type AgeingGrouping = (typeof AGEING_GROUPINGS)[number];

/** Customers with no seller or no area share a row, whose key is empty. */
export const ageingRowLabel = (row: { key: string; label: string }, by: AgeingGrouping, t: Translator): string =>
  row.key === '' ? t(by === 'area' ? ageingWords.noArea : ageingWords.noSeller) : row.label;

export type Standing = 'overdue' | 'current' | 'settled' | 'inCredit';

/** A customer whose credits cover the invoices is no debtor, however late those invoices are. */
export const standingOf = ({ total, overdue }: Pick<Ageing, 'total' | 'overdue'>): Standing => {
  if (total < 0) return 'inCredit';
  if (total === 0) return 'settled';
  return overdue > 0 ? 'overdue' : 'current';
};

export interface BandAmount {
  band: Band;
  /** "1–30 days", "Over 90 days". */
  label: Message;
  /** Without the word "days", for a legend or an axis. */
  shortLabel: Message;
  amount: Amount;
}

const named = (label: Message) => ({ label, shortLabel: label });

const bucketLabels = (edges: readonly number[], bucket: number): Pick<BandAmount, 'label' | 'shortLabel'> => {
  const [after, to] = [edges[bucket - 1] ?? 0, edges[bucket]];
  const range: Message =
    to === undefined
      ? { code: 'band_over', params: { days: after } }
      : { code: 'band_range', params: { from: after + 1, to } };
  return edges.length === 0
    ? named({ code: 'band_overdue' })
    : { label: { code: 'band_days', params: { range } }, shortLabel: range };
};

/** An ageing as the columns that every screen and page shows, in their order. */
export const bandsOf = (ageing: Ageing, edges: readonly number[]): BandAmount[] => [
  { band: 'notDue', ...named({ code: 'band_not_due' }), amount: ageing.notDue },
  ...ageing.buckets.map((amount, band) => ({ band, ...bucketLabels(edges, band), amount })),
  { band: 'credits', ...named({ code: 'band_credits' }), amount: ageing.credits },
];
