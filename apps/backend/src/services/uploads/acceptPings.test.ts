import { createWorld, type World } from '../../../test/createWorld';
import { removeExpired } from '../maintenance';

const ping = (id: string, at: string) => ({ id, lat: 4.6, lng: -74.1, accuracy: null, at });

const storedPings = (world: World) =>
  world.backend.db.read((sql) => sql.selectFrom('pings').select(['id', 'at']).orderBy('id').execute());

test('pings are stored once, in UTC, less those that are unreadable or far in the future', async () => {
  const world = await createWorld({ company: { trackingEnabled: true } });
  const seller = await world.seller('S1');
  const good = ping('a', '2027-01-06T09:00:00-05:00');
  const pings = [good, { ...good, id: 'b', lat: 91 }, ping('c', '2031-01-01T00:00:00Z')];

  await seller.post('/locations', { pings }).expect(200, { accepted: 1 });
  await seller.post('/locations', { pings }).expect(200, { accepted: 1 });
  expect(await storedPings(world)).toEqual([{ id: 'a', at: '2027-01-06T14:00:00.000Z' }]);
});

test('no ping is stored while tracking is off', async () => {
  const world = await createWorld();
  const seller = await world.seller('S1');
  await seller.post('/locations', { pings: [ping('a', '2027-01-06T14:00:00Z')] }).expect(200, { accepted: 0 });
  expect(await storedPings(world)).toEqual([]);
});

test('pings are removed after the stated number of days, and live sign-ins stay', async () => {
  const world = await createWorld({ company: { trackingEnabled: true } });
  const seller = await world.seller('S1');
  await seller.post('/locations', {
    pings: [ping('old', '2026-10-08T14:59:00Z'), ping('kept', '2026-10-08T15:01:00Z')],
  });

  await removeExpired(world.backend, { pingDays: 90 });
  expect(await storedPings(world)).toMatchObject([{ id: 'kept' }]);
  await seller.get('/history').expect(200);
});

test('a clock that jumps ahead removes no ping, also when a phone syncs meanwhile', async () => {
  const world = await createWorld({ company: { trackingEnabled: true } });
  const seller = await world.seller('S1');
  await seller.get('/master');
  await seller.post('/locations', { pings: [ping('a', '2027-01-06T14:00:00Z')] });

  world.clock.set('2027-01-20T15:00:00.000Z');
  await removeExpired(world.backend, { pingDays: 7 });
  const phone = { installId: 'phone', appVersion: '1', system: 'android', unsent: {} };
  await seller.post('/check-in', { ...phone, clock: '2027-01-06T16:00:00Z' }).expect(200);
  await removeExpired(world.backend, { pingDays: 7 });
  expect(await storedPings(world)).toHaveLength(1);

  await seller.post('/check-in', { ...phone, clock: '2027-01-20T15:00:00Z' }).expect(200);
  await removeExpired(world.backend, { pingDays: 7 });
  expect(await storedPings(world)).toEqual([]);
});
