import { randomUUID } from 'node:crypto';

import { plainText } from '@sfr/messages';

import { createWorld, orderOf, type World } from '../../../test/createWorld';
import { busy } from '../../errors';

const ONE_UNIT = { customerId: 'C1', lines: [{ productId: 'P1' }] };

const setUp = async (company = {}) => {
  const world = await createWorld({ company });
  await world.seed({
    customers: [{ code: 'C1' }, { code: 'C2', sellerCode: 'S2' }, { code: 'C3', priceListId: 'wholesale' }],
    products: [
      { code: 'P1', name: 'Rice', stock: 10 },
      { code: 'LAST', name: 'Oil', stock: 1 },
      { code: 'NONE', name: 'Salt', stock: 0 },
      { code: 'OLD', name: 'Tea', active: 0 },
      { code: 'FREE', name: 'Leaflet', price: null },
    ],
    prices: [{ productCode: 'P1', priceListId: 'wholesale', price: 8 }],
  });
  const seller = await world.seller('S1');
  const upload = async (...orders: unknown[]) => (await seller.post('/orders', { orders }).expect(200)).body.results;
  const stockOf = async (code: string) => {
    const { products } = (await seller.get('/master')).body;
    return products.find((product: { id: string }) => product.id === code).stock;
  };
  return { world, seller, upload, stockOf };
};

const storedOrders = (world: World) =>
  world.backend.db.read((sql) => sql.selectFrom('orders').selectAll().orderBy('document').execute());

const storedLines = (world: World) =>
  world.backend.db.read((sql) =>
    sql.selectFrom('orderLines').selectAll().orderBy('document').orderBy('line').execute(),
  );

