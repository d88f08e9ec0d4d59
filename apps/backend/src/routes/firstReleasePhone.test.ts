import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

import { PASSWORD } from '../../test/createWorld';
import { importerOf } from '../../test/importing';
import { openExportWorld } from '../../test/openExportWorld';

// Recorded from the phone of 0.1.0, and never written again: a day's uploads, and the JSON Schemas of what it can read.
const { uploads, answers } = JSON.parse(readFileSync(path.join(__dirname, '../../fixtures/phone-0.1.0.json'), 'utf8'));

const read = (call: string, { body }) => z.fromJSONSchema(answers[call]).parse(body);

const setUp = async () => {
  const world = await openExportWorld({ company: { trackingEnabled: true } });
  const replay = async () => {
    const answered = [];
    for (const { method, path: call, body } of uploads) {
      const answer = await world.seller[method](call, body).expect(body ? 200 : 204);
      if (body) answered.push(read(call.slice(1), answer));
    }
    return answered;
  };
  const download = async (call: string, query = '') =>
    read(call, await world.seller.get(`/${call}${query}`).expect(200));
  return { ...world, replay, download };
};

test('all that a first-release phone uploads is taken, and taken once', async () => {
  const { replay, download } = await setUp();
  const statuses = (await replay()).flatMap(({ results = [] }) => results.map(({ status }) => status));
  expect(statuses).toEqual(Array(6).fill('accepted'));
  await replay();

  const master = await download('master');
  expect(master).toMatchObject({
    customers: [{ code: 'C1', phone: '555 0100' }, { code: 'C2' }, { name: 'New shop' }],
    products: [{ id: 'P1', stock: 997 }, { id: 'P2' }],
    uninvoiced: [{ total: 35.7 }],
  });
  expect(master.visits).toContainEqual(expect.objectContaining({ status: 'no_sale', note: 'Back on Friday' }));
});

test('it can read every answer of a company that uses what came later', async () => {
  const world = await setUp();
  const { load } = importerOf(world);
  await load('products', ['code,name,tax_pct,category,case_qty', 'P2,Oats,5,Cereals,12']);
  await load('prices', ['product,price_list,price,min_qty', 'P2,default,9,12']);
  await load('customers', ['code,name,status,tax_exempt', 'C3,School,blocked,yes']);
  await load('routes', ['seller,customer,weekday', 'S1,C1,Wednesday', 'S1,C3,Wednesday']);
  await load('portfolio', ['customer,number,due_date,balance', 'C1,F1,2026-12-01,100', 'C2,,2026-12-01,-5']);
  await world.replay();
  await world.pay();
  await world.order({ lines: [{ productId: 'P2' }] });

  const credentials = { accessCode: world.seller.accessCode, secret: PASSWORD };
  expect(read('login', await world.request.post('/auth/login').send(credentials)).sellerCode).toBe('S1');
  expect((await world.download('portfolio')).invoices).toHaveLength(2);
  expect((await world.download('history')).history).toHaveLength(2);

  const { versions } = await world.download('master');
  await world.order();
  const known = Object.entries(versions).map(([section, version]) => `${section}.${version}`);
  const later = await world.download('master', `?known=${known.join(',')}`);
  expect([later.products, later.stock]).toEqual([undefined, [996, 999]]);
});

test('it would refuse a download with a version that it does not know', async () => {
  const { body } = await (await setUp()).seller.get('/master');
  expect(() => read('master', { body: { ...body, versions: { ...body.versions, collected: '1' } } })).toThrow();
});
