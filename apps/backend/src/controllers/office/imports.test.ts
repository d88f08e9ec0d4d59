import { randomUUID } from 'node:crypto';

import { importResultSchema } from '@sfr/contract';

import { createWorld, type World } from '../../../test/createWorld';

let world: World;
let desk: Awaited<ReturnType<World['desk']>>;

beforeEach(async () => {
  world = await createWorld();
  desk = await world.desk();
  await world.seed({
    customers: [
      { code: 'C1', name: 'Café 100%', phone: '+57 300 123 4567' },
      { code: 'C2', name: 'Corner Shop' },
    ],
    products: [{ code: 'P1', name: 'Green tea' }, { code: 'P2' }],
  });
});

const list = async (path: string) => (await desk.get(`/data/${path}`).expect(200)).body;

describe('a portal with an API key', () => {
  test('pushes each kind as JSON, to its own company only', async () => {
    const other = await world.addCompany('other');
    const portal = await world.apiKey(other);
    const rows = {
      customers: { code: 'C1', name: 'Theirs', credit_limit: 1.5, lat: null },
      products: { code: 'P1', name: 'Theirs', active: false, price: 1.234 },
      prices: { product: 'P1', price_list: 'bulk', price: 1 },
      stock: { product: 'P1', stock: 5 },
      allowed: { seller: 'S1', product: 'P1' },
      routes: { seller: 'S1', customer: 'C1', weekday: 3 },
      reasons: { code: 'rain', label: 'Rain' },
      portfolio: { customer: 'C1', balance: -5, issue_date: '2027-01-01', kind: 'payment' },
      history: { order: 'A', customer: 'C1', date: '2026-12-01', product: 'P1', qty: 2 },
    };
    for (const [kind, row] of Object.entries(rows)) {
      importResultSchema.parse((await portal.post(`/imports/${kind}`, { rows: [row] }).expect(200)).body);
      expect((await portal.get(`/data/${kind}`)).body.rows).toContainEqual(expect.objectContaining(row));
    }
    expect((await list('customers')).rows[0]).toMatchObject({ code: 'C1', name: 'Café 100%' });
    expect((await desk.get('/imports')).body.count).toBe(0);
  });

  test('is told of every bad value and unknown key', async () => {
    const portal = await world.apiKey();
    const rows = [{ code: 'C3', name: 'A', creditLimit: 5 }, { code: 'C4' }];
    const { body } = await portal.post('/imports/customers', { rows }).expect(400);
    expect(body.details.problems).toMatchObject([
      { row: 1, value: 'creditLimit' },
      { row: 2, column: 'name' },
    ]);
    await portal.post('/imports/constructor', { rows }).expect(400);
  });
});

test('a file is previewed, imported, logged and undone', async () => {
  const file = 'Who;Due;Owing\nCorner;2027-01-01;5,50';
  const query = 'name=debts.csv&map=customer%3DWho&map=balance%3DOwing';
  const preview = async () => (await desk.job(desk.post(`/imports/portfolio/preview?${query}`, file))).result;

  expect(await preview()).toMatchObject({ problemCount: 1, portfolio: { accounts: [{ state: 'unknown' }] } });
  await desk
    .put('/portfolio-accounts', { accounts: [{ account: 'Corner', action: 'match', customer: 'C9' }] })
    .expect(400);
  await desk
    .put('/portfolio-accounts', { accounts: [{ account: 'Corner', action: 'match', customer: 'C2' }] })
    .expect(204);
  expect(await preview()).toMatchObject({ problemCount: 0, added: 1 });
  expect((await list('portfolio')).count).toBe(0);

  await desk.job(desk.post(`/imports/portfolio/file?${query}`, file));
  const [entry] = (await desk.get('/imports')).body.rows;
  expect(entry).toMatchObject({ source: 'debts.csv', importedBy: 'office@example.com', added: 1, canUndo: true });

  await desk.delete(`/imports/portfolio/${entry.position + 1}`).expect(409);
  await desk.delete(`/imports/portfolio/${entry.position}`).expect(204);
  expect((await desk.get('/imports')).body.rows).toMatchObject([{ canUndo: false, undoneAt: expect.any(String) }]);
});

