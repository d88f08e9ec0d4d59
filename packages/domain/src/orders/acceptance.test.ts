import { inEnglish } from '@sfr/messages';

import { type AcceptanceTerms, type ArrivingOrder, holdReasons, rejectionReason } from './acceptance';

const TERMS: AcceptanceTerms = {
  maxDiscountPct: 10,
  blockOutOfStock: true,
  allowedIds: new Set(),
  offerOf: (id) => ({ product: { id, active: true }, name: id, price: 20, stock: id === 'Rice' ? 1 : 0 }),
};

const LINE = { productId: 'Rice', qty: 30, unitPrice: 21.05, discountPct: 5, taxRate: 0.19, lineTotal: 599.93 };

const ORDER: ArrivingOrder = {
  date: '2027-01-06',
  taxRate: 0.19,
  decimals: 2,
  lines: [LINE],
  subtotal: 599.93,
  tax: 113.99,
  total: 713.92,
};

const ARRIVAL = {
  today: '2027-01-06',
  company: { taxRate: 0.19, decimals: 2 },
  customer: {},
  productOf: (name) => ({ name }),
  isSellersCustomer: true,
  mayPredateRestore: false,
};

test('an order at another price than the list, and above the stock, is neither rejected nor held', () => {
  expect(rejectionReason(ORDER, TERMS)).toBeNull();
  expect(holdReasons(ORDER, ARRIVAL)).toEqual([]);
});

test('a line that was rounded as a float would be is rejected', () => {
  const order = { ...ORDER, lines: [{ ...LINE, lineTotal: 599.92 }] };
  expect(inEnglish(rejectionReason(order, TERMS))).toBe('Rice: The line total should be 599.93');
});

test('a rejection names the first five products, and counts the rest', () => {
  const lines = [...'ABCDEFG'].map((productId) => ({ ...LINE, productId }));
  expect(inEnglish(rejectionReason({ ...ORDER, lines }, TERMS))).toMatch(
    /^A: Out of stock; .* E: Out of stock; and 2 more$/,
  );
});

test('a hold gives every reason for it', () => {
  const reasons = holdReasons(ORDER, { ...ARRIVAL, company: { taxRate: 0.16, decimals: 2 }, today: '2027-01-05' });
  expect(reasons).toEqual([
    { code: 'held_for_tax_rate', params: { taken: 0.19, current: 0.16 } },
    { code: 'held_for_future_date', params: { date: '2027-01-06' } },
  ]);
});
