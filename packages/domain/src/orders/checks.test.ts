import { discountProblem, orderSizeProblem, priceProblem, qtyProblem } from './checks';

test('a quantity is a whole number from 1 to 9,999', () => {
  expect([0, 1, 1.5, 9_999, 10_000, -1, NaN].filter((qty) => qtyProblem(qty) === null)).toEqual([1, 9_999]);
});

test("a discount runs from 0 to the company's limit, with two decimals", () => {
  const allowed = [-1, 0, 2.55, 2.555, 10, 10.01, NaN].filter((discount) => discountProblem(discount, 10) === null);
  expect(allowed).toEqual([0, 2.55, 10]);
  expect(discountProblem(1, 0)).toEqual({ code: 'discounts_not_allowed' });
});

test('a price is not negative and has four decimals at most', () => {
  expect([-0.01, 0, 0.1234, 0.12345, 1e8].filter((price) => priceProblem(price) === null)).toEqual([0, 0.1234]);
});

test('an order has from 1 to 500 lines', () => {
  const fits = (count: number) => orderSizeProblem({ lines: Array.from({ length: count }), total: 1 }) === null;
  expect([0, 1, 500, 501].filter(fits)).toEqual([1, 500]);
});
