import type { OrderLine } from './types';

/** How much of each product the orders take, by product id. */
export const quantitiesOrdered = (
  orders: readonly { lines: readonly Pick<OrderLine, 'productId' | 'qty'>[] }[],
): Map<string, number> => {
  const quantities = new Map<string, number>();
  for (const order of orders) {
    for (const { productId, qty } of order.lines) quantities.set(productId, (quantities.get(productId) ?? 0) + qty);
  }
  return quantities;
};
