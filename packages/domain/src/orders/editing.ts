import type { Product } from '../catalogue';
import type { UnitPrice } from '../money';

import { lineTotalOf, orderTotalsOf } from './totals';
import type { LineTerms, Order, OrderLine } from './types';

// An order has one line a product. Every edit leaves the other lines as the same objects, so they need no new render.

export const newLine = (id: string, product: Product, unitPrice: UnitPrice, qty: number): OrderLine => {
  const terms = { qty, unitPrice, discountPct: 0 };
  return {
    id,
    productId: product.id,
    productCode: product.code,
    productName: product.name,
    supplierName: product.supplierName,
    ...terms,
    lineTotal: lineTotalOf(terms),
  };
};

export const withTerms = (line: OrderLine, terms: Partial<LineTerms>): OrderLine => {
  const { qty = line.qty, unitPrice = line.unitPrice, discountPct = line.discountPct } = terms;
  return { ...line, qty, unitPrice, discountPct, lineTotal: lineTotalOf({ qty, unitPrice, discountPct }) };
};

export const lineOf = ({ lines }: Pick<Order, 'lines'>, productId: string): OrderLine | undefined =>
  lines.find((line) => line.productId === productId);

export const withLines = <Edited extends Order>(order: Edited, lines: OrderLine[]): Edited => ({
  ...order,
  lines,
  ...orderTotalsOf(lines, order.taxRate),
});

/** Replaces the product's line where it stands, or adds it at the end. */
export const withLine = <Edited extends Order>(order: Edited, line: OrderLine): Edited =>
  withLines(
    order,
    lineOf(order, line.productId)
      ? order.lines.map((other) => (other.productId === line.productId ? line : other))
      : [...order.lines, line],
  );

export const withoutLine = <Edited extends Order>(order: Edited, productId: string): Edited =>
  withLines(
    order,
    order.lines.filter((line) => line.productId !== productId),
  );
