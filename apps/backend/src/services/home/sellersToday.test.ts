import { createVisitsWorld, noSaleOf, TODAY, WEDNESDAY } from '../../../test/visitsWorld';

test("Today has each seller's progress, sales, no-sales and money, and the stops that can be drawn", async () => {
  const world = await createVisitsWorld();
  await world.planRoute({ weekday: WEDNESDAY }, ['C1', 'C2', 'C3']);
  await world.load('customers', [{ code: 'C2', name: 'Two Ltd', shop_name: 'Two', lat: 4.5, lng: -74 }]);
  await world.north.sell('C1');
  await world.north.sell('C4');
  await world.north.upload(noSaleOf('C2', 'STOCKED'));
  const payment = (id: string, amount: number) => ({
    id,
    number: `S1-R${amount}`,
    customerId: 'C1',
    date: TODAY,
    createdAt: `${TODAY}T14:00:00Z`,
    method: 'cash',
    reference: '',
    amount,
    allocations: [],
  });
  await world.north.post('/payments', { payments: [payment('a', 20), payment('b', 5)] }).expect(200);

  const desk = await world.desk();
  const { body } = await desk.get('/today').expect(200);
  const { total } = (await desk.get('/overview')).body.today;
  expect(body.sellers).toMatchObject([
    {
      code: 'S1',
      planned: 3,
      done: 2,
      orders: 2,
      sales: total,
      noSales: 1,
      collected: 25,
      lastSyncAt: expect.any(String),
    },
    { code: 'S2', planned: 0, done: 0, orders: 0, sales: 0, noSales: 0, collected: 0 },
  ]);
  expect(body.stops).toContainEqual({ seller: 'S1', name: 'Two', status: 'no_sale', lat: 4.5, lng: -74 });
});
