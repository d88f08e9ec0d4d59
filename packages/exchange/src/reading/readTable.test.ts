import fc from 'fast-check';

import { readText } from '../../test/readText';

import { readSheet } from './readSheet';
import { readTable } from './readTable';
import { writeTable } from './writeTable';

describe('headings', () => {
  test('are found under titles, in any case, order and language', async () => {
    const { rows, notices } = await readText('products', [
      'Product list;;;',
      ';;;',
      ' DESCRIPCIÓN ;Notes;Código;Precio (COP)',
      'Café;new;007;1.250,50',
      '',
      'Total;;;1.250,50',
      'Printed by the office',
    ]);
    expect(rows).toEqual([{ row: 4, code: '007', name: 'Café', price: 1250.5 }]);
    expect(notices).toMatchObject([6, 7].map((row) => ({ code: 'row_is_footer', params: { row } })));
  });

  test.each([
    ['customers', 'Account Reference;Account Name;VAT Reg No;Due Days', 'code name tax_id terms_days'],
    ['customers', 'Cód. Cliente;Razón Social;Domicilio;Riesgo concedido', 'code name address credit_limit'],
    ['products', '*ItemCode;ItemName;PurchasesUnitPrice;SalesUnitPrice', 'code name - price'],
    ['products', 'Referencia;Código;Descripción;Cód. Barras;Stock actual', '- code name barcode stock'],
    ['portfolio', 'Nº Factura;F. Emisión;F. Vto.;Saldo;Pendiente', 'number issue_date due_date - balance'],
    ['portfolio', 'A/C;No;Date;Ref;Balance;O/S', 'customer - issue_date number balance -'],
    ['portfolio', 'Due Date;Invoice Number;Current;< 1 Month;Total', 'due_date number - - balance'],
    ['portfolio', 'Due Date;Invoice Number;Total;Paid', 'due_date number - -'],
  ] as const)('of %s as packages print them: %s', async (kind, headings, columns) => {
    const { layout } = await readText(kind, [headings], { separator: 'semicolon' });
    const columnAt = new Map(Object.entries(layout!.mapping).map(([column, heading]) => [heading, column]));
    expect(layout!.headings.map((heading) => columnAt.get(heading) ?? '-').join(' ')).toBe(columns);
  });

  test('a chosen heading beats the usual one, and an empty choice leaves the column unread', async () => {
    const lines = ['code,name,Trade name,phone', 'C1,Acme Ltd,Acme,555'];
    const { rows } = await readText('customers', lines, { map: ['name=trade NAME', 'phone='] });
    expect(rows).toEqual([{ row: 2, code: 'C1', name: 'Acme' }]);
  });

  test('a chosen heading goes on filling its usual column', async () => {
    const { rows } = await readText('portfolio', ['Customer,Num,Date,Balance', 'A,7,2026-12-01,5'], {
      map: 'order=Num',
    });
    expect(rows).toMatchObject([{ number: '7', order: '7' }]);
  });

  test.each([
    [[], 'No heading was found for name'],
    [['name=Nope'], 'There is no heading "Nope"'],
    [['constructor=Shop'], 'There is no column "constructor"'],
  ])('a missing one is explained: %j', async (map, message) => {
    const { problems } = await readText('customers', ['code,Shop', 'C1,Acme'], { map });
    expect(problems).toMatchObject([{ message: expect.stringContaining(message), setting: 'mapping' }]);
  });

  test('"discontinued" is the opposite of active, and NULL is a blank', async () => {
    const { rows } = await readText('products', ['code,name,supplier,discontinued', 'A,a,NULL,1', 'B,b,S,no']);
    expect(rows).toMatchObject([
      { supplier: null, active: 0 },
      { supplier: 'S', active: 1 },
    ]);
  });

  test.each([
    ['Stock, on hand', 'Warehouse one', 'product;stock', 'P1;5'],
    ['A, B, C and Sons', 'sep=;', 'product;stock;note', 'P1;5,0;a, b, c', 'P2;5,0;a, b, c'],
    ['BM Distribuciones', '', 'product|stock', 'P1|5'],
  ])('show which separator a file has: %s', async (...lines) => {
    expect((await readText('stock', lines)).rows[0]).toMatchObject({ product: 'P1', stock: 5 });
  });
});

describe('a cell that could go either way', () => {
  const stockOf = async (figures: string[], settings = {}) => {
    const lines = ['product;stock', ...figures.map((figure, index) => `P${index};${figure}`)];
    const { rows, problems } = await readText('stock', lines, settings);
    return problems.length > 0 ? problems : rows.map(({ stock }) => stock);
  };

  test('follows the rest of its column', async () => {
    expect(await stockOf(['1.234', '2,5'])).toEqual([1234, 2.5]);
    expect(await stockOf(['1.234', '2.5'])).toEqual([1.234, 2.5]);
  });

  test('follows the rest of the file, but not its coordinates', async () => {
    const products = await readText('products', ['code;name;stock;price', 'P;p;1.234;2,50']);
    expect(products.rows).toMatchObject([{ stock: 1234 }]);
    const customers = await readText('customers', ['code;name;credit_limit;lat;lng', 'C;c;1.500;4.711;-74.07']);
    expect(customers.problems).toMatchObject([{ column: 'credit_limit' }]);
  });

  test('is otherwise refused with the setting that settles it', async () => {
    const refused = [{ row: 2, column: 'stock', value: '1.234', setting: 'decimalMark' }];
    expect(await stockOf(['1.234', '7'])).toMatchObject(refused);
    expect(await stockOf(['1.234', '2,5', '2.5'])).toMatchObject(refused);
    expect(await stockOf(['1.234'], { decimalMark: 'comma' })).toEqual([1234]);
  });

  test('a cell that contradicts the setting is refused', async () => {
    expect(await stockOf(['2.5'], { decimalMark: 'comma' })).toMatchObject([{ row: 2, value: '2.5' }]);
  });
});

