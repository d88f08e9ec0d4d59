import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import Sqlite from 'better-sqlite3';
import { sql as fragment } from 'kysely';

import { createWorld, PASSWORD } from '../../test/createWorld';
import { dumpTables } from '../../test/dumpTables';
import { freshDatabase } from '../../test/freshDatabase';
import { listDeskUsers } from '../services/access';

import { createTable } from './columns';
import { connectPostgres } from './connectPostgres';
import { insertUntypedRows } from './insertRows';
import { MIGRATIONS } from './migrations';
import { openDatabase } from './openDatabase';
import { openSqliteFile } from './openSqliteFile';
import { tableNames } from './tableNames';

// Each fixture was written by test/makeFixture.ts at a release, and is never written again.

const FIXTURES = path.resolve(__dirname, '../../fixtures');

const schemaOf = async (file: string) => {
  const db = await openDatabase({ file });
  const { rows } = await db
    .read((sql) => fragment`select sql from sqlite_schema where tbl_name != 'migrations' order by name`.execute(sql))
    .finally(db.close);
  return rows;
};

/** Makes in PostgreSQL the database that the fixture's release would have kept there. */
const loadIntoPostgres = async (file: string, url: string) => {
  const kept = openSqliteFile(file);
  const { writer } = connectPostgres(url, 0);
  const columns = Object.fromEntries(kept.pragma('table_info(migrations)').map(({ name }) => [name, 'text']));
  await createTable(writer, 'migrations', { columns, key: ['name'] });
  for (const name of kept.prepare('select name from migrations order by name').pluck().all())
    await MIGRATIONS[name].up(writer);
  for (const table of await tableNames(writer)) {
    await insertUntypedRows(writer, table, kept.prepare(`select * from "${table}"`).all());
  }
  kept.close();
  await writer.destroy();
};

describe.each(readdirSync(FIXTURES).filter((name) => name.endsWith('.sqlite.gz')))(
  'the database kept in %s',
  (name) => {
    const setUp = async () => {
      const world = await createWorld({ now: () => new Date('2027-01-06T18:00:00.000Z') });
      const file = path.join(world.folder, 'kept.sqlite');
      writeFileSync(file, gunzipSync(readFileSync(path.join(FIXTURES, name))));
      return { world, file };
    };

    test('migrates to the same tables as a new one, so no released migration has been edited', async () => {
      const { world, file } = await setUp();
      expect(await schemaOf(file)).toEqual(await schemaOf(path.join(world.folder, 'new.sqlite')));
    });

    test('names each exported order as its batch did', async () => {
      const db = await openDatabase({ file: (await setUp()).file });
      const orders = await db
        .read((sql) => sql.selectFrom('orders').select('exportedName').orderBy('document').execute())
        .finally(db.close);
      expect(orders.slice(0, 2)).toEqual([{ exportedName: '1' }, { exportedName: null }]);
    });

    test("opens in place on this run's database, where its users become administrators", async () => {
      const { file } = await setUp();
      const { location, remove } = await freshDatabase();
      if ('file' in location) copyFileSync(file, location.file);
      else await loadIntoPostgres(file, location.url);

      const opened = await Promise.all([1, 2].map(() => openDatabase(location)));
      const users = await opened[0]!.read((sql) => listDeskUsers(sql, 'acme'));
      expect(users).toMatchObject([{ email: 'office@example.com', role: 'administrator' }]);
      expect((await dumpTables(opened[1]!)).orders).toHaveLength(2);
      for (const db of opened) await db.close();
      await remove();
    });

    test('still has its accounts, master data, outcomes, orders and batch', async () => {
      const { world, file } = await setUp();
      expect((await world.sfr('restore', file, '--json')).json).toMatchObject({ heldOrders: 1 });
      await world.request.post('/office/session').send({ email: 'office@example.com', secret: PASSWORD }).expect(200);

      const master = (await (await world.signIn('KEPT-2027')).get('/master').expect(200)).body;
      expect(master).toMatchObject({
        lastOrderSequence: 2,
        customers: [{ name: 'Café Ñandú', creditLimit: 500 }, { code: 'C2' }],
        products: [{ code: '007', stock: 15 }],
        invoices: [{ number: 'INV-1', balance: 351.04 }],
      });
      expect(master.visits).toContainEqual(expect.objectContaining({ date: '2027-01-06', status: 'no_sale' }));

      const { json } = await world.sfr('export', 'again', '1', '--company', 'acme', '--out', world.folder, '--json');
      expect(json).toMatchObject({ orders: 1, total: 35.7 });
      expect(readFileSync(json.files[0], 'utf8')).toContain('Café Ñandú');
      const desk = await world.desk('other@example.com');
      expect((await desk.get('/batches/1').expect(200)).body).toMatchObject({
        kind: 'orders',
        status: 'delivered',
        holders: [{}],
      });
    });
  },
);

test("the second release's payments, promise, dispute and handover are still there", async () => {
  const world = await createWorld();
  const file = path.join(world.folder, 'kept.sqlite');
  writeFileSync(file, gunzipSync(readFileSync(path.join(FIXTURES, 'format-2.sqlite.gz'))));
  await world.sfr('restore', file);

  expect((await (await world.signIn('KEPT-2027')).get('/portfolio').expect(200)).body).toMatchObject({
    collected: [{ amount: 100, allocations: [{ number: 'INV-1' }] }, { amount: 20 }],
    promises: [{ dueOn: '2027-01-08', amount: 200 }],
    disputes: [{ number: 'INV-1', cause: 'returned' }],
  });
  const { json } = await world.sfr('export', 'again', '2', '--company', 'acme', '--out', world.folder, '--json');
  expect(readFileSync(json.files[0], 'utf8')).toContain('S1-R1');
  const desk = await world.desk('other@example.com');
  expect((await desk.get('/collections?from=2027-01-06&to=2027-01-06')).text).toContain('"difference":-5');
});

test("the first release's layouts lose their copies of codes, and its orders keep the prefix of their batch", async () => {
  const file = path.join((await createWorld()).folder, 'kept.sqlite');
  writeFileSync(file, gunzipSync(readFileSync(path.join(FIXTURES, 'format-1.sqlite.gz'))));
  const taxCodes = [{ rate: 0.19, code: 'IVA' }];
  const profile = {
    documentPrefix: 'F27-',
    layouts: [{ name: 'Ours', basedOn: 'xero' }],
    codes: [
      { format: 'xero', salesAccount: '410', taxAccount: '820', taxCodes },
      { format: 'Ours', salesAccount: '410', taxAccount: '999', taxCodes },
    ],
  };
  const kept = new Sqlite(file);
  kept.prepare('insert or replace into exportProfiles values (?, ?)').run('acme', JSON.stringify(profile));
  kept.exec(`update batches set settings = json_set(settings, '$.profile.documentPrefix', 'INV-')`);
  kept.close();

  const db = await openDatabase({ file });
  const [orders, profiles] = await db
    .read(async (sql) => [
      await sql.selectFrom('orders').select('exportedName').orderBy('document').execute(),
      await sql.selectFrom('exportProfiles').select('profile').execute(),
    ])
    .finally(db.close);
  expect(orders).toEqual([{ exportedName: 'INV-1' }, { exportedName: null }]);
  expect(JSON.parse(profiles[0].profile).codes).toEqual([
    profile.codes[0],
    { format: 'Ours', salesAccount: '', taxAccount: '999', taxCodes: [] },
  ]);
});
