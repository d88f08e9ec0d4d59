import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { describeWithData, outsideData } from '../../../../test/outsideData';
import { priceWithoutTax } from '../catalogue';
import { addAmounts, decimalsOf, toCents } from '../money';

import { lineTaxesOf, lineTotalOf, orderTotalsOf, taxesOf } from './totals';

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
  expect(lineTaxesOf({ lines, taxRate: 0.15, decimals: 2 })).toEqual([3.76, 3.84, 3.85]);
});

test('4 × 15.59 at 9% is taxed 5.61, where four taxed units would make 5.60', () => {
  const lineTotal = lineTotalOf({ qty: 4, unitPrice: 15.59, discountPct: 0 });
  expect(orderTotalsOf([{ lineTotal }], 0.09).tax).toBe(5.61);
});

test('shelf prices of 45 and 49 that include 21% come to 94.00', () => {
  const lines = [45, 49].map((price) => ({
    lineTotal: lineTotalOf({ qty: 1, unitPrice: priceWithoutTax(price, 0.21), discountPct: 0 }),
  }));
  expect(orderTotalsOf(lines, 0.21).total).toBe(94);
});

test.each([
  ['JPY', 0.1, 1_240],
  ['CLP', 0.19, 1_341],
  ['COP', 0.19, 1_341.13],
])('1,127 %s at %d comes to %d', (currency, taxRate, total) => {
  expect(orderTotalsOf([{ lineTotal: 1_127 }], taxRate, decimalsOf(currency)).total).toBe(total);
});

test('in whole units, line totals and the shares of tax are whole too', () => {
  const lines = [1, 1, 3].map((qty) => ({ lineTotal: lineTotalOf({ qty, unitPrice: 840.3361, discountPct: 0 }, 0) }));
  expect(lines.map((line) => line.lineTotal)).toEqual([840, 840, 2_521]);
  expect(lineTaxesOf({ lines, taxRate: 0.19, decimals: 0 })).toEqual([160, 159, 479]);
});

test("each rate is rounded once, as in EN 16931's examples", () => {
  const lines = [{ lineTotal: 100, taxRate: 0.06 }, { lineTotal: 46.37 }, { lineTotal: 83.23, taxRate: 0.06 }];
  const basket = { lines, taxRate: 0.21, decimals: 2 } as const;
  expect(taxesOf(basket)).toEqual([
    { taxRate: 0.06, net: 183.23, tax: 10.99 },
    { taxRate: 0.21, net: 46.37, tax: 9.74 },
  ]);
  expect(lineTaxesOf(basket)).toEqual([6, 9.74, 4.99]);
  expect(orderTotalsOf(lines, 0.21).total).toBe(250.33);
  expect(orderTotalsOf([{ lineTotal: 1_460.5 }], 0.25).tax).toBe(365.13);
});

test("with one rate, tax is the subtotal's, rounded once and shared by largest remainder, as in the first release", () => {
  const anyCents = fc.array(fc.bigInt(1n, 99_999_999n), { minLength: 1, maxLength: 20 });
  fc.assert(
    fc.property(anyCents, fc.bigInt(0n, 1_000_000n), (nets, millionths) => {
      const subtotal = nets.reduce((sum, net) => sum + net);
      const tax = (subtotal * millionths + 500_000n) / 1_000_000n;
      const shares = nets.map((net, index) => ({ index, cents: (tax * net) / subtotal, left: (tax * net) % subtotal }));
      const spare = Number(shares.reduce((left, share) => left - share.cents, tax));
      const byRemainder = [...shares].sort((a, b) => Number(b.left - a.left) || a.index - b.index);
      for (const share of byRemainder.slice(0, spare)) share.cents += 1n;

      const taxRate = Number(millionths) / 1e6;
      const lines = nets.map((net) => ({ lineTotal: Number(net) / 100, taxRate }));
      expect(toCents(orderTotalsOf(lines, taxRate).total)).toBe(Number(subtotal + tax));
      expect(lineTaxesOf({ lines, taxRate, decimals: 2 }).map(toCents)).toEqual(
        shares.map(({ cents }) => Number(cents)),
      );
    }),
  );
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
