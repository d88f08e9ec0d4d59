import { createSelector } from '@reduxjs/toolkit';
import {
  ageDocument,
  type Day,
  type Debt,
  debtOf,
  DEFAULT_AGEING_EDGES,
  freshnessOf,
  groupBy,
  type Invoice,
  recentReductions,
  type Reduction,
} from '@sfr/domain';

import { selectInvoicesByCustomer, selectPortfolioStamp, selectReductions } from '../cached/selectors';
import { selectCustomer } from '../customers/selectors';
import { selectCompanyOrNull } from '../session/selectors';
import type { SellerState } from '../state';

// Everything here reads one customer's rows out of an index, so it costs the same whatever the portfolio's size.

const NO_INVOICES: readonly Invoice[] = [];
const NO_REDUCTIONS: readonly Reduction[] = [];

const selectHasPortfolio = (state: SellerState): boolean => selectPortfolioStamp(state)?.loaded ?? false;

export const selectAgeingEdges = (state: SellerState) =>
  selectCompanyOrNull(state)?.ageingEdges ?? DEFAULT_AGEING_EDGES;

/** Null when no portfolio is loaded. */
export const selectFreshness = createSelector(
  [selectPortfolioStamp, (_: SellerState, today: Day) => today],
  (stamp, today) => (stamp?.loaded ? freshnessOf(stamp.asOf, stamp.syncedAt, today) : null),
);

export const selectCustomerInvoices = (state: SellerState, customerId: string): readonly Invoice[] =>
  selectInvoicesByCustomer(state).get(customerId) ?? NO_INVOICES;

const selectTermsDays = (state: SellerState, customerId: string) => selectCustomer(state, customerId)?.termsDays ?? 0;

const todayOf = (_: SellerState, _customerId: string, today: Day) => today;

/** Null when no portfolio is loaded, which is not the same as owing nothing. */
export const selectCustomerDebt = createSelector(
  [selectHasPortfolio, selectCustomerInvoices, selectTermsDays, selectAgeingEdges, todayOf],
  (hasPortfolio, invoices, termsDays, edges, today): Debt | null =>
    hasPortfolio ? debtOf(invoices, termsDays, { today, edges }) : null,
);

export const selectCustomerDocuments = createSelector(
  [selectCustomerInvoices, selectTermsDays, selectAgeingEdges, todayOf],
  (invoices, termsDays, edges, today) => invoices.map((invoice) => ageDocument(invoice, termsDays, { today, edges })),
);

export const selectReductionsByCustomer = createSelector([selectReductions], (reductions) =>
  groupBy(reductions, ({ customerId }) => customerId),
);

export const selectCustomerReductions = createSelector(
  [
    (state: SellerState, customerId: string) => selectReductionsByCustomer(state).get(customerId) ?? NO_REDUCTIONS,
    selectCustomerInvoices,
    todayOf,
  ],
  (reductions, invoices, today) => recentReductions(reductions, invoices, today),
);
