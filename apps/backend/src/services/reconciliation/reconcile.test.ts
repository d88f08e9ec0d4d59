import { sumOf } from '@sfr/domain';
import fc from 'fast-check';

import { openExportWorld, rowsOfCsv } from '../../../test/openExportWorld';
import { voidBatch } from '../batches/voidBatch';
import { exportToFolder } from '../delivery/exportToFolder';
import { importRows } from '../imports';
import { actOnOrders } from '../orders/actOnOrders';

import { reconcile } from './reconcile';

describe('the reconciliation report', () => {
  test('accounts for each order of the period in one state', async () => {
    const world = await openExportWorld();
    const sent = [];
    for (const qty of [1, 2, 3, 4, 5]) sent.push(await world.order({ lines: [{ productId: 'P1', qty }] }));
    await world.order({ date: '2026-12-31' });
    await world.sfr('order', 'hold', '3');
    await world.seller.delete(`/orders/${sent[3]!.id}`);
    await world.sfr('order', 'cancel', '5', '--reason', 'Taken twice');
    await world.exportNow();
    await world.sfr('export', 'void', '1', '--order', '2', '--reason', 'Wrong price');
    const report = async (by: string) =>
      (await world.sfr('report', 'reconciliation', '--from', '2027-01-01', '--by', by)).json;

    expect(await report('state')).toMatchObject({
      rows: [
        { key: 'exported', orders: 1, amount: 11.9 },
        { key: 'waiting', orders: 1, amount: 23.8 },
        { key: 'held', orders: 1, amount: 35.7 },
        { key: 'withdrawn', orders: 1, amount: 47.6 },
        { key: 'cancelled', orders: 1, amount: 59.5 },
      ],
      totals: { orders: 5, net: 150, tax: 28.5, amount: 178.5 },
    });
    expect((await report('batch')).rows).toMatchObject([{ key: '1', orders: 1, amount: 11.9 }]);
    expect((await report('order')).rows.map(({ state }) => state)).toEqual([
      'exported',
      'waiting',
      'held',
      'withdrawn',
      'cancelled',
    ]);
  });

  test('parts exported orders into billed, billed for less and not billed, and each part opens its orders', async () => {
    const world = await openExportWorld();
    for (const qty of [1, 10, 100]) await world.order({ lines: [{ productId: 'P1', qty }] });
    await world.exportNow();
    const invoices = [11.9, 100].map((balance, index) => ({
      customer: 'C1',
      number: `F${index + 1}`,
      order: `${index + 1}`,
      issue_date: '2027-01-06',
      balance,
    }));
    await importRows(world.backend, world.company, 'portfolio', invoices, { by: 'test', source: 'test' });
    const desk = await world.desk();

    const { billing } = (await desk.get('/reconciliation')).body;
    expect(billing.map(({ standing, orders, total, difference }) => [standing, orders, total, difference])).toEqual([
      ['billed', 1, 11.9, 0],
      ['short', 1, 119, 19],
      ['posted', 0, 0, 0],
      ['unbilled', 1, 1190, 0],
    ]);
    const opened = async (standing) =>
      (await desk.get(`/orders?billing=${standing}`)).body.rows.map((row) => row.document);
    expect(await Promise.all(['billed', 'short', 'unbilled', 'marked'].map(opened))).toEqual([[1], [2], [3], []]);
    expect((await world.sfr('report', 'reconciliation', '--by', 'short')).json.rows).toMatchObject([
      { invoice: 'F2', difference: 19 },
    ]);
  });

  test('refuses a period that ends before it starts, and points to an order that is dated after today', async () => {
    const world = await openExportWorld();
    await world.order({ date: '2027-03-01' });
    const desk = await world.desk();

    await desk.get('/reconciliation?from=2027-01-06&to=2027-01-01').expect(400);
    await desk.get('/reconciliation/payments?from=2027-01-06&to=2027-01-01').expect(400);
    expect((await desk.get('/reconciliation?to=2027-01-06')).body).toMatchObject({
      received: { orders: 0 },
      postdated: { orders: 1 },
    });
    expect((await desk.get('/reconciliation?to=2027-03-01')).body).toMatchObject({
      received: { orders: 1 },
      postdated: { orders: 0 },
    });
  });

  test('lists exported orders that no invoice has named, once there is a portfolio', async () => {
    const world = await openExportWorld();
    await world.orders(2);
    await world.exportNow();
    await world.order();
    const desk = await world.desk();
    const uninvoiced = async () => (await world.sfr('report', 'reconciliation', '--by', 'uninvoiced')).json.rows;
    expect([await uninvoiced(), (await desk.get('/reconciliation')).body.uninvoiced]).toEqual([[], null]);

    const invoice = { customer: 'C1', number: 'F1', issue_date: '2027-01-06', balance: 11.9, order: '1' };
    await importRows(world.backend, world.company, 'portfolio', [invoice], { by: 'test', source: 'test' });
    expect(await uninvoiced()).toMatchObject([{ key: '2', batch: 1, amount: 11.9 }]);
    expect((await desk.get('/reconciliation')).body.uninvoiced).toMatchObject({ orders: 1, total: 11.9 });

    await world.sfr('export', 'void', '1', '--reason', 'By mistake');
    expect((await desk.get('/export-check')).body.items).toContainEqual(
      expect.objectContaining({ kind: 'invoiced', documents: [1] }),
    );
  });
});

