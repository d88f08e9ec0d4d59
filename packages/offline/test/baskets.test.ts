import { inEnglish } from '@sfr/messages';

import { changeCompany } from '../../../apps/backend/src/services/companies';
import { readOfficeOrders } from '../../../apps/backend/src/services/orders/officeOrders';
import { createWorld } from '../../../apps/backend/test/createWorld';
import { importerOf } from '../../../apps/backend/test/importing';
import { PASSWORD, START } from '../../../apps/backend/test/openWorld';
import {
  applySuggestion,
  confirmOrder,
  deleteOrder,
  downloadMaster,
  refreshPrices,
  removeLine,
  reopenOrder,
  repeatOrder,
  selectCustomerTimeline,
  selectLineNotices,
  selectOrder,
  selectOrders,
  selectPastOrders,
  selectVisit,
  setLine,
  setOrderDetails,
  startOrder,
  stepLine,
  syncAll,
  uploadWork,
} from '../src';

import { ANSWER_LOST, createTestPhone } from './createTestPhone';
import { draftOrder, failure, readyOrder, stockOf, TODAY } from './fakeSetUp';

const PRODUCTS = [
  'code,name,price,stock,tax_pct,case_qty',
  'RICE,Rice,100,50,0,12',
  'OATS,Oats,10.05,50,5,',
  'SOAP,Soap,21.05,50,,',
];

const setUp = async ({ company = {}, files = {} } = {}) => {
  const world = await createWorld({ company });
  const { load, ...importer } = importerOf(world);
  const seller = await world.seller('S1');
  await world.seed({ customers: [{ code: 'C1' }, { code: 'SCHOOL' }] });
  await load('customers', ['code,name,tax_exempt', 'SCHOOL,School,yes']);
  await load('products', PRODUCTS);
  for (const [kind, lines] of Object.entries(files)) await load(kind, lines);

  const phone = await createTestPhone({ serverAddress: world.url, now: world.backend.now });
  await phone.signInTo('acme', { accessCode: seller.accessCode, password: PASSWORD });
  await phone.run(syncAll());
  const received = () => world.backend.db.read((sql) => readOfficeOrders(sql, 'acme', [1, 2, 3]));
  return { world, seller, phone, load, received, ...importer };
};

describe('tax', () => {
  test("is each product's own, none for an exempt customer, and the same at the office and in history", async () => {
    const { phone, received } = await setUp();
    const basket = { RICE: 1, OATS: 10, SOAP: 2 };
    await readyOrder(phone, 'C1', basket);
    await readyOrder(phone, 'SCHOOL', basket);
    await phone.run(syncAll());

    // 100 at nothing, 100.50 at 5% and 42.10 at 19%.
    expect(await received()).toMatchObject([
      { state: 'waiting', subtotal: 242.6, tax: 0, taxRate: 0 },
      { state: 'waiting', subtotal: 242.6, tax: 13.03, total: 255.63 },
    ]);
  });

  test("in imported history follows the product's rate", async () => {
    const history = [
      'order,customer,date,product,qty,unit_price',
      '1,C1,2027-01-02,RICE,1,100',
      '1,C1,2027-01-02,SOAP,1,100',
    ];
    const { phone } = await setUp({ files: { history } });
    expect(selectCustomerTimeline(phone.state, 'C1')).toMatchObject([{ total: 219 }]);
  });

  test("from a first-release phone is the company's, so its order waits for the office", async () => {
    const { seller, received } = await setUp();
    await seller.order({ customerId: 'C1', lines: [{ productId: 'SOAP' }] });
    await seller.order({ customerId: 'C1', lines: [{ productId: 'SOAP' }, { productId: 'OATS' }] });
    await seller.order({ customerId: 'SCHOOL', lines: [{ productId: 'SOAP' }] });

    expect(await received()).toMatchObject([
      { state: 'held', stateReason: 'It was taken with tax, and the customer is exempt' },
      { state: 'held', tax: 3.8, stateReason: 'Oats was taken at a tax of 19%, and its rate is 5%' },
      { state: 'waiting' },
    ]);
  });

  test('is taken out of shelf prices, at the rate of each product', async () => {
    const { sfrImport, records } = await setUp();
    await sfrImport('products', ['code,name,price,tax_pct', 'TEA,Tea,45,21', 'SOAP,Soap,119,'], '--prices-include-tax');
    await sfrImport('products', ['code,name,price', 'OATS,Oats,105'], '--prices-include-tax');
    await sfrImport('prices', ['product,price_list,price,min_qty', 'TEA,default,36.3,6'], '--prices-include-tax');

    expect((await records('prices')).map(({ product, min_qty, price }) => [product, min_qty, price])).toEqual([
      ['OATS', null, 100],
      ['RICE', null, 100],
      ['SOAP', null, 100],
      ['TEA', null, 37.1901],
      ['TEA', 6, 30],
    ]);
  });
});

