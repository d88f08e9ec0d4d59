import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request as httpRequest } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import type { OrderUpload } from '@sfr/contract';
import supertest from 'supertest';

import { callerOf, officeCallerOf } from '../test/callers';
import { createWorld, orderOf, type World } from '../test/createWorld';
import { buildSfr, spawnServer, spawnSfr } from '../test/spawnSfr';

import type { Tables } from './db/tables';
import { acceptOrders } from './services/uploads';

// In each test the world's own server runs in this process, and a second one, which can be killed, in another.

const IMPORTED_ROWS = 20_000;

const started: ReturnType<typeof spawnSfr>[] = [];

beforeAll(buildSfr);
afterEach(() => Promise.all(started.splice(0).map((running) => running.signal('SIGKILL'))));

const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));

const batchOf = (count: number, productId = 'P1') =>
  times(count, () =>
    orderOf({ customerId: 'C1', createdAt: '2020-01-01T12:00:00Z', lines: times(3, () => ({ productId })) }),
  );

const setUp = async (company = {}) => {
  const clock = { aheadMs: 0 };
  const world = await createWorld({ company, now: () => new Date(Date.now() + clock.aheadMs) });
  await world.seed({
    customers: [{ code: 'C1' }],
    products: [
      { code: 'P1', stock: 1e6 },
      { code: 'SCARCE', stock: 30 },
    ],
  });
  const [seller, key] = [await world.seller('S1'), await world.apiKey()];

  const serve = async (environment = {}) => {
    const server = await spawnServer({ ...world.environment, ...environment });
    started.push(server);
    return {
      ...server,
      seller: callerOf(server.url, '/companies/acme', seller.headers),
      key: officeCallerOf(server.url, 'acme', key.headers),
    };
  };
  return { world, seller, key, clock, serve };
};

const countRows = async (world: World, table: keyof Tables) => {
  const counted = await world.backend.db.read((sql) =>
    sql
      .selectFrom(table)
      .select(({ fn }) => fn.countAll<number>().as('rows'))
      .executeTakeFirstOrThrow(),
  );
  return counted.rows;
};

const storedOrders = (world: World) =>
  world.backend.db.read((sql) =>
    sql.selectFrom('orders').select(['id', 'document', 'batch']).orderBy('document').execute(),
  );

const idsOf = (orders: { id: string }[]) => orders.map(({ id }) => id).sort();

const until = async (isSo: () => Promise<boolean> | boolean) => {
  while (!(await isSo())) await sleep(2);
};

/** Starts a large import, and returns once its rows are being written. */
const importUntilSaving = async ({ key }: { key: ReturnType<typeof officeCallerOf> }) => {
  const file = ['code,name', ...times(IMPORTED_ROWS, (index) => `N${index},Product ${index}`)].join('\n');
  const { jobId } = (await key.post('/imports/products/file', file).expect(202)).body;
  await until(async () => (await key.get(`/jobs/${jobId}`)).body.progress?.step === 'Saving');
  return jobId;
};

describe('killed with SIGKILL', () => {
  test('during uploads, it keeps every order that it acknowledged, and repeating the rest doubles none', async () => {
    const { world, seller, serve } = await setUp();
    const server = await serve();
    const sent: OrderUpload[][] = [];
    const acknowledged: OrderUpload[] = [];
    const keepUploading = async () => {
      for (;;) {
        const orders = batchOf(50);
        sent.push(orders);
        await server.seller.post('/orders', { orders }).expect(200);
        acknowledged.push(...orders);
      }
    };
    const phones = Promise.allSettled(times(4, keepUploading));
    await until(() => acknowledged.length >= 300);
    await server.signal('SIGKILL');
    await phones;

    const survivors = await storedOrders(world);
    expect(idsOf(survivors)).toEqual(expect.arrayContaining(idsOf(acknowledged)));
    expect(await countRows(world, 'orderLines')).toBe(survivors.length * 3);

    for (const orders of sent) await seller.post('/orders', { orders }).expect(200);
    const stored = await storedOrders(world);
    expect(idsOf(stored)).toEqual(idsOf(sent.flat()));
    expect(stored.at(-1)!.document).toBe(stored.length);
  });

  test('during an import, it leaves all of the file or none, and no job running for ever', async () => {
    const { world, key, clock, serve } = await setUp();
    const server = await serve();
    const jobId = await importUntilSaving(server);
    await server.signal('SIGKILL');

    const imports = await countRows(world, 'imports');
    expect(await countRows(world, 'products')).toBe(2 + imports * IMPORTED_ROWS);
    clock.aheadMs = 180_000;
    expect((await key.get(`/jobs/${jobId}`)).body.state).not.toBe('running');
  });

  test('during an export, the next one delivers that batch, with every order once', async () => {
    const { world, clock } = await setUp();
    const orders = batchOf(1_500);
    await acceptOrders(world.backend, world.company, 'S1', orders);
    const exportTo = (folder: string) => [
      'export',
      'orders',
      '--company',
      'acme',
      '--out',
      path.join(world.folder, folder),
      '--json',
    ];

    const doomed = spawnSfr(world.environment, ...exportTo('first'));
    started.push(doomed);
    await until(async () => (await countRows(world, 'batches')) === 1);
    await doomed.signal('SIGKILL');
    const { deliveredAt } = await world.backend.db.read((sql) =>
      sql.selectFrom('batches').selectAll().executeTakeFirstOrThrow(),
    );

    clock.aheadMs = 180_000;
    // On a busy machine the kill can come too late; the batch has then gone, and can only be fetched again.
    const next = deliveredAt === null ? exportTo('next') : exportTo('next').toSpliced(1, 1, 'again', '1');
    const { json } = await world.sfr(...next);
    expect(json).toMatchObject({ batch: 1, orders: 1_500 });
    const exportedIds = readFileSync(json.files[0], 'utf8').match(/[\da-f-]{36}/g)!;
    expect(exportedIds.sort()).toEqual(idsOf([...orders, ...orders, ...orders]));
    expect((await world.sfr(...exportTo('last'))).json.batch).toBeNull();
  });
});

