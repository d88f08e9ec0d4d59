import type { FormatFinding } from '@sfr/contract';
import { postingDateOf } from '@sfr/domain';
import type { OrderFormat } from '@sfr/exchange';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';

import type { Finding } from './Finding';
import { FIXED_ORDER_COLUMNS, type FreezingContext, freezeOrders, type OrderToFreeze } from './freezeOrders';
import { namesakeFindings, type Namesakes } from './namesakes';

const STANDING_COLUMNS = ['customerId', 'lineCount', 'priceDiffers', 'everExported', 'invoicedWriteNumber'] as const;

type OrderToCheck = OrderToFreeze & Pick<Tables['orders'], (typeof STANDING_COLUMNS)[number]>;

export interface CheckedOrder {
  order: OrderToCheck;
  findings: Finding[];
}

export interface CheckingContext extends FreezingContext {
  format: OrderFormat;
  namesakes: Namesakes;
}

export const toFinding = ({ kind, blocking, message, fix, difference }: FormatFinding): Finding => ({
  kind,
  level: blocking ? 'blocking' : 'warning',
  message,
  fix,
  difference: difference?.total,
});

export const isBlocking = ({ level }: Finding): boolean => level === 'blocking';

/** What holds for an order whatever the format. */
const officeFindings = (order: OrderToCheck, { profile, customers, format }: CheckingContext): Finding[] => {
  const findings: Finding[] = [];
  if (order.invoicedWriteNumber !== null) {
    const message = 'An imported invoice already names the order. Exporting it may bill it twice.';
    findings.push({ kind: 'invoiced', level: 'warning', message, fix: null });
  } else if (order.everExported) {
    const message = `Accounting may have the order from an earlier batch. ${format.secondImport}`;
    findings.push({ kind: 'exported_before', level: 'warning', message, fix: null });
  }

  const postingDate = postingDateOf(order.date, profile.closedThrough);
  if (postingDate !== order.date) {
    const message = `The books are closed through ${profile.closedThrough}. The order keeps its date and is posted on ${postingDate}.`;
    findings.push({ kind: 'closed_books', level: 'note', message, fix: { place: 'books', key: '' } });
  }

  if (order.priceDiffers) {
    const message = 'A price differs from the list price on the day that the order arrived.';
    findings.push({ kind: 'price_differs', level: 'note', message, fix: null });
  }

  const customer = customers.get(order.customerId);
  if (customer?.inCustomersFile?.change === 'new') {
    const { ownCode, code, name } = customer.inOrders;
    const message = `${name} (${code}) is a new customer. Import the customers file first, or give it the code that it has in accounting.`;
    findings.push({ kind: 'new_customer', level: 'note', message, fix: { place: 'customer', key: ownCode } });
  }
  return findings;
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
