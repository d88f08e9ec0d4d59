import { fromCents, groupBy, type HistoryOrder, LIVE_ORDER_STATES } from '@sfr/domain';
import { sql as fragment } from 'kysely';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';

const newestFirst = fragment<number>`row_number() over (partition by "customerId" order by date desc, document desc)`;

/** Each customer's last `count` live orders that sellers uploaded, newest first. */
export const acceptedOrders = async (sql: Sql, companyId: string, customerIds: ReadonlySet<string>, count: number) => {
  const ranked = sql
    .selectFrom('orders')
    .select(['document', 'exportedName', 'id', 'number', 'customerId', 'date', 'totalCents', newestFirst.as('place')])
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'customerId', customerIds))
    .where('state', 'in', LIVE_ORDER_STATES);
  return sql
    .selectFrom(ranked.as('ranked'))
    .selectAll()
    .where('place', '<=', count)
    .orderBy('customerId')
    .orderBy('place')
    .execute();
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
