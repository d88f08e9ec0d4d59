import type { OrderUpload } from '@sfr/contract';
import { type Day, dayInZone, holdReasons, isDay, likelyDecimals, rejectionReason } from '@sfr/domain';
import { inEnglish } from '@sfr/messages';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import type { Tables } from '../../db/tables';
import { allowedProductIds, sellingState } from '../catalogue';
import { companyToday } from '../companies';

import { findCustomers } from './findCustomers';
import { type CompleteOrder, orderRows } from './orderRows';

interface Upload {
  companyId: string;
  sellerCode: string;
  writeNumber: number;
  orders: OrderUpload[];
}

/** A date outside these years comes from a broken clock, and no accounting system would take it. */
const isPlausible = (day: Day) => isDay(day) && day >= '1970-01-01' && day < '3000-01-01';

/** Checks new orders one after another, each against the stock that those before it left, and then stores them together. */
export const createOrderIntake = async (backend: Backend, sql: Sql, upload: Upload) => {
  const { companyId, sellerCode, writeNumber } = upload;
  const state = await sellingState(backend.db, sql, companyId);
  const { company, catalogue, restoredAt } = state;
  const today = companyToday(backend, company);
  const receivedAt = backend.now().toISOString();

  const customerIds = upload.orders.map((order) => order.customerId);
  const { customerOf, isSellers } = await findCustomers(sql, { companyId, sellerCode, today }, customerIds);
  const allowedIds = new Set(await allowedProductIds(sql, companyId, sellerCode));
  const tally = company.blockOutOfStock ? await state.countStock() : undefined;

  const takenHere = new Map<string, number>();
  const accepted: ReturnType<typeof orderRows>[] = [];

  const termsFor = ({ priceListId }: Tables['customers']) => ({
    ...company,
    allowedIds,
    offerOf: (productId: string) => {
      const product = catalogue.products.get(productId);
      const stock = product && tally ? tally.stockOf(product) - (takenHere.get(productId) ?? 0) : 0;
      return { product, name: product?.name ?? productId, ...catalogue.priceOf(productId, priceListId), stock };
    },
  });

  const accept = (order: CompleteOrder, customer: Tables['customers']) => {
    const mayPredateRestore =
      restoredAt !== null && (order.resent === true || Date.parse(order.createdAt) < Date.parse(restoredAt));
    const arrival = {
      today,
      company,
      customer: { taxExempt: customer.taxExempt === 1 },
      productOf: (productId: string) => catalogue.products.get(productId),
      isSellersCustomer: isSellers(customer.id),
      mayPredateRestore,
    };
    const document = state.lastDocument + accepted.length + 1;
    const heldBecause = holdReasons(order, arrival);

    const receipt = { document, sellerCode, customer, heldBecause, mayPredateRestore, receivedAt, writeNumber };
    accepted.push(orderRows(order, receipt, state));
    for (const { productId, qty } of order.lines) takenHere.set(productId, (takenHere.get(productId) ?? 0) + qty);
  };

  return {
    /** Returns why the order is rejected, or null. */
    take: (sent: OrderUpload): string | null => {
      const customer = customerOf(sent.customerId);
      if (!customer) return 'The office does not have this customer. Upload the customer first';

      const date = sent.date ?? dayInZone(new Date(sent.createdAt), company.timeZone);
      if (!isPlausible(date)) return "The order's date is impossible. Set the phone's clock and confirm it again";

      const taxRate = sent.taxRate ?? company.taxRate;
      const lines = sent.lines.map((line) => ({ ...line, taxRate: line.taxRate ?? taxRate }));
      const taxed = { ...sent, date, taxRate, lines };
      const order = { ...taxed, decimals: sent.decimals ?? likelyDecimals(taxed, company.decimals) };
      const reason = rejectionReason(order, termsFor(customer));
      if (reason === null) accept(order, customer);
      return reason && inEnglish(reason);
    },

    store: async (): Promise<void> => {
      const headers = accepted.map((order) => order.header);
      const lines = accepted.flatMap((order) => order.lines);
      await insertRows(sql, 'orders', headers);
      await insertRows(sql, 'orderLines', lines);
      const lastDocument = state.lastDocument + accepted.length;
      await sql.updateTable('companies').set({ lastDocument }).where('id', '=', companyId).execute();
    },

    afterCommit: (): void => {
      if (tally) state.keepTally(tally.plus(takenHere, state.lastDocument + accepted.length));
    },
  };
};
