import { addDays, type Day, type Fall, groupBy } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { toReduction } from '../../db/entities';
import { isAnyOf } from '../../db/isAnyOf';
import { unindexed } from '../../db/unindexed';

import { selectUnshownPayments, withAllocations } from './paymentRows';

/** Payments this recent are followed even once shown, so that a fall of theirs is not taken for another's. */
const FOLLOWED_DAYS = 60;

/** Each customer's payments, recent or still unshown, oldest first. */
export const loadPaymentsOf = async (sql: Sql, companyId: string, customerIds: readonly string[], today: Day) => {
  const firstDay = addDays(today, -FOLLOWED_DAYS);
  const recent = await sql
    .selectFrom('payments')
    .selectAll()
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'customerId', customerIds))
    .where('date', '>=', firstDay)
    .execute();
  const old = await selectUnshownPayments(sql, companyId)
    .selectAll()
    .where(isAnyOf(sql, unindexed(sql, 'customerId'), customerIds))
    .execute();
  const rows = [...old.filter(({ date }) => date < firstDay), ...recent].sort((a, b) => a.document - b.document);
  return groupBy(await withAllocations(sql, companyId, rows), ({ row }) => row.customerId);
};

/** Each customer's kept reductions, with the write of the import that showed them. */
export const loadFallsOf = async (sql: Sql, companyId: string, customerIds: readonly string[]) => {
  const rows = await sql
    .selectFrom('reductions')
    .selectAll()
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'customerId', customerIds))
    .execute();
  const falls = rows.map((row): Fall => ({ ...toReduction(row), at: Number(row.portfolioId) }));
  return groupBy(falls, ({ customerId }) => customerId);
};
