import { defaultCodesOf, formatOf, frozen, ownFormat, recordsOf, textOf } from '../../../test/writing';

const at = (taxRate: number, unitPrice: number) => ({ qty: 1, unitPrice, taxRate });
const mixed = frozen({ lines: [at(0.05, 100), at(0.19, 46.37), at(0, 10), at(0.05, 83.23)] });
const oneTaxedRate = frozen({ lines: [at(0, 10), at(0.05, 183.23)] });

const blockersOf = (format, order = mixed) =>
  format
    .check(order)
    .filter((finding) => finding.blocking)
    .map((finding) => finding.why.code);

test('sage50 has a row for each tax code', async () => {
  const records = recordsOf(await textOf(formatOf('sage50'), mixed));
  expect(records.map((row) => [row.Reference, row['Net Amount'], row['Tax Code'], row['Tax Amount']])).toEqual([
    ['SO-1', '10.00', 'T0', '0.00'],
    ['SO-1', '183.23', 'T5', '9.16'],
    ['SO-1', '46.37', 'T1', '8.81'],
  ]);
});

test("a default that names no rate is given only to the company's own", async () => {
  const records = recordsOf(await textOf(formatOf('xero'), mixed));
  expect(records.map((row) => row['*TaxType'])).toEqual([
    'Tax on Sales 5%',
    'Tax on Sales',
    'Tax Exempt',
    'Tax on Sales 5%',
  ]);
  for (const format of ['sage50', 'siigo']) {
    expect(blockersOf(formatOf(format), frozen({ lines: [at(0.08, 10)] }))).toEqual(['no_tax_code']);
  }
});

test('iif marks the untaxed lines, and blocks an order with two taxed rates', async () => {
  const format = formatOf('quickbooks-iif');
  const splits = (await textOf(format, oneTaxedRate)).split('\r\n').filter((row) => row.startsWith('SPL'));

  expect(splits.map((row) => row.split('\t')).map((cells) => [cells[6], ...cells.slice(9, 12)])).toEqual([
    ['-10.00', '10.00', 'P1', 'N'],
    ['-183.23', '183.23', 'P2', 'Y'],
    ['-9.16', '5%', 'Sales Tax 5%', 'N'],
  ]);
  expect([blockersOf(format, oneTaxedRate), blockersOf(format)]).toEqual([[], ['iif_several_rates']]);
});

test('a layout with one row an order blocks several rates, unless it names none', () => {
  const columns = (...fields: string[]) => fields.map((field) => ({ heading: field, field }));
  expect(blockersOf(ownFormat({ rowPer: 'order', columns: columns('order_tax', 'tax_pct') }))).toEqual([
    'row_of_several_rates',
  ]);
  expect(blockersOf(ownFormat({ rowPer: 'order', columns: columns('order_tax') }))).toEqual([]);
});

test.each(['xero', 'sage50', 'odoo', 'tryton', 'siigo', 'ubl'])(
  '%s blocks a rate whose code was left out',
  (format) => {
    expect(blockersOf(formatOf(format, { codes: [defaultCodesOf(format)] }))).toContain('no_tax_code');
  },
);

test('two rates under one code are blocked', () => {
  const taxCodes = [0, 0.05, 0.19].map((rate) => ({ rate, code: rate === 0 ? 'None' : 'VAT' }));
  expect(blockersOf(formatOf('xero', { codes: [{ ...defaultCodesOf('xero'), taxCodes }] }))).toEqual([
    'tax_code_shared',
  ]);
});

test('json lists the rates, and names no single one', async () => {
  const [order] = JSON.parse(await textOf(formatOf('json'), mixed)).orders;
  expect(order).toMatchObject({
    taxRate: null,
    taxes: [
      { taxRate: 0, net: 10, tax: 0 },
      { taxRate: 0.05, net: 183.23, tax: 9.16 },
      { taxRate: 0.19, net: 46.37, tax: 8.81 },
    ],
  });
});

test('in whole pesos, rounding a line is no discount', async () => {
  const order = frozen({ decimals: 0, currency: 'CLP', lines: [{ qty: 3, unitPrice: 840.3361 }] });
  expect(await textOf(formatOf('journal'), order)).not.toMatch(/^ +income:discounts/m);
  expect(recordsOf(await textOf(formatOf('quickbooks-online'), order))).toMatchObject([
    { ItemRate: '840.3333333', '*ItemAmount': '2521.00' },
  ]);
});

describe("an order's details", () => {
  const order = frozen({ note: 'Back\ndoor', poNumber: 'OC-77', deliveryDate: '2027-01-08' });
  const summary = 'Order S1-1; PO OC-77; deliver 2027-01-08; Back door';

  test.each([
    ['quickbooks-online', { Memo: summary, 'Service Date': '08/01/2027' }],
    ['odoo', { client_order_ref: 'OC-77' }],
    ['tryton', { description: 'OC-77', shipping_date: '2027-01-08', comment: 'Back door' }],
    ['erpnext', { delivery_date: '2027-01-08' }],
  ])('have their columns in %s', async (format, cells) => {
    expect(recordsOf(await textOf(formatOf(format), order))).toMatchObject([cells]);
  });

  test.each(['quickbooks-iif', 'ubl', 'journal', 'json'])('are in %s', async (format) => {
    const text = await textOf(formatOf(format), order);
    for (const detail of ['OC-77', '2027-01-08', 'door']) expect(text).toContain(detail);
  });
});
