import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';

import { createChunkReader } from './chunks';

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
