import { sumOf, toCents } from '@sfr/domain';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { readSheet } from 'read-excel-file/node';

import { anyOrders, centsIn, filesOf, formatOf, frozen, manyOrders, recordsOf, textOf } from '../../../test/writing';

// 30 × 21.05 less 5% is 599.93; with 10.00 more, 19% tax is 115.89.
const order = frozen({
  customer: { name: 'Corner Shop, Ltd' },
  postingDate: '2027-01-05',
  lines: [{ qty: 30, unitPrice: 21.05, discountPct: 5, productName: 'Oil' }, {}],
});

const rowsIn = async (name, profile = {}) => (await textOf(formatOf(name, profile), order)).split('\r\n');

const iifRows = (text) => text.split('\r\n').map((row) => row.split('\t'));

describe('csv', () => {
  test("has a row per line, dated with the order's own day", async () => {
    expect(await rowsIn('csv')).toEqual([
      'document,order_number,order_id,date,customer_code,customer_tax_id,customer_name,seller_code,line,product_code,product_name,supplier,qty,unit_price,discount_pct,net,tax,gross,currency',
      `SO-1,S1-1,${order.id},2027-01-04,C1,900123,"Corner Shop, Ltd",S1,1,P1,Oil,Mill,30,21.05,5,599.93,113.99,713.92,USD`,
      `SO-1,S1-1,${order.id},2027-01-04,C1,900123,"Corner Shop, Ltd",S1,2,P2,Rice,Mill,2,5.00,0,10.00,1.90,11.90,USD`,
      '',
    ]);
  });

  test('keeps 1,234.50 in one cell, a formula as text, and line breaks inside their cell', async () => {
    const awkward = frozen({
      customer: { name: '=1+1' },
      lines: [{ qty: 1, unitPrice: 1234.5, productName: 'a\n"b"' }],
    });
    expect(recordsOf(await textOf(formatOf('csv'), awkward))).toMatchObject([
      { customer_name: "'=1+1", product_name: 'a\n"b"', net: '1234.50', currency: 'USD' },
    ]);
  });
});

describe('xlsx', () => {
  test('has text cells for codes and real cells for days and figures', async () => {
    const coded = frozen({
      customer: { code: '00042', name: '=1+1' },
      lines: [{ productCode: '90.750', unitPrice: 617.25 }],
    });
    const [file] = await filesOf(formatOf('xlsx'), [coded]);
    const [, row] = await readSheet(file.bytes);
    expect(row).toEqual([
      ...['SO-1', 'S1-1', coded.id, new Date('2027-01-04'), '00042', '900123', '=1+1', 'S1'],
      ...[1, '90.750', 'Rice', 'Mill', 2, 617.25, 0, 1234.5, 234.56, 1469.06, 'USD'],
    ]);
  });
});

test.each(['constructor', '__proto__', ' padded ', 'R&D; <b>', '_x0041_', '1e5', 'a\u0001b', '😀'])(
  'a workbook keeps the text %j',
  async (name) => {
    const [file] = await filesOf(formatOf('xlsx'), [frozen({ customer: { name } })]);
    expect((await readSheet(file.bytes, { trim: false }))[1][6]).toBe(name);
  },
);

describe('xero', () => {
  test('keeps every column of the template', async () => {
    expect((await rowsIn('xero')).slice(0, 2)).toEqual([
      '*ContactName,EmailAddress,POAddressLine1,POAddressLine2,POAddressLine3,POAddressLine4,POCity,PORegion,POPostalCode,POCountry,*InvoiceNumber,Reference,*InvoiceDate,*DueDate,Total,InventoryItemCode,*Description,*Quantity,*UnitAmount,Discount,*AccountCode,*TaxType,TaxAmount,TrackingName1,TrackingOption1,TrackingName2,TrackingOption2,Currency,BrandingTheme',
      '"Corner Shop, Ltd",,,,,,,,,,SO-1,S1-1,05/01/2027,03/02/2027,,P1,Oil,30,21.05,5,200,Tax on Sales,113.99,,,,,USD,',
    ]);
  });

  test("follows the profile's date order and codes", async () => {
    const codes = [{ format: 'xero', salesAccount: '410', taxCodes: [{ rate: 0.19, code: 'IVA' }] }];
    const [, row] = await rowsIn('xero', { dateOrder: 'mdy', codes });
    expect(row).toContain('01/05/2027,02/03/2027,,P1,Oil,30,21.05,5,410,IVA,');
  });

  test('gives line taxes that add up to 11.45, where rounding each line gives 11.44', async () => {
    const lines = [25.06, 25.61, 25.63].map((unitPrice) => ({ qty: 1, unitPrice }));
    const records = recordsOf(await textOf(formatOf('xero'), frozen({ taxRate: 0.15, lines })));
    expect(centsIn(records, 'TaxAmount')).toBe(1145);
  });

  test('splits before 500 rows', async () => {
    const files = await filesOf(formatOf('xero'), manyOrders(80, 7));
    expect(files.map(({ text }) => recordsOf(text).length)).toEqual([497, 63]);
  });
});

