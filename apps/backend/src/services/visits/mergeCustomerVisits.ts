import { indexBy } from '@sfr/domain';

import type { Sql } from '../../db/database';

import { idOf, OUTCOME_COLUMNS, PLAN_COLUMNS, saveVisitRows, type VisitRow } from './visitRows';

interface CustomerMerge {
  companyId: string;
  fromId: string;
  intoId: string;
  writeNumber: number;
}

const mergeRows = (absorbed: VisitRow, kept: VisitRow = absorbed): VisitRow => {
  const { routeName, sequence, dropped } = kept.routeName === null ? absorbed : kept;
  return {
    ...(kept.reasonCode === null && absorbed.reasonCode !== null ? absorbed : kept),
    routeName,
    sequence,
    dropped,
    collectedAt: kept.collectedAt ?? absorbed.collectedAt,
  };
};

/** Moves one customer's visits to another. Where both were visited on one day, the kept customer's outcome stands. */
export const mergeCustomerVisits = async (sql: Sql, { companyId, fromId, intoId, writeNumber }: CustomerMerge) => {
  const ofCustomer = (customerId: string) => ({ companyId, customerId });
  const absorbed = await sql
    .deleteFrom('visits')
    .where((eb) => eb.and(ofCustomer(fromId)))
    .returningAll()
    .execute();
  const kept = await sql
    .selectFrom('visits')
    .selectAll()
    .where((eb) => eb.and(ofCustomer(intoId)))
    .execute();

  const keptById = indexBy(kept, idOf);
  const merged = absorbed
    .map((row) => ({ ...row, customerId: intoId }))
    .map((row) => ({ ...mergeRows(row, keptById.get(idOf(row))), writeNumber }));
  await saveVisitRows(sql, merged, [...PLAN_COLUMNS, ...OUTCOME_COLUMNS, 'collectedAt']);
};