test('on SIGTERM it finishes the request, the job and the backup in hand, and exits 0', async () => {
  const { world, seller, key, serve } = await setUp();
  const server = await serve({ SFR_BACKUPS: '1' });
  const headers = { ...seller.headers, 'Content-Type': 'application/json', Expect: '100-continue' };
  const upload = httpRequest(`${server.url}/companies/acme/orders`, { method: 'POST', headers });
  await once(upload, 'continue');
  const jobId = await importUntilSaving(server);

  const ended = server.signal('SIGTERM');
  const isClosedToNewCallers = () =>
    supertest(server.url)
      .get('/health')
      .then(
        () => false,
        () => true,
      );
  await until(isClosedToNewCallers);
  const [answer] = await once(upload.end(JSON.stringify({ orders: batchOf(1) })), 'response');

  expect(JSON.parse(await text(answer)).results).toMatchObject([{ status: 'accepted' }]);
  expect(await ended).toEqual({ code: 0, signal: null });
  expect((await key.get(`/jobs/${jobId}`)).body).toMatchObject({ state: 'done', result: { added: IMPORTED_ROWS } });
  expect(await countRows(world, 'orders')).toBe(1);
  expect(await countRows(world, 'lastBackup')).toBe(1);
});

test('a restore is refused while it serves, and goes ahead once it has been killed', async () => {
  const { world, serve } = await setUp();
  const server = await serve();
  const file = path.join(world.folder, 'backup');
  await world.sfr('backup', file);

  expect(await world.sfr('restore', file)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/server is running/),
  });
  await server.seller.get('/master').expect(200);
  await server.signal('SIGKILL');
  expect(await world.sfr('restore', file)).toMatchObject({ exitCode: 0 });
});

test("a worker thread's refusals and files reach the caller whole, however many ask at once", async () => {
  const { key, serve } = await setUp();
  const server = await serve();
  const ask = (caller: typeof key) =>
    Promise.all([
      ...times(5, async () => (await caller.get('/data/products/file?format=csv').expect(200)).text),
      caller
        .post('/imports/products', { rows: [{ code: 'X', stock: 'many' }] })
        .then(({ status, body }) => ({ status, body })),
      caller.job(caller.post('/imports/stock/file', 'product,stock\nNONE,1')).then(({ failure }) => failure),
    ]);

  const answers = await ask(server.key);
  expect(answers[0]).toContain('SCARCE');
  expect(answers.at(-1)).toMatchObject({ details: expect.anything() });
  expect(answers).toEqual(await ask(key));
});

test('two processes on one database keep uploads, stock, batches and sign-in limits right', async () => {
  const { world, seller, key, serve } = await setUp({ blockOutOfStock: true });
  const other = await serve();
  const both = [{ seller, key, url: world.url }, other];
  const stocks = () => Promise.all(both.map(async (side) => (await side.seller.get('/master')).body.products[1].stock));

  const repeated = times(5, () => batchOf(20));
  const scarce = times(16, () => batchOf(1, 'SCARCE'));
  await Promise.all([
    ...repeated.flatMap((orders) => both.map((side) => side.seller.post('/orders', { orders }).expect(200))),
    ...scarce.map((orders, index) => both[index % 2]!.seller.post('/orders', { orders }).expect(200)),
  ]);
  expect((await storedOrders(world)).map((order) => order.document)).toEqual(times(110, (index) => index + 1));
  expect(await stocks()).toEqual([0, 0]);

  await key.post('/imports/products', { rows: [{ code: 'SCARCE', name: 'Scarce', stock: 45 }] }).expect(200);
  expect(await stocks()).toEqual([15, 15]);

  const jobs = await Promise.all(both.map((side, index) => both[1 - index]!.key.job(side.key.post('/batches', {}))));
  expect(jobs).toMatchObject([{ state: 'done' }, { state: 'done' }]);
  expect(await countRows(world, 'batchOrders')).toBe(110);

  const guess = (index: number) =>
    supertest(both[index % 2]!.url)
      .post('/auth/login')
      .send({ accessCode: seller.accessCode, secret: 'a guess' });
  const statuses = (await Promise.all(times(14, guess))).map(({ status }) => status);
  expect(statuses.filter((status) => status === 401)).toHaveLength(10);
});
