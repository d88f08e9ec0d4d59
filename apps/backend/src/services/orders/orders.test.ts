import { orderDetailSchema, ordersApi } from '@sfr/contract';

import { importerOf } from '../../../test/importing';
import { openExportWorld } from '../../../test/openExportWorld';

describe('sfr order', () => {
  test('cancels with a reason that the seller sees, and only with one', async () => {
    const world = await openExportWorld();
    const { id } = await world.order();
    expect(await world.sfr('order', 'cancel', '1')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('reason'),
    });

    const { json } = await world.sfr('order', 'cancel', '1', '--reason', 'Shop closed');
    expect(json).toMatchObject({ document: 1, id, state: 'cancelled', total: 11.9 });
    expect((await world.seller.get('/history')).body.cancelled).toEqual([{ id, reason: 'Shop closed' }]);
  });

  test('marks a held order as billed, which then counts as exported and never goes out', async () => {
    const world = await openExportWorld();
    await world.order();
    await world.exportNow();
    await world.sfr('export', 'void', '1', '--reason', 'By mistake');
    await world.sfr('order', 'hold', '1');

    expect((await world.sfr('order', 'billed', '1')).json).toMatchObject({
      state: 'exported',
      batch: null,
      invoiced: true,
    });
    expect((await world.exportNow()).json.batch).toBeNull();
    const byBatch = await world.sfr('report', 'reconciliation', '--by', 'batch');
    expect(byBatch.json.rows).toMatchObject([{ label: 'Marked as billed', orders: 1 }]);
    const { load } = importerOf(world);
    await load('stock', ['product,stock', 'P1,7'], { throughBatch: 0 });
    await load('portfolio', ['customer,due_date,balance', 'C1,2027-02-01,11.9'], { throughBatch: 0 });
    expect((await world.seller.get('/master')).body).toMatchObject({ uninvoiced: [], products: [{ stock: 7 }, {}] });
  });

  test.each([
    ['billed', '1', 'was never exported'],
    ['release', '1', 'is waiting, so it cannot be released'],
    ['release', '2', 'is cancelled, so it cannot be released'],
    ['cancel', '2', 'is already cancelled'],
    ['hold', '3', 'no order with the document number'],
    ['hold', 'S1-1', 'no order with the document number'],
  ])('refuses to %s %s', async (action, document, cause) => {
    const world = await openExportWorld();
    await world.orders(2);
    await world.sfr('order', 'cancel', '2', '--reason', 'Taken twice');
    const refusal = await world.sfr('order', action, document, '--reason', 'Why');
    expect(refusal).toMatchObject({ exitCode: 1, stdout: '', stderr: expect.stringContaining(cause) });
  });
});

describe("the office's orders", () => {
  test('change together or not at all', async () => {
    const world = await openExportWorld();
    await world.orders(2);
    const desk = await world.desk();
    await desk.post('/orders/actions', { action: 'hold', documents: [2] }).expect(200);
    await desk.post('/orders/actions', { action: 'hold', documents: [1, 2] }).expect(409);
    expect((await desk.get('/orders')).body.rows).toMatchObject([{ state: 'held' }, { state: 'waiting' }]);
  });

  test('are found by customer without accents, by any of their numbers, and by filters', async () => {
    const world = await openExportWorld();
    const first = await world.order({ date: '2027-01-04' });
    await world.order({ customerId: 'C2' });
    await world.exportNow();
    await world.order();
    await world.sfr('order', 'cancel', '3', '--reason', 'Taken twice');
    const desk = await world.desk();
    const list = async (query: string) =>
      ordersApi.list.answer.parse((await desk.get(`/orders?${query}`).expect(200)).body);

    const expected: Record<string, number[]> = {
      'search=NANDU+cafe': [2],
      'search=1': [1],
      'search=s1-3': [3],
      [`search=${first.id}`]: [1],
      'search=%25': [],
      'state=exported&from=2027-01-05': [2],
      'to=2027-01-04': [1],
      'batch=1': [2, 1],
      'seller=S2': [],
      'page=1&pageSize=2': [1],
    };
    for (const [query, documents] of Object.entries(expected)) {
      expect([query, (await list(query)).rows.map((order) => order.document)]).toEqual([query, documents]);
    }
    expect(await list('')).toMatchObject({ count: 3, totals: { orders: 2, total: 23.8 } });
    expect(await list('state=cancelled')).toMatchObject({ count: 1, totals: { total: 11.9 } });
  });

  test('keep their whole history', async () => {
    const world = await openExportWorld();
    await world.order({ lines: [{ productId: 'P2', qty: 3, discountPct: 10 }] });
    const steps = [
      () => world.sfr('order', 'hold', '1', '--reason', 'Credit check'),
      () => world.sfr('order', 'release', '1'),
      () => world.exportNow(),
      () => world.sfr('export', 'void', '1', '--reason', 'Wrong format'),
      () => world.exportNow(),
    ];
    for (const [minute, step] of steps.entries()) {
      world.clock.set(`2027-01-06T15:1${minute}:00.000Z`);
      await step();
    }

    expect(orderDetailSchema.parse((await (await world.desk()).get('/orders/1')).body)).toMatchObject({
      batch: 2,
      stateReason: null,
      lines: [{ productCode: 'P2', qty: 3, net: 27, tax: 5.13 }],
      events: [
        { action: 'receive', by: 'S1' },
        { action: 'hold', reason: 'Credit check' },
        { action: 'release' },
        { action: 'export', batch: 1 },
        { action: 'void', batch: 1, reason: 'Wrong format' },
        { action: 'export', batch: 2 },
      ],
    });
  });
});