describe('quickbooks-online', () => {
  test('repeats the starred cells and folds the discount into the rate', async () => {
    expect(await rowsIn('quickbooks-online')).toEqual([
      '*InvoiceNo,*Customer,*InvoiceDate,*DueDate,Terms,Location,Memo,Item(Product/Service),ItemDescription,ItemQuantity,ItemRate,*ItemAmount,ItemTaxCode,ItemTaxAmount,Currency,Service Date',
      'SO-1,"Corner Shop, Ltd",05/01/2027,03/02/2027,,,Order S1-1,Oil,P1,30,19.9976667,599.93,19% S,113.99,USD,',
      'SO-1,"Corner Shop, Ltd",05/01/2027,03/02/2027,,,Order S1-1,Rice,P2,2,5.00,10.00,19% S,1.90,USD,',
      '',
    ]);
  });

  test('splits at 100 invoices, and before 1,000 rows', async () => {
    const ordersPerFile = async (orders) =>
      (await filesOf(formatOf('quickbooks-online'), orders)).map((file) => file.documents.length);
    expect(await ordersPerFile(manyOrders(101, 1))).toEqual([100, 1]);
    expect(await ordersPerFile(manyOrders(50, 20))).toEqual([49, 1]);
  });

  test('quantity times rate is the amount, to half a cent', () =>
    fc.assert(
      fc.asyncProperty(anyOrders, async (orders) => {
        for (const record of recordsOf(await textOf(formatOf('quickbooks-online'), ...orders))) {
          expect(Math.abs(record.ItemQuantity * record.ItemRate - record['*ItemAmount'])).toBeLessThan(0.00501);
        }
      }),
    ));
});

describe('quickbooks-iif', () => {
  test('has the receivable, negative items, and the tax last', async () => {
    expect((await rowsIn('quickbooks-iif')).map((row) => row.replaceAll('\t', '|'))).toEqual([
      '!TRNS|TRNSID|TRNSTYPE|DATE|ACCNT|NAME|AMOUNT|DOCNUM|MEMO|TERMS|DUEDATE',
      '!SPL|SPLID|TRNSTYPE|DATE|ACCNT|NAME|AMOUNT|MEMO|QNTY|PRICE|INVITEM|TAXABLE|EXTRA',
      '!ENDTRNS',
      'TRNS||INVOICE|01/05/2027|Accounts Receivable|Corner Shop, Ltd|725.82|SO-1|Order S1-1||02/03/2027',
      'SPL||INVOICE|01/05/2027|Sales||-599.93|Oil|-30|19.99767|P1|Y|',
      'SPL||INVOICE|01/05/2027|Sales||-10.00|Rice|-2|5.00|P2|Y|',
      'SPL||INVOICE|01/05/2027|Sales Tax Payable||-115.89|||19%|Sales Tax|N|AUTOSTAX',
      'ENDTRNS',
      '',
    ]);
  });

  test('is ASCII, and a tab or line break in a name cannot start a cell or row', async () => {
    const awkward = frozen({ taxRate: 0, lines: [{ productName: 'Crème\tfraîche\r\nTRNS' }] });
    const rows = iifRows(await textOf(formatOf('quickbooks-iif'), awkward)).slice(3, -1);
    expect(rows.map(([type]) => type)).toEqual(['TRNS', 'SPL', 'ENDTRNS']);
    expect(rows[1].slice(7)).toEqual(['Creme fraiche TRNS', '-2', '5.00', 'P1', 'N', '']);
  });
});

describe('sage50', () => {
  test('has one SI entry for an order', async () => {
    expect(await rowsIn('sage50')).toEqual([
      'Type,Account Reference,Nominal A/C Ref,Department Code,Date,Reference,Details,Net Amount,Tax Code,Tax Amount',
      'SI,C1,4000,0,05/01/2027,SO-1,"Corner Shop, Ltd",609.93,T1,115.89',
      '',
    ]);
  });

  test('€ and – survive in Windows-1252', async () => {
    const named = frozen({ customer: { name: '1 € – Café' } });
    const [{ bytes }] = await filesOf(formatOf('sage50'), [named]);
    expect(bytes.includes(Buffer.from([0x80, 0x20, 0x96]))).toBe(true);
    expect(iconv.decode(bytes, 'windows-1252')).toContain('1 € – Café');
  });
});

