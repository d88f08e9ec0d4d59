import { asOrdered, blankVisit, type Day, LIVE_ORDER_STATES } from '@sfr/domain';
import { sql as fragment } from 'kysely';

import type { OfficeVisit } from './visitRows';

// A customer has ordered on a day if we have a live order of it, or imported history has.

const dayAmongOrders = (edge: 'min' | 'max', customer: string, condition = fragment``) => {
  const table = customer.split('.')[0];
  const ofCustomer = fragment`known."companyId" = ${fragment.ref(`${table}.companyId`)}
    and known."customerId" = ${fragment.ref(customer)} ${condition}`;
  const first = fragment`order by known.date ${fragment.raw(edge === 'min' ? 'asc' : 'desc')} limit 1`;
  const isLive = fragment`known.state in (${fragment.join(LIVE_ORDER_STATES)})`;
  return fragment<Day | null>`(select ${fragment.raw(edge)}(day) from (
    select (select known.date from orders as known where ${ofCustomer} and ${isLive} ${first}) as day
    union all select (select known.date from "historyLines" as known where ${ofCustomer} ${first})) as days)`;
};

/** For a query on `customers` or on `visits`: the day of that customer's last order. */
export const lastOrderDay = (customer: 'customers.id' | 'visits.customerId') => dayAmongOrders('max', customer);

/** For a query on `visits`: the day of the customer's first order after the visit. */
export const nextOrderDay = dayAmongOrders('min', 'visits.customerId', fragment`and known.date > visits.date`);

/** Stands for a day's orders among a customer's visits. */
export const orderedOn = (customerId: string, date: Day): OfficeVisit => ({
  ...asOrdered(blankVisit('', date, customerId), null),
  made: true,
  sellerCode: '',
  routeName: null,
  distance: null,
});
