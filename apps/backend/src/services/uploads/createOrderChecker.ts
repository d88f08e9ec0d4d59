import type { OrderUpload } from '@sfr/contract';
import {
  createPriceLookup,
  type Day,
  dayInZone,
  holdReasons,
  indexBy,
  isDay,
  likelyDecimals,
  rejectionReason,
} from '@sfr/domain';
import type { Message } from '@sfr/messages';

import { toCompany } from '../../db/entities';
import type { Tables } from '../../db/tables';
import { allowedProductIds, loadCatalogue, loadStock } from '../catalogue';
import { addOrders } from '../orders/orderWrites';

import type { Arrival } from './defineIntake';
import { findCustomers } from './findCustomers';
import { type CompleteOrder, orderRows } from './orderRows';

/** A date outside these years comes from a broken clock, and no accounting system would take it. */
const isPlausible = (day: Day) => isDay(day) && day >= '1970-01-01' && day < '3000-01-01';

/** Checks new orders one after another, each against the stock that those before it left, and then stores them together. */
export const createOrderChecker = async ({ backend, sql, scope, writeNumber }: Arrival, orders: OrderUpload[]) => {
  const { companyId, sellerCode, today } = scope;
  const state = await sql.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirstOrThrow();
  const company = toCompany(state);
  const { restoredAt } = state;
  const receivedAt = backend.now().toISOString();

  const customerIds = orders.map((order) => order.customerId);
  const { customerOf, isSellers } = await findCustomers(sql, scope, customerIds);
  const allowedIds = new Set(await allowedProductIds(sql, companyId, sellerCode));

  const codes = new Set(orders.flatMap(({ lines }) => lines.map((line) => line.productId)));
  const priceListIds = new Set([
    company.defaultPriceListId,
    ...customerIds.flatMap((id) => customerOf(id)?.priceListId ?? []),
  ]);
  const { products, prices, priceBreaks } = await loadCatalogue(sql, companyId, { codes, priceListIds });
  const catalogue = {
    products: indexBy(products, ({ code }) => code),
    priceOf: createPriceLookup(prices, company.defaultPriceListId, priceBreaks),
  };
  const stockLeft = company.blockOutOfStock ? await loadStock(sql, companyId, codes) : new Map<string, number>();
  const accepted: ReturnType<typeof orderRows>[] = [];

  const termsFor = ({ priceListId }: Tables['customers']) => ({
    ...company,
    allowedIds,
    offerOf: (productId: string) => {
      const product = catalogue.products.get(productId);
      const stock = stockLeft.get(productId) ?? 0;
      return { product, name: product?.name ?? productId, ...catalogue.priceOf(productId, priceListId), stock };
    },
  });

  const accept = (order: CompleteOrder, customer: Tables['customers']) => {
    const mayPredateRestore =
      restoredAt !== null && (order.resent === true || Date.parse(order.createdAt) < Date.parse(restoredAt));
    const arrival = {
      today,
      company,
      customer: { taxExempt: customer.taxExempt === 1, status: customer.status },
      productOf: (productId: string) => catalogue.products.get(productId),
      isSellersCustomer: isSellers(customer.id),
      mayPredateRestore,
    };
    const document = state.lastDocument + accepted.length + 1;
    const heldBecause = holdReasons(order, arrival);

    const receipt = { document, sellerCode, customer, heldBecause, mayPredateRestore, receivedAt, writeNumber };
    accepted.push(orderRows(order, receipt, { company, ...catalogue }));
    for (const { productId, qty } of order.lines) stockLeft.set(productId, (stockLeft.get(productId) ?? 0) - qty);
  };

  return {
    /** Returns why the order is rejected, or null. */
    take: (sent: OrderUpload): Message | null => {
      const customer = customerOf(sent.customerId);
      if (!customer) return { code: 'upload_customer_first' };

      const date = sent.date ?? dayInZone(new Date(sent.createdAt), company.timeZone);
      if (!isPlausible(date)) return { code: 'upload_impossible_date' };

      const taxRate = sent.taxRate ?? company.taxRate;
      const lines = sent.lines.map((line) => ({ ...line, taxRate: line.taxRate ?? taxRate }));
      const taxed = { ...sent, date, taxRate, lines };
      const order = { ...taxed, decimals: sent.decimals ?? likelyDecimals(taxed, company.decimals) };
      const wasAccepted = restoredAt !== null && sent.resent === true;
      const reason = rejectionReason(order, { ...termsFor(customer), wasAccepted });
      if (reason === null) accept(order, customer);
      return reason;
    },

    store: () => addOrders(sql, companyId, accepted, state.lastDocument + accepted.length),
  };
};
