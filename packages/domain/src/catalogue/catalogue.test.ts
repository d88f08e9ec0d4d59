import { productBlock } from './availability';
import { createPriceLookup } from './prices';

test("a price comes from the customer's list, else from the default one", () => {
  const priceOf = createPriceLookup(
    [
      { productId: 'rice', priceListId: 'default', price: 10 },
      { productId: 'rice', priceListId: 'wholesale', price: 0 },
      { productId: 'oil', priceListId: 'default', price: 20 },
    ],
    'default',
  );
  expect([
    priceOf('rice', 'wholesale'),
    priceOf('rice', null),
    priceOf('oil', 'wholesale'),
    priceOf('tea', null),
  ]).toEqual([0, 10, 20, null]);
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
