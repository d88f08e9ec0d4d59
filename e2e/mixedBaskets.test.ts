import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { groupBy, salesOfOrders } from '@sfr/domain';
import { confirmOrder, selectOrders, setLine, setOrderDetails, startOrder, syncAll, uploadWork } from '@sfr/offline';
import fc from 'fast-check';
import { readSheet } from 'read-excel-file/node';

import { createWorld } from '../apps/backend/test/createWorld';
import { importerOf } from '../apps/backend/test/importing';
import { PASSWORD } from '../apps/backend/test/openWorld';
import { createTestPhone } from '../packages/offline/test/createTestPhone';
import { describeIf, describeWithData, outsideData } from '../test/outsideData';

import { cents, recordsIn } from './accounting/northwind';
import { hasTryton, importIntoTryton } from './accounting/tryton';

const COMPANY_PCT = 19;
const TRYTON_TIMEOUT_MS = 400_000;
const DETAILS = { note: 'Back door, [ring] twice', poNumber: 'OC-77', deliveryDate: '2027-01-08' };

const isInstalled = (program) => spawnSync(program, ['--version']).status === 0;
const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

const anyProduct = fc.record({ priceUnits: fc.integer({ min: 1, max: 9_999_999 }), pct: fc.constantFrom(0, 5, null) });

const anyOrder = fc.record({
  customer: fc.constantFrom('SHOP', 'SHOP', 'SHOP', 'EXEMPT'),
  lines: fc.uniqueArray(
    fc.record({ product: fc.nat(5), qty: fc.integer({ min: 1, max: 999 }), discountPct: fc.constantFrom(0, 0, 3, 10) }),
    { minLength: 1, selector: (line) => line.product },
  ),
});

const anyDay = (orders: number) =>
  fc.record({
    products: fc.array(anyProduct, { minLength: 6, maxLength: 6 }),
    orders: fc.array(anyOrder, { minLength: orders, maxLength: orders }),
    decimals: fc.constantFrom(2, 2, 0),
  });

/** Each order's `[percent, net, tax]` in cents, worked out in whole numbers and with none of the product's code. */
const expectedOf = ({ products, orders, decimals }) => {
  const step = decimals === 0 ? 100n : 1n;
  const rounded = (value: bigint, perCent: bigint) =>
    Number(((2n * value + perCent * step) / (2n * perCent * step)) * step);
  return orders.map(({ customer, lines }) =>
    [...groupBy(lines, ({ product }) => (customer === 'EXEMPT' ? 0 : (products[product].pct ?? COMPANY_PCT)))]
      .map(([pct, ofRate]) => {
        const net = sum(ofRate, ({ product, qty, discountPct }) =>
          rounded(BigInt(products[product].priceUnits) * BigInt(qty * (100 - discountPct)), 10_000n),
        );
        return [pct, net, rounded(BigInt(net) * BigInt(pct), 100n)];
      })
      .sort(([a], [b]) => a - b),
  );
};

/** `[percent, net, tax]` rows added up by rate. */
const byRate = (rows) =>
  [...groupBy(rows, ([pct]) => pct)]
    .map(([pct, ofRate]) => [pct, sum(ofRate, ([, net]) => net), sum(ofRate, ([, , tax]) => tax)])
    .sort(([a], [b]) => a - b);

/** Takes the orders on a phone, and uploads them. */
const workDay = async ({ products, orders, decimals }) => {
  const world = await createWorld({ company: { decimals, taxRate: COMPANY_PCT / 100 } });
  const { accessCode } = await world.seller('S1');
  const taxId = '900123';
  await world.seed({
    customers: [
      { code: 'SHOP', taxId },
      { code: 'EXEMPT', taxId, taxExempt: 1 },
    ],
  });
  await importerOf(world).load('products', [
    'code,name,stock,price,tax_pct',
    ...products.map(
      ({ priceUnits, pct }, index) => `P${index},Item ${index},99999,${(priceUnits / 10_000).toFixed(4)},${pct ?? ''}`,
    ),
  ]);

  const phone = await createTestPhone({ serverAddress: world.url, now: world.backend.now });
  await phone.signInTo('acme', { accessCode, password: PASSWORD });
  await phone.run(syncAll());
  for (const { customer, lines } of orders) {
    const orderId = await phone.run(startOrder(customer));
    for (const { product, ...terms } of lines)
      await phone.run(setLine({ orderId, productId: `P${product}`, ...terms }));
    await phone.run(setOrderDetails({ orderId, ...DETAILS }));
    await phone.run(confirmOrder(orderId));
  }
  await phone.run(uploadWork());

  const sfr = async (...args) => (await world.sfr(...args, '--company', 'acme', '--json')).json;
  /** Exports what the format takes, then frees it for the next one. */
  const exportAs = async (format) => {
    const batch = await sfr('export', 'orders', '--format', format, '--out', path.join(world.folder, format));
    if (batch.batch) await sfr('export', 'void', String(batch.batch), '--reason', 'Trying another format');
    return batch;
  };
  return { world, onPhone: [...selectOrders(phone.state)].reverse(), sfr, exportAs };
};

