import {
  closeDay,
  confirmOrder,
  downloadMaster,
  fetchHistory,
  recordNoSale,
  removeNoSale,
  resetCompanyData,
  restoreVisits,
  saveCustomer,
  selectCurrentTasks,
  selectCustomerVisits,
  selectDailySummaries,
  selectPendingCounts,
  selectResetBlockers,
  selectRouteDay,
  selectVisit,
  selectVisitRejection,
  setLine,
  startOrder,
  syncAll,
  uploadWork,
} from '@sfr/offline';

import type { TestPhone } from '../../../../../packages/offline/test/createTestPhone';
import { newCustomer } from '../../../../../packages/offline/test/fakeSetUp';
import { createVisitsWorld, TODAY, type VisitsWorld } from '../../../test/visitsWorld';

const TOMORROW = '2027-01-07';

let world: VisitsWorld;
let phone: TestPhone;
beforeEach(async () => {
  world = await createVisitsWorld();
  await world.planRoute({ date: TODAY }, ['C1', 'C2', 'C3']);
  phone = await world.installPhone();
});

const reasonsOn = ({ state }: TestPhone) =>
  selectRouteDay(state, TODAY).planned.map(({ visit }) => visit.nonSaleReasonId);
const reasonsInOffice = async () => (await world.report('no-sales')).rows.map((row: { key: string }) => row.key);

test('closing the day takes only a reason that is not a visit, touches only pending stops, and can be undone', async () => {
  await phone.run(recordNoSale({ customerId: 'C2', reasonId: 'STOCKED' }));
  expect(await phone.attempt(closeDay({ reasonId: 'CLOSED' }))).toMatchObject({ ok: false });

  const changes = await phone.run(closeDay({ reasonId: 'NO_TIME' }));
  await phone.run(syncAll());
  expect(reasonsOn(phone)).toEqual(['NO_TIME', 'STOCKED', 'NO_TIME']);
  expect((await world.report('visits')).totals).toMatchObject({ planned: 3, made: 1, missed: 2 });

  await phone.run(restoreVisits(changes.map((change) => change.before)));
  await phone.run(syncAll());
  expect(await reasonsInOffice()).toEqual(['STOCKED']);
});

test("a reinstalled phone gets today's outcomes back, and its change reaches the first phone", async () => {
  await phone.run(recordNoSale({ customerId: 'C1', reasonId: 'STOCKED' }));
  await phone.run(recordNoSale({ customerId: 'C1', reasonId: 'PRICE' }));
  await phone.run(syncAll());

  const reinstalled = await world.installPhone();
  expect(reasonsOn(reinstalled)).toEqual(['PRICE', null, null]);
  await reinstalled.run(recordNoSale({ customerId: 'C1', reasonId: 'CLOSED' }));
  await reinstalled.run(uploadWork());
  await phone.run(downloadMaster());
  expect(reasonsOn(phone)).toEqual(['CLOSED', null, null]);

  world.setDay(TOMORROW);
  await phone.run(downloadMaster());
  expect(selectVisit(phone.state, 'C1', TODAY).nonSaleReasonId).toBe('CLOSED');
});

test('an unsent outcome blocks a reset, and a change made after a reset still wins', async () => {
  await phone.run(recordNoSale({ customerId: 'C1', reasonId: 'STOCKED' }));
  expect(selectResetBlockers(phone.state)).toHaveLength(1);
  await phone.run(syncAll());
  await phone.run(resetCompanyData());
  await phone.run(downloadMaster());

  await phone.run(removeNoSale({ customerId: 'C1', date: TODAY }));
  await phone.run(syncAll());
  expect(await reasonsInOffice()).toEqual([]);
});

test('a follow-up and the last outcome reach a phone that did not record them', async () => {
  await phone.run(
    recordNoSale({ customerId: 'C4', reasonId: 'BUYER_AWAY', note: 'Back tomorrow', followUpOn: TOMORROW }),
  );
  await phone.run(recordNoSale({ customerId: 'C1', reasonId: 'PRICE' }));
  await phone.run(uploadWork());
  world.setDay(TOMORROW);

  const other = await world.installPhone();
  await other.run(fetchHistory());
  expect(selectRouteDay(other.state, TOMORROW).followUps).toMatchObject([
    { customer: { id: 'C4' }, visit: { status: 'pending' }, followsUp: { note: 'Back tomorrow' } },
  ]);
  expect(selectCustomerVisits(other.state, 'C1')).toMatchObject([{ date: TODAY, reasonLabel: 'Price too high' }]);
});

test('a no-sale with a customer who is new on the phone goes up after that customer', async () => {
  const customerId = await phone.run(saveCustomer({ details: newCustomer() }));
  await phone.run(recordNoSale({ customerId, reasonId: 'PRICE' }));
  await phone.run(syncAll());
  expect((await world.report('no-sales', '--by', 'customer')).rows).toMatchObject([{ label: 'Corner Café', count: 1 }]);
});

