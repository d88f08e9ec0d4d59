import { indexBy } from '../collections';
import type { Formats } from '../formats';
import { addAmounts, type Amount, subtractAmounts } from '../money';

import type { UninvoicedOrder } from './types';

export interface CreditStanding {
  /** Null is no limit; 0 is no credit. */
  creditLimit: Amount | null;
  totalDue: Amount;
  /** Confirmed orders that accounting has not seen yet, without the one being taken. */
  unseenOrders: Amount;
}

/** Negative once the limit is passed; null when there is none. */
export const creditLeftOf = (standing: CreditStanding, orderTotal: Amount = 0): Amount | null =>
  standing.creditLimit === null
    ? null
    : subtractAmounts(standing.creditLimit, standing.totalDue, standing.unseenOrders, orderTotal);

export interface CreditWarning {
  /** `withUnseenOrders` when the limit is passed only once those orders are counted. */
  kind: 'overLimit' | 'withUnseenOrders';
  excess: Amount;
  creditLimit: Amount;
  unseenOrders: Amount;
}

/** Only a warning: the order can still be confirmed. */
export const creditWarningOf = (standing: CreditStanding, orderTotal: Amount): CreditWarning | null => {
  const { creditLimit, totalDue, unseenOrders } = standing;
  if (creditLimit === null) return null;

  const excess = subtractAmounts(addAmounts(totalDue, orderTotal), creditLimit);
  if (excess > 0) return { kind: 'overLimit', excess, creditLimit, unseenOrders };

  const excessWithUnseen = addAmounts(excess, unseenOrders);
  if (excessWithUnseen > 0) return { kind: 'withUnseenOrders', excess: excessWithUnseen, creditLimit, unseenOrders };
  return null;
};

export const creditWarningText = (warning: CreditWarning, { money }: Pick<Formats, 'money'>): string =>
  warning.kind === 'overLimit'
    ? `Over the credit limit: the total due plus this order is ${money(warning.excess)} above the limit of ` +
      `${money(warning.creditLimit)}.`
    : `Earlier orders of ${money(warning.unseenOrders)} are not invoiced yet. With them, this order passes the limit ` +
      `of ${money(warning.creditLimit)} by ${money(warning.excess)}.`;

interface UnseenOrderSources {
  /** The backend's list, from the last download. */
  uninvoiced: readonly UninvoicedOrder[];
  /** The phone's confirmed orders that this download may not have known of. */
  own: readonly UninvoicedOrder[];
  /** Orders that must not count: already invoiced, or since deleted or cancelled. */
  settledIds: Iterable<string>;
}

/** Each order that accounting has not seen, once, however many places know of it. */
export const mergeUnseenOrders = ({ uninvoiced, own, settledIds }: UnseenOrderSources): UninvoicedOrder[] => {
  const orders = indexBy([...own, ...uninvoiced], ({ orderId }) => orderId);
  for (const id of settledIds) orders.delete(id);
  return [...orders.values()];
};