const CODES = {
  xero: { 'Tax Exempt': 0, 'Tax on Sales 5%': 5, 'Tax on Sales': 19 },
  sage50: { T0: 0, T5: 5, T1: 19 },
};

/** How each file that states amounts gives `[percent, net, tax]` rows. */
const READERS = {
  sage50: ([file]) =>
    recordsIn(file).map((row) => [CODES.sage50[row['Tax Code']], cents(row['Net Amount']), cents(row['Tax Amount'])]),
  'quickbooks-online': ([file]) =>
    recordsIn(file).map((row) => [parseInt(row.ItemTaxCode), cents(row['*ItemAmount']), cents(row.ItemTaxAmount)]),
  json: ([file]) =>
    JSON.parse(readFileSync(file, 'utf8')).orders.flatMap(({ lines }) =>
      lines.map(({ taxRate, net, tax }) => [Math.round(taxRate * 100), cents(net), cents(tax)]),
    ),
  ubl: (files) =>
    files.flatMap((file) =>
      [
        ...readFileSync(file, 'utf8').matchAll(
          /TaxableAmount[^>]*>([\d.]+).*?TaxAmount[^>]*>([\d.]+).*?Percent>(\d+)/gs,
        ),
      ].map(([, net, tax, pct]) => [Number(pct), cents(net), cents(tax)]),
    ),
  journal: ([file]) =>
    [...readFileSync(file, 'utf8').matchAll(/(income|liabilities)\S+ +(\S+) USD\s+; rate: (\d+)%/g)].map(
      ([, root, amount, pct]) =>
        root === 'income' ? [Number(pct), 0 - cents(amount), 0] : [Number(pct), 0, 0 - cents(amount)],
    ),
};

/** How each file that leaves the arithmetic to its reader gives each line's percent. */
const LINE_RATES = {
  xero: ([file]) => recordsIn(file).map((row) => CODES.xero[row['*TaxType']]),
  odoo: ([file]) => recordsIn(file).map((row) => parseInt(row['order_line/tax_ids'] || '0')),
  tryton: ([file]) => recordsIn(file).map((row) => parseInt(row['lines/taxes'].slice(4) || '0')),
  siigo: async ([file]) => (await readSheet(file, 'Hoja1')).slice(1).map((row) => ({ 1: 19, 2: 5 })[row[22]] ?? 0),
};

test('on any baskets, the phone, the backend, the tax report and every file agree', async () => {
  const agree = async (day) => {
    const expected = expectedOf(day);
    const rates = byRate(expected.flat());
    const totals = [sum(rates, ([, net]) => net), sum(rates, ([, , tax]) => tax)];
    const { onPhone, sfr, exportAs } = await workDay(day);

    expect(onPhone.map(({ status, subtotal, tax }) => [status, cents(subtotal), cents(tax)])).toEqual(
      expected.map((order) => ['sent', sum(order, ([, net]) => net), sum(order, ([, , tax]) => tax)]),
    );
    const report = await sfr('report', 'tax', '--by', 'rate');
    expect(report.rows.map(({ key, net, tax }) => [parseInt(key), cents(net), cents(tax)])).toEqual(rates);
    expect(report.totals.orders).toBe(day.orders.length);
    expect(await sfr('report', 'sales', '--by', 'product')).toEqual(
      salesOfOrders(onPhone, { from: '2027-01-01', to: '2027-12-31' }, 'product'),
    );

    for (const [format, read] of Object.entries(READERS)) {
      expect([format, byRate(read((await exportAs(format)).files))]).toEqual([format, rates]);
    }
    const lineRates = onPhone.flatMap(({ lines }) => lines.map(({ taxRate }) => Math.round(taxRate * 100)));
    for (const [format, read] of Object.entries(LINE_RATES)) {
      expect([format, await read((await exportAs(format)).files)]).toEqual([format, lineRates]);
    }
    const plain = recordsIn((await exportAs('csv')).files[0]);
    expect(['net', 'tax'].map((column) => sum(plain, (row) => cents(row[column])))).toEqual(totals);

    const hasTwoTaxes = (order) => order.filter(([pct]) => pct > 0).length > 1;
    const iif = await exportAs('quickbooks-iif');
    expect(iif.blocked.map(({ document }) => document)).toEqual(
      expected.flatMap((order, index) => (hasTwoTaxes(order) ? [index + 1] : [])),
    );
  };
  await fc.assert(fc.asyncProperty(anyDay(4), agree), { numRuns: 6, endOnFailure: true });
}, 120_000);

