import { setTimeout as sleep } from 'node:timers/promises';

import { type JobProgress, progressOf } from '@sfr/contract';
import { type BatchKind } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';

import { undeliveredBatches } from './batchRows';
import { isLeased, type Lease, newLeaseColumns } from './lease';

const POLL_MS = 100;

/**
 * Leases the oldest batch that was never delivered, or answers null. One that another export is working on is waited
 * for: if that export finishes, the batch is its own; if it has crashed, its lease runs out and the batch is taken over.
 */
export const leaseUndelivered = async (
  backend: Backend,
  companyId: string,
  kind: BatchKind,
  onProgress?: (progress: JobProgress) => void,
): Promise<Lease | null> => {
  const seenInOtherHands = new Set<number>();
  const nextBatch = async (sql: Sql) => {
    const batches = await undeliveredBatches(sql, companyId, kind);
    for (const batch of batches) if (isLeased(backend, batch)) seenInOtherHands.add(batch.number);
    return batches.find((batch) => batch.leaseId !== null || !seenInOtherHands.has(batch.number));
  };

  const tryToLease = async (sql: Sql): Promise<Lease | null> => {
    const batch = await nextBatch(sql);
    if (!batch || isLeased(backend, batch)) return null;
    const columns = newLeaseColumns(backend);
    await sql
      .updateTable('batches')
      .set(columns)
      .where((eb) => eb.and({ companyId, number: batch.number }))
      .execute();
    return { companyId, number: batch.number, leaseId: columns.leaseId };
  };

  for (;;) {
    const batch = await backend.db.read(nextBatch);
    if (!batch) return null;
    if (isLeased(backend, batch)) {
      onProgress?.(progressOf({ code: 'export_waiting', params: { batch: batch.number } }));
      await sleep(POLL_MS);
      continue;
    }
    const lease = await backend.db.write(companyId, tryToLease);
    if (lease) return lease;
  }
};
