import { importerOf } from '../../../test/importing';
import { createVisitsWorld, TODAY, type VisitsWorld, WEDNESDAY } from '../../../test/visitsWorld';

const WEDNESDAYS = ['2027-01-06', '2027-01-13', '2027-01-20', '2027-01-27', '2027-02-03'];
const NEXT_WEEK = WEDNESDAYS[1];

let world: VisitsWorld;
let desk;
beforeEach(async () => {
  world = await createVisitsWorld();
  desk = await world.desk();
  await world.planRoute({ weekday: WEDNESDAY }, ['C1', 'C2', 'C3']);
});

const importRoutes = async (lines: string[], ...args: string[]) =>
  importerOf(world).load('routes', lines, { add: args.includes('--add'), dryRun: args.includes('--dry-run') });

/** What the seller's phone gets on that day. */
const routeOn = async (day: string) => {
  world.setDay(day);
  const { visits } = await world.north.master();
  return visits
    .filter((visit) => visit.date === day && visit.routeId !== null)
    .sort((a, b) => a.sequence - b.sequence)
    .map((visit) => visit.customerId);
};

const setStatus = (code: string, status: string) =>
  desk.put('/data/customers', { record: { code, status }, isNew: false, base: {} }).expect(200);

test('a stop comes every one, two or four weeks, and counts as planned only then', async () => {
  await importRoutes(['seller,customer,weekday,every_weeks,week', 'S1,C1,3,,', 'S1,C2,3,2,2', 'S1,C3,3,4,1']);
  // A file without those columns leaves them alone.
  await importRoutes(['seller,customer,weekday', 'S1,C1,3', 'S1,C2,3', 'S1,C3,3']);

  const routes = [];
  for (const day of WEDNESDAYS.slice(0, 4)) routes.push(await routeOn(day));
  expect(routes).toEqual([['C1', 'C3'], ['C1', 'C2'], ['C1'], ['C1', 'C2']]);
  world.setDay('2027-01-28');
  expect((await world.report('visits', '--from', TODAY, '--to', WEDNESDAYS[3])).totals.planned).toBe(7);
});

test('a cycle that does not exist is refused', async () => {
  await expect(
    importRoutes(['seller,customer,weekday,every_weeks,week', 'S1,C1,3,3,1', 'S1,C2,3,2,3']),
  ).rejects.toThrow(/every 1, 2 or 4 weeks.*from 1 to 2/s);
});

test('a dated stop from the desk or `--add` adds to its day, also after its download is imported again', async () => {
  await desk.put('/data/routes', { record: { seller: 'S1', customer: 'C4', date: TODAY }, isNew: true }).expect(200);
  await importerOf(world).sfrImport('routes', ['seller,customer,date', `S1,C6,${TODAY}`], '--add');
  expect(await routeOn(TODAY)).toEqual(['C1', 'C2', 'C3', 'C4', 'C6']);

  const { text } = await desk.get('/data/routes/file').buffer();
  expect(await importRoutes([text])).toMatchObject({ added: 0, changed: 0, removed: 0 });
  expect(await routeOn(NEXT_WEEK)).toEqual(['C1', 'C2', 'C3']);
});

test('a dated import replaces its day, and its preview counts what it displaces', async () => {
  const file = ['seller,customer,date', `S1,C4,${NEXT_WEEK}`, `S1,C2,${NEXT_WEEK}`];
  expect(await importRoutes(file, '--dry-run')).toMatchObject({ added: 2, removed: 2 });
  await importRoutes(file);
  expect(await importRoutes(file)).toMatchObject({ added: 0, removed: 0 });
  await importRoutes(['seller,customer,date', `S1,C6,${NEXT_WEEK}`], '--add');
  expect(await routeOn(NEXT_WEEK)).toEqual(['C4', 'C2', 'C6']);
});

test("a move from a stale page keeps a colleague's stop and move", async () => {
  const move = (customer: string, before: string | null) =>
    desk.post('/stop-moves', { seller: 'S1', day: WEDNESDAY, customer, before });
  await importRoutes(['seller,customer,weekday', 'S1,C4,3'], '--add');
  await move('C1', null).expect(204);
  await move('C3', 'C2').expect(204);
  await move('C3', 'C6').expect(404);

  const { body } = await desk.get(`/route-weeks/S1?date=${TODAY}`).expect(200);
  expect(body[2].stops.map(({ customer }) => customer)).toEqual(['C3', 'C2', 'C4', 'C1']);
  expect(await routeOn(TODAY)).toEqual(['C3', 'C2', 'C4', 'C1']);
});

test("an inactive customer leaves today's route but keeps its debts, and a blocked one's orders are held", async () => {
  await world.load('portfolio', [{ customer: 'C2', number: 'F1', due_date: '2026-12-31', balance: 50 }]);
  await world.north.master();
  await setStatus('C2', 'inactive');
  await setStatus('C3', 'blocked');
  expect(await routeOn(TODAY)).toEqual(['C1', 'C3']);
  expect((await world.north.master()).invoices).toMatchObject([{ customerId: 'C2', balance: 50 }]);

  await world.north.sell('C3');
  expect((await desk.get('/orders')).body.rows).toMatchObject([
    { state: 'held', stateReason: 'The customer is blocked' },
  ]);

  await setStatus('C2', 'active');
  expect(await routeOn(NEXT_WEEK)).toEqual(['C1', 'C2', 'C3']);
});
