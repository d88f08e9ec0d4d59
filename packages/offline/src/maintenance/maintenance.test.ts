import { addDays, localNoon } from '@sfr/domain';
import { inEnglish } from '@sfr/messages';

import {
  clearCache,
  deleteOrder,
  purgeSentOrders,
  recordNoSale,
  resetCompanyData,
  saveCustomer,
  selectHasMasterData,
  selectOrders,
  selectReasons,
  selectResetBlockers,
  selectResetLosses,
  selectWasPurged,
  syncAll,
  uploadWork,
} from '..';
import { OFFLINE } from '../../test/createTestPhone';
import { draftOrder, failure, newCustomer, readyOrder, stockOf, syncedPhone, TODAY } from '../../test/fakeSetUp';

test('a purge takes only sent orders older than N days, and remembers their days and numbers', async () => {
  const { phone, customerId } = await syncedPhone();
  await readyOrder(phone, customerId);
  await readyOrder(phone, customerId);
  await phone.run(syncAll());

  phone.now = () => localNoon(addDays(TODAY, 30));
  expect(await phone.run(purgeSentOrders(30))).toBe(0);
  phone.now = () => localNoon(addDays(TODAY, 31));
  expect(await phone.run(purgeSentOrders(30))).toBe(2);
  await phone.restart();
  await readyOrder(phone, customerId);
  phone.now = () => localNoon(addDays(TODAY, 99));
  await phone.run(purgeSentOrders(30));

  expect(selectOrders(phone.state)).toMatchObject([{ number: 'S01-3', status: 'ready' }]);
  expect(selectWasPurged(phone.state, { from: TODAY, to: TODAY })).toBe(true);
  expect(selectWasPurged(phone.state, { from: addDays(TODAY, 1), to: addDays(TODAY, 99) })).toBe(false);
  expect(await phone.attempt(purgeSentOrders(-1))).toEqual(failure('invalid_days'));
});

test('a purge spares a sent order that no download reflects yet, so the stock stays right', async () => {
  const { phone, customerId } = await syncedPhone();
  await readyOrder(phone, customerId, { P0001: 3 });
  await phone.run(uploadWork());
  phone.now = () => localNoon(addDays(TODAY, 5));

  expect(await phone.run(purgeSentOrders(1))).toBe(0);
  expect(stockOf(phone)).toBe(7);
});

test('clearing the cache with no connection drops nothing', async () => {
  const { phone } = await syncedPhone();
  phone.network = OFFLINE;

  expect(await phone.attempt(clearCache())).toEqual(failure('no_answer'));
  await phone.restart();
  expect(stockOf(phone)).toBe(10);
});

test('a reset is refused while it would lose work, but not for what the server cannot take', async () => {
  const { phone, server, customerId } = await syncedPhone();
  const orderId = await readyOrder(phone, customerId);
  const newId = await phone.run(saveCustomer({ details: newCustomer() }));
  await phone.run(recordNoSale({ customerId: newId, reasonId: selectReasons(phone.state)[0]!.id, note: 'Shut' }));
  expect(selectResetBlockers(phone.state).map((work) => inEnglish(work))).toEqual([
    '1 customer to upload',
    '1 order ready to upload',
    '1 visit to upload',
  ]);

  server.rejections.set(orderId, 'No');
  await phone.run(uploadWork());
  expect(await phone.attempt(resetCompanyData())).toEqual(
    failure('reset_blocked', 'Reset would lose work: 1 rejected order.'),
  );

  await phone.run(deleteOrder(orderId));
  expect(selectResetBlockers(phone.state).map((work) => inEnglish(work))).toEqual(['1 deleted order to withdraw']);
  await phone.run(uploadWork());
  expect(selectResetBlockers(phone.state)).toEqual([]);
});

test('a reset warns of a rejected new customer, and of drafts', async () => {
  const { phone, server, customerId } = await syncedPhone();
  server.rejections.set(await phone.run(saveCustomer({ details: newCustomer() })), 'Not in your area');
  await draftOrder(phone, customerId);
  await phone.run(uploadWork());

  expect(selectResetBlockers(phone.state)).toEqual([]);
  expect(selectResetLosses(phone.state).map((work) => inEnglish(work))).toEqual(['1 rejected customer', '1 draft']);
});

test('a reset leaves only the counters', async () => {
  const { phone, customerId } = await syncedPhone();
  await readyOrder(phone, customerId);
  await phone.run(uploadWork());
  await draftOrder(phone, customerId);

  await phone.run(resetCompanyData());
  expect(selectHasMasterData(phone.state)).toBe(false);
  expect([...phone.device.values.keys()]).toEqual(['sfr/device', expect.stringContaining('/owned/syncNotes/')]);

  await phone.run(syncAll());
  await draftOrder(phone, customerId);
  expect(selectOrders(phone.state)).toMatchObject([{ number: 'S01-3' }]);
});
