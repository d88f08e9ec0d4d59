import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dumpTables } from '../../../test/dumpTables';
import { documentsIn, openExportWorld, rowsOfCsv } from '../../../test/openExportWorld';

import { lastBatchBefore } from './lastBatchBefore';

describe('sfr export orders', () => {
  test('writes the waiting orders with their control totals, and a second export has nothing', async () => {
    const world = await openExportWorld({ company: { taxRate: 0.15 } });
    const lines = [25.06, 25.61, 25.63].map((unitPrice) => ({ productId: 'P1', unitPrice }));
    await world.order({ lines });

    const first = await world.exportNow();
    expect(first.exitCode).toBe(0);
    expect(first.json).toMatchObject({
      batch: 1,
      orders: 1,
      lines: 3,
      subtotal: 76.3,
      tax: 11.45,
      total: 87.75,
      blocked: [],
    });
    expect(rowsOfCsv(first.json.files[0]).map((row) => row.tax)).toEqual(['3.76', '3.84', '3.85']);

    const second = await world.exportNow();
    expect(second.exitCode).toBe(0);
    expect(second.json).toMatchObject({ batch: null, orders: 0, total: 0, files: [], blocked: [] });
  });

  test("Monday's order that syncs on Wednesday is in Wednesday's batch, dated Monday", async () => {
    const world = await openExportWorld();
    world.clock.set('2027-01-05T22:00:00.000Z');
    await world.order({ date: '2027-01-05' });
    await world.exportNow();
    world.clock.set('2027-01-06T22:00:00.000Z');
    await world.order({ date: '2027-01-04' });

    const { json } = await world.exportNow();
    expect(json.batch).toBe(2);
    expect(rowsOfCsv(json.files[0])).toMatchObject([{ document: '2', date: '2027-01-04' }]);
  });

  test.each([
    ['America/Bogota', '2027-01-06T04:30:00.000Z', '2027-01-05', '2027-01-06'],
    ['Pacific/Auckland', '2027-01-05T11:30:00.000Z', '2027-01-06', '2027-01-07'],
  ])('an order and a batch near midnight in %s belong to the local day', async (timeZone, moment, day, nextDay) => {
    const world = await openExportWorld({ company: { timeZone } });
    world.clock.set(moment);
    await world.order();
    expect(rowsOfCsv((await world.exportNow()).json.files[0])[0]?.date).toBe(day);

    const before = (asOf: string) => world.backend.db.read((sql) => lastBatchBefore(sql, world.company, asOf, nextDay));
    expect([await before(day), await before(nextDay)]).toEqual([0, 1]);
  });

  test('a stock count allows for a batch that a fast clock dated next year, from the day after its orders', async () => {
    const world = await openExportWorld();
    await world.order();
    world.clock.set('2028-01-06T15:00:00.000Z');
    await world.exportNow();

    const seenOn = (today: string) => world.backend.db.read((sql) => lastBatchBefore(sql, world.company, today, today));
    expect([await seenOn('2027-01-06'), await seenOn('2027-01-07')]).toEqual([0, 1]);
  });

  test('a withdrawn, cancelled or held order is in no batch, until the held one is released', async () => {
    const world = await openExportWorld();
    const [withdrawn] = await world.orders(4);
    await world.seller.delete(`/orders/${withdrawn!.id}`).expect(204);
    await world.sfr('order', 'cancel', '2', '--reason', 'Taken twice');
    await world.sfr('order', 'hold', '3');

    expect(documentsIn((await world.exportNow()).json.files)).toEqual([4]);
    await world.sfr('order', 'release', '3');
    expect(documentsIn((await world.exportNow()).json.files)).toEqual([3]);
  });

  test('narrows by seller and up to a day, and leaves the rest waiting', async () => {
    const world = await openExportWorld();
    const other = await world.addSeller('S2');
    await world.order({ date: '2027-01-05' });
    await world.order({ date: '2027-01-06' });
    await other.order({ customerId: 'C1', date: '2027-01-05', lines: [{ productId: 'P1' }] });

    expect(documentsIn((await world.exportNow('--seller', 'S1', '--to', '2027-01-05')).json.files)).toEqual([1]);
    expect(documentsIn((await world.exportNow()).json.files)).toEqual([2, 3]);
  });

  test("takes no other company's orders, and numbers each company's batches from 1", async () => {
    const world = await openExportWorld();
    const other = await world.addCompany('other');
    await world.seed({ customers: [{ code: 'C1' }], products: [{ code: 'P1' }] }, other);
    await (await world.addSeller('S9', [other])).order({ customerId: 'C1', lines: [{ productId: 'P1', qty: 7 }] });
    await world.order();

    expect((await world.exportNow()).json).toMatchObject({ batch: 1, orders: 1, subtotal: 10 });
    const { body } = await (await world.apiKey(other)).post('/batches/take', {});
    expect(body.batch).toMatchObject({ number: 1, orders: 1, subtotal: 70 });
  });

  test.each([
    [['--dry-run'], 0, ''],
    [['--format', 'sap'], 1, 'There is no format "sap". Choose one of: csv,'],
    [['--seller', 'S7'], 1, 'There is no seller "S7"'],
    [['--to', '2027-02-30'], 1, 'YYYY-MM-DD'],
  ])('%j changes nothing', async (args, exitCode, cause) => {
    const world = await openExportWorld();
    await world.order();
    const before = await dumpTables(world.backend.db);

    expect(await world.exportNow(...args)).toMatchObject({ exitCode, stderr: expect.stringContaining(cause) });
    expect(await dumpTables(world.backend.db)).toEqual(before);
  });

  test('a batch whose file could not be written comes first the next time, as it was made', async () => {
    const world = await openExportWorld();
    await world.order();
    const notAFolder = path.join(world.folder, 'taken');
    writeFileSync(notAFolder, '');
    const failed = await world.sfr('export', 'orders', '--out', notAFolder);
    expect(failed).toMatchObject({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining('the next export gives it first'),
    });

    await world.order();
    const resumed = (await world.exportNow('--format', 'xero')).json;
    expect(resumed).toMatchObject({ batch: 1, format: 'csv', resumed: true });
    expect(documentsIn(resumed.files)).toEqual([1]);
    expect(documentsIn((await world.exportNow()).json.files)).toEqual([2]);
  });

  test('never overwrites a different file, and leaves nothing of its own behind', async () => {
    const world = await openExportWorld();
    await world.order();
    const folder = world.newFolder();
    const inTheWay = path.join(folder, 'acme-batch-00001.csv');
    mkdirSync(folder);
    writeFileSync(inTheWay, 'somebody else');

    const { exitCode, stderr } = await world.sfr('export', 'orders', '--out', folder);
    expect(exitCode).toBe(1);
    expect(stderr).toContain('exists with other content');
    expect(readFileSync(inTheWay, 'utf8')).toBe('somebody else');
    expect(readdirSync(folder)).toEqual(['acme-batch-00001.csv']);
  });
});

