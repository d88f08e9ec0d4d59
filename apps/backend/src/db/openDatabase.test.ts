import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql as fragment } from 'kysely';

import { createWorld } from '../../test/createWorld';
import { freshDatabase } from '../../test/freshDatabase';
import { runSfr } from '../../test/runSfr';
import { createLog, refusalFor } from '../log';

import type { Sql } from './database';
import { insertRows } from './insertRows';
import { isAnyOf } from './isAnyOf';
import { openDatabase } from './openDatabase';

const price = (productCode: string, value = 1) => ({
  companyId: 'acme',
  priceListId: 'default',
  productCode,
  price: value,
});

const PRICE_KEY = ['companyId', 'productCode', 'priceListId'] as const;

const pricedCodes = async (sql: Sql) =>
  (await sql.selectFrom('prices').select('productCode').orderBy('productCode').execute()).map((row) => row.productCode);

const gate = () => {
  let open = () => {};
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { open, opened };
};

test('a long read keeps its snapshot, and holds up neither reads nor writes', async () => {
  const { db } = (await createWorld()).backend;
  const seen = await db.read(async (sql) => {
    const before = await pricedCodes(sql);
    await db.write('acme', (writing) => insertRows(writing, 'prices', [price('P1')]));
    return { before, meanwhile: await db.read(pricedCodes), after: await pricedCodes(sql) };
  });
  expect(seen).toEqual({ before: [], meanwhile: ['P1'], after: [] });
});

test("a write waits for another process's without stopping this one", async () => {
  const world = await createWorld();
  const other = await openDatabase(world.location);
  const [locked, released] = [gate(), gate()];
  const first = other.write('acme', async (_sql, writeNumber) => {
    locked.open();
    await released.opened;
    return writeNumber;
  });
  await locked.opened;

  const second = world.backend.db.write('acme', async (_sql, writeNumber) => writeNumber);
  await world.request.get('/office/session').expect(200);
  expect(await Promise.race([second, sleep(50, 'still waiting')])).toBe('still waiting');
  released.open();
  expect(await Promise.all([first, second])).toEqual([1, 2]);
  await other.close();
});

test('a write that fails leaves nothing behind, and the next one goes ahead', async () => {
  const { db } = (await createWorld()).backend;
  const failing = db.write('acme', (sql) => insertRows(sql, 'prices', [price('P1'), price('P1')]));
  const next = db.write('acme', async (_sql, writeNumber) => writeNumber);
  await expect(failing).rejects.toMatchObject({ message: expect.stringMatching(/unique/i) });
  expect(await next).toBe(1);
  expect(await db.read(pricedCodes)).toEqual([]);
});

test('rows and lists can be longer than either database allows parameters', async () => {
  const { db } = (await createWorld()).backend;
  const codes = Array.from({ length: 70_001 }, (_, index) => `P${index}`);
  const countAmong = (list: string[]) =>
    db.read(
      async (sql) =>
        (
          await sql
            .selectFrom('prices')
            .select('price')
            .where(isAnyOf(sql, 'productCode', list))
            .execute()
        ).length,
    );

  await db.write('acme', (sql) =>
    insertRows(
      sql,
      'prices',
      codes.slice(0, 17_001).map((code) => price(code)),
    ),
  );
  expect(await countAmong(codes)).toBe(17_001);
  expect(await countAmong([])).toBe(0);
});

test('on a conflict, rows are updated or left as they are', async () => {
  const { db } = (await createWorld()).backend;
  await db.write('acme', async (sql) => {
    await insertRows(sql, 'prices', [price('A'), price('B')]);
    await insertRows(sql, 'prices', [price('A', 2)], { key: PRICE_KEY, update: ['price'] });
    await insertRows(sql, 'prices', [price('B', 3)], { key: PRICE_KEY });
  });
  const rows = await db.read((sql) => sql.selectFrom('prices').selectAll().orderBy('productCode').execute());
  expect(rows).toEqual([price('A', 2), price('B')]);
});

test('text sorts and stores the same on both databases', async () => {
  const { db } = (await createWorld()).backend;
  await db.write('acme', async (sql) => {
    await insertRows(
      sql,
      'prices',
      ['b', 'é', 'B', 'a\0'].map((code) => price(code)),
    );
    await sql.insertInto('prices').values(price('c\ud800\0')).execute();
  });
  expect(await db.read(pricedCodes)).toEqual(['B', 'a\uFFFD', 'b', 'c\uFFFD\uFFFD', 'é']);
});

const describeOnPostgres = process.env.TEST_DATABASE_URL ? describe : describe.skip;

describeOnPostgres('on PostgreSQL', () => {
  test('a lost connection is a 503, and the next call gets a new one', async () => {
    const { db } = (await createWorld()).backend;
    const hangUp = (sql: Sql) => fragment`select pg_terminate_backend(pg_backend_pid())`.execute(sql);
    const error = await db.write('acme', hangUp).catch((thrown: unknown) => thrown);

    expect(refusalFor(error, createLog('silent')).status).toBe(503);
    expect(await db.write('acme', async (_sql, writeNumber) => writeNumber)).toBe(1);
  });
});

test('several openers of a new database migrate it once', async () => {
  const { location, remove } = await freshDatabase();
  const opened = await Promise.all([1, 2, 3].map(() => openDatabase(location)));
  for (const db of opened) expect(await db.read(pricedCodes).finally(db.close)).toEqual([]);
  await remove();
});

test('data from a newer version is refused untouched', async () => {
  const { location, environment, remove } = await freshDatabase();
  const db = await openDatabase(location);
  await db.writeShared((sql) =>
    fragment`insert into migrations (name, timestamp) values ('999-future', '2030-01-01')`.execute(sql),
  );
  await db.close();
  const bytes = () => ('file' in location ? readFileSync(location.file).toString('base64') : null);
  const before = bytes();

  expect(await runSfr(environment, ['company', 'list'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/newer version of sfr/),
  });
  expect(bytes()).toBe(before);
  await remove();
});
