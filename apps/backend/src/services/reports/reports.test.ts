import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readSheet } from 'read-excel-file/node';

import { createWorld } from '../../../test/createWorld';
import { bytesOf, openExportWorld } from '../../../test/openExportWorld';
import { changeCompany } from '../companies';

let world, desk;

const sfr = (...args) => world.sfr('report', ...args, '--company', 'acme');
const report = async (...args) => (await sfr(...args, '--json')).json;

const TOTALS = { qty: 6, net: 106.3, tax: 16.35, amount: 122.65 };

beforeAll(async () => {
  world = await createWorld({ company: { taxRate: 0.15 } });
  const master = {
    customers: [{ id: 'id-1', code: '00042', name: '=1+1' }, { code: 'C2' }],
    products: [
      { code: 'A', supplier: 'Mill' },
      { code: 'B', supplier: 'Mill' },
      { code: 'C', supplier: '' },
    ],
  };
  await world.seed(master);
  const [north, south] = [await world.seller('S1'), await world.seller('S2')];
  const lineOfA = (qty) => [{ productId: 'A', qty, unitPrice: 10 }];

  await north.order({
    customerId: 'id-1',
    date: '2027-01-05',
    lines: [
      { productId: 'A', unitPrice: 25.06 },
      { productId: 'B', unitPrice: 25.61 },
      { productId: 'C', unitPrice: 25.63 },
    ],
  });
  await world.sfr('export', 'orders', '--company', 'acme', '--out', world.folder);
  await south.order({ customerId: 'C2', date: '2027-01-04', lines: lineOfA(2) });
  const withdrawn = await south.order({ customerId: 'C2', lines: lineOfA(50) });
  await south.delete(`/orders/${withdrawn.id}`).expect(204);
  await south.order({ customerId: 'C2', lines: lineOfA(70) });
  await world.sfr('order', 'cancel', '4', '--company', 'acme', '--reason', 'Closed down');
  await changeCompany(world.backend, world.company, { taxRate: 0.19 });
  await south.order({ customerId: 'C2', date: '2027-01-05', taxRate: 0.19, lines: lineOfA(1) });
  await world.sfr('order', 'hold', '5', '--company', 'acme', '--reason', 'Credit');

  const other = await world.addCompany('other');
  await world.seed(master, other);
  await (await world.seller('S9', [other])).order({ customerId: 'C2', lines: lineOfA(90) });
  desk = await world.desk();
});

describe('sales', () => {
  test.each([
    [
      'product',
      [
        ['A', 'Product A', 63.72],
        ['C', 'Product C', 29.48],
        ['B', 'Product B', 29.45],
      ],
    ],
    [
      'supplier',
      [
        ['Mill', 'Mill', 93.17],
        ['', 'No supplier', 29.48],
      ],
    ],
    [
      'date',
      [
        ['2027-01-04', '2027-01-04', 23],
        ['2027-01-05', '2027-01-05', 99.65],
      ],
    ],
    [
      'seller',
      [
        ['S1', 'Seller S1', 87.75],
        ['S2', 'Seller S2', 34.9],
      ],
    ],
    [
      'customer',
      [
        ['00042', '=1+1', 87.75],
        ['C2', 'Customer C2', 34.9],
      ],
    ],
  ])("by %s counts the company's exported, waiting and held orders, and no others", async (by, expected) => {
    const { rows, totals } = await report('sales', '--by', by);
    expect(rows.map(({ key, label, amount }) => [key, label, amount])).toEqual(expected);
    expect(totals).toEqual(TOTALS);
  });

  test('a period includes both of its days', async () => {
    const amountIn = async (...period) => (await report('sales', ...period)).totals.amount;
    expect(await amountIn('--from', '2027-01-04', '--to', '2027-01-04')).toBe(23);
    expect(await amountIn('--from', '2027-01-05')).toBe(99.65);
    expect(await report('sales', '--to', '2027-01-03')).toEqual({
      rows: [],
      totals: { qty: 0, net: 0, tax: 0, amount: 0 },
    });
  });
});

test('tax never mixes two rates in a row', async () => {
  const figures = ({ rows }) => rows.map(({ key, taxRate, orders, net, tax }) => [key, taxRate, orders, net, tax]);
  expect(figures(await report('tax'))).toEqual([
    ['2027-01-04', 0.15, 1, 20, 3],
    ['2027-01-05', 0.15, 1, 76.3, 11.45],
    ['2027-01-05', 0.19, 1, 10, 1.9],
  ]);
  expect(figures(await report('tax', '--by', 'rate'))).toEqual([
    ['15%', 0.15, 2, 96.3, 14.45],
    ['19%', 0.19, 1, 10, 1.9],
  ]);
});

