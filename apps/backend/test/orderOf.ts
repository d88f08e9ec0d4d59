import { randomUUID } from 'node:crypto';

import type { OrderUpload } from '@sfr/contract';
import { lineTotalOf, NO_DETAILS, orderTotalsOf } from '@sfr/domain';

export interface GivenOrder extends Partial<Omit<OrderUpload, 'lines'>> {
  taxRate?: number;
  customerId: string;
  lines: {
    productId: string;
    qty?: number;
    unitPrice?: number;
    discountPct?: number;
    taxRate?: number;
    lineTotal?: number;
  }[];
}

/** An order as a phone uploads it. Its arithmetic is right unless a total is given. */
export const orderOf = ({ lines: givenLines, taxRate = 0.19, ...given }: GivenOrder): OrderUpload => {
  const lines = givenLines.map((line) => {
    const terms = { qty: 1, unitPrice: 10, discountPct: 0, ...line };
    return { id: randomUUID(), ...terms, lineTotal: line.lineTotal ?? lineTotalOf(terms, given.decimals ?? 2) };
  });
  return {
    id: randomUUID(),
    number: 'S1-1',
    visitId: null,
    ...NO_DETAILS,
    createdAt: '2027-01-06T15:00:00.000Z',
    taxRate,
    lines,
    ...orderTotalsOf(lines, taxRate, given.decimals ?? 2),
    ...given,
  };
};
