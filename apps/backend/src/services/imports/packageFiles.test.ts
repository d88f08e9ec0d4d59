import path from 'node:path';

import { createWorld } from '../../../test/createWorld';

const fileOf = (name: string) => path.join(__dirname, '../../../test/fixtures/packages', name);

const openCompany = async (...settings: string[]) => {
  const world = await createWorld();
  const sfr = (...args: string[]) => world.sfr(...args, '--company', 'acme', '--json');
  if (settings.length > 0) expect((await world.sfr('company', 'set', 'acme', ...settings)).stderr).toBe('');
  const attempt = (kind: string, name: string, ...args: string[]) => sfr('import', kind, fileOf(name), ...args);
  const load = async (kind: string, name: string, ...args: string[]) => {
    const outcome = await attempt(kind, name, ...args);
    expect(outcome.exitCode === 0 ? '' : outcome.stderr).toBe('');
    return outcome;
  };
  const key = await world.apiKey();
  const records = async (kind: string) => (await key.get(`/data/${kind}`)).body.rows;
  const lines = async (kind: string, ...columns: string[]) =>
    (await records(kind)).map((record) => columns.map((column) => record[column]).join(' '));
  return { world, sfr, attempt, load, records, lines };
};

describe('receivables reports', () => {
  const openBooks = async () => {
    const company = await openCompany();
    await company.load('customers', 'receivables/customers.csv');
    return company;
  };

  test.each([
    ['business-central-aged.csv', '2026-12-31', 'Business Central', '1041 1188 1203 77 1150'],
    ['business-central-ledger.xlsx', '2027-01-06', 'Business Central', 'PS-1041 PS-1188 PS-1203 PS-77 PS-1150'],
    [
      'erpnext-receivable.csv',
      '2027-01-06',
      'ERPNext',
      'ACC-SINV-2026-01041 ACC-SINV-2026-01188 ACC-SINV-2026-01203 ACC-PAY-2026-00077 ACC-SINV-2026-01150',
    ],
    [
      'odoo-invoices.xlsx',
      '2027-01-06',
      'Odoo',
      'INV/2026/1041 INV/2026/1188 INV/2026/1203 RINV/2026/77 INV/2026/1150',
    ],
    ['quickbooks-desktop-aging.xlsx', '2027-01-06', 'QuickBooks Desktop', '1203 1188 77 1150 1041'],
    ['quickbooks-online-aging.csv', '2026-12-31', 'QuickBooks Online', '1041 1150 1188 77 1203'],
    ['sage50-uk-aged.csv', '2026-12-31', 'Sage 50 UK', '1041 1188 1203 77 1150'],
    ['sage50-us-aged.csv', '2027-01-06', 'Sage 50 US', '1041 1188 1203 77 1150'],
    ['siigo-cartera.xlsx', '2026-12-31', 'Siigo', 'FV-1-1041 FV-1-1188 FV-1-1203 RC-1-77 FV-1-1150'],
    ['tally-bills-receivable.csv', '2026-12-31', 'Tally', 'S/1041 S/1188 S/1203 On Account S/1150'],
    ['xero-aged-detail.xlsx', '2026-12-31', 'Xero', 'INV-1041 INV-1188 INV-1203 CN-77 INV-1150'],
  ])('%s loads with no option', async (name, asOf, maker, numbers) => {
    const { world, load, lines, sfr } = await openBooks();
    const preview = await world.sfr(
      'import',
      'portfolio',
      fileOf(`receivables/${name}`),
      '--company',
      'acme',
      '--dry-run',
    );
    expect(preview.stdout + preview.stderr).toMatch(new RegExp(`Read as ${maker}'s[^]*as of ${asOf}`));

    world.clock.set('2026-12-31T15:00:00Z');
    await load('portfolio', `receivables/${name}`);
    expect((await lines('portfolio', 'number')).join(' ')).toBe(numbers);
    expect((await lines('portfolio', 'customer', 'balance')).sort()).toEqual([
      'LAMP01 2380.25',
      'LAMP01 400.5',
      'PINE02 -300',
      'PINE02 125000',
      'WREN03 980',
    ]);
    expect((await sfr('report', 'ageing', '--as-of', '2026-12-31')).json.totals).toMatchObject({
      notDue: 125_000,
      buckets: [2380.25, 980, 0, 400.5],
      credits: -300,
      total: 128_460.75,
    });
  });

  test('the wrong reports are refused, with the cause', async () => {
    const { attempt, load, lines } = await openBooks();
    const causes = {
      payables: /what we owe/,
      summary: /no documents.*detailed report/,
      'two-currencies': /Row 6.*is in EUR/,
      'repeated-rows': /needs confirming[^]*1041 of Lamplight[^]*--repeats once/,
    };
    for (const [name, cause] of Object.entries(causes)) {
      expect(await attempt('portfolio', `receivables/refuse-${name}.csv`)).toMatchObject({
        exitCode: 1,
        stderr: expect.stringMatching(cause),
      });
    }
    expect(await lines('portfolio')).toEqual([]);

    await load('portfolio', 'receivables/refuse-repeated-rows.csv', '--repeats', 'once');
    expect(await lines('portfolio', 'number', 'balance')).toEqual(['1041 500', '1150 980']);
  });
});

