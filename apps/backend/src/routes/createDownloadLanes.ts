import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { CHANGES_TYPE, ROWS_PER_SLICE } from '@sfr/contract';
import { chunksOf } from '@sfr/domain';
import type { Context } from 'koa';

import type { Download } from '../controllers/seller/downloads';
import { createQueues } from '../db/createQueues';
import type { Changes } from '../services/downloads';

import { jsonPieces } from './jsonPieces';

const LANES_PER_COMPANY = 3;

/** Each chunk of output waits for a turn of the event loop, and turns are slow when everybody syncs. */
const GZIP_CHUNK_BYTES = 1_048_576;

const SLICES_PER_PIECE = 25;

const linePieces = function* ({ head, lists }: Changes): Generator<string> {
  yield `${JSON.stringify(head)}\n`;
  const slices = Object.entries(lists).flatMap(([name, rows]) =>
    chunksOf(rows, ROWS_PER_SLICE).map((slice) => [name, slice]),
  );
  for (const some of chunksOf(slices, SLICES_PER_PIECE))
    yield some.map((slice) => `${JSON.stringify(slice)}\n`).join('');
};

const sendPacked = async (ctx: Context, download: Download) => {
  const pieces = 'whole' in download ? jsonPieces(download.whole) : linePieces(download.changes);
  const json = Readable.from(pieces, { objectMode: false });
  ctx.type = 'whole' in download ? 'json' : `${CHANGES_TYPE}; charset=utf-8`;
  ctx.vary('Accept');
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

  return (ctx: Context, companyId: string, read: () => Promise<Download>): Promise<void> =>
    inTurn(companyId, async () => {
      const callerStillWaits = ctx.writable;
      if (callerStillWaits) await sendPacked(ctx, await read());
    });
};
