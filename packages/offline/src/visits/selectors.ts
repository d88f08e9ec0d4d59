import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  asOrdered,
  blankVisit,
  type CountedVisit,
  type Day,
  indexBy,
  isMade,
  noSaleDetailsOf,
  type Visit,
  visitIdFor,
} from '@sfr/domain';

import { selectDownloadedVisits, selectMasterStamp, selectReasons } from '../cached/selectors';
import { selectConfirmedOrders } from '../orders/selectors';
import { isInDownload } from '../owned/isInDownload';
import { selectSellerCode } from '../session/selectors';
import type { SellerState } from '../state';

import type { NoteRef, Outcome, VisitRef } from './types';
import { noteKey, visitKey } from './visitKey';

export const selectOutcomes = (state: SellerState) => state.owned.visits;

export const selectReasonsById = createSelector(selectReasons, (reasons) => indexBy(reasons, (reason) => reason.id));

export const selectDownloadedByKey = createSelector(selectDownloadedVisits, (visits) => indexBy(visits, visitKey));

/** Orders are listed newest first, so each visit is left with its earliest. */
export const selectFirstOrderByKey = createSelector(selectConfirmedOrders, (orders) => indexBy(orders, visitKey));

/** A payment, a promise or a dispute of each visit that has one. */
export const selectCollectingByKey = createSelector(
  [
    (state: SellerState) => state.owned.payments,
    (state: SellerState) => state.owned.promises,
    (state: SellerState) => state.owned.disputes,
  ],
  (payments, promises, disputes) =>
    indexBy([...payments.values(), ...promises.values(), ...disputes.values()], visitKey),
);

/** Lays the seller's own record over the visit as it was downloaded. Orders are not considered. */
const selectOverlay = createSelector(
  [selectSellerCode, selectDownloadedByKey, selectMasterStamp],
  (sellerCode, downloadedByKey, stamp) =>
    ({ customerId, date }: VisitRef, outcome: Outcome | undefined): Visit => {
      const downloaded = downloadedByKey.get(visitKey({ customerId, date }));
      const visit = downloaded ?? blankVisit(visitIdFor(sellerCode ?? '', date, customerId), date, customerId);
      if (!outcome || (downloaded && isInDownload(outcome, stamp?.download ?? 0))) return visit;
      return {
        ...visit,
        ...noSaleDetailsOf(outcome),
        status: outcome.nonSaleReasonId === null ? 'pending' : 'no_sale',
      };
    },
);

/** What the visit would be without this phone's orders. */
export const selectRecordedVisit = (state: SellerState, ref: VisitRef): Visit =>
  selectOverlay(state)(ref, selectOutcomes(state).get(visitKey(ref)));

/** Adds whether the visit was made. What an older server or record did not note is taken from the reason. */
export const selectVisitCounter = createSelector(selectReasonsById, (reasonsById) => (visit: Visit): CountedVisit => {
  const reason = visit.nonSaleReasonId === null ? undefined : reasonsById.get(visit.nonSaleReasonId);
  const reasonLabel = visit.reasonLabel ?? reason?.label ?? null;
  const known = { ...visit, reasonLabel, countsAsVisited: visit.countsAsVisited ?? reason?.countsAsVisited ?? null };
  return { ...known, made: isMade(known) };
});

/** Remembers each visit that it has built, so that saving one outcome builds one visit and not the whole day. */
const selectVisitBuilder = createSelector(
  [selectOverlay, selectFirstOrderByKey, selectCollectingByKey, selectVisitCounter],
  (overlay, orderByKey, collectingByKey, counted) =>
    weakMapMemoize((date: Day, customerId: string, outcome: Outcome | undefined): CountedVisit => {
      const visit = overlay({ customerId, date }, outcome);
      const collectedAt = collectingByKey.get(visitKey(visit))?.createdAt;
      const recorded = collectedAt ? { ...visit, collectedAt } : visit;
      const order = orderByKey.get(visitKey(recorded));
      return counted(order ? asOrdered(recorded, order.createdAt) : recorded);
    }),
);

/** Looks a visit up as the seller should see it. */
export const selectVisitLookup = createSelector(
  [selectVisitBuilder, selectOutcomes],
  (build, outcomes) => (ref: VisitRef) => build(ref.date, ref.customerId, outcomes.get(visitKey(ref))),
);

export const selectVisit = (state: SellerState, customerId: string, date: Day): CountedVisit =>
  selectVisitLookup(state)({ customerId, date });

export const selectVisitId = (state: SellerState, customerId: string, date: Day): string =>
  selectVisit(state, customerId, date).id;

/** Why the backend refused this visit's outcome, if it did. */
export const selectVisitRejection = (state: SellerState, ref: VisitRef) =>
  selectOutcomes(state).get(visitKey(ref))?.rejectReason ?? null;

export const selectNoteDraft = (state: SellerState, ref: NoteRef): string | null =>
  state.owned.noteDrafts.get(noteKey(ref))?.text ?? null;