describe('a Colombian company', () => {
  const openInPesos = () => openCompany('--currency', 'COP', '--tax-rate', '0.19');

  test('customers with branches and no codes, and their debts, routes and reasons', async () => {
    const { load, lines } = await openInPesos();
    await load('customers', 'set-up/clientes-con-sucursales.xlsx');
    expect(await lines('customers', 'code', 'shop_name', 'email', 'terms_days', 'status')).toEqual([
      '900111222 El Farol Centro farol@example.com 30 active',
      '900111222-1 El Farol Norte farol@example.com 30 active',
      '900333444 Tienda Piñón  0 active',
      '900555666 La Esquina  8 inactive',
    ]);
    expect((await load('customers', 'set-up/clientes-con-sucursales.xlsx')).json).toMatchObject({
      added: 0,
      changed: 0,
    });

    await load('portfolio', 'set-up/cartera-por-sucursal.csv');
    expect(await lines('portfolio', 'customer', 'balance')).toEqual([
      '900111222 480988',
      '900111222-1 263150',
      '900333444 5157',
    ]);

    await load('routes', 'set-up/rutero-quincenal.xlsx');
    expect(await lines('routes', 'weekday', 'customer', 'every_weeks', 'week')).toEqual([
      '1 900111222 1 1',
      '1 900333444 2 1',
      '1 900111222-1 2 2',
    ]);

    await load('reasons', 'set-up/causales.csv');
    expect((await lines('reasons', 'code', 'label', 'requires_note')).slice(-2)).toEqual([
      '01 Negocio cerrado false',
      '02 Compró a la competencia true',
    ]);
    expect((await load('customers', 'set-up/titulo-y-dos-columnas.csv')).json).toMatchObject({ added: 2 });
  });

  test('a route with a column for each day', async () => {
    const { load, lines } = await openInPesos();
    await load('customers', 'set-up/clientes-con-sucursales.xlsx');
    await load('routes', 'set-up/rutero-por-dias.xlsx');
    expect(await lines('routes', 'weekday', 'customer')).toEqual([
      '1 900111222',
      '1 900333444',
      '4 900111222',
      '6 900333444',
    ]);
  });

  test('products with a price for each list ask which is the default', async () => {
    const { world, attempt, load, lines } = await openInPesos();
    expect((await attempt('products', 'set-up/productos-iva-listas.xlsx')).stderr).toMatch(
      /TAT, Mayorista[^]*--price-list/,
    );
    await load('products', 'set-up/productos-iva-listas.xlsx', '--price-list', 'tat');
    expect(await lines('products', 'code', 'tax_pct', 'case_qty', 'price', 'active', 'category')).toEqual([
      '1001 0 25 2200 true Abarrotes',
      '1006 19 12 4369.7479 true Abarrotes',
      '1020 5 24 10000 false Bebidas',
    ]);
    expect((await load('products', 'set-up/productos-iva-listas.xlsx')).json).toMatchObject({ added: 0, changed: 0 });

    expect((await load('prices', 'set-up/listas-en-columnas.csv')).json).toMatchObject({
      rows: 3,
      added: 0,
      changed: 3,
    });
    expect((await lines('prices', 'product', 'price_list', 'price')).slice(0, 4)).toEqual([
      '1001 Mayorista 2150',
      '1001 TAT 2250.5',
      '1006 Mayorista 4194.958',
      '1006 TAT 4400',
    ]);

    await load('customers', 'set-up/clientes-con-sucursales.xlsx');
    await load('history', 'set-up/ventas.csv');
    const { history } = (await (await world.seller('01')).get('/history')).body;
    expect(history.map(({ number, qty }) => `${number} ${qty}`)).toEqual(['FV-2-100 6', 'FV-2-99 12']);
  });

  test("Siigo's products lose their tax, and ask what a blank one means", async () => {
    const { attempt, load, lines } = await openInPesos();
    expect((await attempt('products', 'set-up/siigo-productos.xlsx')).stderr).toMatch(
      /1 problem[^]*Row 4, tax_pct[^]*--blank-tax/,
    );
    await load('products', 'set-up/siigo-productos.xlsx', '--blank-tax', 'zero');
    expect(await lines('products', 'code', 'tax_pct', 'price')).toEqual([
      'A100 19 2000',
      'A200 5 10000',
      'A300 0 2400',
    ]);
    expect(await lines('prices', 'price_list', 'price')).toEqual([
      '1 2000',
      '2 1900',
      '1 10000',
      '2 9800',
      '1 2400',
      '2 2350',
    ]);
  });
});

test.each([
  ['xero-items.csv', ['A100 Cola 330 ml 0.55 240 20 ', 'A300 Rice 500 g 0.95 80 0 ']],
  ['quickbooks-products.csv', ['A100 Cola 12 oz 0.55 240  Drinks', 'A300 Rice 1 lb 0.95 80 0 ']],
  ['odoo-products.xlsx', ['A100 Cola 330 ml 0.55 240  ', 'A300 Rice 500 g 0.95 80  ']],
])('the products in %s', async (name, products) => {
  const { load, lines } = await openCompany();
  await load('products', `set-up/${name}`);
  expect(await lines('products', 'code', 'name', 'price', 'stock', 'tax_pct', 'category')).toEqual(products);
  expect(await lines('prices')).toHaveLength(2);
});

test("Xero's contacts, of which one has no account number", async () => {
  const { load, lines } = await openCompany();
  expect((await load('customers', 'set-up/xero-contacts.csv')).stderr).toContain('WRENDELI (Wren Deli)');
  expect((await load('customers', 'set-up/xero-contacts.csv')).json).toMatchObject({ added: 0, changed: 0 });
  expect(await lines('customers', 'code', 'address', 'area', 'phone', 'terms_days')).toEqual([
    'LAMP01 12 Kirk Lane Leeds 0113 496 0000 30',
    'WRENDELI 3 Mill Row York 07700 900000 0',
  ]);
});

test('Cyrillic in its own code page is refused, not garbled', async () => {
  const { attempt } = await openCompany();
  expect(await attempt('customers', 'set-up/customers-1251.csv')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Windows-1251'),
  });
});
