import { createWorld, orderOf } from '../../../test/createWorld';
import { dumpTables } from '../../../test/dumpTables';
import { freshDatabase } from '../../../test/freshDatabase';
import { runSfr } from '../../../test/runSfr';
import { openDatabase } from '../../db/openDatabase';

const ONE_UNIT = { customerId: 'C1', lines: [{ productId: 'P1', unitPrice: 0.1234 }] };

const onSqlite = async () => {
  const world = await createWorld({ serverUrl: null });
  await world.seed({ customers: [{ code: 'C1' }], products: [{ code: 'P1' }] });
  const seller = await world.seller('S1');
  await seller.order(ONE_UNIT);
  await world.sfr('export', 'orders', '--company', 'acme', '--out', world.folder);
  return { world, seller };
};

test('sfr move-to-postgres asks for DATABASE_URL', async () => {
  const { world } = await onSqlite();
  expect(await world.sfr('move-to-postgres')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/DATABASE_URL/),
  });
});

// These run in the suite's second pass, the one on PostgreSQL.
const describeOnPostgres = process.env.TEST_DATABASE_URL ? describe : describe.skip;

describeOnPostgres('sfr move-to-postgres', () => {
  test('copies every row, and a server left on the old file takes no more orders', async () => {
    const { world, seller } = await onSqlite();
    const postgres = await freshDatabase();
    const moved = await runSfr({ ...postgres.environment, SFR_DATA: world.folder }, ['move-to-postgres']);
    expect(moved).toMatchObject({ exitCode: 0 });

    const db = await openDatabase(postgres.location);
    expect(await dumpTables(db).finally(db.close)).toEqual(await dumpTables(world.backend.db));
    await seller.post('/orders', { orders: [orderOf(ONE_UNIT)] }).expect(503);
    await postgres.remove();
  });

  test('refuses a database that is in use, and both go on working', async () => {
    const { world, seller } = await onSqlite();
    const inUse = await createWorld();
    const before = await dumpTables(inUse.backend.db);

    const refused = await runSfr({ ...inUse.environment, SFR_DATA: world.folder }, ['move-to-postgres']);
    expect(refused).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/already has companies/) });
    expect(await dumpTables(inUse.backend.db)).toEqual(before);
    await seller.order(ONE_UNIT);
  });
});
