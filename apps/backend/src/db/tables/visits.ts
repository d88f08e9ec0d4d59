import type { Day, Instant, TaskKind, Weekday, WhichKind } from '@sfr/domain';

import type { Flag } from '../columns';

export interface VisitTables {
  /** A stop of a fixed plan, a no-sale, or both. That a visit brought an order is read from `orders`. */
  visits: {
    companyId: string;
    sellerCode: string;
    date: Day;
    customerId: string;
    /** Null off the route. */
    routeName: string | null;
    sequence: number;
    /** It was a stop, and was taken off the plan. */
    dropped: Flag;
    /** Null while there is no no-sale. */
    reasonCode: string | null;
    reasonLabel: string | null;
    /** As the reason stood when the no-sale was recorded, so that editing a reason leaves past figures alone. */
    countsAsVisited: Flag;
    whichKind: WhichKind | null;
    whichId: string | null;
    whichLabel: string | null;
    note: string | null;
    visitedAt: Instant | null;
    lat: number | null;
    lng: number | null;
    /** Whole metres from where the customer was then recorded to be. */
    distance: number | null;
    followUpOn: Day | null;
    /** When the seller recorded a payment, a promise or a dispute. */
    collectedAt: Instant | null;
    /** What the no-sale asks of the office. It stands even when an order outranks the no-sale. */
    task: TaskKind | null;
    answer: string | null;
    answeredAt: Instant | null;
    answeredBy: string | null;
    writeNumber: number;
  };

  competitors: { companyId: string; id: string; name: string; active: Flag };

  sellerPlans: {
    companyId: string;
    sellerCode: string;
    /** Days up to this one have their plan in `visits`. Later days still follow `routeStops`. */
    fixedThrough: Day;
  };

  /** A day on which a seller's route is not theirs to work. */
  absences: {
    companyId: string;
    date: Day;
    /** Empty for a holiday. */
    sellerCode: string;
    /** The day's weekday, as a slot of `routeStops`. */
    weekday: `${Weekday}`;
    /** Null for a day off, whose stops are nobody's. */
    coveredBy: string | null;
    by: string;
  };

  /** What one write changed in a seller's plan on the day itself. */
  planChanges: {
    companyId: string;
    date: Day;
    writeNumber: number;
    sellerCode: string;
    /** JSON arrays of customer codes. */
    added: string;
    removed: string;
    at: Instant;
    by: string | null;
  };
}
