import { FAKE_SELLER } from '@sfr/sample/fake-api';

import {
  chooseCompany,
  clearCache,
  confirmOrder,
  deleteOrder,
  recordPing,
  saveCustomer,
  selectActiveCompanyId,
  selectCustomer,
  selectLastSync,
  selectOrder,
  selectOrders,
  selectPendingCounts,
  selectSessionExpired,
  selectStage,
  selectSyncLog,
  selectSyncProgress,
  selectSyncResults,
  sendPings,
  setLine,
  signIn,
  syncAll,
  uploadWork,
} from '..';
import { ONLINE } from '../../test/createTestPhone';
import {
  draftOrder,
  failure,
  newCustomer,
  readyOrder,
  saying,
  smallCompany,
  stockOf,
  syncedPhone,
} from '../../test/fakeSetUp';

const statusesOf = (phone: Parameters<typeof stockOf>[0]) =>
  selectOrders(phone.state)
    .map(({ status }) => status)
    .reverse();

test('a new customer goes up before its two orders, and nothing is left pending', async () => {
  const { phone, api, server } = await syncedPhone();
  const customerId = await phone.run(saveCustomer({ details: newCustomer() }));
  await readyOrder(phone, customerId);
  await readyOrder(phone, customerId);
  api.calls.length = 0;

  await phone.run(uploadWork());

  expect(api.calls).toEqual(['customers', 'orders']);
  expect(selectCustomer(phone.state, customerId)).toMatchObject({ serverId: 'server-1', syncState: 'synced' });
  expect([...server.orders.values()].map((order) => order.customerId)).toEqual(['server-1', 'server-1']);
  expect(statusesOf(phone)).toEqual(['sent', 'sent']);
  expect(selectPendingCounts(phone.state)).toMatchObject({ orders: 0, customers: 0 });
});

test.each([
  ['loseAnswer', 'no_answer'],
  ['drop', 'no_answer'],
  ['fail', 'server_error'],
  ['loginPage', 'unreadable_answer'],
] as const)(
  'after "%s" the order stays ready, and a retry makes one order and lowers stock once',
  async (fault, code) => {
    const { phone, api, server, customerId } = await syncedPhone();
    await readyOrder(phone, customerId, { P0001: 3 });
    api.plan('orders', fault);

    expect(await phone.attempt(uploadWork())).toEqual(failure(code));
    expect(statusesOf(phone)).toEqual(['ready']);
    expect(selectSyncLog(phone.state)[0]).toMatchObject({ kind: 'upload', result: 'failed' });
    expect(selectSyncProgress(phone.state)).toBeNull();

    await phone.run(syncAll());
    expect(statusesOf(phone)).toEqual(['sent']);
    expect(server.orders.size).toBe(1);
    expect(stockOf(phone)).toBe(7);
  },
);

test('a lost order that took the last unit is accepted on retry, with out-of-stock blocked', async () => {
  const { phone, api, customerId } = await syncedPhone(smallCompany({ blockOutOfStock: true }));
  await readyOrder(phone, customerId, { P0001: 10 });
  api.plan('orders', 'loseAnswer');
  await phone.attempt(uploadWork());
  await phone.run(uploadWork());

  expect(statusesOf(phone)).toEqual(['sent']);
});

test('of two uploads started at once, one runs', async () => {
  const { phone, api, customerId } = await syncedPhone();
  await readyOrder(phone, customerId);
  api.calls.length = 0;

  const [, second] = await Promise.all([phone.run(uploadWork()), phone.attempt(uploadWork())]);

  expect(second).toEqual(failure('sync_running'));
  expect(api.calls).toEqual(['orders']);
});

test("yesterday's order goes up at its own tax rate", async () => {
  const { phone, server, customerId } = await syncedPhone();
  const orderId = await readyOrder(phone, customerId, { P0001: 2 });
  server.data.company.taxRate = 0.21;
  await phone.run(clearCache());
  await phone.run(uploadWork());

  expect(server.orders.get(orderId)).toMatchObject({ taxRate: 0.19, tax: 1.9 });
});

test('of three orders the first is refused, the others are sent, and it goes up under its UUID once fixed', async () => {
  const { phone, server, customerId } = await syncedPhone();
  const orderId = await readyOrder(phone, customerId, { P0001: 4 });
  await readyOrder(phone, customerId);
  await readyOrder(phone, customerId);
  server.rejections.set(orderId, 'Too many');

  await phone.run(uploadWork());
  expect(statusesOf(phone)).toEqual(['rejected', 'sent', 'sent']);
  expect(selectSyncResults(phone.state)).toMatchObject([
    {
      part: 'orders',
      outcome: 'partial',
      message: saying('2 sent, 1 needs attention'),
      problems: [{ orderId, reason: saying('Too many') }],
    },
  ]);
  expect(stockOf(phone)).toBe(8);

  server.rejections.clear();
  await phone.run(setLine({ orderId, productId: 'P0001', qty: 1 }));
  await phone.run(confirmOrder(orderId));
  expect(selectSyncResults(phone.state)).toMatchObject([{ outcome: 'ok', message: saying('2 sent'), problems: [] }]);
  await phone.run(uploadWork());
  expect(selectOrder(phone.state, orderId)).toMatchObject({ status: 'sent', rejectReason: null });
  expect(server.orders.get(orderId)?.lines).toMatchObject([{ qty: 1 }]);
});

