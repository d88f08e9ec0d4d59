import { historyAnswerSchema, MASTER_SECTIONS, masterAnswerSchema } from '@sfr/contract';
import { pastOrdersOf } from '@sfr/domain';

import { createWorld, type World } from '../../../test/createWorld';
import { importRows } from '../imports';

type Seller = Awaited<ReturnType<World['seller']>>;

const ONE_UNIT = { customerId: 'OWN', lines: [{ productId: 'P1' }] };

const stop = (slot: string, customerId: string) => ({
  sellerCode: 'S1',
  slot,
  customerId,
  sequence: 1,
  routeName: 'North',
});

const load = (
  world: World,
  kind: Parameters<typeof importRows>[2],
  rows: Parameters<typeof importRows>[3],
  options = {},
) => importRows(world.backend, world.company, kind, rows, { by: 'test', source: 'test', force: true, ...options });

const setUp = async () => {
  const world = await createWorld();
  await world.seed({
    customers: [
      { code: 'OWN', sellerCode: 'S1', creditLimitCents: 150_050 },
      { code: 'FREE' },
      ...['WEEKLY', 'TOMORROW', 'PAST', 'HIDDEN'].map((code) => ({ code, sellerCode: 'S2' })),
    ],
    products: [
      { code: 'P1', stock: 10 },
      { code: 'P2', stock: 1.3 },
      { code: 'P3', active: 0 },
    ],
    routeStops: [stop('3', 'WEEKLY'), stop('2027-01-07', 'TOMORROW'), stop('2027-01-04', 'PAST')],
    allowedProducts: [{ sellerCode: 'S2', productCode: 'P1' }],
  });
  return { world, seller: await world.seller('S1') };
};

const masterOf = async (seller: Seller, versions: object = {}) => {
  const known = Object.entries(versions).map((entry) => entry.join('.'));
  return (await seller.get(`/master?known=${known}`).expect(200)).body;
};

const sectionsIn = (master: object) => MASTER_SECTIONS.filter((section) => section in master);

const stockOf = async (seller: Seller) =>
  (await masterOf(seller)).products.map(({ stock }: { stock: number }) => stock);

describe('the master download', () => {
  test("has the whole catalogue and every field of the spec's data model", async () => {
    const { seller } = await setUp();
    await seller.order({ ...ONE_UNIT, number: 'S1-41' });
    const master = await masterOf(seller);

    expect(masterAnswerSchema.parse(master)).toMatchObject({
      lastOrderSequence: 41,
      portfolioAsOf: null,
      trackingEnabled: false,
    });
    expect(sectionsIn(master)).toEqual(MASTER_SECTIONS.filter((section) => section !== 'stock'));
    expect(master.products).toMatchObject(['P1', 'P2', 'P3'].map((id) => ({ id, code: id, companyId: 'acme' })));
    expect(master.customers).toContainEqual(
      expect.objectContaining({
        id: 'OWN',
        serverId: 'OWN',
        companyId: 'acme',
        creditLimit: 1500.5,
        syncState: 'synced',
      }),
    );
    expect(master.routes[0]).toMatchObject({ companyId: 'acme', sellerCode: 'S1', date: '2027-01-06', name: 'North' });
    expect(master.reasons[0]).toMatchObject({ companyId: 'acme', requiresNote: expect.any(Boolean) });
    expect(master.sellerProducts).toEqual([]);
  });

  test("shows nothing of another seller's customers, in any download", async () => {
    const { world, seller } = await setUp();
    const codes = ['OWN', 'PAST', 'HIDDEN'];
    await load(
      world,
      'portfolio',
      codes.map((customer) => ({ customer, balance: 100, due_date: '2027-01-01' })),
    );
    await load(
      world,
      'history',
      codes.map((customer) => ({ order: customer, customer, date: '2027-01-01', product: 'P1', qty: 1 })),
    );
    await (await world.seller('S2')).order({ ...ONE_UNIT, customerId: 'HIDDEN' });

    expect((await masterOf(seller)).customers.map(({ code }: { code: string }) => code)).toEqual([
      'FREE',
      'OWN',
      'TOMORROW',
      'WEEKLY',
    ]);
    for (const download of ['/master', '/history', '/portfolio']) {
      const { text } = await seller.get(download).expect(200);
      expect(text).toContain('"customerId":"OWN"');
      expect(text).not.toMatch(/"(HIDDEN|PAST)"/);
    }
  });

  test('is compressed only for a caller that asks for it', async () => {
    const { seller } = await setUp();
    const packed = await seller.get('/master').expect('Content-Encoding', 'gzip');
    const plain = await seller.get('/master').set('Accept-Encoding', 'identity').expect(200, packed.body);
    expect(plain.headers).not.toHaveProperty('content-encoding');
  });

  test('leaves out the sections that the phone has', async () => {
    const { world, seller } = await setUp();
    const { versions } = await masterOf(seller);
    const unchanged = await masterOf(seller, versions);
    expect(sectionsIn(unchanged)).toEqual([]);
    expect(unchanged.versions).toEqual(versions);
    expect(JSON.stringify(unchanged).length).toBeLessThan(1_000);

    await load(world, 'stock', [{ product: 'P1', stock: 25 }]);
    const restocked = await masterOf(seller, versions);
    expect(sectionsIn(restocked)).toEqual(['stock']);
    expect(restocked.stock).toEqual([25, 1.3, 1_000]);

    await load(world, 'products', [{ code: 'P1', name: 'Renamed', price: 11 }]);
    expect(sectionsIn(await masterOf(seller, restocked.versions))).toEqual(['products', 'prices']);
  });
});

