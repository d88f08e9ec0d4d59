import { createSelector } from '@reduxjs/toolkit';
import { groupBy, type HistoryOrder, type Invoice } from '@sfr/domain';

import type { SellerState } from '../state';

const NO_HISTORY: readonly HistoryOrder[] = [];

export const selectMasterStamp = (state: SellerState) => state.cached.stamps.master;
export const selectPortfolioStamp = (state: SellerState) => state.cached.stamps.portfolio;
export const selectHistoryStamp = (state: SellerState) => state.cached.stamps.history;

export const selectMasterDownload = (state: SellerState) => selectMasterStamp(state)?.download ?? 0;
export const selectPortfolioDownload = (state: SellerState) => selectPortfolioStamp(state)?.download ?? 0;

export const selectHasMasterData = (state: SellerState) => selectMasterStamp(state) !== null;
export const selectIsLoadingCache = (state: SellerState) => state.cached.isLoading;
export const selectCacheProblem = (state: SellerState) => state.cached.problem;

export const selectRoutes = (state: SellerState) => state.cached.sections.routes;
export const selectDownloadedVisits = (state: SellerState) => state.cached.sections.visits;
export const selectPastVisits = (state: SellerState) => state.cached.sections.pastVisits;
export const selectFollowUps = (state: SellerState) => state.cached.sections.followUps;
export const selectCompetitors = (state: SellerState) => state.cached.sections.competitors;
export const selectReasons = (state: SellerState) => state.cached.sections.reasons;
export const selectPriceLists = (state: SellerState) => state.cached.sections.priceLists;
export const selectReductions = (state: SellerState) => state.cached.sections.reductions;
export const selectUninvoiced = (state: SellerState) => state.cached.sections.uninvoiced;
export const selectInvoiced = (state: SellerState) => state.cached.sections.invoiced;

export const selectDefaultPriceListId = (state: SellerState): string | null =>
  selectMasterStamp(state)?.company.defaultPriceListId ?? selectPriceLists(state)[0]?.id ?? null;

/** While the cache is loading, only those of the customers on routes. */
export const selectInvoices = ({ cached }: SellerState) =>
  cached.isLoading ? cached.sections.routeInvoices : cached.sections.invoices;

export const selectInvoicesByCustomer = createSelector([selectInvoices], (invoices): ReadonlyMap<string, Invoice[]> =>
  groupBy(invoices, (invoice) => invoice.customerId),
);

export const selectHistoryByCustomer = createSelector(
  [(state: SellerState) => state.cached.sections.history],
  (history): ReadonlyMap<string, HistoryOrder[]> => groupBy(history, (row) => row.customerId),
);

export const selectCustomerHistory = (state: SellerState, customerId: string): readonly HistoryOrder[] =>
  selectHistoryByCustomer(state).get(customerId) ?? NO_HISTORY;
