import type { Visit } from '@sfr/domain';

import { createVisitsWorld, noSaleOf, TODAY, type VisitsWorld, WEDNESDAY } from '../../../test/visitsWorld';

const WEEKLY = { weekday: WEDNESDAY };
const NEXT_WEEK = '2027-01-13';

let world: VisitsWorld;
beforeEach(async () => {
  world = await createVisitsWorld();
});

const stopsOn = async (day: string) =>
  (await world.north.master()).visits
    .filter((visit: Visit) => visit.date === day && visit.routeId !== null)
    .map((visit: Visit) => visit.customerId);

const plannedByDay = async () =>
  Object.fromEntries(
    (await world.report('visits', '--by', 'date')).rows.map((row: { key: string; planned: number }) => [
      row.key,
      row.planned,
    ]),
  );

test('a download has today and seven more days, a date beats a weekday, and ids stay the same', async () => {
  await world.planRoute(WEEKLY, ['C2', 'C1']);
  await world.planRoute({ date: NEXT_WEEK }, ['C3']);
  await world.planRoute({ date: '2027-01-14' }, ['C4']);
  const { routes, visits } = await world.north.master();

  expect(routes).toMatchObject([
    { date: TODAY, name: 'Town' },
    { date: NEXT_WEEK, name: 'Town' },
  ]);
  expect(visits.map((visit: Visit) => [visit.routeId, visit.customerId])).toEqual([
    [routes[0].id, 'C2'],
    [routes[0].id, 'C1'],
    [routes[1].id, 'C3'],
  ]);
  world.setDay(NEXT_WEEK);
  expect((await world.north.master()).visits[0].id).toBe(visits[2].id);
});

test("today's stops follow a change until they are visited, and the change is on record", async () => {
  await world.planRoute(WEEKLY, ['C1', 'C2', 'C3']);
  await world.north.upload(noSaleOf('C1', 'STOCKED'));
  await world.north.sell('C2');
  await world.planRoute(WEEKLY, ['C5']);

  expect((await stopsOn(TODAY)).sort()).toEqual(['C1', 'C2', 'C5']);
  expect(await stopsOn(NEXT_WEEK)).toEqual(['C5']);
  const { rows } = (await (await world.desk()).get('/plan-changes')).body;
  expect(rows[0]).toMatchObject({ seller: 'S1', added: ['C5'], removed: ['C3'], by: 'test' });
  world.setDay('2027-01-07');
  await world.planRoute(WEEKLY, ['C4']);
  expect(await plannedByDay()).toEqual({ [TODAY]: 3 });
});

test('routes recover when a clock that was ahead does', async () => {
  await world.planRoute(WEEKLY, ['C1', 'C2']);
  world.setDay('2027-03-01');
  await world.planRoute(WEEKLY, ['C4']);
  world.setDay(TODAY);
  expect(await stopsOn(TODAY)).toEqual(['C4']);

  await world.planRoute(WEEKLY, ['C3']);
  expect([await stopsOn(TODAY), await stopsOn(NEXT_WEEK)]).toEqual([['C3'], ['C3']]);
  world.setDay('2027-01-21');
  await world.north.master();
  expect(await plannedByDay()).toEqual({ [TODAY]: 1, [NEXT_WEEK]: 1, '2027-01-20': 1 });
});

test('a clock that falls behind leaves worked days as they were', async () => {
  await world.planRoute(WEEKLY, ['C1', 'C2']);
  await world.north.sell('C1');
  world.setDay('2027-01-07');
  await world.planRoute(WEEKLY, ['C3']);
  for (const day of ['1970-01-01', '2027-01-01', '2027-01-07']) {
    world.setDay(day);
    await world.north.master();
  }
  expect(await plannedByDay()).toEqual({ [TODAY]: 2 });
});

test("changing a route never changes a past day's figures, even if no phone ever had them", async () => {
  await world.planRoute(WEEKLY, ['C1', 'C2', 'C3']);
  world.setDay('2027-01-15');
  expect(await plannedByDay()).toEqual({ [TODAY]: 3, [NEXT_WEEK]: 3 });

  await world.planRoute(WEEKLY, ['C1']);
  await world.planRoute({ date: '2027-01-14' }, ['C4']);
  world.setDay('2027-01-20');
  expect(await plannedByDay()).toEqual({ [TODAY]: 3, [NEXT_WEEK]: 3, '2027-01-20': 1 });
});

test('a disabled seller keeps the past plan, and is expected nowhere until enabled', async () => {
  await world.planRoute(WEEKLY, ['C1', 'C2']);
  world.setDay('2027-01-08');
  await world.sfr('seller', 'disable', 'S1', '--company', 'acme');
  world.setDay('2027-01-15');
  expect(await plannedByDay()).toEqual({ [TODAY]: 2 });
  expect((await (await world.desk()).get('/overview')).body.missingSellers).toEqual(['S1']);

  await world.sfr('seller', 'enable', 'S1', '--company', 'acme');
  world.setDay('2027-01-21');
  expect(await plannedByDay()).toEqual({ [TODAY]: 2, '2027-01-20': 2 });
});

test('routes loaded before their seller count from the day that the seller is added, with or without a phone', async () => {
  await world.planRoute(WEEKLY, ['C1'], 'S3');
  world.setDay(NEXT_WEEK);
  await world.sfr('seller', 'add', 'S3', '--name', 'Coast seller', '--company', 'acme');
  world.setDay('2027-01-15');
  expect(await plannedByDay()).toEqual({ [NEXT_WEEK]: 1 });
});
