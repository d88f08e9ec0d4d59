import path from 'node:path';

import { addSeller } from '../../../apps/backend/src/services/sellers';
import { createWorld } from '../../../apps/backend/test/createWorld';
import { PASSWORD, START } from '../../../apps/backend/test/openWorld';
import {
  chooseCompany,
  deleteOrder,
  downloadMaster,
  recordNoSale,
  saveCustomer,
  selectOrder,
  selectPendingCounts,
  selectReasons,
  selectStage,
  selectSyncResults,
  setPassword,
  signIn,
  signOut,
  syncAll,
  uploadWork,
} from '../src';

import { ANSWER_LOST, createTestPhone, OFFLINE, ONLINE } from './createTestPhone';
import { failure, newCustomer, readyOrder, stockOf } from './fakeSetUp';

const now = () => new Date(START);

const setUp = async () => {
  const world = await createWorld();
  await world.seed({ customers: [{ code: 'C1' }], products: [{ code: 'P0001', stock: 10 }] });
  const { accessCode } = await world.seller('S1');
  const phone = await createTestPhone({ serverAddress: world.url, now });
  const enter = () => phone.signInTo('acme', { accessCode, password: PASSWORD });
  await enter();
  await phone.run(syncAll());
  const rows = <Table extends 'orders' | 'customers' | 'visits'>(table: Table) =>
    world.backend.db.read((sql) => sql.selectFrom(table).selectAll().execute());

  const orderWithLostAnswer = async () => {
    const orderId = await readyOrder(phone, 'C1', { P0001: 3 });
    phone.network = ANSWER_LOST;
    await phone.attempt(uploadWork());
    phone.network = ONLINE;
    return orderId;
  };
  return { world, phone, enter, rows, orderWithLostAnswer };
};

test('a one-time code, then a password that also works offline and can be changed', async () => {
  const world = await createWorld();
  const { accessCode, oneTimeCode } = await addSeller(world.backend, [world.company], {
    code: 'S1',
    name: 'North seller',
  });
  const phone = await createTestPhone({ serverAddress: world.url, now });
  const enter = (secret: string) => phone.run(signIn({ serverAddress: world.url, accessCode, secret }));

  await enter(oneTimeCode!);
  expect(selectStage(phone.state)).toBe('choosingPassword');
  await phone.run(setPassword({ password: 'first password' }));
  await phone.run(chooseCompany('acme'));
  expect(await phone.attempt(setPassword({ password: 'second password', current: 'wrong' }))).toEqual(
    failure('wrong_credentials'),
  );
  await phone.run(setPassword({ password: 'second password', current: 'first password' }));
  await phone.run(syncAll());

  phone.network = OFFLINE;
  await phone.run(signOut());
  expect(await enter('second password')).toEqual({ offline: true });
});

test('an order deleted after a lost answer is withdrawn, and its stock comes back', async () => {
  const { phone, rows, orderWithLostAnswer } = await setUp();
  await phone.run(deleteOrder(await orderWithLostAnswer()));
  await phone.run(syncAll());

  expect(await rows('orders')).toMatchObject([{ state: 'withdrawn' }]);
  expect(stockOf(phone)).toBe(10);
});

test('one that accounting has already comes back as sent, and the seller is told', async () => {
  const { world, phone, orderWithLostAnswer } = await setUp();
  const orderId = await orderWithLostAnswer();
  await world.sfr('export', 'orders', '--company', 'acme', '--out', world.folder);
  await phone.run(deleteOrder(orderId));
  await phone.run(syncAll());

  expect(selectOrder(phone.state, orderId)?.status).toBe('sent');
  expect(selectSyncResults(phone.state)[0]?.problems).toMatchObject([
    { orderId, reason: { code: 'withdrawal_too_late' } },
  ]);
});

test("an order at yesterday's tax rate is sent, and held for the office", async () => {
  const { world, phone, rows } = await setUp();
  const orderId = await readyOrder(phone, 'C1');
  await world.sfr('company', 'set', 'acme', '--tax-rate', '0.21');
  await phone.run(syncAll());

  expect(selectOrder(phone.state, orderId)?.status).toBe('sent');
  expect(await rows('orders')).toMatchObject([{ state: 'held', taxRate: 0.19 }]);
});

test('a download in which nothing changed rewrites no section', async () => {
  const { phone } = await setUp();
  const { sections } = phone.state.cached;
  const chunkKeys = () => [...phone.device.values.keys()].filter((key) => key.includes('/cached/'));
  const before = chunkKeys();
  await phone.run(downloadMaster());

  expect(chunkKeys()).toEqual(before);
  expect(phone.state.cached.sections.products).toBe(sections.products);
});

test('the seller is told once that the office holds an order, without its private note, and once of the release', async () => {
  const { world, phone } = await setUp();
  const orderId = await readyOrder(phone, 'C1');
  const noticesOfSync = async () =>
    (await phone.run(syncAll())).flatMap(({ notices }) => notices.map(({ reason }) => reason));
  await phone.run(syncAll());

  await world.sfr('order', 'hold', '1', '--reason', 'We do not trust this shop', '--company', 'acme');
  expect(await noticesOfSync()).toEqual([{ code: 'office_holds_order' }]);
  expect(await noticesOfSync()).toEqual([]);
  await phone.restart();
  expect(selectOrder(phone.state, orderId)).toMatchObject({
    status: 'sent',
    holdReason: { code: 'office_holds_order' },
  });

  await world.sfr('order', 'release', '1', '--company', 'acme');
  expect(await noticesOfSync()).toEqual([{ code: 'office_released_order' }]);
  expect(selectOrder(phone.state, orderId)?.holdReason).toBeNull();
});

test('after a restore from a backup, "Sync all" gives the backend again what it lost', async () => {
  const { world, phone, enter, rows } = await setUp();
  const backup = path.join(world.folder, 'backup');
  await world.sfr('backup', backup);
  const customerId = await phone.run(saveCustomer({ details: newCustomer() }));
  const sentId = await readyOrder(phone, customerId);
  await phone.run(recordNoSale({ customerId: 'C1', reasonId: selectReasons(phone.state)[0]!.id, note: 'Shut' }));
  await phone.run(syncAll());
  const readyId = await readyOrder(phone, customerId);

  await world.sfr('restore', backup);
  expect(await phone.attempt(syncAll())).toEqual(failure('session_expired'));
  await enter();
  await phone.run(syncAll());

  expect(await rows('orders')).toMatchObject([{ id: sentId, state: 'held' }, { id: readyId }]);
  expect(await rows('customers')).toContainEqual(expect.objectContaining({ id: customerId }));
  expect(await rows('visits')).toContainEqual(expect.objectContaining({ note: 'Shut' }));
  expect(selectPendingCounts(phone.state)).toMatchObject({ orders: 0, rejected: 0, customers: 0, visits: 0 });
});
