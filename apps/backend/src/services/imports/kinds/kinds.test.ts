import path from 'node:path';

import { createWorld, type World } from '../../../../test/createWorld';
import { importerOf } from '../../../../test/importing';
import { changeCompany } from '../../companies';
import { issueSellerCode } from '../../sellers';

let world: World;
let load: ReturnType<typeof importerOf>['load'];
let records: ReturnType<typeof importerOf>['records'];

beforeEach(async () => {
  world = await createWorld();
  ({ load, records } = importerOf(world));
  await world.seed({
    customers: [{ code: 'C1', phone: '111', creditLimitCents: 50_000 }, { code: 'C2' }],
    products: [{ code: 'P1', stock: 10 }, { code: 'P2' }],
  });
});

const exportBatch = async () => {
  const { exitCode } = await world.sfr(
    'export',
    'orders',
    '--company',
    'acme',
    '--out',
    path.join(world.folder, 'out'),
  );
  expect(exitCode).toBe(0);
};

describe('customers', () => {
  test('a missing column leaves a value alone, a blank clears it, and a limit of 0 is not a blank', async () => {
    await load('customers', ['code,name,credit_limit', 'C1,One,', 'C2,Two,0', 'constructor,Three,5']);
    expect(await records('customers')).toMatchObject([
      { code: 'C1', name: 'One', phone: '111', credit_limit: null },
      { code: 'C2', credit_limit: 0 },
      { code: 'constructor', credit_limit: 5 },
    ]);
  });

  test('a repeated row is harmless, and a contradiction is refused', async () => {
    expect(await load('customers', ['code,name', 'C3,A', 'C3,A'])).toMatchObject({ added: 1 });
    await expect(load('customers', ['code,name', 'C4,A', 'C4,B'])).rejects.toThrow(/Row 3, name, "B": Row 2/);
  });

  test("a seller's edit outlives imports until a batch has carried it", async () => {
    const seller = await world.seller('S1');
    const [customer] = (await seller.get('/master')).body.customers;
    await seller.post('/customers', { customers: [{ ...customer, phone: '222', changed: ['phone'] }] }).expect(200);
    const file = ['code,name,phone', 'C1,Renamed,111'];

    expect((await load('customers', file)).notices).toEqual([expect.stringContaining('(C1)')]);
    expect((await records('customers'))[0]).toMatchObject({ name: 'Renamed', phone: '222' });

    await seller.order({ customerId: 'C1', lines: [{ productId: 'P1', qty: 1, unitPrice: 10 }] });
    await exportBatch();
    await load('customers', file);
    expect((await records('customers'))[0]).toMatchObject({ phone: '111' });
  });

  test('an earlier code still names its customer, in every kind', async () => {
    const alias = { companyId: 'acme', code: 'OLD', customerId: 'C1' };
    await world.backend.db.write('acme', (sql) => sql.insertInto('customerAliases').values(alias).execute());

    expect(await load('customers', ['code,name', 'OLD,Renamed'])).toMatchObject({ added: 0, changed: 1 });
    await load('customers', ['code,name', 'C1,Current', 'OLD,Stale']);
    await load('routes', ['seller,customer,weekday', 'S1,OLD,1']);
    await load('portfolio', ['customer,due_date,balance', 'OLD,2027-01-01,5']);
    expect(await records('routes')).toMatchObject([{ customer: 'C1', customer_name: 'Current' }]);
    expect(await records('portfolio')).toMatchObject([{ customer: 'C1' }]);
  });

  test('a seller who is added later gets the customers that named them', async () => {
    const { notices } = await load('customers', ['code,name,seller', 'C1,One,S9', 'C2,Two,S8']);
    expect(notices).toEqual([expect.stringContaining('S9, S8')]);
    const seller = await world.seller('S9');
    expect((await seller.get('/master')).body.customers).toMatchObject([{ code: 'C1' }]);
  });
});

