import { compareKeys, type Day, fromCents, groupBy, type HistoryOrder, LIVE_ORDER_STATES } from '@sfr/domain';
import { sql as fragment } from 'kysely';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import { unindexed } from '../../db/unindexed';

/** Each customer's last `count` live orders that sellers uploaded, newest first. Older orders are not read. */
export const acceptedOrders = async (sql: Sql, companyId: string, customerIds: ReadonlySet<string>, count: number) => {
  const isLiveOfShop = (table: string) => fragment<boolean>`${fragment.ref(`${table}.companyId`)} = ${companyId}
    and ${fragment.ref(`${table}.customerId`)} = shops.id
    and ${unindexed(sql, `${table}.state`)} in (${fragment.join(LIVE_ORDER_STATES)})`;
  const firstDay = fragment<Day>`coalesce((select date from orders as later where ${isLiveOfShop('later')}
    order by date desc limit 1 offset ${fragment.lit(count - 1)}), '')`;
  const orders = await sql
    .selectFrom('customers as shops')
    // In a cross join SQLite keeps this order.
    .crossJoin('orders')
    .select(['document', 'exportedName', 'orders.id', 'number', 'customerId', 'date', 'totalCents', 'lineCount'])
    .where('shops.companyId', '=', companyId)
    .where(isAnyOf(sql, 'shops.id', customerIds))
    .where(isLiveOfShop('orders'))
    .where('date', '>=', firstDay)
    .execute();
  orders.sort((a, b) => compareKeys(b.date, a.date) || b.document - a.document);
  return [...groupBy(orders, (order) => order.customerId).values()].flatMap((ofCustomer) => ofCustomer.slice(0, count));
};

export type AcceptedOrder = Awaited<ReturnType<typeof acceptedOrders>>[number];

/** Each order's lines as rows of history, by its document. */
export const acceptedHistory = async (sql: Sql, companyId: string, orders: AcceptedOrder[]) => {
  const documents = orders.map((order) => order.document);
  const lines = await sql
    .selectFrom('orderLines')
    .select(['document', 'line', 'productCode', 'productName', 'qty', 'netCents'])
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'document', documents))
    .orderBy('document')
    .orderBy('line')
    .execute();
  const linesByDocument = groupBy(lines, (line) => line.document);

  return new Map(
    orders.map(({ document, id, number, customerId, date, totalCents }) => [
      document,
      (linesByDocument.get(document) ?? []).map((line): HistoryOrder => ({
        id: `${id}:${line.line}`,
        customerId,
        date,
        productId: line.productCode,
        qty: line.qty,
        orderId: id,
        number,
        productName: line.productName,
        lineTotal: fromCents(line.netCents),
        orderTotal: fromCents(totalCents),
      })),
    ]),
  );
};