test("odoo leaves the order's cells blank on later rows, and gives order and lines external ids", async () => {
  const id = 'sfr_order_00000000_0000_4000_8000_000000000001';
  expect(await rowsIn('odoo')).toEqual([
    'id,name,partner_id,date_order,client_order_ref,order_line/id,order_line/product_id,order_line/name,order_line/product_uom_qty,order_line/price_unit,order_line/discount,order_line/tax_ids',
    `${id},SO-1,"Corner Shop, Ltd",2027-01-05,S1-1,${id}_1,P1,Oil,30,21.05,5,19%`,
    `,,,,,${id}_2,P2,Rice,2,5.00,0,19%`,
    '',
  ]);
});

test('tryton carries the product and unit, with the discount in the price', async () => {
  expect(await rowsIn('tryton')).toEqual([
    'reference,party,sale_date,lines/product,lines/unit,lines/description,lines/quantity,lines/unit_price,lines/taxes,description,shipping_date,comment',
    'SO-1,"Corner Shop, Ltd",2027-01-05,P1,Unit,Oil,30,19.9977,Tax 19%,,,',
    ',,,P2,Unit,Rice,2,5.00,Tax 19%,,,',
    '',
  ]);
});

test('ubl escapes what looks like an entity, maps units, and has no empty elements', async () => {
  const awkward = frozen({ customer: { name: 'R&D; &amp; <Co>\u0001' }, lines: [{ unit: 'Kg', discountPct: 10 }] });
  const text = await textOf(formatOf('ubl'), awkward);
  expect(text).toContain('<cbc:Name>R&amp;D; &amp;amp; &lt;Co&gt;\ufffd</cbc:Name>');
  expect(text).toContain('<cbc:Quantity unitCode="KGM">2</cbc:Quantity>');
  expect(text).toMatch(/ChargeIndicator>false<[^]*<cbc:Amount currencyID="USD">1.00</);
  expect(text).not.toMatch(/<([\w:]+)[^>]*>\s*<\/\1>|\/>/);
});

test('journal posts the receivable against sales, discounts and tax', async () => {
  expect((await textOf(formatOf('journal'), order)).split('\n\n').at(-1).replace(/ {2,}/g, '  ').split('\n')).toEqual([
    '2027-01-05 (SO-1) Corner Shop, Ltd',
    ...['  ; customer: C1', '  ; order: S1-1', '  ; ordered: 2027-01-04', '  ; due: 2027-02-03'],
    '  assets:receivable  725.82 USD',
    '  income:sales  -641.50 USD',
    '  ; rate: 19%',
    '  income:discounts  31.57 USD',
    '  ; rate: 19%',
    '  liabilities:tax  -115.89 USD',
    '  ; rate: 19%',
    '',
  ]);
});

test.each([
  ...['csv', 'xero', 'quickbooks-online', 'quickbooks-iif', 'odoo', 'tryton', 'ubl', 'json'].map((name) => [
    name,
    '90.750',
  ]),
  ...['csv', 'sage50', 'ubl', 'journal', 'json'].map((name) => [name, '00042']),
  ...['ubl', 'json'].map((name) => [name, '1234567890123456789']),
])('%s leaves the code %s as it is', async (name, code) => {
  const coded = frozen({
    customer: { code: '00042' },
    lines: [{ productCode: '90.750', barcode: '1234567890123456789' }],
  });
  expect((await textOf(formatOf(name), coded)).split(/[\s,"<>]/)).toContain(code);
});

test('for any orders, every file that states amounts adds up to the same total', () =>
  fc.assert(
    fc.asyncProperty(anyOrders, async (orders) => {
      const total = toCents(sumOf(orders, (each) => each.total));
      const read = (name) => textOf(formatOf(name), ...orders);
      const added = async (name, ...columns) => {
        const records = recordsOf(await read(name));
        return columns.reduce((sum, column) => sum + centsIn(records, column), 0);
      };
      const iif = iifRows(await read('quickbooks-iif'));
      const iifSum = (type) =>
        centsIn(
          iif.filter((row) => row[0] === type),
          6,
        );
      const postings = [...(await read('journal')).matchAll(/^ +(\S+) {2,}(\S+) USD$/gm)];

      expect(await added('csv', 'gross')).toBe(total);
      expect(await added('csv', 'net', 'tax')).toBe(total);
      expect(await added('quickbooks-online', '*ItemAmount', 'ItemTaxAmount')).toBe(total);
      expect(await added('sage50', 'Net Amount', 'Tax Amount')).toBe(total);
      expect([iifSum('TRNS'), iifSum('TRNS') + iifSum('SPL')]).toEqual([total, 0]);
      expect(centsIn(postings, 2)).toBe(0);
      expect(
        centsIn(
          postings.filter(([, account]) => account === 'assets:receivable'),
          2,
        ),
      ).toBe(total);
      expect(
        centsIn(
          JSON.parse(await read('json')).orders.flatMap((each) => each.lines),
          'gross',
        ),
      ).toBe(total);
    }),
    { numRuns: 40 },
  ));
