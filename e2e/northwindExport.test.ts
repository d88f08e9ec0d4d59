import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { exportProfileSchema } from '@sfr/contract';
import { findFormat } from '@sfr/exchange';
import { readSheet } from 'read-excel-file/node';

import { sampleOrders } from '../apps/backend/src/services/exportCheck/sampleOrders';
import { acceptPayments } from '../apps/backend/src/services/uploads';
import { createWorld } from '../apps/backend/test/createWorld';
import { describeIf, describeWithData, outsideData } from '../test/outsideData';

import { cents, readNorthwind, recordsIn, TAX_PERCENT, uploadNorthwind } from './accounting/northwind';
import { hasTryton, importIntoTryton } from './accounting/tryton';

const NET = 126_579_329;
const TRYTON_TIMEOUT_MS = 400_000;

const isInstalled = (program) => spawnSync(program, ['--version']).status === 0;
const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);
const sumColumn = (records, column) => sum(records, (record) => cents(record[column]));
const discounted = (qty, price, discount) => Math.floor((qty * cents(price) * (100 - discount) + 50) / 100);

describeWithData('northwind')("Northwind's 830 orders, up through the seller API and out again", () => {
  let world, northwind, tax;

  const sfr = async (...args) => {
    const { exitCode, stderr, json } = await world.sfr(...args, '--company', 'acme', '--json');
    if (exitCode !== 0) throw new Error(`sfr ${args.join(' ')} exited ${exitCode}: ${stderr}`);
    return json;
  };

  /** Exports every order, then frees them for the next format. */
  const exportAs = async (format) => {
    const batch = await sfr('export', 'orders', '--format', format, '--out', path.join(world.folder, format));
    await sfr('export', 'void', String(batch.batch), '--reason', 'Trying another format');
    expect(batch).toMatchObject({ orders: 830, lines: 2_155, subtotal: NET / 100, tax: tax / 100, blocked: [] });
    return batch.files;
  };

  beforeAll(async () => {
    northwind = readNorthwind();
    tax = sum(northwind.orders, (order) => order.tax);
    world = await createWorld({ company: { maxDiscountPct: 25, taxRate: TAX_PERCENT / 100 } });
    expect(await uploadNorthwind(world, northwind)).toEqual(Array(830).fill('accepted'));
  });

  test.each([
    ['csv', 'net', 'tax'],
    ['sage50', 'Net Amount', 'Tax Amount'],
  ])('%s', async (format, netColumn, taxColumn) => {
    const records = (await exportAs(format)).flatMap((file) => recordsIn(file, 'latin1'));
    expect([sumColumn(records, netColumn), sumColumn(records, taxColumn)]).toEqual([NET, tax]);
  });

  test('xlsx', async () => {
    const [file] = await exportAs('xlsx');
    const [headings, ...rows] = await readSheet(file);
    expect(['net', 'tax'].map((heading) => sumColumn(rows, headings.indexOf(heading)))).toEqual([NET, tax]);
  });

  test('json', async () => {
    const [file] = await exportAs('json');
    const { orders } = JSON.parse(readFileSync(file, 'utf8'));
    expect(orders.map((order) => [order.number, order.date, cents(order.subtotal), cents(order.tax)])).toEqual(
      northwind.orders.map((order) => [order.number, order.date, order.net, order.tax]),
    );
  });

  test('xero, with each invoice in one file of at most 500 rows', async () => {
    const files = (await exportAs('xero')).map((file) => recordsIn(file));
    const records = files.flat();
    expect(Math.max(...files.map((rows) => rows.length))).toBeLessThan(500);
    expect(sum(files, (rows) => new Set(rows.map((row) => row['*InvoiceNumber'])).size)).toBe(830);
    expect(sum(records, (row) => discounted(row['*Quantity'], row['*UnitAmount'], row.Discount))).toBe(NET);
    expect(sumColumn(records, 'TaxAmount')).toBe(tax);
  });

  test('quickbooks-online, at 100 invoices a file', async () => {
    const files = (await exportAs('quickbooks-online')).map((file) => recordsIn(file));
    const records = files.flat();
    expect(files.map((rows) => new Set(rows.map((row) => row['*InvoiceNo'])).size)).toEqual([
      ...Array(8).fill(100),
      30,
    ]);
    expect(records.filter((row) => cents(row.ItemQuantity * row.ItemRate) !== cents(row['*ItemAmount']))).toEqual([]);
    expect([sumColumn(records, '*ItemAmount'), sumColumn(records, 'ItemTaxAmount')]).toEqual([NET, tax]);
  });

  test('quickbooks-iif, in ASCII, with every invoice summing to zero', async () => {
    const [file] = await exportAs('quickbooks-iif');
    const text = readFileSync(file, 'latin1');
    const invoices = text
      .split('ENDTRNS\r\n')
      .slice(1, -1)
      .map((invoice) =>
        invoice
          .split('\r\n')
          .filter(Boolean)
          .map((row) => row.split('\t')),
      );
    expect(text).not.toMatch(/[^\t\r\n -~]/);
    expect(invoices.map((rows) => sumColumn(rows, 6))).toEqual(Array(830).fill(0));
    expect(sum(invoices, ([receivable]) => cents(receivable[6]))).toBe(NET + tax);
  });

  test('odoo, with an external id of its own for every order and line', async () => {
    const records = recordsIn((await exportAs('odoo'))[0]);
    const cell = (row, name) => row[`order_line/${name}`];
    expect(new Set(records.flatMap((row) => [row.id, cell(row, 'id')]).filter(Boolean)).size).toBe(830 + 2_155);
    expect(
      sum(records, (row) => discounted(cell(row, 'product_uom_qty'), cell(row, 'price_unit'), cell(row, 'discount'))),
    ).toBe(NET);
  });

  test('erpnext, differing by exactly what the check predicts when each price is rounded to cents', async () => {
    const { roundingDifference } = await sfr('export', 'orders', '--format', 'erpnext', '--dry-run');
    const halfToEven = (units, divisor) => {
      const [whole, left] = [Math.floor(units / divisor), units % divisor];
      return whole + Number(left * 2 > divisor || (left * 2 === divisor && whole % 2 === 1));
    };
    const nets = [];
    for (const row of recordsIn((await exportAs('erpnext'))[0])) {
      if (row.customer) nets.push(0);
      nets[nets.length - 1] += row['items.qty'] * halfToEven(Math.round(row['items.rate'] * 10_000), 100);
    }
    expect(nets).toHaveLength(830);
    expect(sum(nets, (net) => net + halfToEven(net * TAX_PERCENT, 100)) - NET - tax).toBe(cents(roundingDifference));
  });

  test('every report gives the same totals', async () => {
    const groupings = ['product', 'supplier', 'date', 'seller', 'customer'];
    for (const report of [...groupings.map((by) => ['sales', '--by', by]), ['tax']]) {
      const { rows, totals } = await sfr('report', ...report);
      expect([cents(totals.net), cents(totals.tax), sumColumn(rows, 'amount')]).toEqual([NET, tax, NET + tax]);
    }
  });

  describeIf(isInstalled('hledger'), 'hledger')('journal', () => {
    const hledger = (...args) =>
      execFileSync('hledger', args, { encoding: 'utf8', env: { ...process.env, LC_ALL: 'C.UTF-8' } });

    test('passes the strict check, also included beside another batch, and has the same balances', async () => {
      const [[file], [another]] = [await exportAs('journal'), await exportAs('journal')];
      const books = path.join(world.folder, 'books.journal');
      writeFileSync(books, `include ${file}\ninclude ${another}\n`);
      const listed = sum(
        northwind.orders.flatMap((order) => order.lines),
        (line) => line.qty * cents(line.unitPrice),
      );
      const balances = hledger('-f', file, 'balance', '--no-total', '--format', '%(account)=%(total)');

      expect([hledger('-f', file, 'check', '-s'), hledger('-f', books, 'check', '-s')]).toEqual(['', '']);
      expect(
        [...balances.matchAll(/(\S+)= *(\S+) USD/g)].map(([, account, amount]) => [account, cents(amount)]),
      ).toEqual([
        ['assets:receivable', NET + tax],
        ['income:sales', -listed],
        ['income:discounts', listed - NET],
        ['liabilities:tax', -tax],
      ]);
    });

    test("has each customer's orders less payments as its balance, and the money in cash and bank", async () => {
      const methods = ['cash', 'transfer', 'cheque', 'card'];
      const payments = northwind.orders.slice(0, 500).map((order, index) => ({
        ...{ id: randomUUID(), number: `R-${index + 1}`, customerId: order.customerId, reference: `a, b: ${index}` },
        ...{ date: order.date, createdAt: `${order.date}T15:00:00.000Z`, method: methods[index % 4], allocations: [] },
        amount: Math.ceil(((order.net + order.tax) * (1 + (index % 5))) / 4) / 100,
      }));
      await acceptPayments(world.backend, world.company, 'S1', payments);
      const { files, ...batch } = await sfr('export', 'payments', '--format', 'journal', '--out', world.folder);
      const books = path.join(world.folder, 'with-payments.journal');
      writeFileSync(books, [...(await exportAs('journal')), ...files].map((file) => `include ${file}\n`).join(''));

      const balancesOf = (...query) => {
        const text = hledger(
          '-f',
          books,
          'balance',
          ...query,
          '--empty',
          '--no-total',
          '--format',
          '%(account)=%(total)',
        );
        return Object.fromEntries(
          [...text.matchAll(/(\S+)= *(\S+)/g)].map(([, name, amount]) => [name, cents(amount)]),
        );
      };
      const owed = {};
      for (const { customerId, net, tax } of northwind.orders) owed[customerId] = (owed[customerId] ?? 0) + net + tax;
      for (const { customerId, amount } of payments) owed[customerId] -= cents(amount);
      const paidIn = (isCash) =>
        sumColumn(
          payments.filter(({ method }) => (method === 'cash') === isCash),
          'amount',
        );

      expect([batch.payments, hledger('-f', books, 'check', '-s')]).toEqual([500, '']);
      expect(balancesOf('receivable', '--pivot', 'customer')).toEqual(owed);
      expect(balancesOf('cash', 'bank')).toEqual({ 'assets:cash': paidIn(true), 'assets:bank': paidIn(false) });
    });
  });

  describeIf(isInstalled('xmllint'), 'xmllint')('ubl', () => {
    describeWithData('ubl-2.1')('against the OASIS schemas', () => {
      test('every file is valid, and its figures add up', async () => {
        const files = await exportAs('ubl');
        const schema = outsideData('ubl-2.1', 'maindoc', 'UBL-Order-2.1.xsd');
        const { status, stderr } = spawnSync('xmllint', ['--nonet', '--noout', '--schema', schema, ...files], {
          encoding: 'utf8',
        });
        const added = (...names) => {
          const xpath = `/${names.map((name) => `/*[local-name()="${name}"]`).join('')}/text()`;
          return sum(execFileSync('xmllint', ['--xpath', xpath, ...files], { encoding: 'utf8' }).split('\n'), cents);
        };

        expect([status, stderr.match(/ validates$/gm).length]).toEqual([0, 830]);
        expect(added('LineItem', 'LineExtensionAmount')).toBe(NET);
        expect([added('LineItem', 'TotalTaxAmount'), added('TaxTotal', 'TaxAmount')]).toEqual([tax, tax]);
        expect(added('PayableAmount')).toBe(NET + tax);
      });
    });
  });

  describeIf(hasTryton, "Debian's tryton-server, tryton-modules-sale and tryton-proteus")('tryton', () => {
    /** What the check says that Tryton will show less ours, order by order. */
    const predictedDifferences = async () => {
      const profile = exportProfileSchema.parse({});
      const format = findFormat('orders', 'tryton', { company: world.company, profile });
      const orders = await world.backend.db.read((sql) => sampleOrders(sql, world.company, profile, 830));
      return orders.map((order) => format.check(order)[0]?.difference ?? { net: 0, tax: 0, total: 0 });
    };

    test(
      'imports with products and tax, and differs by exactly the cents that the check predicted',
      async () => {
        const predicted = await predictedDifferences();
        const { roundingDifference } = await sfr('export', 'orders', '--format', 'tryton', '--dry-run');
        const [file] = await exportAs('tryton');
        const names = new Map(northwind.customers.map(({ code, name }) => [code, name]));
        const records = {
          taxes: { 'Tax 19%': '0.19' },
          parties: [...names.values()],
          products: northwind.products,
        };

        const { sales, lines } = await importIntoTryton(path.join(world.folder, 'trytond'), records, file);

        expect(
          sales.map((sale) => [
            sale['party.'].name,
            sale.sale_date,
            cents(sale.untaxed_amount),
            cents(sale.tax_amount),
          ]),
        ).toEqual(
          northwind.orders.map((order, index) => [
            names.get(order.customerId),
            order.date,
            order.net + cents(predicted[index].net),
            order.tax + cents(predicted[index].tax),
          ]),
        );
        expect(predicted.filter((difference) => difference.total !== 0).length).toBeGreaterThan(0);
        expect(sumColumn(sales, 'total_amount') - NET - tax).toBe(cents(roundingDifference));
        expect(lines.map((line) => [line['product.'].code, line['unit.'].name, line.quantity])).toEqual(
          northwind.orders.flatMap((order) => order.lines.map((line) => [line.productId, 'Unit', line.qty])),
        );
      },
      TRYTON_TIMEOUT_MS,
    );
  });
});