describe('stock', () => {
  const stockOnPhoneAfter = async (file: string[], options = {}) => {
    const seller = await world.seller('S1');
    await seller.order({ customerId: 'C1', lines: [{ productId: 'P1', qty: 3, unitPrice: 10 }] });
    await exportBatch();
    world.clock.set('2027-01-07T15:00:00Z');
    await load(file[0]!.startsWith('code') ? 'products' : 'stock', file, options);
    return (await seller.get('/master')).body.products.find(({ code }: { code: string }) => code === 'P1').stock;
  };

  test.each([
    ["a count allows for yesterday's batch", ['product,stock', 'P1,7'], {}, 7],
    ['also when it repeats the last figure', ['product,stock', 'P1,10'], {}, 10],
    ['also in a products file', ['code,name,stock', 'P1,Product P1,10'], {}, 10],
    ['unless it says that it does not', ['product,stock', 'P1,10'], { throughBatch: 0 }, 7],
    ["or is of the batch's own day", ['product,stock', 'P1,10'], { asOf: '2027-01-06' }, 7],
    ['a file without stock is no count', ['code,name', 'P1,Renamed'], {}, 7],
    ['nor is our own download', ['product,stock,seen_batch', 'P1,10,0'], {}, 7],
  ])('%s', async (_title, file, options, stock) => {
    expect(await stockOnPhoneAfter(file, options)).toBe(stock);
  });

  test('a batch that has not been made is refused', () =>
    expect(load('stock', ['product,stock', 'P1,1'], { throughBatch: 4 })).rejects.toThrow('no batch 4'));
});

test("a product's price is its default one, and a list is the same in any letter case", async () => {
  await load('products', ['code,name,price', 'P1,One,2.5', 'P2,Two,']);
  await load('prices', ['product,price_list,price', 'P1,Wholesale,2', 'P2,WHOLESALE,9']);
  expect((await records('prices')).map(({ product, price_list, price }) => [product, price_list, price])).toEqual([
    ['P1', 'Wholesale', 2],
    ['P1', 'default', 2.5],
    ['P2', 'Wholesale', 9],
    ['P2', 'default', 10],
  ]);
});

test('allowed products are replaced only for the sellers in the file', async () => {
  await load('allowed', ['seller,product', 'S1,P1', 'S2,P1']);
  expect(await load('allowed', ['seller,product', 'S1,P2'])).toMatchObject({ added: 1, removed: 1 });
  expect(await records('allowed')).toMatchObject([
    { seller: 'S1', product: 'P2' },
    { seller: 'S2', product: 'P1' },
  ]);
});

describe('routes', () => {
  test('only the days in the file are replaced, and a date beats a weekday', async () => {
    await load('routes', ['seller,customer,weekday,name', 'S1,C2,lunes,North', 'S1,C1,Mon,', 'S1,C1,2,South']);
    await load('routes', ['seller,customer,weekday,date', 'S1,C2,Tuesday,', 'S1,C1,1,2027-01-11']);
    expect(await records('routes')).toMatchObject([
      { weekday: 1, customer: 'C2', sequence: 1, name: 'North' },
      { weekday: 1, customer: 'C1', sequence: 2, name: 'North' },
      { weekday: 2, customer: 'C2', name: 'South' },
      { weekday: null, date: '2027-01-11', customer: 'C1' },
    ]);
  });

  test('a day that a phone has begun follows a change', async () => {
    const seller = await world.seller('S1');
    await load('routes', ['seller,customer,weekday', 'S1,C1,Wednesday']);
    await seller.get('/master').expect(200);
    await load('routes', ['seller,customer,weekday', 'S1,C2,Wednesday']);
    expect((await seller.get('/master')).body.visits).toMatchObject([
      { date: '2027-01-06', customerId: 'C2' },
      { date: '2027-01-13', customerId: 'C2' },
    ]);
  });

  test('a stop needs a day', () =>
    expect(load('routes', ['seller,customer,weekday', 'S1,C1,'])).rejects.toThrow('Give a date or a weekday'));
});

test('history replaces whole orders, each of one customer and day', async () => {
  const headings = 'order,customer,date,product,qty';
  await load('history', [
    `${headings},unit_price`,
    'A,C1,2026-12-01,P1,1,5',
    'A,C1,2026-12-01,P2,2,5',
    'B,C2,2026-12-02,P1,3,5',
  ]);
  expect(await load('history', [headings, 'A,C1,2026-12-01,P2,9'])).toMatchObject({ changed: 1, removed: 1 });
  expect(await records('history')).toMatchObject([
    { order: 'A', product: 'P2', qty: 9, unit_price: 5 },
    { order: 'B', qty: 3 },
  ]);
  await expect(load('history', [headings, 'C,C1,2026-12-01,P1,1', 'C,C2,2026-12-01,P2,1'])).rejects.toThrow('Row 3');
});

test('a new reason goes last and counts as visited', async () => {
  const before = await records('reasons');
  await load('reasons', ['code,label,requires_note', 'rain,Rain,sí']);
  expect(await records('reasons')).toMatchObject([
    ...before,
    { code: 'rain', requires_note: true, asks_follow_up: false, visited: true, active: true },
  ]);
});

