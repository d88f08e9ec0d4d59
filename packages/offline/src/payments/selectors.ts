import { createSelector } from '@reduxjs/toolkit';
import {
  addAmounts,
  type Amount,
  type AnsweredDispute,
  type Collected,
  collectedTowards,
  compareKeys,
  type Day,
  type FollowedPromise,
  groupBy,
  indexBy,
  paymentSequenceOf,
  type StatedPayment,
  sumOf,
  totalsByMethod,
} from '@sfr/domain';
import type { Coded } from '@sfr/messages';

import { selectMasterStamp, selectPortfolioDownload } from '../cached/selectors';
import { isInDownload } from '../owned/isInDownload';
import { selectCompanyOrNull, selectSellerCode } from '../session/selectors';
import type { SellerState } from '../state';
import { selectSyncNotes } from '../syncNotes/selectors';

export interface OwnPayment extends StatedPayment {
  isSent: boolean;
  flags: readonly Coded[];
}

const NONE: readonly never[] = [];

const selectLocalPayments = (state: SellerState) => state.owned.payments;
const selectDownloadedPayments = (state: SellerState) => state.cached.sections.payments;

const selectDownloadedCollected = createSelector(
  [(state: SellerState) => state.cached.sections.collected],
  (collected) => indexBy(collected, ({ paymentId }) => paymentId),
);

const newestFirst = <Made extends { createdAt: string }>(records: Iterable<Made>): Made[] =>
  [...records].reverse().sort((a, b) => compareKeys(b.createdAt, a.createdAt));

const byCustomer = <Row extends { customerId: string }>(rows: Iterable<Row>): ReadonlyMap<string, readonly Row[]> =>
  groupBy(rows, ({ customerId }) => customerId);

export const selectIsCollecting = (state: SellerState): boolean => selectCompanyOrNull(state)?.collecting ?? false;

/** The highest receipt sequence that the server or this phone has seen. */
export const selectLastPaymentSequence = (state: SellerState): number =>
  [...selectLocalPayments(state).values()].reduce(
    (last, { number }) => Math.max(last, paymentSequenceOf(number)),
    Math.max(selectMasterStamp(state)?.lastPaymentSequence ?? 0, selectSyncNotes(state).retiredPaymentSequence),
  );

/** The seller's payments, from this phone or the server, newest first. A receipt reprints as this phone issued it. */
export const selectOwnPayments = createSelector(
  [selectLocalPayments, selectDownloadedPayments, selectDownloadedCollected, selectPortfolioDownload],
  (local, downloaded, collected, download): readonly OwnPayment[] => {
    const payments = indexBy<OwnPayment, string>(
      downloaded.map((payment) => ({ ...payment, isSent: true, flags: NONE })),
      ({ id }) => id,
    );
    for (const { voidReason, resend, ...payment } of local.values()) {
      const isShown = isInDownload(payment, download) && !collected.has(payment.id);
      const { state = isShown ? 'posted' : 'collected', stateReason = null } = payments.get(payment.id) ?? {};
      const standing =
        voidReason === null ? { state, stateReason } : { state: 'voided' as const, stateReason: voidReason };
      payments.set(payment.id, { ...payment, ...standing, isSent: payment.acknowledgedAtDownload !== null });
    }
    return newestFirst(payments.values());
  },
);

export const selectOwnPayment = (state: SellerState, paymentId: string) =>
  selectOwnPayments(state).find(({ id }) => id === paymentId);

const selectOwnPaymentsByCustomer = createSelector([selectOwnPayments], byCustomer<OwnPayment>);

export const selectCustomerPayments = (state: SellerState, customerId: string) =>
  selectOwnPaymentsByCustomer(state).get(customerId) ?? NONE;