describe('sfr export again', () => {
  test.each(['csv', 'xlsx', 'ubl'])('gives the same bytes of %s, whatever has changed since', async (format) => {
    const world = await openExportWorld();
    await world.orders(2);
    const first = (await world.exportNow('--format', format)).json;

    const desk = await world.desk();
    await desk.patch('/profile', { documentPrefix: 'SO-', closedThrough: '2027-01-06' }).expect(200);
    await desk.post('/customer-code-replacements', { code: 'C1', newCode: 'C2', merge: true }).expect(200);
    await world.sfr('export', 'void', '1', '--reason', 'Wrong month');
    world.clock.set('2027-01-20T15:00:00.000Z');

    const again = await world.sfr('export', 'again', '1', '--out', world.newFolder());
    const read = (files: string[]) => files.map((file) => [path.basename(file), readFileSync(file)]);
    expect(read(again.json.files)).toEqual(read(first.files));
    expect(again.json.total).toBe(23.8);
    expect(again.stderr).toContain('2 voided orders');
  });

  test('accepts the folder that has the batch already, and refuses a batch that does not exist', async () => {
    const world = await openExportWorld();
    await world.order();
    const folder = path.dirname((await world.exportNow()).json.files[0]);

    expect((await world.sfr('export', 'again', '1', '--out', folder)).exitCode).toBe(0);
    expect(await world.sfr('export', 'again', '2', '--out', folder)).toMatchObject({ exitCode: 1, stdout: '' });
    expect(readdirSync(folder)).toEqual(['acme-batch-00001.csv']);
  });
});
