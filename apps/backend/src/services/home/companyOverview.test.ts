import { createWorld } from '../../../test/createWorld';

test('a new company is told that nothing is loaded', async () => {
  const desk = await (await createWorld()).desk();
  const { body } = await desk.get('/overview').expect(200);
  expect(Object.values(body.loaded)).toEqual([false, false, false, false, false, false]);
  expect(body).toMatchObject({ waiting: { orders: 0, total: 0 }, portfolioAsOf: null, unsyncedSellers: [] });
});

test('a working company is told what waits, and who has not synced', async () => {
  const world = await createWorld();
  await world.seed({ customers: [{ code: 'C1' }, { code: 'C2', sellerCode: 'S9' }], products: [{ code: 'P1' }] });
  const desk = await world.desk();
  const seller = await world.seller('S1');
  await seller.order({ customerId: 'C1', lines: [{ productId: 'P1', qty: 2 }] });
  await seller.order({ customerId: 'C1', lines: [{ productId: 'P1' }], taxRate: 0.1 });

  expect((await desk.get('/overview')).body).toMatchObject({
    today: { orders: 2, total: 34.8 },
    waiting: { orders: 1, total: 23.8 },
    held: { orders: 1, total: 11 },
    unsyncedSellers: [],
    missingSellers: ['S9'],
  });

  world.clock.set('2027-01-08T15:00:00.000Z');
  const portal = await world.apiKey();
  expect((await portal.get('/overview')).body).toMatchObject({
    today: { orders: 0 },
    unsyncedSellers: [{ code: 'S1' }],
  });
});
