import type { Message } from '@sfr/messages';

import { PRODUCT_BLOCK_MESSAGES, type ProductBlock } from '../catalogue';
import type { UnitPrice } from '../money';

import { exceedsStock, lineProblem } from './checks';
import type { RepriceableOrder } from './repricing';

/** What the seller should know about a line before confirming its order. */
export interface LineNotice {
  /** Why the line has to be changed or removed first. */
  flag: Message | null;
  /** The stock, when the quantity is above it. */
  stockLeft: number | null;
  /** The price before a download changed it. */
  previousPrice: UnitPrice | null;
  previousRate: number | null;
}

/** By product id, for the lines that have one. */
export const lineNoticesOf = (
  order: Pick<RepriceableOrder, 'lines' | 'priceChanges' | 'taxChanges'>,
  offerOf: (productId: string) => { block: ProductBlock | null; stock: number },
  maxDiscountPct: number,
): Map<string, LineNotice> => {
  const previousPrices = new Map(order.priceChanges.map((change) => [change.productId, change.previousPrice]));
  const previousRates = new Map(order.taxChanges.map((change) => [change.productId, change.previousRate]));
  const notices = new Map<string, LineNotice>();
  for (const line of order.lines) {
    const { block, stock } = offerOf(line.productId);
    const flag = block === null ? lineProblem(line, maxDiscountPct) : PRODUCT_BLOCK_MESSAGES[block];
    const stockLeft = block === null && exceedsStock(line.qty, stock) ? stock : null;
    const previousPrice = previousPrices.get(line.productId) ?? null;
    const previousRate = previousRates.get(line.productId) ?? null;
    const notice = { flag, stockLeft, previousPrice, previousRate };
    if (Object.values(notice).some((part) => part !== null)) notices.set(line.productId, notice);
  }
  return notices;
};