describe('codes as people type them', () => {
  test('another letter case, or lost zeros, name the same record', async () => {
    await load('customers', ['code,name,tax_id', '007,Bond,900100200-1']);
    expect(await load('customers', ['code,name', 'c1,One', '7,Bond'])).toMatchObject({ added: 0, changed: 1 });
    expect(await load('products', ['code,name', 'p1,One'])).toMatchObject({ added: 0, changed: 1 });
    await load('history', ['order,customer,date,product,qty', 'A,c2,2026-12-01,p2,1', 'B,900.100.200,2026-12-01,P1,1']);
    expect(await records('history')).toMatchObject([{ customer: 'C2', product: 'P2' }, { customer: '007' }]);
  });

  test('a list with no codes updates the customers that it names', async () => {
    await load('customers', ['code,name,tax_id', 'C1,One,900100200-1']);
    await load('customers', ['NIT,Nombre', '900.100.200,Uno', ',Tienda Nueva 1', ',Tienda Nueva 2']);
    expect((await records('customers')).map(({ code, name }) => `${code} ${name}`)).toEqual([
      'C1 Uno',
      expect.stringMatching(/^C2 /),
      'TIENDAN2 Tienda Nueva 2',
      'TIENDANU Tienda Nueva 1',
    ]);
  });

  test('a barcode loses its spaces and its ".0", and one that is shared gets a notice', async () => {
    await load('products', ['code,name,barcode', 'P1,One,7 701234 000019']);
    const { notices } = await load('products', ['code,name,barcode', 'P2,Two,7701234000019.0']);
    expect(notices).toEqual([expect.stringContaining('7701234000019 (P1, P2)')]);
  });
});

describe('price lists', () => {
  const prices = async () =>
    (await records('prices')).map(({ product, price_list, price }) => `${product} ${price_list} ${price}`);

  test('prices that name no list go in the one that is given', async () => {
    await load('prices', ['SKU,Price', 'P1,7'], { priceList: 'Trade' });
    await load('products', ['code,name,price', 'P2,Two,8'], { priceList: 'trade' });
    await load('prices', ['SKU,Price', 'P1,11.123456']);
    expect(await prices()).toEqual(['P1 Trade 7', 'P1 default 11.1235', 'P2 Trade 8', 'P2 default 10']);
  });

  test('named lists alone do not tick Prices, until one is the default in any letter case', async () => {
    world = await createWorld();
    ({ load, records } = importerOf(world));
    const desk = await world.desk();
    const isTicked = async () => (await desk.get('/overview')).body.loaded.prices;
    await load('products', ['code,name', 'P1,One']);

    expect((await load('prices', ['product,price_list,price', 'P1,Retail,2'])).notices.join()).toContain(
      '"No price": P1',
    );
    expect(await isTicked()).toBe(false);
    expect(await changeCompany(world.backend, world.company, { defaultPriceListId: 'retail' })).toMatchObject({
      defaultPriceListId: 'Retail',
    });
    expect(await isTicked()).toBe(true);
  });

  test('replacing a default list that is in use needs confirming', () =>
    expect(load('prices', ['code,Trade,Retail', 'P1,1,2'], { priceList: 'Retail' })).rejects.toThrow(
      /confirming[^]*Retail becomes/,
    ));
});

test('imported sellers sign in once they are given a code, and a key needs more than the import scope', async () => {
  await load('sellers', ['Código;Vendedor', '01;Primera ruta']);
  expect(await load('sellers', ['code,name', '1,Renamed'])).toMatchObject({ added: 0, changed: 1 });
  const { accessCode, oneTimeCode } = await issueSellerCode(world.backend, world.company, '01', 'provider');
  await world.request.post('/auth/login').send({ accessCode, secret: oneTimeCode }).expect(200);

  const key = await world.apiKey(world.company, ['import']);
  for (const kind of ['sellers', 'accounting_codes']) await key.post(`/imports/${kind}`, { rows: [] }).expect(403);
});

test('accounting codes are set and cleared, and a shared one gets a notice', async () => {
  const { notices } = await load('accounting_codes', ['Cliente;Código contable', 'C1;1305', 'c2;1305']);
  expect(notices).toEqual([expect.stringContaining('1305 (C1, C2)')]);
  await load('accounting_codes', ['customer,product,accounting_code', 'C2,,', ',P1,4135']);
  expect(await records('accounting_codes')).toMatchObject([
    { customer: 'C1', accounting_code: '1305' },
    { product: 'P1', accounting_code: '4135' },
  ]);
});