describe('40 orders at 0%, 5% and 19%', () => {
  const [sampled] = fc.sample(anyDay(40), { seed: 17, numRuns: 1 });
  const day = {
    ...sampled,
    decimals: 2,
    products: sampled.products.map((product, index) => ({ ...product, pct: [0, 5, null][index % 3] })),
  };
  const expected = expectedOf(day);
  let worked;

  beforeAll(async () => {
    worked = await workDay(day);
  });

  describeIf(isInstalled('hledger'), 'hledger')('in hledger', () => {
    test('pass the strict check, and give the base and the tax of each rate', async () => {
      const [file] = (await worked.exportAs('journal')).files;
      const hledger = (...args) =>
        execFileSync('hledger', ['-f', file, ...args], {
          encoding: 'utf8',
          env: { ...process.env, LC_ALL: 'C.UTF-8' },
        });
      const credited = (account, pct) =>
        0 - cents(/(\S+)( USD)?\s*$/.exec(hledger('balance', account, `tag:rate=^${pct}%`))[1]);

      expect(hledger('check', '-s')).toBe('');
      expect([0, 5, 19].map((pct) => [pct, credited('income', pct), credited('liabilities', pct)])).toEqual(
        byRate(expected.flat()),
      );
    });
  });

  describeIf(isInstalled('xmllint'), 'xmllint')('in xmllint', () => {
    describeWithData('ubl-2.1')('against the OASIS schemas', () => {
      test('are valid, with their details', async () => {
        const { files } = await worked.exportAs('ubl');
        const schema = outsideData('ubl-2.1', 'maindoc', 'UBL-Order-2.1.xsd');
        const { status, stderr } = spawnSync('xmllint', ['--nonet', '--noout', '--schema', schema, ...files], {
          encoding: 'utf8',
        });
        expect([status, stderr.match(/ validates$/gm).length]).toEqual([0, 40]);
      });
    });
  });

  describeIf(hasTryton, "Debian's tryton-server, tryton-modules-sale and tryton-proteus")('in Tryton', () => {
    test(
      'come to our totals, but for the cents that the check predicted',
      async () => {
        const { roundingDifference } = await worked.sfr('export', 'orders', '--format', 'tryton', '--dry-run');
        const { files, total } = await worked.exportAs('tryton');
        const records = {
          taxes: { 'Tax 5%': '0.05', 'Tax 19%': '0.19' },
          parties: ['Customer SHOP', 'Customer EXEMPT'],
          products: day.products.map((_, index) => ({ code: `P${index}`, name: `Item ${index}` })),
        };

        const { sales } = await importIntoTryton(path.join(worked.world.folder, 'trytond'), records, files[0]);

        const taxGaps = sales.map((sale, index) =>
          Math.abs(cents(sale.tax_amount) - sum(expected[index], ([, , tax]) => tax)),
        );
        expect(Math.max(...taxGaps)).toBeLessThan(5);
        expect(sum(sales, (sale) => cents(sale.total_amount)) - cents(total)).toBe(cents(roundingDifference));
        expect(sales[0]).toMatchObject({ description: 'OC-77', shipping_date: '2027-01-08', comment: DETAILS.note });
      },
      TRYTON_TIMEOUT_MS,
    );
  });
});
