import type { AccountingNameKind } from '@sfr/contract';
import { type CustomerField, indexBy } from '@sfr/domain';
import type { ChangedCustomer, FrozenCustomer } from '@sfr/exchange';

import type { Sql } from '../../db/database';
import { toCustomer } from '../../db/entities';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';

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

export const unexportedFieldsOf = (row: { unexportedFields: string | null }): CustomerField[] =>
  JSON.parse(row.unexportedFields ?? '[]');

const toBatchCustomer = (row: Tables['customers'], known?: { code: string; name: string }): BatchCustomer => {
  const { id, serverId, syncState, updatedAt, ...details } = toCustomer(row);
  const { taxId, contact, phone, address, area } = details;
  const names = { code: known?.code || row.code, name: known?.name || row.name };
  const change = row.awaitsAccounting ? 'new' : 'edited';
  const changed = unexportedFieldsOf(row);
  const isChanged = row.awaitsAccounting === 1 || row.unexportedFields !== null;
  return {
    inOrders: { ownCode: row.code, ...names, taxId, contact, phone, address, area },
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

export const loadProducts = async (sql: Sql, companyId: string, codes: readonly string[]) => {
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

/** Gathers the parties of orders as they come, page by page, reading each party once. */
export const createPartyCollector = (sql: Sql, companyId: string) => {
  const customers = new Map<string, BatchCustomer>();
  const products = new Map<string, BatchProduct>();

  const addCustomers = async (ids: readonly string[]) => {
    const unread = [...new Set(ids)].filter((id) => !customers.has(id));
    if (unread.length === 0) return;
    for (const [id, customer] of await loadCustomers(sql, companyId, unread)) customers.set(id, customer);
  };

  const addOrders = async (orders: readonly { document: number; customerId: string }[]) => {
    await addCustomers(orders.map((order) => order.customerId));
    const documents = orders.map((order) => order.document);
    const ordered = await sql
      .selectFrom('orderLines')
      .select('productCode')
      .where('companyId', '=', companyId)
      .where(isAnyOf(sql, 'document', documents))
      .execute();
    const unread = [...new Set(ordered.map((line) => line.productCode))].filter((code) => !products.has(code));
    if (unread.length === 0) return;
    for (const [code, product] of await loadProducts(sql, companyId, unread)) products.set(code, product);
  };

  return { customers, products, addCustomers, addOrders };
};
