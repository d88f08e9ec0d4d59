import { randomUUID } from 'node:crypto';

import { openExportWorld, rowsOfCsv } from '../../../test/openExportWorld';

const addCustomer = async (world, name) => {
  const id = randomUUID();
  const { body } = await world.seller.post('/customers', { customers: [{ id, serverId: null, name }] }).expect(200);
  return { id, ...body.results[0] };
};

const namesIn = ({ json }) => (json.customersFile ? rowsOfCsv(json.customersFile).map((row) => row.name) : []);

test('customers go out with no order, once, and again after their batch is voided', async () => {
  const world = await openExportWorld();
  await addCustomer(world, 'New Kiosk');

  const first = await world.exportNow();
  expect([first.json, namesIn(first)]).toMatchObject([{ batch: 1, orders: 0, files: [] }, ['New Kiosk']]);
  expect((await world.exportNow()).json.batch).toBeNull();
  const desk = await world.desk();
  expect((await desk.get('/batches/1')).body.status).toBe('delivered');

  await world.sfr('export', 'void', '1', '--reason', 'Lost');
  expect((await desk.get('/batches/1')).body.status).toBe('voided');
  const { body } = await (await world.apiKey()).post('/batches/take', {}).expect(200);
  expect(body).toMatchObject({
    batch: { number: 2, status: 'undelivered' },
    customers: [{ name: 'New Kiosk' }],
    orders: [],
  });
});

test.each([true, false])(
  'a duplicate stays out of the file until it is told apart (with an order: %s)',
  async (hasOrder) => {
    const world = await openExportWorld();
    const duplicate = await addCustomer(world, 'Corner Shop');
    await addCustomer(world, 'New Kiosk');
    if (hasOrder) await world.order({ customerId: duplicate.id });
    const desk = await world.desk();

    const { customers, items } = (await desk.get('/export-check?format=xero')).body;
    const [{ fix }] = items;
    expect([customers, items[0].kind]).toEqual([1, 'same_name']);
    expect(namesIn(await world.exportNow('--format', 'xero'))).toEqual(['New Kiosk']);

    await desk
      .put('/accounting-names', { kind: 'customer', code: fix.key, accountingName: 'Corner Shop 2' })
      .expect(204);
    expect(namesIn(await world.exportNow('--format', 'xero'))).toEqual(['Corner Shop 2']);
  },
);

test('two customers under one accounting code get a note, whichever of them orders', async () => {
  const world = await openExportWorld();
  const desk = await world.desk();
  await desk.put('/accounting-names', { kind: 'customer', code: 'C2', accountingCode: 'C1' }).expect(204);
  await world.order();
  await world.order({ customerId: 'C2' });
  const notes = async () =>
    (await desk.get('/export-check')).body.items.map(({ kind, level, fix }) => [kind, level, fix.key]);
  expect(await notes()).toEqual([
    ['same_code', 'note', 'C1'],
    ['same_code', 'note', 'C2'],
  ]);

  await desk.put('/accounting-names', { kind: 'customer', code: 'C1', accountingCode: 'C9' }).expect(204);
  expect(await notes()).toEqual([]);
});