test('a refused outcome stays on the phone with the cause, and goes up once it is changed', async () => {
  await phone.run(recordNoSale({ customerId: 'C1', reasonId: 'PRICE' }));
  await world.backend.db.write('acme', (sql) => sql.deleteFrom('reasons').where('code', '=', 'PRICE').execute());
  await phone.attempt(syncAll());
  expect(selectVisitRejection(phone.state, { customerId: 'C1', date: TODAY })).toEqual({
    code: 'upload_unknown_reason',
  });
  expect([reasonsOn(phone)[0], selectPendingCounts(phone.state).visits]).toEqual(['PRICE', 0]);

  await phone.run(recordNoSale({ customerId: 'C1', reasonId: 'STOCKED' }));
  await phone.run(syncAll());
  expect(await reasonsInOffice()).toEqual(['STOCKED']);
});

test('a follow-up set while covering goes to whoever has the shop, and closing the day takes it in', async () => {
  await world.sfr('route', 'cover', '--from', 'S1', '--to', 'S2', '--date', TODAY, '--company', 'acme');
  const covering = await world.installPhone(world.south);
  await covering.run(recordNoSale({ customerId: 'C1', reasonId: 'BUYER_AWAY', note: 'At noon', followUpInDays: 1 }));
  await covering.run(syncAll());
  await phone.run(downloadMaster());
  world.setDay(TOMORROW);

  expect(selectRouteDay(covering.state, TOMORROW).followUps).toEqual([]);
  expect(selectRouteDay(phone.state, TOMORROW).followUps).toMatchObject([
    { followsUp: { customerId: 'C1', note: 'At noon', sellerName: 'Seller S2' } },
  ]);
  expect(await phone.run(closeDay({ reasonId: 'NO_TIME' }))).toMatchObject([{ after: { customerId: 'C1' } }]);
});

test('a morning download leaves unsent visits not synced, and the rest are missed once the phone has none', async () => {
  await phone.run(recordNoSale({ customerId: 'C1', reasonId: 'PRICE' }));
  world.setDay(TOMORROW);
  await phone.run(downloadMaster());
  expect((await world.report('visits')).totals).toMatchObject({ missed: 0, notSynced: 3 });
  await phone.run(uploadWork());
  expect((await world.report('visits')).totals).toMatchObject({ made: 1, missed: 2, notSynced: 0 });
});

test('a rejected order leaves the no-sale before it standing, on the phone and in the office', async () => {
  await phone.run(recordNoSale({ customerId: 'C1', reasonId: 'PRICE' }));
  await phone.run(syncAll());
  const orderId = await phone.run(startOrder('C1'));
  await phone.run(setLine({ orderId, productId: 'P1', qty: 1 }));
  await phone.run(confirmOrder(orderId));
  await world.load('products', [{ code: 'P1', name: 'Product P1', active: false }]);
  await phone.attempt(syncAll());
  expect([reasonsOn(phone)[0], await reasonsInOffice()]).toEqual(['PRICE', ['PRICE']]);
});

test('editing a reason leaves past strike rates alone on the phone too', async () => {
  await phone.run(recordNoSale({ customerId: 'C1', reasonId: 'PRICE' }));
  await world.load('reasons', [{ code: 'PRICE', label: 'Price too high', visited: false }]);
  world.setDay(TOMORROW);
  await phone.run(syncAll());
  expect(selectDailySummaries(phone.state, { from: TODAY, to: TODAY })).toMatchObject([{ made: 1 }]);
  expect((await world.report('visits')).totals.made).toBe(1);
});

test("a task is answered once, can retire the shop, and its answer shows up to the seller's next visit", async () => {
  await world.planRoute({ weekday: 4 }, ['C1', 'C2']);
  await phone.run(recordNoSale({ customerId: 'C1', reasonId: 'COMPLAINT', note: 'Broken eggs' }));
  await phone.run(recordNoSale({ customerId: 'C2', reasonId: 'GONE' }));
  await phone.run(syncAll());
  const desk = await world.desk();
  const { rows } = (await desk.get('/tasks')).body;
  expect(rows).toMatchObject([{ kind: 'complaint', note: 'Broken eggs' }, { kind: 'closure' }]);

  await desk.post('/tasks/answers', { ...rows[0], answer: 'Credit note sent' }).expect(204);
  await desk.post('/tasks/answers', { ...rows[0], answer: 'Again' }).expect(409);
  await desk.post('/tasks/answers', { ...rows[1], answer: 'Retired', retire: true }).expect(204);
  await phone.run(recordNoSale({ customerId: 'C1', reasonId: 'COMPLAINT', note: 'Six broken eggs' }));
  await phone.run(syncAll());
  expect((await desk.get('/overview')).body.openTasks).toBe(0);
  expect(selectRouteDay(phone.state, TOMORROW).planned).toMatchObject([{ customer: { id: 'C1' } }]);
  expect((await world.report('visits')).totals.assigned).toBe(5);

  world.setDay('2027-01-28');
  await phone.run(recordNoSale({ customerId: 'C1', reasonId: 'STOCKED' }));
  expect(selectCurrentTasks(phone.state, 'C1', '2027-01-28')).toMatchObject([{ answer: 'Credit note sent' }]);
  expect(selectCurrentTasks(phone.state, 'C1', '2027-02-04')).toEqual([]);
});
