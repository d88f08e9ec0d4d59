import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { Context } from 'koa';

import { createQueues } from '../db/createQueues';

const LANES_PER_COMPANY = 3;

/** Each chunk of output waits for a turn of the event loop, and turns are slow when everybody syncs. */
const GZIP_CHUNK_BYTES = 1_048_576;

const sendPacked = async (ctx: Context, answer: unknown) => {
  const json = JSON.stringify(answer);
  ctx.type = 'json';
  if (ctx.acceptsEncodings('gzip', 'identity') !== 'gzip') {
    ctx.body = json;
    return;
  }
  ctx.body = await promisify(gzip)(json, { chunkSize: GZIP_CHUNK_BYTES });
  ctx.set('Content-Encoding', 'gzip');
};

/**
 * A large company's download is ten megabytes of JSON, and all its sellers ask in the same minute. So a few are made at a
 * time, and only the compressed bytes wait for a slow phone.
 */
export const createDownloadLanes = () => {
  const inTurn = createQueues();
  let downloads = 0;

  return (ctx: Context, companyId: string, read: () => Promise<unknown>): Promise<void> => {
    downloads += 1;
    return inTurn(`${companyId} ${downloads % LANES_PER_COMPANY}`, async () => {
      const callerStillWaits = ctx.writable;
      if (callerStillWaits) await sendPacked(ctx, await read());
    });
  };
};
