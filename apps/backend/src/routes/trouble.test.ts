import { PassThrough } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import { createWorld, orderOf, type World } from '../../test/createWorld';
import { openDatabase } from '../db/openDatabase';
import { createLog, refusalFor } from '../log';

const ONE_UNIT = { customerId: 'C1', lines: [{ productId: 'P1' }] };

const setUp = async () => {
  const lines: string[] = [];
  const log = createLog(
    'warn',
    new PassThrough().on('data', (line) => lines.push(String(line))),
  );
  const world = await createWorld({ log, environment: { SFR_LOCK_SECONDS: '1' } });
  await world.seed({ customers: [{ code: 'C1' }], products: [{ code: 'P1' }] });
  const seller = await world.seller('S1');
  const upload = () => seller.post('/orders', { orders: [orderOf(ONE_UNIT)] });
  return { world, upload, logged: () => lines.join('') };
};

/** Holds the company's lock from other connections for the length of the work. */
const whileLocked = async <Result>(world: World, work: () => Promise<Result>) => {
  const other = await openDatabase(world.location);
  return other.write('acme', work).finally(other.close);
};

test('behind a lock, all writes are refused together, and the health check and the log say why', async () => {
  const { world, upload, logged } = await setUp();
  const answers = await whileLocked(world, () => Promise.all([upload(), upload(), world.request.get('/health')]));
  const write = () => world.backend.db.write('acme', async () => null).catch((error: unknown) => error);
  const failures = await whileLocked(world, () => Promise.all([write(), write(), write()]));
  // Only the first in the queue waited, and the others share its failure.
  expect([...new Set(failures)]).toMatchObject([{ message: expect.stringMatching(/lock/) }]);

  for (const { status, headers, body } of answers) {
    expect([status, headers['retry-after'], body.why]).toEqual([503, '15', { code: 'database_locked' }]);
  }
  expect(logged()).toContain('database_locked');
  await upload().expect(200);
  await world.request.get('/health').expect(200);
});

test("a write outwaits the server's own long work", async () => {
  const { world, upload } = await setUp();
  let answer: Promise<{ status: number }> | undefined;
  const ownWork = whileLocked(world, async () => {
    answer = Promise.resolve(upload());
    await world.request.get('/health').expect(200);
    await sleep(1_500);
  });
  await world.backend.db.bePatientDuring(ownWork);
  expect((await answer)?.status).toBe(200);
});

test('after a write has met a full disk, the health check fails and names the disk', async () => {
  const { world } = await setUp();
  const full = Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
  await expect(world.backend.db.write('acme', () => Promise.reject(full))).rejects.toBe(full);
  expect((await world.request.get('/health').expect(503)).body.message).toMatch(/disk is full/);
});

test('a worker that ran out of memory is told as that', () => {
  const error = Object.assign(new Error('JS heap out of memory'), { code: 'ERR_WORKER_OUT_OF_MEMORY' });
  expect(refusalFor(error, createLog('silent')).message).toMatch(/ran out of memory/);
});
