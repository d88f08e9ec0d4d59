import type { Day } from '../days';
import { compareKeys } from '../text';

import type { CountedVisit, Visit } from './types';

// These read one customer's visits, in any order.

export const newestFirst = <Dated extends Pick<Visit, 'date'>>(visits: readonly Dated[]): Dated[] =>
  [...visits].sort((a, b) => compareKeys(b.date, a.date));

/** The no-sale whose follow-up was still open when `day` began: no visit had been made since it. */
export const openFollowUp = <Known extends CountedVisit>(visits: readonly Known[], day: Day): Known | null => {
  const latest = newestFirst(visits).find((visit) => visit.date < day && (visit.made || visit.followUpOn !== null));
  return latest?.followUpOn ? latest : null;
};

/** The no-sales since the last order, newest first. Stops that the seller never reached say nothing of the customer. */
export const noSaleStreak = <Known extends Pick<CountedVisit, 'date' | 'status' | 'made'>>(
  visits: readonly Known[],
): Known[] => {
  const lastOrdered = newestFirst(visits).find((visit) => visit.status === 'ordered');
  return newestFirst(visits.filter((visit) => visit.made && visit.date > (lastOrdered?.date ?? '')));
};

export interface ReasonCount {
  label: string;
  count: number;
}

/** How often each reason was given, as the seller saw it; the commonest first. */
export const countReasons = (visits: readonly Pick<Visit, 'reasonLabel'>[]): ReasonCount[] => {
  const counts = new Map<string, number>();
  for (const { reasonLabel } of visits) {
    if (reasonLabel !== null) counts.set(reasonLabel, (counts.get(reasonLabel) ?? 0) + 1);
  }
  return [...counts].map(([label, count]) => ({ label, count })).sort((a, b) => b.count - a.count);
};

/** "Has enough stock (2), Price too high". */
export const describeReasons = (reasons: readonly ReasonCount[]): string =>
  reasons.map(({ label, count }) => (count > 1 && reasons.length > 1 ? `${label} (${count})` : label)).join(', ');

/** "No sale on the last 3 visits: Has enough stock". Null when the last visit brought an order. */
export const describeStreak = (streak: readonly Pick<Visit, 'reasonLabel'>[]): string | null => {
  if (streak.length === 0) return null;
  const visits = streak.length === 1 ? 'visit' : `${streak.length} visits`;
  return `No sale on the last ${visits}: ${describeReasons(countReasons(streak))}`;
};
