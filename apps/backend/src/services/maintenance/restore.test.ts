import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createWorld, PASSWORD, type World } from '../../../test/createWorld';
import { dumpTables } from '../../../test/dumpTables';
import { freshDatabase } from '../../../test/freshDatabase';
import { runSfr } from '../../../test/runSfr';
import { openDatabase } from '../../db/openDatabase';
import { exportBatch } from '../batches/exportBatch';

const ONE_UNIT = { customerId: 'C1', lines: [{ productId: 'P1' }] };

const exportAll = async (world: World) =>
  (await world.sfr('export', 'orders', '--company', 'acme', '--out', path.join(world.folder, 'out'), '--json')).json;

const orderStates = (world: World) =>
  world.backend.db.read((sql) =>
    sql.selectFrom('orders').select(['id', 'document', 'state']).orderBy('document').execute(),
  );

/** One order exported and one waiting. */
const setUp = async () => {
  const world = await createWorld();
  await world.seed({ customers: [{ code: 'C1', name: 'Ñandú 🦤' }], products: [{ code: 'P1' }] });
  const seller = await world.seller('S1');
  const exported = await seller.order(ONE_UNIT);
  await exportAll(world);
  const waiting = await seller.order(ONE_UNIT);
  return { world, seller, exported, waiting, file: path.join(world.folder, 'backups', 'monday.sqlite') };
};

const dumpFile = async (file: string) => {
  const db = await openDatabase({ file });
  return dumpTables(db).finally(db.close);
};

describe('sfr backup', () => {
  test('holds every row of every table, and only its owner can read it', async () => {
    const { world, file } = await setUp();
    const before = await dumpTables(world.backend.db);
    expect(await world.sfr('backup', file)).toMatchObject({ exitCode: 0 });
    expect(statSync(file).mode & 0o777).toBe(0o600);
    expect(await dumpFile(file)).toEqual(before);
  });

  test('is one snapshot while orders keep arriving', async () => {
    const { world, seller, file } = await setUp();
    let isDone = false;
    const backup = world.sfr('backup', file).finally(() => (isDone = true));
    while (!isDone) await seller.order(ONE_UNIT);
    await backup;

    const { companies = [], orders = [], orderLines } = await dumpFile(file);
    expect(orderLines).toHaveLength(orders.length);
    expect(JSON.parse(companies[0]!).lastDocument).toBe(orders.length);
  });

  test('overwrites no file, and does not back up a data folder that has no data', async () => {
    const { world } = await setUp();
    const file = path.join(world.folder, 'notes.txt');
    writeFileSync(file, 'keep me');
    expect(await world.sfr('backup', file)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/exists already/),
    });
    expect(readFileSync(file, 'utf8')).toBe('keep me');

    const elsewhere = await runSfr({ SFR_DATA: path.join(world.folder, 'typo') }, ['backup', `${file}.sqlite`]);
    expect(elsewhere).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/no data/) });
  });
});

