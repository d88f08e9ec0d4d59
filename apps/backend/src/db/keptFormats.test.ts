import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { sql as fragment } from 'kysely';

import { createWorld, PASSWORD } from '../../test/createWorld';

import { openDatabase } from './openDatabase';

// Each fixture was written by test/makeFixture.ts at a release, and is never written again.

const FIXTURES = path.resolve(__dirname, '../../fixtures');

const schemaOf = async (file: string) => {
  const db = await openDatabase({ file });
  const { rows } = await db
    .read((sql) => fragment`select sql from sqlite_schema order by name`.execute(sql))
    .finally(db.close);
  return rows;
};

describe.each(readdirSync(FIXTURES).filter((name) => name.endsWith('.sqlite.gz')))(
  'the database kept in %s',
  (name) => {
    const setUp = async () => {
      const world = await createWorld();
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
    });
  },
);
