import { createVisitsWorld, noSaleOf, TODAY, type VisitsWorld, WEDNESDAY } from '../../../test/visitsWorld';

const NEXT_WEEK = '2027-01-13';

let world: VisitsWorld;
beforeEach(async () => {
  world = await createVisitsWorld();
  await world.planRoute({ weekday: WEDNESDAY }, ['C1', 'C2', 'C3']);
  await world.planRoute({ weekday: WEDNESDAY }, ['C5'], 'S2');
});

const route = (...words: string[]) => world.sfr('route', ...words, '--company', 'acme');
const cover = (date: string, from = 'S1', to = 'S2') => route('cover', '--from', from, '--to', to, '--date', date);

const stopsOf = async (seller, day: string) =>
  (await seller.master()).visits
    .filter((visit) => visit.date === day && visit.routeId !== null)
    .map((visit) => visit.customerId);
const customersOf = async (seller) => (await seller.master()).customers.map(({ code }) => code);
const figuresOn = async (day: string) =>
  (await world.report('visits', '--from', day, '--to', day)).rows.map(({ key, planned, made }) => [key, planned, made]);

test('cover on the day gives the stops not yet visited, with their debts and history, and only for that day', async () => {
  await world.load('history', [{ order: 'H1', customer: 'C2', date: '2026-12-30', product: 'P1', qty: 4 }]);
  await world.load('portfolio', [{ customer: 'C2', number: 'F1', due_date: '2026-12-31', balance: 50 }]);
  await world.north.master();
  await world.north.sell('C1');
  await cover(TODAY);

  expect([await stopsOf(world.north, TODAY), await stopsOf(world.south, TODAY)]).toEqual([['C1'], ['C5', 'C2', 'C3']]);
  expect((await world.south.master()).invoices).toMatchObject([{ customerId: 'C2', balance: 50 }]);
  expect((await world.south.get('/history')).body.history).toContainEqual(
    expect.objectContaining({ customerId: 'C2', qty: 4 }),
  );
  await world.south.sell('C2');
  await world.south.upload(noSaleOf('C3', 'STOCKED'));
  expect((await (await world.desk()).get('/orders')).body.rows.map(({ state }) => state)).toEqual([
    'waiting',
    'waiting',
  ]);

  world.setDay('2027-01-07');
  expect(await figuresOn(TODAY)).toEqual([
    ['S1', 1, 1],
    ['S2', 3, 2],
  ]);
  expect(await customersOf(world.south)).toEqual(['C5', 'C6']);
  expect(await stopsOf(world.north, NEXT_WEEK)).toEqual(['C1', 'C2', 'C3']);
});

test('cover in advance reaches the phone with its customers, and can be undone', async () => {
  await cover(NEXT_WEEK);
  expect(await stopsOf(world.south, NEXT_WEEK)).toEqual(['C5', 'C1', 'C2', 'C3']);
  expect((await (await world.desk()).get('/absences')).body).toMatchObject([
    { date: NEXT_WEEK, seller: 'S1', coveredBy: 'S2', stops: 3 },
  ]);

  await route('resume', 'S1', '--date', NEXT_WEEK);
  expect(await stopsOf(world.south, NEXT_WEEK)).toEqual(['C5']);
  expect(await customersOf(world.south)).toEqual(['C5', 'C6']);
});

test('a day off and a holiday count against nobody, even if no phone syncs until later', async () => {
  await route('off', 'S1', '--date', TODAY);
  await route('holiday', '--date', '2027-01-12', '--until', NEXT_WEEK);
  world.setDay('2027-01-21');
  const { rows } = await world.report('visits', '--by', 'date');
  expect(rows.map(({ key, planned }) => [key, planned])).toEqual([
    [TODAY, 1],
    ['2027-01-20', 4],
  ]);
});

test('what cannot take effect is refused, and says why', async () => {
  await cover(NEXT_WEEK);
  const refusals = [
    [await cover('2027-01-05'), '2027-01-05 is over'],
    [await cover(TODAY, 'S1', 'S1'), 'two different sellers'],
    [await cover(TODAY, 'S1', 'S9'), 'S9'],
    [await cover('2027-01-07'), 'nothing to cover'],
    [await cover(NEXT_WEEK, 'S2', 'S1'), `is away on ${NEXT_WEEK}`],
    [await route('off', 'S2', '--date', NEXT_WEEK), 'Give that day to someone else first'],
    [await route('resume', 'S2', '--date', NEXT_WEEK), 'No such cover'],
    [await route('hand-over', '--from', 'S1', '--to', 'S2', '--weekday', '1'), 'no such stops'],
  ] as const;
  for (const [answer, why] of refusals) expect(answer.stderr).toContain(why);
});

test('handing over moves routes and customers for good, and keeps the dated days of both', async () => {
  await world.planRoute({ date: NEXT_WEEK }, ['C6'], 'S2');
  await world.north.sell('C1');
  const { json } = await route('hand-over', '--from', 'S1', '--to', 'S2', '--json');

  expect(json).toEqual({ stops: 3, customers: 4 });
  expect(await stopsOf(world.south, TODAY)).toEqual(['C5', 'C2', 'C3']);
  expect(await stopsOf(world.south, NEXT_WEEK)).toEqual(['C6', 'C1', 'C2', 'C3']);
  world.setDay('2027-01-20');
  expect(await stopsOf(world.south, '2027-01-20')).toEqual(['C5', 'C1', 'C2', 'C3']);
  expect(await customersOf(world.north)).toEqual([]);
});

test("handing over one weekday leaves the customers that the seller's other days still have", async () => {
  await world.planRoute({ weekday: 5 }, ['C1']);
  await route('hand-over', '--from', 'S1', '--to', 'S2', '--weekday', '3');
  expect(await customersOf(world.north)).toEqual(['C1', 'C4']);
  expect(await customersOf(world.south)).toEqual(['C1', 'C2', 'C3', 'C5', 'C6']);
});
