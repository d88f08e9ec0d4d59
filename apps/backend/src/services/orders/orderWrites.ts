import type { KeyChange } from '../../db/cascadeKey';
import type { Sql } from '../../db/database';
import { keptName } from '../profile/keptName';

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