describe('uploading orders', () => {
  test("stores an order under the next document number, with its lines' share of the tax", async () => {
    const { world, seller } = await setUp({ taxRate: 0.15 });
    await seller.order(ONE_UNIT);
    await seller.order({
      customerId: 'C1',
      lines: [25.06, 25.61, 25.63].map((unitPrice) => ({ productId: 'P1', unitPrice })),
    });

    expect(await storedOrders(world)).toMatchObject([
      { document: 1, number: 'S1-1', state: 'waiting', priceDiffers: 0 },
      {
        document: 2,
        subtotalCents: 7630,
        taxCents: 1145,
        totalCents: 8775,
        customerName: 'Customer C1',
        priceDiffers: 1,
      },
    ]);
    expect((await storedLines(world)).slice(1)).toMatchObject([
      { productName: 'Rice', listPrice: 10, taxCents: 376 },
      { taxCents: 384 },
      { taxCents: 385 },
    ]);
  });

  test("compares prices with the customer's own list", async () => {
    const { world, seller } = await setUp();
    await seller.order({ customerId: 'C3', lines: [{ productId: 'P1', unitPrice: 8 }, { productId: 'LAST' }] });
    expect(await storedOrders(world)).toMatchObject([{ priceDiffers: 0 }]);
  });

  test('keeps one order and lowers stock once, however often and however much at once it is sent', async () => {
    const { world, upload, stockOf } = await setUp();
    const order = orderOf({ customerId: 'C1', lines: [{ productId: 'P1', qty: 3 }] });
    const answers = await Promise.all([upload(order, order), upload(order), upload(order)]);

    expect(answers.flat()).toEqual(Array(4).fill({ id: order.id, status: 'accepted', reason: null }));
    expect(await storedOrders(world)).toHaveLength(1);
    expect(await stockOf('P1')).toBe(7);
  });

  test('accepts a known UUID before any check, and leaves the order as it was', async () => {
    const { world, upload } = await setUp({ blockOutOfStock: true });
    const order = orderOf({ customerId: 'C1', lines: [{ productId: 'LAST' }] });
    await upload(order);
    const before = await storedOrders(world);

    expect(await upload(order, { id: order.id, lines: 'garbled' })).toMatchObject([
      { status: 'accepted' },
      { status: 'accepted' },
    ]);
    expect(await storedOrders(world)).toEqual(before);
  });

  test('blocks a product at or below zero, counting the orders before it in the batch, but not a quantity above stock', async () => {
    const { upload, stockOf } = await setUp({ blockOutOfStock: true });
    const ordering = (productId: string, qty = 1) => orderOf({ customerId: 'C1', lines: [{ productId, qty }] });

    expect(await upload(ordering('NONE'), ordering('LAST', 5), ordering('LAST'))).toMatchObject([
      { status: 'rejected', reason: 'Salt: Out of stock' },
      { status: 'accepted' },
      { status: 'rejected', reason: 'Oil: Out of stock' },
    ]);
    expect(await upload(ordering('LAST'))).toMatchObject([{ status: 'rejected' }]);
    expect(await stockOf('LAST')).toBe(-4);
  });

  test('rejects each bad order alone, with what to fix, and takes it under the same UUID once fixed', async () => {
    const { world, upload } = await setUp();
    const withLine = (line: object) => orderOf({ customerId: 'C1', lines: [{ productId: 'P1', ...line }] });
    const cases: [order: unknown, reason: RegExp][] = [
      [orderOf({ ...ONE_UNIT, customerId: 'nobody' }), /does not have this customer/],
      [withLine({ productId: 'GONE' }), /GONE: No longer in the catalogue/],
      [withLine({ productId: 'OLD' }), /Tea: No longer in the catalogue/],
      [withLine({ productId: 'FREE' }), /Leaflet: Has no price/],
      [withLine({ qty: 0 }), /Rice: Quantity/],
      [withLine({ qty: 10_000 }), /Quantity/],
      [withLine({ qty: 1.5, lineTotal: 15 }), /Quantity/],
      [withLine({ discountPct: 10.01 }), /Discount must be from 0 to 10%/],
      [withLine({ unitPrice: -1 }), /Price/],
      [withLine({ lineTotal: 9.99 }), /line total should be 10/],
      [orderOf({ ...ONE_UNIT, tax: 1.89 }), /the tax 1.90 /],
      [orderOf({ ...ONE_UNIT, lines: [] }), /at least one product/],
      [orderOf({ ...ONE_UNIT, lines: Array(501).fill({ productId: 'P1' }) }), /500 lines at most/],
      [orderOf({ ...ONE_UNIT, date: '0001-01-01' }), /clock/],
      [{ ...orderOf(ONE_UNIT), createdAt: 'yesterday' }, /createdAt/],
      [null, /cannot read/],
    ];
    const results = await upload(...cases.map(([order]) => order), orderOf(ONE_UNIT));

    expect(results).toMatchObject([
      ...cases.map(([, reason]) => ({ status: 'rejected', reason: expect.stringMatching(reason) })),
      { status: 'accepted' },
    ]);
    expect(await upload(orderOf({ ...ONE_UNIT, id: results[0].id }))).toMatchObject([{ status: 'accepted' }]);
    expect((await storedOrders(world)).map((order) => order.document)).toEqual([1, 2]);
  });

  test("rejects a product that is not on the seller's list", async () => {
    const { world, upload } = await setUp();
    await world.seed({ allowedProducts: [{ sellerCode: 'S1', productCode: 'LAST' }] });
    expect(await upload(orderOf(ONE_UNIT))).toMatchObject([{ reason: 'Rice: Not on your product list' }]);
  });

  test('accepts and holds what the seller cannot fix', async () => {
    const { world, seller } = await setUp();
    await seller.order({ ...ONE_UNIT, taxRate: 0.16 });
    await seller.order({ ...ONE_UNIT, customerId: 'C2' });
    await seller.order({ ...ONE_UNIT, date: '2027-01-07' });

    expect(await storedOrders(world)).toMatchObject([
      { state: 'held', taxRate: 0.16, taxCents: 160, holdReasons: expect.stringContaining('held_for_tax_rate') },
      { state: 'held', holdReasons: expect.stringContaining('held_for_other_seller') },
      { state: 'held', holdReasons: expect.stringContaining('held_for_future_date') },
    ]);
  });

  test("does not hold an order for another seller's customer who was on yesterday's route", async () => {
    const { world, seller } = await setUp();
    await world.seed({
      routeStops: [{ sellerCode: 'S1', slot: '2027-01-05', customerId: 'C2', sequence: 1, routeName: 'Cover' }],
    });
    await seller.order({ ...ONE_UNIT, customerId: 'C2', date: '2027-01-05' });
    expect(await storedOrders(world)).toMatchObject([{ state: 'waiting' }]);
  });

  test("takes the company's day and tax rate when the order names none", async () => {
    const { world, upload } = await setUp();
    await upload({ ...orderOf({ ...ONE_UNIT, createdAt: '2027-01-06T04:30:00Z' }), taxRate: undefined });
    expect(await storedOrders(world)).toMatchObject([{ date: '2027-01-05', taxRate: 0.19 }]);
  });

  test('follows a merge to the customer who remains', async () => {
    const { world, seller } = await setUp();
    const alias = { companyId: 'acme', code: 'N1', customerId: 'C1', formerId: 'absorbed' };
    await world.backend.db.write('acme', (sql) => sql.insertInto('customerAliases').values(alias).execute());
    await seller.order({ ...ONE_UNIT, customerId: 'absorbed' });
    expect(await storedOrders(world)).toMatchObject([{ customerId: 'C1' }]);
  });

  test('refuses a batch of more than fifty whole', async () => {
    const { world, seller } = await setUp();
    const orders = Array.from({ length: 51 }, () => orderOf(ONE_UNIT));
    await seller
      .post('/orders', { orders })
      .expect(413, /"code":"too_large","message":"Send at most 50 orders at a time"/);
    expect(await storedOrders(world)).toEqual([]);
  });

  test('takes the largest batch that the limits allow', async () => {
    const { upload } = await setUp();
    const lines = Array(500).fill({ productId: 'P1', qty: 9_999, unitPrice: 1234.5678, discountPct: 9.99 });
    const results = await upload(...Array.from({ length: 50 }, () => orderOf({ customerId: 'C1', lines })));
    expect(results).toMatchObject(Array(50).fill({ status: 'accepted' }));
  });
});

