import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { describeWithData, outsideData } from '../../../../test/outsideData';
import { addAmounts, toCents } from '../money';

import { lineTaxesOf, lineTotalOf, orderTotalsOf } from './totals';

test.each([
  [30, 21.05, 5, 599.93],
  [30, 9.65, 5, 275.03],
  [21, 49.3, 25, 776.48],
  [3, 0.3333, 0, 1],
  [7, 10, 100, 0],
])('%d × %d less %d%% is %d', (qty, unitPrice, discountPct, lineTotal) => {
  expect(lineTotalOf({ qty, unitPrice, discountPct })).toBe(lineTotal);
});

test('a line total equals the same sum in whole numbers, at any size', () => {
  const [qtys, prices, discounts] = [fc.bigInt(1n, 9_999n), fc.bigInt(0n, 999_999_990_000n), fc.bigInt(0n, 10_000n)];
  fc.assert(
    fc.property(qtys, prices, discounts, (qty, price, discount) => {
      const cents = (qty * price * (10_000n - discount) + 500_000n) / 1_000_000n;
      const line = { qty: Number(qty), unitPrice: Number(price) / 10_000, discountPct: Number(discount) / 100 };
      expect(toCents(lineTotalOf(line))).toBe(Number(cents));
    }),
    { numRuns: 2_000 },
  );
});

test("tax is rounded once, and the lines' shares add up to it", () => {
  const lines = [25.06, 25.61, 25.63].map((lineTotal) => ({ lineTotal }));
  const totals = orderTotalsOf(lines, 0.15);
  expect(totals).toEqual({ subtotal: 76.3, tax: 11.45, total: 87.75 });
  expect(lineTaxesOf({ lines, ...totals })).toEqual([3.76, 3.84, 3.85]);
});

describeWithData('northwind')('Northwind', () => {
  test('its 2,155 lines, each rounded, sum to 1,265,793.29', () => {
    const rows = readFileSync(outsideData('northwind/order_details.csv'), 'utf8').trim().split('\n').slice(1);
    const totals = rows.map((row) => {
      const [, , unitPrice, qty, discount] = row.split(',');
      return lineTotalOf({
        qty: Number(qty),
        unitPrice: Number(unitPrice),
        discountPct: Number(`${discount!.trim()}e2`),
      });
    });
    expect([totals.length, addAmounts(...totals)]).toEqual([2_155, 1_265_793.29]);
  });
});
