import type { BatchKind } from '@sfr/domain';
import { sql as fragment } from 'kysely';

import type { Sql } from '../db/database';
import { isAnyOf } from '../db/isAnyOf';

const TOTALS = ['orders', 'lines', 'subtotalCents', 'taxCents', 'totalCents'] as const;

/**
 * Adds up all of a company's orders or payments without reading them all. A batch from which nothing was voided has
 * their `totals` already, and `isRest` is the condition on the few that remain.
 */
export const wholeBatches = async (sql: Sql, companyId: string, kind: BatchKind) => {
  const batches = sql.selectFrom('batches').where((eb) => eb.and({ companyId, kind }));
  const totals = await batches
    .select(TOTALS.map((column) => fragment<number>`coalesce(sum(${fragment.ref(column)}), 0)`.as(column)))
    .where('voidedOrders', '=', 0)
    .executeTakeFirstOrThrow();
  const broken = await batches.select('number').where('voidedOrders', '>', 0).execute();

  const documents = sql.selectFrom(kind).select('document').where('companyId', '=', companyId);
  const rest = documents.where('batch', 'is', null).unionAll(
    documents.where(
      isAnyOf(
        sql,
        'batch',
        broken.map(({ number }) => number),
      ),
    ),
  );
  return { totals, isRest: fragment<boolean>`document in ${rest}` };
};