describe('a restore lets nobody back in', () => {
  const withPeople = async () => {
    const { world, seller, file } = await setUp();
    const boss = await world.desk('boss@example.com');
    for (const email of ['clerk@example.com', 'leaver@example.com']) await world.desk(email);
    const [kept, revoked] = [await world.apiKey(), (await boss.post('/api-keys', { name: 'Old job' })).body];
    const fired = await world.seller('S2');
    await world.sfr('backup', file);
    return { world, seller, file, boss, kept, revoked, fired };
  };
  const deskLogin = ({ request }: World, email: string, secret = PASSWORD) =>
    request.post('/office/session').send({ email, secret });

  test('whose access ended since the backup', async () => {
    const { world, seller, file, boss, kept, revoked, fired } = await withPeople();
    await boss.delete(`/api-keys/${revoked.id}`).expect(204);
    await boss.patch('/sellers/S2', { disabled: true }).expect(204);
    await world.sfr('user', 'remove', 'leaver@example.com', '--company', 'acme');
    await world.sfr('user', 'role', 'clerk@example.com', 'supervisor', '--company', 'acme');
    await world.request
      .put('/office/session/password')
      .set(boss.headers)
      .send({ current: PASSWORD, password: 'not leaked' });

    const { json } = await world.sfr('restore', file, '--json');
    expect(json.stillEnded.map(({ name }: { name: string }) => name)).toEqual(['leaver@example.com', 'Old job', 'S2']);
    expect(json.review).toEqual([]);
    await world.request.get('/office/companies/acme').auth(revoked.key, { type: 'bearer' }).expect(401);
    await world.request.post('/auth/login').send({ accessCode: fired.accessCode, secret: PASSWORD }).expect(403);
    await deskLogin(world, 'leaver@example.com').expect(401);
    await deskLogin(world, 'boss@example.com').expect(401);

    await deskLogin(world, 'boss@example.com', 'not leaked').expect(200);
    expect((await deskLogin(world, 'clerk@example.com')).body.companies).toMatchObject([{ role: 'supervisor' }]);
    await kept.get('').expect(200);
    await world.signIn(seller.accessCode);
  });

  test('unseen: with the old data lost, keys are off until switched on, and every account is listed', async () => {
    const { file, revoked } = await withPeople();
    const replacement = await createWorld({ now: () => new Date('2027-01-07T15:00:00.000Z') });
    const withKey = () => replacement.request.get('/office/companies/acme').auth(revoked.key, { type: 'bearer' });

    const { stdout } = await replacement.sfr('restore', file);
    for (const line of ['user  boss@', 'user  leaver@', 'seller  S1', 'seller  S2', 'key  Old job']) {
      expect(stdout).toContain(`acme  ${line}`);
    }
    await replacement.sfr('restore', file);
    expect((await withKey().expect(401)).body.code).toBe('api_key_switched_off');
    await replacement.sfr('key', 'enable', 'Old job', '--company', 'acme');
    await withKey().expect(200);
  });
});

