import { Readable } from 'node:stream';

import type { Backend } from '../../backend';
import { notFound, tooLarge } from '../../errors';
import { baseNameOf, type BatchKey } from '../batches/batchRows';
import { renderBatch } from '../batches/renderBatch';
import { storedFiles } from '../batchFiles/storedFiles';
import { ZIP_LIMITS, zipFiles } from '../batchFiles/zipFiles';

import { markDelivered, markFileDownloaded } from './delivery';

/** A download that is broken off never reaches `atEnd`, so it does not count as delivered. */
const streamThen = (bytes: AsyncIterable<Uint8Array>, atEnd: () => Promise<void>): Readable => {
  const pieces = async function* () {
    yield* bytes;
    await atEnd();
  };
  return Readable.from(pieces(), { objectMode: false });
};

export const downloadBatchFile = async (backend: Backend, key: BatchKey, number: number, by: string) => {
  const files = await storedFiles(backend.db, await renderBatch(backend.db, key), number);
  const [file] = files;
  if (!file) throw notFound(`Batch ${key.number} has no file ${number}`);
  const content = streamThen(file.read(), () => markFileDownloaded(backend, key, number, by));
  return { name: file.name, mediaType: file.mediaType, content };
};

/** A batch's only file, or all of them as one zip. */
export const downloadBatch = async (backend: Backend, key: BatchKey, by: string) => {
  const batch = await renderBatch(backend.db, key);
  const files = await storedFiles(backend.db, batch);
  if (files.length === 1) return downloadBatchFile(backend, key, 1, by);

  if (files.length > ZIP_LIMITS.files || files.reduce((size, file) => size + file.size, 0) > ZIP_LIMITS.bytes) {
    throw tooLarge(`Batch ${key.number} is too large for one zip. Write it to a folder with "sfr export again"`);
  }
  const content = streamThen(zipFiles(files, batch.day), () => markDelivered(backend, key, by));
  return { name: `${baseNameOf(batch)}.zip`, mediaType: 'application/zip', content };
};