/** What the books do not show yet, this seller's and others', each payment once. */
export const selectCollectedByCustomer = createSelector(
  [selectDownloadedCollected, selectOwnPayments],
  (downloaded, own) => {
    const collected = new Map<string, Collected>(downloaded);
    for (const { id: paymentId, customerId, amount, allocations, state } of own) {
      if (state !== 'collected') collected.delete(paymentId);
      else if (!collected.has(paymentId)) collected.set(paymentId, { paymentId, customerId, amount, allocations });
    }
    return byCustomer(collected.values());
  },
);

export const selectCustomerCollected = (state: SellerState, customerId: string) =>
  selectCollectedByCustomer(state).get(customerId) ?? NONE;

export const selectCollectedAmount = (state: SellerState, customerId: string): Amount =>
  sumOf(selectCustomerCollected(state, customerId), ({ amount }) => amount);

/** A day's receipts in their order. A cheque that bounced later was handed over all the same. */
export const selectHandover = createSelector([selectOwnPayments, (_: SellerState, day: Day) => day], (own, day) => {
  const payments = own.filter(({ date }) => date === day).reverse();
  const taken = payments.filter(({ state }) => state !== 'voided');
  return { day, payments, byMethod: totalsByMethod(taken), total: sumOf(taken, ({ amount }) => amount) };
});

export type Handover = ReturnType<typeof selectHandover>;

/** What the last download cannot have counted towards a promise: payments that it lacks, and those voided since. */
const selectUncounted = createSelector(
  [selectLocalPayments, selectDownloadedPayments, selectPortfolioDownload],
  (local, downloaded, download) => {
    const listed = indexBy(downloaded, ({ id }) => id);
    const changed = [...local.values()].filter((payment) => !isInDownload(payment, download));
    return byCustomer(
      changed.flatMap((payment) => {
        const state = listed.get(payment.id)?.state;
        if (payment.voidReason === null) return state === undefined ? payment : [];
        return state === 'collected' || state === 'posted' ? { ...payment, amount: 0 - payment.amount } : [];
      }),
    );
  },
);

/** Each customer's promises, newest first. */
export const selectPromisesByCustomer = createSelector(
  [
    (state: SellerState) => state.cached.sections.promises,
    (state: SellerState) => state.owned.promises,
    selectOwnPaymentsByCustomer,
    selectUncounted,
    selectPortfolioDownload,
    selectSellerCode,
  ],
  (downloaded, local, ownPaymentsOf, uncountedOf, download, sellerCode) => {
    const promises = new Map<string, FollowedPromise>();
    for (const promise of downloaded) {
      const since = collectedTowards(promise, uncountedOf.get(promise.customerId) ?? NONE);
      promises.set(promise.id, { ...promise, paid: addAmounts(promise.paid, since) });
    }
    for (const promise of local.values()) {
      if (promise.withdrawn) promises.delete(promise.id);
      if (promise.withdrawn || promises.has(promise.id) || isInDownload(promise, download)) continue;
      const standing = ownPaymentsOf
        .get(promise.customerId)
        ?.filter(({ state }) => state === 'collected' || state === 'posted');
      promises.set(promise.id, {
        ...promise,
        sellerCode: sellerCode ?? '',
        paid: collectedTowards(promise, standing ?? NONE),
      });
    }
    return byCustomer(newestFirst(promises.values()));
  },
);

export const selectCustomerPromises = (state: SellerState, customerId: string) =>
  selectPromisesByCustomer(state).get(customerId) ?? NONE;

const selectDisputesByCustomer = createSelector(
  [
    (state: SellerState) => state.cached.sections.disputes,
    (state: SellerState) => state.owned.disputes,
    selectPortfolioDownload,
  ],
  (downloaded, local, download) => {
    const unlisted = [...local.values()].filter((dispute) => !isInDownload(dispute, download));
    const all: AnsweredDispute[] = [...unlisted.map((dispute) => ({ ...dispute, answer: null })), ...downloaded];
    return byCustomer(newestFirst(indexBy(all, ({ id }) => id).values()));
  },
);

/** The open ones and those answered lately, newest first. */
export const selectCustomerDisputes = (state: SellerState, customerId: string) =>
  selectDisputesByCustomer(state).get(customerId) ?? NONE;
