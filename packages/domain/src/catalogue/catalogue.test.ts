import { inEnglish } from '@sfr/messages';
import fc from 'fast-check';

import { productBlock } from './availability';
import { inCases } from './cases';
import { createPriceLookup, nextBreak, priceAt } from './prices';
import { priceWithoutTax, priceWithTax } from './tax';

test("a price comes from the customer's list, else from the default one", () => {
  const priceOf = createPriceLookup(
    [
      { productId: 'rice', priceListId: 'default', price: 10 },
      { productId: 'rice', priceListId: 'wholesale', price: 0 },
      { productId: 'oil', priceListId: 'default', price: 20 },
    ],
    'default',
  );
  expect(
    [priceOf('rice', 'wholesale'), priceOf('rice', null), priceOf('oil', 'wholesale'), priceOf('tea', null)].map(
      ({ price }) => price,
    ),
  ).toEqual([0, 10, 20, null]);
});

describe('a price from a minimum quantity', () => {
  const rice = (priceListId: string, price: number, minQty = 1) => ({ productId: 'rice', priceListId, price, minQty });
  const priceOf = createPriceLookup([rice('default', 10), rice('remote', 12)], 'default', [
    rice('default', 8, 48),
    rice('default', 9.5, 24),
    rice('default', 9, 12),
    rice('club', 7, 6),
  ]);
  const pricesIn = (list: string | null) => [1, 11, 12, 24, 48].map((qty) => priceAt(priceOf('rice', list), qty));

  test('applies to every unit from that quantity on, and never rises', () => {
    expect(pricesIn(null)).toEqual([10, 10, 9, 9, 8]);
    expect([0, 12, 48].map((qty) => nextBreak(priceOf('rice', null), qty)?.minQty)).toEqual([12, 48, undefined]);
  });

  test("comes from the customer's list, or with the default list's price", () => {
    expect(pricesIn('remote')).toEqual([12, 12, 12, 12, 12]);
    expect(pricesIn('club')).toEqual([10, 7, 7, 7, 7]);
    expect(pricesIn('unpriced')).toEqual(pricesIn(null));
  });
});

test('a shelf price comes back from its net price, at any rate', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 9_999_999_900 }), fc.integer({ min: 0, max: 10_000 }), (cents, points) => {
      const taxRate = points / 10_000;
      expect(priceWithTax(priceWithoutTax(cents / 100, taxRate), taxRate, 2)).toBe(cents / 100);
    }),
  );
});

test('a quantity reads in cases and units from one case on', () => {
  expect([12, 24, 27].map((qty) => inEnglish(inCases(qty, 12)))).toEqual(['1 case', '2 cases', '2 cases + 3']);
  expect([inCases(11, 12), inCases(11, 1), inCases(11, null)]).toEqual([null, null, null]);
});

describe('what keeps a product off an order', () => {
  const offer = { product: { id: 'rice', active: true }, price: 10, stock: 0 };
  const policy = { allowedIds: new Set<string>(), blockOutOfStock: false };

  test.each([
    [null, offer, policy],
    ['out_of_stock', offer, { ...policy, blockOutOfStock: true }],
    ['restricted', offer, { ...policy, allowedIds: new Set(['oil']) }],
    ['no_price', { ...offer, price: null }, policy],
    ['discontinued', { ...offer, product: undefined }, policy],
  ])('%s', (block, offered, rules) => {
    expect(productBlock(offered, rules)).toBe(block);
  });
});
