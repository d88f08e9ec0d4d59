import type { HistoryAnswer, MasterAnswer, MasterSections } from '@sfr/contract';
import {
  addDays,
  blankVisit,
  type Company,
  daysIn,
  indexBy,
  lineTotalOf,
  orderTotalsOf,
  type Route,
  routeIdFor,
  type Visit,
  visitIdFor,
  weekdayOf,
} from '@sfr/domain';

import type { SampleCompany } from './types';

export type SampleMaster = MasterAnswer &
  Omit<MasterSections, 'stock' | 'visits'> & { company: Company; visits: Visit[] };

const customersOf = (sample: SampleCompany, code: string) =>
  sample.customers.filter(({ sellerCode }) => sellerCode === code).map(({ sellerCode, ...customer }) => customer);

const planOf = (sample: SampleCompany, sellerCode: string) => {
  const routes: Route[] = [];
  const visits: Visit[] = [];
  for (const date of daysIn({ from: sample.today, to: addDays(sample.today, 7) })) {
    const routeId = routeIdFor(sellerCode, date);
    const stops = sample.stops.filter((stop) => stop.sellerCode === sellerCode && stop.weekday === weekdayOf(date));
    if (stops[0]) routes.push({ id: routeId, sellerCode, date, name: stops[0].routeName });
    for (const { customerId, sequence } of stops) {
      visits.push({ ...blankVisit(visitIdFor(sellerCode, date, customerId), date, customerId), routeId, sequence });
    }
  }
  return { routes, visits };
};

/** The whole master download of one seller. */
export const masterOf = (sample: SampleCompany, sellerCode = 'S01'): SampleMaster => {
  const customers = customersOf(sample, sellerCode);
  const customerIds = new Set(customers.map(({ id }) => id));
  return {
    company: sample.company,
    epoch: null,
    trackingEnabled: false,
    lastOrderSequence: 0,
    lastPaymentSequence: 0,
    collected: [],
    payments: [],
    promises: [],
    disputes: [],
    versions: {},
    priceLists: sample.priceLists,
    customers,
    products: sample.products,
    prices: sample.prices,
    priceBreaks: sample.priceBreaks,
    sellerProducts: sample.sellerProducts.filter((allowed) => allowed.sellerCode === sellerCode),
    ...planOf(sample, sellerCode),
    reasons: [...sample.reasons],
    invoices: sample.invoices.filter(({ customerId }) => customerIds.has(customerId)),
    reductions: [],
    uninvoiced: [],
    invoiced: [],
    portfolioAsOf: sample.today,
  };
};

export const historyOf = (sample: SampleCompany, sellerCode = 'S01'): HistoryAnswer => {
  const customerIds = new Set(customersOf(sample, sellerCode).map(({ id }) => id));
  const products = indexBy(sample.products, ({ id }) => id);

  const history = sample.pastOrders
    .filter(({ customerId }) => customerIds.has(customerId))
    .flatMap(({ number, customerId, date, lines }) => {
      const totalled = lines.map((line) => ({
        ...line,
        taxRate: products.get(line.productId)?.taxRate,
        lineTotal: lineTotalOf(line),
      }));
      const { total } = orderTotalsOf(totalled, sample.company.taxRate);
      return totalled.map(({ productId, qty, lineTotal }, index) => ({
        id: `${number}:${index + 1}`,
        orderId: number,
        number,
        customerId,
        date,
        productId,
        productName: products.get(productId)?.name ?? null,
        qty,
        lineTotal,
        orderTotal: total,
      }));
    });
  return { history, visits: [], cancelled: [], held: [] };
};
