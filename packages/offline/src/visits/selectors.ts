import { createSelector } from '@reduxjs/toolkit';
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
import { selectSellerCode } from '../session/selectors';
import type { SellerState } from '../state';

import type { Outcome, VisitRef } from './types';
import { visitKey } from './visitKey';

export const selectOutcomes = (state: SellerState) => state.owned.visits;

export const selectReasonsById = createSelector(selectReasons, (reasons) => indexBy(reasons, (reason) => reason.id));

export const selectDownloadedByKey = createSelector(selectDownloadedVisits, (visits) => indexBy(visits, visitKey));

/** Orders are listed newest first, so each visit is left with its earliest. */
export const selectFirstOrderByKey = createSelector(selectConfirmedOrders, (orders) => indexBy(orders, visitKey));

export const isUnsent = ({ acknowledgedAtDownload, rejectReason }: Outcome): boolean =>
  acknowledgedAtDownload === null && rejectReason === null;

/** True when the backend had the record before that download began, so that the download is the later word. */
export const isReflectedIn = ({ acknowledgedAtDownload }: Outcome, download: number): boolean =>
  acknowledgedAtDownload !== null && download > acknowledgedAtDownload;

/** Looks a visit up as downloaded, with the seller's own record laid over it. Orders are not considered. */
export const selectRecordedVisits = createSelector(
  [selectSellerCode, selectDownloadedByKey, selectMasterStamp, selectOutcomes],
  (sellerCode, downloadedByKey, stamp, records) =>
    (ref: VisitRef): Visit => {
      const downloaded = downloadedByKey.get(visitKey(ref));
      const record = records.get(visitKey(ref));
      const { customerId, date } = ref;
      const visit = downloaded ?? blankVisit(visitIdFor(sellerCode ?? '', date, customerId), date, customerId);
      if (!record || (downloaded && isReflectedIn(record, stamp?.download ?? 0))) return visit;
      return { ...visit, ...noSaleDetailsOf(record), status: record.nonSaleReasonId === null ? 'pending' : 'no_sale' };
    },
);

/** Says whether a visit was made, which for a no-sale depends on its reason. */
export const selectVisitCounter = createSelector(selectReasonsById, (reasonsById) => (visit: Visit): CountedVisit => {
  const reason = visit.nonSaleReasonId === null ? undefined : reasonsById.get(visit.nonSaleReasonId);
  return { ...visit, made: isMade(visit.status, reason?.countsAsVisited ?? true) };
});

/** Looks a visit up as the seller should see it. */
export const selectVisitLookup = createSelector(
  [selectRecordedVisits, selectFirstOrderByKey, selectVisitCounter],
  (recordedAt, orderByKey, counted) =>
    (ref: VisitRef): CountedVisit => {
      const order = orderByKey.get(visitKey(ref));
      return counted(order ? asOrdered(recordedAt(ref), order.createdAt) : recordedAt(ref));
    },
);

export const selectVisit = createSelector(
  [
    selectVisitLookup,
    (_state: SellerState, customerId: string) => customerId,
    (_state: SellerState, _customerId: string, date: Day) => date,
  ],
  (visitAt, customerId, date) => visitAt({ customerId, date }),
);

export const selectVisitId = (state: SellerState, customerId: string, date: Day): string =>
  selectRecordedVisits(state)({ customerId, date }).id;

/** Every visit of this seller's that the phone knows of: planned, recorded or ordered. */
export const selectOwnVisits = createSelector(
  [selectDownloadedByKey, selectOutcomes, selectFirstOrderByKey, selectVisitLookup],
  (downloaded, records, orders, visitAt) =>
    [...new Map<string, VisitRef>([...downloaded, ...records, ...orders]).values()].map(visitAt),
);

export const selectUnsentVisitCount = createSelector(
  selectOutcomes,
  (records) => [...records.values()].filter(isUnsent).length,
);

/** Why the backend refused this visit's outcome, if it did. */
export const selectVisitRejection = (state: SellerState, ref: VisitRef): string | null =>
  selectOutcomes(state).get(visitKey(ref))?.rejectReason ?? null;

export const selectNoteDraft = (state: SellerState, ref: VisitRef): string | null =>
  state.owned.noteDrafts.get(visitKey(ref))?.text ?? null;
