import { randomUUID } from 'node:crypto';

import { dumpTables } from '../../../test/dumpTables';
import { documentsIn, openExportWorld, rowsOfCsv } from '../../../test/openExportWorld';

const withBatchOfThree = async (format = 'csv') => {
  const world = await openExportWorld();
  await world.orders(3);
  const { json } = await world.exportNow('--format', format);
  const voidIt = (...args: string[]) => world.sfr('export', 'void', '1', '--reason', 'Import failed', ...args);
  return { ...world, files: json.files as string[], voidIt };
};

describe('voiding', () => {
  test('a whole batch frees its orders under their own numbers, warns of a second import and stays on record', async () => {
    const world = await withBatchOfThree('xero');
    const voided = await world.voidIt();
    expect(voided.json).toMatchObject({ batch: 1, orders: 3, total: 35.7 });
    expect(voided.stderr).toContain('Xero skips an invoice number that it already has');

    const { json } = await world.exportNow();
    expect(json).toMatchObject({ batch: 2, checkItems: [{ kind: 'exported_before', documents: [1, 2, 3] }] });
    expect(documentsIn(json.files)).toEqual([1, 2, 3]);
    expect((await (await world.desk()).get('/batches/1')).body).toMatchObject({
      status: 'voided',
      total: 35.7,
      voids: [{ by: 'sfr command', reason: 'Import failed', orders: 3, total: 35.7 }],
    });
  });

  test('by order frees only that one, and voiding the rest later leaves its new batch alone', async () => {
    const world = await withBatchOfThree();
    expect((await world.voidIt('--order', '2')).json).toMatchObject({ orders: 1, total: 11.9 });
    expect(documentsIn((await world.exportNow()).json.files)).toEqual([2]);

    expect((await world.voidIt()).json.orders).toBe(2);
    expect(documentsIn((await world.exportNow()).json.files)).toEqual([1, 3]);
  });

  test('by file frees the orders of that file', async () => {
    const world = await withBatchOfThree('ubl');
    await world.voidIt('--file', world.files[1]!);

    const { body } = await (await world.desk()).get('/batches/1');
    expect(body).toMatchObject({
      status: 'partly_voided',
      files: [false, true, false].map((isVoided) => ({ isVoided })),
    });
    expect(documentsIn((await world.exportNow()).json.files)).toEqual([2]);
  });

  test('refuses, and changes nothing, for a blank reason, an order or file that is not in it, or a second time', async () => {
    const world = await withBatchOfThree();
    await world.order();
    await world.voidIt('--order', '3');
    const before = await dumpTables(world.backend.db);

    const refusals = [
      await world.sfr('export', 'void', '1', '--reason', ' '),
      await world.voidIt('--order', '1', '--order', '4'),
      await world.voidIt('--order', '3'),
      await world.voidIt('--file', 'other.csv'),
    ];
    expect(refusals.map(({ exitCode }) => exitCode)).toEqual([1, 1, 1, 1]);
    expect(await dumpTables(world.backend.db)).toEqual(before);
  });

  test('an undelivered batch is all or nothing, and is then no longer offered or acknowledged', async () => {
    const world = await openExportWorld();
    await world.orders(2);
    const key = await world.apiKey();
    await key.post('/batches/take', {}).expect(200);

    expect((await key.post('/batches/1/voids', { reason: 'x', documents: [1] }).expect(409)).body.code).toBe(
      'not_delivered',
    );
    await key.post('/batches/1/voids', { reason: 'x' }).expect(200);
    await key.post('/batches/1/acknowledgement').expect(409);
    expect((await world.exportNow()).json).toMatchObject({ batch: 2, orders: 2, resumed: false });
  });
});

describe('the customers file', () => {
  const withChangedCustomers = async () => {
    const world = await openExportWorld();
    const id = randomUUID();
    const customers = [
      { id, serverId: null, name: 'New Kiosk', taxId: '900-1' },
      { id: 'C1', serverId: 'C1', name: 'Corner Shop', phone: '555', changed: ['phone'] },
    ];
    await world.seller.post('/customers', { customers }).expect(200);
    await world.order({ customerId: id });
    return world;
  };

  const BOTH = [
    { code: 'C1', phone: '555', change: 'edited', changed_fields: 'phone' },
    { code: expect.stringMatching(/^\w{1,8}$/), name: 'New Kiosk', change: 'new' },
  ];

  test('goes out once, apart from the order files, under the code that the orders use', async () => {
    const world = await withChangedCustomers();
    const { json } = await world.exportNow();
    const customers = rowsOfCsv(json.customersFile);
    expect(customers).toMatchObject(BOTH);
    expect(json.files.flatMap(rowsOfCsv)).toMatchObject([{ customer_code: customers[1]!.code }]);

    await world.order();
    expect((await world.exportNow()).json.customersFile).toBeNull();
  });

  test('goes out again after the batch is voided, but not after one of its orders is', async () => {
    const world = await withChangedCustomers();
    await world.order();
    await world.exportNow();
    await world.sfr('export', 'void', '1', '--reason', 'One order', '--order', '2');
    expect((await world.exportNow()).json.customersFile).toBeNull();

    await world.sfr('export', 'void', '1', '--reason', 'All of it');
    expect(rowsOfCsv((await world.exportNow()).json.customersFile)).toMatchObject(BOTH);
  });
});
