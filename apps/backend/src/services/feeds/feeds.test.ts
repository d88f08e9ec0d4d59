import { feedsApi } from '@sfr/contract';

import { createWorld } from '../../../test/createWorld';
import { noSaleOf } from '../../../test/visitsWorld';

const setUp = async () => {
  const world = await createWorld();
  await world.seed({ customers: ['C1', 'C2', 'C.3'].map((code) => ({ code })), products: [{ code: 'P1' }] });
  const portal = await world.apiKey();

  /** Reads a feed to its end, two rows at a time. */
  const readFeed = async (feed: 'orders' | 'visits' | 'customers', from = '0') => {
    const rows = [];
    for (let cursor = from; ;) {
      const { body } = await portal.get(`/feeds/${feed}`).query({ cursor, limit: 2 }).expect(200);
      feedsApi[feed].answer.parse(body);
      if (body.rows.length === 0) return { rows, cursor: body.cursor };
      expect(body.rows.length).toBeLessThanOrEqual(2);
      rows.push(...body.rows);
      cursor = body.cursor;
    }
  };
  return { world, portal, readFeed, seller: await world.seller('S1') };
};

test('the orders feed gives each order once, and again when it changes', async () => {
  const { world, seller, readFeed } = await setUp();
  for (const qty of [1, 2, 3]) await seller.order({ customerId: 'C1', lines: [{ productId: 'P1', qty }] });

  const first = await readFeed('orders');
  expect(first.rows.map((order) => order.total)).toEqual([11.9, 23.8, 35.7]);
  expect(first.rows[1]).toMatchObject({
    customerCode: 'C1',
    lines: [{ productCode: 'P1', qty: 2, net: 20, tax: 3.8 }],
  });

  // One write changes all three, so a page ends inside it.
  await world.sfr('export', 'orders', '--company', 'acme', '--out', `${world.folder}/out`);
  const second = await readFeed('orders', first.cursor);
  expect(second.rows.map(({ id, state }) => [id, state])).toEqual(first.rows.map(({ id }) => [id, 'exported']));
});

test("the customers feed gives a seller's edit after the cursor", async () => {
  const { seller, readFeed } = await setUp();
  const first = await readFeed('customers');
  expect(first.rows.map((customer) => customer.code).sort()).toEqual(['C.3', 'C1', 'C2']);

  await seller.post('/customers', { customers: [{ id: 'C2', serverId: 'C2', changed: ['phone'], phone: '555-0100' }] });
  expect((await readFeed('customers', first.cursor)).rows).toMatchObject([{ code: 'C2', phone: '555-0100' }]);
});

test('a cursor from before a restore brings what the restore put back', async () => {
  const { world, seller, readFeed } = await setUp();
  await world.sfr('backup', `${world.folder}/backup.sqlite`);
  await seller.post('/customers', { customers: [{ id: 'C2', serverId: 'C2', changed: ['phone'], phone: '555-0100' }] });
  const before = await readFeed('customers');
  expect(await world.sfr('restore', `${world.folder}/backup.sqlite`)).toMatchObject({ exitCode: 0 });

  const after = await readFeed('customers', before.cursor);
  expect(after.rows.find(({ code }) => code === 'C2')).toMatchObject({ phone: '' });
  expect((await readFeed('customers', after.cursor)).rows).toEqual([]);
});

test("a cursor in the first release's form carries on", async () => {
  const { seller, readFeed } = await setUp();
  const { cursor } = await readFeed('customers');
  await seller.post('/customers', { customers: [{ id: 'C2', serverId: 'C2', changed: ['phone'], phone: '555-0100' }] });
  expect((await readFeed('customers', cursor.replace(/^\w+:/, ''))).rows).toMatchObject([{ code: 'C2' }]);
});

test('the visits feed follows a visit from ordered back to pending', async () => {
  const { seller, readFeed } = await setUp();
  const { id } = await seller.order({ customerId: 'C1', lines: [{ productId: 'P1' }] });
  const first = await readFeed('visits');
  expect(first.rows).toMatchObject([{ sellerCode: 'S1', customerId: 'C1', date: '2027-01-06', status: 'ordered' }]);

  await seller.delete(`/orders/${id}`).expect(204);
  expect((await readFeed('visits', first.cursor)).rows).toMatchObject([{ customerId: 'C1', status: 'pending' }]);
});

test('a page of visits ends at its limit, also inside one upload', async () => {
  const { seller, readFeed } = await setUp();
  await seller.post('/visits', { visits: ['C1', 'C2', 'C.3'].map((customer) => noSaleOf(customer, 'PRICE')) });
  await seller.order({ customerId: 'C1', date: '2027-01-05', lines: [{ productId: 'P1' }] });

  const { rows } = await readFeed('visits');
  expect(rows.map(({ customerId, status }) => `${customerId} ${status}`).sort()).toEqual([
    'C.3 no_sale',
    'C1 no_sale',
    'C1 ordered',
    'C2 no_sale',
  ]);
});

test("positions are GeoJSON, and a track covers the company's own day", async () => {
  const { world, seller, portal } = await setUp();
  await world.sfr('company', 'set', 'acme', '--tracking', 'on');
  const pings = ['2027-01-05T04:59:00Z', '2027-01-05T05:00:00Z', '2027-01-06T04:59:00Z', '2027-01-06T14:00:00Z'].map(
    (at, index) => ({ id: `ping-${index}`, lat: 4 + index, lng: -74, accuracy: 5, at }),
  );
  await seller.post('/locations', { pings }).expect(200);

  const latest = await portal.get('/positions').expect(200);
  expect(latest.body.features).toMatchObject([
    { geometry: { type: 'Point', coordinates: [-74, 7] }, properties: { sellerCode: 'S1' } },
  ]);
  const track = await portal.get('/tracks?day=2027-01-05').expect(200);
  expect(track.body.features[0].geometry).toEqual({
    type: 'LineString',
    coordinates: [
      [-74, 5],
      [-74, 6],
    ],
  });
  expect((await portal.get('/tracks?seller=S2').expect(200)).body.features).toEqual([]);
});

test('a cursor that we never gave is refused', async () => {
  const { portal } = await setUp();
  const { body } = await portal.get('/feeds/orders?cursor=yesterday').expect(400);
  expect(body.message).toMatch(/cursor/);
});

test('the OpenAPI document describes the calls', async () => {
  const { world } = await setUp();
  const { body } = await world.request.get('/office/openapi.json').expect(200);
  const { parameters, responses } = body.paths['/office/companies/{companyId}/feeds/orders'].get;
  expect(parameters.map(({ name }) => name).sort()).toEqual(['companyId', 'cursor', 'limit']);
  expect(responses['2XX'].content['application/json'].schema.required).toEqual(['rows', 'cursor']);
});
