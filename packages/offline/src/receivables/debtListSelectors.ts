import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  addAgeings,
  type AgeingBasis,
  createDebtorSearch,
  creditLeftOf,
  type Customer,
  type Day,
  DEBT_FILTERS,
  type DebtFilter,
  debtOf,
  type Debtor,
  DEBTOR_TESTS,
  type DebtSort,
  type Invoice,
  mapInSteps,
  sortDebtors,
  sumOf,
} from '@sfr/domain';

import { selectDownloadedVisits, selectInvoicesByCustomer } from '../cached/selectors';
import { stepwise } from '../cached/stepwise';
import { selectCustomersById } from '../customers/selectors';
import { selectCollectedByCustomer } from '../payments/selectors';
import type { SellerState } from '../state';

import { selectUnseenOrdersByCustomer } from './creditSelectors';
import { selectAgeingEdges, selectReductionsByCustomer } from './portfolioSelectors';

// Each step is remembered by itself. Documents are aged once for a download and a day; a new order only changes the
// credit left; and a filter, a sort or a search only goes over the debtors.

export interface DebtView {
  today: Day;
  filter: DebtFilter;
  sort: DebtSort;
  query: string;
}

const dayOf = (_: SellerState, today: Day) => today;

const CUSTOMERS_PER_STEP = 500;

const ageDebts = function* (customers: Customer[], invoices: ReadonlyMap<string, Invoice[]>, basis: AgeingBasis) {
  const debts = yield* mapInSteps(customers, CUSTOMERS_PER_STEP, (customer) => ({
    customer,
    debt: debtOf(invoices.get(customer.id) ?? [], customer.termsDays, basis),
  }));
  return sortDebtors(debts, 'amount');
};

/** The largest debt first, which is how Debts opens. */
export const selectDebtAgeing = createSelector(
  [selectCustomersById, selectInvoicesByCustomer, selectAgeingEdges, dayOf],
  (customers, invoices, edges, today) => stepwise(ageDebts([...customers.values()], invoices, { today, edges })),
);

const selectDebts = (state: SellerState, today: Day) => selectDebtAgeing(state, today).value();

/** Every customer with an open or just paid document, or with orders that use up credit. */
const selectDebtors = createSelector(
  [selectDebts, selectUnseenOrdersByCustomer, selectReductionsByCustomer, selectCollectedByCustomer],
  (debts, unseen, reduced, payments): Debtor[] =>
    debts
      .filter(({ customer, debt }) => debt.documentCount > 0 || unseen.has(customer.id) || reduced.has(customer.id))
      .map(({ customer, debt }) => {
        const orders = unseen.get(customer.id);
        const paid = payments.get(customer.id);
        const unseenOrders = orders ? sumOf(orders, ({ total }) => total) : 0;
        const collected = paid ? sumOf(paid, ({ amount }) => amount) : 0;
        const creditLeft = creditLeftOf({
          creditLimit: customer.creditLimit,
          totalDue: debt.total,
          unseenOrders,
          collected,
        });
        return { customer, debt, collected, creditLeft };
      }),
);

const selectSortedDebtors = createSelector(
  [selectDebtors, (_: SellerState, _today: Day, sort: DebtSort) => sort],
  (debtors, sort) => (sort === 'amount' ? debtors : sortDebtors(debtors, sort)),
);

const selectRouteCustomerIds = createSelector([selectDownloadedVisits, dayOf], (visits, today) => {
  const planned = visits.filter(({ date, routeId }) => date === today && routeId !== null);
  return new Set(planned.map(({ customerId }) => customerId));
});

const selectSearch = createSelector(
  [selectCustomersById, selectInvoicesByCustomer, selectReductionsByCustomer],
  (customers, invoices, reductions) => createDebtorSearch([...customers.values()], invoices, reductions),
);

const selectFoundIds = createSelector(
  [selectSearch, (_: SellerState, query: string) => query],
  (search, query) => new Set(search(query).map(({ id }) => id)),
  { memoize: lruMemoize },
);

/** Null without a query, so that the search index is only built for a seller who searches. */
const selectFound = (state: SellerState, { query }: DebtView) =>
  query.trim() === '' ? null : selectFoundIds(state, query);

const selectOnRoute = (state: SellerState, { today }: DebtView) => selectRouteCustomerIds(state, today);

const selectAllDebtors = (state: SellerState, { today }: DebtView) => selectDebtors(state, today);

const filterOf = (_: SellerState, { filter }: DebtView) => filter;

const narrow = (
  debtors: readonly Debtor[],
  filter: DebtFilter,
  onRoute: ReadonlySet<string>,
  found: ReadonlySet<string> | null,
): Debtor[] => {
  const passes = DEBTOR_TESTS[filter];
  if (found === null) return debtors.filter((debtor) => passes(debtor, onRoute));
  // A search for an invoice must find it even when its customer is in credit, or has just paid it.
  return debtors.filter((debtor) => found.has(debtor.customer.id) && (filter === 'all' || passes(debtor, onRoute)));
};

export const selectDebtList = createSelector(
  [
    (state: SellerState, { today, sort }: DebtView) => selectSortedDebtors(state, today, sort),
    filterOf,
    selectOnRoute,
    selectFound,
  ],
  narrow,
);

const selectDebtorsByFilter = createSelector(
  [selectAllDebtors, selectOnRoute, selectFound],
  (debtors, onRoute, found) => new Map(DEBT_FILTERS.map((filter) => [filter, narrow(debtors, filter, onRoute, found)])),
);

export const selectDebtCounts = createSelector(
  [selectDebtorsByFilter],
  (groups): ReadonlyMap<DebtFilter, number> => new Map([...groups].map(([filter, { length }]) => [filter, length])),
);

export const selectDebtTotals = createSelector(
  [(state: SellerState, view: DebtView) => selectDebtorsByFilter(state, view).get(view.filter), selectAgeingEdges],
  (debtors, edges) => addAgeings(debtors?.map(({ debt }) => debt) ?? [], edges),
);

export const selectDebtsCollected = createSelector(
  [(state: SellerState, view: DebtView) => selectDebtorsByFilter(state, view).get(view.filter)],
  (debtors) => sumOf(debtors ?? [], ({ collected }) => collected),
);
