import type { OrderUpload, VisitUpload } from '@sfr/contract';
import { addDays, type Day, needsNote, type NonSaleReason, visitIdFor, weekdayOf } from '@sfr/domain';

import { createOrderMaker } from './orders';
import { createRandom } from './random';
import type { SampleCompany, SampleCustomer } from './types';

/** Makes a seller's uploads for one day of the route: mostly orders, some no-sales, and now and then a stop missed. */
export const createWorkdayMaker = (sample: SampleCompany, sellerCode: string, seed: number) => {
  const random = createRandom(seed);
  const makeOrder = createOrderMaker(sample, sellerCode, seed);
  // A few reasons cause most lost sales.
  const likelyReasons = [...sample.reasons.slice(0, 2), ...sample.reasons.slice(0, 6), ...sample.reasons];
  const oftenLacking = sample.products.slice(0, 4);
  // Some customers have stopped buying, so that the office has a pattern to find.
  const lapsed = new Set(sample.customers.filter((_, index) => index % 15 === 4));

  const noSale = (customer: SampleCustomer, date: Day, reason: NonSaleReason): VisitUpload => {
    const near = (coordinate: number | null) =>
      coordinate === null || !reason.countsAsVisited ? null : coordinate + random.between(-30, 30) / 1e5;
    const product = reason.asksWhich === 'product' ? random.pick(oftenLacking) : null;
    const which = product && ({ kind: 'product', id: product.id, label: product.name } as const);
    return {
      id: visitIdFor(sellerCode, date, customer.id),
      installId: 'sample',
      revision: 1,
      routeId: null,
      customerId: customer.id,
      date,
      status: 'no_sale',
      nonSaleReasonId: reason.id,
      reasonLabel: reason.label,
      countsAsVisited: reason.countsAsVisited,
      which,
      note: needsNote(reason, which) ? random.pick(sample.market.notes) : null,
      visitedAt: `${date}T${random.between(10, 17)}:${random.between(10, 59)}:00.000Z`,
      lat: near(customer.lat),
      lng: near(customer.lng),
      followUpOn: reason.asksFollowUp ? addDays(date, 7) : null,
    };
  };

  return (date: Day) => {
    const planned = new Set(
      sample.stops
        .filter((stop) => stop.sellerCode === sellerCode && stop.weekday === weekdayOf(date))
        .map((stop) => stop.customerId),
    );
    const orders: OrderUpload[] = [];
    const visits: VisitUpload[] = [];
    for (const customer of sample.customers.filter(({ id }) => planned.has(id))) {
      if (random.chance(5)) continue;
      if (lapsed.has(customer) || random.chance(22)) visits.push(noSale(customer, date, random.pick(likelyReasons)));
      else orders.push(makeOrder(customer, date, random.between(2, 5)));
    }
    return { orders, visits };
  };
};
