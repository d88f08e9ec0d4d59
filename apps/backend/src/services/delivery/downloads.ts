import { Readable } from 'node:stream';

import type { Backend } from '../../backend';
import { notFound, tooLarge } from '../../errors';
import { baseNameOf, type BatchKey } from '../batches/batchRows';
import { markDelivered } from '../batches/markDelivered';
import { renderBatch } from '../batches/renderBatch';
import { storedFiles } from '../batchFiles/storedFiles';
import { ZIP_LIMITS, zipFiles } from '../batchFiles/zipFiles';

interface Taker {
  by: string;
  /** Bytes that have left the server may still not arrive, so the desk says itself when it has them. */
  willAcknowledge?: boolean;
}

/** A download that is broken off never reaches its end, so it does not count as delivered. */
const deliver = (backend: Backend, key: BatchKey, bytes: AsyncIterable<Uint8Array>, taker: Taker, file?: number) => {
  const pieces = async function* () {
    yield* bytes;
    if (!taker.willAcknowledge) await markDelivered(backend, key, taker.by, file);
  };
  return Readable.from(pieces(), { objectMode: false });
};

export const downloadBatchFile = async (backend: Backend, key: BatchKey, number: number, taker: Taker) => {
  const files = await storedFiles(backend.db, await renderBatch(backend.db, key), number);
  const [file] = files;
  if (!file) throw notFound({ code: 'no_such_batch_file', params: { batch: key.number, file: number } });
  const content = deliver(backend, key, file.read(), taker, number);
  return { name: file.name, mediaType: file.mediaType, content };
};

/** A batch's only file, or all of them as one zip. */
export const downloadBatch = async (backend: Backend, key: BatchKey, taker: Taker) => {
  const batch = await renderBatch(backend.db, key);
  const files = await storedFiles(backend.db, batch);
  if (files.length === 1) return downloadBatchFile(backend, key, 1, taker);

  if (files.length > ZIP_LIMITS.files || files.reduce((size, file) => size + file.size, 0) > ZIP_LIMITS.bytes) {
    throw tooLarge({ code: 'batch_too_large_to_zip', params: { batch: key.number } });
  }
  const content = deliver(backend, key, zipFiles(files, batch.day), taker);
  return { name: `${baseNameOf(batch)}.zip`, mediaType: 'application/zip', content };
};
