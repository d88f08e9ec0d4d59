import type { OrderFilter } from '@sfr/contract';
import { createSearch, type BillingStanding } from '@sfr/domain';
import { type Expression, type ExpressionBuilder, type SqlBool, sql as fragment } from 'kysely';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';

import { documentsCalled } from './officeOrders';

type Condition = (eb: ExpressionBuilder<Tables, 'orders'>) => Expression<SqlBool>;

/** Of an exported order. */
export const BILLING_STANDING = fragment<BillingStanding>`case
  when "invoicedWriteNumber" is not null then case "billedShort" when 1 then 'short' else 'billed' end
  when "postedWriteNumber" is not null then 'posted'
  else 'unbilled' end`;

/** Neither database folds accents, so customers are matched here. */
const matchingSearch = async (sql: Sql, companyId: string, text: string): Promise<Condition> => {
  const customers = await sql
    .selectFrom('customers')
    .select(['id', 'code', 'name', 'taxId'])
    .where('companyId', '=', companyId)
    .execute();
  const search = createSearch(customers, {
    name: ({ name }) => name,
    details: ({ code, taxId }) => `${code} ${taxId}`,
  });
  const documents = await documentsCalled(sql, companyId, text);
  // Digits turn up in most codes and tax IDs, so a number finds only the customers who have exactly that one.
  const isNumber = documents.length > 0 || /^\d+$/.test(text);
  const found = isNumber ? customers.filter(({ code, taxId }) => [code, taxId].includes(text)) : search(text);
  const customerIds = found.map((customer) => customer.id);

  // Each part has an index of its own, which an `or` would not use.
  const orders = sql.selectFrom('orders').select('document').where('companyId', '=', companyId);
  const matching = orders
    .where(isAnyOf(sql, 'document', documents))
    .unionAll(orders.where(isAnyOf(sql, 'customerId', customerIds)))
    .unionAll(orders.where((eb) => eb(eb.fn('lower', ['number']), '=', eb.fn('lower', [eb.val(text)]))))
    .unionAll(orders.where('id', '=', text));
  return (eb) => eb('orders.document', 'in', matching);
};

/** The condition that a filter puts on `orders`. */
export const filterOrders = async (sql: Sql, companyId: string, filter: OrderFilter): Promise<Condition> => {
  const { state, seller, from, to, batch, uninvoiced, billing } = filter;
  const text = filter.search?.trim();
  const matches = text ? await matchingSearch(sql, companyId, text) : undefined;

  return (eb) => {
    const conditions: Expression<SqlBool>[] = [eb('orders.companyId', '=', companyId)];
    if (state) conditions.push(eb('orders.state', '=', state));
    if (seller) conditions.push(eb('orders.sellerCode', '=', seller));
    if (from) conditions.push(eb('orders.date', '>=', from));
    if (to) conditions.push(eb('orders.date', '<=', to));
    if (uninvoiced) conditions.push(eb('orders.state', '=', 'exported'), eb('orders.invoicedWriteNumber', 'is', null));
    if (billing) conditions.push(eb('orders.state', '=', 'exported'));
    if (billing)
      conditions.push(billing === 'marked' ? eb('orders.batch', 'is', null) : eb(BILLING_STANDING, '=', billing));
    if (batch !== undefined) {
      const taken = sql
        .selectFrom('batchOrders')
        .select('document')
        .where((inner) => inner.and({ companyId, batch }));
      conditions.push(eb('orders.document', 'in', taken));
    }
    if (matches) conditions.push(matches(eb));
    return eb.and(conditions);
  };
};