const STEPS = [
  'order',
  'order',
  'export',
  'export',
  'hold',
  'release',
  'cancel',
  'withdraw',
  'void',
  'voidOrder',
] as const;

test('after any history, each live order is in exactly one standing file, and the files add up to the reconciliation', async () => {
  const history = fc.array(fc.tuple(fc.constantFrom(...STEPS), fc.nat(999)), { minLength: 20, maxLength: 30 });

  await fc.assert(
    fc.asyncProperty(history, async (steps) => {
      const world = await openExportWorld();
      const { backend, company } = world;
      // The model: the state of each order, and the rows of each batch that no void has struck out.
      const orders: { id: string; total: number; state: string }[] = [];
      const standing = new Map<number, Record<string, string>[]>();
      const succeeds = (work: Promise<unknown>) =>
        work.then(
          () => true,
          (error) => (error.status ? false : Promise.reject(error)),
        );

      const exportNow = async () => {
        const { batch, files } = await exportToFolder(backend, company, { folder: world.newFolder(), by: 'test' });
        if (batch) standing.set(batch.number, files.flatMap(rowsOfCsv));
      };
      const take = async (step: (typeof STEPS)[number], pick: number) => {
        const document = (pick % orders.length) + 1;
        const order = orders[document - 1];
        if (step === 'order' || !order) {
          const lines = ['P1', 'P2'].map((productId) => ({
            productId,
            qty: 1 + (pick % 7),
            unitPrice: pick / 100,
            discountPct: 2.5,
          }));
          orders.push({ ...(await world.order({ lines })), state: 'waiting' });
        } else if (step === 'export') {
          await exportNow();
        } else if (step === 'withdraw') {
          const { status } = await world.seller.delete(`/orders/${order.id}`);
          if (status === 204 && order.state !== 'cancelled') order.state = 'withdrawn';
        } else if (step === 'void' || step === 'voidOrder') {
          const batch = (pick % (standing.size || 1)) + 1;
          const documents = step === 'void' ? undefined : [document];
          if (!(await succeeds(voidBatch(backend, company, batch, { reason: 'Why', documents }, 'test')))) return;
          standing.set(
            batch,
            standing.get(batch)!.filter((row) => documents && row.order_id !== order.id),
          );
        } else if (
          await succeeds(actOnOrders(backend, company, { action: step, documents: [document], reason: 'Why' }, 'test'))
        ) {
          order.state = { hold: 'held', release: 'waiting', cancel: 'cancelled' }[step];
        }
      };
      for (const [step, pick] of steps) await take(step, pick);
      await exportNow();

      const live = orders.filter((order) => order.state === 'waiting');
      const rows = [...standing.values()].flat();
      expect(
        rows
          .filter((row) => row.line === '1')
          .map((row) => row.order_id)
          .sort(),
      ).toEqual(live.map(({ id }) => id).sort());

      const { received, states, batches } = await backend.db.read((sql) =>
        reconcile(sql, company.id, {}, '2027-01-06'),
      );
      const totalOf = (items: { total: number }[]) => sumOf(items, ({ total }) => total);
      const inFiles = sumOf(rows, (row) => Number(row.gross));
      expect([states[0]?.total, totalOf(batches), inFiles]).toEqual(Array(3).fill(totalOf(live)));
      expect([received.total, totalOf(states)]).toEqual(Array(2).fill(totalOf(orders)));
    }),
    { numRuns: 8 },
  );
});
