import type { Product } from '../catalogue';
import type { Decimals } from '../money';

import { lineTotalOf, orderTotalsOf } from './totals';
import type { LineTerms, Order, OrderLine } from './types';

// An order has one line a product. Every edit leaves the other lines as the same objects, so they need no new render.

type SoldTerms = LineTerms & Pick<OrderLine, 'taxRate'>;

export const newLine = (id: string, product: Product, terms: SoldTerms, decimals: Decimals): OrderLine => ({
  id,
  productId: product.id,
  productCode: product.code,
  productName: product.name,
  supplierName: product.supplierName,
  caseQty: product.caseQty ?? null,
  ...terms,
  lineTotal: lineTotalOf(terms, decimals),
});

/** The same object when nothing about it changes. */
export const withTerms = (line: OrderLine, terms: Partial<SoldTerms>, decimals: Decimals): OrderLine => {
  const { qty = line.qty, unitPrice = line.unitPrice, discountPct = line.discountPct, taxRate = line.taxRate } = terms;
  const figures = {
    qty,
    unitPrice,
    discountPct,
    taxRate,
    lineTotal: lineTotalOf({ qty, unitPrice, discountPct }, decimals),
  };
  const isSame = Object.entries(figures).every(([name, figure]) => line[name as keyof typeof figures] === figure);
  return isSame ? line : { ...line, ...figures };
};

export const lineOf = ({ lines }: Pick<Order, 'lines'>, productId: string): OrderLine | undefined =>
  lines.find((line) => line.productId === productId);

export const withLines = <Edited extends Order>(order: Edited, lines: OrderLine[]): Edited => ({
  ...order,
  lines,
  ...orderTotalsOf(lines, order.taxRate, order.decimals),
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
