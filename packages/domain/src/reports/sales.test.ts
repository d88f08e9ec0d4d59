import { inEnglish } from '@sfr/messages';

import { lineTotalOf, orderTotalsOf } from '../orders';

import { LOCAL_SALES_GROUPINGS, salesOfOrders, salesTable } from './sales';

const orderOf = (date, status, lines, cancelReason = null) => {
  const priced = lines.map(([productCode, supplierName, qty, unitPrice]) => ({
    ...{ productCode, productName: `Product ${productCode}`, supplierName, qty },
    lineTotal: lineTotalOf({ qty, unitPrice, discountPct: 0 }),
  }));
  return { date, status, cancelReason, taxRate: 0.15, decimals: 2, lines: priced, ...orderTotalsOf(priced, 0.15) };
};

const orders = [
  orderOf('2027-01-05', 'ready', [
    ['A', 'Mill', 1, 25.06],
    ['B', 'Mill', 1, 25.61],
    ['constructor', '', 1, 25.63],
  ]),
  orderOf('2027-01-04', 'sent', [['A', 'Mill', 2, 10]]),
  orderOf('2027-01-03', 'sent', [['A', 'Mill', 1, 1_000]]),
  orderOf('2027-01-04', 'draft', [['A', 'Mill', 1, 1_000]]),
  orderOf('2027-01-04', 'rejected', [['A', 'Mill', 1, 1_000]]),
  orderOf('2027-01-04', 'sent', [['A', 'Mill', 1, 1_000]], 'Out of area'),
];
const range = { from: '2027-01-04', to: '2027-01-05' };

test.each(LOCAL_SALES_GROUPINGS)("by %s, the amounts sum to the period's confirmed orders", (by) => {
  expect(salesOfOrders(orders, range, by).totals).toEqual({ qty: 5, net: 96.3, tax: 14.45, amount: 110.75 });
});

test('days come in order, and other groups with the largest first', () => {
  const keysBy = (by) => salesOfOrders(orders, range, by).rows.map((row) => row.key);
  expect(keysBy('date')).toEqual(['2027-01-04', '2027-01-05']);
  expect(keysBy('product')).toEqual(['A', 'constructor', 'B']);
});

test('the table names a missing supplier and ends in the totals', () => {
  expect(salesTable(salesOfOrders(orders, range, 'supplier'), range, 'supplier', inEnglish)).toMatchObject({
    subtitle: '2027-01-04 to 2027-01-05',
    rows: [
      ['Mill', 4, 70.67, 10.6, 81.27],
      ['No supplier', 1, 25.63, 3.85, 29.48],
    ],
    totals: ['Total', 5, 96.3, 14.45, 110.75],
  });
});
