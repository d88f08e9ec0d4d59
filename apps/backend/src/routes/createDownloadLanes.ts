import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import type { Context } from 'koa';

import { createQueues } from '../db/createQueues';

import { jsonPieces } from './jsonPieces';

const LANES_PER_COMPANY = 3;

/** Each chunk of output waits for a turn of the event loop, and turns are slow when everybody syncs. */
const GZIP_CHUNK_BYTES = 1_048_576;

const sendPacked = async (ctx: Context, answer: object) => {
  const json = Readable.from(jsonPieces(answer), { objectMode: false });
  ctx.type = 'json';
  if (ctx.acceptsEncodings('gzip', 'identity') !== 'gzip') {
    ctx.body = json;
    return;
  }
  ctx.body = await pipeline(json, createGzip({ chunkSize: GZIP_CHUNK_BYTES }), buffer);
  ctx.set('Content-Encoding', 'gzip');
};

/**
 * A large company's download is ten megabytes of JSON, and all its sellers ask in the same minute. So a few are made at a
 * time, and only the compressed bytes wait for a slow phone.
 */
export const createDownloadLanes = () => {
  const inTurn = createQueues(LANES_PER_COMPANY);

  return (ctx: Context, companyId: string, read: () => Promise<object>): Promise<void> =>
    inTurn(companyId, async () => {
      const callerStillWaits = ctx.writable;
      if (callerStillWaits) await sendPacked(ctx, await read());
    });
};
