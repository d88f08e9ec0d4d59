import { createSelector } from '@reduxjs/toolkit';
import { type Day, debtOf, standingOf, sumOf } from '@sfr/domain';

import { selectInvoicesByCustomer } from '../cached/selectors';
import { selectCustomersById } from '../customers/selectors';
import type { SellerState } from '../state';

import { selectAgeingEdges } from './portfolioSelectors';

/** What is overdue among some customers, such as a route's. It adds up the same debtors that the rows flag. */
export const selectOverdueOf = createSelector(
  [
    selectCustomersById,
    selectInvoicesByCustomer,
    selectAgeingEdges,
    (_: SellerState, customerIds: readonly string[]) => customerIds,
    (_: SellerState, _customerIds: readonly string[], today: Day) => today,
  ],
  (customers, invoices, edges, customerIds, today) => {
    const late = [...new Set(customerIds)]
      .map((id) => debtOf(invoices.get(id) ?? [], customers.get(id)?.termsDays ?? 0, { today, edges }))
      .filter((debt) => standingOf(debt) === 'overdue');
    return { amount: sumOf(late, ({ overdue }) => overdue), customers: late.length };
  },
);