describe('stock', () => {
  test('is the imported figure less the orders that still stand', async () => {
    const { world, seller } = await setUp();
    await seller.order({ customerId: 'OWN', lines: [{ productId: 'P1', qty: 3 }, { productId: 'P2' }] });
    expect(await stockOf(seller)).toEqual([7, 0.3, 1_000]);
    await seller.order(ONE_UNIT);
    expect(await stockOf(seller)).toEqual([6, 0.3, 1_000]);

    await world.sfr('order', 'cancel', '1', '--company', 'acme', '--reason', 'Closed down');
    expect(await stockOf(seller)).toEqual([9, 1.3, 1_000]);
  });

  test('stops counting an order for the products whose import has seen its batch', async () => {
    const { world, seller } = await setUp();
    await seller.order({ customerId: 'OWN', lines: [{ productId: 'P1', qty: 3 }, { productId: 'P2' }] });
    await world.sfr('export', 'orders', '--company', 'acme', '--out', world.folder);
    await seller.order(ONE_UNIT);

    await load(world, 'stock', [{ product: 'P1', stock: 10 }]);
    expect(await stockOf(seller)).toEqual([6, 0.3, 1_000]);
    await load(world, 'stock', [{ product: 'P1', stock: 7 }], { throughBatch: 1 });
    expect(await stockOf(seller)).toEqual([6, 0.3, 1_000]);
  });

  test('stops counting an invoiced order from the next stock import', async () => {
    const { world, seller } = await setUp();
    await seller.order(ONE_UNIT);
    await world.sfr('export', 'orders', '--company', 'acme', '--out', world.folder);
    await load(world, 'portfolio', [{ customer: 'OWN', balance: 11.9, due_date: '2027-02-01', order: '1' }]);
    expect((await stockOf(seller))[0]).toBe(9);

    await load(world, 'stock', [{ product: 'P1', stock: 9 }]);
    expect((await stockOf(seller))[0]).toBe(9);
  });
});

test("stock follows each of the office's actions", async () => {
  const { world, seller } = await setUp();
  const sfr = async (...args: string[]) => expect((await world.sfr(...args, '--company', 'acme')).exitCode).toBe(0);
  const invoice = (order: string) => [{ customer: 'OWN', balance: 11.9, due_date: '2027-02-01', order }];
  for (const qty of [1, 2, 4]) await seller.order({ customerId: 'OWN', lines: [{ productId: 'P1', qty }] });

  const steps: [action: () => Promise<unknown>, stock: number][] = [
    [() => sfr('order', 'hold', '3'), 3],
    [() => sfr('export', 'orders', '--out', world.folder), 3],
    [() => load(world, 'stock', [{ product: 'P1', stock: 10 }], { throughBatch: 1 }), 6],
    [() => sfr('export', 'void', '1', '--order', '2', '--reason', 'Left out'), 4],
    [() => load(world, 'portfolio', invoice('1')), 4],
    [() => load(world, 'portfolio', invoice('3')), 4],
    [() => load(world, 'stock', [{ product: 'P1', stock: 10 }], { throughBatch: 1 }), 8],
    [() => sfr('undo-portfolio'), 4],
    [() => sfr('order', 'cancel', '3', '--reason', 'Closed down'), 8],
  ];
  for (const [action, stock] of steps) {
    await action();
    expect((await stockOf(seller))[0]).toBe(stock);
  }
});

describe('history', () => {
  const pastLine = (order: string, date: string) => ({
    order,
    customer: 'OWN',
    date,
    product: 'P1',
    qty: 2,
    unit_price: 5,
  });
  const historyOf = async (seller: Seller) =>
    historyAnswerSchema.parse((await seller.get('/history').expect(200)).body);

  test('has the last ten orders from both sources, with one copy of an order that is in both', async () => {
    const { world, seller } = await setUp();
    await seller.order({ ...ONE_UNIT, date: '2027-01-05' });
    await seller.order({ ...ONE_UNIT, date: '2027-01-04' });
    const days = Array.from({ length: 20 }, (_, index) => 10 + index);
    const older = days.map((day) => pastLine(`H-${day}`, `2026-12-${day}`));
    await load(world, 'history', [...older, pastLine('S1-1', '2027-01-05'), pastLine('2', '2027-01-06')]);

    const orders = pastOrdersOf((await historyOf(seller)).history);
    expect(orders.map((order) => order.number)).toEqual([
      'S1-1',
      'S1-2',
      ...[29, 28, 27, 26, 25, 24, 23, 22].map((day) => `H-${day}`),
    ]);
    expect(orders[0]).toMatchObject({ total: 11.9, lines: [{ productName: 'Product P1', qty: 1, lineTotal: 10 }] });
    expect(orders[2]).toMatchObject({ total: 11.9, lines: [{ productName: 'Product P1', qty: 2, lineTotal: 10 }] });
  });

  test('leaves out withdrawn and cancelled orders, and tells only its own seller of a cancellation', async () => {
    const { world, seller } = await setUp();
    const cancelled = await seller.order(ONE_UNIT);
    await seller.delete(`/orders/${(await seller.order(ONE_UNIT)).id}`);
    await world.sfr('order', 'cancel', '1', '--company', 'acme', '--reason', 'Closed down');

    expect(await historyOf(seller)).toMatchObject({
      history: [],
      cancelled: [{ id: cancelled.id, reason: 'Closed down' }],
    });
    expect((await historyOf(await world.seller('S2'))).cancelled).toEqual([]);
  });
});
