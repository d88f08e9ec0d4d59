import type { AccountingNameChange, AccountingNameKind, AccountingRecord } from '@sfr/contract';
import { createSearch, groupBy, indexBy } from '@sfr/domain';
import { sql as fragment } from 'kysely';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import type { Tables } from '../../db/tables';
import { notFound } from '../../errors';
import { takeEdit } from '../../takeEdit';

interface NamesQuery {
  kind: AccountingNameKind;
  search: string;
  onlyDiffering: boolean;
  page: number;
  pageSize: number;
}

const ownRecords = (sql: Sql, companyId: string, kind: AccountingNameKind) => {
  const customers = sql.selectFrom('customers').select(['companyId', 'id', 'code', 'name', 'createdBy']);
  const products = sql
    .selectFrom('products')
    .select(['companyId', 'code as id', 'code', 'name', fragment<string | null>`null`.as('createdBy')]);
  const records = kind === 'customer' ? customers.as('records') : products.as('records');
  return sql.selectFrom(records).select(['id', 'code', 'name', 'createdBy']).where('companyId', '=', companyId);
};

const accountingRecords = async (
  sql: Sql,
  companyId: string,
  kind: AccountingNameKind,
): Promise<AccountingRecord[]> => {
  const names = await sql
    .selectFrom('accountingNames')
    .selectAll()
    .where((eb) => eb.and({ companyId, kind }))
    .execute();
  const aliases =
    kind === 'customer'
      ? await sql.selectFrom('customerAliases').selectAll().where('companyId', '=', companyId).execute()
      : [];
  const namesById = indexBy(names, (row) => row.id);
  const aliasesById = groupBy(aliases, (alias) => alias.customerId);

  return (await ownRecords(sql, companyId, kind).execute()).map(({ id, ...record }) => ({
    ...record,
    accountingCode: namesById.get(id)?.code ?? '',
    accountingName: namesById.get(id)?.name ?? '',
    aliases: aliasesById.get(id)?.map((alias) => alias.code) ?? [],
  }));
};

/** By name. The record whose code is the search itself comes first. */
export const listAccountingNames = async (sql: Sql, companyId: string, query: NamesQuery) => {
  const all = await accountingRecords(sql, companyId, query.kind);
  const records = query.onlyDiffering ? all.filter((record) => record.accountingCode || record.accountingName) : all;
  const found = createSearch(records, {
    name: (record) => record.name,
    details: (record) => [record.code, record.accountingCode, record.accountingName, ...record.aliases].join(' '),
    exact: (code) => records.find((record) => record.code === code),
  })(query.search);
  const start = query.page * query.pageSize;
  return { rows: found.slice(start, start + query.pageSize), count: found.length };
};

/** Answers what was stored. */
export const removeAccountingName = (sql: Sql, key: Pick<Tables['accountingNames'], 'companyId' | 'kind' | 'id'>) =>
  sql
    .deleteFrom('accountingNames')
    .where((eb) => eb.and(key))
    .returning(['code as accountingCode', 'name as accountingName'])
    .executeTakeFirst();

/** A row with neither a code nor a name removes the stored one. */
export const saveAccountingNames = async (sql: Sql, companyId: string, names: readonly Tables['accountingNames'][]) => {
  await insertRows(sql, 'accountingNames', names, { key: ['companyId', 'kind', 'id'], update: ['code', 'name'] });
  await sql
    .deleteFrom('accountingNames')
    .where((eb) => eb.and({ companyId, code: '', name: '' }))
    .where('kind', 'in', ['customer', 'product'])
    .execute();
};

export const setAccountingName = ({ db }: Backend, company: { id: string }, change: AccountingNameChange) =>
  db.write(company.id, async (sql) => {
    const { kind, accountingCode, accountingName, base } = change;
    const record = await ownRecords(sql, company.id, kind).where('code', '=', change.code).executeTakeFirst();
    if (!record) throw notFound({ code: 'no_such_coded_record', params: { kind, code: change.code } });
    const key = { companyId: company.id, kind, id: record.id };
    const before = await removeAccountingName(sql, key);
    const stored = before ?? { accountingCode: '', accountingName: '' };
    const taken = takeEdit(stored, { accountingCode, accountingName }, base);
    const { accountingCode: code, accountingName: name } = { ...stored, ...taken };
    if (code !== '' || name !== '') await insertRows(sql, 'accountingNames', [{ ...key, code, name }]);
  });
