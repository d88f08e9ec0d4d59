import type { Message } from '@sfr/messages';

import { indexBy } from '../collections';
import { addAmounts, type Amount, fromCents, subtractAmounts, toCents } from '../money';

import type { UninvoicedOrder } from './types';

export interface CreditStanding {
  /** Null is no limit; 0 is no credit. */
  creditLimit: Amount | null;
  totalDue: Amount;
  /** Confirmed orders that accounting has not seen yet, without the one being taken. */
  unseenOrders: Amount;
  /** Payments that sellers have taken and the books do not show yet. */
  collected?: Amount;
}

const owedOf = ({ totalDue, collected = 0 }: CreditStanding) => fromCents(toCents(totalDue) - toCents(collected));

/** Negative once the limit is passed; null when there is none. */
export const creditLeftOf = (standing: CreditStanding, orderTotal: Amount = 0): Amount | null =>
  standing.creditLimit === null
    ? null
    : fromCents(
        toCents(standing.creditLimit) -
          toCents(owedOf(standing)) -
          toCents(standing.unseenOrders) -
          toCents(orderTotal),
      );

export interface CreditWarning {
  /** `withUnseenOrders` when the limit is passed only once those orders are counted. */
  kind: 'overLimit' | 'withUnseenOrders';
  excess: Amount;
  orderTotal: Amount;
  creditLimit: Amount;
  unseenOrders: Amount;
}

/** Only a warning: the order can still be confirmed. */
export const creditWarningOf = (standing: CreditStanding, orderTotal: Amount): CreditWarning | null => {
  const { creditLimit, unseenOrders } = standing;
  if (creditLimit === null) return null;

  const excess = subtractAmounts(addAmounts(owedOf(standing), orderTotal), creditLimit);
  if (excess > 0) return { kind: 'overLimit', excess, orderTotal, creditLimit, unseenOrders };

  const excessWithUnseen = addAmounts(excess, unseenOrders);
  if (excessWithUnseen > 0)
    return { kind: 'withUnseenOrders', excess: excessWithUnseen, orderTotal, creditLimit, unseenOrders };
  return null;
};

/** With unseen orders it gives both parts of the figure that the editor shows as over the limit. */
export const creditWarningMessage = (warning: CreditWarning): Message => {
  const { kind, excess, orderTotal, creditLimit: limit, unseenOrders: unseen } = warning;
  // A shop that always pays cash is always "over its limit", and sellers would learn to ignore the words.
  if (limit === 0) {
    const owed = kind === 'overLimit' ? subtractAmounts(excess, orderTotal) : 0;
    const due = Math.min(excess, orderTotal);
    return owed > 0 ? { code: 'cash_sale_with_debt', params: { due, owed } } : { code: 'cash_sale', params: { due } };
  }
  if (kind === 'withUnseenOrders') return { code: 'over_limit_with_unseen', params: { unseen, limit, excess } };
  if (unseen === 0) return { code: 'over_limit', params: { excess, limit } };
  return { code: 'over_limit_in_parts', params: { total: addAmounts(excess, unseen), excess, limit, unseen } };
};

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
