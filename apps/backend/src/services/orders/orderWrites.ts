import { type Insertable, sql as fragment } from 'kysely';

import type { KeyChange } from '../../db/cascadeKey';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';
import { keepingStock, takeFromStock } from '../catalogue';
import { setLastNumber } from '../companies';

import { keptName } from './keptName';

interface NewOrder {
  header: Insertable<Tables['orders']>;
  lines: Insertable<Tables['orderLines']>[];
}

export const IS_WAITING_ORDER = fragment<boolean>`state = 'waiting'`;

/** Stores accepted orders, takes them from the stock, and moves the numbering on to `lastDocument`. */
export const addOrders = async (
  sql: Sql,
  companyId: string,
  orders: readonly NewOrder[],
  lastDocument: number,
): Promise<void> => {
  const headers = orders.map(({ header }) => header);
  const lines = orders.flatMap((order) => order.lines);
  const documents = headers.map(({ document }) => document);
  await insertRows(sql, 'orders', headers);
  await insertRows(sql, 'orderLines', lines);
  await takeFromStock(sql, companyId, documents);
  await setLastNumber(sql, companyId, 'lastDocument', lastDocument);
};

/** Puts those that are still waiting into the batch. */
export const claimOrders = (
  sql: Sql,
  { companyId, batch, writeNumber }: { companyId: string; batch: number; writeNumber: number },
  documents: Iterable<number>,
  prefix: string,
) =>
  sql
    .updateTable('orders')
    .set({ state: 'exported', batch, everExported: 1, exportedName: keptName(prefix), writeNumber })
    .where('companyId', '=', companyId)
    .where(IS_WAITING_ORDER)
    .where(isAnyOf(sql, 'document', documents))
    .execute();

/** Takes orders out of their batch, to wait for the next. */
export const freeOrders = (
  sql: Sql,
  { companyId, writeNumber }: { companyId: string; writeNumber: number },
  documents: Iterable<number>,
) =>
  keepingStock(sql, companyId, documents, () =>
    sql
      .updateTable('orders')
      .set({ state: 'waiting', batch: null, postedWriteNumber: null, writeNumber })
      .where('companyId', '=', companyId)
      .where(isAnyOf(sql, 'document', documents))
      .execute(),
  );

/** After a restore, accounting may have orders that no batch names. It would have them under the old prefix. */
export const keepUncertainNames = (sql: Sql, companyId: string, prefix: string) =>
  sql
    .updateTable('orders')
    .set({ exportedName: keptName(prefix) })
    .where((eb) => eb.and({ companyId, everExported: 1 }))
    .where('state', 'in', ['waiting', 'held'])
    .execute();

/** An export that has checked a customer's waiting orders will then not take them. */
export const touchWaitingOrders = (
  sql: Sql,
  customer: { companyId: string; customerId: string },
  writeNumber: number,
) =>
  sql
    .updateTable('orders')
    .set({ writeNumber })
    .where((eb) => eb.and({ ...customer, state: 'waiting' }))
    .execute();

/** Gives one customer's orders to another. */
export const passOrdersOn = (sql: Sql, { companyId, from, to }: KeyChange, writeNumber: number) =>
  sql
    .updateTable('orders')
    .set({ customerId: to, writeNumber })
    .where((eb) => eb.and({ companyId, customerId: from }))
    .execute();
