import { type Translator, visitWords } from '@sfr/messages';

import { groupBy } from '../collections';
import { addDays, type Day } from '../days';
import { compareKeys } from '../text';

import type { CountedVisit, Task, Visit } from './types';

// These read one customer's visits, by any seller and in any order.

export type PastVisit = Pick<CountedVisit, 'date' | 'status' | 'made' | 'followUpOn'>;

export const newestFirst = <Dated extends Pick<Visit, 'date'>>(visits: readonly Dated[]): Dated[] =>
  [...visits].sort((a, b) => compareKeys(b.date, a.date));

const FOLLOW_UP_LAPSES_AFTER_DAYS = 90;

/** A follow-up that was due before this has lapsed by `day`. */
export const oldestFollowUpOn = (day: Day): Day => addDays(day, -FOLLOW_UP_LAPSES_AFTER_DAYS);

/**
 * The no-sales whose follow-up was still open when `day` began, the soonest due first. An order ends a follow-up at any
 * time. From its own day on, so does a visit, or a later follow-up.
 */
export const openFollowUps = <Known extends PastVisit>(visits: readonly Known[], day: Day): Known[] => {
  const earlier = visits.filter((visit) => visit.date < day);
  const isOpen = ({ date, followUpOn }: Known) =>
    followUpOn !== null &&
    followUpOn >= oldestFollowUpOn(day) &&
    !earlier.some((other) =>
      other.status === 'ordered'
        ? other.date >= date
        : other.date >= followUpOn && (other.made || other.followUpOn !== null),
    );
  return earlier.filter(isOpen).sort((a, b) => compareKeys(a.followUpOn ?? '', b.followUpOn ?? ''));
};

/** The no-sales since the last order, newest first. Stops that the seller never reached say nothing of the customer. */
export const noSaleStreak = <Known extends Omit<PastVisit, 'followUpOn'>>(visits: readonly Known[]): Known[] => {
  const lastOrderOn = newestFirst(visits).find((visit) => visit.status === 'ordered')?.date ?? '';
  return newestFirst(visits.filter(({ status, made, date }) => status === 'no_sale' && made && date > lastOrderOn));
};

/** Long enough for a phone that had not synced before the next visit. */
const ANSWER_SHOWN_DAYS = 14;

/** A task shows at a visit while it waits, and its answer up to the first visit after it. */
export const isTaskCurrent = ({ answeredOn }: Task, visits: readonly PastVisit[], day: Day): boolean =>
  answeredOn === null ||
  answeredOn >= addDays(day, -ANSWER_SHOWN_DAYS) ||
  !visits.some(({ made, date }) => made && date > answeredOn && date < day);

export interface ReasonCount {
  label: string;
  count: number;
}

type Reasoned = Pick<Visit, 'nonSaleReasonId' | 'reasonLabel'>;

/** How often each reason was given, the commonest first. A renamed one has the label of its first visit in the list. */
export const countReasons = (visits: readonly Reasoned[]): ReasonCount[] => {
  const noSales = visits.filter((visit) => visit.reasonLabel !== null);
  return [...groupBy(noSales, (visit) => visit.nonSaleReasonId ?? visit.reasonLabel).values()]
    .map((same) => ({ label: same[0]?.reasonLabel ?? '', count: same.length }))
    .sort((a, b) => b.count - a.count);
};

/** "Has enough stock (2), Price too high". */
export const describeReasons = (reasons: readonly ReasonCount[]): string =>
  reasons.map(({ label, count }) => (count > 1 && reasons.length > 1 ? `${label} (${count})` : label)).join(', ');

/** "No sale on the last 3 visits: Has enough stock". Null when the last visit brought an order. */
export const describeStreak = (streak: readonly Reasoned[], t: Translator): string | null =>
  streak.length === 0
    ? null
    : t(visitWords.streak, { count: streak.length, reasons: describeReasons(countReasons(streak)) });
