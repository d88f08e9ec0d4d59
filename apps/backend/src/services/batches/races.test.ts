import { json as readJson } from 'node:stream/consumers';

import { documentsIn, openExportWorld, rowsOfCsv } from '../../../test/openExportWorld';
import { buildSfr, spawnSfr } from '../../../test/spawnSfr';
import type { Backend } from '../../backend';
import { exportToFolder } from '../delivery/exportToFolder';

import { claimBatch } from './claimBatch';
import { exportBatch } from './exportBatch';
import { LEASE_MS, renewLease } from './lease';
import { planExport } from './planExport';

type World = Awaited<ReturnType<typeof openExportWorld>>;

const plan = ({ backend, company }: World) =>
  backend.db.read((sql) => planExport(sql, company, 'orders', { today: '2027-01-06' }));

const outliveLeases = ({ backend, clock }: World) =>
  clock.set(new Date(backend.now().getTime() + LEASE_MS).toISOString());

const countOfRows = async ({ backend }: World, table: 'batches' | 'batchChunks') =>
  (await backend.db.read((sql) => sql.selectFrom(table).select('companyId').execute())).length;

/** A backend whose process dies before its nth write: that write and all later ones never happen. */
const dyingAt = (backend: Backend, fatalWrite: number): Backend => {
  let writes = 0;
  const write: Backend['db']['write'] = (...args) =>
    (writes += 1) >= fatalWrite ? Promise.reject(new Error('Killed')) : backend.db.write(...args);
  return { ...backend, db: { ...backend.db, write } };
};

describe('exports at once', () => {
  test('never share an order, each with a connection of its own and a seller uploading meanwhile', async () => {
    const world = await openExportWorld();
    await world.orders(5);

    const [, ...racing] = await Promise.all([world.orders(5), ...Array.from({ length: 5 }, () => world.exportNow())]);
    const runs = [...racing, await world.exportNow()];
    expect(runs.map((run) => run.exitCode)).toEqual([0, 0, 0, 0, 0, 0]);
    expect(runs.flatMap((run) => documentsIn(run.json.files)).sort((a, b) => a - b)).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
    ]);
    const numbers = runs.flatMap((run) => run.json.batch ?? []).sort();
    expect(numbers).toEqual(numbers.map((_, index) => index + 1));
  });

  test('never share an order from processes of their own', async () => {
    buildSfr();
    const world = await openExportWorld();
    await world.orders(20);

    const command = ['export', 'orders', '--company', 'acme', '--json', '--out'];
    const racing = [1, 2, 3].map(() => spawnSfr(world.environment, ...command, world.newFolder()));
    const printed = await Promise.all(
      racing.map(({ child }) => readJson(child.stdout) as Promise<{ files: string[] }>),
    );
    expect(await Promise.all(racing.map(({ ended }) => ended))).toMatchObject([{ code: 0 }, { code: 0 }, { code: 0 }]);
    expect(printed.map(({ files }) => documentsIn(files).length).sort()).toEqual([0, 0, 20]);
  });

  test('the second waits for the first, and does not take its batch although that is not downloaded yet', async () => {
    const world = await openExportWorld();
    await world.order();

    let second;
    const first = await exportBatch(world.backend, world.company, {
      by: 'desk',
      handOver: () =>
        new Promise((hasWaited) => {
          second = exportBatch(world.backend, world.company, { by: 'job', onProgress: () => hasWaited() });
        }),
    });
    expect(first.batch).toMatchObject({ number: 1, status: 'undelivered' });
    expect(await second).toMatchObject({ batch: null });
  });

  test('one that has checked the same orders as the winner makes no empty batch', async () => {
    const world = await openExportWorld();
    await world.order();
    const checked = await plan(world);
    await world.exportNow();

    expect(await claimBatch(world.backend, world.company, checked, 'late')).toBeNull();
    expect(await countOfRows(world, 'batches')).toBe(1);
  });
});