test('a file that is no table fails its job with the cause', async () => {
  const { failure } = await desk.job(desk.post('/imports/customers/file', '%PDF-1.7\n'));
  expect(failure).toMatchObject({ code: 'invalid', message: expect.stringContaining('CSV or XLSX') });
});

test('a template has the columns of its kind', async () => {
  expect((await desk.get('/imports/stock/template').expect(200)).text.trim()).toBe('product,stock');
});

test('tables are searched by every word, names beside codes included, and paged', async () => {
  expect(await list('customers?search=shop+CORNER')).toMatchObject({ count: 1, rows: [{ code: 'C2' }] });
  expect(await list('customers?search=%25')).toMatchObject({ count: 1, rows: [{ code: 'C1' }] });
  for (const search of ['cafe', 'CAFÉ', 'cafe\u0301']) {
    expect(await list(`customers?search=${encodeURI(search)}`)).toMatchObject({ count: 1, rows: [{ code: 'C1' }] });
  }
  expect((await list('customers?search=%2B57')).count).toBe(1);
  for (const search of ['*', '?', '.', '[C]', '(', '\\', '^C']) {
    expect((await list(`customers?search=${encodeURIComponent(search)}`)).count).toBe(0);
  }
  expect(await list('prices?search=tea')).toMatchObject({ rows: [{ product: 'P1', product_name: 'Green tea' }] });
  expect(await list('products?page=1&pageSize=1')).toMatchObject({ count: 2, rows: [{ code: 'P2' }] });
});

test("a seller's new customer is marked with its likely duplicates, and the desk can correct it", async () => {
  const seller = await world.seller('S1');
  const [known] = (await seller.get('/master')).body.customers;
  const created = { ...known, id: randomUUID(), serverId: null, name: 'corner shop', phone: '3001234567' };
  await seller.post('/customers', { customers: [created] }).expect(200);

  const { rows } = await list('customers?createdBySellers=true');
  expect(rows).toMatchObject([
    { created_by: 'S1', likely_duplicates: 'C2 Corner Shop (same name); C1 Café 100% (same phone)' },
  ]);
  await desk.put('/data/customers', { record: { code: rows[0].code, name: 'Kiosk' }, isNew: false }).expect(200);
  expect((await list('customers?search=Kiosk')).count).toBe(1);
});

test('adding a record never overwrites one', async () => {
  await desk.put('/data/customers', { record: { code: 'C2', name: 'Other' }, isNew: true }).expect(409);
  expect((await list('customers?search=C2')).rows).toMatchObject([{ name: 'Corner Shop' }]);
});

test('one stop is added, corrected and removed without disturbing its route', async () => {
  const stop = (customer: string, rest = {}) => ({ seller: 'S1', customer, weekday: 1, ...rest });
  await desk.put('/data/routes', { record: stop('C2', { name: 'North' }), isNew: true }).expect(200);
  await desk.put('/data/routes', { record: stop('C1'), isNew: true }).expect(200);
  await desk.put('/data/routes', { record: stop('C2', { name: 'Old town' }), isNew: false }).expect(200);
  expect((await list('routes')).rows).toMatchObject([
    { customer: 'C2', sequence: 1, name: 'Old town' },
    { customer: 'C1', sequence: 2, name: 'Old town' },
  ]);

  await desk.post('/data/routes/removals', { record: stop('C2') }).expect(204);
  await desk.post('/data/routes/removals', { record: stop('C2') }).expect(404);
  expect((await list('routes')).rows).toMatchObject([{ customer: 'C1' }]);
});

test('one allowed product or price is added or removed alone', async () => {
  for (const product of ['P1', 'P2']) {
    await desk.put('/data/allowed', { record: { seller: 'S1', product }, isNew: true }).expect(200);
  }
  await desk.post('/data/allowed/removals', { record: { seller: 'S1', product: 'P2' } }).expect(204);
  await desk.post('/data/prices/removals', { record: { product: 'P1', price_list: 'default' } }).expect(204);
  expect((await list('allowed')).rows).toMatchObject([{ product: 'P1' }]);
  expect((await list('prices')).rows).toMatchObject([{ product: 'P2' }]);
});
