import type { Visit } from '@sfr/domain';

import { createVisitsWorld, noSaleOf, TODAY, type VisitsWorld } from '../../../test/visitsWorld';
import { mergeCustomerVisits } from '../visits/mergeCustomerVisits';

let world: VisitsWorld;
beforeEach(async () => {
  world = await createVisitsWorld();
});

const downloaded = async (): Promise<Visit[]> => (await world.north.master()).visits;
const reasonsHeld = async () => (await downloaded()).map((visit) => visit.nonSaleReasonId);

test('within one install the highest revision wins; between installs, the last new one to arrive', async () => {
  const second = noSaleOf('C1', 'PRICE', { revision: 2 });
  await world.north.upload(second, noSaleOf('C1', 'STOCKED'));
  expect(await reasonsHeld()).toEqual(['PRICE']);

  await world.north.upload(noSaleOf('C1', 'CLOSED', { installId: 'another phone' }));
  expect(await world.north.upload(second)).toEqual([{ id: second.id, status: 'accepted', reason: null }]);
  expect(await reasonsHeld()).toEqual(['CLOSED']);
});

test('an undo makes the visit pending, and the late original does not bring the no-sale back', async () => {
  await world.north.upload(noSaleOf('C1', 'STOCKED', { revision: 2, status: 'pending' }));
  await world.north.upload(noSaleOf('C1', 'STOCKED'));
  expect(await downloaded()).toEqual([]);
});

test("a no-sale is refused for another seller's customer, and on a day that a right clock cannot give", async () => {
  const results = await world.north.upload(
    noSaleOf('C5', 'PRICE', { status: 'pending' }),
    noSaleOf('C5', 'PRICE', { revision: 2 }),
    ...['2028-01-06', '2027-01-08', '2027-01-07', '1970-01-01'].map((date) => noSaleOf('C1', 'PRICE', { date })),
  );
  expect(results.map(({ code }) => code)).toEqual([
    undefined,
    'visit_of_other_seller',
    'visit_in_future',
    'visit_in_future',
    undefined,
    'visit_too_old',
  ]);
});

test('a no-sale from before its shop changed hands is still taken', async () => {
  await world.planRoute({ weekday: 3 }, ['C1']);
  await world.sfr('route', 'hand-over', '--from', 'S1', '--to', 'S2', '--company', 'acme');
  expect(await world.north.upload(noSaleOf('C1', 'PRICE'))).toMatchObject([{ status: 'accepted' }]);
});

test("a first release phone's refused order leaves the no-sale that it had uploaded", async () => {
  await world.north.upload(noSaleOf('C1', 'PRICE'));
  await world.north.upload(noSaleOf('C1', 'PRICE', { revision: 2, status: 'ordered', nonSaleReasonId: null }));
  expect(await reasonsHeld()).toEqual(['PRICE']);
});

test('a bad record is rejected alone', async () => {
  const results = await world.north.upload(
    noSaleOf('nobody', 'STOCKED'),
    noSaleOf('C1', 'constructor'),
    noSaleOf('C2', 'STOCKED', { note: 'x'.repeat(501) }),
    noSaleOf('C3', 'BUYER_AWAY', { followUpOn: TODAY }),
    null,
    noSaleOf('C4', 'STOCKED'),
  );
  expect(results.map((result: { reason: string }) => result.reason)).toEqual([
    expect.stringContaining('customer'),
    expect.stringContaining('reason'),
    expect.stringContaining('note'),
    expect.stringContaining('follow-up'),
    expect.stringContaining('cannot read'),
    null,
  ]);
  expect(await downloaded()).toMatchObject([{ customerId: 'C4', routeId: null, status: 'no_sale' }]);
});

test('a reason that was retired and changed meanwhile is accepted, under the label that the seller saw', async () => {
  await world.load('reasons', [{ code: 'STOCKED', label: 'Shelves full', requires_note: true, active: false }]);
  await world.north.upload(noSaleOf('C1', 'STOCKED', { reasonLabel: 'Has enough stock' }));

  const { body } = await world.north.get('/history').expect(200);
  expect(body.visits).toMatchObject([{ customerId: 'C1', reasonLabel: 'Has enough stock' }]);
  expect((await world.report('no-sales')).rows).toEqual([
    { key: 'STOCKED', label: 'Shelves full', count: 1, share: 1 },
  ]);
});

test('only a live order makes a visit ordered, whatever the phone says', async () => {
  await world.north.upload(noSaleOf('C1', 'STOCKED'), noSaleOf('C2', 'STOCKED', { status: 'ordered' }));
  const order = await world.north.sell('C1');
  expect(await downloaded()).toMatchObject([{ status: 'ordered', reasonLabel: null }]);
  expect((await world.report('no-sales')).totals).toEqual({ count: 0, share: null });

  await world.north.delete(`/orders/${order.id}`).expect(204);
  await world.north.upload(noSaleOf('C1', 'STOCKED', { revision: 2, status: 'pending' }));
  expect(await downloaded()).toMatchObject([{ status: 'pending' }]);
});

test('a follow-up is downloaded until the day after somebody has been back', async () => {
  const asks = (customerId: string) => noSaleOf(customerId, 'BUYER_AWAY', { followUpOn: '2027-01-07' });
  await world.north.upload(asks('C1'), asks('C2'), asks('C3'));
  world.setDay('2027-01-07');
  await world.north.sell('C1', '2027-01-07');
  await world.north.upload(
    noSaleOf('C2', 'STOCKED', { date: '2027-01-07' }),
    noSaleOf('C3', 'NO_TIME', { date: '2027-01-07' }),
  );
  const followUps = async () =>
    (await downloaded()).filter((visit) => visit.followUpOn).map((visit) => visit.customerId);
  expect(await followUps()).toEqual(['C1', 'C2', 'C3']);

  world.setDay('2027-01-20');
  expect(await followUps()).toEqual(['C3']);
});

test("a seller downloads no outcome of another seller's customer", async () => {
  await world.south.upload(noSaleOf('C5', 'BUYER_AWAY', { followUpOn: '2027-01-07' }));
  expect(await downloaded()).toEqual([]);
  expect((await world.north.get('/history')).body.visits).toEqual([]);
});

test("merging customers keeps one visit a day, with the kept customer's outcome and either's place on the route", async () => {
  await world.planRoute({ date: TODAY }, ['C2']);
  await downloaded();
  await world.north.upload(
    noSaleOf('C1', 'PRICE'),
    noSaleOf('C2', 'CLOSED'),
    noSaleOf('C2', 'STOCKED', { date: '2027-01-05' }),
  );
  await world.backend.db.write('acme', (sql, writeNumber) =>
    mergeCustomerVisits(sql, { companyId: 'acme', fromId: 'C2', intoId: 'C1', writeNumber }),
  );

  expect(await downloaded()).toMatchObject([{ customerId: 'C1', nonSaleReasonId: 'PRICE', sequence: 1 }]);
  expect((await world.report('no-sales', '--by', 'customer')).rows).toMatchObject([{ key: 'C1', count: 2 }]);
});
