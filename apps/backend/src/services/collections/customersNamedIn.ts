import { indexBy } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';

/** Looks up the customer of each of these rows. */
export const customersNamedIn = async (sql: Sql, companyId: string, rows: readonly { customerId: string }[]) => {
  const customers = await sql
    .selectFrom('customers')
    .select(['id', 'code', 'name', 'phone'])
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'id', new Set(rows.map(({ customerId }) => customerId))))
    .execute();
  const byId = indexBy(customers, ({ id }) => id);
  return ({ customerId }: { customerId: string }) => {
    const { code = '', name = '', phone = '' } = byId.get(customerId) ?? {};
    return { customerCode: code, customerName: name, phone };
  };
};
