import {
  closeDay,
  downloadMaster,
  fetchHistory,
  recordNoSale,
  removeNoSale,
  resetCompanyData,
  restoreVisits,
  saveCustomer,
  selectCustomerVisits,
  selectPendingCounts,
  selectResetBlockers,
  selectRouteDay,
  selectVisit,
  selectVisitRejection,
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
