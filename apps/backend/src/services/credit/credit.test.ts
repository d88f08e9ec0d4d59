import { randomUUID } from 'node:crypto';

import { createWorld, orderOf, START } from '../../../test/createWorld';
import { loadPortfolio } from '../../../test/loadPortfolio';

/** With no tax, a unit is 100. */
const unitsFor = (customerId: string, qty = 1) => ({
  customerId,
  taxRate: 0,
  lines: [{ productId: 'P1', qty, unitPrice: 100 }],
});

const setUp = async (...settings: string[]) => {
  const world = await createWorld({ company: { taxRate: 0 } });
  await world.seed({
    customers: [
      { code: 'LIMITED', creditLimitCents: 1_000_00 },
      { code: 'LATE' },
      { code: 'CASH', creditLimitCents: 0 },
      { code: 'CASH-OWING', creditLimitCents: 0 },
    ],
    products: [{ code: 'P1', price: 100 }],
  });
  await loadPortfolio(world, [
    { customer: 'LIMITED', number: 'F-1', due_date: '2027-02-01', balance: 400 },
    { customer: 'LATE', number: 'F-2', due_date: '2026-12-07', balance: 70 },
    { customer: 'LATE', number: 'F-3', due_date: '2027-01-01', balance: 30 },
    { customer: 'CASH-OWING', number: 'F-4', due_date: '2027-02-01', balance: 5 },
  ]);
  const set = async (...args: string[]) => expect((await world.sfr('company', 'set', 'acme', ...args)).stderr).toBe('');
  await set(...settings);
  const [seller, desk] = [await world.seller('S1'), await world.desk()];

  const orders = async () => (await desk.get('/orders').expect(200)).body.rows.reverse();
  const states = async () => (await orders()).map(({ state }: { state: string }) => state);
  const collect = (customerId: string, number: string, amount: number) => {
    const payment = {
      id: randomUUID(),
      number: 'R1',
      customerId,
      date: '2027-01-06',
      createdAt: START,
      method: 'cash',
    };
    return seller
      .post('/payments', { payments: [{ ...payment, amount, allocations: [{ number, amount }] }] })
      .expect(200);
  };
  return { world, seller, desk, set, orders, states, collect };
};

test('nothing is held by default', async () => {
  const { seller, states } = await setUp();
  for (const order of [unitsFor('LIMITED', 50), unitsFor('LATE')]) await seller.order(order);
  expect(await states()).toEqual(['waiting', 'waiting']);
});

test('the order that passes the limit is held, counting earlier ones and what was collected', async () => {
  const { seller, orders, collect } = await setUp('--hold-over-limit', 'on');
  await seller.order(unitsFor('LIMITED', 2));
  await seller.post('/orders', { orders: [orderOf(unitsFor('LIMITED', 4)), orderOf(unitsFor('LIMITED'))] });
  await collect('LIMITED', 'F-1', 200);
  await seller.order(unitsFor('LIMITED'));

  expect(await orders()).toMatchObject([
    { state: 'waiting' },
    { state: 'waiting' },
    { state: 'held', stateReason: 'Over the credit limit of 1000.00 by 100.00' },
    { state: 'waiting' },
  ]);
});

test('a cash customer is held only for a debt', async () => {
  const { seller, states } = await setUp('--hold-over-limit', 'on');
  for (const customer of ['CASH', 'CASH', 'CASH-OWING', 'LATE']) await seller.order(unitsFor(customer));
  expect(await states()).toEqual(['waiting', 'waiting', 'held', 'waiting']);
});

test('a customer is held when later than the days set, until that invoice is collected', async () => {
  const { seller, set, states, collect } = await setUp('--hold-overdue-days', '30');
  const order = () => seller.order(unitsFor('LATE'));
  await order();
  await set('--hold-overdue-days', '29');
  await order();
  await collect('LATE', 'F-2', 70);
  await order();
  await set('--hold-overdue-days', '0');
  await order();
  await set('--hold-overdue-days', 'off');
  await order();
  expect(await states()).toEqual(['waiting', 'held', 'waiting', 'held', 'waiting']);
});

test('an order of a customer that a seller created is held, and its release is on record', async () => {
  const { seller, desk, states } = await setUp('--hold-new-customers', 'on');
  await seller.post('/customers', { customers: [{ id: 'made-on-phone', name: 'Kiosk' }] }).expect(200);
  for (const customer of ['made-on-phone', 'CASH']) await seller.order(unitsFor(customer));
  expect(await states()).toEqual(['held', 'waiting']);

  await desk.post('/orders/actions', { action: 'release', documents: [1] }).expect(200);
  expect((await desk.get('/orders/1')).body.events.at(-1)).toMatchObject({
    action: 'release',
    by: 'office@example.com',
  });
});

test('with no hold on, Orders and the export check still show who is over the limit or overdue', async () => {
  const { world, seller, desk, orders, collect } = await setUp();
  for (const order of [unitsFor('LIMITED', 7), unitsFor('LATE'), unitsFor('CASH')]) await seller.order(order);
  await collect('LATE', 'F-2', 70);

  const overLimit = { code: 'credit_over_limit', params: { limit: 1_000, excess: 100 } };
  const overdue = { code: 'credit_overdue', params: { overdue: 30, days: 5 } };
  expect(await orders()).toMatchObject([
    { credit: { totalDue: 400, unseenOrders: 700, concerns: [overLimit] } },
    { credit: { totalDue: 100, collected: 70, concerns: [overdue] } },
    { credit: { totalDue: 0, concerns: [] } },
  ]);
  expect((await desk.get('/orders/1')).body.credit.concerns).toEqual([overLimit]);
  expect((await desk.get('/export-check')).body).toMatchObject({
    ready: { orders: 3 },
    items: [
      { level: 'warning', documents: [1], message: expect.stringMatching(/owes 400.00. Over the credit limit/) },
      { level: 'warning', documents: [2], message: expect.stringMatching(/owes 100.00. 30.00 is overdue/) },
    ],
  });

  await world.sfr('export', 'orders', '--company', 'acme', '--out', world.folder);
  expect(await orders()).toMatchObject(Array(3).fill({ state: 'exported', credit: null }));
});
