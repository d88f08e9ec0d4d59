import { sumOf, toCents } from '@sfr/domain';
import type { FrozenOrder } from '@sfr/exchange';
import { sql as fragment } from 'kysely';

import { checkOrders } from '../../exportCheck/checkOrders';
import { DOCUMENTS_PER_PAGE, FIXED_ORDER_COLUMNS, freezeOrders } from '../../exportCheck/freezeOrders';
import { loadParties } from '../../exportCheck/parties';
import { SUMMED_ORDERS } from '../../orders/controlTotals';
import { readOfficeOrders } from '../../orders/officeOrders';
import { claimOrders, freeOrders, IS_WAITING_ORDER } from '../../orders/orderWrites';

import type { BatchContents } from './BatchContents';

export const orderContents: BatchContents<FrozenOrder> = {
  table: 'orders',
  taken: 'batchOrders',
  carriesCustomers: true,
  isWaiting: IS_WAITING_ORDER,
  isHeld: fragment<boolean>`state = 'held'`,
  summed: SUMMED_ORDERS,
  loadParties,

  check: async (sql, documents, context) =>
    (await checkOrders(sql, documents, context)).map(({ order, findings }) => {
      const { document, number, customerId, lineCount, subtotalCents, taxCents, totalCents } = order;
      return {
        document,
        number,
        customerId,
        findings,
        totals: { orders: 1, lines: lineCount, subtotalCents, taxCents, totalCents },
      };
    }),

  claim: (sql, write, documents, { profile }) => claimOrders(sql, write, documents, profile.documentPrefix),

  free: freeOrders,

  readPage: async (sql, batch, after, context) => {
    const orders = await sql
      .selectFrom('batchOrders as taken')
      .innerJoin('orders', (join) =>
        join.onRef('orders.companyId', '=', 'taken.companyId').onRef('orders.document', '=', 'taken.document'),
      )
      .select([...FIXED_ORDER_COLUMNS, 'taken.customerId'])
      .where((eb) => eb.and({ 'taken.companyId': context.companyId, 'taken.batch': batch }))
      .where('taken.document', '>', after)
      .orderBy('taken.document')
      .limit(DOCUMENTS_PER_PAGE)
      .execute();
    return freezeOrders(sql, orders, context);
  },

  totalsOf: ({ lines, total }) => ({
    orders: 1,
    lines: lines.length,
    subtotalCents: toCents(sumOf(lines, (line) => line.net)),
    taxCents: toCents(sumOf(lines, (line) => line.tax)),
    totalCents: toCents(total),
  }),

  namesOf: async (sql, companyId, documents) =>
    (await readOfficeOrders(sql, companyId, documents)).map((order) => [order.document, order.documentLabel]),
};
