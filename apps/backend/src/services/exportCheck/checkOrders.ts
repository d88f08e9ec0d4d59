import { postingDateOf } from '@sfr/domain';
import { type ExportFormat, type FrozenOrder } from '@sfr/exchange';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';

import { type Finding, toFinding } from './Finding';
import { FIXED_ORDER_COLUMNS, type FreezingContext, freezeOrders, type OrderToFreeze } from './freezeOrders';
import { namesakeFindings, type Namesakes } from './namesakes';

const STANDING_COLUMNS = ['customerId', 'lineCount', 'priceDiffers', 'everExported', 'invoicedWriteNumber'] as const;

type OrderToCheck = OrderToFreeze & Pick<Tables['orders'], (typeof STANDING_COLUMNS)[number]>;

export interface CheckedOrder {
  order: OrderToCheck;
  findings: Finding[];
}

export interface CheckingContext<Frozen = FrozenOrder> extends FreezingContext {
  format: ExportFormat<Frozen>;
  namesakes: Namesakes;
}

/** What holds for an order whatever the format. */
const officeFindings = (order: OrderToCheck, { profile, customers, format, namesakes }: CheckingContext): Finding[] => {
  const findings: Finding[] = [];
  if (order.invoicedWriteNumber !== null) {
    findings.push({ kind: 'invoiced', level: 'warning', why: { code: 'order_already_invoiced' }, fix: null });
  } else if (order.everExported) {
    const why = { code: 'order_exported_before', params: { secondImport: format.secondImport } } as const;
    findings.push({ kind: 'exported_before', level: 'warning', why, fix: null });
  }

  const postingDate = postingDateOf(order.date, profile.closedThrough);
  if (profile.closedThrough !== null && postingDate !== order.date) {
    const why = {
      code: 'order_in_closed_books',
      params: { closed: profile.closedThrough, posted: postingDate },
    } as const;
    findings.push({ kind: 'closed_books', level: 'note', why, fix: { place: 'books', key: '' } });
  }

  if (order.priceDiffers) {
    findings.push({ kind: 'price_differs', level: 'note', why: { code: 'order_price_differs' }, fix: null });
  }

  const customer = customers.get(order.customerId);
  if (customer?.inCustomersFile?.change === 'new') {
    const { ownCode, code, name } = customer.inOrders;
    const why = { code: 'export_new_customer', params: { name, code } } as const;
    findings.push({ kind: 'new_customer', level: 'note', why, fix: { place: 'customer', key: ownCode } });
  }
  const sharedCode = customer && namesakes.sharedCodes.get(customer.inOrders.ownCode);
  return sharedCode ? [...findings, sharedCode] : findings;
};

/** Each order of a page with its findings. Lines are read only for a format that can find fault with them. */
export const checkOrders = async (
  sql: Sql,
  documents: readonly number[],
  context: CheckingContext,
): Promise<CheckedOrder[]> => {
  const orders = await sql
    .selectFrom('orders')
    .select([...FIXED_ORDER_COLUMNS, ...STANDING_COLUMNS])
    .where('companyId', '=', context.companyId)
    .where(isAnyOf(sql, 'document', documents))
    .orderBy('document')
    .execute();
  const frozen = context.format.needsCheck ? await freezeOrders(sql, orders, context) : [];
  const formatFindings = frozen.map((order) => [
    ...context.format.check(order).map(toFinding),
    ...namesakeFindings(order, context.namesakes),
  ]);
  return orders.map((order, index) => ({
    order,
    findings: [...(formatFindings[index] ?? []), ...officeFindings(order, context)],
  }));
};