describe('a change between the check and the claim', () => {
  test('keeps a withdrawn, held or recoded order out of the batch and of its totals', async () => {
    const world = await openExportWorld();
    const [withdrawn] = await world.orders(3);
    await world.order({ customerId: 'C2' });
    const checked = await plan(world);

    await world.seller.delete(`/orders/${withdrawn!.id}`).expect(204);
    await world.sfr('order', 'hold', '2');
    await (await world.desk()).post('/customer-code-replacements', { code: 'C2', newCode: 'C9' }).expect(200);
    await claimBatch(world.backend, world.company, checked, 'desk');
    outliveLeases(world);

    const { json } = await world.exportNow();
    expect(json).toMatchObject({ batch: 1, orders: 1, total: 11.9 });
    expect(documentsIn(json.files)).toEqual([3]);
    expect(rowsOfCsv((await world.exportNow()).json.files[0])).toMatchObject([{ document: '4', customer_code: 'C9' }]);
  });

  test('of a customer goes out with the next batch', async () => {
    const world = await openExportWorld();
    const edit = (phone: string) =>
      world.seller.post('/customers', {
        customers: [{ id: 'C1', serverId: 'C1', name: 'x', phone, changed: ['phone'] }],
      });
    await edit('111');
    await world.order();
    const checked = await plan(world);
    await edit('222');
    await claimBatch(world.backend, world.company, checked, 'desk');
    outliveLeases(world);
    await world.order();

    const batches = [await world.exportNow(), await world.exportNow()];
    expect(batches.map(({ json }) => rowsOfCsv(json.customersFile)[0]?.phone)).toEqual(['111', '222']);
  });

  test('comes too late once the claim is made', async () => {
    const world = await openExportWorld();
    const { id } = await world.order();
    await claimBatch(world.backend, world.company, await plan(world), 'desk');

    expect((await world.seller.delete(`/orders/${id}`).expect(409)).body.code).toBe('already_exported');
    expect((await world.sfr('order', 'hold', '1')).stderr).toContain('is in batch 1');
    expect((await world.sfr('export', 'void', '1', '--reason', 'Oops')).stderr).toContain(
      'An export is working on batch 1',
    );
  });
});

describe('an export that dies', () => {
  // The writes are: the claim, a chunk, the seal, the lease's check, the delivery and the lease's release.
  test.each([1, 2, 3, 4, 5, 6])('before write %i leaves a whole batch or none', async (fatalWrite) => {
    const world = await openExportWorld();
    await world.orders(3);
    const folder = world.newFolder();

    const dying = exportToFolder(dyingAt(world.backend, fatalWrite), world.company, { folder, by: 'job' });
    await expect(dying).rejects.toThrow('Killed');
    expect(await countOfRows(world, 'batches')).toBe(fatalWrite === 1 ? 0 : 1);
    outliveLeases(world);

    const { json } = await world.sfr('export', 'orders', '--out', folder);
    expect(json.batch).toBe(fatalWrite === 6 ? null : 1);
    expect(documentsIn([`${folder}/acme-batch-00001.csv`])).toEqual([1, 2, 3]);
    expect(await countOfRows(world, 'batchChunks')).toBe(1);
  });

  test('has its files made later from what it claimed, not from what has changed since', async () => {
    const world = await openExportWorld();
    await world.order();
    await claimBatch(world.backend, world.company, await plan(world), 'job');
    outliveLeases(world);

    const desk = await world.desk();
    await desk.patch('/profile', { documentPrefix: 'SO-' }).expect(200);
    await desk
      .put('/accounting-names', { kind: 'product', code: 'P1', accountingCode: 'X', accountingName: '' })
      .expect(204);
    await desk.post('/customer-code-replacements', { code: 'C1', newCode: 'C2', merge: true }).expect(200);

    expect(rowsOfCsv((await world.exportNow()).json.files[0])).toMatchObject([
      { document: '1', customer_code: 'C1', customer_name: 'Corner Shop', product_code: 'P1' },
    ]);
  });

  test('or only stalls may not deliver a batch that was voided meanwhile', async () => {
    const world = await openExportWorld();
    await world.order();
    const lease = await claimBatch(world.backend, world.company, await plan(world), 'job');
    outliveLeases(world);
    expect((await world.sfr('export', 'void', '1', '--reason', 'Stuck')).exitCode).toBe(0);

    await expect(renewLease(world.backend, lease!)).rejects.toMatchObject({ code: 'batch_taken_over' });
  });

  test('on lines that no longer add up to the control totals writes no file', async () => {
    const world = await openExportWorld();
    await world.order();
    await world.backend.db.write('acme', (sql) => sql.updateTable('orderLines').set({ netCents: 999 }).execute());

    expect(await world.exportNow()).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('do not add up') });
  });
});