test('a new company in Chilean pesos bills whole pesos, and holds an order that has cents', async () => {
  const { phone, seller, received } = await setUp({
    company: { currency: 'CLP' },
    files: { products: ['code,name,price', 'SOAP,Soap,1127'] },
  });
  await readyOrder(phone, 'C1', { SOAP: 1 });
  await phone.run(uploadWork());
  await seller.order({ customerId: 'C1', lines: [{ productId: 'SOAP', unitPrice: 1_127 }] });

  expect(await received()).toMatchObject([
    { state: 'held', total: 1_341.13, stateWhy: { code: 'held_for_rounding' } },
    { state: 'waiting', total: 1_341 },
  ]);
});

describe('a price from a minimum quantity', () => {
  const prices = ['product,price_list,price,min_qty', 'RICE,default,90,12', 'RICE,default,100,1'];

  test('follows the quantity up and down, and is the list price at the office', async () => {
    const { phone, received } = await setUp({ files: { prices } });
    const orderId = await draftOrder(phone, 'C1', { RICE: 11 });
    const step = async (by: 1 | -1) => (await phone.run(stepLine({ orderId, productId: 'RICE', by }))).subtotal;
    expect([await step(1), await step(-1), await step(1)]).toEqual([1_080, 1_100, 1_080]);

    await phone.run(confirmOrder(orderId));
    await phone.run(uploadWork());
    expect(await received()).toMatchObject([{ subtotal: 1_080, priceDiffers: false }]);
  });

  test('reaches a phone that holds the ordinary prices already, and can be removed alone', async () => {
    const { world, phone, load, records } = await setUp();
    const orderId = await draftOrder(phone, 'C1', { RICE: 12 });
    await load('prices', prices);
    await phone.run(downloadMaster());
    expect(selectOrder(phone.state, orderId)?.subtotal).toBe(1_080);

    const record = { product: 'RICE', price_list: 'default', min_qty: 12 };
    await (await world.desk()).post('/data/prices/removals', { record }).expect(204);
    await phone.run(downloadMaster());
    expect(selectOrder(phone.state, orderId)?.subtotal).toBe(1_200);
    expect(await records('prices')).toHaveLength(3);
  });

  test('that is no cheaper is pointed out at its import', async () => {
    const { load } = await setUp();
    const { notices } = await load('prices', ['product,price_list,price,min_qty', 'RICE,default,1080,12']);
    expect(notices).toEqual([expect.stringMatching(/only below an ordinary price.*RICE/)]);
  });
});

describe('a draft', () => {
  test("keeps its customer's list after the customer has left the seller", async () => {
    const { world, phone, load, received } = await setUp({
      files: {
        prices: ['product,price_list,price', 'SOAP,wholesale,18'],
        customers: ['code,name,price_list', 'C1,One,wholesale'],
      },
    });
    const orderId = await draftOrder(phone, 'C1', { SOAP: 10 });
    await world.seller('S2');
    await load('customers', ['code,name,seller', 'C1,One,S2']);
    await phone.run(downloadMaster());
    await phone.run(confirmOrder(orderId));
    await phone.run(uploadWork());

    expect(await received()).toMatchObject([{ total: 214.2, priceDiffers: false }]);
  });

  test('loses no quick tap on plus, and its line goes at zero', async () => {
    const { phone } = await setUp();
    const orderId = await phone.run(startOrder('C1'));
    const step = (by: 1 | -1) => phone.run(stepLine({ orderId, productId: 'RICE', by }));
    await Promise.all([step(1), step(1), step(1)]);
    expect(selectOrder(phone.state, orderId)?.lines).toMatchObject([{ qty: 3 }]);
    await Promise.all([step(-1), step(-1), step(-1), step(-1)]);
    expect(selectOrder(phone.state, orderId)).toMatchObject({ lines: [], total: 0 });
  });

  test('carries a note, a delivery date and a PO number to the office', async () => {
    const { world, phone, received } = await setUp();
    const orderId = await draftOrder(phone, 'C1', { RICE: 1 });
    const details = { note: 'Back door', deliveryDate: TODAY, poNumber: 'OC-77' };
    await phone.run(setOrderDetails({ orderId, ...details }));

    world.clock.set('2027-01-08T15:00:00.000Z');
    expect(await phone.attempt(confirmOrder(orderId))).toEqual(failure('delivery_date_passed'));
    world.clock.set(START);
    await phone.run(confirmOrder(orderId));
    await phone.run(uploadWork());
    expect(await received()).toMatchObject([details]);
  });

  test('that was left empty by a killed app is gone at the next start', async () => {
    const { phone } = await setUp();
    await phone.run(startOrder('C1'));
    const kept = await draftOrder(phone, 'SCHOOL', { RICE: 1 });
    await phone.restart();
    expect(selectOrders(phone.state).map(({ id }) => id)).toEqual([kept]);
  });

  test('marks its visit with the moment of Confirm', async () => {
    const { world, phone } = await setUp();
    const orderId = await draftOrder(phone, 'C1', { RICE: 1 });
    world.clock.set('2027-01-06T15:40:00.000Z');
    await phone.run(confirmOrder(orderId));
    expect(selectVisit(phone.state, 'C1', TODAY).visitedAt).toBe('2027-01-06T15:40:00.000Z');
  });
});

