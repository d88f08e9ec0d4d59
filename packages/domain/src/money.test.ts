import fc from 'fast-check';

import { addAmounts, fromCents, hasAtMostDecimals, scaleRounded, shareAmount, subtractAmounts } from './money';

const amounts = fc.integer({ min: 0, max: 99_999_999_999 }).map(fromCents);

test('adds and subtracts without binary error', () => {
  expect(addAmounts(0.1, 0.2)).toBe(0.3);
  expect(subtractAmounts(1_000, 648.96)).toBe(351.04);
  expect(subtractAmounts(0.3, 0.1, 0.2)).toBe(0);
});

test('rounds halves away from zero', () => {
  expect([5, 15, 25, -5, -25, -4].map((value) => scaleRounded(value, 1, 10))).toEqual([1, 2, 3, -1, -3, 0]);
});

test('stays exact when the product is past what a double holds', () => {
  // 999,999,999,999 × 99,990,000 = 99,989,999,999,900,010,000
  expect(scaleRounded(999_999_999_999, 99_990_000, 1_000_000)).toBe(99_989_999_999_900);
});

test('tells how many decimals a number has', () => {
  expect([1.1, 1.15, 1.005, NaN, Infinity].map((value) => hasAtMostDecimals(value, 2))).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
});

test('shares add up to the amount, and none is a cent or more from its exact part', () => {
  const weightLists = fc.array(amounts, { minLength: 1, maxLength: 20 }).filter((weights) => weights.some(Boolean));
  fc.assert(
    fc.property(amounts, weightLists, (amount, weights) => {
      const shares = shareAmount(amount, weights);
      expect(addAmounts(...shares)).toBe(amount);
      shares.forEach((share, index) => {
        expect(Math.abs(share - (amount * weights[index]!) / addAmounts(...weights))).toBeLessThan(0.01001);
      });
    }),
  );
});
