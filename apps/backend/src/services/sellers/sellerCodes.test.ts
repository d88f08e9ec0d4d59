import { createVisitsWorld, noSaleOf, TODAY, WEDNESDAY } from '../../../test/visitsWorld';

const setUp = async () => {
  const world = await createVisitsWorld();
  const desk = await world.desk();
  const loadFor = async (seller: string) => {
    await world.load('customers', [{ code: 'C9', name: 'Nine', seller }]);
    await world.planRoute({ weekday: WEDNESDAY }, ['C9'], seller);
  };
  const plannedOf = async (code: string) =>
    (await desk.get('/today')).body.sellers.find((seller) => seller.code === code)?.planned;
  const overview = async () => (await desk.get('/overview')).body;
  return { world, desk, loadFor, plannedOf, overview };
};

test('a seller gets what files loaded under the same code in another letter case, and has no twin', async () => {
  const { desk, loadFor, plannedOf, overview } = await setUp();
  await loadFor('V02');
  await desk.post('/sellers', { code: 'v02', name: 'New' }).expect(200);
  expect([await plannedOf('v02'), (await overview()).missingSellers]).toEqual([1, []]);
  await desk.post('/sellers', { code: 'V02', name: 'Twin' }).expect(409);
});

test('a code is corrected, with all that names it, until an order has it', async () => {
  const { world, desk, loadFor, plannedOf, overview } = await setUp();
  await world.planRoute({ weekday: WEDNESDAY }, ['C1']);
  await world.north.upload(noSaleOf('C1', 'STOCKED'));
  await loadFor('V01');
  await desk.patch('/sellers/S1', { code: 's2' }).expect(409);
  await desk.patch('/sellers/S1', { code: 'V01' }).expect(204);

  expect([await plannedOf('V01'), (await overview()).missingSellers]).toEqual([2, []]);
  expect((await world.report('visits', '--from', TODAY, '--to', TODAY)).rows).toContainEqual(
    expect.objectContaining({ key: 'V01', made: 1 }),
  );
  await world.north.get('/master').expect(401);

  await world.south.sell('C5');
  await desk.patch('/sellers/S2', { code: 'V02' }).expect(409);
});

test('a new seller counts as not synced only from the day after tomorrow', async () => {
  const { world, desk, overview } = await setUp();
  await desk.post('/sellers', { code: 'S9', name: 'New' }).expect(200);
  const isListed = async () => (await overview()).unsyncedSellers.some(({ code }) => code === 'S9');
  expect(await isListed()).toBe(false);
  world.setDay('2027-01-08');
  const { body } = await (await world.desk()).get('/overview');
  expect(body.unsyncedSellers).toContainEqual(expect.objectContaining({ code: 'S9', lastSyncAt: null }));
});
