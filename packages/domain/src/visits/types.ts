import type { Day, Instant } from '../days';

export type VisitStatus = 'pending' | 'ordered' | 'no_sale';

export interface Route {
  id: string;
  sellerCode: string;
  date: Day;
  name: string;
}

/** There is one visit per seller, day and customer. Off the route, it has no route and a sequence of 0. */
export interface Visit {
  id: string;
  routeId: string | null;
  customerId: string;
  date: Day;
  sequence: number;
  status: VisitStatus;
  nonSaleReasonId: string | null;
  /** The reason as the seller saw it, whatever it has been renamed to since. */
  reasonLabel: string | null;
  note: string | null;
  visitedAt: Instant | null;
  lat: number | null;
  lng: number | null;
  followUpOn: Day | null;
}

export interface NonSaleReason {
  id: string;
  code: string;
  label: string;
  category: string;
  position: number;
  requiresNote: boolean;
  asksFollowUp: boolean;
  /** False for reasons such as "ran out of time", where the seller never got there. */
  countsAsVisited: boolean;
  active: boolean;
}

/** A visit with what the rates need to know: `made` is an order, or a reason that counts as visited. */
export interface CountedVisit extends Visit {
  made: boolean;
}
