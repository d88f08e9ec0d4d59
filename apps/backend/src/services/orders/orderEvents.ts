import type { OfficeOrder, OrderEvent } from '@sfr/contract';
import { compareKeys } from '@sfr/domain';
import { plainText } from '@sfr/messages';

import type { Sql } from '../../db/database';

const typed = (reason: string | null) => (reason === null ? null : plainText(reason));

const batchEvents = async (sql: Sql, companyId: string, document: number): Promise<OrderEvent[]> => {
  const rows = await sql
    .selectFrom('batchOrders as taken')
    .innerJoin('batches', (join) =>
      join.onRef('batches.companyId', '=', 'taken.companyId').onRef('batches.number', '=', 'taken.batch'),
    )
    .leftJoin('batchVoids as voids', (join) =>
      join
        .onRef('voids.companyId', '=', 'taken.companyId')
        .onRef('voids.batch', '=', 'taken.batch')
        .onRef('voids.number', '=', 'taken.voiding'),
    )
    .select([
      'taken.batch',
      'batches.createdAt',
      'batches.createdBy',
      'voids.at',
      'voids.by',
      'voids.reason',
      'voids.why',
    ])
    .where('taken.companyId', '=', companyId)
    .where('taken.document', '=', document)
    .execute();

  return rows
    .sort((a, b) => a.batch - b.batch)
    .flatMap(({ batch, createdAt, createdBy, at, by, reason, why }): OrderEvent[] => {
      const exported: OrderEvent = { action: 'export', at: createdAt, by: createdBy, reason: null, why: null, batch };
      return at === null
        ? [exported]
        : [
            exported,
            { action: 'void', at, by: by ?? '', reason, why: why === null ? typed(reason) : JSON.parse(why), batch },
          ];
    });
};

/** All that has happened to an order, oldest first. */
export const orderEvents = async (sql: Sql, companyId: string, order: OfficeOrder): Promise<OrderEvent[]> => {
  const bySeller = { by: order.sellerCode, reason: null, why: null, batch: null };
  const actions = await sql
    .selectFrom('orderEvents')
    .select(['action', 'at', 'by', 'reason'])
    .where((eb) => eb.and({ companyId, document: order.document }))
    .orderBy('writeNumber')
    .execute();
  const withdrawals = await sql
    .selectFrom('withdrawals')
    .select('at')
    .where((eb) => eb.and({ companyId, sellerCode: order.sellerCode, orderId: order.id }))
    .execute();

  const events: OrderEvent[] = [
    { ...bySeller, action: 'receive', at: order.receivedAt },
    ...actions.map((action) => ({ ...action, why: typed(action.reason), batch: null })),
    ...(await batchEvents(sql, companyId, order.document)),
    ...withdrawals.map(({ at }) => ({ ...bySeller, action: 'withdraw' as const, at })),
  ];
  return events.sort((a, b) => compareKeys(a.at, b.at));
};
