import { type Company, inCases, type Order, type OrderLine, taxesOf } from '@sfr/domain';

import type { Reader } from '../hooks';

import type { Addressee } from './letterhead';
import { receiptWords } from './words';

// What an order's receipt says, on paper and as text alike.

export interface Receipt {
  company: Pick<Company, 'name'>;
  /** Missing when a download has since taken the customer off this phone. */
  customer: Addressee | undefined;
  order: Order;
}

type Labelled = [label: string, value: string];

export const factsOf = ({ date, deliveryDate, poNumber }: Order, { t, formats }: Reader): Labelled[] => {
  const facts: Labelled[] = [[t(receiptWords.date), formats.day(date)]];
  if (deliveryDate !== null) facts.push([t(receiptWords.delivery), formats.day(deliveryDate)]);
  if (poNumber !== null) facts.push([t(receiptWords.poNumber), poNumber]);
  return facts;
};

/** The subtotal, then the tax at each rate. */
export const sumsOf = (order: Order, { t, formats }: Reader): Labelled[] => {
  const taxes = taxesOf(order);
  return [
    [t(receiptWords.subtotal), formats.money(order.subtotal)],
    ...taxes.map((rate): Labelled => [
      t(taxes.length > 1 ? receiptWords.taxOn : receiptWords.tax, rate),
      formats.money(rate.tax),
    ]),
  ];
};

export const casesOf = ({ qty, caseQty }: OrderLine, { t }: Reader): string | null => {
  const cases = inCases(qty, caseQty);
  return cases && t(cases);
};
