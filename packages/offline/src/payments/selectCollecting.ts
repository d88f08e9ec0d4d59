import { createSelector } from '@reduxjs/toolkit';
import {
  amountsToCollect,
  type AnsweredDispute,
  collectedByInvoice,
  invoicesMeantBy,
  payablesOf,
  sumOf,
} from '@sfr/domain';

import { selectCustomerDocuments, selectCustomerInvoices } from '../receivables/portfolioSelectors';

import { selectCustomerCollected, selectCustomerDisputes } from './selectors';

/** What sellers have done about a customer's invoices, beside accounting's balances, and what is left to collect. */
export const selectCollecting = createSelector(
  [selectCustomerInvoices, selectCustomerDocuments, selectCustomerCollected, selectCustomerDisputes],
  (invoices, documents, payments, disputes) => {
    const collectedOn = collectedByInvoice(
      invoices,
      payments.flatMap(({ allocations }) => allocations),
    );
    const disputeOn = new Map<string, AnsweredDispute>();
    for (const dispute of disputes) {
      const [invoice] = invoicesMeantBy(dispute, invoices);
      if (invoice && !disputeOn.has(invoice.id)) disputeOn.set(invoice.id, dispute);
    }
    const collected = sumOf(payments, ({ amount }) => amount);
    const payables = payablesOf(invoices, documents, collectedOn);
    const toCollect = amountsToCollect(
      payables,
      sumOf(invoices, ({ balance }) => balance),
      collected,
    );
    return { collected, collectedOn, disputeOn, payables, toCollect };
  },
);

export type Collecting = ReturnType<typeof selectCollecting>;
