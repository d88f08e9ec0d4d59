import { createSelector } from '@reduxjs/toolkit';
import type { Day } from '@sfr/domain';

import { selectCustomer } from '../customers/selectors';
import { selectCollecting } from '../payments/selectCollecting';
import { selectCompanyOrNull } from '../session/selectors';
import type { SellerState } from '../state';

import { selectCustomerDebt, selectCustomerDocuments, selectFreshness } from './portfolioSelectors';

/** One customer's account as it is shown, printed and shared. Null with no portfolio, or no such customer. */
export const selectStatement = createSelector(
  [
    selectCompanyOrNull,
    selectCustomer,
    selectCustomerDebt,
    selectCustomerDocuments,
    (state: SellerState, _customerId: string, today: Day) => selectFreshness(state, today),
    selectCollecting,
    (_: SellerState, _customerId: string, today: Day) => today,
  ],
  (company, customer, debt, documents, freshness, collecting, today) =>
    company && customer && debt && freshness
      ? { company, customer, debt, documents, freshness, collecting, today }
      : null,
);

export type Statement = NonNullable<ReturnType<typeof selectStatement>>;