test("a rejected order takes today's prices and tax, and says so", async () => {
  const { world, phone, load } = await setUp();
  const orderId = await readyOrder(phone, 'C1', { RICE: 1, SOAP: 1 });
  await load('products', ['code,name,price,active', 'RICE,Rice,100,no', 'SOAP,Soap,30,yes']);
  await changeCompany(world.backend, world.company, { taxRate: 0.1 });
  await phone.run(downloadMaster());
  await phone.run(uploadWork());

  await phone.run(refreshPrices(orderId));
  expect(selectLineNotices(phone.state, orderId).get('SOAP')).toMatchObject({
    previousPrice: 21.05,
    previousRate: 0.19,
  });
  await phone.run(removeLine({ orderId, productId: 'RICE' }));
  expect(await phone.run(confirmOrder(orderId))).toMatchObject({ status: 'ready', total: 33 });
});

describe('a confirmed order', () => {
  test('can be reopened, which gives its stock back and never frees its number', async () => {
    const { phone, received } = await setUp();
    const orderId = await readyOrder(phone, 'C1', { RICE: 5 });
    await phone.run(reopenOrder(orderId));
    expect([stockOf(phone, 'RICE'), selectVisit(phone.state, 'C1', TODAY).status]).toEqual([50, 'pending']);
    await phone.run(setLine({ orderId, productId: 'RICE', qty: 6 }));
    await phone.run(uploadWork());
    expect(await received()).toEqual([]);

    await phone.run(deleteOrder(orderId));
    const nextId = await phone.run(startOrder('C1'));
    expect(selectOrder(phone.state, nextId)?.number).toBe('S1-2');
  });

  test('cannot be reopened after an upload, even one with no answer', async () => {
    const { phone } = await setUp();
    const orderId = await readyOrder(phone, 'C1', { RICE: 5 });
    phone.network = ANSWER_LOST;
    await phone.attempt(uploadWork());
    expect(await phone.attempt(reopenOrder(orderId))).toEqual(failure('order_uploaded'));
  });
});

describe('history', () => {
  const historyOf = (rows: string[]) => ({ history: ['order,customer,date,product,qty,unit_price', ...rows] });

  test("is ordered again at today's prices, saying what could not be added", async () => {
    const { phone } = await setUp({
      files: {
        ...historyOf(['RICE,2', 'RICE,3', 'OATS,4', 'SOAP,1'].map((line) => `7,C1,2027-01-02,${line},1`)),
        products: ['code,name,active', 'OATS,Oats,no'],
      },
    });
    const orderId = await draftOrder(phone, 'C1', { SOAP: 2 });
    const { added, leftOut } = await phone.run(repeatOrder({ orderId, pastOrderId: '7' }));

    expect([added, ...leftOut.map((why) => inEnglish(why))]).toEqual([
      1,
      'Oats: No longer in the catalogue',
      'Soap: Already in this order',
    ]);
    expect(selectOrder(phone.state, orderId)?.lines).toMatchObject([{ qty: 2 }, { qty: 5, unitPrice: 100 }]);
  });

  test("has a day's order 100 after its order 99", async () => {
    const { phone } = await setUp({
      files: historyOf([97, 98, 99, 100].map((number) => `${number},C1,2027-01-02,RICE,${number - 96},1`)),
    });
    expect(selectPastOrders(phone.state, 'C1').map(({ id }) => id)).toEqual(['100', '99', '98', '97']);

    const orderId = await phone.run(startOrder('C1'));
    await phone.run(applySuggestion(orderId));
    expect(selectOrder(phone.state, orderId)?.lines).toMatchObject([{ qty: 3 }]);
  });
});