test('the connection drops after one batch of three, then "clear cache": the other two are still ready', async () => {
  const { phone, api, server, customerId } = await syncedPhone();
  for (let count = 0; count < 120; count += 1) await readyOrder(phone, customerId);
  api.plan('orders', null, 'drop');

  await phone.attempt(uploadWork());
  expect(selectSyncLog(phone.state)[0]?.result).toBe('partial');
  await phone.run(clearCache());
  await phone.restart();

  expect(server.orders.size).toBe(50);
  expect(statusesOf(phone)).toEqual([...Array(50).fill('sent'), ...Array(70).fill('ready')]);
});

test('the order of a refused new customer waits with the reason, and the rest go', async () => {
  const { phone, server, customerId } = await syncedPhone();
  const refusedId = await phone.run(saveCustomer({ details: newCustomer() }));
  const waitingId = await readyOrder(phone, refusedId);
  await readyOrder(phone, customerId);
  server.rejections.set(refusedId, 'Blocked by the office');

  await phone.run(uploadWork());

  expect(statusesOf(phone)).toEqual(['ready', 'sent']);
  expect(selectSyncResults(phone.state)[1]?.problems).toMatchObject([
    { orderId: waitingId, reason: saying(expect.stringContaining('Blocked by the office')) },
  ]);
});

test('an order deleted after an unanswered upload, on a server with no withdrawal, says to ring the office', async () => {
  const { phone, api, customerId } = await syncedPhone();
  const orderId = await readyOrder(phone, customerId);
  api.plan('orders', 'loseAnswer');
  await phone.attempt(uploadWork());

  expect(await phone.run(deleteOrder(orderId))).toEqual({ withdrawalQueued: true });
  await readyOrder(phone, customerId);
  await phone.run(uploadWork());

  expect(selectSyncResults(phone.state).slice(0, 2)).toMatchObject([
    {
      outcome: 'unsupported',
      message: saying('Not supported by this server'),
      problems: [{ reason: saying(expect.stringContaining('Ring the office')) }],
    },
    { part: 'orders', outcome: 'ok' },
  ]);
  expect(statusesOf(phone)).toEqual(['sent']);
});

test('an order deleted while its upload is under way stays deleted, as a withdrawal', async () => {
  const { phone, customerId } = await syncedPhone();
  const orderId = await readyOrder(phone, customerId);
  phone.network = async (_, send) => {
    phone.network = ONLINE;
    await phone.run(deleteOrder(orderId));
    return send();
  };
  await phone.run(uploadWork());

  expect(selectOrders(phone.state)).toEqual([]);
  expect(selectPendingCounts(phone.state).withdrawals).toBe(1);
});

test('an expired sign-in blocks sync only, and signing in again keeps the company open', async () => {
  const { phone, api, customerId } = await syncedPhone();
  api.expireSignIns();
  expect(await phone.attempt(syncAll())).toEqual(failure('session_expired'));
  expect(selectSessionExpired(phone.state)).toBe(true);

  await readyOrder(phone, customerId);
  await phone.run(signIn({ serverAddress: api.url, accessCode: FAKE_SELLER.accessCode, secret: FAKE_SELLER.password }));
  expect(selectStage(phone.state)).toBe('ready');
  await phone.run(syncAll());
  expect(statusesOf(phone)).toEqual(['sent']);
  expect(Object.values(selectLastSync(phone.state))).not.toContain(null);
});

test('a company switch stops a sync, and its orders stay with their company', async () => {
  const { phone, api, customerId } = await syncedPhone(smallCompany(), smallCompany({ id: 'second' }));
  await readyOrder(phone, customerId);
  await draftOrder(phone, customerId);
  api.plan('orders', 'timeOut');
  const sync = phone.attempt(syncAll());
  while (!api.calls.includes('orders')) await phone.settle();

  await phone.run(chooseCompany('second'));
  expect(await sync).toEqual(failure('sync_stopped'));
  expect(selectActiveCompanyId(phone.state)).toBe('second');
  expect(selectOrders(phone.state)).toEqual([]);
  expect(selectSyncResults(phone.state)).toEqual([]);
  await phone.run(syncAll());
  expect(api.company('second').orders.size).toBe(0);

  await phone.run(chooseCompany('andina'));
  expect(statusesOf(phone)).toEqual(['sent', 'draft']);
});

test('pings wait through a failure and a restart, and arrive once', async () => {
  const { phone, api, server } = await syncedPhone();
  await phone.run(recordPing({ lat: 4.6, lng: -74.1, accuracy: null }));
  api.plan('locations', 'loseAnswer');
  await phone.attempt(sendPings());
  await phone.restart();
  expect(selectPendingCounts(phone.state).pings).toBe(1);

  await phone.run(uploadWork());
  expect([...server.pings.values()]).toMatchObject([{ lat: 4.6, lng: -74.1 }]);
  expect(selectPendingCounts(phone.state).pings).toBe(0);
  expect(await phone.attempt(recordPing({ lat: NaN, lng: 0, accuracy: 1 }))).toEqual(failure('invalid_position'));
});
