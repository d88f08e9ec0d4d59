import type { Day } from '../days';

import type { Visit, VisitStatus } from './types';

export const VISIT_STATUSES = ['pending', 'ordered', 'no_sale'] as const satisfies readonly VisitStatus[];

/** The part of a visit that the seller records. */
export type NoSaleDetails = Pick<
  Visit,
  'nonSaleReasonId' | 'reasonLabel' | 'countsAsVisited' | 'which' | 'note' | 'visitedAt' | 'lat' | 'lng' | 'followUpOn'
>;

export const NOTHING_RECORDED: NoSaleDetails = {
  nonSaleReasonId: null,
  reasonLabel: null,
  countsAsVisited: null,
  which: null,
  note: null,
  visitedAt: null,
  lat: null,
  lng: null,
  followUpOn: null,
};

export const noSaleDetailsOf = (visit: NoSaleDetails): NoSaleDetails => {
  const { nonSaleReasonId, reasonLabel, countsAsVisited, which, note, visitedAt, lat, lng, followUpOn } = visit;
  return { nonSaleReasonId, reasonLabel, countsAsVisited, which, note, visitedAt, lat, lng, followUpOn };
};

/** An off-route visit at which nothing has happened yet. */
export const blankVisit = (id: string, date: Day, customerId: string): Visit => ({
  id,
  routeId: null,
  customerId,
  date,
  sequence: 0,
  status: 'pending',
  ...NOTHING_RECORDED,
});

/** An order outranks a no-sale, whose reason and follow-up then no longer apply. */
export const asOrdered = <Known extends Visit>(visit: Known, orderedAt: Visit['visitedAt']): Known => ({
  ...visit,
  ...NOTHING_RECORDED,
  status: 'ordered',
  visitedAt: orderedAt,
});

/** Whether the seller was there. Rates, streaks, follow-ups and plans all go by this. */
export const isMade = ({
  status,
  countsAsVisited,
  collectedAt,
}: Pick<Visit, 'status' | 'countsAsVisited' | 'collectedAt'>): boolean =>
  status === 'ordered' || (status === 'no_sale' && countsAsVisited !== false) || Boolean(collectedAt);

/** Whether the seller has nothing recorded there yet. */
export const isUntouched = ({ status, collectedAt }: Pick<Visit, 'status' | 'collectedAt'>): boolean =>
  status === 'pending' && !collectedAt;

export const isPlanned = ({ routeId }: Pick<Visit, 'routeId'>): boolean => routeId !== null;

/** An off-route no-sale that was taken back leaves a pending visit, which counts nowhere. */
export const isOnRecord = (visit: Pick<Visit, 'routeId' | 'status' | 'collectedAt'>): boolean =>
  isPlanned(visit) || !isUntouched(visit);

/** How a visit stands with the office. */
export const VISIT_RESULTS = ['ordered', 'no_sale', 'collected', 'missed', 'not_synced'] as const;

export type VisitResult = (typeof VISIT_RESULTS)[number];

/**
 * A stop with no outcome may still have one on the phone, until that has sent all its work on a later day.
 * `caughtUpOn` is null for a seller whose phone never has.
 */
export const resultOf = (
  { status, date, collectedAt }: Pick<Visit, 'status' | 'date' | 'collectedAt'>,
  caughtUpOn: Day | null,
): VisitResult => {
  if (status !== 'pending') return status;
  if (collectedAt) return 'collected';
  return caughtUpOn !== null && caughtUpOn > date ? 'missed' : 'not_synced';
};
