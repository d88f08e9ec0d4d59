import { groupBy } from '../collections';
import type { Day } from '../days';

import { countReasons, newestFirst, type ReasonCount } from './pastVisits';
import { isOnRecord, isPlanned } from './status';
import type { CountedVisit } from './types';

/** A fraction, or null when there is nothing to divide by. */
export const rateOf = (part: number, whole: number): number | null => (whole === 0 ? null : part / whole);

export interface VisitTally {
  planned: number;
  /** Planned visits that were made on their day. */
  plannedMade: number;
  /** On the route or off it. */
  made: number;
  ordered: number;
  /** Every visit that has a reason, also one that does not count as visited. */
  noSale: number;
  /** Visits with an order over visits made. */
  strikeRate: number | null;
  /** Planned visits made on their day over visits planned. */
  compliance: number | null;
}

/** Counts visits one at a time, so that a long period need not be held in memory. */
export const createTally = () => {
  const counts = { planned: 0, plannedMade: 0, made: 0, ordered: 0, noSale: 0 };
  return {
    add: (visit: Pick<CountedVisit, 'routeId' | 'status' | 'made'>): void => {
      if (isPlanned(visit)) counts.planned += 1;
      if (isPlanned(visit) && visit.made) counts.plannedMade += 1;
      if (visit.made) counts.made += 1;
      if (visit.status === 'ordered') counts.ordered += 1;
      if (visit.status === 'no_sale') counts.noSale += 1;
    },
    result: (): VisitTally => ({
      ...counts,
      strikeRate: rateOf(counts.ordered, counts.made),
      compliance: rateOf(counts.plannedMade, counts.planned),
    }),
  };
};

const tallyVisits = (visits: readonly CountedVisit[]): VisitTally => {
  const tally = createTally();
  for (const visit of visits) tally.add(visit);
  return tally.result();
};

export interface DaySummary extends VisitTally {
  date: Day;
  reasons: ReasonCount[];
}

/** A summary of each day that had a plan or an outcome, newest first. */
export const dailySummaries = (visits: readonly CountedVisit[]): DaySummary[] => {
  const counted = visits.filter(isOnRecord);
  return newestFirst(
    [...groupBy(counted, (visit) => visit.date)].map(([date, ofDay]) => ({
      date,
      ...tallyVisits(ofDay),
      reasons: countReasons(ofDay),
    })),
  );
};
