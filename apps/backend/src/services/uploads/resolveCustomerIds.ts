import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';

/** From each id that a phone sent to the customer's present id, following merges. Unknown ids are left out. */
export const resolveCustomerIds = async (
  sql: Sql,
  companyId: string,
  sentIds: readonly string[],
): Promise<Map<string, string>> => {
  const present = await sql
    .selectFrom('customers')
    .select('id')
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'id', sentIds))
    .execute();
  const resolved = new Map(present.map(({ id }) => [id, id]));

  const missing = sentIds.filter((id) => !resolved.has(id));
  if (missing.length === 0) return resolved;
  const merged = await sql
    .selectFrom('customerAliases')
    .select(['formerId', 'customerId'])
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'formerId', missing))
    .execute();
  for (const { formerId, customerId } of merged) if (formerId !== null) resolved.set(formerId, customerId);
  return resolved;
};
