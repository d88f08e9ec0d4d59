import type { Batch } from '@sfr/contract';
import { batchStatusOf } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { conflict } from '../../errors';
import { type BatchKey, getBatchRow, toBatch } from '../batches/batchRows';

const recordDelivery = (sql: Sql, writeNumber: number, backend: Backend, { companyId, number }: BatchKey, by: string) =>
  sql
    .updateTable('batches')
    .set({ deliveredAt: backend.now().toISOString(), deliveredBy: by, deliveredWriteNumber: writeNumber })
    .where((eb) => eb.and({ companyId, number }))
    .where('deliveredAt', 'is', null)
    .execute();

/** The first delivery is the one on record. */
export const markDelivered = async (backend: Backend, batch: BatchKey, by: string): Promise<void> => {
  await backend.db.write(batch.companyId, (sql, writeNumber) => recordDelivery(sql, writeNumber, backend, batch, by));
};

/** A batch is delivered once each of its files has been downloaded. */
export const markFileDownloaded = (backend: Backend, batch: BatchKey, file: number, by: string): Promise<void> =>
  backend.db.write(batch.companyId, async (sql, writeNumber) => {
    const ofBatch = { companyId: batch.companyId, batch: batch.number };
    await sql
      .updateTable('batchFiles')
      .set({ downloaded: 1 })
      .where((eb) => eb.and({ ...ofBatch, number: file }))
      .execute();
    const missing = await sql
      .selectFrom('batchFiles')
      .select('number')
      .where((eb) => eb.and({ ...ofBatch, downloaded: 0 }))
      .limit(1)
      .executeTakeFirst();
    if (!missing) await recordDelivery(sql, writeNumber, backend, batch, by);
  });

export const acknowledgeBatch = (backend: Backend, key: BatchKey, by: string): Promise<Batch> =>
  backend.db.write(key.companyId, async (sql, writeNumber) => {
    const batch = await getBatchRow(sql, key.companyId, key.number);
    if (batchStatusOf(batch) === 'voided' && batch.deliveredAt === null) {
      throw conflict('batch_voided', `Batch ${key.number} was voided, and its orders will come in another batch`);
    }
    await recordDelivery(sql, writeNumber, backend, key, by);
    return toBatch(await getBatchRow(sql, key.companyId, key.number));
  });
