import { CUSTOMER_EDITABLE_FIELDS, type CustomerField } from '@sfr/domain';
import type { ChangedCustomer } from '@sfr/exchange';
import type { Expression, Insertable, SqlBool } from 'kysely';

import type { KeyChange } from '../../db/cascadeKey';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';

type CustomerRow = Tables['customers'];

export type Stamp = Pick<CustomerRow, 'updatedAt' | 'writeNumber'>;

type Key = Pick<CustomerRow, 'companyId' | 'id'>;

export const unexportedFieldsOf = (row: { unexportedFields: string | null }): CustomerField[] =>
  JSON.parse(row.unexportedFields ?? '[]');

export const addCustomers = (sql: Sql, rows: readonly Insertable<CustomerRow>[]) => insertRows(sql, 'customers', rows);

/** One that is there already keeps its code, who created it, and what accounting has yet to be told. */
export const saveCustomers = (sql: Sql, rows: readonly Insertable<CustomerRow>[]) =>
  insertRows(sql, 'customers', rows, {
    key: ['companyId', 'id'],
    update: [
      ...CUSTOMER_EDITABLE_FIELDS,
      'creditLimitCents',
      'termsDays',
      'branch',
      'taxExempt',
      'status',
      'sellerCode',
      'updatedAt',
      'writeNumber',
    ],
  });

export const setCustomerCode = (sql: Sql, key: Key, code: string, stamp: Stamp) =>
  sql
    .updateTable('customers')
    .set({ code, ...stamp })
    .where((eb) => eb.and(key))
    .execute();

export const removeCustomer = (sql: Sql, key: Key) =>
  sql
    .deleteFrom('customers')
    .where((eb) => eb.and(key))
    .execute();

/** Gives a seller's customers to another: all, or `only` some. Answers how many. */
export const passCustomersOn = async (
  sql: Sql,
  { companyId, from, to }: KeyChange,
  stamp: Stamp,
  only: Expression<SqlBool>[] = [],
): Promise<number> => {
  const { numUpdatedRows } = await sql
    .updateTable('customers')
    .set({ sellerCode: to, ...stamp })
    .where((eb) => eb.and([eb.and({ companyId, sellerCode: from }), ...only]))
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
};

/** One that was written after `checkedAt` stays marked, so that the next batch carries that edit. */
export const markCustomersExported = (sql: Sql, companyId: string, ids: Iterable<string>, checkedAt: number) =>
  sql
    .updateTable('customers')
    .set({ awaitsAccounting: 0, unexportedFields: null })
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'id', ids))
    .where('writeNumber', '<=', checkedAt)
    .execute();

/** Marks again what a voided batch had carried. One that was merged away since has nothing left to tell accounting. */
export const markCustomerUnexported = async (sql: Sql, key: Key, sent: Pick<ChangedCustomer, 'change' | 'changed'>) => {
  const current = await sql
    .selectFrom('customers')
    .select(['unexportedFields', 'awaitsAccounting'])
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  if (!current) return;
  const fields = [...new Set([...sent.changed, ...unexportedFieldsOf(current)])];
  await sql
    .updateTable('customers')
    .set({
      awaitsAccounting: sent.change === 'new' ? 1 : current.awaitsAccounting,
      unexportedFields: fields.length > 0 ? JSON.stringify(fields) : null,
    })
    .where((eb) => eb.and(key))
    .execute();
};
