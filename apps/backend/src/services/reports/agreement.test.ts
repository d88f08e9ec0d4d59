import { readFileSync } from 'node:fs';

import { groupBy, LOCAL_SALES_GROUPINGS, SALES_GROUPINGS, salesOfOrders } from '@sfr/domain';
import fc from 'fast-check';
import Papa from 'papaparse';

import { createWorld } from '../../../test/createWorld';

const DAYS = ['2027-01-04', '2027-01-05', '2027-01-06'];
const PRODUCTS = ['A', 'B', 'C'].map((code) => ({
  code,
  name: `Product ${code}`,
  supplier: code === 'A' ? 'Mill' : '',
}));

const anyLine = fc.record({
  productId: fc.constantFrom('A', 'B', 'C'),
  qty: fc.integer({ min: 1, max: 9_999 }),
  unitPrice: fc.integer({ min: 0, max: 9_999_999 }).map((units) => units / 10_000),
  discountPct: fc.integer({ min: 0, max: 1_000 }).map((units) => units / 100),
});

const anyOrder = fc.record({
  customerId: fc.constantFrom('C1', 'C2'),
  date: fc.constantFrom(...DAYS),
  lines: fc.array(anyLine, { minLength: 1, maxLength: 6 }),
});

const centsIn = (rows, name) => rows.reduce((sum, row) => sum + Math.round(row[name] * 100), 0);

const onThePhone = (order) => ({
  ...order,
  status: 'sent',
  decimals: 2,
  cancelReason: null,
  lines: order.lines.map((line) => {
    const { code, name, supplier } = PRODUCTS.find((product) => product.code === line.productId);
    return { ...line, productCode: code, productName: name, supplierName: supplier };
  }),
});

test("for any orders, lines add up to orders, orders to the batch, and every report and the phone's to the same", async () => {
  const world = await createWorld();
  let companies = 0;

  const agree = async (given, taxRate) => {
    companies += 1;
    const company = await world.addCompany(`c${companies}`, { taxRate });
    const sfr = async (...args) => (await world.sfr(...args, '--company', company.id, '--json')).json;
    await world.seed({ customers: [{ code: 'C1' }, { code: 'C2' }], products: PRODUCTS }, company);
    const seller = await world.seller('S1', [company]);
    const orders = [];
    for (const order of given) orders.push(await seller.order(order));
    const total = centsIn(orders, 'total');

    const batch = await sfr('export', 'orders', '--out', world.folder);
    const lines = Papa.parse(readFileSync(batch.files[0], 'utf8'), { header: true, skipEmptyLines: true }).data;
    const sumsOf = (rows, ...names) => names.map((name) => centsIn(rows, name));
    expect(
      [...groupBy(lines, (line) => line.order_id).values()].map((rows) => sumsOf(rows, 'net', 'tax', 'gross')),
    ).toEqual(orders.map((order) => sumsOf([order], 'subtotal', 'tax', 'total')));
    expect(centsIn([batch], 'total')).toBe(total);

    for (const report of [['tax'], ...SALES_GROUPINGS.map((by) => ['sales', '--by', by])]) {
      const { rows, totals } = await sfr('report', ...report);
      expect([centsIn(rows, 'amount'), centsIn([totals], 'amount')]).toEqual([total, total]);
    }
    for (const by of LOCAL_SALES_GROUPINGS) {
      const local = salesOfOrders(orders.map(onThePhone), { from: DAYS[0], to: DAYS[2] }, by);
      expect(await sfr('report', 'sales', '--by', by)).toEqual(local);
    }
  };

  const anyRate = fc.constantFrom(0, 0.075, 0.15, 0.19);
  await fc.assert(fc.asyncProperty(fc.array(anyOrder, { minLength: 1, maxLength: 6 }), anyRate, agree), {
    numRuns: 10,
  });
});
