import { addDays, localNoon } from '@sfr/domain';

import {
  chooseCompany,
  deleteOrder,
  downloadMaster,
  purgeSentOrders,
  recordNoSale,
  removeNoSale,
  restoreVisits,
  saveNoteDraft,
  selectCustomerTimeline,
  selectDailySummaries,
  selectNoteDraft,
  selectOrder,
  selectPendingCounts,
  selectResetBlockers,
  selectRouteDay,
  selectSyncResults,
  selectVisit,
  stampVisitPosition,
  syncAll,
} from '..';
import { draftOrder, failure, readyOrder, smallCompany, syncedPhone, TODAY } from '../../test/fakeSetUp';

const TOMORROW = addDays(TODAY, 1);
const POSITION = { lat: 4.6, lng: -74.08 };

const onRoute = async (...companies: Parameters<typeof syncedPhone>) => {
  const setUp = await syncedPhone(...companies);
  const { phone } = setUp;
  const stops = selectRouteDay(phone.state, TODAY).planned.map((stop) => stop.customer.id);
  const customerId = stops[0]!;
  return {
    ...setUp,
    stops,
    customerId,
    visit: () => selectVisit(phone.state, customerId, TODAY),
    noSale: (reasonId = 'STOCKED', more = {}) => phone.run(recordNoSale({ customerId, reasonId, ...more })),
    moveTo: (day: string) => (phone.now = () => localNoon(day)),
  };
};

test('against a server without the visits call, outcomes stay on the phone and orders still upload', async () => {
  const { phone, stops, visit, noSale } = await onRoute();
  await noSale();
  const orderId = await readyOrder(phone, stops[1]!);
  await phone.run(syncAll());
  await phone.restart();

  expect(selectOrder(phone.state, orderId)?.status).toBe('sent');
  expect(visit()).toMatchObject({ status: 'no_sale', reasonLabel: 'Has enough stock' });
  await phone.run(syncAll());
  expect(selectSyncResults(phone.state).find((result) => result.part === 'visits')?.outcome).toBe('unsupported');
  expect(selectResetBlockers(phone.state)).toEqual([]);
});

test('an outcome is counted, and stays with its company', async () => {
  const { phone, visit, noSale } = await onRoute(smallCompany({ id: 'one' }), smallCompany({ id: 'two' }));
  await noSale();
  await phone.run(chooseCompany('two'));
  await phone.run(downloadMaster());
  expect([visit().status, selectPendingCounts(phone.state).visits]).toEqual(['pending', 0]);

  await phone.run(chooseCompany('one'));
  expect([visit().status, selectPendingCounts(phone.state).visits]).toEqual(['no_sale', 1]);
});

test('an order replaces a no-sale for good, a draft does not, and a no-sale cannot replace an order', async () => {
  const { phone, customerId, visit, noSale } = await onRoute();
  const draftId = await draftOrder(phone, customerId);
  await noSale();
  expect([visit().status, selectOrder(phone.state, draftId)?.status]).toEqual(['no_sale', 'draft']);

  const orderId = await readyOrder(phone, customerId);
  expect(visit()).toMatchObject({ status: 'ordered', reasonLabel: null });
  expect(await phone.attempt(recordNoSale({ customerId, reasonId: 'PRICE' }))).toEqual(failure('visit_has_order'));

  await phone.run(deleteOrder(orderId));
  expect(visit().status).toBe('pending');
});

test('undo goes back one step, and only on the same day', async () => {
  const { phone, customerId, visit, noSale, moveTo } = await onRoute();
  await noSale('OTHER', { note: 'First' });
  const change = await noSale('PRICE');
  await phone.run(restoreVisits([change.before]));
  expect(visit()).toMatchObject({ nonSaleReasonId: 'OTHER', note: 'First' });

  moveTo(TOMORROW);
  expect(await phone.attempt(removeNoSale({ customerId, date: TODAY }))).toEqual(failure('no_sale_day_over'));
  expect(visit().status).toBe('no_sale');
});

test('a position that comes late is added, unless the no-sale has been taken back', async () => {
  const { phone, visit, noSale } = await onRoute();
  const { after } = await noSale();
  await phone.run(stampVisitPosition({ visit: after, position: POSITION }));
  expect(visit()).toMatchObject(POSITION);

  await phone.run(removeNoSale(after));
  await phone.run(stampVisitPosition({ visit: after, position: POSITION }));
  expect(visit()).toMatchObject({ status: 'pending', lat: null });
});

test('a half-typed note survives a restart, until the no-sale is saved', async () => {
  const { phone, customerId, noSale } = await onRoute();
  const ref = { customerId, date: TODAY };
  await phone.run(saveNoteDraft({ ...ref, text: 'Back after ' }));
  await phone.restart();
  expect(selectNoteDraft(phone.state, ref)).toBe('Back after ');

  await noSale('STOCKED', { note: 'Back after lunch' });
  await phone.run(saveNoteDraft({ ...ref, text: 'Back after lunch ' }));
  expect(selectNoteDraft(phone.state, ref)).toBeNull();
});

test('a follow-up shows apart from its day on, through the day on which it is visited', async () => {
  const { phone, customerId, noSale, moveTo } = await onRoute();
  await noSale('BUYER_AWAY', { followUpOn: addDays(TODAY, 2) });
  const followUpsOn = (offset: number) =>
    selectRouteDay(phone.state, addDays(TODAY, offset)).followUps.map(({ visit }) => visit.status);
  expect([1, 2, 3].map(followUpsOn)).toEqual([[], ['pending'], ['pending']]);

  moveTo(addDays(TODAY, 3));
  await readyOrder(phone, customerId);
  expect([3, 4].map(followUpsOn)).toEqual([['ordered'], []]);
});

test("history has the no-sales among the orders, and a past day's summary still knows its plan", async () => {
  const { phone, server, stops, customerId, noSale, moveTo } = await onRoute();
  await noSale();
  await readyOrder(phone, stops[1]!);
  moveTo(TOMORROW);
  await readyOrder(phone, customerId);
  server.data.today = TOMORROW;
  await phone.run(downloadMaster());
  await phone.run(purgeSentOrders(30));

  expect(selectRouteDay(phone.state, TODAY).planned).toEqual([]);
  expect(selectDailySummaries(phone.state, { from: TODAY, to: TODAY })).toMatchObject([
    { planned: stops.length, made: 2, ordered: 1, strikeRate: 0.5, reasons: [{ label: 'Has enough stock', count: 1 }] },
  ]);
  expect(selectCustomerTimeline(phone.state, customerId).slice(0, 2)).toMatchObject([
    { kind: 'order', date: TOMORROW },
    { kind: 'no_sale', date: TODAY },
  ]);
});
