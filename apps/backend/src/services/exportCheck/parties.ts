import type { AccountingNameKind } from '@sfr/contract';
import { indexBy } from '@sfr/domain';
import type { ChangedCustomer, FrozenCustomer } from '@sfr/exchange';

import type { Sql } from '../../db/database';
import { toCustomer } from '../../db/entities';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';
import { unexportedFieldsOf } from '../customers/customerRows';

// Orders never change once accepted. What they point at does, so a batch keeps a copy of these.

export interface BatchCustomer {
  inOrders: FrozenCustomer;
  termsDays: number;
  /** Its row of the customers file, when a seller created or edited it. */
  inCustomersFile: ChangedCustomer | null;
}

/** A blank name keeps the one that each line was taken under. */
export interface BatchProduct {
  code: string;
  name: string;
  barcode: string | null;
}

/** Customers by id, and products by our own code. */
export interface Parties {
  customers: ReadonlyMap<string, BatchCustomer>;
  products: ReadonlyMap<string, BatchProduct>;
}

const accountingNamesOf = async (sql: Sql, companyId: string, kind: AccountingNameKind, ids: readonly string[]) => {
  const rows = await sql
    .selectFrom('accountingNames')
    .select(['id', 'code', 'name'])
    .where((eb) => eb.and({ companyId, kind }))
    .where(isAnyOf(sql, 'id', ids))
    .execute();
  return indexBy(rows, (row) => row.id);
};

const toBatchCustomer = (row: Tables['customers'], known?: { code: string; name: string }): BatchCustomer => {
  const { id, serverId, syncState, updatedAt, ...details } = toCustomer(row);
  const { taxId, contact, phone, address, area } = details;
  const names = { code: known?.code || row.code, name: known?.name || row.name };
  const change = row.awaitsAccounting ? 'new' : 'edited';
  const changed = unexportedFieldsOf(row);
  const isChanged = row.awaitsAccounting === 1 || row.unexportedFields !== null;
  return {
    inOrders: { ownCode: row.code, ...names, taxId, branch: row.branch, contact, phone, address, area },
    termsDays: row.termsDays,
    inCustomersFile: isChanged ? { ...details, ...names, sellerCode: row.sellerCode, change, changed } : null,
  };
};

export const loadCustomers = async (sql: Sql, companyId: string, ids: readonly string[]) => {
  const known = await accountingNamesOf(sql, companyId, 'customer', ids);
  const rows = await sql
    .selectFrom('customers')
    .selectAll()
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'id', ids))
    .execute();
  return new Map(rows.map((row) => [row.id, toBatchCustomer(row, known.get(row.id))]));
};

const loadProducts = async (sql: Sql, companyId: string, codes: readonly string[]) => {
  const known = await accountingNamesOf(sql, companyId, 'product', codes);
  const rows = await sql
    .selectFrom('products')
    .select(['code', 'barcode'])
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'code', codes))
    .execute();
  return new Map<string, BatchProduct>(
    rows.map(({ code, barcode }) => [
      code,
      { code: known.get(code)?.code || code, name: known.get(code)?.name ?? '', barcode },
    ]),
  );
};

export const changedCustomerIds = async (sql: Sql, companyId: string): Promise<string[]> => {
  const rows = await sql
    .selectFrom('customers')
    .select('id')
    .where('companyId', '=', companyId)
    .where((eb) => eb.or([eb('awaitsAccounting', '=', 1), eb('unexportedFields', 'is not', null)]))
    .execute();
  return rows.map((row) => row.id);
};

/** The customers and products of these orders, and any other customers that are asked for. */
export const loadParties = async (
  sql: Sql,
  companyId: string,
  documents: readonly number[],
  otherCustomerIds: readonly string[] = [],
): Promise<Parties> => {
  const ofOrders = (table: 'orders' | 'orderLines') =>
    sql
      .selectFrom(table)
      .where('companyId', '=', companyId)
      .where(isAnyOf(sql, 'document', documents));
  // Asked for distinct customers of `orders`, SQLite would walk every order that the company has ever had.
  const customers = await sql
    .selectFrom('customers')
    .select('id')
    .where('companyId', '=', companyId)
    .where('id', 'in', ofOrders('orders').select('customerId'))
    .execute();
  const products = await ofOrders('orderLines').select('productCode').distinct().execute();
  const customerIds = customers.map((customer) => customer.id);
  const productCodes = products.map((line) => line.productCode);
  return {
    customers: await loadCustomers(sql, companyId, [...customerIds, ...otherCustomerIds]),
    products: await loadProducts(sql, companyId, productCodes),
  };
};
