import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import { batchDetailSchema, batchesApi } from '@sfr/contract';
import { unzipSync } from 'fflate';

import { bytesOf, openExportWorld } from '../../../test/openExportWorld';
import { createChunkReader, createChunkWriter } from '../batchFiles/chunks';

import { downloadBatch } from './downloads';

const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

const withDeskBatch = async (format: string) => {
  const world = await openExportWorld();
  await world.orders(2);
  const desk = await world.desk();
  const job = await desk.job(desk.post('/batches', { format }));
  const detail = async () => batchDetailSchema.parse((await desk.get('/batches/1')).body);
  return { ...world, signInToDesk: world.desk, desk, job, detail };
};

describe('a batch made on the desk', () => {
  test('records who and when, and is offered first until it is downloaded', async () => {
    const { desk, job, detail } = await withDeskBatch('csv');
    const made = { number: 1, createdBy: 'office@example.com', createdAt: '2027-01-06T15:00:00.000Z', total: 23.8 };
    expect(job.result).toMatchObject({ batch: { ...made, status: 'undelivered' }, resumed: false });
    expect((await desk.get('/export-check')).body.undelivered).toMatchObject(made);
    expect((await desk.job(desk.post('/batches', {}))).result).toMatchObject({ batch: made, resumed: true });

    const bytes = await bytesOf(desk.get('/batches/1/download'));
    expect(await detail()).toMatchObject({
      status: 'delivered',
      files: [{ sha256: sha256(bytes), size: bytes.length }],
    });
    expect((await desk.job(desk.post('/batches', {}))).result).toMatchObject({ batch: null });
  });

  test('is not delivered by a download that will be acknowledged, and names everyone who acknowledges it', async () => {
    const world = await withDeskBatch('ubl');
    const { desk, detail, clock } = world;
    await bytesOf(desk.get('/batches/1/download?willAcknowledge=true'));
    await bytesOf(desk.get('/batches/1/files/1?willAcknowledge=true'));
    expect(await detail()).toMatchObject({ status: 'undelivered', holders: [] });

    await desk.post('/batches/1/acknowledgement?file=3').expect(404);
    expect((await desk.post('/batches/1/acknowledgement?file=1')).body.status).toBe('undelivered');
    expect((await desk.post('/batches/1/acknowledgement?file=2')).body.status).toBe('delivered');

    clock.set('2027-01-06T15:01:00.000Z');
    const colleague = await world.signInToDesk('ana@example.com');
    expect((await colleague.post('/batches/1/acknowledgement')).body).toMatchObject({
      deliveredBy: 'office@example.com',
      holders: [{ by: 'office@example.com' }, { by: 'ana@example.com' }],
    });
  });

  test('with several files downloads as one zip, the same each time, whose files match their checksums', async () => {
    const { desk, detail, clock } = await withDeskBatch('ubl');
    const zip = await bytesOf(desk.get('/batches/1/download'));
    const { files, status } = await detail();

    expect(status).toBe('delivered');
    expect(files).toHaveLength(2);
    expect(Object.entries(unzipSync(zip)).map(([name, bytes]) => [name, sha256(bytes)])).toEqual(
      files.map((file) => [file.name, file.sha256]),
    );
    clock.set('2027-01-06T16:00:00.000Z');
    expect(await bytesOf(desk.get('/batches/1/download'))).toEqual(zip);
  });

  test('is delivered only once each file has been downloaded', async () => {
    const { desk, detail } = await withDeskBatch('ubl');
    await bytesOf(desk.get('/batches/1/files/2'));
    await desk.get('/batches/1/files/3').expect(404);
    expect((await detail()).status).toBe('undelivered');
    await bytesOf(desk.get('/batches/1/files/1'));
    expect((await detail()).status).toBe('delivered');
  });

  test('is not delivered by a download that is broken off', async () => {
    const { backend, detail } = await withDeskBatch('ubl');
    const { content } = await downloadBatch(backend, { companyId: 'acme', number: 1 }, 'desk');
    await once(content, 'readable');
    await once(content.destroy(), 'close');
    expect((await detail()).status).toBe('undelivered');
  });
});

describe('a program with an API key', () => {
  test('is given the same batch until it acknowledges it, then the next', async () => {
    const world = await openExportWorld();
    await world.orders(3);
    const key = await world.apiKey();
    const take = async () =>
      batchesApi.take.answer.parse((await key.post('/batches/take', { limit: 2 }).expect(200)).body);

    const first = await take();
    expect(first).toMatchObject({
      batch: { number: 1, format: 'json', total: 23.8 },
      orders: [1, 2].map((document) => ({
        document,
        total: 11.9,
        customer: { code: 'C1' },
        lines: [{ productCode: 'P1' }],
      })),
    });
    expect(await take()).toEqual({ ...first, resumed: true });

    await key.post('/batches/1/acknowledgement').expect(200);
    expect((await key.post('/batches/1/acknowledgement').expect(200)).body).toMatchObject({ deliveredBy: 'Portal' });
    expect(await take()).toMatchObject({ batch: { number: 2 }, orders: [{ document: 3 }] });
    await key.post('/batches/2/acknowledgement').expect(200);
    expect(await take()).toMatchObject({ batch: null, orders: [] });
  });

  test('is given an undelivered batch of another format as JSON too', async () => {
    const world = await withDeskBatch('sage50');
    const { body } = await (await world.apiKey()).post('/batches/take', {}).expect(200);
    expect(body).toMatchObject({ batch: { number: 1, format: 'sage50' }, orders: [{ document: 1 }, { document: 2 }] });
  });
});

test('stored bytes read back from any place, across the edges of their chunks', async () => {
  const { db } = (await openExportWorld()).backend;
  const rendering = { companyId: 'acme', batch: 1, renderingId: 'first' };
  const megabyte = 2 ** 20;
  const bytes = randomBytes(3 * megabyte + 5);
  const writer = createChunkWriter(db, rendering);
  for (const [from, to] of [
    [0, 7],
    [7, megabyte],
    [megabyte, megabyte],
    [megabyte, bytes.length],
  ]) {
    await writer.append(bytes.subarray(from, to));
  }
  await writer.finish();

  const read = createChunkReader(db, rendering);
  for (const [start, size] of [
    [0, bytes.length],
    [megabyte - 1, 2],
    [megabyte, megabyte],
    [3 * megabyte, 5],
    [9, 0],
  ] as const) {
    expect(sha256(await buffer(read(start, size)))).toBe(sha256(bytes.subarray(start, start + size)));
  }
});