describe('sfr report', () => {
  test('prints a table with its totals', async () => {
    const lines = (await sfr('sales', '--by', 'seller')).stdout.trimEnd().split('\n');
    expect(lines[0]).toBe('Sales by seller (All days)');
    expect(lines.at(-1)).toMatch(/^Total +6 .*106.30.*16.35.*122.65/);
    expect(new Set(lines.slice(2).map((line) => line.length)).size).toBe(1);
  });

  test('writes CSV and workbooks by the name of the file', async () => {
    const [csv, workbook] = ['new/sales.csv', 'sales.XLSX'].map((name) => path.join(world.folder, name));
    expect((await report('sales', '--by', 'customer', '--out', csv)).totals).toEqual(TOTALS);
    await sfr('sales', '--by', 'customer', '--out', workbook);

    expect(readFileSync(csv, 'utf8').split('\r\n')[1]).toBe("00042,'=1+1,3,76.30,11.45,87.75");
    expect((await readSheet(workbook)).slice(-3)).toEqual([
      ['00042', '=1+1', 3, 76.3, 11.45, 87.75],
      ['C2', 'Customer C2', 3, 30, 4.9, 34.9],
      ['Total', null, 6, 106.3, 16.35, 122.65],
    ]);
  });

  test.each([
    [['profit'], 'There is no report "profit". Choose sales, tax'],
    [['sales', '--by', 'constructor'], 'grouped by product, supplier'],
    [['sales', '--from', '2027-01-06', '--to', '2027-01-05'], 'after its end'],
    [['sales', '--from', '2027-02-30'], 'YYYY-MM-DD'],
    [['sales', '--as-of', '2027-01-06'], 'no as-of day'],
    [['ageing', '--to', '2027-01-06'], 'takes no period'],
    [['sales', '--out', 'sales.pdf'], '.csv, .xlsx or .html'],
  ])('refuses %j', async (args, cause) => {
    expect(await sfr(...args, '--json')).toMatchObject({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining(cause),
    });
  });
});

describe('the office API', () => {
  test('gives the same figures as sfr, and every file, for each report and grouping', async () => {
    const { body: reports } = await desk.get('/reports').expect(200);
    expect(reports.map(({ name }) => name).sort()).toEqual([
      'ageing',
      'collection-sheet',
      'collections',
      'load',
      'lost-sales',
      'no-sales',
      'reconciliation',
      'sales',
      'tax',
      'visits',
    ]);

    for (const { name, groupings } of reports.filter(({ period }) => period !== 'batch')) {
      for (const by of groupings) {
        const { table, ...figures } = (await desk.get(`/reports/${name}?by=${by}`).expect(200)).body;
        expect(figures).toEqual(await report(name, '--by', by));
        expect(table.rows).toHaveLength(figures.rows.length);
      }
      for (const type of ['csv', 'xlsx', 'html']) await desk.get(`/reports/${name}/file?type=${type}`).expect(200);
    }
  });

  test('names a file after its report and days', async () => {
    const { headers } = await desk.get('/reports/sales/file?from=2027-01-01&to=2027-01-31').expect(200);
    expect(headers['content-disposition']).toContain('acme-sales-by-product-2027-01-01-2027-01-31.csv');
  });
});

test("a report narrows to one seller and says so, or refuses where it would show everybody's figures", async () => {
  // S2 has 2 × 10 at 15%, and 1 × 10 at 19%.
  expect((await report('sales', '--seller', 'S2')).totals).toEqual({ qty: 3, net: 30, tax: 4.9, amount: 34.9 });
  expect((await report('tax', '--seller', 'S2')).totals).toMatchObject({ orders: 2, tax: 4.9 });
  expect((await report('visits', '--seller', 'S1')).totals).toMatchObject({ ordered: 1 });
  const file = await desk.get('/reports/sales/file?seller=S2&to=2027-01-05').expect(200);
  expect(file.headers['content-disposition']).toContain('acme-sales-by-product-seller-s2-s2-2027-01-05.csv');

  await desk.get('/reports/sales?seller=S9').expect(404);
  await desk.get('/reports/reconciliation?seller=S1').expect(400);
});

test('a table, a workbook and a page follow the reader, and a CSV stays as programs know it', async () => {
  const world = await openExportWorld();
  await world.order();
  const desk = await world.desk();
  const query = 'by=date&from=2027-01-01&to=2027-01-31&locale=es-CO';

  const { table } = (await desk.get(`/reports/sales?${query}`).expect(200)).body;
  expect(table).toMatchObject({ title: 'Ventas por fecha', subtitle: expect.stringMatching(/^Del 1 .*ene.* al 31 /) });
  const fileAs = (type) => bytesOf(desk.get(`/reports/sales/file?${query}&type=${type}`));
  expect((await readSheet(await fileAs('xlsx')))[3]).toEqual(['Fecha', 'Cantidad', 'Neto', 'Impuesto', 'Valor']);
  expect(String(await fileAs('html'))).toMatch(/lang="es"[^]*11,90/);
  expect(String(await fileAs('csv'))).toContain('Date,Quantity,Net,Tax,Amount');
});
