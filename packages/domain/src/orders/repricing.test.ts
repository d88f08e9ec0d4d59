import type { Product } from '../catalogue';

import { newLine, withLines } from './editing';
import { type RepriceableOrder, repriced } from './repricing';

const lines = ['A', 'B'].map((id) =>
  newLine(id, { id } as Product, { qty: 2, unitPrice: 5, discountPct: 0, taxRate: 0.1 }, 2),
);
const draft = withLines(
  { taxRate: 0.1, decimals: 2, priceChanges: [], taxChanges: [] } as unknown as RepriceableOrder,
  lines,
);

const withPriceOfA = (order: RepriceableOrder, price: number | null, rateOfA = 0.1) =>
  repriced(
    order,
    (id) => ({ breaks: [], ...(id === 'A' ? { price, taxRate: rateOfA } : { price: 5, taxRate: 0.1 }) }),
    draft,
  );

test('a draft is the same object when nothing changed, or when a price has gone', () => {
  expect(withPriceOfA(draft, 5)).toBe(draft);
  expect(withPriceOfA(draft, null)).toBe(draft);
});

test('after two changes a line still names the price at which it was taken', () => {
  expect(withPriceOfA(withPriceOfA(draft, 6), 10)).toMatchObject({
    subtotal: 30,
    total: 33,
    priceChanges: [{ productId: 'A', previousPrice: 5 }],
  });
});

test('a price that goes back is no change', () => {
  expect(withPriceOfA(withPriceOfA(draft, 6), 5).priceChanges).toEqual([]);
});

test('a line takes a new rate of tax, and names the one at which it was taken', () => {
  expect(withPriceOfA(draft, 5, 0)).toMatchObject({ tax: 1, taxChanges: [{ productId: 'A', previousRate: 0.1 }] });
});
