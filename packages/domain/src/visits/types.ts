import type { Day, Instant } from '../days';

export type VisitStatus = 'pending' | 'ordered' | 'no_sale';

export interface Route {
  id: string;
  sellerCode: string;
  date: Day;
  name: string;
}

export const WHICH_KINDS = ['product', 'competitor'] as const;

export type WhichKind = (typeof WHICH_KINDS)[number];

/** The product that we lacked, or the competitor who sold, under the name that the seller saw. */
export interface Which {
  kind: WhichKind;
  id: string;
  label: string;
}

export interface Competitor {
  id: string;
  name: string;
}

/** A `closure` is a shop closed for good, whose task offers to retire the customer. */
export const TASK_KINDS = ['complaint', 'closure'] as const;

export type TaskKind = (typeof TASK_KINDS)[number];

/** What a no-sale asked of the office. Its id is the visit's. */
export interface Task {
  id: string;
  customerId: string;
  date: Day;
  reasonLabel: string;
  note: string | null;
  answer: string | null;
  answeredOn: Day | null;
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
  /** As the reason stood when it was given, so that editing it leaves past figures alone. Null where nobody noted it. */
  countsAsVisited: boolean | null;
  which: Which | null;
  note: string | null;
  visitedAt: Instant | null;
  lat: number | null;
  lng: number | null;
  followUpOn: Day | null;
  /** When the seller recorded a payment, a promise or a dispute. That makes the visit, and leaves its status alone. */
  collectedAt?: Instant | null;
  /** Only on another seller's visit. */
  sellerName?: string;
}

/** A no-sale whose follow-up is open, whoever recorded it. */
export interface FollowUp extends Visit {
  /** False where the seller only covers the shop, so that going back is for whoever has it. */
  isSellers: boolean;
}

export interface NonSaleReason {
  id: string;
  code: string;
  label: string;
  category: string;
  position: number;
  requiresNote: boolean;
  asksFollowUp: boolean;
  asksWhich: WhichKind | null;
  opensTask: TaskKind | null;
  /** False for reasons such as "ran out of time", where the seller never got there. */
  countsAsVisited: boolean;
  active: boolean;
}

/** A visit with what `isMade` says of it. */
export interface CountedVisit extends Visit {
  made: boolean;
}