test('every problem is named in one pass, with its row, column and value', async () => {
  const { problems, rows } = await readText('products', [
    'code,name,barcode,price,active',
    'A,a,7.70123E+12,-1,yes',
    '',
    ',b,="0042",free,perhaps',
    'C,Salt, fine,1,2,yes',
    'D,d,,2,sí',
  ]);
  expect(problems.map(({ row, column, value }) => [row, column, value])).toEqual([
    [2, 'barcode', '7.70123E+12'],
    [2, 'price', '-1'],
    [4, 'code', ''],
    [4, 'price', 'free'],
    [4, 'active', 'perhaps'],
    [5, null, 'yes'],
  ]);
  expect(rows).toEqual([{ row: 6, code: 'D', name: 'd', barcode: null, price: 2, active: 1 }]);
});

test("a workbook's numbers serve as codes until they are too long to be exact", async () => {
  const sheet = [
    ['code', 'name', 'barcode', 'price'],
    [42, 'a', 7701234567890, 0.1 + 0.2],
    [43, 'b', 1.23456789012345e18, 1],
  ];
  const { rows, problems } = await readTable('products', sheet, { settings: {} });
  expect(rows).toMatchObject([{ code: '42', barcode: '7701234567890', price: 0.3 }]);
  expect(problems.byRow()).toMatchObject([{ row: 3, column: 'barcode' }]);
});

test.each(['csv', 'xlsx'] as const)('whatever is written as %s reads back the same', async (format) => {
  const awkward = fc.constantFrom(
    '=1+1',
    "'=1",
    '-5',
    '@home',
    '="007"',
    '007',
    '90.750',
    'Total',
    'NULL',
    'a;b;c',
    'ñ\n€',
  );
  const text = fc.oneof(awkward, fc.stringMatching(/^[!-~]([ -~]{0,9}[!-~])?$/));
  const price = fc.integer({ min: 0, max: 99_999_999 }).map((units) => units / 1_000);
  const products = fc.array(fc.record({ code: text, name: text, price }), { minLength: 1, maxLength: 6 });

  await fc.assert(
    fc.asyncProperty(products, async (records) => {
      const { sheet } = await readSheet(await writeTable('products', records, format));
      expect((await readTable('products', sheet, { settings: {} })).rows).toMatchObject(records);
    }),
    { numRuns: format === 'csv' ? 200 : 25 },
  );
});

test.each([
  ['customers', 'Forma de pago', 'terms_days', { '30 días': 30, Contado: 0, 'Net 15': 15, 'Crédito a 45 días': 45 }],
  ['customers', 'Bloqueado', 'status', { Sí: 'blocked', No: 'active' }],
  ['customers', 'Estado', 'status', { Jalisco: undefined, Sonora: undefined }],
  ['products', 'IVA', 'tax_pct', { '19%': 19, 'IVA 5 %': 5, Excluido: 0, Sí: null }],
  ['products', 'Precio con IVA', 'includes_tax', { 2380: 1 }],
  ['products', 'Supplier ID', 'supplier', { '1.0': '1.0' }],
  ['customers', 'Vendedor', 'seller', { '1.0': '1', '12.0': '12' }],
] as const)('%s under "%s" are read as people write them', async (kind, heading, column, meanings) => {
  const lines = Object.keys(meanings).map((word, index) => `K${index};Name;${word}`);
  const { rows } = await readText(kind, [`code;name;${heading}`, ...lines]);
  expect(rows.map((row) => row[column])).toEqual(Object.values(meanings));
});

test.each([
  ['seller;customer;L;M;M;J;V', 'S;A;x;;;✓;', 'S;B;;;1;0;'],
  ['seller;customer;Monday;Wed;Thu', 'S;A;2;;1', 'S;B;;7;-'],
  ['seller;customer;Días de visita', 'S;A;Lunes y jueves', 'S;B;Mi'],
])('a route may give a stop several days: %s', async (...lines) => {
  const { rows } = await readText('routes', lines);
  expect(rows.map(({ customer, weekday }) => `${customer}${weekday}`)).toEqual(['A1', 'A4', 'B3']);
});

test('only columns of selling prices become lists, and a total with no label is left out', async () => {
  const lines = ['Code,Name,Cost price,Wholesale price,Precio 2,Weight', 'A,a,1,2,0,4', 'B,b,1,,3,4'];
  const { listPrices } = await readText('products', lines);
  expect(listPrices.map(({ product, price_list, price }) => `${product} ${price_list} ${price}`)).toEqual([
    'A Wholesale 2',
    'B 2 3',
  ]);
  expect((await readText('stock', ['product,stock', 'A,1', ',1'])).rows).toHaveLength(1);
});
