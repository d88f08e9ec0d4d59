import { randomUUID } from 'node:crypto';

import { createSellerClient } from '@sfr/client';
import type { CustomerUpload } from '@sfr/contract';
import { generateCompany } from '@sfr/sample';
import { FAKE_SELLER, startFakeApi } from '@sfr/sample/fake-api';
import supertest from 'supertest';

import { loadSample } from '../../test/loadSample';
import { openWorld } from '../../test/openWorld';
import { type GivenOrder, orderOf } from '../../test/orderOf';
import { addSeller, endSellerSignIns } from '../services/sellers';

// What a phone may count on from any server: the spec's six calls, through the phone's own client.

const productsIn = ({ products, stock }) =>
  products.map((product, index) => ({ ...product, stock: stock?.[index] ?? product.stock }));

const sample = generateCompany({
  seed: 3,
  today: '2027-01-06',
  size: { products: 24, customers: 14, documents: 30, sellers: 1 },
});
const companyId = sample.company.id;
const credentials = { accessCode: FAKE_SELLER.accessCode, secret: FAKE_SELLER.password };

const startRealBackend = async () => {
  const world = await openWorld({
    company: { ...sample.company, ageingEdges: undefined, defaultPriceListId: undefined, trackingEnabled: true },
  });
  await addSeller(world.backend, [world.company], sample.sellers[0]!, FAKE_SELLER);
  await loadSample(world.backend, world.company, sample);
  const expireSignIns = () => endSellerSignIns(world.backend, world.company, FAKE_SELLER.sellerCode, 'provider');
  return { url: world.url, expireSignIns, stop: world.close };
};

const newCustomer = (name: string): CustomerUpload => ({
  id: randomUUID(),
  serverId: null,
  name,
  ...{ taxId: '', contact: '', phone: '', address: '', area: '', priceListId: null, lat: null, lng: null },
});

describe.each([
  ['the backend', startRealBackend],
  ['the fake API', () => startFakeApi([sample])],
])('%s', (_name, start) => {
  let server: Awaited<ReturnType<typeof start>>;
  beforeAll(async () => {
    server = await start();
  });
  afterAll(() => server.stop());

  const signIn = async () => {
    const client = createSellerClient(server.url);
    const session = await client.signIn(credentials);
    const api = client.forCompany({ token: session.token, companyId });
    const master = await api.getMaster();
    const product = productsIn(master).find(({ stock, active }) => active && stock > 50)!;
    const order = (given: Partial<GivenOrder> = {}) =>
      orderOf({
        customerId: master.customers![0]!.id,
        lines: [{ productId: product.id, qty: 3 }],
        taxRate: sample.company.taxRate,
        ...given,
      });
    const headers = { Authorization: `Bearer ${session.token}`, 'X-Company-Id': companyId };
    return { session, api, master, product, order, headers };
  };

  test('signs a seller in, and tells an unknown code from a wrong password', async () => {
    expect((await signIn()).session).toMatchObject({
      sellerCode: 'S01',
      companies: [{ id: companyId, taxRate: sample.company.taxRate }],
    });
    const login = (body: object) =>
      supertest(server.url)
        .post('/auth/login')
        .send({ ...credentials, ...body });
    expect((await login({ accessCode: 'NOPE' }).expect(401)).body).toMatchObject({
      code: 'unknown_access_code',
      message: 'Access code not recognised',
    });
    await login({ secret: 'a guess' }).expect(401, /wrong_credentials/);
    await login({ accessCode: credentials.accessCode.toLowerCase().replaceAll('-', ' ') }).expect(200);
  });

  test('sends master data and history that hang together', async () => {
    const { api, master } = await signIn();
    const idsOf = (rows: { id: string }[] = []) => rows.map(({ id }) => id);
    const { history } = await api.getHistory();

    expect(master.products).toHaveLength(24);
    expect(master.prices).toHaveLength(sample.prices.length);
    expect(master.invoices).toHaveLength(sample.invoices.length);
    expect(history).toHaveLength(sample.pastOrders.flatMap(({ lines }) => lines).length);
    expect(master.routes).toContainEqual(expect.objectContaining({ date: sample.today }));
    expect(idsOf(master.routes)).toEqual(expect.arrayContaining(master.visits!.map((visit) => visit.routeId)));
    const named = [...master.visits!, ...master.invoices!, ...history].map((row) => row.customerId);
    expect(idsOf(master.customers)).toEqual(expect.arrayContaining(named));
  });

  test('takes a repeated order once, and rejects a bad one alone', async () => {
    const { api, product, order } = await signIn();
    const [bad, good] = [order({ total: 1 }), order()];
    const expected = [
      { id: bad.id, status: 'rejected', reason: expect.stringMatching(/do not add up/) },
      { id: good.id, status: 'accepted', reason: null },
    ];
    expect(await api.upload('orders', [bad, good])).toMatchObject(expected);
    expect(await api.upload('orders', [bad, good])).toMatchObject(expected);
    expect(productsIn(await api.getMaster()).find(({ id }) => id === product.id)!.stock).toBe(product.stock - 3);
    expect(await api.upload('orders', [order({ id: bad.id })])).toMatchObject([{ status: 'accepted' }]);
  });

  test('gives a new customer one server id, under which orders and edits reach it', async () => {
    const { api, order } = await signIn();
    const kiosk = newCustomer('Corner kiosk');
    const [created, refused] = await api.upload('customers', [kiosk, newCustomer(' ')]);
    const serverId = created!.serverId!;
    expect(refused).toMatchObject({ status: 'rejected', reason: expect.stringMatching(/business name/) });
    expect(await api.upload('customers', [kiosk])).toEqual([created]);

    await api.upload('customers', [{ ...kiosk, serverId, changed: ['phone'], phone: '777', name: 'Not changed' }]);
    expect(await api.upload('orders', [order({ customerId: serverId })])).toMatchObject([{ status: 'accepted' }]);
    const kiosks = (await api.getMaster()).customers!.filter(({ name }) => name === 'Corner kiosk');
    expect(kiosks).toMatchObject([{ id: serverId, serverId, phone: '777', creditLimit: null }]);
  });

  test('counts pings, and refuses an oversized batch, another company and an ended sign-in', async () => {
    const { headers, order } = await signIn();
    const post = (path: string, body: object) =>
      supertest(server.url).post(`/companies/${path}`).set(headers).send(body);
    const pings = [{ id: 'a', lat: 4.6, lng: -74.1, accuracy: 5, at: '2027-01-06T14:00:00Z' }];

    await post(`${companyId}/locations`, { pings }).expect(200, { accepted: 1 });
    await post(`${companyId}/orders`, { orders: Array.from({ length: 51 }, () => order()) }).expect(413);
    await post('another/locations', { pings }).expect(403);
    await server.expireSignIns();
    await post(`${companyId}/locations`, { pings }).expect(401, /session_expired/);
  });
});
