import {
  addDays,
  createPriceLookup,
  type Customer,
  type Day,
  isAllowed,
  lineTotalOf,
  NO_DETAILS,
  type Order,
  orderNumber,
  orderTotalsOf,
  priceAt,
  taxRateFor,
} from '@sfr/domain';

import { createRandom } from './random';
import type { SampleCompany } from './types';

/** Makes a seller's ready orders, numbered in turn, that the backend will accept. */
export const createOrderMaker = (sample: SampleCompany, sellerCode: string, seed: number) => {
  const random = createRandom(seed);
  const { taxRate, decimals, maxDiscountPct, defaultPriceListId } = sample.company;
  const priceOf = createPriceLookup(sample.prices, defaultPriceListId, sample.priceBreaks);
  const allowedIds = new Set(
    sample.sellerProducts.filter((allowed) => allowed.sellerCode === sellerCode).map(({ productId }) => productId),
  );
  const sellable = sample.products.filter(({ id, stock }) => stock >= 50 && isAllowed(id, allowedIds));
  let sequence = 0;

  return (customer: Customer, date: Day, lineCount: number): Order => {
    const lines = random.several(sellable, lineCount).map((product, index) => {
      const qty = random.between(1, 6);
      const terms = {
        qty,
        unitPrice: priceAt(priceOf(product.id, customer.priceListId), qty) ?? 0,
        discountPct: Math.min(maxDiscountPct, random.pick([0, 0, 0, 0, 2.5, 5, 10])),
      };
      return {
        id: String(index + 1),
        productId: product.id,
        productCode: product.code,
        productName: product.name,
        supplierName: product.supplierName,
        caseQty: product.caseQty ?? null,
        ...terms,
        taxRate: taxRateFor(product, customer, sample.company),
        lineTotal: lineTotalOf(terms, decimals),
      };
    });
    sequence += 1;
    return {
      id: random.uuid(),
      number: orderNumber(sellerCode, sequence),
      customerId: customer.id,
      customerName: customer.name,
      visitId: null,
      createdAt: `${date}T${random.between(10, 17)}:${random.between(10, 59)}:00.000Z`,
      date,
      status: 'ready',
      taxRate,
      decimals,
      ...NO_DETAILS,
      lines,
      ...orderTotalsOf(lines, taxRate, decimals),
      rejectReason: null,
      cancelReason: null,
      printedCount: 0,
    };
  };
};

export interface OrdersOptions {
  count: number;
  lines?: number;
  /** The orders are spread over this many days, ending today. */
  days?: number;
  sellerCode?: string;
  seed?: number;
}

export const ordersOf = (sample: SampleCompany, options: OrdersOptions): Order[] => {
  const { count, lines = 12, days = 30, sellerCode = 'S01', seed = 1 } = options;
  const random = createRandom(seed + 1);
  const makeOrder = createOrderMaker(sample, sellerCode, seed);
  const customers = sample.customers.filter((customer) => customer.sellerCode === sellerCode);

  return Array.from({ length: count }, (_, index) => {
    const daysAgo = Math.floor(((count - 1 - index) * days) / count);
    return makeOrder(random.pick(customers), addDays(sample.today, -daysAgo), lines);
  });
};
