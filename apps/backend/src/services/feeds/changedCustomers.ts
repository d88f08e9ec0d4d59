import type { FeedCustomer, FeedQuery } from '@sfr/contract';
import { groupBy } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { toCustomer } from '../../db/entities';

import { readCursor, writeCursor } from './cursor';

export const changedCustomers = async (sql: Sql, companyId: string, { cursor, limit }: FeedQuery) => {
  const after = readCursor(cursor);
  const customers = await sql
    .selectFrom('customers')
    .selectAll()
    .where('companyId', '=', companyId)
    .where((eb) => eb(eb.refTuple('writeNumber', 'id'), '>', eb.tuple(after.writeNumber, after.key)))
    .orderBy('writeNumber')
    .orderBy('id')
    .limit(limit)
    .execute();
  const aliases = await sql
    .selectFrom('customerAliases')
    .select(['customerId', 'formerId'])
    .where('companyId', '=', companyId)
    .where('formerId', 'is not', null)
    .execute();
  const merged = groupBy(aliases, (alias) => alias.customerId);

  const rows = customers.map((customer): FeedCustomer => ({
    ...toCustomer(customer),
    sellerCode: customer.sellerCode,
    createdBy: customer.createdBy,
    formerIds: (merged.get(customer.id) ?? []).flatMap(({ formerId }) => formerId ?? []),
  }));
  const last = customers.at(-1);
  return { rows, cursor: last ? writeCursor({ writeNumber: last.writeNumber, key: last.id }) : cursor };
};
