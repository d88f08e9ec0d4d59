import path from 'node:path';

import { type Database, type Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import type { Tables } from '../../db/tables';
import { notFound } from '../../errors';

import { createChunkReader, type Rendering } from './chunks';

type RenderedBatch = Pick<Tables['batches'], 'companyId' | 'number'> & { renderingId: string };

export type StoredFile = Tables['batchFiles'] & { read: () => AsyncIterable<Buffer> };

/** A batch's files in order, or only the one with the given number. */
export const storedFiles = async (db: Database, batch: RenderedBatch, number?: number): Promise<StoredFile[]> => {
  const ofBatch = { companyId: batch.companyId, batch: batch.number };
  const readBytes = createChunkReader(db, { ...ofBatch, renderingId: batch.renderingId });
  const rows = await db.read((sql) =>
    sql
      .selectFrom('batchFiles')
      .selectAll()
      .where((eb) => eb.and({ ...ofBatch, number }))
      .orderBy('number')
      .execute(),
  );
  return rows.map((row) => ({ ...row, read: () => readBytes(row.start, row.size) }));
};

/** The numbers of a batch's files, given their names or the paths that they were written to. */
export const findFiles = async (sql: Sql, companyId: string, batch: number, paths: readonly string[]) => {
  const files = await sql
    .selectFrom('batchFiles')
    .select(['name', 'number'])
    .where((eb) => eb.and({ companyId, batch }))
    .execute();
  const numbers = new Map(files.map((file) => [file.name, file.number]));
  return paths.map((given) => {
    const number = numbers.get(path.basename(given));
    if (number === undefined)
      throw notFound({ code: 'no_such_batch_file', params: { batch, file: `"${path.basename(given)}"` } });
    return number;
  });
};

/** Answers whether that was the last file that nobody had. */
export const markFileDownloaded = async (
  sql: Sql,
  companyId: string,
  batch: number,
  file: number,
): Promise<boolean> => {
  const { numUpdatedRows } = await sql
    .updateTable('batchFiles')
    .set({ downloaded: 1 })
    .where((eb) => eb.and({ companyId, batch, number: file }))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw notFound({ code: 'no_such_batch_file', params: { batch, file } });
  const missing = await sql
    .selectFrom('batchFiles')
    .select('number')
    .where((eb) => eb.and({ companyId, batch, downloaded: 0 }))
    .limit(1)
    .executeTakeFirst();
  return !missing;
};

export const addFiles = (sql: Sql, files: readonly Tables['batchFiles'][]) => insertRows(sql, 'batchFiles', files);

export const dropOtherRenderings = (sql: Sql, { companyId, batch, renderingId }: Rendering) =>
  sql
    .deleteFrom('batchChunks')
    .where((eb) => eb.and({ companyId, batch }))
    .where('renderingId', '!=', renderingId)
    .execute();
