import { createSelector } from '@reduxjs/toolkit';
import { buildCustomerSearch, type Customer, groupBy, indexBy, nameOfField, taxIdKey } from '@sfr/domain';
import { type Message } from '@sfr/messages';

import { selectMasterDownload } from '../cached/selectors';
import { stepwise } from '../cached/stepwise';
import { isInDownload } from '../owned/isInDownload';
import type { SellerState } from '../state';

import type { CustomerChange } from './types';

export const selectCustomerChanges = (state: SellerState) => state.owned.customers;

const selectDownloadedCustomers = (state: SellerState) => state.cached.sections.customers;

const laidOver = (downloaded: Customer | undefined, { customer, changed }: CustomerChange): Customer => {
  if (!downloaded) return customer;
  const { syncState, updatedAt } = customer;
  return {
    ...downloaded,
    ...Object.fromEntries(changed.map((field) => [field, customer[field]])),
    syncState,
    updatedAt,
  };
};

/** The downloaded customers, with the seller's own changes laid over them. */
export const selectCustomersById = createSelector(
  [selectDownloadedCustomers, selectCustomerChanges, selectMasterDownload],
  (downloaded, changes, download): ReadonlyMap<string, Customer> => {
    const customers = indexBy(downloaded, (customer) => customer.id);
    for (const change of changes.values()) {
      if (!isInDownload(change, download)) customers.set(change.id, laidOver(customers.get(change.id), change));
    }
    return customers;
  },
);

export const selectCustomer = (state: SellerState, customerId: string) => selectCustomersById(state).get(customerId);

export const selectCustomerSearch = createSelector([selectCustomersById], (customers) =>
  stepwise(buildCustomerSearch([...customers.values()])),
);

export const selectCustomerMatches = (state: SellerState, query: string) => selectCustomerSearch(state).value()(query);

const selectCustomersByTaxId = createSelector([selectCustomersById], (customers) =>
  groupBy(customers.values(), (customer) => taxIdKey(customer.taxId)),
);

/** Another customer with this tax ID. It only warns, since branches share one. */
export const selectCustomerWithTaxId = (state: SellerState, taxId: string, exceptId?: string) => {
  const key = taxIdKey(taxId);
  if (key === '') return undefined;
  return selectCustomersByTaxId(state)
    .get(key)
    ?.find((customer) => customer.id !== exceptId);
};

export const selectCustomerRejection = (state: SellerState, customerId: string) =>
  selectCustomerChanges(state).get(customerId)?.rejectReason ?? null;

/** The id by which the server knows the customer, or null while it does not. */
export const selectServerCustomerId = (state: SellerState, customerId: string): string | null => {
  const change = selectCustomerChanges(state).get(customerId);
  return change ? change.customer.serverId : (selectCustomer(state, customerId)?.serverId ?? customerId);
};

export const waitingNoticeOf = ({ waiting }: CustomerChange): Message | null =>
  waiting.length > 0 ? { code: 'customer_edit_waits', params: { fields: waiting.map(nameOfField) } } : null;

export const NEW_CUSTOMER = 'new';

/** What was typed in the form of this customer, or of a new one, and neither saved nor discarded. */
export const selectCustomerDraft = (state: SellerState, customerId: string = NEW_CUSTOMER) => {
  const draft = state.owned.customerDrafts.get(customerId);
  const wasSaved = draft?.id === NEW_CUSTOMER && selectCustomerChanges(state).has(draft.customerId);
  return wasSaved ? undefined : draft;
};
