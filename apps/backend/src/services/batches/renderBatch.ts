import { createHash, randomUUID } from 'node:crypto';

import { type JobProgress, progressOf } from '@sfr/contract';
import { customersFile } from '@sfr/exchange';

import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { createChunkWriter, type Rendering } from '../batchFiles/chunks';
import { addFiles, dropOtherRenderings } from '../batchFiles/storedFiles';

import { baseNameOf, type BatchKey, type BatchRow, getBatchRow } from './batchRows';
import { openFrozenBatch } from './openFrozenBatch';

type FileRow = Tables['batchFiles'];

export type RenderedBatch = BatchRow & { renderingId: string };

interface Piece {
  file: Pick<FileRow, 'kind' | 'name' | 'mediaType'>;
  bytes: Uint8Array;
  documents: readonly number[];
  isLast: boolean;
}

/** The customers file comes first, since accounting needs it first. */
const piecesOf = async function* (db: Database, batch: BatchRow): AsyncGenerator<Piece> {
  const { changedCustomers, piecesIn } = await openFrozenBatch(db, batch);
  if (changedCustomers.length > 0) {
    const { name, mediaType, bytes } = customersFile(changedCustomers, baseNameOf(batch));
    yield { file: { kind: 'customers', name, mediaType }, bytes, documents: [], isLast: true };
  }
  for await (const piece of piecesIn(batch.format)) {
    yield { ...piece, file: { kind: batch.kind, name: piece.file.name, mediaType: piece.file.mediaType } };
  }
};

const storeFiles = async (
  db: Database,
  batch: BatchRow,
  rendering: Rendering,
  onProgress?: (progress: JobProgress) => void,
): Promise<FileRow[]> => {
  const chunks = createChunkWriter(db, rendering);
  const files: FileRow[] = [];
  const startFile = () => ({ start: chunks.length(), hash: createHash('sha256'), documents: [] as number[] });
  let open = startFile();
  let done = 0;

  for await (const { file, bytes, documents, isLast } of piecesOf(db, batch)) {
    await chunks.append(bytes);
    open.hash.update(bytes);
    open.documents.push(...documents);
    done += documents.length;
    onProgress?.(progressOf({ code: 'export_writing', params: { kind: batch.kind } }, done, batch.orders));
    if (!isLast) continue;
    files.push({
      companyId: batch.companyId,
      batch: batch.number,
      number: files.length + 1,
      ...file,
      start: open.start,
      size: chunks.length() - open.start,
      sha256: open.hash.digest('hex'),
      orders: open.documents.length,
      firstDocument: open.documents[0] ?? null,
      lastDocument: open.documents.at(-1) ?? null,
      downloaded: 0,
    });
    open = startFile();
  }
  await chunks.finish();
  return files;
};

/** The first rendering to finish becomes the batch's files for ever. Any other, a crashed one included, is dropped. */
const seal = (db: Database, rendering: Rendering, files: readonly FileRow[]): Promise<RenderedBatch> =>
  db.write(rendering.companyId, async (sql) => {
    const { companyId, batch: number } = rendering;
    const batch = await getBatchRow(sql, companyId, number);
    const renderingId = batch.renderingId ?? rendering.renderingId;
    if (batch.renderingId === null) {
      await addFiles(sql, files);
      await sql
        .updateTable('batches')
        .set({ renderingId })
        .where((eb) => eb.and({ companyId, number }))
        .execute();
    }
    await dropOtherRenderings(sql, { ...rendering, renderingId });
    return { ...batch, renderingId };
  });

/** Makes and stores a batch's files, unless it has them already. */
export const renderBatch = async (
  db: Database,
  { companyId, number }: BatchKey,
  onProgress?: (progress: JobProgress) => void,
): Promise<RenderedBatch> => {
  const batch = await db.read((sql) => getBatchRow(sql, companyId, number));
  if (batch.renderingId !== null) return { ...batch, renderingId: batch.renderingId };
  const rendering = { companyId, batch: number, renderingId: randomUUID() };
  return seal(db, rendering, await storeFiles(db, batch, rendering, onProgress));
};