describe('withdrawing an order', () => {
  test('gives its stock back and refuses its UUID from then on', async () => {
    const { world, seller, upload, stockOf } = await setUp();
    const order = await seller.order(ONE_UNIT);
    expect(await stockOf('P1')).toBe(9);
    await seller.delete(`/orders/${order.id}`).expect(204);
    await seller.delete(`/orders/${order.id}`).expect(204);

    expect(await stockOf('P1')).toBe(10);
    expect(await upload(order)).toMatchObject([{ status: 'rejected', reason: expect.stringMatching(/deleted/) }]);
    expect(await storedOrders(world)).toMatchObject([{ state: 'withdrawn' }]);
  });

  test('stops an upload that arrives after it', async () => {
    const { world, seller, upload } = await setUp();
    const order = orderOf(ONE_UNIT);
    await seller.delete(`/orders/${order.id}`).expect(204);
    expect(await upload(order)).toMatchObject([{ status: 'rejected' }]);
    expect(await storedOrders(world)).toEqual([]);
  });

  test('is refused once the order has been exported, even after a void', async () => {
    const { world, seller } = await setUp();
    const order = await seller.order(ONE_UNIT);
    await world.sfr('export', 'orders', '--company', 'acme', '--out', world.folder);
    await world.sfr('export', 'void', '1', '--company', 'acme', '--reason', 'Wrong period');

    expect(await seller.delete(`/orders/${order.id}`)).toMatchObject({
      status: 409,
      body: { code: 'already_exported' },
    });
    expect(await storedOrders(world)).toMatchObject([{ state: 'waiting' }]);
  });

  test("cannot touch, claim or block another seller's order", async () => {
    const { world, seller } = await setUp();
    const other = await world.seller('S2');
    const order = await seller.order(ONE_UNIT);
    const laterId = randomUUID();

    await other.delete(`/orders/${order.id}`).expect(403);
    await expect(other.order({ ...ONE_UNIT, id: order.id })).rejects.toThrow(/another seller/);
    await other.delete(`/orders/${laterId}`).expect(204);
    await seller.order({ ...ONE_UNIT, id: laterId });
    expect(await storedOrders(world)).toMatchObject(Array(2).fill({ state: 'waiting', sellerCode: 'S1' }));
  });
});

test('a batch whose commit fails leaves stock as it was', async () => {
  const { world, seller, upload, stockOf } = await setUp({ blockOutOfStock: true });
  const { db } = world.backend;
  const { write } = db;
  jest.spyOn(db, 'write').mockImplementationOnce((companyId, work) => {
    const thenFail = (...given: Parameters<typeof work>) =>
      work(...given).then(() => Promise.reject(busy(plainText('The disk is full'))));
    return write(companyId, thenFail);
  });

  await seller.post('/orders', { orders: [orderOf({ customerId: 'C1', lines: [{ productId: 'LAST' }] })] }).expect(503);
  await upload(orderOf(ONE_UNIT));
  expect([await stockOf('LAST'), await stockOf('P1')]).toEqual([1, 9]);
});
