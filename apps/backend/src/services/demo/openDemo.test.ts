import path from 'node:path';

import { createWorld } from '../../../test/createWorld';
import { listCompanies } from '../companies';

import { openDemo } from './openDemo';

test('the demo fills an empty folder once, with past batches and orders left to export', async () => {
  const folder = path.join((await createWorld({ serverUrl: null })).folder, 'demo');
  const contents = async () => {
    const { db } = await openDemo(folder);
    const companies = await db.read(listCompanies);
    const orders = await db.read((sql) => sql.selectFrom('orders').select(['id', 'state']).orderBy('id').execute());
    await db.close();
    return { companies: companies.map(({ id }) => id).sort(), orders };
  };

  const first = await contents();
  expect(first.companies).toEqual(['andina', 'costa', 'sabana']);
  expect(new Set(first.orders.map(({ state }) => state))).toEqual(new Set(['exported', 'waiting']));
  expect(await contents()).toEqual(first);
});

test('the demo keeps out of a folder with real data', async () => {
  const world = await createWorld({ serverUrl: null });
  await expect(openDemo(world.folder)).rejects.toThrow('holds real data');
});
