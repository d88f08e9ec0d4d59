import { type Instant } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { conflict } from '../../errors';
import { markFileDownloaded } from '../batchFiles/storedFiles';

import { type BatchKey, getBatchRow, holdersOf, toBatch } from './batchRows';

interface Receipt {
  by: string;
  at: Instant;
  writeNumber: number;
}

/** A batch is delivered once each of its files has arrived. The first delivery is the one on record. */
const recordReceipt = async (sql: Sql, key: BatchKey, { by, at, writeNumber }: Receipt, file?: number) => {
  const { companyId, number } = key;
  await insertRows(sql, 'batchHolders', [{ companyId, batch: number, by, at }], { key: ['companyId', 'batch', 'by'] });
  if (file !== undefined && !(await markFileDownloaded(sql, companyId, number, file))) return;
  await sql
    .updateTable('batches')
    .set({ deliveredAt: at, deliveredBy: by, deliveredWriteNumber: writeNumber })
    .where((eb) => eb.and({ companyId, number, deliveredAt: null }))
    .execute();
};

/** The whole batch has arrived, or one file of it. */
export const markDelivered = (backend: Backend, key: BatchKey, by: string, file?: number): Promise<void> =>
  backend.db.write(key.companyId, (sql, writeNumber) =>
    recordReceipt(sql, key, { by, at: backend.now().toISOString(), writeNumber }, file),
  );

export const acknowledgeBatch = (backend: Backend, key: BatchKey, by: string, file?: number) =>
  backend.db.write(key.companyId, async (sql, writeNumber) => {
    const { kind, voided, deliveredAt } = await getBatchRow(sql, key.companyId, key.number);
    if (voided && deliveredAt === null) {
      throw conflict('batch_voided', { code: 'batch_was_voided', params: { batch: key.number, kind } });
    }
    await recordReceipt(sql, key, { by, at: backend.now().toISOString(), writeNumber }, file);
    return { ...toBatch(await getBatchRow(sql, key.companyId, key.number)), holders: await holdersOf(sql, key) };
  });
