import { suggestLines } from './history';

const order = (orderId: string | null, date: string, quantities: Record<string, number>) =>
  Object.entries(quantities).map(([productId, qty]) => ({
    ...{ id: `${orderId}${productId}`, orderId, number: orderId, customerId: 'C1', date, productId, qty },
    ...{ productName: null, lineTotal: null, orderTotal: null },
  }));

const history = [
  ...order('old', '2026-11-01', { rice: 100, salt: 100 }),
  ...order('a', '2026-12-01', { rice: 4, oil: 1 }),
  ...order('b', '2026-12-08', { rice: 5, oil: 2 }),
  ...order('c', '2026-12-15', { rice: 7, tea: 6 }),
];

test('suggests the rounded average of the last three orders that have the product', () => {
  expect(suggestLines(history, () => true)).toEqual([
    { productId: 'rice', qty: 5 },
    { productId: 'tea', qty: 6 },
    { productId: 'oil', qty: 2 },
  ]);
});

test('drops what cannot be sold', () => {
  expect(suggestLines(history, (productId) => productId === 'tea')).toEqual([{ productId: 'tea', qty: 6 }]);
});

test('takes rows that name no order as one order a day', () => {
  const rows = [...order(null, '2026-12-01', { rice: 2 }), ...order(null, '2026-12-08', { rice: 4 })];
  expect(suggestLines(rows, () => true)).toEqual([{ productId: 'rice', qty: 3 }]);
});