describe('sfr restore', () => {
  test('brings back the data of the backup, and keeps what it replaces', async () => {
    const { world, file } = await setUp();
    await world.sfr('backup', file);
    const atBackup = await dumpTables(world.backend.db);
    await world.seed({ products: [{ code: 'LATER' }] });
    const beforeRestore = await dumpTables(world.backend.db);

    const { json } = await world.sfr('restore', file, '--json');
    const changedOnPurpose = Object.fromEntries(
      ['companies', 'orders', 'accounts', 'lastBackup'].map((table) => [table, expect.anything()]),
    );
    expect(await dumpTables(world.backend.db)).toEqual({ ...atBackup, ...changedOnPurpose, sessions: [] });
    expect(await dumpFile(json.replacedData)).toEqual(beforeRestore);
  });

  test('ends sign-ins, revives no one-time code and changes the epoch', async () => {
    const { world, seller, file } = await setUp();
    const desk = await world.desk();
    const { epoch } = (await seller.get('/master')).body;
    await world.sfr('backup', file);
    const withCode = { accessCode: seller.accessCode, secret: seller.oneTimeCode };
    await world.request.post('/auth/login').send(withCode).expect(200);
    await world.sfr('restore', file);

    expect(await seller.get('/master')).toMatchObject({ status: 401, body: { code: 'session_expired' } });
    await desk.get('/jobs/any').expect(401);
    await world.request.post('/auth/login').send(withCode).expect(401);
    const again = await world.signIn(seller.accessCode);
    expect((await again.get('/master').expect(200)).body.epoch).not.toBe(epoch);
  });

  test('bills nothing twice and reuses no number, also when the database is lost', async () => {
    const { world, seller, exported, waiting, file } = await setUp();
    await world.sfr('backup', file);
    world.clock.set('2027-01-06T16:00:00.000Z');
    const lost = await seller.order(ONE_UNIT);
    const lostFromFastClock = await seller.order({ ...ONE_UNIT, createdAt: '2027-01-06T23:00:00.000Z' });
    expect(await exportAll(world)).toMatchObject({ batch: 2, orders: 3 });

    const replacement = await createWorld();
    replacement.clock.set('2027-01-06T17:00:00.000Z');
    expect((await replacement.sfr('restore', file, '--json')).json).toMatchObject({ heldOrders: 1 });
    const phone = await replacement.signIn(seller.accessCode);
    const orders = [exported, waiting, lost, { ...lostFromFastClock, resent: true }];
    expect((await phone.post('/orders', { orders })).body.results).toMatchObject(Array(4).fill({ status: 'accepted' }));
    replacement.clock.set('2027-01-06T17:30:00.000Z');
    const fresh = await phone.order(ONE_UNIT);

    const states = await orderStates(replacement);
    expect(states).toMatchObject([
      { id: exported.id, document: 1, state: 'exported' },
      { id: waiting.id, document: 2, state: 'held' },
      { id: lost.id, state: 'held' },
      { id: lostFromFastClock.id, state: 'held' },
      { id: fresh.id, state: 'waiting' },
    ]);
    expect(states[2]!.document).toBeGreaterThan(4);
    for (const { id } of [waiting, lost]) await phone.delete(`/orders/${id}`).expect(409);
    const next = await exportAll(replacement);
    expect(next.orders).toBe(1);
    expect(next.batch).toBeGreaterThan(2);
  });

  test('reuses no number when the same backup is restored twice', async () => {
    const { world, seller, file } = await setUp();
    await world.sfr('backup', file);
    const nextDocument = async () => {
      await world.sfr('restore', file);
      await (await world.signIn(seller.accessCode)).order(ONE_UNIT);
      return (await orderStates(world)).at(-1)!.document;
    };
    const first = await nextDocument();
    expect(await nextDocument()).toBeGreaterThan(first);
  });

  test('does not offer again a batch that was undelivered at the backup', async () => {
    const { world, waiting, file } = await setUp();
    await exportBatch(world.backend, world.company, { by: 'test' });
    await world.sfr('backup', file);
    await world.sfr('restore', file);

    expect(await exportAll(world)).toMatchObject({ batch: null });
    expect((await orderStates(world))[1]).toMatchObject({ id: waiting.id, state: 'held' });
  });

  test('gives a customer who is uploaded again the code that accounting has', async () => {
    const { world, seller, file } = await setUp();
    await world.sfr('backup', file);
    const codeOf = async (phone: Pick<typeof seller, 'get' | 'post'>, customer: object) => {
      await phone.post('/customers', { customers: [{ id: 'made-on-phone', name: 'Kiosk', ...customer }] });
      return (await phone.get('/master')).body.customers.find(({ name }: { name: string }) => name === 'Kiosk').code;
    };
    const code = await codeOf(seller, {});
    await world.sfr('restore', file);
    expect(await codeOf(await world.signIn(seller.accessCode), { serverId: 'made-on-phone' })).toBe(code);
  });

  test('refuses what is not a whole backup, and changes nothing', async () => {
    const { world, file } = await setUp();
    await world.sfr('backup', file);
    const whole = readFileSync(file);
    const before = await dumpTables(world.backend.db);

    for (const content of [Buffer.alloc(0), Buffer.from('code,name\n'), whole.subarray(0, whole.length / 2)]) {
      writeFileSync(file, content);
      expect(await world.sfr('restore', file)).toMatchObject({
        exitCode: 1,
        stderr: expect.stringMatching(/not an sfr backup/),
      });
    }
    expect(await world.sfr('restore', `${file}.missing`)).toMatchObject({ exitCode: 1 });
    expect(await dumpTables(world.backend.db)).toEqual(before);
  });

  test('replaces a SQLite file that is damaged, and keeps that file', async () => {
    const { world, file } = await setUp();
    await world.sfr('backup', file);
    const broken = await freshDatabase(null);
    writeFileSync(path.join(broken.folder, 'sfr.sqlite'), 'not a database any more'.repeat(100));

    const { json } = await runSfr(broken.environment, ['restore', file, '--json']);
    expect(readFileSync(json.replacedData, 'utf8')).toMatch(/^not a database/);
    expect((await runSfr(broken.environment, ['company', 'list', '--json'])).json).toMatchObject([{ id: 'acme' }]);
    await broken.remove();
  });
});
