import { promisify } from 'node:util';
import { constants, deflate, inflate } from 'node:zlib';

import type { Database } from '../../db/database';

/** Stored batches are addressed by this length, so it can never change. */
const CHUNK_BYTES = 1024 * 1024;

/** One attempt at making a batch's files. Only the attempt that finishes is kept. */
export interface Rendering {
  companyId: string;
  batch: number;
  renderingId: string;
}

const pack = (bytes: Buffer) =>
  promisify(deflate)(bytes, { level: constants.Z_BEST_SPEED, chunkSize: CHUNK_BYTES / 4 });

/** With room to spare, zlib fills one buffer and copies nothing. */
const unpack = (bytes: Buffer) => promisify(inflate)(bytes, { chunkSize: CHUNK_BYTES + 1 });

/** Stores a run of bytes a chunk at a time, each in a short write of its own so that sellers can sync in between. */
export const createChunkWriter = (db: Database, rendering: Rendering) => {
  let chunk = Buffer.allocUnsafe(CHUNK_BYTES);
  let spare = Buffer.allocUnsafe(CHUNK_BYTES);
  let length = 0;
  let storing: Promise<unknown> = Promise.resolve();

  const store = async (number: number, content: Buffer) => {
    const row = { ...rendering, number, bytes: await pack(content) };
    await db.write(rendering.companyId, (sql) => sql.insertInto('batchChunks').values(row).execute());
  };

  // One chunk is packed and stored while the next one fills. Its failure surfaces when it is awaited.
  const startStoring = async (content: Buffer) => {
    await storing;
    storing = store(Math.floor((length - 1) / CHUNK_BYTES), content);
    storing.catch(() => undefined);
    [chunk, spare] = [spare, chunk];
  };

  return {
    length: () => length,
    append: async (bytes: Uint8Array) => {
      let rest = bytes;
      while (rest.length > 0) {
        const offset = length % CHUNK_BYTES;
        const fitting = rest.subarray(0, CHUNK_BYTES - offset);
        chunk.set(fitting, offset);
        length += fitting.length;
        rest = rest.subarray(fitting.length);
        if (length % CHUNK_BYTES === 0) await startStoring(chunk);
      }
    },
    finish: async () => {
      if (length % CHUNK_BYTES > 0) await startStoring(chunk.subarray(0, length % CHUNK_BYTES));
      await storing;
    },
  };
};

/** Reads parts of the run back. It keeps the last chunk, which the next small file usually shares. */
export const createChunkReader = (db: Database, { companyId, batch, renderingId }: Rendering) => {
  let last: { number: number; content: Buffer } | undefined;

  const chunkAt = async (number: number) => {
    if (last?.number === number) return last.content;
    const { bytes } = await db.read((sql) =>
      sql
        .selectFrom('batchChunks')
        .select('bytes')
        .where((eb) => eb.and({ companyId, batch, renderingId, number }))
        .executeTakeFirstOrThrow(),
    );
    last = { number, content: await unpack(bytes) };
    return last.content;
  };

  return async function* (start: number, size: number): AsyncGenerator<Buffer> {
    const end = start + size;
    for (let number = Math.floor(start / CHUNK_BYTES); number * CHUNK_BYTES < end; number += 1) {
      const chunkStart = number * CHUNK_BYTES;
      yield (await chunkAt(number)).subarray(Math.max(0, start - chunkStart), end - chunkStart);
    }
  };
};
