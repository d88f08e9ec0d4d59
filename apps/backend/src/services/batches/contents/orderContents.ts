import { sumOf, toCents } from '@sfr/domain';
import type { FrozenOrder } from '@sfr/exchange';
import { sql as fragment } from 'kysely';

import { isAnyOf } from '../../../db/isAnyOf';
import { keepingStock } from '../../catalogue';
import { checkOrders } from '../../exportCheck/checkOrders';
import { DOCUMENTS_PER_PAGE, FIXED_ORDER_COLUMNS, freezeOrders } from '../../exportCheck/freezeOrders';
import { loadParties } from '../../exportCheck/parties';
import { SUMMED_ORDERS } from '../../orders/controlTotals';
import { readOfficeOrders } from '../../orders/officeOrders';
import { keptName } from '../../profile/keptName';

import type { BatchContents } from './BatchContents';

const isWaiting = fragment<boolean>`state = 'waiting'`;

export const orderContents: BatchContents<FrozenOrder> = {
  table: 'orders',
  taken: 'batchOrders',
  carriesCustomers: true,
  isWaiting,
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

  claim: (sql, { companyId, batch, writeNumber }, documents, { profile }) =>
    sql
      .updateTable('orders')
      .set({ state: 'exported', batch, everExported: 1, exportedName: keptName(profile.documentPrefix), writeNumber })
      .where('companyId', '=', companyId)
      .where(isWaiting)
      .where(isAnyOf(sql, 'document', documents))
      .execute(),

  free: (sql, { companyId, writeNumber }, documents) =>
    keepingStock(sql, companyId, documents, () =>
      sql
        .updateTable('orders')
        .set({ state: 'waiting', batch: null, postedWriteNumber: null, writeNumber })
        .where('companyId', '=', companyId)
        .where(isAnyOf(sql, 'document', documents))
        .execute(),
    ),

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
